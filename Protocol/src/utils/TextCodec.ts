import { utf8toStringLoose } from "@exodus/bytes/utf8.js";
import { Buffer } from "buffer";
import iconv from "iconv-lite";
import type { Encoding } from "../types/Encoding";

// UTF-8 has a library of its own, which is several times faster on Hermes. Most sessions therefore never load iconv-lite's tables.

/** Surrogate pairs are replaced first, because iconv-lite would write a question mark for each half. */
const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;

const asBuffer = (bytes: Uint8Array): Buffer => Buffer.from(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.length);

/** Games that say Latin-1 send Windows-1252, which has quotes and dashes in place of control characters. */
const tableFor = (encoding: Encoding): string => encoding === "latin-1" ? "windows-1252" : encoding;

/** A character that the encoding lacks becomes a question mark. */
export function encodeText(text: string, encoding: Encoding): Uint8Array {
	return encoding === "utf-8" ? Buffer.from(text, "utf8") : iconv.encode(text.replace(SURROGATE_PAIR, "?"), tableFor(encoding));
}

export function decodeText(bytes: Uint8Array, encoding: Encoding): string {
	return encoding === "utf-8" ? utf8toStringLoose(bytes) : iconv.decode(asBuffer(bytes), tableFor(encoding));
}

/** Where a UTF-8 character that lacks its last bytes starts, or the length if there is none. */
function endOfWholeCharacters(bytes: Uint8Array): number {
	for (let count = 1; count <= Math.min(3, bytes.length); count++) {
		// A character's first byte starts with as many ones as it has bytes, and each later byte with a single one.
		const leadingOnes = Math.clz32(~(bytes[bytes.length - count]! << 24));
		if (leadingOnes !== 1) {
			return leadingOnes > count && leadingOnes <= 4 ? bytes.length - count : bytes.length;
		}
	}
	return bytes.length;
}

function createUtf8Decoder(): (bytes: Uint8Array) => string {
	let held: Uint8Array | null = null;
	return bytes => {
		const joined = held ? Buffer.concat([held, bytes]) : bytes;
		const end = endOfWholeCharacters(joined);
		held = end < joined.length ? Uint8Array.from(joined.subarray(end)) : null;
		return utf8toStringLoose(held ? joined.subarray(0, end) : joined);
	};
}

/** Decodes a stream, whose characters may be split between calls. */
export function createDecoder(encoding: Encoding): (bytes: Uint8Array) => string {
	if (encoding === "utf-8") {
		return createUtf8Decoder();
	}
	const decoder = iconv.getDecoder(tableFor(encoding));
	return bytes => decoder.write(asBuffer(bytes));
}
