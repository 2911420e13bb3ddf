import type { Json, JsonObject } from "@mud-client/protocol/types/Json";

/*
 * A JS engine sorts an object's keys each time that it lists or serialises them, which for a large table takes longer than a frame.
 * So both are noted while the table is copied out of Lua, where the work can be paused. A stored table is never changed in place.
 */

/** An object with this many keys has them noted. */
const MANY_KEYS = 1_000;

const KEYS = new WeakMap<object, readonly string[]>();
const TEXTS = new WeakMap<object, string>();

export function noteKeys(object: JsonObject, keys: readonly string[]): readonly string[] {
	if (keys.length >= MANY_KEYS) {
		KEYS.set(object, keys);
	}
	return keys;
}

export function keysOf(object: JsonObject): readonly string[] {
	return KEYS.get(object) ?? noteKeys(object, Object.keys(object));
}

/** As `JSON.stringify`. A table is only serialised once, if it is given to `notingText` first. */
export function jsonText(value: unknown): string {
	return TEXTS.get(value as object) ?? JSON.stringify(value);
}

/** As `jsonText`, and notes the text, for a table that is serialised again and again. */
export function notedText(table: Json[] | JsonObject): string {
	const text = jsonText(table);
	TEXTS.set(table, text);
	return text;
}

function* writing(value: Json[] | JsonObject, parts: string[], isDue: (length: number) => boolean): Generator<undefined, void> {
	const keys = Array.isArray(value) ? null : keysOf(value);
	const count = keys?.length ?? (value as Json[]).length;
	parts.push(keys ? "{" : "[");
	for (let index = 0; index < count; index++) {
		const key = keys?.[index];
		const child = (value as JsonObject)[key ?? index]!;
		const isTable = typeof child === "object" && child !== null;
		const part = (index > 0 ? "," : "") + (key === undefined ? "" : `${JSON.stringify(key)}:`) + (isTable ? "" : JSON.stringify(child));
		parts.push(part);
		if (isTable) {
			yield* writing(child, parts, isDue);
		}
		if (isDue(part.length)) {
			yield;
		}
	}
	parts.push(keys ? "}" : "]");
}

/** Serialises a table for `jsonText`, and asks whether to yield after each value, with the length of its text. */
export function* notingText(table: Json[] | JsonObject, isDue: (length: number) => boolean): Generator<undefined, void> {
	const parts: string[] = [];
	yield* writing(table, parts, isDue);
	TEXTS.set(table, parts.join(""));
}
