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
function matchesIn(text: string, { rule, pattern }: CompiledRule<Trigger>): TextMatch[] {
	// Later matches are searched for in a slice of the line, where `^` would wrongly match again, so an anchored pattern gets one match.
	const limit = /(^|[^[])\^|\\A/.test(rule.pattern) ? 1 : MAX_MATCHES_PER_LINE;
	const matches: TextMatch[] = [];
	for (let offset = 0; matches.length < limit;) {
		const match = pattern.match(text.slice(offset));
		if (!match || (match.end === match.start && offset > 0)) {
			break;
		}
		matches.push({ ...match, start: offset + match.start, end: offset + match.end });
		offset += match.end;
		if (match.end === match.start) {
			break;
		}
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
