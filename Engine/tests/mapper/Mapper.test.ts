import { beforeEach, expect, it } from "vitest";
import { SimulatedClock } from "../../src/clock/SimulatedClock";
import { STEP_TIMEOUT } from "../../src/mapper/Limits";
import { Mapper } from "../../src/mapper/Mapper";
import { mapOf, report } from "./support/Rooms";

const GATE = report("gate", { north: "road" });
const ROAD = report("road", { south: "gate", north: "keep" });
const KEEP = report("keep", { south: "road" });

let host, mapper, sent, ends;

beforeEach(() => {
	sent = [];
	ends = [];
	host = { autoMap: () => true, send: command => sent.push(command) > 0, clock: new SimulatedClock() };
	mapper = new Mapper(mapOf([]), host);
	mapper.walkEnded.on(end => ends.push(end));
	[GATE, ROAD, KEEP].forEach(room => mapper.enter(room));
});

it("sends each long direction once the room before it is reached", () => {
	expect(mapper.walkTo("gate")).toBe("walking");
	mapper.enter(KEEP);
	expect([sent, mapper.progress.get()]).toEqual([["south"], { destinationId: "gate", stepsLeft: 2 }]);
	mapper.enter(ROAD);
	mapper.enter(GATE);
	expect([sent, ends, mapper.progress.get(), host.clock.pendingTasks]).toEqual([["south", "south"], ["arrived"], null, 0]);
});

it.each([
	["strayed", () => mapper.enter(report("pit"))],
	["strayed", () => mapper.enter(report(null))],
	["disconnected", () => mapper.disconnected()],
	["cancelled", () => mapper.cancelWalk()],
	["stuck", () => host.clock.advance(STEP_TIMEOUT)]
])("ends a walk as %s, and sends no more", (end, interrupt) => {
	mapper.walkTo("gate");
	interrupt();
	mapper.enter(ROAD);
	expect([sent, ends, host.clock.pendingTasks]).toEqual([["south"], [end], 0]);
});

it("ends a walk whose step can't be sent", () => {
	host.send = () => false;
	mapper.walkTo("gate");
	expect([ends, mapper.progress.get()]).toEqual([["refused"], null]);
});

it("plans a new destination from where the step under way leads", () => {
	mapper.walkTo("gate");
	mapper.walkTo("keep");
	mapper.enter(ROAD);
	mapper.enter(KEEP);
	expect([sent, ends]).toEqual([["south", "north"], ["arrived"]]);
});

it("says why a walk can't start", () => {
	expect(mapper.walkTo("keep")).toBe("alreadyThere");
	mapper.enter(report("pit"));
	expect(mapper.walkTo("keep")).toBe("noPath");
	mapper.disconnected();
	expect([mapper.walkTo("keep"), mapper.position.get(), sent]).toEqual(["positionUnknown", { roomId: "pit", isCurrent: false }, []]);
});

it("follows the player and walks with auto-map off, and adds nothing", () => {
	host.autoMap = () => false;
	mapper.enter(report("pit"));
	expect([mapper.map.rooms().length, mapper.position.get().isCurrent]).toEqual([3, false]);
	mapper.enter(ROAD);
	mapper.walkTo("gate");
	expect(sent).toEqual(["south"]);
});

it("keeps two sessions' places apart on one map", () => {
	const other = new Mapper(mapper.map, host);
	other.enter(report("gate", { north: "road", east: "inn" }));
	other.enter(report("inn"));
	expect([mapper.position.get().roomId, mapper.map.room("inn").x, mapper.walkTo("inn")]).toEqual(["keep", 1, "walking"]);
});
