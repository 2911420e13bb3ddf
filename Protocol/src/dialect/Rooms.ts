import type { RoomReport } from "../types/GameData";
import { isJsonObject, type Json } from "../types/Json";
import { longDirection } from "./Directions";
import { fieldsOf, firstLabel, labelOf, type Fields } from "./Fields";
import { entriesOf } from "../utils/Untrusted";

export const MSDP_ROOM = "ROOM";

const ID_KEYS = ["vnum", "num", "id", "identifier"];
const AREA_KEYS = ["area", "zone"];

/** Games give a negative id to a room that they don't want mapped, such as a maze's. */
const mappable = (id: string): string | null => id === "" || Number(id) < 0 ? null : id;

function exitEntries(exits: Json | undefined): [Json, Json][] {
	if (Array.isArray(exits)) {
		return exits.map(word => [word, null]);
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

export function readRoom(fields: Fields): RoomReport {
	const id = firstLabel(fields, ID_KEYS);
	const name = labelOf(fields.get("name"));
	// Some servers report an empty room 0 until the character is in the world.
	const isPlaceholder = id === "0" && name === "";
	const exits = fields.get("exits");
	const room = { id: isPlaceholder ? null : mappable(id), name, area: firstLabel(fields, AREA_KEYS), exits: readExits(exits) };
	// MSDP writes an empty table as empty text.
	return isJsonObject(exits) || Array.isArray(exits) || exits === "" ? room : { ...room, omitsExits: true };
}
