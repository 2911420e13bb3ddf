import { type Milliseconds, toSeconds } from "@mud-client/protocol/utils/Time";
import { LimitError } from "../sandbox/Errors";
import { LIMITS } from "../sandbox/Limits";

export const SEND_LIMIT = `send limit passed: more than ${LIMITS.sendBurst} commands and messages at once, or ${LIMITS.sendsPerSecond} a second after that`;

/** A token bucket for what one plugin, trigger or timer sends to the server. */
export class SendRate {
	private tokens: number = LIMITS.sendBurst;

	private filledAt = 0;

	constructor(private readonly clock: { now(): Milliseconds }) {}

	/** How many may be sent now. */
	remaining(): number {
		const now = this.clock.now();
		this.tokens = Math.min(LIMITS.sendBurst, this.tokens + toSeconds(Math.max(0, now - this.filledAt) as Milliseconds) * LIMITS.sendsPerSecond);
		this.filledAt = now;
		return Math.floor(this.tokens);
	}

	require(count: number): void {
		if (count > this.remaining()) {
			throw new LimitError(SEND_LIMIT);
		}
	}

	use(count: number): void {
		this.require(count);
		this.tokens -= count;
	}
}
