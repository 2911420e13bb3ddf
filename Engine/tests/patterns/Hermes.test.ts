import fc from "fast-check";
import { expect, it } from "vitest";
import { ENGINES, HermesProgram } from "@mud-client/scripting/tests/support/HermesProgram";
import { compileRegex } from "../../src/patterns/Patterns";
import { matchAll } from "./support/MatchAll";
import { plainRegexes, shortTexts } from "./support/RegexArbitraries";

const LONG_LINES = [
	["^(\\w+\\s?)+$", `${"word ".repeat(2000)}!`],
	["^(\\w+\\s?)+$", "word ".repeat(2000)],
	["^(.*) (.*) (.*) hits you$", `${"a ".repeat(5000)}big 😀 hits you`],
	["(.*) (.*) (.*) (?:orc|rat|dragon)$", `${"a ".repeat(500)}rat`],
	["(?i)^(?:дом|é|É)+$", "ДОМé".repeat(100)],
	["(\\w+) \\1", `${"one two three ".repeat(4500)}rat rat`]
];

it("matches on Hermes as on Node", async () => {
	// A repeat with two ways through it puts the regex that follows on the linear engine.
	const linear = fc.sample(fc.tuple(plainRegexes, shortTexts), { seed: 1, numRuns: 100 })
		.flatMap(([{ source }, texts]) => texts.slice(0, 3).map(text => [`(?:#|#)*(?:${source})`, text]))
		.filter(([source]) => typeof compileRegex(source) !== "string");
	const cases = [...LONG_LINES, ...linear];
	const program = await HermesProgram.bundle(new URL("./support/MatchAll.ts", import.meta.url));
	const results = await program.call(ENGINES.at(-1), "matchAll", cases);
	expect(results).toEqual(matchAll(cases));
	expect(results.slice(0, LONG_LINES.length).map(Boolean)).toEqual([false, true, true, true, true, true]);
});

it("has named groups on Hermes", async () => {
	const program = await HermesProgram.bundle(new URL("./support/MatchAll.ts", import.meta.url));
	const cases = [["(\\d)(?<who>(a)b)[(?<x>]\\k<who>1(?<=(?<last>.))", "7ab>ab1"]];
	const [match] = await program.call(ENGINES.at(-1), "matchAll", cases);
	expect(match.captures).toEqual(["7", "ab", "a", "1"]);
	expect(matchAll(cases)[0].captures.groups).toEqual({ who: "ab", last: "1" });
});
