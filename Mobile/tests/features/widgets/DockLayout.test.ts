import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { BAR_THICKNESS, columnHeight, dealColumns, hiddenSlots, placeWidgets, preferenceFor, shareArea, sizeDocks, UNTOUCHED } from "@/features/widgets/docks/DockLayout";

const docked = (kind, height, pluginId = "a") => ({ pluginId, widget: { kind, height } });

function heightsIn(column, spare, canvasGrowth = 0) {
	return placeWidgets([column], columnHeight(column, false) + spare, false, canvasGrowth).map(slot => slot.height - 1);
}

describe("sharing the area", () => {
	it("gives docks what they want when there is room", () => {
		expect(shareArea({ width: 390, height: 650 }, { top: 100, side: 120, bottom: null })).toEqual({ top: 100, side: 120, bottom: null });
	});

	it("lets a small dock keep its size beside a greedy one", () => {
		expect(shareArea({ width: 390, height: 600 }, { top: 2000, side: null, bottom: 40 })).toEqual({ top: 272, side: null, bottom: 40 });
	});

	it("shrinks docks to their bars, then to nothing, as the keyboard takes the room", () => {
		const wanted = { top: 100, side: null, bottom: 100 };
		expect(shareArea({ width: 320, height: 160 }, wanted)).toMatchObject({ top: 0, bottom: 0 });
		expect(shareArea({ width: 320, height: 110 }, wanted)).toMatchObject({ top: null, bottom: null });
	});

	it("keeps the bars on a small phone that is on its side", () => {
		expect(shareArea({ width: 568, height: 100 }, { top: 100, side: null, bottom: 100 })).toMatchObject({ top: 0, bottom: 0 });
	});

	it("always leaves the output two fifths of the height and half of the width", () => {
		const wanted = fc.option(fc.nat(5000));
		const areas = fc.record({ width: fc.integer({ min: 200, max: 3000 }), height: fc.nat(2000) });
		fc.assert(fc.property(areas, fc.record({ top: wanted, side: wanted, bottom: wanted }), (area, wants) => {
			const sizes = shareArea(area, wants);
			const taken = dock => sizes[dock] === null ? 0 : sizes[dock] + BAR_THICKNESS[dock];
			expect(area.height - taken("top") - taken("bottom")).toBeGreaterThanOrEqual(Math.max(Math.min(area.width < 480 ? 96 : 44, area.height), Math.floor(area.height * 0.4)));
			expect(taken("side")).toBeLessThanOrEqual(area.width / 2);
		}), { seed: 1, numRuns: 500 });
	});
});

describe("dragging a dock", () => {
	const area = { width: 390, height: 640 };
	const top = (usual, preference = UNTOUCHED) => ({ top: { usual, preference }, side: null, bottom: null });
	const sizesAfter = (size, usuals) => usuals.map(usual => sizeDocks(area, top(usual, preferenceFor("top", size, area, top(usuals[0])))).top);

	it("enlarges a full one, which keeps that much extra when widgets go", () => {
		expect(sizeDocks(area, top(500)).top).toBe(360);
		expect(sizesAfter(400, [500, 140])).toEqual([400, 180]);
	});

	it("remembers no more than there was room for", () => {
		expect(sizesAfter(5000, [500, 140])).toEqual([456, 236]);
	});

	it("keeps the size that it was dragged down to, unless its widgets need less", () => {
		expect(sizesAfter(120, [500, 140, 37])).toEqual([120, 120, 37]);
	});
});

describe("placing widgets", () => {
	it("keeps each plugin's widgets together, in the shortest column", () => {
		const [tabs, bars, page, tick] = [docked("canvas", 44, "chat"), docked("canvas", 36, "vitals"), docked("text", 96, "chat"), docked("canvas", 24, "tick")];
		expect(dealColumns([tabs, bars, page, tick], 700, false)).toEqual([[tabs, page], [bars, tick]]);
		expect(dealColumns([tabs, bars, page, tick], 390, false)).toEqual([[tabs, page, bars, tick]]);
	});

	it("lets text take and give room, while canvases keep their height", () => {
		const column = [docked("canvas", 40), docked("text", 100)];
		expect([0, 50, -30, -90].map(spare => heightsIn(column, spare))).toEqual([[40, 100], [40, 150], [40, 70], [40, 48]]);
	});

	it("counts the widgets that are mostly out of sight", () => {
		const slots = placeWidgets([[docked("canvas", 39), docked("canvas", 99), docked("canvas", 299)]], 100, false, 0);
		expect([0, 200].map(viewTop => hiddenSlots(slots, viewTop, 100).map(slot => slot.top))).toEqual([[140], [0, 40]]);
	});

	it("stretches a canvas only as far as the player dragged", () => {
		const column = [docked("canvas", 40)];
		expect([heightsIn(column, 100), heightsIn(column, 100, 20), heightsIn(column, -20, -20)]).toEqual([[40], [60], [40]]);
	});
});
