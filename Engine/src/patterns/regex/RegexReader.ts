import { RegExpParser, type AST } from "@eslint-community/regexpp";
import { t } from "@mud-client/locales";
import { MAX_GROUP_DEPTH, MAX_REGEX_WEIGHT } from "../Limits";
import { complement, DIGITS, inAnyCase, LINE_CHARACTERS, setOf, SPACES, WORD_CHARACTERS, type CharacterSet } from "./CharacterSet";
import { separateNames } from "./GroupNames";
import { RegexRefusal } from "./RegexRefusal";
import type { RegexNode, RegexTree } from "./RegexTree";

/** The newest syntax that every platform's own engine runs. */
const ECMA_VERSION = 2018;

/** Case folding a range adds one unit to the regex's weight for every this many characters. */
const CHARACTERS_PER_WEIGHT = 32;
const MAX_RANGE_WEIGHT = 64;

const ESCAPE_SETS = { digit: DIGITS, space: SPACES, word: WORD_CHARACTERS };

/** Parses a regex into a tree for analysis. Throws a SyntaxError or a RegexRefusal. */
export function readRegex(source: string, ignoreCase: boolean): RegexTree {
	refuseDeepNesting(source);
	const pattern = new RegExpParser({ ecmaVersion: ECMA_VERSION }).parsePattern(source, 0, source.length, { unicode: false });
	const reader = new RegexReader(ignoreCase);
	const root = reader.choice(pattern.alternatives);
	return { root, captureCount: reader.captureCount, needsBacktracking: reader.needsBacktracking, ...separateNames(pattern) };
}

/** Checks the nesting depth before parsing, because the parser is recursive and could overflow the stack. */
function refuseDeepNesting(source: string): void {
	let depth = 0;
	for (const token of source.match(/\\[^]|\[(?:\\[^]|[^\\\]])*\]?|[()]/g) ?? []) {
		depth += Number(token === "(") - Number(token === ")");
		if (depth > MAX_GROUP_DEPTH) {
			throw new RegexRefusal(t("patterns:tooDeep", { limit: MAX_GROUP_DEPTH }));
		}
	}
}

class RegexReader {
	captureCount = 0;

	needsBacktracking = false;

	private backwards = false;

	/**
	 * The groups that an analysis may follow a backreference into.
	 * They were read forwards and contain no backreference, so following one can't loop.
	 */
	private readonly plainGroups = new Map<unknown, { readonly body: RegexNode; readonly weight: number }>();

	private backreferenceCount = 0;

	private depth = 0;

	private weight = 0;

	constructor(private readonly ignoreCase: boolean) {}

	choice(alternatives: readonly AST.Alternative[]): RegexNode {
		this.depth++;
		const options = alternatives.map(alternative => this.sequence(alternative.elements));
		this.depth--;
		return options.length === 1 ? options[0]! : { kind: "choice", options };
	}

	private weigh(weight: number): void {
		this.weight += weight;
		if (this.weight > MAX_REGEX_WEIGHT) {
			throw new RegexRefusal(t("patterns:tooLarge"));
		}
	}

	private sequence(elements: readonly AST.Element[]): RegexNode {
		const items: RegexNode[] = [];
		for (let index = 0; index < elements.length;) {
			const codes: number[] = [];
			for (let element = elements[index]; !this.backwards && element?.type === "Character"; element = elements[++index]) {
				codes.push(element.value);
			}
			items.push(codes.length > 0 ? this.text(codes) : this.element(elements[index++]!));
		}
		this.weigh(this.depth * Math.max(1, items.length));
		return items.length === 1 ? items[0]! : { kind: "sequence", items: this.backwards ? items.reverse() : items };
	}

	private text(codes: readonly number[]): RegexNode {
		return { kind: "text", text: String.fromCharCode(...codes), ignoreCase: this.ignoreCase };
	}

	private element(element: AST.Element): RegexNode {
		switch (element.type) {
			case "Character":
				return this.text([element.value]);
			case "Group":
				return this.choice(element.alternatives);
			case "CapturingGroup":
				return this.capture(element);
			case "Quantifier": {
				const firstCapture = this.captureCount;
				const body = this.element(element.element);
				return { kind: "repeat", body, min: element.min, max: element.max, greedy: element.greedy, captures: [firstCapture, this.captureCount] };
			}
			case "Assertion":
				return this.assertion(element);
			case "Backreference": {
				const group = this.backwards ? undefined : this.plainGroups.get(element.resolved);
				this.needsBacktracking = true;
				this.backreferenceCount++;
				this.weigh(this.depth * (group?.weight ?? 0));
				return { kind: "backreference", group: group?.body ?? null };
			}
			default:
				return { kind: "set", set: this.set(element) };
		}
	}

	private capture(group: AST.CapturingGroup): RegexNode {
		const index = this.captureCount++;
		const { backreferenceCount, weight } = this;
		const body = this.choice(group.alternatives);
		if (!this.backwards && this.backreferenceCount === backreferenceCount) {
			this.plainGroups.set(group, { body, weight: this.weight - weight });
		}
		return { kind: "capture", index, body };
	}

	private assertion(assertion: AST.Assertion): RegexNode {
		if (assertion.kind === "lookahead" || assertion.kind === "lookbehind") {
			const { backwards } = this;
			this.needsBacktracking = true;
			this.backwards = assertion.kind === "lookbehind";
			const body = this.choice(assertion.alternatives);
			const turnsAround = this.backwards !== backwards;
			this.backwards = backwards;
			return { kind: turnsAround ? "lookbehind" : "lookahead", body };
		}
		if (assertion.kind === "word") {
			return { kind: "assertion", symbol: assertion.negate ? "\\B" : "\\b" };
		}
		return { kind: "assertion", symbol: (assertion.kind === "start") === this.backwards ? "$" : "^" };
	}

	private set(node: AST.Node): CharacterSet {
		switch (node.type) {
			case "Character":
				return this.range(node.value, node.value);
			case "CharacterClassRange":
				return this.range(node.min.value, node.max.value);
			case "CharacterClass": {
				const members = setOf(node.elements.flatMap(member => this.set(member)));
				return node.negate ? complement(members) : members;
			}
			default:
				if (node.type !== "CharacterSet" || node.kind === "any" || node.kind === "property") {
					return LINE_CHARACTERS;
				}
				return node.negate ? complement(ESCAPE_SETS[node.kind]) : ESCAPE_SETS[node.kind];
		}
	}

	private range(first: number, last: number): CharacterSet {
		if (!this.ignoreCase) {
			return [[first, last]];
		}
		this.weigh(Math.min(MAX_RANGE_WEIGHT, (last - first) / CHARACTERS_PER_WEIGHT));
		return inAnyCase(first, last);
	}
}
