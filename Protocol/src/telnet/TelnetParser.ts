import { FULL_PACKET_BYTES, MAX_SUBNEGOTIATION_BYTES, SUBNEGOTIATION_PATIENCE } from "../constants/Limits";
import { COMMAND } from "../constants/Telnet";
import type { Milliseconds } from "../utils/Time";
import { PayloadBuffer } from "./PayloadBuffer";

const { IAC, SB, SE, WILL, DONT } = COMMAND;
const LINE_FEED = 10;

/** For up to this many bytes, a loop is faster than `indexOf`. */
const SHORT_SEARCH = 16;

/** The bytes handed to a listener are valid only during the call. */
interface TelnetListener {
	data(bytes: Uint8Array): void;
	command(code: number): void;

	/** `verb` is WILL, WONT, DO or DONT. */
	negotiation(verb: number, option: number): void;

	/** Asked once for each finished subnegotiation, so that one which nobody reads can be dropped cheaply. If this is left out, all are delivered. */
	wants?(option: number): boolean;
	subnegotiation(option: number, payload: Uint8Array): void;
	oversized(): void;
}

type State = "data" | "command" | "option" | "payload option" | "payload" | "payload command";

function nextMark(bytes: Uint8Array, start: number): number {
	const end = Math.min(start + SHORT_SEARCH, bytes.length);
	for (let index = start; index < end; index++) {
		if (bytes[index] === IAC) {
			return index;
		}
	}
	return bytes.indexOf(IAC, end);
}

/** Telnet's framing, for either end of a connection. Its state survives any packet boundary. */
export class TelnetParser {
	private readonly payload = new PayloadBuffer();
	private state: State = "data";
	private verb = 0;
	private option = 0;
	private payloadDeadline = 0;
	private stopped = false;

	constructor(private readonly listener: TelnetListener, private readonly now: () => Milliseconds) {}

	/** Returns how many of the bytes it read, which is all of them unless the listener called `stop`. */
	receive(bytes: Uint8Array): number {
		if (this.state === "payload" && this.now() > this.payloadDeadline && !this.endsPayload(bytes)) {
			this.abandonPayload();
		}
		this.stopped = false;
		let position = 0;
		while (position < bytes.length && !this.stopped) {
			if (this.state === "data" && bytes[position] === IAC) {
				position = this.readWholeCommand(bytes, position);
			}
			else if (this.state === "data" || this.state === "payload") {
				position = this.readRun(bytes, position);
			}
			else {
				this.readCode(bytes[position++]!);
			}
		}
		return position;
	}

	/** Makes `receive` return after the current listener call, because the bytes that follow are compressed. */
	stop(): void {
		this.stopped = true;
	}

	/** The fast path for a command that lies entirely in one packet. Other commands go through the state machine a byte at a time. */
	private readWholeCommand(bytes: Uint8Array, start: number): number {
		const code = start + 2 < bytes.length ? bytes[start + 1]! : IAC;
		if (code >= WILL && code <= DONT) {
			this.listener.negotiation(code, bytes[start + 2]!);
			return start + 3;
		}
		const end = code === SB ? nextMark(bytes, start + 2) : -1;
		if (end > start + 2 && bytes[end + 1] === SE && end - start <= MAX_SUBNEGOTIATION_BYTES) {
			const option = bytes[start + 2]!;
			if (this.wants(option)) {
				this.listener.subnegotiation(option, bytes.subarray(start + 3, end));
			}
			return end + 2;
		}
		this.state = "command";
		return start + 1;
	}

	private wants(option: number): boolean {
		return this.listener.wants?.(option) ?? true;
	}

	private readRun(bytes: Uint8Array, start: number): number {
		const mark = bytes.indexOf(IAC, start);
		const end = mark === -1 ? bytes.length : mark;
		if (this.state === "data") {
			this.listener.data(bytes.subarray(start, end));
			return end;
		}
		this.addToPayload(bytes.subarray(start, end));
		if (mark === -1) {
			return end;
		}
		this.state = "payload command";
		return end + 1;
	}

	private readCode(code: number): void {
		switch (this.state) {
			case "command":
				this.readCommand(code);
				break;
			case "option":
				this.state = "data";
				this.listener.negotiation(this.verb, code);
				break;
			case "payload option":
				// IAC SB IAC SE has no option at all.
				this.state = code === IAC ? "payload command" : "payload";
				this.option = code;
				this.extendDeadline();
				break;
			default:
				this.readPayloadCommand(code);
		}
	}

	private readCommand(code: number): void {
		this.state = "data";
		if (code === IAC) {
			this.listener.data(Uint8Array.of(IAC));
		}
		else if (code === SB) {
			this.state = "payload option";
		}
		else if (code >= WILL && code <= DONT) {
			this.state = "option";
			this.verb = code;
		}
		else {
			this.listener.command(code);
		}
	}

	private readPayloadCommand(code: number): void {
		if (code === IAC || code < COMMAND.EOR) {
			// IAC followed by a byte that is not a command means that the sender forgot to double a 255, so both bytes are data.
			this.state = "payload";
			this.addToPayload(code === IAC ? Uint8Array.of(IAC) : Uint8Array.of(IAC, code));
		}
		else if (code === SE) {
			this.state = "data";
			const payload = this.payload.take();
			if (payload && this.wants(this.option)) {
				this.listener.subnegotiation(this.option, payload);
			}
		}
		else {
			this.abandonPayload();
			this.readCommand(code);
		}
	}

	private addToPayload(bytes: Uint8Array): void {
		const wasOversized = this.payload.oversized;
		this.payload.add(bytes);
		if (bytes.length >= FULL_PACKET_BYTES) {
			this.extendDeadline();
		}
		if (this.payload.oversized && !wasOversized) {
			this.listener.oversized();
		}
	}

	private extendDeadline(): void {
		this.payloadDeadline = this.now() + SUBNEGOTIATION_PATIENCE;
	}

	/** Whether these bytes end the subnegotiation properly. If so, it was only delayed, for example while a phone slept. */
	private endsPayload(bytes: Uint8Array): boolean {
		const mark = bytes.indexOf(IAC);
		return mark !== -1 && (mark === bytes.length - 1 || bytes[mark + 1] === SE);
	}

	/** Gives up on a subnegotiation that never ended. Everything after its first line is game text that it swallowed, so that is passed on. */
	private abandonPayload(): void {
		this.state = "data";
		const swallowed = this.payload.take();
		const lineEnd = swallowed?.indexOf(LINE_FEED) ?? -1;
		if (swallowed && lineEnd !== -1) {
			this.listener.data(swallowed.subarray(lineEnd + 1));
		}
	}
}
