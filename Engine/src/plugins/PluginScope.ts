import { readSettings, settingValues } from "@mud-client/scripting/settings/Settings";
import type { PluginSettings } from "@mud-client/scripting/types/PluginHost";
import type { Plugin } from "../types/Records";

export function appliesTo({ profileIds }: Plugin, profileId: string): boolean {
	return profileIds?.includes(profileId) ?? true;
}

export function runsOn(plugin: Plugin | undefined, profileId: string): boolean {
	return plugin !== undefined && plugin.enabled && appliesTo(plugin, profileId);
}

export function settingsOn({ source, settings: chosen }: Plugin, profileId: string): PluginSettings {
	const { settings, fault } = readSettings(source);
	return { values: settingValues(settings, chosen?.[profileId]), fault };
}
