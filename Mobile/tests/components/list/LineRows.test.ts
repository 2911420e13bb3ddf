import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { keyOfRow, spansOfPiece, toRows } from "@/components/list/LineRows";

const lineOf = (ansi: string) => ({ id: 7, content: StyledText.parse(ansi)[0]! });

describe("line rows", () => {
	test("leave a short line whole, however many colours it has", () => {
		expect(toRows([lineOf("\x1b[38;2;100;100;100;48;2;200;200;200mx".repeat(80))])).toHaveLength(1);
	});

	test("hold all of a long line's text, and split no character", () => {
		const run = fc.tuple(fc.constantFrom("a", "é", "🐉", "\x1b[31mb\x1b[0m"), fc.integer({ min: 1, max: 1500 })).map(([text, count]) => text.repeat(count));
		fc.assert(fc.property(fc.array(run, { minLength: 1, maxLength: 4 }), runs => {
			const line = lineOf(runs.join(""));
			const rows = toRows([line]);
			const texts = rows.map(row => spansOfPiece(line.content.spans(), row.piece ?? 0).map(span => span.text).join(""));
			expect(texts.join("")).toBe(line.content.text());
			expect(texts.filter(text => text.length > 2049 || /\p{Surrogate}/u.test(text))).toEqual([]);
			expect(new Set(rows.map(keyOfRow)).size).toBe(rows.length);
		}), { seed: 1, numRuns: 60 });
	});
});
