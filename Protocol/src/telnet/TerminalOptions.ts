import { CLIENT_NAME } from "../constants/ClientIdentity";
import { OPTION } from "../constants/Telnet";
import type { Encoding } from "../types/Encoding";
import { decodeText, encodeText } from "../utils/TextCodec";
import { subnegotiationFrame } from "./Frames";

/** TTYPE's SEND and CHARSET's REQUEST. */
const REQUEST = 1;
const TTYPE_IS = "\x00";
const CHARSET_ACCEPTED = "\x02";
const CHARSET_REJECTED = "\x03";
const MTTS = { ANSI: 1, UTF_8: 4, COLOURS_256: 8, TRUECOLOUR: 256 };
const MAX_WINDOW_SIDE = 0xffff;

const CHARSET_NAMES: Record<Encoding, RegExp> = { "utf-8": /^utf-?8$/i, "latin-1": /^(iso[-_]?8859-1|latin-?1)$/i };
const TRANSLATION_TABLE_OFFER = /^\[TTABLE ?\][^]/;

const textFrame = (option: number, text: string): Uint8Array => subnegotiationFrame(option, encodeText(text, "latin-1"));

export const isRequest = (payload: Uint8Array): boolean => payload[0] === REQUEST;

/** The MTTS cycle: the client, its terminal, then its abilities, whose repetition marks the end. */
export function terminalTypeFrame(earlierRequests: number, encoding: Encoding): Uint8Array {
	const abilities = MTTS.ANSI + MTTS.COLOURS_256 + MTTS.TRUECOLOUR + (encoding === "utf-8" ? MTTS.UTF_8 : 0);
	const names = [CLIENT_NAME.toUpperCase().replace(" ", "-"), "XTERM-256COLOR"];
	return textFrame(OPTION.TTYPE, TTYPE_IS + (names[earlierRequests] ?? `MTTS ${abilities}`));
}

/** A size in characters that NAWS can carry. */
export function windowSide(characters: number): number {
	return Math.min(MAX_WINDOW_SIDE, Math.max(1, Math.floor(characters) || 1));
}

export function windowSizeFrame(columns: number, rows: number): Uint8Array {
	return subnegotiationFrame(OPTION.NAWS, Uint8Array.of(columns >> 8, columns & 0xff, rows >> 8, rows & 0xff));
}

/** Accepts the profile's encoding if the request lists it (RFC 2066). The list's first character is its separator. */
export function charsetFrame(request: Uint8Array, encoding: Encoding): Uint8Array {
	const list = decodeText(request.subarray(1), "latin-1").replace(TRANSLATION_TABLE_OFFER, "");
	const name = list.split(list.charAt(0)).find(offered => CHARSET_NAMES[encoding].test(offered));
	return textFrame(OPTION.CHARSET, name ? CHARSET_ACCEPTED + name : CHARSET_REJECTED);
}
