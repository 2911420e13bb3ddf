export type Json = string | number | boolean | null | Json[] | JsonObject;

/** Any key is an ordinary key, `__proto__` included: read with `Object.hasOwn`, and build with `Object.fromEntries` or on a null prototype. */
export interface JsonObject {
	[key: string]: Json;
}

export function isJsonObject(value: Json | undefined): value is JsonObject {
	return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** A finite number, or text that holds one, as games send both. Null for any other value. */
export function toNumber(value: Json | undefined): number | null {
	const number = typeof value === "string" && value.trim() ? Number(value) : value;
	return typeof number === "number" && Number.isFinite(number) ? number : null;
}
