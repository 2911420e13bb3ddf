import { createReadStream } from "node:fs";
import { parse } from "node:path";
import { buffer } from "node:stream/consumers";
import { t } from "@mud-client/locales";
import { readHeader, readPluginFile } from "@mud-client/scripting/plugin/PluginSource";
import { UsageError } from "./UsageError";

const MAX_FILE_MIB = 64;
const MAX_FILE_BYTES = MAX_FILE_MIB * 1024 * 1024;
const EXPLAINED_CODES = ["ENOENT", "EISDIR", "EACCES"] as const;

export function fileError(path: string, error: unknown): UsageError {
	const { code, message } = error as NodeJS.ErrnoException;
	const explained = EXPLAINED_CODES.find(known => known === code);
	return new UsageError(t("command:badFile", { path, reason: explained ? t(`command:file.${explained}`) : message }));
}

/** Whatever goes wrong, in reading or in `convert`, becomes a `UsageError` that names the file. */
async function readInput<Result>(path: string, convert: (bytes: Buffer) => Result): Promise<Result> {
	try {
		const bytes = await buffer(createReadStream(path, { end: MAX_FILE_BYTES }));
		if (bytes.length > MAX_FILE_BYTES) {
			throw new Error(t("command:file.tooLarge", { limit: MAX_FILE_MIB }));
		}
		return convert(bytes);
	}
	catch (error) {
		throw fileError(path, error);
	}
}

function decode(bytes: Buffer): string {
	try {
		return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
	}
	catch {
		throw new Error(t("command:file.notText"));
	}
}

export function readText<Result>(path: string, convert: (text: string) => Result): Promise<Result> {
	return readInput(path, bytes => convert(decode(bytes)));
}

export async function readPlugin(path: string): Promise<{ name: string; source: string }> {
	const source = await readInput(path, readPluginFile);
	return { name: readHeader(source).name ?? parse(path).name, source };
}
