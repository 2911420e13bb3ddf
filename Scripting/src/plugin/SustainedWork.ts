import { toSeconds } from "@mud-client/protocol/utils/Time";
import { LIMITS, withCommas } from "../sandbox/Limits";
import type { PluginHost } from "../types/PluginHost";

export const SUSTAINED_LIMIT = `sustained work limit passed: ${withCommas(LIMITS.sustainedSteps)} steps more than the ${withCommas(LIMITS.sustainedStepsPerSecond)} a second that it may keep up`;

/** Small jobs are added up before they go into the bucket, which saves reading the clock for each. */
const BATCH_STEPS = 50_000;

/**
 * A leaky bucket of a script's steps, which limits its sustained work.
 * Elapsed time and the server's events drain it, so a short pause frees only a little.
 */
export class SustainedWork {
	/** While true, elapsed time doesn't drain the bucket. On a device too slow to do 500,000 steps a second, the bucket would otherwise never fill. */
	isFarBehind = false;

	private level = 0;

	private batch = 0;

	private drainedAt = 0;

	private serverEventsBefore = 0;

	constructor(private readonly host: Pick<PluginHost, "now" | "serverEventCount">) {}

	/** The steps that the next job may take. */
	allowance(): number {
		if (this.level + this.batch <= LIMITS.sustainedSteps - LIMITS.eventSteps) {
			return LIMITS.eventSteps;
		}
		this.drain();
		return Math.min(LIMITS.eventSteps, Math.max(0, Math.floor(LIMITS.sustainedSteps - this.level)));
	}

	add(steps: number): void {
		this.batch += steps;
		if (this.batch > BATCH_STEPS) {
			this.drain();
		}
	}

	private drain(): void {
		const now = toSeconds(this.host.now());
		const serverEvents = this.host.serverEventCount();
		const byTime = this.isFarBehind ? 0 : Math.max(0, now - this.drainedAt) * LIMITS.sustainedStepsPerSecond;
		const byEvents = (serverEvents - this.serverEventsBefore) * LIMITS.sustainedStepsPerServerEvent;
		this.level = Math.max(0, this.level - byTime - byEvents) + this.batch;
		this.batch = 0;
		this.drainedAt = now;
		this.serverEventsBefore = serverEvents;
	}
}
