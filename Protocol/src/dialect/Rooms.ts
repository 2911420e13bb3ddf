import type { RoomReport } from "../types/GameData";
import { isJsonObject, type Json } from "../types/Json";
import { longDirection } from "./Directions";
import { fieldsOf, firstLabel, labelOf, type Fields } from "./Fields";
import { entriesOf } from "../utils/Untrusted";

export const MSDP_ROOM = "ROOM";

const ID_KEYS = ["vnum", "num", "id", "identifier"];
const AREA_KEYS = ["area", "zone"];
const DIRECTION_KEYS = ["direction", "dir", "name"];

/** Games give a negative id to a room that they don't want mapped, such as a maze's. */
const mappable = (id: string): string | null => id === "" || Number(id) < 0 ? null : id;

function exitEntries(exits: Json | undefined): [Json, Json][] {
	if (Array.isArray(exits)) {
		return exits.map(exit => isJsonObject(exit) ? [firstLabel(fieldsOf(exit), DIRECTION_KEYS), exit] : [exit, null]);
	}
	return isJsonObject(exits) ? entriesOf(exits) : [];
}

function readExits(exits: Json | undefined): RoomReport["exits"] {
	const targets = new Map<string, string | null>();
	for (const [word, target] of exitEntries(exits)) {
		targets.set(longDirection(labelOf(word)), mappable(isJsonObject(target) ? firstLabel(fieldsOf(target), ID_KEYS) : labelOf(target)));
	}
	targets.delete("");
	return Array.from(targets, ([direction, toRoomId]) => ({ direction, toRoomId }));
}

function readArea(fields: Fields): string {
	const names = AREA_KEYS.map(key => fields.get(key)).map(area => labelOf(isJsonObject(area) ? fieldsOf(area).get("name") : area));
	return names.find(name => name !== "") ?? "";
}

export function readRoom(fields: Fields): RoomReport {
	const id = firstLabel(fields, ID_KEYS);
	const name = labelOf(fields.get("name"));
	// Some servers report an empty room 0 until the character is in the world.
	const isPlaceholder = id === "0" && name === "";
	const exits = fields.get("exits");
	const room = { id: isPlaceholder ? null : mappable(id), name, area: readArea(fields), exits: readExits(exits) };
	// MSDP writes an empty table as empty text.
	return isJsonObject(exits) || Array.isArray(exits) || exits === "" ? room : { ...room, omitsExits: true };
}
