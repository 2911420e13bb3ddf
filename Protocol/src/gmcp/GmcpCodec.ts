import { MAX_NESTING } from "../constants/Limits";
import { OPTION } from "../constants/Telnet";
import { textFrame } from "../telnet/Frames";
import type { GameMessage } from "../types/GameData";
import type { Json } from "../types/Json";
import { decodeText } from "../utils/TextCodec";
import { valuesOf } from "../utils/Untrusted";

const NAME_END = /[\s{["]|$/;
const CONTROL = /[\x00-\x1f]/;
const STRING_SYNTAX = /\\[^]|["\x00-\x1f]/g;

function nestsWithin(value: Json, levels: number): boolean {
	return typeof value !== "object" || value === null || (levels > 0 && valuesOf(value).every(child => nestsWithin(child, levels - 1)));
}

/** Some games leave colour codes and line breaks unescaped inside strings, which JSON forbids. */
function escapeControls(body: string): string {
	let inString = false;
	return body.replace(STRING_SYNTAX, found => {
		inString = found === "\"" ? !inString : inString;
		return inString && CONTROL.test(found) ? JSON.stringify(found).slice(1, -1) : found;
	});
}

/** Parses a GMCP body, or returns undefined for an empty one. A body that is not JSON, or nests too deeply, stays text. */
export function readGmcpBody(body: string): Json | undefined {
	if (body === "") {
		return undefined;
	}
	try {
		const value = JSON.parse(CONTROL.test(body) ? escapeControls(body) : body) as Json;
		return nestsWithin(value, MAX_NESTING) ? value : body;
	}
	catch {
		return body;
	}
}

/** Decodes a GMCP message. Returns null if it has no package name. */
export function decodeGmcp(payload: Uint8Array): GameMessage | null {
	const text = decodeText(payload, "utf-8").trim();
	const nameEnd = text.search(NAME_END);
	const body = text.slice(nameEnd).trim();
	return nameEnd === 0 ? null : { name: text.slice(0, nameEnd), data: readGmcpBody(body) };
}

/** Encodes a GMCP message. Clients and servers use the same format. */
export function gmcpFrame(name: string, body: string | null): Uint8Array {
	return textFrame(OPTION.GMCP, body === null ? name : `${name} ${body}`);
}
