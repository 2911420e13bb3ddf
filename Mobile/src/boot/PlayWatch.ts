import type { Client } from "@mud-client/engine/client";
import { AppState } from "react-native";
import type { Cancel } from "@mud-client/protocol/types/Cancel";

/**
 * Runs `apply` now, and after each change to the sessions, their states, the settings or the app's state. Runs never overlap.
 * Errors are ignored, because the system may refuse a request and play must go on. Returns a function that asks for another run.
 */
export function watchPlay({ sessions, library }: Client, apply: () => Promise<void>): () => void {
	let statusWatches: Cancel[] = [];
	let latest = Promise.resolve();

	function run(): Promise<void> {
		statusWatches.forEach(cancel => cancel());
		statusWatches = sessions.get().map(session => session.status.watch(review));

		// These values are read because a `Live` only reports a change after it has been read.
		sessions.get().forEach(session => session.status.get());
		library.settings.get();
		return apply();
	}

	function review(): void {
		latest = latest.then(run).catch(() => undefined);
	}

	sessions.watch(review);
	library.settings.watch(review);
	AppState.addEventListener("change", review);
	review();
	return review;
}
