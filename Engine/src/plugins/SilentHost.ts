import { t } from "@mud-client/locales";
import type { Json } from "@mud-client/protocol/types/Json";
import type { PluginFailure } from "@mud-client/scripting/types/PluginFailure";
import type { PluginHost, VariableScope } from "@mud-client/scripting/types/PluginHost";
import { compileRegex } from "../patterns/Patterns";
import { SavedMap } from "../storage/SavedMap";
import type { Clock } from "../types/Platform";
import type { Plugin } from "../types/Records";
import { VariableStore } from "../variables/VariableStore";
import { settingsOn } from "./PluginScope";

/** Stands in for a session that never connects and keeps nothing, so that a plugin's load errors show with no session open. */
export function silentHost(clock: Clock, plugin: Plugin, failed: (failure: PluginFailure) => void): Omit<PluginHost, "scheduler" | "busyChanged"> {
	const ignore = (): void => undefined;
	const refuse = (): string => t("status:refusal.notConnected");
	const variables = new VariableStore(new SavedMap<Json>());
	const keyOf = (name: string, scope: VariableScope): string => `${scope === "plugin" ? "private" : "shared"}:${name}`;
	return {
		failed,
		compileRegex,
		now: () => clock.now(),
		session: () => ({ name: t("status:trial.name"), host: "", port: 0, character: null, connected: false }),
		settings: () => settingsOn(plugin, ""),
		map: { isLoading: () => false, size: () => 0, room: () => undefined, find: () => [], near: () => [], route: () => null, walk: refuse },
		sentCommandCount: () => 0,
		waitingReports: () => 0,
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
		print: ignore,
		getVariable: (name, scope) => variables.values.get(keyOf(name, scope)),
		setVariable: (name, value, scope) => variables.set(keyOf(name, scope), value),
		watchLines: () => ignore,
		watchMessages: () => ignore,
		lastMessages: () => [],
		startTimer: () => ignore,
		widgetChanged: ignore,
		widgetRemoved: ignore
	};
}
