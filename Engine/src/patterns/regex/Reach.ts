import { type CharacterSet, rangesSource } from "./CharacterSet";
import { sum, type RegexNode, type Repeat } from "./RegexTree";

/** Measuring a repeat scans the whole text, so only this many are measured. */
const MAX_MEASURED_REPEATS = 12;

/** The most characters that one match attempt of the node can read, given the most iterations that each repeat can make. */
export function reachOf(node: RegexNode, roundsOf: (repeat: Repeat) => number): number {
	switch (node.kind) {
		case "text":
			return node.text.length;
		case "set":
		case "assertion":
			return 1;
		case "sequence":
			return sum(node.items, item => reachOf(item, roundsOf));
		case "choice":
			return Math.max(...node.options.map(option => reachOf(option, roundsOf)));
		case "repeat":
			return roundsOf(node) * reachOf(node.body, roundsOf) || 0;
		case "backreference":
			return node.group ? reachOf(node.group, roundsOf) : Infinity;
		default:
			return reachOf(node.body, roundsOf);
	}
}

/** The most characters that one match attempt can read in this text. For example, `\w+` reads no more than the text's longest word. */
export function reachIn(text: string, root: RegexNode): number {
	let measured = 0;
	const reach = reachOf(root, ({ body, max }) => body.kind === "set" && measured++ < MAX_MEASURED_REPEATS ? Math.min(max, longestRun(text, body.set)) : max);
	return Math.min(reach, text.length);
}

function longestRun(text: string, set: CharacterSet): number {
	const runs: readonly string[] = text.match(new RegExp(`[${rangesSource(set)}]+`, "g")) ?? [];
	return runs.reduce((longest, run) => Math.max(longest, run.length), 0);
}
