import type { GameMap } from "@mud-client/engine/map";
import type { Room } from "@mud-client/engine/storage";
import { t } from "@mud-client/locales";

export const areaName = (area: string): string => area || t("map:unnamedArea");

export const roomName = (room: Room): string => room.name || t("map:unnamedRoom", { id: room.id });

export const placeName = (area: string, level: number): string => t("map:place", { area: areaName(area), level });

export function describeExits(room: Room, map: GameMap): string {
	const exits = room.exits.map(({ direction, toRoomId }) => {
		const target = toRoomId === null ? undefined : map.room(toRoomId);
		return target ? t("map:room.exitTo", { direction, room: roomName(target) }) : direction;
	});
	return exits.length > 0 ? t("map:room.exits", { exits: exits.join(" · ") }) : t("map:room.noExits");
}
