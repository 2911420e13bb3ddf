import { t } from "@mud-client/locales";
import { fieldsOf, labelOf } from "@mud-client/protocol/dialect/Fields";
import { readRoom } from "@mud-client/protocol/dialect/Rooms";
import { readGmcpBody } from "@mud-client/protocol/gmcp/GmcpCodec";
import type { RoomReport } from "@mud-client/protocol/types/GameData";
import { isJsonObject, type Json } from "@mud-client/protocol/types/Json";
import { readSettingText } from "@mud-client/scripting/settings/SettingText";
import type { Setting, SettingValue } from "@mud-client/scripting/types/Settings";
import type { Client } from "../client/Client";
import { MIN_WEIGHT } from "../mapper/Limits";
import { unsavedProfile } from "../storage/UnsavedProfile";
import type { Plugin, Profile } from "../types/Records";

/** A feed step that sets up state before the plugin loads, wherever it appears in the feed. */
export type SceneStep
	= | { readonly kind: "setting"; readonly name: string; readonly value: SettingValue }
		| { readonly kind: "var"; readonly name: string; readonly value: Json }
		| { readonly kind: "character"; readonly name: string | null }
		| { readonly kind: "map"; readonly room: RoomReport; readonly note: string | null };

/** Returns the reason as a string if the plugin has no such setting, or the text is not a valid value for it. */
export function readSettingStep(name: string, text: string, declared: readonly Setting[]): SceneStep | string {
	const setting = declared.find(other => other.name === name);
	if (!setting) {
		return t("status:trial.noSetting", { name });
	}
	const value = readSettingText(setting.type, text.replace(/^(["'])(.*)\1$/, "$2"));
	return value === undefined ? t("status:trial.badSetting", { name, type: setting.type }) : { kind: "setting", name, value };
}

export function readMapStep(text: string): SceneStep | string {
	const data = readGmcpBody(text);
	const fields = fieldsOf(isJsonObject(data) ? data : {});
	const room = readRoom(fields);
	return room.id === null ? t("status:trial.mapUsage") : { kind: "map", room, note: labelOf(fields.get("note")) || null };
}

/** Installs the plugin, and returns the profile to play it on. */
export async function setScene(client: Client, plugin: Plugin, steps: readonly { kind: string }[]): Promise<Profile> {
	let profile = unsavedProfile({ name: t("status:trial.name"), host: "localhost", port: 4000, encoding: "utf-8" });
	const profileId = profile.id;
	const map = await client.loadedMap(profileId);
	const settings = new Map<string, SettingValue>();
	for (const step of steps as readonly SceneStep[]) {
		if (step.kind === "setting") {
			settings.set(step.name, step.value);
		}
		else if (step.kind === "var") {
			await client.saveVariable(profileId, step.name, step.value);
		}
		else if (step.kind === "character") {
			profile = { ...profile, characterName: step.name };
		}
		else if (step.kind === "map") {
			map.record(step.room, null);
			map.edit(step.room.id!, { note: step.note, weight: MIN_WEIGHT });
		}
	}
	client.library.plugins.save({ ...plugin, settings: { [profileId]: Object.fromEntries(settings) } });
	return profile;
}
