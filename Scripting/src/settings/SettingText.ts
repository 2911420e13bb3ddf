import { CALL_LIMITS } from "../api/Limits";
import type { SettingType, SettingValue } from "../types/Settings";
import { toHex } from "../utils/Colour";

const BOOLEANS = new Map([["true", true], ["false", false]]);

const READERS: Record<SettingType, (text: string) => SettingValue | undefined> = {
	text: text => text,
	number: text => text.trim() !== "" && Number.isFinite(Number(text)) ? Number(text) : undefined,
	boolean: text => BOOLEANS.get(text.trim().toLowerCase()),
	colour: text => toHex(text.trim()) === null ? undefined : text.trim(),
	list: text => text.split(",").map(item => item.trim()).filter(item => item !== "")
};

/** Parses a setting's value as it is written in a header, a feed or the form. Returns undefined if the text is not of that type, or is too long. */
export function readSettingText(type: SettingType, text: string): SettingValue | undefined {
	return text.length > CALL_LIMITS.settingCharacters ? undefined : READERS[type](text);
}

export function settingText(value: SettingValue): string {
	return typeof value === "object" ? value.join(", ") : String(value);
}
