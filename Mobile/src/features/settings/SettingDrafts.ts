import { deviceKey, type Library } from "@mud-client/engine/storage";
import { settingsSchema } from "@mud-client/engine/validation";
import { t } from "@mud-client/locales";

// These settings only take effect when the player has finished typing. Otherwise, typing 50000 scrollback lines would trim it to 500 on the way.
// The text is stored as a draft meanwhile, so it survives the app being closed.

const TYPED_SETTINGS = ["scrollbackLines", "commandSeparator", "defaultKeepaliveSec"] as const;

export type TypedSetting = typeof TYPED_SETTINGS[number];

const draftKey = (name: TypedSetting): string => deviceKey(`settingDraft:${name}`);

export function keepSettingDraft(library: Library, name: TypedSetting, text: string): void {
	library.preferences.set(draftKey(name), text);
}

/** Saves the draft if it is valid. Otherwise keeps it, and returns why it is not. */
export function saveSettingDraft(library: Library, name: TypedSetting): string | null {
	const draft = library.preferences.get(draftKey(name));
	if (draft === undefined) {
		return null;
	}
	const { data, error } = settingsSchema.shape[name].safeParse(draft);
	if (error) {
		return error.issues[0]!.message;
	}
	library.saveSettings({ [name]: data });
	library.preferences.delete(draftKey(name));
	return null;
}

/** Saves or drops the drafts of fields that are no longer shown, and returns a message for each that it dropped. */
export function settleSettingDrafts(library: Library, names: readonly TypedSetting[] = TYPED_SETTINGS): string[] {
	return names.flatMap(name => {
		const reason = saveSettingDraft(library, name);
		library.preferences.delete(draftKey(name));
		return reason === null ? [] : [t("transfer:settingNotSaved", { label: t(`settings:${name}.label`), value: library.settings.get()[name], reason })];
	});
}
