/** What a negotiation did. "repeated" is an offer of an option that is already on, and "declined" a WILL that was refused. */
export type Outcome = "enabled" | "repeated" | "disabled" | "declined";

/** One telnet option. An option without a handler is refused, and its subnegotiations are dropped. */
export interface OptionHandler {
	readonly code: number;

	/** Which side may enable the option: the server with WILL, or the client when the server sends DO. */
	readonly sides: "server" | "client" | "both" | "neither";

	/** Whether the option's subnegotiations are rate-limited. That suits options which only set the connection up. */
	readonly rationed?: boolean;

	/** Called after the answer is written. `isOn` is whether either side now has the option on. */
	negotiated?(outcome: Outcome, isOn: boolean): void;

	/** Called even if the option was never negotiated, as some servers skip that. */
	subnegotiation?(payload: Uint8Array): void;
}
