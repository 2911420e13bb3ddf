const MODIFIERS = ["Ctrl", "Alt", "Shift"] as const;
const KEY = /^(f[1-9]|f1[0-2]|numpad[\d/*.+-]|[a-z\d])$/;
const PREFIX = /^(?:(?:ctrl|alt|shift)\+)*/;

/** Editing and search need these, or a browser keeps them for itself. */
const TAKEN = /^Ctrl\+(Shift\+)?[ACFNTVWXYZ]$/;

/** A key in its one spelling, such as `F1`, `Numpad0` or `Ctrl+Shift+K`. Null if it is no key that a button can have. */
export function keyName(written: string): string | null {
	const text = written.replace(/\s/g, "").toLowerCase();
	const prefix = PREFIX.exec(text)![0];
	const key = text.slice(prefix.length);
	const name = [...MODIFIERS.filter(modifier => prefix.includes(modifier.toLowerCase())), key.charAt(0).toUpperCase() + key.slice(1)].join("+");
	const typesText = key.length === 1 && !/ctrl|alt/.test(prefix);
	return KEY.test(key) && !typesText && !TAKEN.test(name) ? name : null;
}
