// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- every package that compiles this file needs the declaration
/// <reference path="../types/StringDecoder.d.ts" />
import { Buffer } from "buffer";
import iconv from "iconv-lite";
import { StringDecoder } from "string_decoder";
import type { Encoding } from "../types/Encoding";

// UTF-8 goes through Buffer, so that most sessions never load iconv-lite's tables.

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
	return encoding === "utf-8" ? asBuffer(bytes).toString("utf8") : iconv.decode(asBuffer(bytes), tableFor(encoding));
}

/** Decodes a stream, whose characters may be split between calls. */
export function createDecoder(encoding: Encoding): (bytes: Uint8Array) => string {
	const decoder = encoding === "utf-8" ? new StringDecoder("utf8") : iconv.getDecoder(tableFor(encoding));
	return bytes => decoder.write(asBuffer(bytes));
}
