import { LimitError } from "../sandbox/Errors";

/** A limit on a rate that allows a burst. */
export class TokenBucket {
	private tokens: number;

	private earnedBefore = 0;

	/** @param earned Returns a running total, such as the time multiplied by a rate. The bucket gains tokens as this total rises. */
	constructor(private readonly burst: number, private readonly earned: () => number, private readonly message: string) {
		this.tokens = burst;
	}

	/** How many may be used now. */
	remaining(): number {
		const earned = this.earned();
		this.tokens = Math.min(this.burst, this.tokens + Math.max(0, earned - this.earnedBefore));
		this.earnedBefore = earned;
		return Math.floor(this.tokens);
	}

	require(count: number): void {
		if (count > this.remaining()) {
			throw new LimitError(this.message);
		}
	}

	use(count: number): void {
		this.require(count);
		this.tokens -= count;
	}
}
