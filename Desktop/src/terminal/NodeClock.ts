import type { Clock } from "@mud-client/engine/platform";
import { milliseconds } from "@mud-client/protocol/utils/Time";

export const NODE_CLOCK: Clock = {
	now: () => milliseconds(Date.now()),
	after(delay, task) {
		if (delay === 0) {
			const immediate = setImmediate(task);
			return () => clearImmediate(immediate);
		}
		const timeout = setTimeout(task, delay);
		return () => clearTimeout(timeout);
	}
};
