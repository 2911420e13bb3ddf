import type { Scheduler, Worker } from "../clock/Scheduler";
import type { Clock } from "../types/Platform";

/** Queues handler calls that arise while a script may be running, and makes them later in order, so that Lua is never re-entered. */
export class Deliveries implements Worker {
	private readonly waiting: (() => void)[] = [];

	constructor(private readonly scheduler: Scheduler, private readonly clock: Clock) {}

	add(delivery: () => void): void {
		this.waiting.push(delivery);
		this.scheduler.wake(this);
	}

	/** Makes the queued calls now, so that they come before the next event. Any calls that they cause are queued for later. */
	flush(): void {
		if (this.waiting.length > 0) {
			this.waiting.splice(0).forEach(delivery => delivery());
		}
	}

	work(deadline: number): boolean {
		// Only the calls already queued are made.
		// Handlers that keep answering each other would otherwise loop for ever on a trial's stopped clock.
		for (let left = this.waiting.length; left > 0; left--) {
			this.waiting.shift()?.();
			if (this.clock.now() >= deadline) {
				break;
			}
		}
		return this.waiting.length > 0;
	}
}
