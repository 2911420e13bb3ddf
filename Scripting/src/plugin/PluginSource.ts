import { t } from "@mud-client/locales";
import { decodeText, encodeText } from "@mud-client/protocol/utils/TextCodec";
import { LIMITS } from "../sandbox/Limits";
import { shorten } from "../utils/Shorten";

const BYTE_ORDER_MARK = /^\ufeff/;
const LINE_END = /\r\n?/g;
const HEADER_FIELDS = ["name", "version", "description"] as const;
const HEADER_LINE = /^--+\s*(\w+)\s*:(.*)$/;
const MAX_HEADER_FIELD_LENGTH = 1000;

export type PluginHeader = Record<typeof HEADER_FIELDS[number], string | null>;

/** The largest file whose source can still fit the limit, since a byte order mark and the CR of each CR LF are removed. */
export const MAX_PLUGIN_FILE_BYTES = 2 * LIMITS.sourceBytes + 3;

export function tooLarge(): Error {
	return new Error(t("hints:fileTooLarge", { kibibytes: LIMITS.sourceBytes / 1024 }));
}

/** Decodes a plugin file and normalises its line endings. Throws an error for the player if the file is too large or is not UTF-8 text. */
export function readPluginFile(bytes: Uint8Array): string {
	if (bytes.length > MAX_PLUGIN_FILE_BYTES) {
		throw tooLarge();
	}
	const text = decodeText(bytes, "utf-8");
	const encodedAgain = encodeText(text, "utf-8");
	if (text.includes("\0") || encodedAgain.length !== bytes.length || !encodedAgain.every((byte, index) => byte === bytes[index])) {
		throw new Error(t("hints:fileNotText"));
	}
	const source = text.replace(BYTE_ORDER_MARK, "").replace(LINE_END, "\n");
	if (encodeText(source, "utf-8").length > LIMITS.sourceBytes) {
		throw tooLarge();
	}
	return source;
}

/** The `-- key: value` comments before the first line of code. Keys are in lower case. */
export function headerLines(source: string): { line: number; key: string; value: string }[] {
	const lines = source.split("\n").map(text => text.trim());
	const end = lines.findIndex(text => text !== "" && !text.startsWith("--"));
	return lines.slice(0, end < 0 ? undefined : end).flatMap((text, index) => {
		const [, key, value] = HEADER_LINE.exec(text) ?? [];
		return key === undefined ? [] : [{ line: index + 1, key: key.toLowerCase(), value: value!.trim() }];
	});
}

export function readHeader(source: string): PluginHeader {
	const header: PluginHeader = { name: null, version: null, description: null };
	for (const { key, value } of headerLines(source)) {
		const field = HEADER_FIELDS.find(name => name === key);
		if (field) {
			header[field] ??= shorten(value, MAX_HEADER_FIELD_LENGTH) || null;
		}
	}
	return header;
}
