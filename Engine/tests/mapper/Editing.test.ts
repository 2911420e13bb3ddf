import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { SavedMap } from "../../src/storage/SavedMap";
import { lattice, mapOf, report } from "./support/Rooms";

const cellOf = ({ x, y, z }) => [x, y, z];
const cellsOf = (map, ...ids) => ids.map(id => cellOf(map.room(id)));
const STREET = [report("1", { east: "2" }), report("2", { west: "1", east: "3" }), report("3", { west: "2", north: "b" })];
const ISLAND = [report("a", { south: "x" }), report("x", { north: "a", east: "b" })];
const BRIDGE = report("b", { west: "x", south: "3" });

describe("two parts that join after a teleport", () => {
	it.each([["second", [...STREET, ...ISLAND, BRIDGE], "3"], ["first", [...ISLAND, ...STREET, report("4", { east: "1" }), BRIDGE], "3"]])(
		"end up in place when the smaller was mapped %s, and the larger stays",
		(_order, reports, stillId) => {
			const [x, y, z] = cellOf(mapOf(reports.slice(0, -1)).room(stillId));
			expect(cellsOf(mapOf(reports), "3", "b", "x", "a")).toEqual([[x, y, z], [x, y - 1, z], [x - 1, y - 1, z], [x - 1, y - 2, z]]);
		}
	);

	it("join across a restart", () => {
		const saved = new SavedMap();
		mapOf([...STREET, ...ISLAND], saved);
		expect(cellsOf(mapOf([BRIDGE], saved), "x", "a")).toEqual([[1, -1, 0], [1, -2, 0]]);
	});

	it("leave a room where the player put it", () => {
		const map = mapOf([...STREET, ...ISLAND]);
		map.move("a", "north");
		const placed = cellOf(map.room("a"));
		map.record(BRIDGE, "x");
		const [x, y, z] = cellOf(map.room("x"));
		expect(cellsOf(map, "a", "3")).toEqual([placed, [x + 1, y + 1, z]]);
	});

	it("make a whole lattice, in whatever order its rooms are seen", () => {
		const rooms = lattice(6, 5);
		fc.assert(fc.property(fc.shuffledSubarray(rooms, { minLength: rooms.length }), order => {
			const map = mapOf(order);
			expect(new Set(map.rooms().map(room => String(cellOf(room)))).size).toBe(rooms.length);
			const [left, top] = cellOf(map.room("1"));
			expect(rooms.map(({ id }) => cellOf(map.room(id)))).toEqual(rooms.map((_room, index) => [left + index % 6, top + Math.floor(index / 6), 0]));
		}), { seed: 1, numRuns: 100 });
	});
});

describe("the player's edits", () => {
	it("move a room to the next free cell, where later reports leave it", () => {
		const map = mapOf(STREET);
		map.move("1", "east");
		STREET.forEach(room => map.record({ ...room, name: "Renamed" }, null));
		expect(map.room("1")).toMatchObject({ x: 3, y: 0, name: "Renamed", isPinned: true });
		expect(map.near("2", 2).map(room => room.id)).toEqual(["2", "3", "1"]);
	});

	it("keep an exit's commands through a report, even one that hides the exit", () => {
		const map = mapOf(STREET);
		map.edit("2", { note: null, weight: 1, commands: new Map([["east", ["open door", "east"]]]) });
		map.record(report("2", { west: "1" }), "1");
		expect(map.route("1", "3").flatMap(step => step.commands)).toEqual(["east", "open door", "east"]);
		map.edit("2", { note: null, weight: 1, commands: new Map([["east", []]]) });
		expect(map.route("2", "3")[0].commands).toEqual(["east"]);
	});

	it("delete a room from storage and routes, until it is entered again", () => {
		const saved = new SavedMap();
		const map = mapOf(STREET, saved);
		map.delete([{ id: "2" }]);
		map.record(STREET[0], null);
		expect([saved.size, map.route("1", "3")]).toEqual([2, null]);
		map.record(STREET[1], "1");
		expect([map.route("1", "3").length, cellOf(map.room("2"))]).toEqual([2, [1, 0, 0]]);
	});

	it("clear one area and leave the others", () => {
		const map = mapOf([...STREET, report("w", {}, { area: "Wood" })]);
		map.delete(map.roomsIn("Town"));
		expect([map.overview.get().areas, map.size]).toEqual([["Wood"], 1]);
	});
});

it("finds rooms by name or note, in any letter case", () => {
	const map = mapOf(STREET);
	map.edit("1", { note: "The Baker lives here", weight: 1 });
	expect([map.find("baker", 9), map.find("ROOM 3", 9), map.find("room", 2)].map(rooms => rooms.map(room => room.id))).toEqual([["1"], ["3"], ["1", "2"]]);
});
