import fc from "fast-check";
import { expect, test } from "vitest";
import { OVERFLOW_WIDTH, splitTabs, TAB_WIDTH } from "@/features/session/TabLayout";

test("every tab is in the header or the dropdown, the selected one is in the header, and the header fits", () => {
	fc.assert(fc.property(fc.integer({ min: 1, max: 30 }), fc.nat(), fc.integer({ min: 232, max: 2000 }), (count, pick, width) => {
		const tabs = Array.from({ length: count }, (_, index) => index);
		const { shown, hidden } = splitTabs(tabs, pick % count, width);
		expect([...shown, ...hidden].sort((a, b) => a - b)).toEqual(tabs);
		expect(shown).toContain(pick % count);
		expect(shown.length * TAB_WIDTH.min + (hidden.length > 0 ? OVERFLOW_WIDTH : 0)).toBeLessThanOrEqual(width);
	}), { seed: 1 });
});
