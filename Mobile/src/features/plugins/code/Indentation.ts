import type { LuaDocument, SourceLine } from "./LuaDocument";
import { readTokens } from "./LuaTokens";
import { caretAt, type Selection, type TextEdit } from "./TextEdit";

const OPENS = /^(?:function|then|do|repeat|else|[({])$/;
const CLOSES = /^(?:end|until|else|elseif|[)}])$/;
const BRACKETS = /[(){}]/g;
const CLOSER_ALONE = /^[ \t]+(?:end|until|else|[)}])$/;
const CLOSER_AND_LETTER = /^[ \t]*(?:(?:end|until)\w|else[^\Wi])$/;
const STARTS_WITH_CLOSER = /^\s*(?:(?:end|until|else|elseif)\b|[)}])/;

/** How many lines back to search for a block's opener, so that a keystroke stays cheap in any file. */
const OPENER_SEARCH_LINES = 300;

function indentOf(text: string): string {
	return /^[ \t]*/.exec(text)![0];
}

/** One level of indentation. A file that is indented with tabs keeps using tabs. */
function indentStep(document: LuaDocument): string {
	return document.text.includes("\n\t") ? "\t" : "  ";
}

/** How many earlier blocks a line closes, and how many it leaves open. */
function blocksOf({ text, opening }: Pick<SourceLine, "text" | "opening">): { closed: number; opened: number } {
	let closed = 0;
	let opened = 0;
	const marks = readTokens(text, opening).tokens.flatMap(token => {
		if (token.kind === "plain") {
			return token.text.match(BRACKETS) ?? [];
		}
		return token.kind === "keyword" ? [token.text] : [];
	});
	for (const mark of marks) {
		if (CLOSES.test(mark)) {
			closed += opened === 0 ? 1 : 0;
			opened = Math.max(0, opened - 1);
		}
		opened += OPENS.test(mark) ? 1 : 0;
	}
	return { closed, opened };
}

/** A line break that keeps the indent, and deepens it after a line that opens a block. The caret goes at the end of `text`, before `after`. */
export function lineBreakAt(document: LuaDocument, { start, end }: Selection): { text: string; after: string } {
	const before = document.lineBefore(start);
	const indent = `\n${indentOf(before)}`;
	if (blocksOf({ text: before, opening: document.lines[document.lineAt(start)]!.opening }).opened === 0) {
		return { text: indent, after: "" };
	}
	const rest = document.text.slice(end, document.endOf(document.lineAt(end)));
	return { text: indent + indentStep(document), after: STARTS_WITH_CLOSER.test(rest) ? indent : "" };
}

function openerIndent(document: LuaDocument, line: number): string | null {
	let unmatched = 1;
	for (let index = line - 1; index >= Math.max(0, line - OPENER_SEARCH_LINES); index--) {
		const { opened, closed } = blocksOf(document.lines[index]!);
		if (opened >= unmatched) {
			return indentOf(document.lines[index]!.text);
		}
		unmatched += closed - opened;
	}
	return null;
}

/** If an edit completes a closer such as `end` or `}` at the start of a line, returns an edit that also aligns it with its opener. */
export function alignCloser(document: LuaDocument, edit: TextEdit): TextEdit | null {
	const line = document.lineAt(edit.start);
	const typed = document.lineBefore(edit.start) + edit.text;
	if (!edit.text || document.lines[line]!.opening || !CLOSER_ALONE.test(typed)) {
		return null;
	}
	const indent = openerIndent(document, line);
	return indent === null ? null : { start: document.startOf(line), end: edit.end, text: indent + typed.trimStart() };
}

/** Undoes `alignCloser` when the word goes on to be a name, such as `ending`. */
export function unalignName(document: LuaDocument, edit: TextEdit): TextEdit | null {
	const line = document.lineAt(edit.start);
	const typed = document.lineBefore(edit.start) + edit.text;
	if (line === 0 || document.lines[line]!.opening || edit.text.length !== 1 || !CLOSER_AND_LETTER.test(typed)) {
		return null;
	}
	const { text } = lineBreakAt(document, caretAt(document.endOf(line - 1)));
	return { start: document.startOf(line), end: edit.end, text: text.slice(1) + typed.trimStart() };
}

/** Moves every line that the selection touches one step in or out. */
export function shiftLines(document: LuaDocument, selection: Selection, direction: "in" | "out"): TextEdit {
	const start = document.startOf(document.lineAt(selection.start));
	const end = document.endOf(document.lineAt(Math.max(selection.start, selection.end - 1)));
	const lines = document.text.slice(start, end);
	return { start, end, text: direction === "in" ? lines.replace(/^/gm, indentStep(document)) : lines.replace(/^(?:\t| {1,2})/gm, "") };
}
