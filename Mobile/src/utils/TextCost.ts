/*
 * What text costs to lay out, as roughly Chromium's worst-case time in microseconds. Latin text costs next to nothing.
 * `npm run bench -- app/floods` measures the costliest lines that are known.
 */

/** How much new text one frame may lay out. */
export const FRAME_ALLOWANCE = 20_000;

/** Mounting a row, before it has any text. */
export const ROW_COST = 150;

/** Each run of one style is a view of its own. */
export const RUN_COST = 25;

/** On top of that, for a run that can be tapped. */
export const LINK_COST = 125;

/** A change of script starts a new piece of shaping, and may search the system's fonts. */
const SCRIPT_CHANGE_COST = 60;

const ALPHABET_COST = 2;
const COMPLEX_COST = 20;

/** Most of this is for the first use of each. */
const IDEOGRAPH_COST = 24;

const LATIN = 0;
const IDEOGRAPHS = -1;
const SPACE = 0x20;

/** The minimum average width of a character of a complex script, in columns. They have narrow letters and zero-width marks. */
const LEAST_COMPLEX_WIDTH = 0.2;

const NOT_PLAIN = /[^ -~]/;

const isSecondHalf = (code: number): boolean => code >= 0xdc00 && code <= 0xdfff;

/** Unicode's rows of 128 stand in for its scripts. Box drawing counts as Latin, since it is in the same font. */
function scriptOf(code: number): number {
	if (code < 0x300 || (code >= 0x2500 && code < 0x2600)) {
		return LATIN;
	}
	return (code >= 0x3040 && code <= 0xd7a3) || code === 0x3001 || code === 0x3002 || (code >= 0xff01 && code <= 0xff60) ? IDEOGRAPHS : code >> 7;
}

function letterCostOf(code: number, script: number): number {
	if (script === LATIN) {
		return 0;
	}
	if (script === IDEOGRAPHS) {
		return IDEOGRAPH_COST;
	}
	return code >= 0x370 && code < 0x480 ? ALPHABET_COST : COMPLEX_COST;
}

interface Weight {
	/** How much of the text was weighed. */
	readonly length: number;
	readonly cost: number;

	/** A lower bound on its width. */
	readonly columns: number;
}

/** Weighs text from its start, until its cost reaches the allowance. */
export function weigh(text: string, allowance = Infinity): Weight {
	if (!NOT_PLAIN.test(text)) {
		return { length: text.length, cost: 0, columns: text.length };
	}
	let length = 0;
	let cost = 0;
	let columns = 0;
	for (let before = LATIN; length < text.length && cost < allowance; length++) {
		const code = text.charCodeAt(length);
		const script = scriptOf(code);
		const letterCost = letterCostOf(code, script);
		columns += letterCost === COMPLEX_COST ? LEAST_COMPLEX_WIDTH : 1;
		cost += letterCost;
		if (script !== before && code !== SPACE && !isSecondHalf(code)) {
			cost += SCRIPT_CHANGE_COST;
			before = script;
		}
	}
	return { length, cost, columns };
}
