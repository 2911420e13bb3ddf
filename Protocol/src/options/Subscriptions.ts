import { HANDSHAKE_INTERVAL, MAX_SUBSCRIPTIONS } from "../constants/Limits";
import type { OptionHandler, Outcome } from "../telnet/OptionHandler";
import type { Outbox } from "../telnet/Outbox";
import type { Milliseconds } from "../utils/Time";

/** How GMCP or MSDP asks a server for data, and reads it. */
export interface SubscriptionProtocol {
	readonly code: number;

	/** What every handshake asks for. */
	readonly standardNames: readonly string[];
	readonly handshake: readonly Uint8Array[];

	/** The names to ask for when a plugin or a gauge wants this one. */
	namesFor(wanted: string): string[];

	/** Equal for two names that a server takes as the same. */
	keyOf(name: string): string;
	requestFrame(names: string[]): Uint8Array;
	read(payload: Uint8Array): void;
}

const VALID_NAME = /^[\w.-]{1,128}$/;

/** The option handler for GMCP or MSDP. It remembers what this connection has subscribed to, and repeats the handshake when needed. */
export class Subscriptions implements OptionHandler {
	readonly code: number;
	readonly sides = "both";
	private readonly keys: Set<string>;
	private readonly extraNames: string[] = [];
	private state: "off" | "due" | "on" = "off";
	private nextHandshake = -Infinity;

	constructor(
		private readonly protocol: SubscriptionProtocol,
		private readonly outbox: Outbox,
		private readonly now: () => Milliseconds
	) {
		this.code = protocol.code;
		this.keys = new Set(protocol.standardNames.map(protocol.keyOf));
	}

	request(wanted: string): void {
		if (!VALID_NAME.test(wanted) || this.keys.size >= MAX_SUBSCRIPTIONS) {
			return;
		}
		const names = this.protocol.namesFor(wanted).filter(name => !this.keys.has(this.protocol.keyOf(name)));
		for (const name of names) {
			this.keys.add(this.protocol.keyOf(name));
			this.extraNames.push(name);
		}
		if (names.length > 0 && this.state === "on") {
			this.outbox.write(this.protocol.requestFrame(names));
		}
	}

	/** A repeated offer gets a new handshake, because the server may have lost its subscriptions in a hot reboot (copyover). */
	negotiated(outcome: Outcome, isOn: boolean): void {
		if (outcome === "disabled") {
			this.state = isOn ? this.state : "off";
		}
		else if (this.state === "off" || this.now() >= this.nextHandshake) {
			this.state = "due";
			this.sendDueHandshake();
		}
	}

	subnegotiation(payload: Uint8Array): void {
		this.protocol.read(payload);
	}

	/** Sends a pending handshake. Handshakes are rate-limited, so one that comes too soon is delayed and not dropped. */
	sendDueHandshake(): void {
		if (this.state !== "due" || this.now() < this.nextHandshake) {
			return;
		}
		this.state = "on";
		this.nextHandshake = this.now() + HANDSHAKE_INTERVAL;
		this.protocol.handshake.forEach(frame => this.outbox.write(frame));
		if (this.extraNames.length > 0) {
			this.outbox.write(this.protocol.requestFrame(this.extraNames));
		}
	}
}
