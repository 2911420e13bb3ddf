import { straighten } from "@mud-client/engine/client";
import { alignCloser, lineBreakAt, unalignName } from "./Indentation";
import type { LuaDocument } from "./LuaDocument";
import { readTokens } from "./LuaTokens";
import { caretAt, type Selection, type TextEdit } from "./TextEdit";

/** An edit, with where it leaves the caret if that is not at the end of its text. */
export interface Change extends TextEdit {
	readonly selection?: Selection;
}

const CLOSING_SYMBOLS = new Map([["(", ")"], ["{", "}"], ["[", "]"], ['"', '"'], ["'", "'"]]);

/**
 * Whether the keyboard, and not the author, chose the punctuation in an edit. One character is a keystroke, so it counts.
 * Several lines are a paste, so they don't.
 * Anything else may be dictation or a paste, and only counts if its curly quotes or long dashes are in code, where Lua can't read them.
 */
function hasSmartPunctuation(document: LuaDocument, { start, text }: TextEdit): boolean {
	if (text.includes("\n") || straighten(text) === text) {
		return false;
	}
	return text.length === 1 || readTokens(document.lineBefore(start) + text, document.lines[document.lineAt(start)]!.opening).tokens
		.some(token => token.kind === "plain" && straighten(token.text) !== token.text);
}

/** Adjusts a keyboard edit by adding indentation and undoing smart punctuation. */
export function interpretTyping(document: LuaDocument, edit: TextEdit): Change {
	if (edit.text === "\n") {
		const { text, after } = lineBreakAt(document, edit);
		return { ...edit, text: text + after, selection: caretAt(edit.start + text.length) };
	}

	// Phone keyboards turn a double space into a full stop.
	if (edit.text === ". " && document.text.slice(edit.start, edit.end) === " ") {
		return { ...edit, text: "  " };
	}
	if (hasSmartPunctuation(document, edit)) {
		return { ...edit, text: straighten(edit.text) };
	}
	return alignCloser(document, edit) ?? unalignName(document, edit) ?? { ...edit, text: edit.text.replace(/\r\n?/g, "\n") };
}

/** A key of the symbol row. Quotes and brackets wrap a selection. */
export function typeSymbol(document: LuaDocument, { start, end }: Selection, symbol: string): Change {
	const closing = CLOSING_SYMBOLS.get(symbol);
	if (closing && end > start) {
		return { start, end, text: symbol + document.text.slice(start, end) + closing, selection: { start: start + 1, end: end + 1 } };
	}
	return interpretTyping(document, { start, end, text: symbol });
}
