import type { Scheduler, Worker } from "../clock/Scheduler";
import type { Clock } from "../types/Platform";

/** Calls of handlers that arose while a script may have been running. They wait their turn, in order, so that Lua is never re-entered. */
export class Deliveries implements Worker {
	private readonly waiting: (() => void)[] = [];

	constructor(private readonly scheduler: Scheduler, private readonly clock: Clock) {}

	add(delivery: () => void): void {
		this.waiting.push(delivery);
		this.scheduler.wake(this);
	}

	/** Makes those that are waiting, so that they come before whatever happens next. Those that they cause wait again. */
	flush(): void {
		if (this.waiting.length > 0) {
			this.waiting.splice(0).forEach(delivery => delivery());
		}
	}

	work(deadline: number): boolean {
		// Handlers that answer each other would never end a turn on a clock that stands still, as a trial's does.
		for (let left = this.waiting.length; left > 0; left--) {
			this.waiting.shift()?.();
			if (this.clock.now() >= deadline) {
				break;
			}
		}
		return this.waiting.length > 0;
	}
}
