// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- every package that compiles this file needs the declaration
/// <reference path="../types/StringDecoder.d.ts" />
import { Buffer } from "buffer";
import { StringDecoder } from "string_decoder";
import type { Encoding } from "../types/Encoding";

const BUFFER_ENCODINGS = { "utf-8": "utf8", "latin-1": "latin1" } as const;

/** Buffer would keep such a character's low byte, which can be a line break. */
const BEYOND_LATIN_1 = /[\ud800-\udbff][\udc00-\udfff]|[\u0100-\uffff]/g;

const asBuffer = (bytes: Uint8Array): Buffer => Buffer.from(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.length);

export function encodeText(text: string, encoding: Encoding): Uint8Array {
	return Buffer.from(encoding === "latin-1" ? text.replace(BEYOND_LATIN_1, "?") : text, BUFFER_ENCODINGS[encoding]);
}

export function decodeText(bytes: Uint8Array, encoding: Encoding): string {
	return asBuffer(bytes).toString(BUFFER_ENCODINGS[encoding]);
}

/** Decodes a stream, whose characters may be split between calls. */
export function createDecoder(encoding: Encoding): (bytes: Uint8Array) => string {
	const decoder = new StringDecoder(BUFFER_ENCODINGS[encoding]);
	return bytes => decoder.write(asBuffer(bytes));
}
