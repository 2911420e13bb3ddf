import { RE2JS } from "re2js";
import type { TextMatch } from "@mud-client/scripting/types/PluginHost";
import { type CharacterSet, complement, intersection, rangesSource, setOf, WORD_CHARACTERS } from "./CharacterSet";
import { NON_ASCII } from "./Letters";
import type { LinearNode } from "./LinearProgram";

/**
 * RE2 reads a surrogate pair as one character, and JavaScript reads it as two.
 * Each half is therefore shifted by `SHIFT` to a code point of its own.
 */
const SURROGATES: CharacterSet = [[0xd800, 0xdfff]];
const SHIFT = 0x10000;

/**
 * RE2's `\b` only knows ASCII letters. Other letters are therefore shifted too, and wrapped in underscores, which RE2 treats as word characters.
 * A real underscore is wrapped in the same way, so that no part of the regex can match half a wrapper.
 */
const WIDE_LETTERS = intersection(WORD_CHARACTERS, [[0x5f, 0x5f], [0x80, 0xffff]]);

const UNANCHORED = 0;

const escaped = (code: number): string => `\\x{${code.toString(16)}}`;
const printRanges = (set: CharacterSet, shift: number): string => set.map(([first, last]) => `${escaped(first + shift)}-${escaped(last + shift)}`).join("");

/** A regex compiled by re2js, with the encoding (`spell`) that a text needs before it is matched. */
class Program {
	/** For each of RE2's groups, the captures that it sets. */
	readonly groups: (readonly [number, number])[] = [];

	readonly engine: RE2JS;

	private readonly respelt: RegExp;

	private readonly asTheyAre: CharacterSet;

	constructor(root: LinearNode, private readonly wrapped: CharacterSet) {
		const respelt = setOf([...SURROGATES, ...wrapped]);
		this.respelt = new RegExp(`[${rangesSource(respelt)}]`, "g");
		this.asTheyAre = complement(respelt);
		this.engine = RE2JS.compile(this.print(root));
	}

	spell(text: string): string {
		return text.replace(this.respelt, character => {
			const moved = String.fromCodePoint(character.charCodeAt(0) + SHIFT);
			return /[\ud800-\udfff]/.test(character) ? moved : `_${moved}_`;
		});
	}

	/** The original length of an encoded text. */
	lengthOf(spelt: string): number {
		return spelt.replace(this.wrapped.length > 0 ? /[_\udc00-\udfff]/g : /[\udc00-\udfff]/g, "").length;
	}

	/** The bounds of the first match and of each group in it, or null. */
	search(spelt: string, from: number): readonly number[] | null {
		// `findSubmatchIndex` makes one pass, where a Matcher makes two.
		// `test` is avoided because its DFA keeps megabytes for each regex, and gives wrong answers on Hermes.
		const bounds = this.engine.re2().matchWithGroup(spelt, from, spelt.length, UNANCHORED, this.groups.length + 1)[1] as readonly number[] | null;

		// RE2 sees word boundaries inside a wrapper too, where an empty match such as `\b` could land.
		const isInWrapper = bounds && this.wrapped.length > 0 && spelt.slice(0, bounds[0]).split("_").length % 2 === 0;
		return isInWrapper ? this.search(spelt, spelt.indexOf("_", bounds[0]) + 1) : bounds;
	}

	private printSet(set: CharacterSet): string {
		const ranges = printRanges(intersection(set, this.asTheyAre), 0) + printRanges(intersection(set, SURROGATES), SHIFT);
		const wrapped = printRanges(intersection(set, this.wrapped), SHIFT);
		const single = ranges ? `[${ranges}]` : "[^\\x{0}-\\x{10ffff}]";
		return wrapped ? `(?:${single}|_[${wrapped}]_)` : single;
	}

	private print(node: LinearNode): string {
		switch (node.kind) {
			case "sets":
				return node.sets.map(set => this.printSet(set)).join("");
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

/** Runs a regex on re2js, in time that is linear in the text, with the results of JavaScript's own engine. */
export class LinearRegex {
	private readonly plain: Program;

	private readonly hasBoundaries: boolean;

	private forEveryScript: Program | undefined;

	constructor(private readonly root: LinearNode, private readonly captureCount: number) {
		this.plain = new Program(root, []);
		this.hasBoundaries = /\\b/i.test(this.plain.engine.pattern());
	}

	match(text: string, from = 0): TextMatch | null {
		const program = this.programFor(text);
		const spelt = program.spell(text);
		const bounds = program.search(spelt, program.spell(text.slice(0, from)).length);
		if (!bounds) {
			return null;
		}
		const offset = (position: number): number => spelt === text ? position : program.lengthOf(spelt.slice(0, position));

		// Several RE2 groups may stand for one capture. The group that matched furthest into the text is the latest, so it wins.
		const spans = Array.from({ length: this.captureCount }, () => ({ start: 0, end: 0 }));
		program.groups.forEach(([first, end], index) => {
			const span = { start: bounds[index * 2 + 2]!, end: bounds[index * 2 + 3]! };
			for (let capture = first; capture < end; capture++) {
				if ((span.start - spans[capture]!.start || span.end - spans[capture]!.end) > 0) {
					spans[capture] = span;
				}
			}
		});
		return { start: offset(bounds[0]!), end: offset(bounds[1]!), captures: spans.map(span => text.slice(offset(span.start), offset(span.end))) };
	}

	private programFor(text: string): Program {
		if (!this.hasBoundaries || !NON_ASCII.test(text)) {
			return this.plain;
		}
		this.forEveryScript ??= new Program(this.root, WIDE_LETTERS);
		return this.forEveryScript;
	}
}
