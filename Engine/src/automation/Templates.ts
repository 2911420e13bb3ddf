import type { Json } from "@mud-client/protocol/types/Json";
import { notedText } from "@mud-client/scripting/utils/WideJson";

export const MAX_COMMAND_LENGTH = 64 * 1024;

const PLACEHOLDER = /%(\d)|\$\{([^{}]{1,256})\}/g;
const LINE_BREAKS = /\r\n|[\r\n]/g;

function asText(value: NonNullable<Json>): string {
	return typeof value === "object" ? notedText(value) : String(value);
}

export function splitLines(text: string): string[] {
	return text.split(LINE_BREAKS);
}

/** Splits one line at the separator, which a backslash makes literal. A lone command keeps its spaces, and may be empty. */
export function splitCommands(line: string, separator: string): string[] {
	if (!separator) {
		return [line];
	}
	const commands: string[] = [];
	let literalStart = "";
	line.split(separator).forEach((part, index, parts) => {
		if (part.endsWith("\\") && index < parts.length - 1) {
			literalStart += part.slice(0, -1) + separator;
		}
		else {
			commands.push(literalStart + part);
			literalStart = "";
		}
	});
	return commands.length === 1 ? commands : commands.map(command => command.trim()).filter(Boolean);
}

/**
 * Inserts captures and variables in one pass, so that inserted text is never itself read for placeholders.
 * A variable that has no value is left as written: dropping it would turn `sell all ${junk}` into `sell all`.
 * Returns null when the result would be too long to be a command.
 */
export function fillIn(template: string, captures: readonly string[] | null, variable: (name: string) => Json | undefined): string | null {
	let length = template.length;
	const filled = template.replace(PLACEHOLDER, (placeholder: string, digit?: string, name?: string) => {
		if (length > MAX_COMMAND_LENGTH) {
			return "";
		}
		const value = name ? variable(name) : captures && (captures[Number(digit)] ?? "");
		if (value === undefined || value === null) {
			return placeholder;
		}
		const text = asText(value);
		length += text.length - placeholder.length;
		return length > MAX_COMMAND_LENGTH ? "" : text.replace(LINE_BREAKS, " ");
	});
	return length > MAX_COMMAND_LENGTH ? null : filled;
}
