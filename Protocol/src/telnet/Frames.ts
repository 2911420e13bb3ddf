import { COMMAND } from "../constants/Telnet";
import { encodeText } from "../utils/TextCodec";

const { IAC, SB, SE } = COMMAND;

/** Data as telnet carries it, with byte 255 doubled. */
export function escapeData(data: Uint8Array): Uint8Array {
	return data.includes(IAC) ? Uint8Array.from(Array.from(data).flatMap(byte => byte === IAC ? [IAC, IAC] : byte)) : data;
}

/** A command such as GA, or a negotiation such as WILL and its option. */
export function commandFrame(...codes: number[]): Uint8Array {
	return Uint8Array.of(IAC, ...codes);
}

export function subnegotiationFrame(option: number, payload: Uint8Array): Uint8Array {
	const data = escapeData(payload);
	const frame = new Uint8Array(data.length + 5);
	frame.set([IAC, SB, option]);
	frame.set(data, 3);
	frame.set([IAC, SE], data.length + 3);
	return frame;
}

export function textFrame(option: number, text: string): Uint8Array {
	return subnegotiationFrame(option, encodeText(text, "utf-8"));
}
