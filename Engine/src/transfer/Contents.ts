import { t } from "@mud-client/locales";
import { migrate } from "../storage/Migrations";
import { readRow } from "../storage/RowReader";
import { countRows, readPages } from "../storage/Rows";
import { TABLE_NAMES, type Table } from "../storage/Tables";
import type { Database } from "../types/Platform";
import type { Profile } from "../types/Records";

export type Counts = Partial<Record<Table, number>>;

const COUNTED_TABLES = TABLE_NAMES.filter(table => table !== "gauged_profiles");

/** These would lengthen a copy's description without helping to choose one. */
const MINOR_TABLES: readonly Table[] = ["settings", "preferences", "gauges", "plugin_variables"];

/** Such as "2 servers, 14 triggers". Empty when there is nothing. */
export function describeCounts(counts: Counts): string {
	return COUNTED_TABLES.flatMap(table => counts[table] ? [t(`storage:rows.${table}`, { count: counts[table] })] : []).join(", ");
}

/** The names of a spare database's servers, and what it holds. It is brought up to date first, which also checks it. */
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
