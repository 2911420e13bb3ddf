import { toSeconds } from "@mud-client/protocol/utils/Time";
import type { Runtime } from "../plugin/Runtime";
import { ScriptError } from "../sandbox/Errors";
import type { LuaInput } from "../sandbox/values/Values";
import type { PluginHost } from "../types/PluginHost";
import { mapValue } from "./MapValue";
import { EVENT_PREFIX } from "./Reports";

export const CLIENT_PREFIX = "$";

/** The names of the messages that the client itself sends to `onGMCP` handlers. */
export const CLIENT_MESSAGES = ["$vitals", "$room", "$chat", "$connect", "$disconnect", EVENT_PREFIX];

function localDate(host: PluginHost): LuaInput {
	const date = new Date(host.now());
	return {
		year: date.getFullYear(),
		month: date.getMonth() + 1,
		day: date.getDate(),
		hour: date.getHours(),
		min: date.getMinutes(),
		sec: date.getSeconds(),
		wday: date.getDay() + 1
	};
}

function settingsOf(host: PluginHost): LuaInput {
	const { values, fault } = host.settings();
	if (fault) {
		throw new ScriptError(`bad setting on line ${fault.line} (${fault.message})`);
	}
	return values;
}

/** The built-in variables that `getVar` can read. */
export const CLIENT_VARIABLES = new Map<string, (host: PluginHost, runtime: Runtime) => LuaInput>([
	["$now", host => toSeconds(host.now())],
	["$date", localDate],
	["$session", host => ({ ...host.session() })],
	["$vitals", host => host.lastMessages("$vitals")[0]?.data],
	["$room", host => host.lastMessages("$room")[0]?.data],
	["$map", (_host, runtime) => mapValue(runtime)],
	["$settings", settingsOf]
]);
