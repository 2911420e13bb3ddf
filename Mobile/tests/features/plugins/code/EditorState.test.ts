import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { change, type EditorState, goToLine, indent, redo, selectionChanged, undo } from "@/features/plugins/code/EditorState";
import { insertExample } from "@/features/plugins/code/InsertExample";
import { findEdit } from "@/features/plugins/code/TextEdit";
import { typeSymbol } from "@/features/plugins/code/Typing";
import { editing, enter, shown, type } from "../support/Keyboard";

describe("smart punctuation", () => {
	test("typed curly quotes become ASCII, in code, strings and comments alike", () => {
		expect(shown(type(editing("|"), "echo(“it’s”) -- ‘a’"))).toBe(`echo("it's") -- 'a'|`);
	});

	test.each([
		["x -|", "—", 1, "x --|"],
		["f(..|)", "…", 2, "f(...|)"],
		["local a |", ". ", 1, "local a  |"]
	])("in %j the keyboard's %j is undone", (before, text, replaced, after) => {
		expect(shown(enter(editing(before), text, replaced))).toBe(after);
	});

	test("a dictated phrase is mended when Lua could not read it", () => {
		expect(shown(enter(editing("echo(|)"), "“hi”"))).toBe('echo("hi"|)');
	});

	test.each(['echo("“hi” — there") -- it’s', "-- “a”\nx = “b”"])("the paste %j stays as it is", pasted => {
		expect(enter(editing("|"), pasted).document.text).toBe(pasted);
	});

	test("what the file already holds is not touched by typing beside it", () => {
		expect(shown(type(editing('s = "—|’"'), "’"))).toBe(`s = "—'|’"`);
	});

	test("pasted Windows line ends become plain", () => {
		expect(enter(editing("|"), "a\r\nb\r\n").document.text).toBe("a\nb\n");
	});
});

describe("indenting", () => {
	test("blocks typed without a single space of indent come out indented", () => {
		const lines = ['onLine("x", function()', "  if a then", "    ending = {", "      1,", "    }", "  elseif b then", "    -- then", "    f()", "  else", "    g()", "  end", "end)"];
		expect(type(editing("|"), lines.map(line => line.trim()).join("\n")).document.text).toBe(lines.join("\n"));
	});

	test.each([
		["t = {|}", "t = {\n  |\n}"],
		["if a then b() end|", "if a then b() end\n|"],
		['  s = "do"|\n\n', '  s = "do"\n  |\n\n'],
		["do\n\tdo|", "do\n\tdo\n\t\t|"]
	])("a line break in %j", (before, after) => {
		expect(shown(enter(editing(before), "\n"))).toBe(after);
	});

	test("a long string's text is left alone", () => {
		expect(shown(type(editing("do\n  s = [[\n    |"), "ending"))).toBe("do\n  s = [[\n    ending|");
	});

	test("selected lines move in and out", () => {
		const moved = indent(editing("|a\n b\n|c"), "in");
		expect(shown(moved)).toBe("|  a\n   b|\nc");
		expect(shown(indent(indent(moved, "out"), "out"))).toBe("|a\nb|\nc");
		expect(shown(indent(editing("a|b"), "in"))).toBe("  a|b");
	});
});

test("a symbol goes in at the caret, and a quote wraps a selection", () => {
	const press = (state: EditorState, symbol: string) => shown(change(state, typeSymbol(state.document, state.selection, symbol)));
	expect(press(editing("a |b"), "~=")).toBe("a ~=|b");
	expect(press(editing("f(|ab|)"), '"')).toBe('f("|ab|")');
});

test("the caret can be moved to where the keyboard had left it", () => {
	const state = enter(editing("do|"), "\n");
	expect(shown(selectionChanged(state, { start: 3, end: 3 }))).toBe("do\n|  ");
});

test("going to a line lands on its first word, or on the last line when the file is shorter", () => {
	expect(shown(goToLine(editing("|a\n  b\nc"), 2))).toBe("a\n  |b\nc");
	expect(shown(goToLine(editing("|a\nb"), 9))).toBe("a\n|b");
});

test.each([
	["a|b\nc", "x", "ab\nx\nc"],
	["|-- name: A\n-- version: 1\nc\n", "x", "-- name: A\n-- version: 1\nc\nx\n"],
	["-- name: A|\n-- version: 1", "x", "-- name: A\n-- version: 1\nx"],
	["|if a then\nend", "x", "if a then\nend\nx"],
	["-- name: A\n\nb|\nc", "-- name: B\n-- setting: n number 1\nx", "-- name: A\n-- setting: n number 1\n\nb\nx\nc"],
	["b|", "-- setting: n number 1\nx", "-- setting: n number 1\nb\nx"],
	["|", "-- name: B\nx", "-- name: B\nx\n"]
])("an example put into %j splits neither a line nor the header", (before, example, after) => {
	const inserted = insertExample(editing(before), example);
	expect(inserted.document.text).toBe(after);
	expect(undo(inserted).document.text).toBe(before.replace("|", ""));
});

test("undo takes back a word at a time", () => {
	expect(shown(undo(type(editing("|"), "local name")))).toBe("local|");
});

test("any typing can be undone and redone in full", () => {
	const keys = fc.array(fc.tuple(fc.constantFrom("a", "\n", "do", "end", "{", "}", "—", " ", ""), fc.nat(), fc.nat(2)), { maxLength: 20 });
	fc.assert(fc.property(keys, presses => {
		let state = editing("|do\n  x = 1\nend");
		for (const [text, at, length] of presses) {
			const start = at % (state.document.text.length + 1);
			state = enter(selectionChanged(state, { start, end: start + length }), text);
		}
		const undone = presses.reduce(undo, state);
		expect(undone.document.text).toBe("do\n  x = 1\nend");
		expect(presses.reduce(redo, undone).document.text).toBe(state.document.text);
	}), { seed: 3, numRuns: 300 });
});

test("the edit that is found gives the new text, wherever the selection was", () => {
	const text = fc.string({ unit: fc.constantFrom("a", "b", "\n"), maxLength: 8 });
	fc.assert(fc.property(text, text, fc.nat(), fc.nat(), (before, after, a, b) => {
		const [start = 0, end = 0] = [a, b].map(offset => offset % (before.length + 1)).sort();
		const edit = findEdit(before, after, { start, end });
		expect(edit.start).toBeLessThanOrEqual(edit.end);
		expect(before.slice(0, edit.start) + edit.text + before.slice(edit.end)).toBe(after);
	}), { seed: 4, numRuns: 1000 });
});
