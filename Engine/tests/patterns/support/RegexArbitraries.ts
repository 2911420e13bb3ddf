import fc from "fast-check";
import { withEveryScript } from "../../../src/patterns/regex/RegexSource";

const ATOMS = ["a", "a", "b", "ab", "aab", "B", " ", "é", "😀", ".", "\\w", "\\W", "\\s", "\\d", "[ab]", "[^a]", "[A-Z]", "[à-ÿ]", "[b]", "[]", "[^]", "\\ude00"];
const QUANTIFIERS = ["*", "+", "?", "*?", "+?", "??", "{2}", "{0,2}", "{1,3}?", "{2,}", "{0}"];

function regexSources(withBacktracking) {
	const openers = ["(", "(", "(?:", ...withBacktracking ? ["(?=", "(?!", "(?<=", "(?<!"] : []];
	const { alternatives } = fc.letrec(tie => ({
		alternatives: fc.array(tie("sequence"), { minLength: 1, maxLength: 2 }).map(options => options.join("|")),
		sequence: fc.array(tie("term"), { maxLength: 4 }).map(terms => terms.join("")),
		term: fc.oneof(
			{ weight: 4, arbitrary: tie("atom") },
			{ weight: 5, arbitrary: fc.tuple(tie("atom"), fc.constantFrom(...QUANTIFIERS)).map(([atom, quantifier]) => atom.startsWith("(?<") ? atom : atom + quantifier) },
			{ weight: 1, arbitrary: fc.constantFrom("^", "$", "\\b", "\\B") }
		),
		atom: fc.oneof(
			{ maxDepth: 3, depthSize: "medium" },
			{ weight: 2, arbitrary: fc.constantFrom(...ATOMS, ...withBacktracking ? ["\\1", "\\1"] : []) },
			{ weight: 1, arbitrary: fc.tuple(fc.constantFrom(...openers), tie("alternatives")).map(([opener, body]) => `${opener}${body})`) }
		)
	}));
	return fc.record({ source: alternatives.filter(source => source.length <= 60), ignoreCase: fc.boolean() });
}

export const plainRegexes = regexSources(false);
export const anyRegexes = regexSources(true);

export const shortTexts = fc.array(fc.string({ unit: fc.constantFrom("a", "a", "a", "b", "b", "A", "B", " ", "1", "_", "é", "É", "😀", "\n"), maxLength: 7 }), { minLength: 12, maxLength: 12 });

export function nativeMatch({ source, ignoreCase }, text, lastIndex = 0) {
	const found = Object.assign(new RegExp(withEveryScript(source), ignoreCase ? "gi" : "g"), { lastIndex }).exec(text);
	return found && { start: found.index, end: found.index + found[0].length, captures: found.slice(1).map(capture => capture ?? "") };
}
