import type { Clock } from "@mud-client/engine/types/Platform";
import { milliseconds } from "@mud-client/protocol/utils/Time";

/** How long a busy screen may keep the engine waiting. */
const LONGEST_WAIT_MS = 30;

export const phoneClock: Clock = {
	now: () => milliseconds(Date.now()),

	after(delay, task) {
		if (delay > 0) {
			const timer = setTimeout(task, delay);
			return () => clearTimeout(timer);
		}

		// A timer can wait for the next frame, and setImmediate gives touches no turn.
		const callback = requestIdleCallback(() => task(), { timeout: LONGEST_WAIT_MS });
		return () => cancelIdleCallback(callback);
	}
};
