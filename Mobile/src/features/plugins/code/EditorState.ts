import { shiftLines } from "./Indentation";
import { LuaDocument } from "./LuaDocument";
import { caretAt, findEdit, type Selection, type TextEdit } from "./TextEdit";
import { type Change, interpretTyping } from "./Typing";

const MAX_UNDO_STEPS = 500;

export interface EditorState {
	readonly document: LuaDocument;
	readonly selection: Selection;

	/** A selection that the field must take, because the editor and not the keyboard chose it. */
	readonly placed: Selection | null;

	/**
	 * The caret position that the keyboard set before the editor amended its edit.
	 * A phone reports that position late, and the report must be ignored.
	 */
	readonly staleCaret: number | null;

	/** Whether the caret is still where the last edit left it, which is when completions are wanted. */
	readonly typing: boolean;

	/** The undo and redo stacks, with the next step last. */
	readonly undoSteps: readonly TextEdit[];
	readonly redoSteps: readonly TextEdit[];
}

export function startEditing(source: string): EditorState {
	return { document: LuaDocument.from(source), selection: caretAt(0), placed: null, staleCaret: null, typing: false, undoSteps: [], redoSteps: [] };
}

function inverseOf(document: LuaDocument, { start, end, text }: TextEdit): TextEdit {
	return { start, end: start + text.length, text: document.text.slice(start, end) };
}

/** The letters of one word are undone together. */
function remember(state: EditorState, edit: TextEdit): readonly TextEdit[] {
	const last = state.undoSteps.at(-1);
	const continuesWord = last?.text === "" && last.end === edit.start && edit.start === edit.end && /^\w$/.test(edit.text);
	return continuesWord
		? [...state.undoSteps.slice(0, -1), { ...last, end: last.end + 1 }]
		: [...state.undoSteps.slice(1 - MAX_UNDO_STEPS), inverseOf(state.document, edit)];
}

function place(state: EditorState, selection: Selection): EditorState {
	return { ...state, selection, placed: selection, staleCaret: null, typing: false };
}

export function change(state: EditorState, edit: Change): EditorState {
	return {
		...place(state, edit.selection ?? caretAt(edit.start + edit.text.length)),
		document: state.document.apply(edit),
		typing: true,
		undoSteps: remember(state, edit),
		redoSteps: []
	};
}

/** Handles a change of the text field's text. */
export function textChanged(state: EditorState, text: string): EditorState {
	if (text === state.document.text) {
		return state;
	}
	const typed = findEdit(state.document.text, text, state.selection);
	const next = change(state, interpretTyping(state.document, typed));
	return next.document.text === text ? { ...next, placed: null } : { ...next, staleCaret: typed.start + typed.text.length };
}

/** Handles a change of the text field's selection. */
export function selectionChanged(state: EditorState, { start, end }: Selection): EditorState {
	if (start === state.staleCaret && end === start) {
		return { ...state, staleCaret: null };
	}
	const { length } = state.document.text;
	const selection = { start: Math.min(start, end, length), end: Math.min(Math.max(start, end), length) };
	const moved = selection.start !== state.selection.start || selection.end !== state.selection.end;
	return moved || state.placed ? { ...state, selection, placed: null, staleCaret: null, typing: state.typing && !moved } : state;
}

/** Lines count from 1 here, as in Lua's messages. */
export function goToLine(state: EditorState, line: number): EditorState {
	const { document } = state;
	const index = Math.max(0, Math.min(line, document.lines.length) - 1);
	return place(state, caretAt(document.endOf(index) - document.lines[index]!.text.trimStart().length));
}

export function indent(state: EditorState, direction: "in" | "out"): EditorState {
	const { document, selection } = state;
	const edit = shiftLines(document, selection, direction);
	const end = edit.start + edit.text.length;
	const caret = Math.max(edit.start, selection.end + end - edit.end);
	return change(state, { ...edit, selection: selection.start === selection.end ? caretAt(caret) : { start: edit.start, end } });
}

function retrace(state: EditorState, from: "undoSteps" | "redoSteps", to: "undoSteps" | "redoSteps"): EditorState {
	const edit = state[from].at(-1);
	if (!edit) {
		return state;
	}
	return {
		...place(state, caretAt(edit.start + edit.text.length)),
		document: state.document.apply(edit),
		[from]: state[from].slice(0, -1),
		[to]: [...state[to], inverseOf(state.document, edit)]
	};
}

export function undo(state: EditorState): EditorState {
	return retrace(state, "undoSteps", "redoSteps");
}

export function redo(state: EditorState): EditorState {
	return retrace(state, "redoSteps", "undoSteps");
}
