import { AppState } from "react-native";
import type { Client } from "@mud-client/engine/client/Client";
import { setFramesPaused } from "@/utils/Frames";

/** Saves on leaving the foreground, where the system may end the app, draws nothing in the background, and probes the sockets on coming back. */
export function followForeground(client: Client): void {
	let wasInBackground = false;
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
