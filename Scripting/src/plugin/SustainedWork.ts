import { toSeconds } from "@mud-client/protocol/utils/Time";
import { LIMITS } from "../sandbox/Limits";
import type { PluginHost } from "../types/PluginHost";

/** Work this short can't have kept even a slow phone busy for a whole second. */
const BRIEF_WORK_STEPS = 50_000;

/** Counts the seconds in a row in which a script has worked more than its allowance. */
export class SustainedWork {
	private second = -Infinity;

	/** Later than `second` when the work itself ran on, so that a slow phone's busy seconds aren't taken for a rest. */
	private busyUntil = -Infinity;

	private steps = 0;

	private serverEventsBefore = 0;

	private heavySeconds = 0;

	constructor(private readonly host: Pick<PluginHost, "now" | "serverEventCount">) {}

	/** The steps left before the limit is passed. Infinite until the last second of a heavy run. */
	remaining(): number {
		const second = this.currentSecond();
		if (second !== this.second) {
			const wasHeavy = this.steps > this.allowance() && second <= this.busyUntil + 1;
			this.heavySeconds = wasHeavy ? this.heavySeconds + 1 : 0;
			this.second = second;
			this.busyUntil = second;
			this.steps = 0;

			// The line or message that is about to be handled has been counted already.
			this.serverEventsBefore = Math.max(this.serverEventsBefore, this.host.serverEventCount() - 1);
		}
		return this.heavySeconds + 1 < LIMITS.sustainedSeconds ? Infinity : Math.max(0, this.allowance() - this.steps);
	}

	add(steps: number): void {
		this.steps += steps;
		if (steps > BRIEF_WORK_STEPS) {
			this.busyUntil = this.currentSecond();
		}
	}

	private currentSecond(): number {
		return Math.floor(toSeconds(this.host.now()));
	}

	private allowance(): number {
		return LIMITS.sustainedStepsPerSecond + LIMITS.sustainedStepsPerServerEvent * (this.host.serverEventCount() - this.serverEventsBefore);
	}
}
