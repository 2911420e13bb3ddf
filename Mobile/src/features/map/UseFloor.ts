import type { Mapper } from "@mud-client/engine/mapper/Mapper";
import type { Room } from "@mud-client/engine/types/Records";
import { useMemo, useState } from "react";
import { useLive } from "@/hooks/UseLive";
import { nearestRoom } from "./Distance";

/** One level of one area. */
export interface Floor {
	readonly area: string;
	readonly level: number;

	/** Never empty. */
	readonly rooms: readonly Room[];

	/** The room to centre on: the player's, or else the one nearest to it. */
	readonly focus: Room;

	/** The nearest levels that have rooms. */
	readonly above: number | undefined;
	readonly below: number | undefined;
}

/** An area with no level means the level that the player was last on, or its first. */
export interface FloorChoice {
	readonly area: string;
	readonly level?: number;
}

function floorOf(areaRooms: readonly Room[], chosenLevel: number | undefined, lastRoom: Room | undefined): Floor | null {
	const origin = lastRoom?.area === areaRooms[0]?.area ? lastRoom : areaRooms[0];
	if (!origin) {
		return null;
	}
	const levels = [...new Set(areaRooms.map(room => room.z))].sort((a, b) => a - b);
	const level = chosenLevel !== undefined && levels.includes(chosenLevel) ? chosenLevel : origin.z;
	const rooms = areaRooms.filter(room => room.z === level);
	const focus = nearestRoom(rooms, origin);
	return { area: origin.area, level, rooms, focus, above: levels[levels.indexOf(level) + 1], below: levels[levels.indexOf(level) - 1] };
}

/** The floor on show, which is null while the map is empty. It is the player's until another is chosen, and again after null is. */
export function useFloor(mapper: Mapper): [Floor | null, (choice: FloorChoice | null) => void] {
	const { map } = mapper;
	const { areas } = useLive(map.overview);
	const { roomId } = useLive(mapper.position);
	const [choice, choose] = useState<FloorChoice | null>(null);
	const floor = useMemo(() => {
		const lastRoom = roomId === null ? undefined : map.room(roomId);
		const chosen = choice && areas.includes(choice.area) ? choice : null;
		return floorOf(map.roomsIn(chosen?.area ?? lastRoom?.area ?? areas[0] ?? ""), chosen?.level, lastRoom);
	}, [map, areas, roomId, choice]);
	return [floor, choose];
}
