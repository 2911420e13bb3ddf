import type { Client } from "@mud-client/engine/client";
import { AppState } from "react-native";
import { setFramesPaused } from "@/utils/Frames";

/**
 * Follows the app's state. It saves on leaving the foreground, because the system may then end the app.
 * It also stops drawing in the background, and tests the sockets on return.
 */
export function followForeground(client: Client): void {
	let wasInBackground = false;

	// Android can start the app with no screen, to deliver an event.
	setFramesPaused(AppState.currentState === "background");
	AppState.addEventListener("change", state => {
		setFramesPaused(state === "background");
		if (state !== "active") {
			wasInBackground ||= state === "background";
			void client.library.flush();
		}
		else if (wasInBackground) {
			wasInBackground = false;
			client.probeSockets();
		}
	});
}
