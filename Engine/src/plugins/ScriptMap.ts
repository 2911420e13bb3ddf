import { t } from "@mud-client/locales";
import type { PluginMap } from "@mud-client/scripting/types/PluginMap";
import type { Mapper } from "../mapper/Mapper";

/** What scripts may do with a session's map: read it, and walk it. */
export function scriptMap({ map, walker }: Mapper): PluginMap {
	return {
		isLoading: () => map.isLoading,
		size: () => map.size,
		room: id => map.room(id),
		find: (text, limit) => map.find(text, limit),
		near: (id, cells) => map.near(id, cells),
		route: (fromId, toId) => map.route(fromId, toId)?.flatMap(step => step.commands) ?? null,
		walk(id) {
			const start = walker.walkTo(id);
			return start === "walking" || start === "alreadyThere" ? null : t(`hints:walk.${start}`);
		}
	};
}
