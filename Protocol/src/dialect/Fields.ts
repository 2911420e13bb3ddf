import { StyledText } from "../ansi/StyledText";
import type { Json, JsonObject } from "../types/Json";
import { entriesOf } from "../utils/Untrusted";

/** A table's values by their lower-case keys. */
export type Fields = ReadonlyMap<string, Json>;

export function fieldsOf(table: JsonObject): Fields {
	return new Map(entriesOf(table).map(([key, value]) => [key.toLowerCase(), value]));
}

/** Text or a number as a one-line label without colours. Empty for any other value. */
export function labelOf(value: Json | undefined): string {
	return typeof value === "string" || typeof value === "number" ? StyledText.plain(String(value)).text().trim() : "";
}

/** The first label that is present under one of the keys. */
export function firstLabel(fields: Fields, keys: readonly string[]): string {
	return keys.map(key => labelOf(fields.get(key))).find(label => label !== "") ?? "";
}
