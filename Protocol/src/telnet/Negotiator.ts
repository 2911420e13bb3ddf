import { MAX_SETUP_REQUESTS, SETUP_REQUEST_INTERVAL } from "../constants/Limits";
import { COMMAND } from "../constants/Telnet";
import type { Milliseconds } from "../utils/Time";
import type { OptionHandler, Outcome } from "./OptionHandler";
import type { Outbox } from "./Outbox";

const { WILL, WONT, DO, DONT } = COMMAND;
const OPTION_COUNT = 256;

const SERVER = 1;
const CLIENT = 2;
const SIDE_BITS = { neither: 0, server: SERVER, client: CLIENT, both: SERVER | CLIENT };

/**
 * Answers negotiations as RFC 1143 describes, and tells each option's handler the outcome.
 * A request for the current state is never acknowledged, so no loop can start.
 * The client never starts a negotiation, so each side of an option needs only two states.
 */
export class Negotiator {
	private readonly handlers = new Array<OptionHandler | null>(OPTION_COUNT).fill(null);

	/** For each option, bit masks of the sides that may enable it and of the sides that have. */
	private readonly allowed = new Uint8Array(OPTION_COUNT);
	private readonly enabled = new Uint8Array(OPTION_COUNT);

	private rationLeft = 0;
	private nextRation = -Infinity;

	constructor(handlers: readonly OptionHandler[], private readonly outbox: Outbox, private readonly now: () => Milliseconds) {
		for (const handler of handlers) {
			this.handlers[handler.code] = handler;
			this.allowed[handler.code] = SIDE_BITS[handler.sides];
		}
	}

	isEnabled(option: number): boolean {
		return this.enabled[option] !== 0;
	}

	negotiation(verb: number, option: number): void {
		const outcome = this.answer(verb, option);
		if (outcome !== null) {
			this.handlers[option]?.negotiated?.(outcome, this.enabled[option] !== 0);
		}
	}

	/** Whether a subnegotiation that has just arrived should be read. For a rationed option, each call counts towards the rate limit. */
	wants(option: number): boolean {
		const handler = this.handlers[option];
		if (!handler?.rationed) {
			return handler?.subnegotiation !== undefined;
		}
		if (this.now() >= this.nextRation) {
			this.nextRation = this.now() + SETUP_REQUEST_INTERVAL;
			this.rationLeft = MAX_SETUP_REQUESTS;
		}
		return this.rationLeft-- > 0;
	}

	subnegotiation(option: number, payload: Uint8Array): void {
		this.handlers[option]?.subnegotiation?.(payload);
	}

	private answer(verb: number, option: number): Outcome | null {
		const side = verb === WILL || verb === WONT ? SERVER : CLIENT;
		const wanted = verb === WILL || verb === DO;
		if (wanted === ((this.enabled[option]! & side) !== 0)) {
			return wanted ? "repeated" : null;
		}
		if (wanted && (this.allowed[option]! & side) !== 0) {
			this.enabled[option]! |= side;
			this.outbox.negotiate(side === SERVER ? DO : WILL, option);
			return "enabled";
		}
		this.enabled[option]! &= ~side;
		this.outbox.negotiate(side === SERVER ? DONT : WONT, option);
		if (wanted) {
			return side === SERVER ? "declined" : null;
		}
		return "disabled";
	}
}
