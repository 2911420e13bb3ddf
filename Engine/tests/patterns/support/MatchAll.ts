import { PatternIndex } from "../../../src/patterns/PatternIndex";
import { compileRegex } from "../../../src/patterns/Patterns";

/** Each regex's match in its text, found through an index that has grown its automaton. */
export function matchAll(cases) {
	const index = new PatternIndex(() => 0);
	const patterns = cases.map(([source]) => compileRegex(source));
	patterns.forEach(pattern => index.add(pattern, pattern.literals));
	for (let line = 0; line < 100; line++) {
		index.candidates("");
	}
	return cases.map(([, text], position) => index.candidates(text).includes(patterns[position]) ? patterns[position].match(text) : null);
}
