import { t } from "@mud-client/locales";
import type { Json } from "@mud-client/protocol/types/Json";
import type { PluginHost, VariableScope } from "@mud-client/scripting/types/PluginHost";
import type { MapSearch, PluginMap } from "@mud-client/scripting/types/PluginMap";
import { compileRegex } from "../patterns/Patterns";
import { SavedMap } from "../storage/SavedMap";
import type { Plugin, Profile } from "../types/Records";
import { VariableStore } from "../variables/VariableStore";
import { settingsOn } from "./PluginScope";

/** The saved data of one server, which is all that a plugin can read before connecting. */
export interface Setup {
	readonly profile: Pick<Profile, "id" | "name" | "host" | "port" | "characterName">;
	readonly variables: Iterable<[string, Json]>;
	readonly pluginVariables: Iterable<[string, Json]>;
}

type Outside = Pick<PluginHost, "scheduler" | "now" | "print" | "busyChanged" | "failed">;

const ignore = (): void => undefined;
const refuse = (): string => t("status:refusal.notConnected");

function* searchGiving<Result>(result: Result): MapSearch<Result> {
	yield 0;
	return result;
}

const EMPTY_MAP: PluginMap = {
	isLoading: () => false,
	room: () => undefined,
	find: () => searchGiving([]),
	near: () => [],
	route: () => searchGiving(null),
	walk: () => searchGiving(refuse())
};

/**
 * A host for test-loading a plugin. It never connects, and it works on copies of the saved variables.
 * `consulted` is called whenever the plugin reads something that differs between servers.
 */
export function silentHost(plugin: Plugin, { profile, variables, pluginVariables }: Setup, outside: Outside, consulted: () => void): PluginHost {
	const shared = new VariableStore(new SavedMap(new Map(variables)));
	const own = new VariableStore(new SavedMap(new Map(pluginVariables)));
	const storeOf = (scope: VariableScope): VariableStore => scope === "plugin" ? own : shared;
	const noted = <Value>(value: Value): Value => {
		consulted();
		return value;
	};
	const { id, name, host, port, characterName } = profile;
	const settings = settingsOn(plugin, id);
	return {
		...outside,
		compileRegex,
		session: () => noted({ name, host, port, character: characterName ?? t("hints:standInCharacter"), connected: false }),
		settings: () => settings.fault ? settings : noted(settings),
		getVariable: (variable, scope) => noted(storeOf(scope).values.get(variable)),
		setVariable: (variable, value, scope) => storeOf(scope).set(variable, value),
		map: EMPTY_MAP,
		sentCommandCount: () => 0,
		reportVitals: ignore,
		reportRoom: ignore,
		reportEvent: ignore,
		fillInput: ignore,
		notify: ignore,
		serverEventCount: () => 0,
		sendCommand: () => ({ count: 0, refusal: refuse() }),
		sendGmcp: refuse,
		sendMsdp: refuse,
		echo: ignore,
		postChat: ignore,
		watchLines: () => ignore,
		watchMessages: () => ignore,
		lastMessages: () => [],
		startTimer: () => ignore,
		widgetChanged: ignore,
		widgetRemoved: ignore
	};
}
