import { expect, it } from "vitest";
import { mapOf, report } from "@mud-client/engine/tests/mapper/support/Rooms";
import { wrapLabel } from "@/features/map/canvas/Label";
import { linksOf } from "@/features/map/canvas/Links";
import { drawingIn, TILE_SIZE } from "@/features/map/canvas/Tiles";

it("draws one line for a pair of exits, an arrow for a single one, and a stub for one that leads off the map", () => {
	const rooms = mapOf([report("1", { east: "2", up: "8" }), report("2", { west: "1", south: "3" }), report("3", { south: "9", west: "3" })]).rooms();
	expect(linksOf(rooms).map(({ kind, from, to }) => [kind, from.x, from.y, Math.round(to.x * 2) / 2, Math.round(to.y * 2) / 2])).toEqual([
		["twoWay", 0, 0, 1, 0],
		["oneWay", 1, 0, 1, 1],
		["stub", 1, 1, 1, 1.5],
		["stub", 1, 1, 0.5, 1]
	]);
});

it("gives a tile the rooms on its edge and the links that only cross it", () => {
	const drawing = { rooms: [{ x: 0, y: 0 }, { x: 4, y: 0 }], links: [{ from: { x: 0, y: 0 }, to: { x: 4, y: 0 } }] };
	const counts = [-2, -1, 0, 2, 5].map(column => drawingIn(drawing, column, 0, TILE_SIZE)).map(part => [part.rooms.length, part.links.length]);
	expect(counts).toEqual([[0, 0], [1, 1], [1, 1], [0, 1], [0, 0]]);
});

it.each([
	["The Old Mill", ["The Old", "Mill"]],
	["Boathouses", ["Boathous", "es"]],
	["A very long and winding lane", ["A very", "long an…"]],
	["  ", []]
])("wraps the label %j", (name, lines) => {
	expect(wrapLabel(name, 8, 2)).toEqual(lines);
});
