import { t } from "@mud-client/locales";
import type { Database } from "../types/Platform";
import type { Notices } from "./Notices";
import { decode, readPages, setAsideRows, type RowGroup, type StoredRow } from "./Rows";
import { checkShape, type Table } from "./Tables";
import type { WriteQueue } from "./WriteQueue";

interface TableGroup extends RowGroup {
	readonly table: Table;
}

/** Null when the row is not JSON, or doesn't have its table's shape. */
export function readRow(table: Table, row: StoredRow): { key: string; value: unknown } | null {
	const key = decode(row.key);
	if (typeof key !== "string") {
		return null;
	}
	const checked = checkShape(table, key, decode(row.value));
	return checked.fault === undefined ? { key, value: checked.value } : null;
}

/** Loads rows and checks their shapes. A row that can't be read is moved to the `set_aside` table, and the player is told. */
export class RowReader {
	constructor(private readonly database: Database | null, private readonly queue: WriteQueue, private readonly notices: Notices) {}

	/** Reads a group's values, in the order in which their keys were first written. */
	async read<Value>(group: TableGroup, betweenPages?: () => Promise<void>): Promise<Map<string, Value>> {
		const values = new Map<string, Value>();
		const unreadable: number[] = [];
		if (this.database) {
			await readPages(this.database, group, (rows, isLast) => {
				for (const stored of rows) {
					const row = readRow(group.table, stored);
					if (row) {
						values.set(row.key, row.value as Value);
					}
					else {
						unreadable.push(stored.position);
					}
				}
				return isLast ? undefined : betweenPages?.();
			});
		}
		if (unreadable.length > 0) {
			this.queue.execute(setAsideRows(group, unreadable));
			this.notices.add(t("storage:setAside", { count: unreadable.length, rows: t(`storage:rows.${group.table}`, { count: unreadable.length }) }));
		}
		return values;
	}

	/** The plugins that have saved variables for a profile. */
	async pluginsOf(profileId: string): Promise<string[]> {
		const rows = await this.database?.all<{ plugin_id: string }>("SELECT DISTINCT plugin_id FROM plugin_variables WHERE profile_id = ?", [profileId]);
		return rows?.map(row => row.plugin_id) ?? [];
	}
}
