import { headerLines } from "@mud-client/scripting/plugin/PluginSource";
import { change, type EditorState } from "./EditorState";

/**
 * The line below which an example is inserted.
 * It is the caret's line, or the last line if the caret is above the plugin's code, as it is in a newly opened file.
 */
function lineForCode({ document, selection }: EditorState): number {
	const firstCode = document.lines.findIndex(({ text }) => !/^\s*(?:--|$)/.test(text));
	const line = document.lineAt(selection.end);
	return selection.end === 0 || firstCode < 0 || line < firstCode ? document.lines.length - 1 : line;
}

/** Adds an example from the manual without splitting a line or the header. Its settings join the header, and its name is left out. */
export function insertExample(state: EditorState, example: string): EditorState {
	const { document } = state;
	if (document.text.trim() === "") {
		return change(state, { start: 0, end: document.text.length, text: `${example}\n` });
	}
	const lines = example.split("\n");
	const header = headerLines(example);
	const settings = header.filter(({ key }) => key === "setting").map(({ line }) => lines[line - 1]!).filter(line => !document.text.includes(line));
	const code = lines.slice(header.at(-1)?.line ?? 0).join("\n");

	const line = lineForCode(state);
	const end = document.endOf(line);
	const text = document.lines[line]!.text === "" ? `${code}\n` : `\n${code}`;
	if (settings.length === 0) {
		return change(state, { start: end, end, text });
	}

	// The header and the code are changed in one edit, so that one undo reverts both.
	const lastOwn = headerLines(document.text).at(-1)?.line;
	const start = lastOwn === undefined ? 0 : document.endOf(lastOwn - 1);
	const added = lastOwn === undefined ? `${settings.join("\n")}\n` : `\n${settings.join("\n")}`;
	return change(state, { start, end, text: added + document.text.slice(start, end) + text });
}
