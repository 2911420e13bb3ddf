/**
 * "Art" is text that must keep its columns, such as a table, a map or a banner.
 * No game draws it wider than this, and the limit bounds the cost of the patterns below.
 */
export const MAX_ART_COLUMNS = 250;
const SCREEN_COLUMNS = 80;

/** A line indented this far is art. Paragraphs and item lists are indented less. */
const ART_INDENT = 10;
const ROW_INDENT = 3;

const BOX_CHARACTER = /[\u2500-\u259f\u2800-\u28ff]/;
const GAP = /\S {3,}(?=\S)/g;
const BORDER = /[|\u2502\u2551]/g;
const WORD_CHARACTERS = /[A-Za-z\d\u00c0-\u1fff\u3040-\ud7ff]+/g;
const FRAMED = /^ *([|*#:+]).{8,}\1$/;
const PLAIN_WORDS = /(?:^| )[A-Za-z][a-z']*[,.]? {1,2}(?:[a-z][a-z']*[,.]? {1,2}){2}[a-z]/;

/** A horizontal rule or border. Dots, exclamation marks and question marks are left out, because prose repeats those. */
const RULE = /[-=_~*#+^<>/\\]{8}/;

/** Rooms and the links between them, as in `[.]-[C]`. */
const MAP_CELLS = /[[(<].[\])>] ?[-=] ?[[(<].[\])>]/;

const indentOf = (text: string): number => text.length - text.trimStart().length;

/** Whether a run of spaces lines up a column, and is not just wide spacing after a sentence or before a label's colon. */
function hasColumnGap(text: string): boolean {
	for (const { 0: gap, index } of text.matchAll(GAP)) {
		const rest = text.slice(index + gap.length);
		const followsSentence = gap.length <= 5 && /[a-z)'"][.!?,]['"]?$/.test(text.slice(Math.max(0, index - 2), index + 1));
		const padsLabel = /^: +[A-Za-z]/.test(rest);
		const isSlip = gap.length === 4 && /^[a-z]/.test(rest) && index > SCREEN_COLUMNS / 4 && PLAIN_WORDS.test(text.slice(0, index));
		if (!followsSentence && !padsLabel && !isSlip) {
			return true;
		}
	}
	return false;
}

const isAllSymbols = (text: string): boolean => text.search(WORD_CHARACTERS) === -1;

function isMostlySymbols(text: string): boolean {
	const marks = text.replace(/ /g, "");
	const symbols = marks.replace(WORD_CHARACTERS, "");
	return symbols.length >= 4 && symbols.length * 2 > marks.length && /[^.!?,'"]{3}/.test(symbols);
}

/**
 * Whether a line, taken alone, looks like part of a table, a map or a banner.
 * @param text The line without trailing spaces, as everywhere in this file.
 */
export function isArt(text: string): boolean {
	if (text.length > MAX_ART_COLUMNS || text === "") {
		return false;
	}
	return indentOf(text) >= ART_INDENT
		|| (text.includes("   ") && hasColumnGap(text))
		|| BOX_CHARACTER.test(text)
		|| MAP_CELLS.test(text)
		|| FRAMED.test(text)
		|| (!PLAIN_WORDS.test(text) && (RULE.test(text) || isMostlySymbols(text)));
}

function sharesColumn(text: string, above: string): boolean {
	const colon = text.indexOf(": ");
	if (colon > 0 && above[colon] === ":" && (text[colon - 1] === " " || above[colon - 1] === " ")) {
		return true;
	}
	const bracket = text.search(/[\])] /);
	if (bracket > 0 && /^ *[[(]/.test(text) && above[bracket] === text[bracket]) {
		return true;
	}
	return Array.from(text.matchAll(BORDER)).some(({ index }) => /[^\w ]/.test(above[index] ?? ""));
}

/** Whether a table cell starts in the same column as one in the row above. This catches gaps too narrow for `hasColumnGap`. */
function sharesCellStart(text: string, above: string): boolean {
	const starts = Array.from(above.matchAll(/\S {2,}(?=\S)/g), ({ 0: gap, index }) => index + gap.length);
	const shared = starts.filter(start => text[start - 1] === " " && /\S/.test(text[start] ?? ""));
	return shared.some(start => text[start - 2] === " " && !/[.!?]/.test(text[start - 3] ?? "")) || (shared.length > 1 && shared.length === starts.length);
}

/** Whether a short line with no full stop fits within the first cell of the row above, as when a table's first column is its longest. */
function fillsFirstCell(text: string, above: string): boolean {
	const secondCell = /^\S.*? {3,}(?=\S)/.exec(above)?.[0].length ?? 0;
	return text.length < secondCell && /\w$/.test(text);
}

/** Whether a game filled a line with spaces to the screen's edge, as it does for the rows of a map that have no rooms. */
export function isPadded(text: string, length: number): boolean {
	return text !== "" && length - text.length >= ART_INDENT && length > SCREEN_COLUMNS - ART_INDENT && length <= SCREEN_COLUMNS;
}

/** Whether a line that is not art by itself belongs to the art above it. */
export function extendsArt(text: string, above: string): boolean {
	if (text.length > MAX_ART_COLUMNS || text === "") {
		return false;
	}
	return (indentOf(text) >= ROW_INDENT && (indentOf(text) > 2 * ROW_INDENT || !PLAIN_WORDS.test(text)))
		|| isAllSymbols(text)
		|| sharesColumn(text, above)
		|| sharesCellStart(text, above)
		|| fillsFirstCell(text, above)
		|| (text.length === above.length && /[^\w.!?,'"]$/.test(text));
}

/** Under a centred title, banners centre their lines of credits, which otherwise read as prose. */
export function extendsBanner(text: string, above: string): boolean {
	const indent = indentOf(text);
	return indentOf(above) >= ART_INDENT && indent >= ROW_INDENT && Math.abs(SCREEN_COLUMNS - text.length - indent) <= 1;
}
