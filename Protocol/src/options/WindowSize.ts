import { OPTION } from "../constants/Telnet";
import { subnegotiationFrame } from "../telnet/Frames";
import type { OptionHandler, Outcome } from "../telnet/OptionHandler";
import type { Outbox } from "../telnet/Outbox";

const MAX_SIDE = 0xffff;

function sideBytes(characters: number): number[] {
	const side = Math.min(MAX_SIDE, Math.max(1, Math.floor(characters) || 1));
	return [side >> 8, side & 0xff];
}

/** NAWS (RFC 1073): the window's size in characters, sent when asked for and on each change. */
export class WindowSize implements OptionHandler {
	readonly code = OPTION.NAWS;
	readonly sides = "client";
	private frame: Uint8Array = new Uint8Array(0);
	private isOn = false;

	constructor(private readonly outbox: Outbox) {}

	negotiated(outcome: Outcome, isOn: boolean): void {
		this.isOn = isOn;
		if (outcome === "enabled") {
			this.outbox.write(this.frame);
		}
	}

	resize(columns: number, rows: number): void {
		const frame = subnegotiationFrame(this.code, Uint8Array.from([...sideBytes(columns), ...sideBytes(rows)]));
		if (this.isOn && frame.join() !== this.frame.join()) {
			this.outbox.write(frame);
		}
		this.frame = frame;
	}
}
