import { describe, expect, test } from "vitest";
import { holdItems, PAGE_SIZE, showEarlier, showNewer } from "@/components/list/HeldItems";

const range = (from: number, to: number) => Array.from({ length: to - from }, (_, index) => from + index);

describe("held items", () => {
	test("show the last page, and earlier pages on demand", () => {
		const source = range(0, 2.5 * PAGE_SIZE);
		const held = holdItems(source);
		expect(held.shown).toEqual(source.slice(-PAGE_SIZE));
		const whole = showEarlier(showEarlier(held));
		expect(whole.shown).toEqual(source);
		expect(showEarlier(whole)).toBe(whole);
	});

	test("gain new items and lose none when the source is trimmed", () => {
		expect(showNewer(holdItems(range(0, 500)), range(200, 700)).shown).toEqual(range(0, 700));
	});

	test("take an unfinished last line again, whether it grew or went", () => {
		const held = holdItems(["a", "b", "You are hu"]);
		expect(showNewer(held, ["a", "b", "You are human.", "c"]).shown).toEqual(["a", "b", "You are human.", "c"]);
		expect(showNewer(held, ["a", "b"]).shown).toEqual(["a", "b"]);
	});

	test("stop growing in a flood", () => {
		const held = showNewer(holdItems(range(0, 10)), range(0, 5 * PAGE_SIZE));
		expect([held.shown.length, held.room]).toEqual([10 + PAGE_SIZE, 0]);
	});

	test("stay as they are when the source has moved past them", () => {
		expect(showNewer(holdItems(range(0, 10)), range(50, 60))).toMatchObject({ shown: range(0, 10), room: 0 });
	});
});
