import type { Clock } from "@mud-client/engine/platform";
import { clearTimeout, setTimeout } from "worker-timers";
import { milliseconds } from "@mud-client/protocol/utils/Time";

/** A clock that uses messages and a worker's timers. A page's own timers wait at least 4 ms when nested, and up to a minute in a hidden tab. */
export function createBrowserClock(): Clock {
	const waiting = new Set<() => void>();
	const channel = new MessageChannel();
	channel.port1.onmessage = () => {
		const [next] = waiting;
		if (next) {
			waiting.delete(next);
			next();
		}
	};

	return {
		now: () => milliseconds(Date.now()),

		after(delay, task) {
			let cancelled = false;
			const run = (): void => {
				if (!cancelled) {
					task();
				}
			};
			const timer = delay > 0 ? setTimeout(run, delay) : null;
			if (timer === null) {
				waiting.add(run);
				channel.port2.postMessage(null);
			}
			return () => {
				cancelled = true;
				if (timer !== null) {
					clearTimeout(timer);
				}
			};
		}
	};
}
