import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { StyledText } from "../../src/ansi/StyledText";

const lastSpan = ansi => StyledText.parse(ansi).at(-1).spans().at(-1);

function luminance(hex) {
	const [red, green, blue] = hex.match(/\w\w/g).map(pair => parseInt(pair, 16) / 255).map(level => level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4);
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe("styles", () => {
	it.each([
		["\x1b[38;2;9;0;0m\x1b[48;2;0;0;9mx", { fg: "#090000", bg: "#000009" }],
		["\x1b[38;5;196;48;5;244;4mx", { fg: "#ff0000", bg: "#808080", underline: true }],
		["\x1b[38:2::1:2:3;48:5:21mx", { fg: "#010203", bg: "#0000ff" }],
		["\x1b[3;7;9mx", { italic: true, inverse: true, strikethrough: true }],
		["\x1b[1;3;4;7;9;31;41m\x1b[22;23;24;27;29;39;49mx", lastSpan("x")],
		["\x1b[1;31m\x1b[mx", lastSpan("x")],
		["\x1b[4m\x1b[4:0m\x1b[58;5;1m\x1b[38;5;999m\x1b[38;2;1m\x1b[38mx", lastSpan("x")],
		["\x1b[30;47mx", { fg: "#000000" }]
	])("reads %j", (ansi, style) => {
		expect(lastSpan(ansi)).toMatchObject(style);
	});

	it("brightens colours 30 to 37 with bold, in either order, and no others", () => {
		expect(lastSpan("\x1b[1;30mx")).toEqual(lastSpan("\x1b[30;1mx"));
		expect(lastSpan("\x1b[1;31mx").fg).toBe(lastSpan("\x1b[91mx").fg);
		expect(lastSpan("\x1b[1;31m\x1b[22mx").fg).toBe(lastSpan("\x1b[31mx").fg);
		expect(lastSpan("\x1b[1;38;5;1mx").fg).toBe(lastSpan("\x1b[31mx").fg);
	});

	it("keeps all 16 colours readable on a dark ground", () => {
		for (let index = 0; index < 16; index++) {
			expect((luminance(lastSpan(`\x1b[38;5;${index}mx`).fg) + 0.05) / (luminance("#161616") + 0.05)).toBeGreaterThan(4.5);
		}
	});

	it("gives every named colour, and the default, a contrast of 3 on every ground", () => {
		const named = [0, 1, 2, 3, 4, 5, 6, 7];
		const texts = ["39", ...named.flatMap(index => [`3${index}`, `1;3${index}`])];
		const grounds = [...named.map(index => `4${index}`), ...Array.from({ length: 256 }, (_, index) => `48;5;${index}`)];
		const unreadable = texts.flatMap(text => grounds.map(ground => `\x1b[${text};${ground}mx`)).filter(ansi => {
			const { fg, bg } = lastSpan(ansi);
			const levels = [luminance(fg ?? "#c8c8c8") + 0.05, luminance(bg) + 0.05];
			return Math.max(...levels) / Math.min(...levels) < 3;
		});
		expect(unreadable).toEqual([]);
		expect(lastSpan("\x1b[44mx").fg).toBeNull();
	});

	it("carries over a line break exactly the style that the line ended in", () => {
		const parameters = fc.array(fc.constantFrom("", "0", "00", "01", "1", "4", "22", "31", "44", "39", "38;5;0", "38;2;0;0;0"), { maxLength: 3 });
		fc.assert(fc.property(fc.array(parameters), sequences => {
			const codes = sequences.map(fields => `\x1b[${fields.join(";")}m`);
			expect(lastSpan(`${codes.join("a\n")}\nx`)).toEqual(lastSpan(`${codes.join("")}x`));
			expect(lastSpan(`${codes.join("")}\nx`)).toEqual(lastSpan(`${codes.join("")}x`));
		}), { seed: 7, numRuns: 300 });
	});

	it("carries style through more colours than it remembers", () => {
		const gradient = Array.from({ length: 10_000 }, (_, step) => `\x1b[38;2;${step >> 8};${step & 255};0m.\n`);
		expect(lastSpan(`\x1b[4m${gradient.join("")}x`)).toMatchObject({ fg: "#270f00", underline: true });
	});
});

describe("StyledText", () => {
	it("prints each line self-contained", () => {
		expect(StyledText.parse("a\n\x1b[1;31mb\nc\nd\x1b[0m\ne").map(line => line.ansi()))
			.toEqual(["a", "\x1b[1;31mb\x1b[0m", "\x1b[1;31mc\x1b[0m", "\x1b[1;31md\x1b[0m", "e"]);
	});

	it("merges neighbours of one style, and makes no empty span", () => {
		expect(StyledText.parse("\x1b[31ma\x1b[32m\x1b[31mb\x1b[0mc\x1b[1m")[0].spans().map(span => span.text)).toEqual(["ab", "c"]);
	});

	it.each([["", [""]], ["a\n", ["a"]], ["a\n\x1b[0m", ["a"]], ["\na\n\n", ["", "a", ""]]])("parses %j", (ansi, texts) => {
		expect(StyledText.parse(ansi).map(line => line.text())).toEqual(texts);
	});

	it("makes one unstyled line of plain text", () => {
		expect(StyledText.plain("a\x1b[31mb\r\nc\x07").ansi()).toBe("ab c");
	});
});
