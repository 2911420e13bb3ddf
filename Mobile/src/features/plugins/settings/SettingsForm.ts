import { straighten } from "@mud-client/engine/client";
import { appliesTo, type Plugin } from "@mud-client/engine/storage";
import { readDecimal } from "@mud-client/engine/utils";
import { decimalFault } from "@mud-client/engine/validation";
import { t } from "@mud-client/locales";
import { CALL_LIMITS } from "@mud-client/scripting/api/Limits";
import { settingValues } from "@mud-client/scripting/settings/Settings";
import { readSettingText, settingText } from "@mud-client/scripting/settings/SettingText";
import type { Setting, SettingValue, SettingValues } from "@mud-client/scripting/types/Settings";
import { z } from "zod";

/** What a field holds: a switch's state, or text as it was typed. */
type Entry = string | boolean;

/** Entries are indexed by position, because a setting's name, such as `constructor`, could clash with the form library. */
export interface SettingsEntries {
	everywhere: boolean;
	servers: { profileId: string; runs: boolean; entries: Entry[] }[];
}

export function entriesOf(settings: readonly Setting[], chosen?: SettingValues): Entry[] {
	return Object.values(settingValues(settings, chosen)).map(value => typeof value === "boolean" ? value : settingText(value));
}

export function formOf(plugin: Plugin, settings: readonly Setting[], profileIds: readonly string[]): SettingsEntries {
	return {
		everywhere: plugin.profileIds === undefined,
		servers: profileIds.map(profileId => ({ profileId, runs: appliesTo(plugin, profileId), entries: entriesOf(settings, plugin.settings?.[profileId]) }))
	};
}

/** Smart punctuation is undone, because settings are mostly matched against the game's text or sent to the game. */
function readEntry({ type, initial }: Setting, entry: Entry): SettingValue | undefined {
	const text = String(entry);
	if (text === settingText(initial)) {
		return initial;
	}
	return readSettingText(type, type === "number" ? String(readDecimal(text)) : straighten(text));
}

export function settingsSchema(settings: readonly Setting[]): z.ZodType<SettingsEntries, SettingsEntries> {
	const entries = z.array(z.union([z.string(), z.boolean()])).superRefine((typed, context) => settings.forEach((setting, index) => {
		if (readEntry(setting, typed[index]!) === undefined) {
			const message = t(`plugins:settings.invalid.${setting.type}`, { limit: CALL_LIMITS.settingCharacters });
			context.addIssue({ code: "custom", path: [index], message: setting.type === "number" ? decimalFault(String(typed[index]), message) : message });
		}
	}));
	return z.object({ everywhere: z.boolean(), servers: z.array(z.object({ profileId: z.string(), runs: z.boolean(), entries })) });
}

/** Only what differs from a default is stored, so that a later version's better default reaches the player. */
function changedValues(settings: readonly Setting[], entries: readonly Entry[]): SettingValues {
	return Object.fromEntries(settings.flatMap((setting, index) => {
		const value = readEntry(setting, entries[index]!)!;
		return settingText(value) === settingText(setting.initial) ? [] : [[setting.name, value]];
	}));
}

/** Builds the record to save for a valid form. Values of settings that the source no longer declares are kept. */
export function withForm(plugin: Plugin, settings: readonly Setting[], { everywhere, servers }: SettingsEntries): Plugin {
	const undeclared = (profileId: string): SettingValues =>
		Object.fromEntries(Object.entries(plugin.settings?.[profileId] ?? {}).filter(([name]) => !settings.some(setting => setting.name === name)));
	return {
		...plugin,
		profileIds: everywhere ? undefined : servers.filter(server => server.runs).map(server => server.profileId),
		settings: Object.fromEntries(servers.map(({ profileId, entries }) => [profileId, { ...undeclared(profileId), ...changedValues(settings, entries) }]))
	};
}
