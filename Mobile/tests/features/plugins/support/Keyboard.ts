import { type EditorState, selectionChanged, startEditing, textChanged } from "@/features/plugins/code/EditorState";

/** An editor whose caret is at the `|`, or whose selection lies between two. */
export function editing(marked: string) {
	const start = marked.indexOf("|");
	const text = marked.replaceAll("|", "");
	return selectionChanged(startEditing(text), { start, end: Math.max(start, marked.lastIndexOf("|") - 1) });
}

export function shown({ document: { text }, selection: { start, end } }: EditorState) {
	return `${text.slice(0, start)}|${end > start ? `${text.slice(start, end)}|` : ""}${text.slice(end)}`;
}

/** Puts text in as a phone does: the new text is reported, and then the caret that the field had before the editor could amend it. */
export function enter(state: EditorState, text: string, replacedCharacters = 0) {
	const { document, selection } = state;
	const start = selection.start - replacedCharacters;
	const caret = start + text.length;
	return selectionChanged(textChanged(state, document.text.slice(0, start) + text + document.text.slice(selection.end)), { start: caret, end: caret });
}

export function type(state: EditorState, keys: string) {
	return [...keys].reduce((typed, key) => enter(typed, key), state);
}
