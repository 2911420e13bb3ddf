import { distance } from "fastest-levenshtein";

/** Names are cut to this length to keep the comparison cheap. No valid name is this long. */
const COMPARED_LENGTH = 32;
const SHORT_NAME_LENGTH = 4;

/** Common wrong names that are spelt nothing like the right ones. */
const SYNONYMS: Readonly<Record<string, readonly string[]>> = {
	color: ["fg", "fill"],
	colour: ["fg", "fill"],
	foreground: ["fg"],
	background: ["bg"],
	channel: ["chat"],
	width: ["w", "strokeWidth"],
	height: ["h"],
	radius: ["r"],
	type: ["kind", "shape"],
	name: ["id"],
	left: ["side"],
	right: ["side"],
	global: ["profile"],
	square: ["rect"],
	polygon: ["path"]
};

/**
 * The edit distance between two names, ignoring case.
 * A prefix (`repeat` for `repeating`) or a longer form (`rectangle` for `rect`) counts as one edit.
 */
function editsBetween(typed: string, valid: string): number {
	const name = valid.toLowerCase();
	const edits = distance(typed, name);
	const isPrefix = Math.min(typed.length, name.length) > 2 && (typed.startsWith(name) || name.startsWith(typed));
	return isPrefix ? Math.min(edits, 1) : edits;
}

export function nearest(typed: string, candidates: readonly string[]): string {
	const name = typed.slice(0, COMPARED_LENGTH).toLowerCase();
	const synonym = Object.hasOwn(SYNONYMS, name) ? SYNONYMS[name]!.find(candidate => candidates.includes(candidate)) : undefined;
	const score = (candidate: string): number => editsBetween(name, candidate) / Math.max(name.length, candidate.length);
	return synonym ?? candidates.reduce((best, candidate) => score(candidate) < score(best) ? candidate : best);
}

/** The name that `typed` is probably a typo for, if there is one. */
export function likelyMeant(typed: string, candidates: readonly string[]): string | null {
	const best = nearest(typed, candidates);
	const allowedEdits = typed.length > SHORT_NAME_LENGTH ? 2 : 1;
	return best !== typed && distance(typed.toLowerCase(), best.toLowerCase()) <= allowedEdits ? best : null;
}
