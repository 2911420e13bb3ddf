import type { JsonObject } from "@mud-client/protocol/types/Json";
import { Arguments } from "../arguments/Arguments";
import { aNumber, aText, Complaint, type Check } from "../arguments/Checks";
import { STEP_COSTS, stepsToCopy } from "../plugin/Costs";
import type { Runtime } from "../plugin/Runtime";
import { ScriptError } from "../sandbox/Errors";
import { type HostFunction, type LuaInput, LuaTable } from "../sandbox/values/Values";
import type { Work } from "../sandbox/vm/Resumable";
import type { MappedRoom, MapSearch, PluginMap } from "../types/PluginMap";
import { CALL_LIMITS } from "./Limits";
import { chargeSends } from "./Reports";
import { roomValue } from "./RoomValue";

type MapMethod = (map: PluginMap, args: Arguments, runtime: Runtime) => Work<readonly LuaInput[]>;

const aDistance: Check<number> = (value, sandbox) => {
	const cells = aNumber(value, sandbox);
	return typeof cells !== "number" || (cells >= 0 && cells <= CALL_LIMITS.nearCells) ? cells : new Complaint(`0 to ${CALL_LIMITS.nearCells} cells expected`);
};

function mappedRoomValue(room: MappedRoom): JsonObject {
	const { x, y, z, note } = room;
	return { ...roomValue(room), x, y, z, note };
}

/** Runs a search as pausable work, and charges for the rooms that it looks at. */
function* searching<Result>(runtime: Runtime, search: MapSearch<Result>): Work<Result> {
	for (;;) {
		const step = chargeSends(runtime, () => search.next());
		if (step.done) {
			return step.value;
		}
		runtime.sandbox.spend(step.value * STEP_COSTS.searchedRoom);
		yield;
	}
}

const MAP_METHODS: Readonly<Record<string, MapMethod>> = {
	* room(map, args, { sandbox }) {
		const room = map.room(args.required(1, aText));
		return map.isLoading() ? [undefined, "loading"] : [room && (yield* sandbox.copyingIn(mappedRoomValue(room)))];
	},
	* find(map, args, runtime) {
		const text = args.required(1, aText);
		runtime.sandbox.spend(stepsToCopy(text));
		const rooms = yield* searching(runtime, map.find(text, CALL_LIMITS.foundRooms));
		return [yield* runtime.sandbox.copyingIn(rooms.map(mappedRoomValue))];
	},
	* near(map, args, { sandbox }) {
		const id = args.required(1, aText);
		const cells = Math.floor(args.required(2, aDistance));
		sandbox.spend((2 * cells + 1) ** 2 * STEP_COSTS.searchedRoom);
		return [yield* sandbox.copyingIn(map.near(id, cells).map(mappedRoomValue))];
	},
	* route(map, args, runtime) {
		const commands = yield* searching(runtime, map.route(args.required(1, aText), args.required(2, aText)));
		return [commands && (yield* runtime.sandbox.copyingIn(commands))];
	},
	* walk(map, args, runtime) {
		const refusal = yield* searching(runtime, map.walk(args.required(1, aText)));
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
		sandbox.spend(STEP_COSTS.clientValue);
		return method(runtime.script.host.map, new Arguments(name, values.slice(1), sandbox), runtime);
	}]));
}
