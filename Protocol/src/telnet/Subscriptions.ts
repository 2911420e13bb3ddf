import { HANDSHAKE_INTERVAL, MAX_SUBSCRIPTIONS } from "../constants/Limits";
import type { Milliseconds } from "../utils/Time";

/** How GMCP or MSDP asks a server for data. */
export interface SubscriptionProtocol {
	/** What every handshake asks for. */
	readonly standardNames: readonly string[];
	readonly handshake: readonly Uint8Array[];

	/** The names to ask for when a plugin or a gauge wants this one. */
	namesFor(wanted: string): string[];

	/** Equal for two names that a server takes as the same. */
	keyOf(name: string): string;
	requestFrame(names: string[]): Uint8Array;
}

const VALID_NAME = /^[\w.-]{1,128}$/;

/** What one connection has asked for by one protocol, and when to ask again. */
export class Subscriptions {
	private readonly keys: Set<string>;
	private readonly extraNames: string[] = [];
	private state: "off" | "due" | "on" = "off";
	private nextHandshake = -Infinity;

	constructor(
		private readonly protocol: SubscriptionProtocol,
		private readonly write: (bytes: Uint8Array) => void,
		private readonly now: () => Milliseconds
	) {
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
			this.write(this.protocol.requestFrame(names));
		}
	}

	/** The server offered the protocol, perhaps again after a hot reboot. */
	offered(): void {
		if (this.state === "off" || this.now() >= this.nextHandshake) {
			this.state = "due";
			this.sendDueHandshake();
		}
	}

	withdrawn(): void {
		this.state = "off";
	}

	/** A protocol switched off and on again within the interval waits for its handshake, and does not lose it. */
	sendDueHandshake(): void {
		if (this.state !== "due" || this.now() < this.nextHandshake) {
			return;
		}
		this.state = "on";
		this.nextHandshake = this.now() + HANDSHAKE_INTERVAL;
		this.protocol.handshake.forEach(frame => this.write(frame));
		if (this.extraNames.length > 0) {
			this.write(this.protocol.requestFrame(this.extraNames));
		}
	}
}
