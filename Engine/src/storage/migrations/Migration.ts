import type { JsonObject } from "@mud-client/protocol/types/Json";

/** One step from a version of the stored data to the next. */
export interface Migration {
	/** Makes tables and indexes. It must not change rows, since it is not applied to an imported file. */
	readonly sql?: string;

	/** By table, what becomes of each record, in a database and in an imported file alike. */
	readonly reshape?: Readonly<Record<string, (record: JsonObject) => JsonObject>>;
}
