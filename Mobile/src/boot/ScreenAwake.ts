import type { Client } from "@mud-client/engine/client";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState } from "react-native";
import { watchPlay } from "./PlayWatch";

const TAG = "connected";

/** Keeps the screen on while a session is connected, unless the player has turned that off. */
export function keepScreenAwake(client: Client): void {
	let held = false;
	watchPlay(client, async () => {
		const connected = client.sessions.get().some(session => session.status.get().state === "connected");

		// A browser drops the lock of a hidden tab, so it is asked for again on return.
		const wanted = client.library.settings.get().keepScreenAwake && connected && AppState.currentState !== "background";
		if (wanted !== held) {
			held = wanted;
			await (wanted ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG));
		}
	});
}
