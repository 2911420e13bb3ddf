const NUMBER = /\d+\.?\d*|\.\d+/g;
const ALL_BUT_MARKS = /[^0]+/g;

/** How many numbers SVG path data has, which bounds its segments. */
export function countPathNumbers(d: string): number {
	return d.replace(NUMBER, "0").replace(ALL_BUT_MARKS, "").length;
}
