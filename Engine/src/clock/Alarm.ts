import type { Cancel } from "@mud-client/protocol/types/Cancel";
import type { Milliseconds } from "@mud-client/protocol/utils/Time";
import type { Clock } from "../types/Platform";

/** Holds at most one pending task: setting it replaces the one before. */
export class Alarm {
	private cancel: Cancel | null = null;

	constructor(private readonly clock: Clock) {}

	set(delay: Milliseconds, task: () => void): void {
		this.clear();
		this.cancel = this.clock.after(delay, () => {
			this.cancel = null;
			task();
		});
	}

	clear(): void {
		this.cancel?.();
		this.cancel = null;
	}
}
