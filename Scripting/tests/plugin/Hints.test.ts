import { describe, expect, it } from "vitest";
import { GLOBALS } from "../../src/api/Globals";
import { start } from "../support/FakeHost";

describe("hints", () => {
	it.each([
		["os.time()", "$now"],
		["io.open('x')", "setVar"],
		["require('json')", "single file"],
		["debug.traceback()", "print"],
		["return '5' < 6", "tonumber"],
		["timer('5', print)", "tonumber"],
		["local v = {} return v.hp > 0", "is nil"],
		["local v = {} return 'hp ' .. v.hp", "is nil"],
		["return 'a' + 'b'", "two dots"],
		["widget{id = 'w', kind = 'html'}:setHTML('')", "Did you mean setHtml?"],
		["cecho('x')", "Use echo here"],
		["return matches[2]", "line.captures"],
		["later() local function later() end", "declared above"],
		["setfenv(1, {})", "local _ENV = env"],
		["bit.band(1, 2)", "bit32"],
		["(function(...) return arg[1] end)(1)", "table.pack(...)"],
		["math.log10(5)", "math.log(x, 10)"],
		["('a'):gfind('a')", "gmatch"],
		["table.foreach({}, print)", "pairs(t)"],
		["('x'):rep(5 / 2)", "math.floor"],
		["if 1 != 2 then end", "~="],
		["if true && true then end", "as and"],
		["x += 1", "x = x + 1"],
		["if x = 1 then end", "=="],
		[String.raw`onLine("\d+", print)`, "%d"],
		["while true do end", "loop"],
		["local s = 'x' while true do s = s .. s end", "keeps growing"]
	])("%s points to %s", (source, advice) => {
		expect(start(source).failure?.hint).toContain(advice);
	});

	it.each(Object.keys(GLOBALS))("mend a misspelt %s", name => {
		expect(start(`${name.toUpperCase()}()`).failure?.hint).toBe(`Did you mean ${name}?`);
	});
});
