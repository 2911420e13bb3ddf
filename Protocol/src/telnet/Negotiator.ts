import { COMMAND, OPTION } from "../constants/Telnet";
import { commandFrame } from "./Frames";

const { WILL, WONT, DO, DONT } = COMMAND;

interface Side {
	readonly supported: readonly number[];
	readonly agree: number;
	readonly refuse: number;
	readonly enabled: Set<number>;
}

/** What a negotiation did to its option. "repeated" is an offer of one that is already on. */
export type Outcome = "enabled" | "disabled" | "repeated" | "none";

/**
 * Answers negotiations by RFC 1143: a state already held is never acknowledged, so no loop can start.
 * The client makes no request of its own, which leaves each side of an option just two states.
 */
export class Negotiator {
	private readonly server: Side = {
		supported: [OPTION.GMCP, OPTION.MSDP, OPTION.ECHO, OPTION.EOR, OPTION.CHARSET], agree: DO, refuse: DONT, enabled: new Set()
	};

	private readonly client: Side = {
		supported: [OPTION.GMCP, OPTION.MSDP, OPTION.TTYPE, OPTION.NAWS, OPTION.EOR, OPTION.CHARSET], agree: WILL, refuse: WONT, enabled: new Set()
	};

	constructor(private readonly write: (bytes: Uint8Array) => void) {}

	isEnabled(option: number): boolean {
		return this.server.enabled.has(option) || this.client.enabled.has(option);
	}

	answer(verb: number, option: number): Outcome {
		const side = verb === WILL || verb === WONT ? this.server : this.client;
		if (verb === WONT || verb === DONT) {
			if (!side.enabled.delete(option)) {
				return "none";
			}
			this.write(commandFrame(side.refuse, option));
			return "disabled";
		}
		if (side.enabled.has(option)) {
			return "repeated";
		}
		if (!side.supported.includes(option)) {
			this.write(commandFrame(side.refuse, option));
			return "none";
		}
		side.enabled.add(option);
		this.write(commandFrame(side.agree, option));
		return "enabled";
	}
}
