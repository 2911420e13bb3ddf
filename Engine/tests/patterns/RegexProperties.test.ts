import fc from "fast-check";
import { expect, it } from "vitest";
import { PatternIndex } from "../../src/patterns/PatternIndex";
import { backtrackingBound } from "../../src/patterns/regex/BacktrackingBound";
import { valueAt } from "../../src/patterns/regex/Growth";
import { linearProgram } from "../../src/patterns/regex/LinearProgram";
import { LinearRegex } from "../../src/patterns/regex/LinearRegex";
import { readRegex } from "../../src/patterns/regex/RegexReader";
import { requiredLiterals } from "../../src/patterns/regex/RequiredLiterals";
import { countBacktrackingSteps } from "./support/CountingBacktracker";
import { anyRegexes, nativeMatch, plainRegexes, shortTexts } from "./support/RegexArbitraries";

const RUNS = { seed: 1, numRuns: 1500 };

it("never rejects by its literals a text that the regex matches", () => {
	fc.assert(fc.property(anyRegexes, shortTexts, (regex, texts) => {
		const index = new PatternIndex(() => 0);
		index.add(regex, requiredLiterals(readRegex(regex.source, regex.ignoreCase).root));
		expect(texts.filter(text => nativeMatch(regex, text) && index.candidates(text).length === 0)).toEqual([]);
	}), RUNS);
});

it("finds the same match and captures on both engines", () => {
	fc.assert(fc.property(plainRegexes, shortTexts, (regex, texts) => {
		const tree = readRegex(regex.source, regex.ignoreCase);
		const program = linearProgram(tree.root, 200);
		fc.pre(program !== null);
		const linear = new LinearRegex(program, tree.captureCount);
		for (const text of texts) {
			for (const from of [0, text.length >> 1]) {
				expect(linear.match(text, from), JSON.stringify([text, from])).toEqual(nativeMatch(regex, text, from));
			}
		}
	}), RUNS);
});

it("never takes more steps to backtrack than its bound says", () => {
	const repetitiveTexts = fc.array(fc.tuple(fc.constantFrom("a", "b", "ab", "aab", "a ", " ", "1"), fc.integer({ min: 1, max: 20 })), { minLength: 1, maxLength: 3 })
		.map(runs => runs.map(([unit, count]) => unit.repeat(count)).join(""));
	fc.assert(fc.property(plainRegexes, repetitiveTexts, ({ source }, text) => {
		const { root } = readRegex(source, false);
		const bound = valueAt(backtrackingBound(root), text.length);
		fc.pre(bound < 1_000_000);
		expect(countBacktrackingSteps(root, text, bound)).toBeLessThanOrEqual(bound);
	}), RUNS);
});
