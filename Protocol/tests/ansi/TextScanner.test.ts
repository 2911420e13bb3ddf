import { describe, expect, it } from "vitest";
import { MAX_LINE_LENGTH } from "../../src/constants/Limits";
import { COMMAND } from "../../src/constants/Telnet";
import { GA, IAC, TestStream } from "../support/TestStream";

const textsOf = (...parts) => new TestStream().receive(...parts).texts();

describe("line ends", () => {
	it.each([
		["a\r\nb\n\rc\nd\r\0e\n", ["a", "b", "c", "d", "e"]],
		["a\r\n\r\nb\n\r\n\rc\n\nd\r\0\r\0", ["a", "", "b", "", "c", "", "d", ""]],
		["a\n\r\0b\r\0\nc\n", ["a", "b", "c"]],
		["a\r\r\nb\r\x1b[0m\nc\r\x1b[K\nd\0e\n", ["a", "b", "c", "de"]]
	])("reads %j", (text, lines) => {
		expect(textsOf(text)).toEqual(lines);
	});
});

describe("escapes and controls", () => {
	it("joins a sequence split by a pause", () => {
		const test = new TestStream().receive("a\x1b").wait(1000).receive("[32mb\n");
		expect(test.lines.map(line => line.spans())).toMatchObject([[{ text: "a", fg: null }, { text: "b", fg: "#3fb950" }]]);
	});

	it.each([
		["\x1b]2;Cellar\x07 hi", " hi"],
		["\x1b]8;;link\x1b\\hi\x1bPdata\x1b\\", "hi"],
		["\x1b[2J\x1b[?25l\x1b[1;1H\x1b[>4;2mhi", "hi"],
		["\x1b(B\x1b7h\x1bci", "hi"],
		["h\x07\x7f\u009bi", "hi"],
		["a\tb\x1b[31m1234567\tc", "a       b1234567        c"]
	])("cleans %j", (text, clean) => {
		expect(textsOf(text, "\n")).toEqual([clean]);
	});

	it.each(["\x1b", "\x1b[31", "\x1b]0;title", "\x1b("])("ends the unfinished %j at the line's end", sequence => {
		expect(textsOf("a", sequence, "\r\nb", sequence, IAC, GA, "more\n")).toEqual(["a", "b", "more"]);
	});

	it("ends an unfinished title when a command closes the line", () => {
		const test = new TestStream().receive("> \x1b]0;title");
		test.stream.finishOpenLine();
		expect(test.receive("Done.\n").texts()).toEqual(["Done."]);
	});

	it.each(["\x1b[", "\x1b]"])("keeps nothing of an endless %j", start => {
		const test = new TestStream().receive("a", start);
		for (let packet = 0; packet < 200; packet++) {
			test.receive("1;".repeat(30_000));
		}
		expect(test.receive("m\nb\n").lines.map(line => line.ansi())).toEqual(["a", "b"]);
	});

	it("makes no lines of endless colour codes", () => {
		const { lines } = new TestStream().receive("\x1b[32m\x1b[1m".repeat(100_000), "a\n");
		expect(lines.map(line => line.spans())).toMatchObject([[{ text: "a", bold: true }]]);
		expect(lines[0].size).toBeLessThanOrEqual(MAX_LINE_LENGTH);
	});
});

describe("unfinished lines", () => {
	it("offers one at once, as the same object until its text grows", () => {
		const test = new TestStream().receive("\x1b[31m");
		expect(test.stream.openLine()).toBeNull();
		const open = test.receive("Who goes there? ").stream.openLine();
		expect(open.text()).toBe("Who goes there? ");
		expect(test.receive("\x1b[0m").stream.openLine()).toBe(open);
		expect(test.receive("Speak.").stream.openLine().text()).toBe("Who goes there? Speak.");
		expect(test.receive("\r\n").stream.openLine()).toBeNull();
	});

	it("shows a bare prompt after a marked one", () => {
		const test = new TestStream().receive("9hp> ", IAC, GA).receive("Name? ");
		expect(test.events).toEqual([["prompt", "9hp> "]]);
		expect(test.stream.openLine().text()).toBe("Name? ");
	});

	it.each([GA, COMMAND.EOR])("adds no blank line for the one break after mark %i", mark => {
		expect(textsOf("> ", IAC, mark, IAC, mark, "\x1b[0m\r\n\r\na\r\n", IAC, mark, "\r\n")).toEqual(["> ", "", "a", ""]);
	});

	it("finishes one on request, silently, and keeps its colour", () => {
		const test = new TestStream().receive("\x1b[1m> ");
		expect(test.stream.finishOpenLine().text()).toBe("> ");
		expect(test.stream.finishOpenLine()).toBeNull();
		expect(test.receive("\r\na\r\n").lines.map(line => line.spans())).toMatchObject([[{ text: "a", bold: true }]]);
	});
});

describe("long lines", () => {
	const almostFull = "x".repeat(MAX_LINE_LENGTH - 1);

	it("breaks only past the limit", () => {
		expect(textsOf(almostFull, "x\n", almostFull.repeat(3), "\n").map(text => text.length))
			.toEqual([MAX_LINE_LENGTH, MAX_LINE_LENGTH, MAX_LINE_LENGTH, MAX_LINE_LENGTH - 3]);
	});

	it("breaks inside no character or sequence", () => {
		expect(textsOf(almostFull, "🐉\n", almostFull, "\x1b[31mred\n")).toEqual([almostFull, "🐉", almostFull, "red"]);
	});

	it("takes one a byte at a time", () => {
		const test = new TestStream();
		for (let count = 0; count <= MAX_LINE_LENGTH; count++) {
			test.receive("x").stream.openLine();
		}
		expect(test.texts()).toEqual([`${almostFull}x`]);
		expect(test.stream.openLine().text()).toBe("x");
	});
});
