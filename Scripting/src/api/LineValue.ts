import { toSeconds } from "@mud-client/protocol/utils/Time";
import { MEMORY_COSTS, stepsToParse } from "../plugin/Costs";
import type { Sandbox } from "../sandbox/Sandbox";
import { isNumber, LazyTable, type LuaInput, LuaTable, type LuaValue } from "../sandbox/values/Values";
import type { FailureEvent } from "../types/PluginFailure";
import type { LineEvent } from "../types/PluginHost";
import { shorten } from "../utils/Shorten";

export type Captures = readonly (string | number)[];

/** A snapshot of the line when it was offered to a handler. Later handlers may change the line before this one runs. */
export type LineView = Pick<LineEvent, "source" | "text" | "content" | "time" | "prompt" | "gagged">;

export function viewOf({ source, text, content, time, prompt, gagged }: LineEvent): LineView {
	return { source, text, content, time, prompt, gagged };
}

export const LINE_FIELDS: Record<string, (line: Omit<LineView, "source" | "text"> & { readonly captures: Captures }) => LuaInput> = {
	captures: line => line.captures,
	ansi: line => line.content.ansi(),
	spans: line => line.content.spans().map(span => ({ ...span, link: undefined })),
	time: line => toSeconds(line.time),
	prompt: line => line.prompt,
	gagged: line => line.gagged
};

/** A handler's `line` argument. */
export function lineValue({ content, time, prompt, gagged }: LineView, captures: Captures): LuaInput {
	const retainedBytes = content.size * MEMORY_COSTS.character * (1 + captures.length);
	return new LazyTable(LINE_FIELDS, { captures, content, time, prompt, gagged }, retainedBytes);
}

/** The fields of a handler's result that change a line's text, in the order in which they take effect. */
const TEXT_RESULTS = ["replace", "display", "prefix"] as const;

/** Carries out what a handler returned. */
export function applyResult(result: LuaValue, event: LineEvent, sandbox: Sandbox): void {
	if (!(result instanceof LuaTable)) {
		return;
	}
	for (let index = 0; index < TEXT_RESULTS.length; index++) {
		const change = TEXT_RESULTS[index]!;
		const text = result.get(change);
		if (typeof text === "string" || isNumber(text)) {
			const ansi = shorten(sandbox.toText(text));
			sandbox.spend(stepsToParse(ansi));
			event[change](ansi);
		}
	}
	if (result.get("gag") === true) {
		event.gag();
	}
}

export function describeLine(event: LineView): FailureEvent {
	return event.source !== "server" ? { kind: "input", text: event.text } : { kind: "line", ansi: event.content.ansi(), prompt: event.prompt };
}
