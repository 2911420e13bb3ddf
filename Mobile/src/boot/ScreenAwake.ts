import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState } from "react-native";
import type { Client } from "@mud-client/engine/client/Client";
import type { Cancel } from "@mud-client/protocol/types/Cancel";

const TAG = "connected";

/** Keeps the screen on while a session is connected, unless the player has turned that off. */
export function keepScreenAwake({ sessions, library }: Client): void {
	let held = false;
	let statusWatches: Cancel[] = [];
	let latest = Promise.resolve();

	async function apply(): Promise<void> {
		statusWatches.forEach(cancel => cancel());
		statusWatches = sessions.get().map(session => session.status.watch(review));
		const connected = sessions.get().map(session => session.status.get().state).includes("connected");

		// A browser drops the lock of a hidden tab, so it is asked for again on return.
		const wanted = library.settings.get().keepScreenAwake && connected && AppState.currentState !== "background";
		if (wanted !== held) {
			held = wanted;
			await (wanted ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG));
		}
	}

	// The system may refuse, to save its battery, and play goes on without.
	function review(): void {
		latest = latest.then(apply).catch(() => undefined);
	}

	sessions.watch(review);
	library.settings.watch(review);
	AppState.addEventListener("change", review);
	review();
}
