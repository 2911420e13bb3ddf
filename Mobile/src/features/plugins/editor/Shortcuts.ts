import { Keyboard, type TextInputKeyPressEvent } from "react-native";
import { completionsAt } from "../code/Completion";
import { change, type EditorState, indent, redo, undo } from "../code/EditorState";
import type { EditorStore } from "./EditorStore";

/** Only a browser reports modifiers. A phone's keys match nothing here, and the key row does these jobs. */
type KeyPress = { key: string } & Partial<Pick<KeyboardEvent, "ctrlKey" | "metaKey" | "shiftKey" | "altKey">>;

function completeOrIndent(state: EditorState): EditorState {
	const [completion] = state.typing ? completionsAt(state.document, state.selection) : [];
	return completion ? change(state, completion) : indent(state, "in");
}

function commandFor({ key, ctrlKey, metaKey, shiftKey, altKey }: KeyPress): ((state: EditorState) => EditorState) | null {
	if (key === "Tab") {
		return shiftKey ? state => indent(state, "out") : completeOrIndent;
	}

	// Undo and redo are handled here, because the browser's history doesn't include the edits that the editor makes.
	const letter = (ctrlKey || metaKey) && !altKey ? key.toLowerCase() : null;
	if (letter === "z") {
		return shiftKey ? redo : undo;
	}
	return letter === "y" ? redo : null;
}

export function handleShortcut(store: EditorStore, event: TextInputKeyPressEvent): void {
	const command = commandFor(event.nativeEvent);
	if (command) {
		event.preventDefault();
		store.setState(command);
	}

	// Escape leaves the field, because Tab is used for indenting.
	if (event.nativeEvent.key === "Escape") {
		Keyboard.dismiss();
	}
}
