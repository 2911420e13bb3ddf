import { nameField } from "@mud-client/engine/validation";
import { t } from "@mud-client/locales";
import { readHeader, readPluginFile } from "@mud-client/scripting/plugin/PluginSource";
import { fileStem } from "@/utils/FileNames";
import type { Draft } from "./Drafts";
import { tidyName } from "./PluginRecords";

const WINDOWS_DEVICE = /^(?:con|prn|aux|nul|com\d|lpt\d)$/i;

function fileNameFor(name: string): string {
	const stem = fileStem(name);
	return `${stem === "" || WINDOWS_DEVICE.test(stem) ? `plugin ${stem}`.trim() : stem}.lua`;
}

/**
 * Adds or updates the `-- name:` header, but only if the file would otherwise be imported under another name.
 * In other cases the source and its line numbers are unchanged.
 */
function withName(source: string, name: string): string {
	const headerName = readHeader(source).name;
	if (headerName === null ? fileNameFor(name) === `${name}.lua` : headerName === name) {
		return source;
	}
	const header = `-- name: ${name}`;
	if (headerName === null) {
		return `${header}\n${source}`;
	}
	const lines = source.split("\n");
	lines[lines.findIndex(line => readHeader(line).name !== null)] = header;
	return lines.join("\n");
}

export function toFile({ name, source }: Draft): { name: string; text: string } {
	return { name: fileNameFor(name), text: withName(source, name) };
}

/** Throws an error for the player when the file is too large or is not text. */
export function fromFile(file: { name: string; bytes: Uint8Array }): Draft {
	const source = readPluginFile(file.bytes);
	const name = readHeader(source).name ?? file.name.replace(/(?:\.lua|\.txt)+$/i, "");
	return { name: tidyName(name).slice(0, nameField.maxLength!).trim() || t("plugins:untitled"), source };
}
