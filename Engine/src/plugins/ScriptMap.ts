import { t } from "@mud-client/locales";
import type { MapSearch, PluginMap } from "@mud-client/scripting/types/PluginMap";
import { ROOMS_PER_SLICE } from "../mapper/Limits";
import type { Mapper } from "../mapper/Mapper";
import type { RouteStep } from "../mapper/RouteFinder";

function* listingCommands(steps: readonly RouteStep[]): MapSearch<string[]> {
	const commands: string[] = [];
	for (let start = 0; start < steps.length; start += ROOMS_PER_SLICE) {
		const slice = steps.slice(start, start + ROOMS_PER_SLICE);
		slice.forEach(step => commands.push(...step.commands));
		yield slice.length;
	}
	return commands;
}

/** What scripts may do with a session's map: read it, and walk it. */
export function scriptMap({ map, walker }: Mapper): PluginMap {
	return {
		isLoading: () => map.isLoading,
		room: id => map.room(id),
		find: (text, limit) => map.finding(text, limit),
		near: (id, cells) => map.near(id, cells),
		* route(fromId, toId) {
			const steps = yield* map.routing(fromId, toId);
			return steps && (yield* listingCommands(steps));
		},
		* walk(id) {
			const start = yield* walker.settingOff(id);
			return start === "walking" || start === "alreadyThere" ? null : t(`hints:walk.${start}`);
		}
	};
}
