import { FULL_PACKET_BYTES, SUBNEGOTIATION_PATIENCE } from "../constants/Limits";
import { COMMAND } from "../constants/Telnet";
import type { Milliseconds } from "../utils/Time";
import { PayloadBuffer } from "./PayloadBuffer";

const { IAC, SB, SE, WILL, DONT } = COMMAND;
const LINE_FEED = 10;

/** The bytes handed to a listener are valid only during the call. */
export interface TelnetListener {
	data(bytes: Uint8Array): void;
	command(code: number): void;

	/** `verb` is WILL, WONT, DO or DONT. */
	negotiation(verb: number, option: number): void;
	subnegotiation(option: number, payload: Uint8Array): void;
	oversized(): void;
}

type State = "data" | "command" | "option" | "payload option" | "payload" | "payload command";

/** Telnet's framing, for either end of a connection. Its state survives any packet boundary. */
export class TelnetParser {
	private readonly payload = new PayloadBuffer();
	private state: State = "data";
	private verb = 0;
	private option = 0;
	private payloadDeadline = 0;

	constructor(private readonly listener: TelnetListener, private readonly now: () => Milliseconds) {}

	receive(bytes: Uint8Array): void {
		if (this.state === "payload" && this.now() > this.payloadDeadline && !this.endsPayload(bytes)) {
			this.abandonPayload();
		}
		let position = 0;
		while (position < bytes.length) {
			if (this.state === "data" || this.state === "payload") {
				position = this.readRun(bytes, position);
			}
			else {
				this.readCode(bytes[position++]!);
			}
		}
	}

	private readRun(bytes: Uint8Array, start: number): number {
		const mark = bytes.indexOf(IAC, start);
		const end = mark === -1 ? bytes.length : mark;
		const inPayload = this.state === "payload";
		if (mark !== -1) {
			this.state = inPayload ? "payload command" : "command";
		}
		if (inPayload) {
			this.addToPayload(bytes.subarray(start, end));
		}
		else if (end > start) {
			this.listener.data(bytes.subarray(start, end));
		}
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
			// A byte that is no command shows that the sender forgot to double 255.
			this.state = "payload";
			this.addToPayload(code === IAC ? Uint8Array.of(IAC) : Uint8Array.of(IAC, code));
		}
		else if (code === SE) {
			this.state = "data";
			const payload = this.payload.take();
			if (payload) {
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

	/** A frame that was only held up, as when a phone sleeps, still ends properly. */
	private endsPayload(bytes: Uint8Array): boolean {
		const mark = bytes.indexOf(IAC);
		return mark !== -1 && (mark === bytes.length - 1 || bytes[mark + 1] === SE);
	}

	/** The end mark never came, so the lines after the frame's own are text that it swallowed. */
	private abandonPayload(): void {
		this.state = "data";
		const swallowed = this.payload.take();
		const lineEnd = swallowed?.indexOf(LINE_FEED) ?? -1;
		if (swallowed && lineEnd !== -1) {
			this.listener.data(swallowed.subarray(lineEnd + 1));
		}
	}
}
