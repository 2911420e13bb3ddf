import { describe, expect, it } from "vitest";
import { blocksOf } from "../../src/layout/Blocks";
import { search } from "../../src/layout/Search";
import { findWebAddresses } from "../../src/layout/WebAddresses";
import { serverLines, YARD } from "./Support";

const LINES = serverLines(["Welcome.", "=".repeat(70), "", "Name      Level", "", "", ...YARD, "A carter is here."]);
const idsOf = blocks => blocks.map(block => block.lines.map(laid => laid.line.id));

describe("blocks", () => {
	it("hold a paragraph, or art with its single blank lines", () => {
		expect(idsOf(blocksOf(LINES, { from: 0, to: 10 }, "auto"))).toEqual([[0], [1, 2, 3], [4], [5], [6, 7, 8], [9]]);
	});

	it("are whole at the top of any stretch", () => {
		expect(idsOf(blocksOf(LINES, { from: 8, to: 10 }, "auto"))).toEqual([[6, 7, 8], [9]]);
		expect(idsOf(blocksOf(LINES, { from: 3, to: 5 }, "auto"))).toEqual([[1, 2, 3], [4]]);
	});

	it("are single lines when all wrap, and one when all keep their columns", () => {
		expect(blocksOf(LINES, { from: 0, to: 10 }, "wraps").map(block => [block.fixed, block.lines.length])).toEqual(Array(10).fill([false, 1]));
		expect(blocksOf(LINES, { from: 0, to: 10 }, "fixed").map(block => [block.fixed, block.lines.length])).toEqual([[true, 10]]);
	});

	it("stay small in endless art, and read only the lines near the stretch", () => {
		const lines = serverLines(Array(5000).fill("|     |"));
		expect(Math.max(...blocksOf(lines, { from: 0, to: 5000 }, "auto").map(block => block.lines.length))).toBe(128);
		expect(blocksOf(lines, { from: 4990, to: 5000 }, "auto").flatMap(block => block.lines).length).toBeLessThan(128);
	});
});

describe("search", () => {
	it("finds words in any case and spacing, newest first, and takes them literally", () => {
		const lines = serverLines(["a rat.  A RAT (big)", "no", "rat"]);
		expect(search(lines, "rat").map(([{ id, start }]) => [id, start])).toEqual([[2, 0], [0, 10], [0, 2]]);
		expect(search(lines, " rat. a ")).toEqual([[{ id: 0, start: 2, end: 9 }]]);
		expect([search(lines, "(big").length, search(lines, "r.t").length, search(lines, " ").length]).toEqual([1, 0, 0]);
	});

	it("crosses a break only where the screen joins it", () => {
		expect(search(LINES, "and broken")).toEqual([[{ id: 6, start: 75, end: 78 }, { id: 7, start: 0, end: 6 }]]);
		expect(search(LINES, "wagon. A carter")).toEqual([]);
	});

	it("stops at the newest 1,000", () => {
		const matches = search(serverLines(Array(3000).fill("rat")), "rat");
		expect([matches.length, matches[0][0].id]).toEqual([1000, 2999]);
	});
});

it.each([
	["See https://example.org/a?b=1&c=2.", ["https://example.org/a?b=1&c=2"]],
	["Ann says 'try www.example.org!'", ["https://www.example.org"]],
	["(http://example.org/x), <HTTP://example.org/Rat_(animal)>", ["http://example.org/x", "HTTP://example.org/Rat_(animal)"]],
	["ftp://example.org javascript://x file:///etc http:// awww.no", []],
	["http://example.org/\u202egpj.exe", ["http://example.org/"]]
])("finds the web addresses in %s", (text, urls) => {
	expect(findWebAddresses(text).map(({ url }) => url)).toEqual(urls);
});
