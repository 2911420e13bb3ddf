import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { Dialect } from "../../src/dialect/Dialect";

const read = (name, data) => new Dialect().readGmcp({ name, data });
const readMsdp = variables => new Dialect().readMsdp(new Map(Object.entries(variables)));
const ALL_SIX = { hp: 1, maxhp: 2, mana: 3, maxmana: 4, moves: 5, maxmoves: 6 };

function vitalsAfter(...bodies) {
	const dialect = new Dialect();
	return bodies.map(data => dialect.readGmcp({ name: "Char.Vitals", data })).at(-1).vitals;
}

describe("vitals", () => {
	it("reads Aardwolf, whose maximums come apart", () => {
		const dialect = new Dialect();
		const first = dialect.readGmcp({ name: "char.vitals", data: { hp: 1, mana: 3, moves: 5 } });
		expect(dialect.readGmcp({ name: "char.maxstats", data: { maxhp: 2, maxmana: 4, maxmoves: 6, maxstr: 9 } }).vitals).toEqual(ALL_SIX);
		expect(first.vitals).toEqual({ hp: 1, mana: 3, moves: 5 });
	});

	it.each([
		["CoffeeMud", [ALL_SIX], ALL_SIX],
		["Iron Realms", [{ hp: "1", maxhp: "2", mp: "3", maxmp: "4", ep: "5", maxep: "6", string: "H:1/2" }], ALL_SIX],
		["MUME", [{ ...ALL_SIX, moves: undefined, maxmoves: undefined, mp: 9, maxmp: 6 }, { mp: 5 }], ALL_SIX],
		["MUME, whose mana comes late", [{ mp: 5, maxmp: 6 }, { maxmana: 4 }], { moves: 5, maxmoves: 6, maxmana: 4 }],
		["GoMud", [{ hp: 1, hp_max: 2, sp: 3, sp_max: 4 }], { hp: 1, maxhp: 2, mana: 3, maxmana: 4 }],
		["GoMud, which leaves a zero out", [{ hp: 1, hp_max: 2, sp: 3, sp_max: 4 }, { hp_max: 2, sp_max: 4 }], { hp: 0, maxhp: 2, mana: 0, maxmana: 4 }],
		["sp and mv", [{ hp: 1, maxhp: 2, sp: 3, maxsp: 4, mv: 5, maxmv: 6 }], ALL_SIX],
		["maximums that end in _max, sent apart", [{ hp: 1, mana: 3, mv: 5 }, { hp_max: 2, mana_max: 4, mv_max: 6 }], ALL_SIX],
		["a game whose ep is not moves", [{ mv: 5, ep: 99 }], { moves: 5 }],
		["a game whose sp is not mana", [{ mp: 3, sp: 99 }], { mana: 3 }],
		["values that are no numbers", [{ hp: 1 }, { hp: "", mana: "lots", moves: null, maxhp: 2 }], { hp: 1, maxhp: 2 }]
	])("reads %s", (_, bodies, vitals) => {
		expect(vitalsAfter(...bodies)).toEqual(vitals);
	});

	it("reads MSDP", () => {
		expect(readMsdp({ HEALTH: "1", HEALTH_MAX: "2", MANA: "3", MANA_MAX: "4", MOVEMENT: "5", MOVEMENT_MAX: "6" }).vitals).toEqual(ALL_SIX);
	});

	it("reports none for a message that carries none", () => {
		expect(vitalsAfter({ hp: 1 }, { level: 3 })).toBeUndefined();
		expect(readMsdp({ LEVEL: "3" })).toEqual({});
	});
});

describe("rooms", () => {
	it("reads every form of exit, and a name with colours", () => {
		const exits = { "n": 2, "SW": "3", "Up": { id: 4 }, "enter Tent": 5, "e": -1, "w": true };
		expect(read("ROOM.info", { num: 1, id: "Town#1", name: "\x1b[32mGreen\x1b[0m", zone: "Town", exits }).room).toEqual({
			id: "1", name: "Green", area: "Town",
			exits: [["north", "2"], ["southwest", "3"], ["up", "4"], ["enter Tent", "5"], ["east", null], ["west", null]]
				.map(([direction, toRoomId]) => ({ direction, toRoomId }))
		});
	});

	it.each([
		[{ vnum: 7, num: 8 }, "7"], [{ identifier: "a1f" }, "a1f"], [{ id: 0, name: "Void" }, "0"],
		[{ id: 0, name: "" }, null], [{ num: -1, name: "Maze" }, null], [{ name: "Fog" }, null]
	])("gives %j the id %j", (data, id) => {
		expect(read("Room.Info", data).room.id).toBe(id);
	});

	it("reads MSDP's table", () => {
		expect(readMsdp({ ROOM: { VNUM: "6", NAME: "Path", AREA: "Wood", EXITS: { s: "7" } } }).room)
			.toEqual({ id: "6", name: "Path", area: "Wood", exits: [{ direction: "south", toRoomId: "7" }] });
	});

	it("reads a zone and exits that are objects", () => {
		expect(read("Room.Info", { num: 1, zone: { name: "Docks" }, exits: [{ direction: "n", state: "CLOSED" }, { direction: "s", id: 2 }, "e"] }).room).toMatchObject({
			area: "Docks",
			exits: [{ direction: "north", toRoomId: null }, { direction: "south", toRoomId: "2" }, { direction: "east", toRoomId: null }]
		});
	});

	it("lets no exit hold a second command", () => {
		expect(read("Room.Info", { num: 1, exits: ["out\r\nquit"] }).room.exits).toEqual([{ direction: "out quit", toRoomId: null }]);
	});

	it("tells exits that were left out from no exits", () => {
		expect([undefined, 7, {}, ""].map(exits => read("Room.Info", { num: 1, exits }).room.omitsExits)).toEqual([true, true, undefined, undefined]);
	});

	it("ignores sub-packages", () => {
		expect(read("Room.Info.Contents", { id: 1 })).toEqual({});
	});
});

describe("flat MSDP rooms", () => {
	/** Each variable comes in a frame of its own. */
	function roomsFrom(...moves) {
		const dialect = new Dialect();
		return moves.flatMap(Object.entries).map(variable => dialect.readMsdp(new Map([variable])).room).filter(room => room)
			.map(({ id, name, area, exits }) => [id, name, area, ...exits.map(exit => `${exit.direction} ${exit.toRoomId}`)]);
	}

	it("waits for the id where it comes last, and keeps what did not change", () => {
		expect(roomsFrom(
			{ AREA_NAME: "Wood", ROOM_EXITS: { n: "2" }, ROOM_NAME: "Path", ROOM_VNUM: "1" },
			{ ROOM_EXITS: { s: "1", e: "C" }, ROOM_VNUM: "2" },
			{ ROOM_EXITS: "w, u", ROOM_NAME: "Hut", ROOM_VNUM: "3" }
		)).toEqual([["1", "Path", "Wood", "north 2"], ["2", "Path", "Wood", "south 1", "east null"], ["3", "Hut", "Wood", "west null", "up null"]]);
	});

	it("amends the room where the id comes first", () => {
		const rooms = roomsFrom({ ROOM_VNUM: "1", ROOM_NAME: "Path" }, { ROOM_VNUM: "2", ROOM_NAME: "Hut" });
		expect(Object.fromEntries(rooms)).toEqual({ 1: "Path", 2: "Hut" });
	});

	it("reports none that were never set, or beside a table", () => {
		expect(roomsFrom({ ROOM_NAME: "", ROOM_VNUM: "0" })).toEqual([]);
		expect(roomsFrom({ ROOM: { VNUM: "1", NAME: "Path" }, ROOM_VNUM: "1" })).toHaveLength(1);
	});
});

describe("chat", () => {
	it.each([
		["comm.channel", { chan: "say", player: "Ann", msg: "Hi" }, { channel: "say", from: "Ann", text: "Hi", ansi: "Hi" }],
		["Comm.Channel.Text", { channel: "ct", talker: "Bo", text: "\x1b[33mHi\x1b[0m\n" }, { channel: "ct", from: "Bo", text: "Hi", ansi: "\x1b[33mHi\x1b[0m" }],
		["Comm.Channel", { channel: "ooc", sender: "", text: "\x1b]0;x\x07a\r\nb" }, { channel: "ooc", from: null, text: "a\nb", ansi: "a\nb" }],
		["Comm.Channel", { chan: "say" }, undefined],
		["Comm.Channel.List", { text: "Hi" }, undefined]
	])("reads %s %j", (name, data, chat) => {
		expect(read(name, data).chat).toEqual(chat);
	});
});

it("keeps its shapes whatever a body holds", () => {
	const body = fc.dictionary(fc.constantFrom("hp", "hp_max", "num", "name", "exits", "msg", "chan", "__proto__"), fc.jsonValue());
	fc.assert(fc.property(body, data => {
		expect(Object.values(read("Char.Vitals", data).vitals ?? {}).every(Number.isFinite)).toBe(true);
		expect(read("Room.Info", data).room.name).toBeTypeOf("string");
		expect(read("Comm.Channel", data).chat?.text ?? "").toBeTypeOf("string");
	}), { seed: 5, numRuns: 200 });
});
