import fc from "fast-check";
import { RE2JS } from "re2js";
import { afterEach, describe, expect, it, vi } from "vitest";
import { compileRegex, compileRule } from "../../src/patterns/Patterns";

const LONGEST_LINE = 65_536;

const plain = (pattern, scope = "line") => compileRule({ pattern, isRegex: false }, scope);

afterEach(() => vi.restoreAllMocks());

describe("a plain pattern", () => {
	it.each([
		["hungry", "You are hungry.", []],
		["^You are hungry", "You are hungry.", []],
		["^You are hungry", "Ann says: You are hungry.", null],
		["hungry$", "You are hungry.", null],
		["Hungry", "You are hungry.", null],
		["* tells you *", "Old Ann tells you Bob tells you hi", ["Old Ann", "Bob tells you hi"]],
		["You get * coins", "[1] You get 12 coins and 3 coins", ["12"]],
		["You get * coins$", "You get 12 coins and 3 coins", ["12 coins and 3"]],
		["ab*ba$", "aba", null],
		["a.c (x) $5 2^3", "a.c (x) $5 2^3", []],
		["^$", "", []],
		["^$", "a", null],
		["*", "", [""]]
	])("%j on the line %j captures %j", (pattern, line, captures) => {
		expect(plain(pattern).match(line)?.captures ?? null).toEqual(captures);
	});

	it.each([
		["k *", "k rat", ["rat"]],
		["k *", "look rat", null],
		["k", "kk", null],
		["^k$", "k", []],
		["give * *", "give ann a red rose", ["ann", "a red rose"]]
	])("%j on the command %j captures %j", (pattern, command, captures) => {
		expect(plain(pattern, "command").match(command)?.captures ?? null).toEqual(captures);
	});

	it("says where it matched", () => {
		expect(plain("a * rat").match("See a big rat.")).toEqual({ start: 4, end: 13, captures: ["big"] });
	});

	it("matches as the regex with lazy wildcards does, and only texts that hold its literal", () => {
		const pieces = fc.string({ unit: fc.constantFrom("a", "b", "*"), maxLength: 6 });
		fc.assert(fc.property(fc.constantFrom("", "^"), pieces, fc.constantFrom("", "$"), fc.string({ unit: fc.constantFrom("a", "b") }), (start, body, end, text) => {
			const pattern = plain(start + body + end);
			const expected = compileRegex(start + body.replaceAll("*", "(.*?)") + (body.endsWith("*") ? "$" : end)).match(text);
			expect(pattern.match(text)).toEqual(expected);
			expect(!expected || pattern.literals.every(literal => text.includes(literal))).toBe(true);
		}), { seed: 1, numRuns: 1000 });
	});

	it("does not backtrack", () => {
		expect(plain(`${"*a".repeat(1000)}*b`).match("a".repeat(LONGEST_LINE))).toBeNull();
	});
});

describe("a regex", () => {
	it("ignores letter case after a leading (?i)", () => {
		expect(compileRegex("(?i)^you (hit|miss) (é)").match("You MISS É").captures).toEqual(["MISS", "É"]);
	});

	it("gives an empty capture for a group that took no part", () => {
		expect([...compileRegex("(a)|(?<name>b)").match("b").captures]).toEqual(["", "b"]);
	});

	it.each([
		["^(\\w+) tells you '(.*)'$", [" tells you '"]],
		["You (hit|miss) the", ["You hit the", "You miss the"]],
		["hungry|thirsty", ["hungry", "thirsty"]],
		["(?i)colou?r", ["colour", "color"]],
		["[[]OOC[\\]] \\w+", ["[OOC] "]],
		["rat|\\w+", []],
		["(?:dragon)*", []],
		["[a-z]+[1-3]+[a-f]", ["1", "2", "3"]]
	])("%s requires one of %j", (source, literals) => {
		expect(compileRegex(source).literals).toEqual(literals);
	});

	it.each([
		"^(\\w+) tells you '(.*)'$",
		"(.*) tells you '(.*)'",
		"^(.*) (.*) (.*) hits you$",
		"(.*) gives (.*) to (.*)\\.",
		"(\\d+)/(\\d+)hp (\\d+)/(\\d+)m (\\d+)/(\\d+)mv",
		"^\\[Exits: ((?:\\w+ ?))\\]",
		"^(?:\\w+, )*\\w+ (?:arrives|leaves)\\.$",
		"(?i).*you (?:hit|miss) (?:the |an? )?(.+?)[.!]"
	])("%s runs natively on an ordinary line", source => {
		const compile = vi.spyOn(RE2JS, "compile");
		compileRegex(source).match("x".repeat(80));
		expect(compile).not.toHaveBeenCalled();
	});

	it.each([
		["^(\\w+\\s?)+$", "word ", "!"],
		["^(.*) (.*) (.*) hits you$", "a ", "hits you!"],
		["^(a+)+$", "a", "!"],
		["^(a|a)*$", "a", "!"],
		["^(a*)*$", "a", "!"],
		["^(\\w*\\s*)*$", "ab ", "!"],
		["(?i)^(?:é|É)+$", "é", "!"],
		["\\s+$", " ", "!"],
		["(.*a){5}$", "a", "!"],
		["(\\w+) \\1", "a", " b"]
	])("%s gets through the longest line of %j", (source, unit, ending) => {
		expect(compileRegex(source).match(unit.repeat(LONGEST_LINE / unit.length) + ending)).toBeNull();
	});

	it("still captures on a line that is too long to run natively", () => {
		const words = "a ".repeat(30_000);
		expect(compileRegex("^(.*) (.*) (.*) hits you$").match(`${words}big 😀 hits you`).captures).toEqual([words.trimEnd(), "big", "😀"]);
	});

	it.each([
		["(\\w+) \\1", "it is the the end", ["the"]],
		["\\b(\\w+)\\s+\\1\\b", "it is the the end", ["the"]],
		["(.)\\1{3,}", "nooooo", ["o"]],
		["([\"']).*?\\1", "say 'hi'", ["'"]],
		["(\\w+)(?= says)", "Ann says", ["Ann"]],
		["(?<=You hit )(\\w+)", "You hit rats", ["rats"]],
		["^(?!.*rat)(\\w+).* dies", "An orc dies", ["An"]]
	])("%s is accepted", (source, line, captures) => {
		expect(compileRegex(source).match(line).captures).toEqual(captures);
	});

	it("takes a long list of names after wildcards", () => {
		const names = Array.from({ length: 200 }, (_unused, index) => `orc${index}`);
		expect(compileRegex(`(.*) (.*) (${names.join("|")})$`).match("Ann hits orc199").captures).toEqual(["Ann", "hits", "orc199"]);
	});

	it("gives up on a line that neither engine could finish in time", () => {
		const pattern = compileRegex("(.*a){20}");
		expect([pattern.match("a".repeat(1000))?.end, pattern.match("a".repeat(LONGEST_LINE))]).toEqual([1000, null]);
	});

	it("finds a backreference at the end of a very long line of ordinary words", () => {
		expect(compileRegex("(\\w+) \\1").match(`${"one two three ".repeat(4500)}rat rat`)).toMatchObject({ start: 63_000, captures: ["rat"] });
	});

	it.each([
		["(rat", /not a valid regular expression: unterminated group/],
		["a(?i)b", /at the start of the pattern/],
		["^(a+)+\\1$", /could freeze the app, and its backreference/],
		["(?=(\\w+\\s?)+$)x", /could freeze the app, and its backreference/],
		["(?<=^(a|a)*)b", /could freeze the app, and its backreference/],
		["(.*)(.*)(.*)\\1x", /could freeze the app, and its backreference/],
		["(a?){500}a{500}", /too large/],
		["((a{1000}){1000}){1000}|(b*)*c", /too large/],
		["(?:){999999999}", /too large/],
		[`(?:${"(?:a*|b*)".repeat(40)})*c`, /too large/],
		[`${"(?:".repeat(39)}${"a?".repeat(1500)}${")*".repeat(39)}`, /too large/],
		[`(${"a|".repeat(500)}b)${"\\1".repeat(500)}`, /too large/],
		[`(?i)${"[\u0100-\uffff]".repeat(500)}`, /too large/],
		["(".repeat(2000) + ")".repeat(2000), /nested at most/],
		["a".repeat(5000), /at most 4096 characters/]
	])("refusal %# gives its reason", (source, reason) => {
		expect(compileRegex(source)).toMatch(reason);
	});

	it("charges a plugin little for an ordinary line, and more for a long one", () => {
		const pattern = compileRegex("^(\\w+\\s?)+$");
		expect(pattern.steps(80)).toBeLessThan(1000);
		expect(pattern.steps(LONGEST_LINE)).toBeGreaterThan(100_000);
	});
});
