import type { Mapper } from "@mud-client/engine/map";
import type { Room } from "@mud-client/engine/storage";
import { useMemo, useState } from "react";
import { useLive } from "@/hooks/UseLive";
import { nearestRoom } from "./Distance";

/** One level of one area. */
export interface Floor {
	readonly area: string;
	readonly level: number;

	/** The rooms on this level. There is always at least one. */
	readonly rooms: readonly Room[];

	/** The room to centre on. It is the player's room, or on another level the room nearest to that position. */
	readonly focus: Room;

	/** The nearest levels that have rooms. */
	readonly above: number | undefined;
	readonly below: number | undefined;
}

/** Without a `level`, the view shows the player's last level if they were in this area, and otherwise the ground level. */
export interface FloorChoice {
	readonly area: string;
	readonly level?: number;
}

/** An area's rooms by level, lowest first. */
function levelsOf(rooms: readonly Room[]): Map<number, Room[]> {
	const levels = new Map([...new Set(rooms.map(room => room.z))].sort((a, b) => a - b).map(level => [level, [] as Room[]]));
	rooms.forEach(room => levels.get(room.z)!.push(room));
	return levels;
}

function floorOf(roomsByLevel: ReadonlyMap<number, readonly Room[]>, chosenLevel: number | undefined, lastRoom: Room | undefined): Floor | null {
	const levels = [...roomsByLevel.keys()];
	const first = (roomsByLevel.get(0) ?? roomsByLevel.get(levels[0] ?? 0))?.[0];
	if (!first) {
		return null;
	}
	const origin = lastRoom?.area === first.area && roomsByLevel.has(lastRoom.z) ? lastRoom : first;
	const level = chosenLevel !== undefined && roomsByLevel.has(chosenLevel) ? chosenLevel : origin.z;
	const rooms = roomsByLevel.get(level)!;
	const focus = origin.z === level ? origin : nearestRoom(rooms, origin);
	return { area: first.area, level, rooms, focus, above: levels[levels.indexOf(level) + 1], below: levels[levels.indexOf(level) - 1] };
}

/**
 * Returns the floor to show (null while the map is empty) and a function that chooses another floor.
 * Choosing null makes the view follow the player again. While `movingRoom` is set, the view follows that room instead.
 */
export function useFloor({ map, position }: Mapper, movingRoom: Room | undefined): [Floor | null, (choice: FloorChoice | null) => void] {
	const { areas } = useLive(map.overview);
	const { roomId } = useLive(position);
	const [choice, choose] = useState<FloorChoice | null>(null);
	const lastRoom = movingRoom ?? (roomId === null ? undefined : map.room(roomId));
	const chosen = !movingRoom && choice && areas.includes(choice.area) ? choice : null;
	const area = chosen?.area ?? lastRoom?.area ?? areas[0] ?? "";

	// `areas` is a new array after every change to the map, so this is recomputed then, but not when the player steps between known rooms.
	const roomsByLevel = useMemo(() => levelsOf(areas.length > 0 ? map.roomsIn(area) : []), [map, areas, area]);
	return [useMemo(() => floorOf(roomsByLevel, chosen?.level, lastRoom), [roomsByLevel, chosen, lastRoom]), choose];
}
