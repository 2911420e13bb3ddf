import type { Clock } from "@mud-client/engine/platform";
import type { Cancel } from "@mud-client/protocol/types/Cancel";
import { milliseconds } from "@mud-client/protocol/utils/Time";

/** How long a busy screen may keep the engine waiting. */
const LONGEST_WAIT_MS = 30;

/**
 * Runs a task when the JS thread is idle. A timer may wait for the next frame, and setImmediate would starve touches.
 * React Native ignores an idle callback's timeout, so a timer is raced against it.
 */
function whenIdle(task: () => void): Cancel {
	const callback = requestIdleCallback(run);
	const timer = setTimeout(run, LONGEST_WAIT_MS);

	function cancel(): void {
		cancelIdleCallback(callback);
		clearTimeout(timer);
	}

	function run(): void {
		cancel();
		task();
	}

	return cancel;
}

/** On Android, timers run in the background only while `AndroidService` does. */
export const phoneClock: Clock = {
	now: () => milliseconds(Date.now()),

	after(delay, task) {
		if (delay > 0) {
			const timer = setTimeout(task, delay);
			return () => clearTimeout(timer);
		}
		return whenIdle(task);
	}
};
