import { casedCharacters, caseVariants } from "../LetterCase";
import { LETTERS } from "./Letters";

type CharacterRange = readonly [first: number, last: number];

/** UTF-16 code units, as sorted ranges that don't touch. */
export type CharacterSet = readonly CharacterRange[];

const LAST_ASCII = 0x7f;
const LAST_CODE = 0xffff;
const MAX_COVER_RANGES = 48;

export const ANY_CHARACTER: CharacterSet = [[0, LAST_CODE]];
export const DIGITS: CharacterSet = [[0x30, 0x39]];
export const WORD_CHARACTERS = setOf([...DIGITS, [0x5f, 0x5f], ...LETTERS]);
export const SPACES: CharacterSet = [
	[0x09, 0x0d], [0x20, 0x20], [0xa0, 0xa0], [0x1680, 0x1680], [0x2000, 0x200a],
	[0x2028, 0x2029], [0x202f, 0x202f], [0x205f, 0x205f], [0x3000, 0x3000], [0xfeff, 0xfeff]
];
export const LINE_CHARACTERS = complement([[0x0a, 0x0a], [0x0d, 0x0d], [0x2028, 0x2029]]);

export function setOf(ranges: readonly CharacterRange[]): CharacterSet {
	const merged: [number, number][] = [];
	for (const [first, last] of [...ranges].sort((a, b) => a[0] - b[0])) {
		const previous = merged[merged.length - 1];
		if (previous && first <= previous[1] + 1) {
			previous[1] = Math.max(previous[1], last);
		}
		else {
			merged.push([first, last]);
		}
	}
	return merged;
}

/** A set that contains both sets. If the union has many ranges, it is widened into fewer to keep later comparisons fast. */
export function cover(a: CharacterSet, b: CharacterSet): CharacterSet {
	return coarsen(setOf(coarsen(a).concat(coarsen(b))));
}

function coarsen(set: CharacterSet): CharacterSet {
	return set.length > MAX_COVER_RANGES ? [...set.slice(0, MAX_COVER_RANGES - 1), [set[MAX_COVER_RANGES - 1]![0], set[set.length - 1]![1]]] : set;
}

export function complement(set: CharacterSet): CharacterSet {
	const gaps: CharacterRange[] = [];
	let next = 0;
	for (const [first, last] of set) {
		gaps.push([next, first - 1]);
		next = last + 1;
	}
	gaps.push([next, LAST_CODE]);
	return gaps.filter(([first, last]) => first <= last);
}

export function intersection(a: CharacterSet, b: CharacterSet): CharacterSet {
	return complement(setOf([...complement(a), ...complement(b)]));
}

/** The set as the members of a JavaScript character class. */
export function rangesSource(set: CharacterSet): string {
	return set.map(range => range.map(code => `\\u${code.toString(16).padStart(4, "0")}`).join("-")).join("");
}

export function overlap(a: CharacterSet, b: CharacterSet): boolean {
	let inA = 0;
	let inB = 0;
	while (inA < a.length && inB < b.length) {
		if (a[inA]![1] < b[inB]![0]) {
			inA++;
		}
		else if (b[inB]![1] < a[inA]![0]) {
			inB++;
		}
		else {
			return true;
		}
	}
	return false;
}

export function characterSet(code: number, ignoreCase: boolean): CharacterSet {
	return ignoreCase ? setOf(caseVariants(code).map(variant => [variant, variant])) : [[code, code]];
}

/** The range, and its letters in every other case. */
export function inAnyCase(first: number, last: number): CharacterSet {
	const ranges: CharacterRange[] = [[first, last]];
	const addVariants = (code: number): void => {
		caseVariants(code).filter(variant => variant < first || variant > last).forEach(variant => ranges.push([variant, variant]));
	};
	const isWide = last > LAST_ASCII && last - first > casedCharacters().size;
	for (let code = first; code <= (isWide ? LAST_ASCII : last); code++) {
		addVariants(code);
	}
	if (isWide) {
		casedCharacters().forEach((_variants, code) => code >= first && code <= last && addVariants(code));
	}
	return setOf(ranges);
}
