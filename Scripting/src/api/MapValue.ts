import type { Json } from "@mud-client/protocol/types/Json";
import { Arguments } from "../arguments/Arguments";
import { aNumber, aText, Complaint, type Check } from "../arguments/Checks";
import { STEP_COSTS, stepsToCopy, stepsToCopyTables } from "../plugin/Costs";
import type { Runtime } from "../plugin/Runtime";
import { ScriptError } from "../sandbox/Errors";
import { type HostFunction, type LuaInput, LuaTable } from "../sandbox/values/Values";
import type { MappedRoom, PluginMap } from "../types/PluginMap";
import { CALL_LIMITS } from "./Limits";
import { chargeSends } from "./Reports";
import { roomValue } from "./RoomValue";

type MapMethod = (map: PluginMap, args: Arguments, runtime: Runtime) => readonly (Json | undefined)[];

const aDistance: Check<number> = (value, sandbox) => {
	const cells = aNumber(value, sandbox);
	return typeof cells !== "number" || (cells >= 0 && cells <= CALL_LIMITS.nearCells) ? cells : new Complaint(`0 to ${CALL_LIMITS.nearCells} cells expected`);
};

function mappedRoomValue(room: MappedRoom): Json {
	const { x, y, z, note } = room;
	return { ...roomValue(room), x, y, z, note };
}

/** A search is charged for every room, because it may visit them all. */
function chargeSearch(map: PluginMap, { sandbox }: Runtime): void {
	sandbox.spend(map.size() * STEP_COSTS.searchedRoom);
}

const MAP_METHODS: Readonly<Record<string, MapMethod>> = {
	room(map, args) {
		const room = map.room(args.required(1, aText));
		return map.isLoading() ? [undefined, "loading"] : [room && mappedRoomValue(room)];
	},
	find(map, args, runtime) {
		const text = args.required(1, aText);
		runtime.sandbox.spend(stepsToCopy(text));
		chargeSearch(map, runtime);
		return [map.find(text, CALL_LIMITS.foundRooms).map(mappedRoomValue)];
	},
	near(map, args, { sandbox }) {
		const id = args.required(1, aText);
		const cells = Math.floor(args.required(2, aDistance));
		sandbox.spend((2 * cells + 1) ** 2 * STEP_COSTS.searchedRoom);
		return [map.near(id, cells).map(mappedRoomValue)];
	},
	route(map, args, runtime) {
		const fromId = args.required(1, aText);
		const toId = args.required(2, aText);
		chargeSearch(map, runtime);
		return [map.route(fromId, toId)?.slice()];
	},
	walk(map, args, runtime) {
		const id = args.required(1, aText);
		chargeSearch(map, runtime);
		const refusal = chargeSends(runtime, () => map.walk(id));
		return refusal === null ? [true] : [undefined, refusal];
	}
};

/** What `getVar("$map")` gives. Its methods read the map as it is when they are called. */
export function mapValue(runtime: Runtime): LuaInput {
	const { sandbox } = runtime;
	return Object.fromEntries(Object.entries(MAP_METHODS).map(([name, method]): [string, HostFunction] => [name, values => {
		if (!(values[0] instanceof LuaTable)) {
			throw new ScriptError(`call '${name}' with a colon, as in map:${name}(...)`);
		}
		const results = method(runtime.script.host.map, new Arguments(name, values.slice(1), sandbox), runtime);
		sandbox.spend(STEP_COSTS.clientValue + stepsToCopyTables(results[0]));
		return results;
	}]));
}
