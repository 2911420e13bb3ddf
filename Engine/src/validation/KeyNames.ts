const MODIFIERS = ["Ctrl", "Alt", "Shift"] as const;
const KEY = /^(f[1-9]|f1[0-2]|numpad[\d/*.+-]|[a-z\d])$/;
const PREFIX = /^(?:(?:ctrl|alt|shift)\+)*/;

/** Shortcuts that are needed for editing and search, or that browsers reserve. */
const TAKEN = /^Ctrl\+(Shift\+)?[ACFNTVWXYZ]$/;

/** Normalises a key's name, such as `F1`, `Numpad0` or `Ctrl+Shift+K`. Returns null if a button can't have that key. */
export function keyName(written: string): string | null {
	const text = written.replace(/\s/g, "").toLowerCase();
	const prefix = PREFIX.exec(text)![0];
	const key = text.slice(prefix.length);
	const name = [...MODIFIERS.filter(modifier => prefix.includes(modifier.toLowerCase())), key.charAt(0).toUpperCase() + key.slice(1)].join("+");
	const typesText = key.length === 1 && !/ctrl|alt/.test(prefix);
	return KEY.test(key) && !typesText && !TAKEN.test(name) ? name : null;
}
