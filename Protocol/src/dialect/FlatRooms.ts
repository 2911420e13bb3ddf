import type { RoomReport } from "../types/GameData";
import { isJsonObject, type Json, toNumber } from "../types/Json";
import { entriesOf } from "../utils/Untrusted";
import { readRoom } from "./Rooms";

const ID = "ROOM_VNUM";

/** Each variable's key in a room's table. The id is last, for servers that answer in the order they were asked. */
const KEYS = new Map([["AREA_NAME", "area"], ["ROOM_EXITS", "exits"], ["ROOM_NAME", "name"], [ID, "vnum"]]);

export const FLAT_ROOM_VARIABLES = [...KEYS.keys()];

/** Games fill this in as a table of room numbers, a table of door states or a list of words. */
function tidyExits(exits: Json): Json {
	if (isJsonObject(exits)) {
		return entriesOf(exits).map(([direction, target]) => ({ direction, id: toNumber(target) }));
	}
	return typeof exits === "string" ? exits.split(/[\s,]+/) : exits;
}

/**
 * Builds a room from the variables of KaVir's MSDP snippet, which arrive one per frame and only when they change.
 * Each server sends them in a fixed order. A field sent before the room's id waits for that id, and a field sent after it updates the room.
 */
export class FlatRooms {
	private readonly fields = new Map<string, Json>();
	private readonly completesRoom = new Set([ID]);

	read(variables: ReadonlyMap<string, Json>): RoomReport | undefined {
		const hadId = this.fields.has("vnum");
		let complete = false;
		KEYS.forEach((key, name) => {
			const value = variables.get(name);
			if (value === undefined) {
				return;
			}
			if (hadId && !this.fields.has(key) && !variables.has(ID)) {
				this.completesRoom.add(name);
			}
			this.fields.set(key, key === "exits" ? tidyExits(value) : value);
			complete ||= this.completesRoom.has(name);
		});
		// Many games have the snippet and never set its rooms, which leaves the id at 0.
		return complete && toNumber(this.fields.get("vnum")) !== 0 ? readRoom(this.fields) : undefined;
	}
}
