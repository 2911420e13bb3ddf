import type { JsonObject } from "@mud-client/protocol/types/Json";

/** One step from a version of the stored data to the next. */
export interface Migration {
	/** Makes tables and indexes. It must not change rows, since it is not applied to an imported file. */
	readonly sql?: string;

	/** For each table, a function that converts a record. It is applied both to databases and to imported files. */
	readonly reshape?: Readonly<Record<string, (record: JsonObject) => JsonObject>>;
}
