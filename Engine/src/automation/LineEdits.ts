import { MAX_LINE_LENGTH } from "@mud-client/protocol/constants/Limits";
import { highlight, splice } from "@mud-client/protocol/ansi/TextEdits";
import type { Json } from "@mud-client/protocol/types/Json";
import type { TextMatch } from "@mud-client/scripting/types/PluginHost";
import { toHex } from "@mud-client/scripting/utils/Colour";
import type { LineInFlight } from "../lines/LineInFlight";
import { DEFAULT_HIGHLIGHT } from "../storage/Defaults";
import type { Trigger } from "../types/Records";
import { capturesOf, type CompiledRule } from "./RuleIndex";
import { fillIn } from "./Templates";

const MAX_MATCHES_PER_LINE = 20;

/** The matches in the line as it is now, which an earlier trigger may have changed. */
function matchesIn(text: string, { pattern }: CompiledRule<Trigger>): TextMatch[] {
	const matches: TextMatch[] = [];
	let match = pattern.match(text);
	while (match && matches.length < MAX_MATCHES_PER_LINE) {
		matches.push(match);

		// An empty match, such as `^`, counts only as the first. `.*` would otherwise match again at the line's end.
		const next: TextMatch | null = match.end > match.start ? pattern.match(text, match.end) : null;
		match = next && next.end > next.start ? next : null;
	}
	return matches;
}

export function highlightMatches(trigger: CompiledRule<Trigger>, line: LineInFlight): void {
	const colour = toHex(trigger.rule.colour ?? "") ?? DEFAULT_HIGHLIGHT;
	for (const { start, end } of matchesIn(line.text, trigger)) {
		line.content = highlight(line.content, start, end, colour);
	}
}

/** Works from the last match to the first, so that each one's offsets still hold. A replacement that would make the line too long is left out. */
export function replaceMatches(trigger: CompiledRule<Trigger>, line: LineInFlight, variable: (name: string) => Json | undefined): void {
	const { text } = line;
	let { length } = text;
	for (const match of matchesIn(text, trigger).reverse()) {
		const replacement = fillIn(trigger.rule.body, capturesOf(text, match), variable);
		const growth = (replacement?.length ?? Infinity) - (match.end - match.start);
		if (length + growth <= MAX_LINE_LENGTH) {
			length += growth;
			line.setContent(splice(line.content, match.start, match.end, replacement!));
		}
	}
}
