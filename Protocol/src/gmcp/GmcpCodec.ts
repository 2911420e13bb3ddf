import { MAX_NESTING } from "../constants/Limits";
import { OPTION } from "../constants/Telnet";
import { subnegotiationFrame } from "../telnet/Frames";
import type { GameMessage } from "../types/GameData";
import type { Json } from "../types/Json";
import { decodeText, encodeText } from "../utils/TextCodec";
import { valuesOf } from "../utils/Untrusted";

const NAME_END = /[\s{["]|$/;

function nestsWithin(value: Json, levels: number): boolean {
	return typeof value !== "object" || value === null || (levels > 0 && valuesOf(value).every(child => nestsWithin(child, levels - 1)));
}

function parseBody(body: string): Json {
	try {
		const value = JSON.parse(body) as Json;
		return nestsWithin(value, MAX_NESTING) ? value : body;
	}
	catch {
		return body;
	}
}

/** Null without a package name. A body that is not JSON, or nests too deep, stays text. */
export function decodeGmcp(payload: Uint8Array): GameMessage | null {
	const text = decodeText(payload, "utf-8").trim();
	const nameEnd = text.search(NAME_END);
	const body = text.slice(nameEnd).trim();
	return nameEnd === 0 ? null : { name: text.slice(0, nameEnd), data: body === "" ? undefined : parseBody(body) };
}

/** The same in both directions. */
export function gmcpFrame(name: string, body: string | null): Uint8Array {
	return subnegotiationFrame(OPTION.GMCP, encodeText(body === null ? name : `${name} ${body}`, "utf-8"));
}
