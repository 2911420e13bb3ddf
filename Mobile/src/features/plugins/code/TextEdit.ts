import { greatestWhere } from "./Bisect";

export interface Selection {
	readonly start: number;
	readonly end: number;
}

/** Puts `text` in place of a range. */
export interface TextEdit extends Selection {
	readonly text: string;
}

/** How many characters before the caret a keyboard may rewrite when it applies smart punctuation. */
const KEYBOARD_REACH = 2;

export function caretAt(offset: number): Selection {
	return { start: offset, end: offset };
}

/**
 * Works out what was typed, since a text field reports only its whole new text.
 * The selection before the change settles which of several equal characters is the new one.
 */
export function findEdit(before: string, after: string, selection: Selection): TextEdit {
	const shorter = Math.min(before.length, after.length);
	const sameStart = (length: number): boolean => before.slice(0, length) === after.slice(0, length);
	const sameEnd = (length: number): boolean => before.slice(before.length - length) === after.slice(after.length - length);

	// Binary search lets the engine compare the strings natively, which is much faster on Hermes than a loop.
	const common = greatestWhere(shorter, sameStart);
	const afterSelection = before.length - selection.end;
	const start = Math.min(common, selection.start, after.length - afterSelection);
	const isAtSelection = start >= Math.max(0, selection.start - KEYBOARD_REACH) && sameEnd(afterSelection);
	const [head, tail] = isAtSelection ? [start, afterSelection] : [common, greatestWhere(shorter - common, sameEnd)];
	return { start: head, end: before.length - tail, text: after.slice(head, after.length - tail) };
}
