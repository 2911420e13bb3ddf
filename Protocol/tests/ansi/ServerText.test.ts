import { describe, expect, it } from "vitest";
import { GA, IAC, TestStream } from "../support/TestStream";

/** The lines of some text, which must be the same when it comes a character at a time. */
function linesOf(text) {
	const split = new TestStream();
	[...text, "\n"].forEach(character => split.receive(character));
	expect(split.texts()).toEqual(new TestStream().receive(text, "\n").texts());
	return split.texts();
}

describe("the cursor", () => {
	it.each([
		["Loading 10%\rLoading 99%", ["Loading 99%"]],
		["A long line\r\x1b[32mShort", ["Short"]],
		["Loading 10%\b\b\b99%", ["Loading 99%"]],
		["ab\x1b[1mc\x1b[0m\b\b \bd🐉\b", ["ad"]],
		["\b\ba", ["a"]],
		["Old\x1b[1G\x1b[2KNew", ["New"]],
		["Old\x1b[2K\rNew", ["New"]],
		["Old\x1b[80DNew 10\x1b[2D99", ["New 99"]],
		["Kept\x1b[1G\x1b[2K\r\nNext\x1b[K too", ["Kept", "Next too"]],
		["Name\x1b[6CLevel", ["Name      Level"]],
		["Name\x1b[8GLevel\x1b[999C", ["Name   Level"]],
		["\x1b[HTop\x1b[5;1HMiddle\x1b[5;9Hright\x1b[2BBottom\x1b[A\r\nEnd", ["Top", "Middle  right", "Bottom", "End"]],
		["\x1b[5;1HOne\r\nTwo\x1b[5;1HThree", ["One", "Two", "Three"]]
	])("reads %j", (text, lines) => {
		expect(linesOf(text)).toEqual(lines);
	});

	it("keeps the style that the replaced text left on", () => {
		const { lines } = new TestStream().receive("\x1b[1mOld\rNew\x1b[4m!\b?\n");
		expect(lines[0].spans()).toMatchObject([{ text: "New", bold: true, underline: false }, { text: "?", underline: true }]);
	});

	it("offers a rewritten unfinished line afresh, and keeps one that only the cursor has left", () => {
		const test = new TestStream();
		expect(["10%", "\r", "99%", "\x1b[24;1H"].map(text => test.receive(text).stream.openLine().text())).toEqual(["10%", "10%", "99%", "99%"]);
		expect(new TestStream().receive("a\b").stream.openLine()).toBeNull();
	});
});

describe("markup that was never asked for", () => {
	it.each([
		["\x1b[1z<RExits>Go <send href=\"a>b\">north</send> &lt;now&gt;</RExits>\r\n<hp>", ["Go north <now>", "<hp>"]],
		["\x1b[4z<b>bold\x1b[4z</b> <kept>", ["bold <kept>"]],
		["\x1b[6z<i>a\r\nb</i> <20hp> & 1 < 2\x1b[7z <kept>", ["a", "b <20hp> & 1 < 2 <kept>"]],
		["\x1b[1z<!ELEMENT Ex '<send>' FLAG=x>\x1b[7z\r\n\r\nNext", ["", "Next"]],
		["\x1b[1z<send Bob's>hat\x1b[1z <never closed", ["hat <never closed"]],
		["!!SOUND(rain.wav V=50)\r\nRain !!MUSIC(Off)falls!!", ["Rain falls!!"]],
		["#$#mcp version: 2.1 to: 2.1\r\n#$#.#", ["#$#.#"]]
	])("reads %j", (text, lines) => {
		expect(linesOf(text)).toEqual(lines);
	});

	it("is hidden in prompts too", () => {
		const test = new TestStream().receive("!!SOUND(bell.wav)\x1b[1z<Prompt>9hp></Prompt> ");
		expect(test.stream.openLine().text()).toBe("9hp> ");
		expect(test.receive(IAC, GA).events).toEqual([["prompt", "9hp> "]]);
	});
});
