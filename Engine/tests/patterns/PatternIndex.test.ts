import fc from "fast-check";
import { expect, it } from "vitest";
import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { LiteralAutomaton } from "../../src/patterns/LiteralAutomaton";
import { PatternIndex } from "../../src/patterns/PatternIndex";

const byNumber = (a, b) => a - b;
const letters = fc.constantFrom("a", "a", "b", "A", "я", "Я", ".");
const literals = fc.string({ unit: letters, minLength: 1, maxLength: 16, size: "max" });
const texts = fc.string({ unit: letters, maxLength: 60, size: "max" });
const holds = (text, literal) => text.toLowerCase().includes(literal.toLowerCase());

function scan(automaton, text) {
	const found = new Set();
	automaton.scan(text, literal => found.add(literal));
	return found;
}

it("finds exactly the literals that a text holds", () => {
	fc.assert(fc.property(fc.array(literals, { maxLength: 30, size: "max" }), fc.array(texts), (words, fillers) => {
		const lines = fillers.map((filler, index) => filler + words.slice(index, index + 2).join("").slice(0, 20));
		const items = words.map(text => ({ text }));
		const automaton = new LiteralAutomaton(items);
		for (const line of lines) {
			const found = scan(automaton, line);
			expect(items.filter(item => found.has(item))).toEqual(items.filter(item => holds(line, item.text)));
		}
	}), { seed: 1, numRuns: 400 });
});

it("gives the right candidates in order while items come and go", () => {
	const changes = fc.record({ rank: fc.nat(5), literals: fc.array(literals, { maxLength: 2 }), cancel: fc.nat(120), text: texts });
	fc.assert(fc.property(fc.array(changes, { maxLength: 120, size: "max" }), steps => {
		const index = new PatternIndex((a, b) => a.rank - b.rank);
		const live = new Set();
		const cancels = [];
		for (const step of steps) {
			cancels.push(index.add(step, step.literals));
			live.add(step);
			cancels[step.cancel]?.();
			if (step.cancel < cancels.length) {
				live.delete(steps[step.cancel]);
			}
			const expected = [...live].filter(item => item.literals.length === 0 || item.literals.some(literal => holds(step.text, literal)));
			const position = item => steps.indexOf(item);
			expect(index.candidates(step.text).map(position)).toEqual(expected.sort((a, b) => a.rank - b.rank).map(position));
			expect(index.size).toBe(live.size);
		}
	}), { seed: 1, numRuns: 60 });
});

it("returns one list for every text without a literal, and never changes a list that it gave out", () => {
	const index = new PatternIndex(byNumber);
	const cancel = index.add(2, []);
	index.add(1, ["rat"]);
	const [none, some] = [index.candidates("cat"), index.candidates("rat")];
	expect(index.candidates("dog")).toBe(none);
	cancel();
	index.add(0, []);
	expect([index.candidates("rat"), none, some]).toEqual([[0, 1], [2], [1, 2]]);
});

it("keeps its states bounded, and still finds everything, when a text visits more than it may keep", () => {
	const stems = Array.from({ length: 3000 }, (_unused, index) => `${index}:`.repeat(12));
	const items = stems.flatMap(stem => [{ text: `${stem}x` }, { text: `${stem}y` }]);
	const automaton = new LiteralAutomaton(items);
	expect(scan(automaton, items.map(item => item.text).join(" ")).size).toBe(items.length);
	expect(automaton.stateCount).toBeLessThan(41_000);
});

it("misses nothing with thousands of different characters, or with huge and countless literals", () => {
	const index = new PatternIndex(byNumber);
	const word = number => String.fromCharCode(0x4e00 + number, 0x6000 + number * 3);
	for (let number = 0; number < 3000; number++) {
		index.add(number, [word(number)]);
	}
	index.add(5000, ["x".repeat(1_000_000)]);
	index.add(5001, Array.from({ length: 100_000 }, (_unused, number) => `word${number}`));
	expect(index.candidates(`${word(2999)} word99999 ${"x".repeat(1_000_000)}`)).toEqual(expect.arrayContaining([2999, 5000, 5001]));
});

it("misses no item in a line, whatever colour codes break it up", () => {
	const colours = fc.constantFrom("", "", "\x1b[m", "\x1b[1;31m", "\x1b[0m\x1b[38;5;1m");
	const words = fc.string({ unit: fc.constantFrom("a", "m", "1", "["), minLength: 1, maxLength: 16 });
	fc.assert(fc.property(fc.array(words, { minLength: 1 }), fc.infiniteStream(colours), (held, codes) => {
		const index = new PatternIndex(byNumber);
		held.forEach((word, item) => index.add(item, [word]));

		// Enough searches for the automaton to take over from the lone ones.
		for (let round = 0; round < 100; round++) {
			const text = held[round % held.length].slice(round % 2) + held[(round * 7) % held.length];
			const [line] = StyledText.parse([...text].map(character => character + codes.next().value).join(""));
			expect(index.candidates(line)).toEqual(expect.arrayContaining(held.flatMap((word, item) => text.includes(word) ? [item] : [])));
		}
	}), { seed: 9, numRuns: 40 });
});

it("takes an escape character in plain text for an ordinary one", () => {
	const index = new PatternIndex(byNumber);
	index.add(0, ["[1m"]);
	index.add(1, ["\x1b["]);
	expect(Array.from({ length: 200 }, () => index.candidates("\x1b[1m")).at(-1)).toEqual([0, 1]);
});
