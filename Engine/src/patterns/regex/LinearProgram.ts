import { characterSet, type CharacterSet } from "./CharacterSet";
import { canBeEmpty, period, sum, type RegexNode, type Repeat } from "./RegexTree";

/** A regex built only from parts that mean the same in RE2 and JavaScript. `width` is the most NFA states that can be active at once. */
export type LinearNode
	= | { readonly kind: "sets"; readonly sets: readonly CharacterSet[]; readonly width: number }
		| { readonly kind: "assertion"; readonly symbol: string; readonly width: number }
		| { readonly kind: "sequence" | "choice"; readonly parts: readonly LinearNode[]; readonly width: number }
		| { readonly kind: "group"; readonly body: LinearNode; readonly captures: readonly [number, number]; readonly width: number }
		| { readonly kind: "repeat"; readonly body: LinearNode; readonly min: number; readonly max: number; readonly greedy: boolean; readonly width: number };

/** One way in which a node can match. It either always matches the empty string (`empty`) or never does. */
interface Way {
	readonly node: LinearNode;
	readonly empty: boolean;
}

const EMPTY: LinearNode = { kind: "sequence", parts: [], width: 1 };
const SKIP: Way = { node: EMPTY, empty: true };

class TooWide extends Error {}

/**
 * Rewrites a regex for the linear engine. Returns null if more than `maxWidth` states could be active at once.
 * The tree must have no backreference or lookaround.
 */
export function linearProgram(root: RegexNode, maxWidth: number): LinearNode | null {
	try {
		return new Rewriter(maxWidth).rewrite(root);
	}
	catch (error) {
		if (error instanceof TooWide) {
			return null;
		}
		throw error;
	}
}

/**
 * Rewrites repeats so that RE2 gives JavaScript's results. The two differ in two rules: in JavaScript an optional iteration may not match the
 * empty string, and each iteration clears the captures inside it.
 */
class Rewriter {
	private readonly rewritten = new Map<RegexNode, LinearNode>();

	private readonly knownWays = new Map<RegexNode, readonly Way[]>();

	constructor(private readonly maxWidth: number) {}

	rewrite(node: RegexNode): LinearNode {
		const result = this.rewritten.get(node) ?? this.checked(this.rewriteOnce(node));
		this.rewritten.set(node, result);
		return result;
	}

	private checked(node: LinearNode): LinearNode {
		if (node.width > this.maxWidth) {
			throw new TooWide();
		}
		return node;
	}

	private rewriteOnce(node: RegexNode): LinearNode {
		switch (node.kind) {
			case "text": {
				const sets = node.text.split("").map(character => characterSet(character.charCodeAt(0), node.ignoreCase));

				// A second match attempt can only overlap the first from a later copy of the literal's first character, as in `abab`.
				const folded = node.text.toUpperCase();
				return { kind: "sets", sets, width: period(node.text) === 1 ? sets.length : folded.split(folded[0]!).length - 1 };
			}
			case "set":
				return { kind: "sets", sets: [node.set], width: 1 };
			case "assertion":
				return { kind: "assertion", symbol: node.symbol, width: 1 };
			case "sequence":
				return this.join("sequence", node.items.map(item => this.rewrite(item)));
			case "choice":
				return this.join("choice", node.options.map(option => this.rewrite(option)));
			case "capture":
				return this.group(this.rewrite(node.body), [node.index, node.index + 1]);
			case "repeat":
				return canBeEmpty(node.body)
					? this.join("sequence", [this.rounds(node, this.rewrite(node.body), node.min, node.min), this.optionalRounds(node, 0)])
					: this.rounds(node, this.rewrite(node.body), node.min, node.max);
			default:
				throw new TypeError(`A ${node.kind} has no linear form`);
		}
	}

	private join(kind: "sequence" | "choice", parts: readonly LinearNode[]): LinearNode {
		if (kind === "choice" && parts.length === 0) {
			return { kind: "sets", sets: [[]], width: 1 };
		}
		return this.checked({ kind, parts, width: Math.max(1, sum(parts, part => part.width)) });
	}

	private group(body: LinearNode, captures: readonly [number, number]): LinearNode {
		return { kind: "group", body, captures, width: body.width + 1 };
	}

	private rounds(repeat: Repeat, body: LinearNode, min: number, max: number): LinearNode {
		if (max === 0) {
			return EMPTY;
		}
		const [from, to] = repeat.captures;
		const isOneCapture = repeat.body.kind === "capture" && to - from === 1;
		const round = from === to || isOneCapture ? body : this.join("sequence", [this.group(EMPTY, repeat.captures), body]);
		return { kind: "repeat", body: round, min, max, greedy: repeat.greedy, width: (round.width + 1) * (max === Infinity ? Math.max(min, 1) : max) };
	}

	/** The iterations after the required ones, with their empty matches removed. */
	private optionalRounds(repeat: Repeat, min: number): LinearNode {
		const max = repeat.max - repeat.min;
		const bodies = max === 0 ? [] : this.ways(repeat.body).filter(way => !way.empty).map(way => way.node);
		return this.rounds(repeat, this.join("choice", bodies), min, max);
	}

	/** The ways in which the node can match, in the order that a backtracking engine tries them. */
	private ways(node: RegexNode): readonly Way[] {
		const ways = this.knownWays.get(node) ?? this.findWays(node);
		this.knownWays.set(node, ways);
		return ways;
	}

	private findWays(node: RegexNode): readonly Way[] {
		if (!canBeEmpty(node)) {
			return [{ node: this.rewrite(node), empty: false }];
		}
		switch (node.kind) {
			case "choice":
				return node.options.flatMap(option => this.ways(option));
			case "capture":
				return this.ways(node.body).map(way => ({ ...way, node: this.group(way.node, [node.index, node.index + 1]) }));
			case "sequence":
				return node.items.reduceRight<readonly Way[]>((rest, item) => this.chain(this.ways(item), rest), [SKIP]);
			case "repeat":
				return this.repeatWays(node);
			default:
				return [{ node: this.rewrite(node), empty: true }];
		}
	}

	private repeatWays(repeat: Repeat): readonly Way[] {
		const some = { node: this.optionalRounds(repeat, 1), empty: false };
		let ways: readonly Way[] = repeat.max === repeat.min ? [SKIP] : repeat.greedy ? [some, SKIP] : [SKIP, some];
		for (let round = 0; round < repeat.min; round++) {
			ways = this.chain(this.ways(repeat.body).map(way => ({ ...way, node: this.rounds(repeat, way.node, 1, 1) })), ways);
		}
		return ways;
	}

	private chain(first: readonly Way[], rest: readonly Way[]): readonly Way[] {
		const anyRest = this.join("choice", rest.map(way => way.node));
		return first.flatMap(way => way.empty
			? rest.map(next => ({ ...next, node: this.join("sequence", [way.node, next.node]) }))
			: [{ node: this.join("sequence", [way.node, anyRest]), empty: false }]);
	}
}
