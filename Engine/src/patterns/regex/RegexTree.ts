import type { CharacterSet } from "./CharacterSet";

export interface Repeat {
	readonly kind: "repeat";
	readonly body: RegexNode;
	readonly min: number;
	readonly max: number;
	readonly greedy: boolean;

	/** The half-open range of capture indexes inside the repeat. Each iteration clears these captures. */
	readonly captures: readonly [number, number];
}

/**
 * A simplified regex tree with only the details that the analyses need.
 * Sequences inside a lookbehind are reversed, because the engine runs them backwards.
 */
export type RegexNode
	= | { readonly kind: "text"; readonly text: string; readonly ignoreCase: boolean }
		| { readonly kind: "set"; readonly set: CharacterSet }
		| { readonly kind: "sequence"; readonly items: readonly RegexNode[] }
		| { readonly kind: "choice"; readonly options: readonly RegexNode[] }
		| { readonly kind: "capture"; readonly index: number; readonly body: RegexNode }
		| { readonly kind: "assertion"; readonly symbol: "^" | "$" | "\\b" | "\\B" }
		| { readonly kind: "lookahead" | "lookbehind"; readonly body: RegexNode }
		| { readonly kind: "backreference"; readonly group: RegexNode | null }
		| Repeat;

export interface RegexTree {
	readonly root: RegexNode;
	readonly captureCount: number;

	/** The name of each group that has one, with its index. */
	readonly groupNames: readonly (readonly [string, number])[];

	/** The regex's source with its named groups turned into numbered ones. */
	readonly unnamedSource: string;

	/** Whether it has a backreference or a lookaround. */
	readonly needsBacktracking: boolean;
}

export const NOTHING: RegexNode = { kind: "sequence", items: [] };

export const sum = <Item>(items: readonly Item[], value: (item: Item) => number): number => items.reduce((total, item) => total + value(item), 0);

export function canBeEmpty(node: RegexNode): boolean {
	switch (node.kind) {
		case "text":
		case "set":
			return false;
		case "sequence":
			return node.items.every(canBeEmpty);
		case "choice":
			return node.options.some(canBeEmpty);
		case "capture":
			return canBeEmpty(node.body);
		case "repeat":
			return node.min === 0 || canBeEmpty(node.body);
		default:
			return true;
	}
}

/** The smallest distance between two occurrences of the text, ignoring case. For example, it is 2 for "abab" and 3 for "abc". */
export function period(text: string): number {
	const folded = text.toUpperCase();
	if (folded.length !== text.length) {
		return 1;
	}
	let shift = 1;
	while (!folded.startsWith(folded.slice(shift))) {
		shift++;
	}
	return shift;
}
