import fc from "fast-check";
import { expect, it } from "vitest";
import { StyledText } from "../../src/ansi/StyledText";
import { highlight, mask, sgrFor } from "../../src/ansi/TextEdits";

const parse = ansi => StyledText.parse(ansi).at(-1);

it("highlights a range across styles, and changes only its foreground", () => {
	expect(highlight(parse("\x1b[4m\nab\x1b[0;1mcd"), 1, 3, "#FF8800").spans()).toMatchObject([
		{ text: "a", fg: null, underline: true },
		{ text: "b", fg: "#ff8800", underline: true },
		{ text: "c", fg: "#ff8800", bold: true, underline: false },
		{ text: "d", fg: null, bold: true }
	]);
});

it("masks a secret that has colour codes inside it, and keeps the colours around it", () => {
	expect(mask(parse("is hun\x1b[1mter2 or hunter2"), "hunter2").spans()).toMatchObject([
		{ text: "is ********", bold: false },
		{ text: " or ********", bold: true }
	]);
});

it("masks exactly what a replacement of whole words would", () => {
	const pieces = fc.array(fc.constantFrom("a", "b", "m", " ", " ", "\x1b[31m", "\x1b[0m"), { size: "medium" });
	fc.assert(fc.property(pieces, fc.constantFrom("a", "ab", "aba", "31m"), (parts, secret) => {
		const line = parse(parts.join(""));
		expect(mask(line, secret).text()).toBe(line.text().replaceAll(new RegExp(`\\b${secret}\\b`, "g"), "********"));
	}), { seed: 3, numRuns: 300 });
});

it.each([["12 coins, 1 gem", "1", "12 coins, ******** gem"], ["密码是abc。", "abc", "密码是********。"], ["x!y", "!", "x********y"], ["café", "caf", "café"]])(
	"masks %j with the secret %j as %j", (text, secret, masked) => expect(mask(parse(text), secret).text()).toBe(masked)
);

it("leaves a line alone when the secret is absent or empty", () => {
	const line = parse("hello");
	expect(mask(line, "x")).toBe(line);
	expect(mask(line, "")).toBe(line);
});

it("writes the sequence for a style", () => {
	expect(parse(`${sgrFor({ fg: "#010203", bg: "#0a0b0c", bold: true })}x`).spans()).toMatchObject([{ fg: "#010203", bg: "#0a0b0c", bold: true }]);
	expect(sgrFor({})).toBe("");
});
