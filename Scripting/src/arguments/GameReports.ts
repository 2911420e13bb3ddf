import { longDirection } from "@mud-client/protocol/dialect/Directions";
import { labelOf } from "@mud-client/protocol/dialect/Fields";
import type { RoomReport, Vitals } from "@mud-client/protocol/types/GameData";
import { CALL_LIMITS } from "../api/Limits";
import { LuaTable } from "../sandbox/values/Values";
import { readFields } from "./Arguments";
import { aLabel, aName, aNumber, aText, Complaint, expected, quote, type Check } from "./Checks";

/** Accepts a number or numeric text, because captures are always text. */
const aVital: Check<number> = (value, sandbox) => {
	const amount = typeof value === "string" && value.trim() !== "" ? Number(value) : aNumber(value, sandbox);
	return typeof amount !== "number" || Number.isFinite(amount) ? amount : new Complaint(`finite number expected, got ${quote(sandbox.toText(value))}`);
};

/** Accepts a label and strips its colours, as is done for labels from the game. */
const aPlainLabel: Check<string> = (value, sandbox) => {
	const label = aLabel(value, sandbox);
	return typeof label === "string" ? labelOf(label) : label;
};

/** Accepts a room id. A long one is refused and not shortened, because two rooms could then share an id. */
const aRoomId: Check<string> = (value, sandbox) => {
	const id = aText(value, sandbox);
	return typeof id === "string" ? aName(id, sandbox) : id;
};

const anExitTable: Check<RoomReport["exits"]> = (value, sandbox) => {
	if (!(value instanceof LuaTable)) {
		return expected("table", value);
	}
	const entries = value.entries().filter(([, target]) => target !== false);
	if (entries.length > CALL_LIMITS.exits) {
		return new Complaint(`a room may have ${CALL_LIMITS.exits} exits`);
	}
	const targets = new Map<string, string | null>();
	for (const [key, target] of entries) {
		const direction = typeof key === "string" ? aPlainLabel(key, sandbox) : "";
		if (typeof direction !== "string" || direction === "") {
			return new Complaint("directions expected as keys, as in {north = true}");
		}
		const toRoomId = target === true ? null : aRoomId(target, sandbox);
		if (toRoomId instanceof Complaint) {
			return new Complaint(`exit ${quote(direction)}: a room's id or true expected`);
		}
		targets.set(longDirection(direction), toRoomId);
	}
	return Array.from(targets, ([direction, toRoomId]) => ({ direction, toRoomId }));
};

/** Accepts the direction that led to a room, or false if no exit was used. */
const aWayIn: Check<string | null> = (value, sandbox) => {
	const direction = value === false ? null : aPlainLabel(value, sandbox);
	return typeof direction === "string" ? longDirection(direction) || null : direction;
};

const VITALS_FIELDS = { hp: aVital, maxhp: aVital, mana: aVital, maxmana: aVital, moves: aVital, maxmoves: aVital };

/** The last four fields are ignored, because the map decides them. They are accepted so that a room read from the map can be reported unchanged. */
const ROOM_FIELDS = { id: aRoomId, name: aPlainLabel, area: aPlainLabel, exits: anExitTable, via: aWayIn, x: aNumber, y: aNumber, z: aNumber, note: aText };

export const aVitalsReport: Check<Vitals> = (value, sandbox) => value instanceof LuaTable ? readFields(value, VITALS_FIELDS, "field", sandbox) : expected("table", value);

export const aRoomReport: Check<RoomReport> = (value, sandbox) => {
	const fields = value instanceof LuaTable ? readFields(value, ROOM_FIELDS, "field", sandbox) : expected("table", value);
	if (fields instanceof Complaint) {
		return fields;
	}
	const { id = null, name = "", area = "", exits, via } = fields;
	return exits ? { id, name, area, via, exits } : { id, name, area, via, exits: [], omitsExits: true };
};
