import type { Cancel } from "@mud-client/protocol/types/Cancel";
import { milliseconds, type Seconds, toMilliseconds } from "@mud-client/protocol/utils/Time";
import type { Clock } from "../types/Platform";
import { Alarm } from "./Alarm";

const SHORTEST_INTERVAL = 100;

/** Platform timers overflow after 24 days, so a longer wait is made in parts. */
const LONGEST_WAIT = 24 * 60 * 60 * 1000;

interface RunningTimer {
	readonly interval: number;
	readonly repeating: boolean;
	readonly tick: () => void;
	readonly alarm: Alarm;
	remaining: number;
	countedAt: number;
}

/** Timers whose time runs only while the session is connected. */
export class ConnectedTimers {
	private readonly timers = new Set<RunningTimer>();

	private running = false;

	constructor(private readonly clock: Clock) {}

	start(every: Seconds, repeating: boolean, tick: () => void): Cancel {
		const interval = Math.max(SHORTEST_INTERVAL, Math.round(toMilliseconds(every)));
		const timer = { interval, repeating, tick, alarm: new Alarm(this.clock), remaining: interval, countedAt: 0 };
		this.timers.add(timer);
		if (this.running) {
			this.arm(timer);
		}
		return () => {
			timer.alarm.clear();
			this.timers.delete(timer);
		};
	}

	resume(): void {
		this.running = true;
		this.timers.forEach(timer => this.arm(timer));
	}

	pause(): void {
		if (this.running) {
			this.running = false;
			for (const timer of this.timers) {
				timer.alarm.clear();
				timer.remaining -= this.clock.now() - timer.countedAt;
			}
		}
	}

	private arm(timer: RunningTimer): void {
		const wait = Math.max(0, Math.min(timer.remaining, LONGEST_WAIT));
		timer.countedAt = this.clock.now();
		timer.alarm.set(milliseconds(wait), () => {
			timer.remaining -= Math.max(wait, this.clock.now() - timer.countedAt);
			if (timer.remaining > 0) {
				this.arm(timer);
			}
			else {
				this.fire(timer);
			}
		});
	}

	private fire(timer: RunningTimer): void {
		if (timer.repeating) {
			// A tick that is slightly late doesn't shift the schedule. Missed ticks are skipped.
			const lateness = -timer.remaining;
			timer.remaining = lateness < timer.interval / 2 ? timer.interval - lateness : timer.interval;
			this.arm(timer);
		}
		else {
			this.timers.delete(timer);
		}
		timer.tick();
	}
}
