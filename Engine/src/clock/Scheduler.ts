import { milliseconds } from "@mud-client/protocol/utils/Time";
import type { Clock } from "../types/Platform";

export const SLICE = milliseconds(10);

export interface Worker {
	/** Does at least one piece of work, and goes on until the deadline. Returns whether more is waiting. */
	work(deadline: number): boolean;
}

/**
 * Shares short time slices among the sessions that have work.
 * Input and painting run between slices, and a flood in one session can't starve another.
 */
export class Scheduler {
	private readonly ready = new Set<Worker>();

	private scheduled = false;

	constructor(private readonly clock: Clock) {}

	wake(worker: Worker): void {
		this.ready.add(worker);
		this.schedule();
	}

	private schedule(): void {
		if (!this.scheduled && this.ready.size > 0) {
			this.scheduled = true;
			this.clock.after(milliseconds(0), () => {
				this.scheduled = false;
				this.runSlice();
				this.schedule();
			});
		}
	}

	private runSlice(): void {
		const end = this.clock.now() + SLICE;
		const share = SLICE / this.ready.size;
		for (const worker of [...this.ready]) {
			// Going to the back of the queue keeps turns fair when one long event uses up the slice.
			this.ready.delete(worker);
			if (worker.work(this.clock.now() + share)) {
				this.ready.add(worker);
			}
			if (this.clock.now() >= end) {
				return;
			}
		}
	}
}
