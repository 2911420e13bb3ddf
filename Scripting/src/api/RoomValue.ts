import type { RoomReport } from "@mud-client/protocol/types/GameData";
import type { JsonObject } from "@mud-client/protocol/types/Json";

/** A room in the shape of `$room`. */
export function roomValue({ id, name, area, exits }: RoomReport): JsonObject {
	return { id, name, area, exits: Object.fromEntries(exits.map(exit => [exit.direction, exit.toRoomId ?? true])) };
}
