import fc from "fast-check";
import { expect, it } from "vitest";
import { placeOf, placeOverlays } from "@/features/widgets/overlays/OverlayLayout";

const UNMOVED = { folded: false, place: null };

it("keeps every overlay inside the output, whatever it asks for and wherever it was left", () => {
	const size = fc.integer({ min: 1, max: 2000 });
	const share = fc.double({ min: 0, max: 1, noNaN: true });
	const overlay = fc.record({
		widget: fc.record({ width: size, height: size }),
		preference: fc.record({ folded: fc.boolean(), place: fc.option(fc.record({ x: share, y: share })) })
	});
	const areas = fc.record({ width: fc.integer({ min: 100, max: 2000 }), height: fc.integer({ min: 40, max: 2000 }) });
	fc.assert(fc.property(fc.array(overlay), areas, (overlays, area) => {
		for (const { x, y, width, height } of placeOverlays(overlays, area)) {
			expect(Math.min(x, y, area.width - x - width, area.height - y - height)).toBeGreaterThanOrEqual(0);
		}
	}), { seed: 1, numRuns: 300 });
});

it("stacks new overlays without overlap, and puts a dragged one where it was dropped", () => {
	const area = { width: 390, height: 300 };
	const widget = { width: 98, height: 100 };
	const boxes = placeOverlays([1, 2, 3].map(() => ({ widget, preference: UNMOVED })), area);
	expect(boxes.map(({ x, y }) => [x, y])).toEqual([[286, 4], [286, 138], [182, 4]]);
	const place = placeOf({ ...boxes[0], x: 50, y: 60 }, area);
	expect(placeOverlays([{ widget, preference: { folded: false, place } }], area)).toMatchObject([{ x: 50, y: 60 }]);
});
