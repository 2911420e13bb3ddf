import { beforeEach, describe, expect, it } from "vitest";
import { atOnce } from "@mud-client/scripting/utils/AtOnce";
import { SimulatedClock } from "../../src/clock/SimulatedClock";
import { GameMap } from "../../src/mapper/GameMap";
import { STEP_LAPSE, STEP_TIMEOUT } from "../../src/mapper/Limits";
import { Mapper } from "../../src/mapper/Mapper";
import { SavedMap } from "../../src/storage/SavedMap";
import { lattice, mapOf, report } from "./support/Rooms";

const GATE = report("gate", { north: "road" });
const ROAD = report("road", { south: "gate", north: "keep" });
const KEEP = report("keep", { south: "road" });

let host, mapper, sent, ends, notices, heard;

beforeEach(() => {
	sent = [];
	ends = [];
	notices = [];
	heard = 0;
	const send = command => {
		mapper.commandSent(command);
		return sent.push(command) > 0;
	};
	host = { autoMap: () => true, send, notice: text => notices.push(text), heard: () => heard, clock: new SimulatedClock() };
	mapper = new Mapper(mapOf([]), host);
	mapper.walker.ended.on(end => ends.push(end));
	[GATE, ROAD, KEEP].forEach(room => mapper.enter(room));
});

it("sends each long direction once the room before it is reached", () => {
	expect(mapper.walker.walkTo("gate")).toBe("walking");
	mapper.enter(KEEP);
	expect([sent, mapper.walker.progress.get()]).toEqual([["south"], { destinationId: "gate", stepsLeft: 2 }]);
	mapper.enter(ROAD);
	mapper.enter(GATE);
	expect([sent, ends, mapper.walker.progress.get(), host.clock.pendingTasks]).toEqual([["south", "south"], ["arrived"], null, 0]);
});

it("finds a walk's route again if the player moved during the search", () => {
	const search = mapper.walker.settingOff("gate");
	expect(search.next().done).toBe(false);
	mapper.enter(ROAD);
	expect([atOnce(search), sent, mapper.walker.progress.get()]).toEqual(["walking", ["south"], { destinationId: "gate", stepsLeft: 1 }]);
});

it.each([
	["strayed", () => mapper.enter(report("pit"))],
	["strayed", () => mapper.enter(report(null))],
	["disconnected", () => mapper.disconnected()],
	["cancelled", () => mapper.walker.cancel()],
	["stuck", () => host.clock.advance(STEP_TIMEOUT)]
])("ends a walk as %s, and sends no more", (end, interrupt) => {
	mapper.walker.walkTo("gate");
	interrupt();
	mapper.enter(ROAD);
	expect([sent, ends, host.clock.pendingTasks]).toEqual([["south"], [end], 0]);
	expect(notices).toEqual(end === "cancelled" ? [] : [expect.stringContaining("The walk stopped")]);
});

it("ends a walk whose step can't be sent", () => {
	host.send = () => false;
	mapper.walker.walkTo("gate");
	expect([ends, mapper.walker.progress.get()]).toEqual([["refused"], null]);
});

it("plans a new destination from where the step under way leads", () => {
	mapper.walker.walkTo("gate");
	mapper.walker.walkTo("keep");
	mapper.enter(ROAD);
	mapper.enter(KEEP);
	expect([sent, ends]).toEqual([["south", "north"], ["arrived"]]);
});

it("says why a walk can't start", () => {
	expect(mapper.walker.walkTo("keep")).toBe("alreadyThere");
	mapper.enter(report("pit"));
	expect(mapper.walker.walkTo("keep")).toBe("noPath");
	mapper.disconnected();
	expect([mapper.walker.walkTo("keep"), mapper.position.get(), sent]).toEqual(["positionUnknown", { roomId: "pit", isCurrent: false }, []]);
});

it("follows the player and walks with auto-map off, and adds nothing", () => {
	host.autoMap = () => false;
	mapper.enter(report("pit"));
	expect([mapper.map.rooms().length, mapper.position.get().isCurrent]).toEqual([3, false]);
	mapper.enter(ROAD);
	mapper.walker.walkTo("gate");
	expect(sent).toEqual(["south"]);
});

it("keeps two sessions' places apart on one map", () => {
	const other = new Mapper(mapper.map, host);
	other.enter(report("gate", { north: "road", east: "inn" }));
	other.enter(report("inn"));
	expect([mapper.position.get().roomId, mapper.map.room("inn").x, mapper.walker.walkTo("inn")]).toEqual(["keep", 1, "walking"]);
});

it("sends an exit's own commands", () => {
	mapper.map.edit("keep", { note: null, weight: 1, commands: new Map([["south", ["open door", "south"]]]) });
	mapper.walker.walkTo("gate");
	mapper.enter(ROAD);
	expect(sent).toEqual(["open door", "south", "south"]);
});

describe("a walk started after Stop", () => {
	beforeEach(() => {
		mapper.walker.walkTo("gate");
		mapper.walker.cancel();
	});

	it("waits for the step in flight", () => {
		heard++;
		expect(mapper.walker.walkTo("keep")).toBe("walking");
		expect(sent).toEqual(["south"]);
		mapper.enter(ROAD);
		mapper.enter(KEEP);
		expect([sent, ends]).toEqual([["south", "north"], ["cancelled", "arrived"]]);
	});

	it("starts at once when a later command has been answered", () => {
		mapper.commandSent("open door");
		heard++;
		mapper.walker.walkTo("gate");
		expect(sent).toEqual(["south", "south"]);
	});

	it("starts from the same room when that step never arrives", () => {
		mapper.walker.walkTo("gate");
		host.clock.advance(STEP_TIMEOUT);
		expect([sent, ends]).toEqual([["south", "south"], ["cancelled"]]);
	});
});

describe("exits with no target", () => {
	const HALL = report("500", { north: null, east: null });
	const targets = id => Object.fromEntries(mapper.map.room(id).exits.map(exit => [exit.direction, exit.toRoomId]));
	const send = (...commands) => commands.forEach(command => mapper.commandSent(command));

	beforeEach(() => mapper.enter(HALL));

	it("are linked both ways by the step just taken, and stay so after the next report", () => {
		send("north");
		mapper.enter(report("501", { south: null }));
		const { x, y } = mapper.map.room("500");
		expect(mapper.map.room("501")).toMatchObject({ x, y: y - 1 });
		mapper.walker.walkTo("500");
		mapper.enter(HALL);
		expect([targets("500"), targets("501"), ends]).toEqual([{ north: "501", east: null }, { south: "500" }, ["arrived"]]);
	});

	it("follow stacked steps, past a wall and a closed door", () => {
		send("w", "N", "look", "e", "e");
		mapper.enter(HALL);
		mapper.enter(report("501", { west: null, east: null }));
		mapper.enter(report("502", { west: null }));
		expect([targets("500"), targets("501")]).toEqual([{ north: null, east: "501" }, { west: "500", east: "502" }]);
	});

	it.each([
		["no step", () => {}],
		["a failed step and a recall", () => send("north", "recall")],
		["a step that failed long ago", () => {
			send("north");
			heard++;
			host.clock.advance(STEP_LAPSE + 1);
		}]
	])("are not linked after %s", (_kind, before) => {
		before();
		mapper.enter(report("900", { south: null }));
		expect([targets("500"), targets("900")]).toEqual([{ north: null, east: null }, { south: null }]);
	});

	it("are linked on a slow link", () => {
		send("north");
		host.clock.advance(5 * STEP_LAPSE);
		mapper.enter(report("501", { south: null }));
		expect(targets("500").north).toBe("501");
	});

	it("take a plugin's word for the step", () => {
		send("north");
		mapper.enter(report("501", { south: null }, { via: null }));
		mapper.enter(report("502", {}, { via: "down" }));
		expect([targets("500").north, targets("501")]).toEqual([null, { south: null, down: "502" }]);
	});
});

it("keeps what is reported while a large map loads, and records it afterwards", () => {
	const saved = new SavedMap();
	mapOf(lattice(40, 40), saved);
	const late = new Mapper(new GameMap("profile"), host);
	const slices = late.map.load(saved);
	slices.next();
	late.enter(report("1", { west: "new" }));
	late.enter(report("new", { east: "1" }));
	expect([late.map.size, saved.size, late.walker.walkTo("2")]).toEqual([0, 1600, "positionUnknown"]);
	Array.from(slices);
	expect([late.position.get().roomId, late.map.room("new").x]).toEqual(["new", -1]);
});

it("stops a walk and loses its place when the map is cleared, and starts again with the next report", () => {
	mapper.walker.walkTo("gate");
	mapper.map.delete(mapper.map.rooms());
	expect([ends, mapper.position.get().isCurrent]).toEqual([["cancelled"], false]);
	mapper.enter(ROAD);
	expect([mapper.map.size, mapper.position.get().isCurrent, sent]).toEqual([1, true, ["south"]]);
});
