export const SETTING_TYPES = ["text", "number", "boolean", "colour", "list"] as const;

export type SettingType = typeof SETTING_TYPES[number];

export type SettingValue = string | number | boolean | readonly string[];

export type SettingValues = Readonly<Record<string, SettingValue>>;

/** One `-- setting:` line. */
export interface Setting {
	readonly name: string;
	readonly type: SettingType;
	readonly label: string;
	readonly initial: SettingValue;
}

export interface DeclaredSettings {
	/** The settings that are well formed. */
	readonly settings: readonly Setting[];

	/** The first malformed `-- setting:` line, if any. */
	readonly fault: { readonly line: number; readonly message: string } | null;
}
