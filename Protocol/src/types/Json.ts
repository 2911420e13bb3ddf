export type Json = string | number | boolean | null | Json[] | JsonObject;

/** Any key is an ordinary key, `__proto__` included: read with `Object.hasOwn`, and build with `Object.fromEntries` or on a null prototype. */
export interface JsonObject {
	[key: string]: Json;
}

export function isJsonObject(value: Json | undefined): value is JsonObject {
	return typeof value === "object" && value !== null && !Array.isArray(value);
}
