import { type Milliseconds, toSeconds } from "@mud-client/protocol/utils/Time";
import { LIMITS } from "../sandbox/Limits";
import { TokenBucket } from "./TokenBucket";

const SEND_LIMIT = `send limit passed: more than ${LIMITS.sendBurst} commands and messages at once, or ${LIMITS.sendsPerSecond} a second after that`;

/** Limits how fast one plugin, trigger or timer can send to the server. */
export class SendRate extends TokenBucket {
	constructor(clock: { now(): Milliseconds }) {
		super(LIMITS.sendBurst, () => toSeconds(clock.now() * LIMITS.sendsPerSecond as Milliseconds), SEND_LIMIT);
	}
}
