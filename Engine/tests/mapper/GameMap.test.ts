import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { DIRECTION_STEPS } from "@mud-client/protocol/dialect/Directions";
import { AreaGrid } from "../../src/mapper/AreaGrid";
import { MAX_ROOMS } from "../../src/mapper/Limits";
import { SavedMap } from "../../src/storage/SavedMap";
import { aRoom } from "../support/SampleRecords";
import { lattice, mapOf, report } from "./support/Rooms";

const cellOf = ({ x, y, z }) => [x, y, z];
const cellCount = map => new Set(map.rooms().map(room => `${room.area} ${cellOf(room)}`)).size;

const ids = fc.nat(25).map(String);
const reports = fc.tuple(ids, fc.dictionary(fc.constantFrom(...DIRECTION_STEPS.keys(), "portal"), ids, { maxKeys: 3 }), fc.constantFrom("Town", "Town", "Wood"))
	.map(([id, exits, area]) => report(id, exits, { area }));

describe("a new room", () => {
	it.each([
		["south", [0, -1, 0]],
		["west", [1, 0, 0]],
		["down", [0, 0, 1]],
		["northeast", [-1, 1, 0]]
	])("whose %s exit leads to the first room is at %j", (direction, cell) => {
		expect(cellOf(mapOf([report("1"), report("2", { [direction]: "1" })]).room("2"))).toEqual(cell);
	});

	it("is placed by its own exit before the previous room's", () => {
		expect(cellOf(mapOf([report("1", { east: "2" }), report("2", { south: "1" })]).room("2"))).toEqual([0, -1, 0]);
	});

	it("is placed by the previous room's exit when it has none back, and gets no exit back", () => {
		const room = mapOf([report("1", { east: "2" }), report("2", { portal: "1" })]).room("2");
		expect(room).toMatchObject({ x: 1, y: 0, z: 0, exits: [{ direction: "portal", toRoomId: "1" }] });
	});

	it("is placed beside a room that it is joined to without a direction, and apart from one that it is not joined to", () => {
		const map = mapOf([report("1", { portal: "2" }), report("2"), report("3")]);
		expect(map.rooms().map(cellOf)).toEqual([[0, 0, 0], [1, 0, 0], [4, 0, 0]]);
	});

	it("is offset when its cell is taken: north, east, south and west into a fifth room", () => {
		const map = mapOf([report("1"), report("2", { south: "1" }), report("3", { west: "2" }), report("4", { north: "3" }), report("5", { east: "4" })]);
		expect(map.rooms().map(cellOf)).toEqual([[0, 0, 0], [0, -1, 0], [1, -1, 0], [1, 0, 0], [0, 1, 0]]);
	});

	it("is not pushed aside by another area's room", () => {
		const wood = { area: "Wood" };
		const map = mapOf([report("1"), report("2", { west: "1" }, wood), report("3", { east: "2" }, wood)]);
		expect(cellOf(map.room("3"))).toEqual([0, 0, 0]);
	});

	it("never shares a cell, whatever is reported and across a restart", () => {
		fc.assert(fc.property(fc.array(reports, { size: "large", maxLength: 60 }), fc.array(reports), (before, after) => {
			const saved = new SavedMap();
			mapOf(before, saved);
			const map = mapOf(after, saved);
			expect(cellCount(map)).toBe(saved.size);
			expect(map.overview.get().areas.flatMap(area => map.roomsIn(area))).toHaveLength(saved.size);
		}), { seed: 1, numRuns: 300 });
	});

	it.each([["unconnected", {}], ["all east of one room", { west: "0" }]])("looks at few cells among thousands of rooms that are %s", (_kind, exits) => {
		const map = mapOf(Array.from({ length: 5000 }, (_unused, id) => report(String(id), exits)));
		const isFree = vi.spyOn(AreaGrid.prototype, "isFree");
		map.record(report("last", exits), null);
		expect(isFree.mock.calls.length).toBeLessThan(60);
		isFree.mockRestore();
		expect(cellCount(map)).toBe(5001);
	});
});

describe("a known room", () => {
	it("takes the latest exits and name, and keeps its cell, note and weight", () => {
		const map = mapOf([report("1", { east: "2" }), report("2"), report("3")]);
		map.edit("1", { note: "Shop", weight: 4 });
		map.record(report("1", { east: "3" }, { name: "Forge" }), "3");
		expect(map.room("1")).toMatchObject({ name: "Forge", x: 0, y: 0, note: "Shop", weight: 4 });
		expect([map.route("1", "3"), map.route("1", "2")]).toEqual([[{ direction: "east", toRoomId: "3", commands: ["east"] }], null]);
	});

	it.each([
		["the same report", report("1", { east: "2" })],
		["a report with nothing but its id", report("1", {}, { name: "", area: "", omitsExits: true })],
		["an endless name", report("1", {}, { name: "x".repeat(100_000) })],
		["countless exits", report("1", Object.fromEntries(Array.from({ length: 1000 }, (_unused, index) => [`door${index}`, "2"])))],
		["a room that can't be mapped", report(null)]
	])("is not written again after %s", (_kind, next) => {
		const saved = new SavedMap();
		const map = mapOf([report("1", { east: "2" })], saved);
		const changed = vi.fn();
		saved.changes.on(changed);
		map.record(next, "1");
		expect(changed).not.toHaveBeenCalled();
	});
});

describe("a full map", () => {
	it("takes no more rooms, says so, and still follows the exits of those that it has", () => {
		const room = aRoom({ exits: [] });
		const saved = new SavedMap(new Map(Array.from({ length: MAX_ROOMS }, (_unused, x) => [String(x), { ...room, id: String(x), x }])));
		const map = mapOf([report("new"), report("0", { east: "1" })], saved);
		expect([saved.size, map.overview.get().isFull, map.route("0", "1").length]).toEqual([MAX_ROOMS, true, 1]);
	});

	it("is reached sooner by huge rooms", () => {
		const { exits } = report("", Object.fromEntries(Array.from({ length: 100 }, (_unused, index) => [String(index).padEnd(500), "x".repeat(500)])));
		const map = mapOf(Array.from({ length: 500 }, (_unused, id) => report(String(id), {}, { exits })));
		expect(map.rooms().length).toBeLessThan(400);
	});
});

describe("a route", () => {
	it("goes round a heavy room", () => {
		const map = mapOf([report("1", { east: "2", north: "3" }), report("2", { east: "5" }), report("3", { east: "4" }), report("4", { southeast: "5" }), report("5")]);
		expect(map.route("1", "5").map(step => step.direction)).toEqual(["east", "east"]);
		map.edit("2", { note: null, weight: 3 });
		expect(map.route("1", "5").map(step => step.direction)).toEqual(["north", "east", "southeast"]);
	});

	it("is found in slices, beside other searches and changes to the map", () => {
		const map = mapOf(lattice(60, 60));
		const searches = [map.routing("1", "3600"), map.routing("3600", "1")];
		const routes = [];
		let turns = 0;
		for (; routes[0] === undefined || routes[1] === undefined; turns++) {
			searches.forEach((search, index) => {
				const step = search.next();
				routes[index] ??= step.done ? step.value : undefined;
			});
			map.delete([{ id: String(1000 + turns) }]);
			map.record(report(`added ${turns}`, { down: "3600" }), null);
		}
		expect(routes.map(route => route.length)).toEqual([118, 118]);
		expect(turns).toBeGreaterThan(6);
	});

	it("follows real exits, and costs what relaxing every exit finds", () => {
		fc.assert(fc.property(fc.array(fc.tuple(reports, fc.integer({ min: 1, max: 9 })), { minLength: 30, maxLength: 60 }), rooms => {
			const map = mapOf(rooms.map(([room]) => room));
			rooms.forEach(([room, weight]) => map.edit(room.id, { note: null, weight }));
			const [start] = map.rooms();
			const costs = new Map([[start.id, 0]]);
			for (const room of map.rooms().flatMap(() => map.rooms())) {
				for (const next of room.exits.map(exit => map.room(exit.toRoomId)).filter(Boolean)) {
					costs.set(next.id, Math.min(costs.get(next.id) ?? Infinity, (costs.get(room.id) ?? Infinity) + next.weight));
				}
			}
			for (const { id } of map.rooms()) {
				const route = map.route(start.id, id);
				expect(route?.reduce((cost, step) => cost + map.room(step.toRoomId).weight, 0) ?? Infinity).toBe(costs.get(id) ?? Infinity);
				route?.forEach(({ commands, ...exit }, index) => expect(map.room(route[index - 1]?.toRoomId ?? start.id).exits).toContainEqual(exit));
			}
		}), { seed: 1, numRuns: 60 });
	});
});
