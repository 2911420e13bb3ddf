import type { Json } from "@mud-client/protocol/types/Json";

const BYTES_PER_VALUE = 8;

/** Roughly the bytes that a value takes. */
export function jsonSize(value: Json | undefined): number {
	if (typeof value === "string") {
		return BYTES_PER_VALUE + value.length;
	}
	if (typeof value !== "object" || value === null) {
		return BYTES_PER_VALUE;
	}
	return Array.isArray(value)
		? value.reduce<number>((size, item) => size + jsonSize(item), BYTES_PER_VALUE)
		: Object.keys(value).reduce((size, key) => size + key.length + jsonSize(value[key]), BYTES_PER_VALUE);
}
