import { t } from "@mud-client/locales";
import { migrate } from "../storage/Migrations";
import { readRow } from "../storage/RowReader";
import { countRows, readPages } from "../storage/Rows";
import { TABLE_NAMES, type Table } from "../storage/Tables";
import type { Database } from "../types/Platform";
import type { Profile } from "../types/Records";

export type Counts = Partial<Record<Table, number>>;

const COUNTED_TABLES = TABLE_NAMES.filter(table => table !== "gauged_profiles");

/** These tables are left out of a copy's description, because their counts don't help the player to choose a copy. */
const MINOR_TABLES: readonly Table[] = ["settings", "preferences", "gauges", "plugin_variables"];

/** Such as "2 servers, 14 triggers". Empty when there is nothing. */
export function describeCounts(counts: Counts): string {
	return COUNTED_TABLES.flatMap(table => counts[table] ? [t(`storage:rows.${table}`, { count: counts[table] })] : []).join(", ");
}

/** Describes a database copy by its servers' names and its contents. The copy is migrated first, which also checks it. */
export async function describeDatabase(database: Database): Promise<string[]> {
	await migrate(database);
	const names: string[] = [];
	await readPages(database, { table: "profiles" }, rows => {
		names.push(...rows.flatMap(row => (readRow("profiles", row)?.value as Profile | undefined)?.name ?? []));
	});
	const counts: Counts = {};
	for (const table of TABLE_NAMES.filter(name => !MINOR_TABLES.includes(name))) {
		counts[table] = await countRows(database, { table });
	}
	return [names.join(", "), describeCounts(counts)];
}
