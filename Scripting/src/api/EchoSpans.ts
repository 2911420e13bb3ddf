import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { joined, linked, sgrFor } from "@mud-client/protocol/ansi/TextEdits";
import { MAX_LINE_LENGTH } from "@mud-client/protocol/constants/Limits";
import { readFields, type FieldsOf } from "../arguments/Arguments";
import { aBoolean, aColour, aCommand, aText, Complaint, expected, type Check } from "../arguments/Checks";
import { STEP_COSTS, stepsToParse } from "../plugin/Costs";
import type { Sandbox } from "../sandbox/Sandbox";
import { LuaTable } from "../sandbox/values/Values";
import { toHex } from "../utils/Colour";
import { CALL_LIMITS } from "./Limits";

/** The options that apply to a whole `echo` or to one span. */
export const LOOK_OPTIONS = {
	fg: aColour,
	bg: aColour,
	bold: aBoolean,
	underline: aBoolean,
	italic: aBoolean,
	inverse: aBoolean,
	strikethrough: aBoolean,
	command: aCommand
};

const SPAN_FIELDS = { text: aText, ...LOOK_OPTIONS };

type EchoSpan = FieldsOf<typeof SPAN_FIELDS> & { text: string };

const opaque = (colour: string | undefined): string | undefined => colour && toHex(colour)!;

const aSpan: Check<EchoSpan> = (value, sandbox) => {
	if (!(value instanceof LuaTable)) {
		const text = aText(value, sandbox);
		return typeof text === "string" ? { text } : expected("string or table", value);
	}
	const fields = readFields(value, SPAN_FIELDS, "field", sandbox);
	if (fields instanceof Complaint) {
		return fields;
	}
	return fields.text === undefined ? new Complaint("a span needs the field 'text'") : { ...fields, text: fields.text };
};

/** Text, or a list of spans. */
export const someSpans: Check<EchoSpan[]> = (value, sandbox) => {
	if (!(value instanceof LuaTable)) {
		const text = aText(value, sandbox);
		return typeof text === "string" ? [{ text }] : text;
	}
	const count = value.entries().length;
	if (count > CALL_LIMITS.spans) {
		return new Complaint(`a list may have ${CALL_LIMITS.spans} spans`);
	}
	const spans: EchoSpan[] = [];
	for (let position = 1; position <= count; position++) {
		const item = value.get(position);
		if (item === undefined) {
			return new Complaint("string or list of spans expected, got another table");
		}
		const span = aSpan(item === false ? "" : item, sandbox);
		if (span instanceof Complaint) {
			return new Complaint(`span ${position}: ${span.reason}`);
		}
		spans.push(span);
	}
	const length = spans.reduce((total, span) => total + span.text.length, 0);
	return length > MAX_LINE_LENGTH ? new Complaint(`a list of spans may have ${MAX_LINE_LENGTH / 1024} KiB of text`) : spans;
};

function linesOfSpan({ text, command, fg, bg, ...attributes }: EchoSpan, sandbox: Sandbox): StyledText[] {
	const ansi = sgrFor({ ...attributes, fg: opaque(fg), bg: opaque(bg) }) + text;
	sandbox.spend(stepsToParse(ansi));
	const lines = StyledText.parse(ansi);
	if (command === undefined) {
		return lines;
	}
	sandbox.spend(stepsToParse(ansi) + lines.length * STEP_COSTS.span);
	return lines.map(line => linked(line, { command }));
}

/** Joins spans into lines. Each span continues on the line where the previous one ended. */
export function linesOf(spans: readonly EchoSpan[], sandbox: Sandbox): StyledText[] {
	if (spans.length === 1) {
		return linesOfSpan(spans[0]!, sandbox);
	}
	const lines: StyledText[][] = [[]];
	spans.forEach((span, index) => {
		const pieces = linesOfSpan(span, sandbox);
		sandbox.spend(stepsToParse(span.text) + pieces.length * STEP_COSTS.span);
		pieces.forEach((piece, row) => row === 0 ? lines.at(-1)!.push(piece) : lines.push([piece]));
		if (span.text.endsWith("\n") && index < spans.length - 1) {
			lines.push([]);
		}
	});
	return lines.map(joined);
}
