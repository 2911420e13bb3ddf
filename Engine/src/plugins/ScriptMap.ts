import { t } from "@mud-client/locales";
import type { PluginMap } from "@mud-client/scripting/types/PluginMap";
import type { Mapper } from "../mapper/Mapper";

/** What scripts may do with a session's map: read it, and walk it. */
export function scriptMap(mapper: Pick<Mapper, "map" | "walkTo">): PluginMap {
	return {
		size: () => mapper.map.rooms().length,
		room: id => mapper.map.room(id),
		find: (text, limit) => mapper.map.rooms().filter(room => `${room.name}\n${room.note ?? ""}`.toLowerCase().includes(text.toLowerCase())).slice(0, limit),
		near(id, cells) {
			const centre = mapper.map.room(id);
			return centre
				? mapper.map.roomsIn(centre.area).filter(({ x, y, z }) => z === centre.z && Math.max(Math.abs(x - centre.x), Math.abs(y - centre.y)) <= cells)
				: [];
		},
		route: (fromId, toId) => mapper.map.route(fromId, toId)?.map(step => step.direction) ?? null,
		walk(id) {
			const start = mapper.walkTo(id);
			return start === "walking" || start === "alreadyThere" ? null : t(`hints:walk.${start}`);
		}
	};
}
