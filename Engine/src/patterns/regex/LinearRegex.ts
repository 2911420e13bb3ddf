import { RE2JS } from "re2js";
import type { TextMatch } from "@mud-client/scripting/types/PluginHost";
import type { CharacterSet } from "./CharacterSet";
import type { LinearNode } from "./LinearProgram";

const FIRST_SURROGATE = 0xd800;
const LAST_SURROGATE = 0xdfff;
const SURROGATES = /[\ud800-\udfff]/g;

/** RE2 reads a surrogate pair as one character and JavaScript as two, so each half is moved to a character of its own, this far up. */
const SURROGATE_SHIFT = 0x10000;
const SHIFTED_SURROGATES = /[\ud836\ud837][\udc00-\udfff]/g;

const escaped = (code: number): string => `\\x{${code.toString(16)}}`;

function printSet(set: CharacterSet): string {
	const ranges = set.flatMap(([first, last]) => [
		[first, Math.min(last, FIRST_SURROGATE - 1)],
		[Math.max(first, FIRST_SURROGATE) + SURROGATE_SHIFT, Math.min(last, LAST_SURROGATE) + SURROGATE_SHIFT],
		[Math.max(first, LAST_SURROGATE + 1), last]
	] as const).filter(([first, last]) => first <= last);
	return ranges.length > 0 ? `[${ranges.map(([first, last]) => `${escaped(first)}-${escaped(last)}`).join("")}]` : "[^\\x{0}-\\x{10ffff}]";
}

/** Runs a regex on re2js, in time that is linear in the text, with the results of JavaScript's own engine. */
export class LinearRegex {
	/** For each of RE2's groups, the captures that it sets. */
	private readonly groups: (readonly [number, number])[] = [];

	private readonly engine: RE2JS;

	constructor(program: LinearNode, private readonly captureCount: number) {
		this.engine = RE2JS.compile(this.print(program));
	}

	match(text: string): TextMatch | null {
		const shifted = text.replace(SURROGATES, half => String.fromCodePoint(half.charCodeAt(0) + SURROGATE_SHIFT));

		// One pass, where a Matcher makes two. Not `test` first: its DFA keeps megabytes for each regex, and answers wrongly on Hermes.
		const bounds: readonly number[] | null = this.engine.re2().findSubmatchIndex(shifted);
		if (!bounds) {
			return null;
		}
		const offset = (position: number): number => shifted === text ? position : shifted.slice(0, position).replace(SHIFTED_SURROGATES, " ").length;

		// Of the groups that set one capture, the last to have matched lies furthest on.
		const spans = Array.from({ length: this.captureCount }, () => ({ start: 0, end: 0 }));
		this.groups.forEach(([from, to], index) => {
			const span = { start: bounds[index * 2 + 2]!, end: bounds[index * 2 + 3]! };
			for (let capture = from; capture < to; capture++) {
				if ((span.start - spans[capture]!.start || span.end - spans[capture]!.end) > 0) {
					spans[capture] = span;
				}
			}
		});
		return { start: offset(bounds[0]!), end: offset(bounds[1]!), captures: spans.map(span => text.slice(offset(span.start), offset(span.end))) };
	}

	private print(node: LinearNode): string {
		switch (node.kind) {
			case "sets":
				return node.sets.map(printSet).join("");
			case "assertion":
				return node.symbol;
			case "sequence":
				return node.parts.map(part => this.print(part)).join("");
			case "choice":
				return `(?:${node.parts.map(part => this.print(part)).join("|")})`;
			case "group":
				this.groups.push(node.captures);
				return `(${this.print(node.body)})`;
			case "repeat":
				return `(?:${this.print(node.body)}){${node.min},${node.max === Infinity ? "" : node.max}}${node.greedy ? "" : "?"}`;
		}
	}
}
