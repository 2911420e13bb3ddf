import type { Json } from "@mud-client/protocol/types/Json";
import { BYTES_PER_JSON_VALUE } from "@mud-client/scripting/sandbox/values/ToJson";

/** Roughly the bytes that a value takes. */
export function jsonSize(value: Json | undefined): number {
	if (typeof value === "string") {
		return BYTES_PER_JSON_VALUE + value.length;
	}
	if (typeof value !== "object" || value === null) {
		return BYTES_PER_JSON_VALUE;
	}
	return Array.isArray(value)
		? value.reduce<number>((size, item) => size + jsonSize(item), BYTES_PER_JSON_VALUE)
		: Object.keys(value).reduce((size, key) => size + key.length + jsonSize(value[key]), BYTES_PER_JSON_VALUE);
}
