import type { Json } from "@mud-client/protocol/types/Json";
import { keysOf } from "./WideJson";

/** The size charged for each value, on top of its text. */
export const BYTES_PER_JSON_VALUE = 8;

/** Tables whose size has been worked out already. A stored table is never changed in place. */
export const TABLE_SIZES = new WeakMap<object, number>();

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
		: keysOf(value).reduce((size, key) => size + key.length + jsonSize(value[key]), BYTES_PER_JSON_VALUE);
}

/** As `jsonSize`, for a value that is weighed more than once. */
export function storedSize(value: Json): number {
	if (typeof value !== "object" || value === null) {
		return jsonSize(value);
	}
	const size = TABLE_SIZES.get(value) ?? jsonSize(value);
	TABLE_SIZES.set(value, size);
	return size;
}
