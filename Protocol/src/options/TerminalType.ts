import { CLIENT_NAME } from "../constants/ClientIdentity";
import { OPTION, REQUEST } from "../constants/Telnet";
import { textFrame } from "../telnet/Frames";
import type { OptionHandler, Outcome } from "../telnet/OptionHandler";
import type { Outbox } from "../telnet/Outbox";
import type { Encoding } from "../types/Encoding";

const IS = "\x00";
const NAMES = [CLIENT_NAME.toUpperCase().replace(" ", "-"), "XTERM-256COLOR"];
const MTTS = { ANSI: 1, UTF_8: 4, COLOURS_256: 8, TRUECOLOUR: 256 };

/**
 * TTYPE (RFC 1091) with the MTTS cycle. The replies are the client's name, its terminal type and its abilities.
 * Repeating the last one ends the cycle.
 */
export class TerminalType implements OptionHandler {
	readonly code = OPTION.TTYPE;
	readonly sides = "client";
	readonly rationed = true;
	private requests = 0;

	constructor(private readonly outbox: Outbox, private readonly encoding: () => Encoding) {}

	negotiated(outcome: Outcome): void {
		if (outcome === "enabled") {
			this.requests = 0;
		}
	}

	subnegotiation(payload: Uint8Array): void {
		if (payload[0] === REQUEST) {
			const abilities = MTTS.ANSI + MTTS.COLOURS_256 + MTTS.TRUECOLOUR + (this.encoding() === "utf-8" ? MTTS.UTF_8 : 0);
			this.outbox.write(textFrame(this.code, IS + (NAMES[this.requests++] ?? `MTTS ${abilities}`)));
		}
	}
}
