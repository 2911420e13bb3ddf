import { ANY_CHARACTER, cover, overlap, type CharacterSet } from "./CharacterSet";
import { larger, ONCE, PER_CHARACTER, plus, times, UNBOUNDED, type Growth } from "./Growth";
import { AT_END, either, openingOf, type Opening } from "./Opening";
import { reachOf } from "./Reach";
import { canBeEmpty, NOTHING, period, sum, type RegexNode, type Repeat } from "./RegexTree";

/**
 * The cost of a repeat such as `{1,20}` depends on its maximum.
 * If the maximum is above this limit, the cost depends on the text's length, as it does for `*`.
 */
const MAX_COUNTED_ROUNDS = 128;

/** A lookbehind reads text again that earlier loops have consumed, which `Growth` assumes never happens. This factor makes up for it. */
const LOOKBEHIND_WEIGHT = 4;

/** A node takes at most `steps` steps itself, and can match in `exits` ways. The rest of the regex is tried once for each of those ways. */
interface Cost {
	readonly steps: Growth;
	readonly exits: Growth;
}

/** An unanchored regex is tried at every position, as if it began with `.*?`. */
const SEARCH: Repeat = { kind: "repeat", body: { kind: "set", set: ANY_CHARACTER }, min: 0, max: Infinity, greedy: false, captures: [0, 0] };

/** The most steps that a backtracking engine can take to search any text. */
export function backtrackingBound(root: RegexNode): Growth {
	const anchors = anchorCount(root);
	return anchors < Infinity ? plus(attemptBound(root), [0, anchors]) : attemptBound({ kind: "sequence", items: [SEARCH, root] });
}

/** The most steps that one match attempt, at one position, can take. */
export function attemptBound(node: RegexNode): Growth {
	const { steps, exits } = costOf(node, AT_END);
	return plus(steps, exits);
}

/** How many alternatives begin with `^`, or Infinity if any doesn't. An anchored regex fails at once at every position but the first. */
function anchorCount(node: RegexNode): number {
	switch (node.kind) {
		case "assertion":
			return node.symbol === "^" ? 1 : Infinity;
		case "sequence":
			return node.items[0] ? anchorCount(node.items[0]) : Infinity;
		case "choice":
			return sum(node.options, anchorCount);
		case "capture":
			return anchorCount(node.body);
		default:
			return Infinity;
	}
}

function costOf(node: RegexNode, rest: Opening): Cost {
	switch (node.kind) {
		case "text":
			return { steps: [node.text.length], exits: ONCE };
		case "sequence":
			return sequenceCost(node.items, rest);
		case "choice":
			return choiceCost(node.options, rest);
		case "capture":
			return costOf(node.body, rest);
		case "repeat":
			return node.max <= 1 ? choiceCost([node.body, NOTHING], rest) : repeatCost(node, rest);
		case "lookahead":
			return { steps: attemptBound(node.body), exits: ONCE };
		case "lookbehind": {
			const steps = attemptBound(node.body);
			return { steps: steps.length > 1 ? times(steps, [LOOKBEHIND_WEIGHT]) : steps, exits: ONCE };
		}
		case "backreference": {
			const length = reachOf(node, repeat => repeat.max);
			return { steps: length <= MAX_COUNTED_ROUNDS ? [length + 1] : PER_CHARACTER, exits: ONCE };
		}
		default:
			return { steps: ONCE, exits: ONCE };
	}
}

function sequenceCost(items: readonly RegexNode[], rest: Opening): Cost {
	let steps: Growth = [0];
	let exits = ONCE;
	let after = rest;
	for (let index = items.length - 1; index >= 0; index--) {
		const item = costOf(items[index]!, after);
		steps = plus(item.steps, times(item.exits, steps));
		exits = times(item.exits, exits);
		after = openingOf(items[index]!, after);
	}
	return { steps, exits };
}

/**
 * The costs of alternatives that can start with the same character are added.
 * Otherwise only one alternative gets past the first character, so the most costly one counts.
 */
function choiceCost(options: readonly RegexNode[], rest: Opening): Cost {
	let steps: Growth = [0];
	let exits: Growth = [0];
	let quickSteps = 0;
	let seen: CharacterSet = [];
	for (const option of options) {
		const cost = costOf(option, rest);
		const opening = openingOf(option, rest);
		const join = overlap(seen, opening.first) ? plus : larger;
		steps = join(steps, cost.steps);
		exits = join(exits, cost.exits);
		quickSteps += opening.quickSteps;
		seen = cover(seen, opening.first);
	}
	return { steps: plus(steps, [quickSteps]), exits };
}

function repeatCost(repeat: Repeat, rest: Opening): Cost {
	const round = openingOf(repeat.body, rest);
	const body = costOf(repeat.body, either(round, rest));
	const roundSteps = plus(body.steps, [rest.quickSteps + 1]);
	if (body.exits.length > 1 || body.exits[0]! > 1) {
		const paths = ambiguousPaths(repeat, body.exits);
		return { steps: times(paths, roundSteps), exits: paths };
	}
	const isCounted = repeat.max <= MAX_COUNTED_ROUNDS;
	const rounds = isCounted ? [repeat.max + 1] : [repeat.min + 1, 1];
	if (!overlap(round.first, rest.first)) {
		return { steps: times(rounds, roundSteps), exits: ONCE };
	}
	if (isCounted) {
		return { steps: times(rounds, roundSteps), exits: [repeat.max - repeat.min + 1] };
	}
	if (!rest.text) {
		return { steps: times(rounds, roundSteps), exits: rounds };
	}

	// In `.*abc`, the rest of the regex is tried only where `abc` occurs, which is at most once in every three characters.
	// A failed comparison is only re-read from a later copy of the literal's first character, so failures add little.
	const folded = rest.text.toUpperCase();
	const failedTries = folded.split(folded[0]!).length - 1;
	return { steps: times(rounds, plus(roundSteps, [failedTries])), exits: [1, 1 / period(rest.text)] };
}

/** When one round can match in several ways, as in `(a+)+`, the number of paths multiplies with each round. */
function ambiguousPaths(repeat: Repeat, exitsPerRound: Growth): Growth {
	if (repeat.max > MAX_COUNTED_ROUNDS || canBeEmpty(repeat.body)) {
		return UNBOUNDED;
	}
	let paths = ONCE;
	for (let round = 0; round < repeat.max; round++) {
		paths = plus(ONCE, times(paths, exitsPerRound));
	}
	return paths;
}
