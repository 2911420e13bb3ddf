import { describe, expect, it } from "vitest";
import { compileRegex } from "../../src/patterns/Patterns";

function matched(source, text) {
	const found = compileRegex(source).match(text);
	return found && (found.captures[0] ?? text.slice(found.start, found.end));
}

describe("words of any script", () => {
	it.each([
		["(\\w+) te dice", "Ramón te dice", "Ramón"],
		["^(\\w+),", "Иван, привет", "Иван"],
		["(\\w+)", "「勇者」が", "勇者"],
		["\\bón\\b", "Ramón", null],
		["\\bélan\\b", "un élan!", "élan"],
		["\\Bón", "Ramón", "ón"],
		["([\\w'-]+)", "¡d'Été-là!", "d'Été-là"],
		["([^\\W\\d]+)", "12ñu", "ñu"],
		["(\\W+)", "é—×é", "—×"],
		["(?i)\\bÉTÉ\\b", "l'été", "été"]
	])("%s on %s gives %s", (source, text, expected) => expect(matched(source, text)).toBe(expected));

	it("are the same on the linear engine", () => {
		const padding = " ".repeat(900);
		expect(matched("\\b((?:\\w+)+)\\b!", `😀 año_2 niño!${padding}`)).toBe("niño");
		expect(matched("\\b(?:o+)+\\b", `niño${padding}`)).toBeNull();
	});

	it("leave out only letters that are used as symbols", () => {
		const word = compileRegex("\\w");
		const missed = Array.from({ length: 0x10000 }, (_unused, code) => String.fromCharCode(code)).filter(letter => /\p{L}/u.test(letter) && !word.match(letter));
		expect(missed.filter(letter => !/[\u2070-\u218f\u2e2f\u3031-\u303c]/.test(letter))).toEqual([]);
	});
});

describe("another client's syntax", () => {
	it.each([
		["\\AYou", "You see You", "You"],
		["\\Asee", "You see", null],
		["(\\d)\\z", "1 2", "2"],
		["a\\h+b", "a \tb", "a \tb"],
		["\\Q1+1 (x)\\E=(\\d)", "1+1 (x)=2", "2"],
		["[[:alpha:]]+", "12año3", "año"],
		["[[:digit:][:punct:]]+", "ab1,2c", "1,2"],
		["\\p{L}+", "_Jörg2", "Jörg"],
		["(?i)[\\p{L}']+", " O'Néill ", "O'Néill"],
		["(?P<n>\\w+) (?P=n)", "a bb bb", "bb"],
		["^(?i)hello", "HELLO", "HELLO"],
		["[(?i)]+", "x(?", "(?"],
		["\\\\A", "\\A", "\\A"]
	])("%s on %s gives %s", (source, text, expected) => expect(matched(source, text)).toBe(expected));

	it.each([
		["a\\Kb", "Write K for the letter"],
		["\\p{Lu}", "Write \\p{L} for any letter"],
		["[:alpha:]", "Write [[:alpha:]]"],
		["\\x{e9}", "as in \\u00e9"],
		["a(?i)b", "write (?i) at the start"]
	])("%s is refused with what to write", (source, advice) => expect(compileRegex(source)).toContain(advice));
});
