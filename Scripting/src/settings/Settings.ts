import { t } from "@mud-client/locales";
import { CALL_LIMITS } from "../api/Limits";
import { headerLines } from "../plugin/PluginSource";
import { type DeclaredSettings, type Setting, SETTING_TYPES, type SettingValues } from "../types/Settings";
import { shorten } from "../utils/Shorten";
import { readSettingText, settingText } from "./SettingText";

const MAX_LABEL_LENGTH = 200;

/** A name, a type, a default that is one word or is quoted, and the rest as the label. */
const DECLARATION = /^([a-z]\w{0,63})\s+(\w{1,64})\s+(?:"([^"]*)"|'([^']*)'|([^\s"']\S*))(?:\s+(\S.*))?$/i;

/** Parses one `-- setting:` line. Returns the reason as a string if it is malformed or repeats an earlier name. */
function readDeclaration(text: string, earlier: readonly Setting[]): Setting | string {
	const [, name, typeName, doubleQuoted, singleQuoted, word, label] = DECLARATION.exec(text) ?? [];
	if (name === undefined) {
		return t("hints:setting.usage");
	}
	const type = SETTING_TYPES.find(known => known === typeName);
	if (type === undefined) {
		return t("hints:setting.type", { type: typeName, types: SETTING_TYPES.join(", ") });
	}
	const initial = readSettingText(type, doubleQuoted ?? singleQuoted ?? word!);
	if (initial === undefined) {
		return t("hints:setting.initial", { name, type, limit: CALL_LIMITS.settingCharacters });
	}
	if (earlier.some(other => other.name === name)) {
		return t("hints:setting.twice", { name });
	}
	if (earlier.length === CALL_LIMITS.settings) {
		return t("hints:setting.tooMany", { limit: CALL_LIMITS.settings });
	}
	return { name, type, initial, label: shorten(label ?? name, MAX_LABEL_LENGTH) };
}

export function readSettings(source: string): DeclaredSettings {
	const settings: Setting[] = [];
	let fault: DeclaredSettings["fault"] = null;
	for (const { line, value } of headerLines(source).filter(({ key }) => key === "setting")) {
		const setting = readDeclaration(value, settings);
		if (typeof setting === "string") {
			fault ??= { line, message: setting };
		}
		else {
			settings.push(setting);
		}
	}
	return { settings, fault };
}

/** Merges the player's values with the defaults. Each value is parsed again, because an edit to the plugin may have changed the setting's type. */
export function settingValues(settings: readonly Setting[], chosen: SettingValues = {}): SettingValues {
	return Object.fromEntries(settings.map(({ name, type, initial }) => {
		const value = Object.hasOwn(chosen, name) ? readSettingText(type, settingText(chosen[name]!)) : undefined;
		return [name, value ?? initial];
	}));
}
