import { wordAt } from "@mud-client/engine/layout";
import { describe, expect, it } from "vitest";
import { serverLines, YARD } from "@mud-client/engine/tests/layout/Support";
import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { runsOfParagraph, runsOfPiece } from "@/components/gameText/Runs";
import { holdAround, withEarlier, withLater } from "@/components/list/HeldRows";
import { lineRowsOf } from "@/components/list/LineRows";
import { NO_EDGE_ROWS, rowsAtEdge } from "@/components/list/Rows";
import { FRAME_ALLOWANCE, weigh } from "@/utils/TextCost";

const maker = {
	rowsOf: (items, stretch, earlier) => lineRowsOf(items, stretch, "auto", earlier),
	leastHeight: row => 10 * row.lines.length,
	render: () => null,
	gap: (id, count) => ({ id, content: StyledText.plain(`${count} gone`) })
};
const GAME = serverLines(Array.from({ length: 400 }, () => ["Yard", ...YARD, "a    b", "c    d", ""]).flat());
const idsOf = rows => rows.flatMap(row => row.lines.map(laid => laid.line.id));
const rowsOf = lines => lineRowsOf(lines, { from: 0, to: lines.length }, "auto", []);

function exhaust(held, grow) {
	const next = grow(held);
	return next === held ? held : exhaust(next, grow);
}

describe("the rows at an edge", () => {
	it("just fill the height, and are the same objects after a new line", () => {
		const before = rowsAtEdge(GAME.slice(0, 700), maker, { edge: "end", height: 95 }, NO_EDGE_ROWS);
		expect([idsOf(before.rows), before.complete]).toEqual([[690, 691, 692, 693, 694, 695, 696, 697, 698, 699], false]);
		const after = rowsAtEdge(GAME.slice(0, 701), maker, { edge: "end", height: 95 }, before);
		expect(after.rows.filter(row => !before.rows.includes(row)).map(row => row.id)).toEqual([700]);
		expect(idsOf(rowsAtEdge(GAME, maker, { edge: "start", height: 35 }, NO_EDGE_ROWS).rows)).toEqual([0, 1, 2, 3]);
	});
});

describe("held rows", () => {
	it("grow both ways into the rows of the whole, with what arrived since", () => {
		for (const id of [0, 1003, 1499]) {
			const held = exhaust(holdAround(GAME.slice(0, 1500), id, maker), rows => withEarlier(rows, maker));
			expect(exhaust(held, rows => withLater(rows, GAME.slice(1000), maker)).rows).toEqual(rowsOf(GAME));
		}
	});

	it("say how many lines left the scrollback before they were reached", () => {
		const { rows } = withLater(holdAround(GAME.slice(0, 7), 6, maker), GAME.slice(2002), maker);
		expect(rows.slice(4, 6).map(row => row.lines[0].text)).toEqual(["1995 gone", "Yard"]);
	});

	it("take an unfinished line again", () => {
		const { rows } = withLater(holdAround(serverLines(["One.", "Tw"]), 1, maker), serverLines(["One.", "Two.", "Three."]), maker);
		expect(rows.map(row => row.lines[0].text)).toEqual(["One.", "Two.", "Three."]);
	});
});

describe("a row's text", () => {
	it("has a plugin's prefix once, and its marks on the right words", () => {
		const lines = serverLines(YARD).map(line => ({ ...line, body: line.content, content: StyledText.plain(`12:00 ${line.content.text()}`) }));
		const runs = runsOfParagraph(rowsOf(lines)[0].lines, new Map([[0, [{ start: 5, end: 8, kind: "match" }]], [1, [{ start: 0, end: 6, kind: "current" }]]]));
		expect(runs.map(run => run.text).join("")).toBe(`12:00 ${YARD.join(" ")}`);
		expect(runs.filter(run => run.mark).map(run => run.text)).toEqual(["low", "broken"]);
	});

	it.each([
		["plain words", "a plain word ".repeat(400).trim(), 3],
		["emoji", `x${"😀".repeat(2500)}`, 6],
		["a change of script at every letter", "aאกあЖ".repeat(300), 6]
	])("of %s comes in cheap pieces, with nothing lost or cut in two", (_name, text, count) => {
		const [line] = serverLines([text]);
		const rows = rowsOf([{ ...line, body: line.content, content: StyledText.plain(`12:00 ${text}`) }]);
		const pieces = rows.map(({ lines, piece }) => runsOfPiece(lines[0], piece, undefined).map(run => run.text).join(""));
		expect([rows.length, pieces.join(""), pieces.every(piece => piece.isWellFormed())]).toEqual([count, `12:00 ${text}`, true]);
		expect(Math.max(...pieces.map(piece => weigh(piece).cost))).toBeLessThan(FRAME_ALLOWANCE * 1.02);
		expect(pieces.slice(0, -1).every(piece => piece.endsWith(" "))).toBe(text.includes(" "));
	});

	it.each(["Ты стоишь на площади. ", "你站在广场上，四周很安静。", "أنت تقف في الساحة. "])("of a game in another script stays whole: %s", sentence => {
		expect(rowsOf(serverLines([sentence.repeat(40)])).map(row => row.piece)).toEqual([undefined]);
	});

	it("gives the word at a place, without its punctuation", () => {
		expect([0, 3, 8, 12, 16].map(index => wordAt("A half-elf's 'café'", index))).toEqual(["A", "half-elf's", "half-elf's", null, "café"]);
	});
});
