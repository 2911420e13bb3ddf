import { t } from "@mud-client/locales";
import type { Milliseconds } from "@mud-client/protocol/utils/Time";
import { isDeviceKey } from "../storage/DevicePreferences";
import type { Library } from "../storage/Library";
import { MIGRATIONS } from "../storage/migrations/All";
import { readRow } from "../storage/RowReader";
import { countRows, readPages, type StoredRow } from "../storage/Rows";
import { TABLE_NAMES, TABLES, type Table } from "../storage/Tables";
import type { Database } from "../types/Platform";
import { FORMAT, MAX_EXPORT_BYTES, NO_CREDENTIALS, serverIds, serverOf, type ExportHeader, type ExportRow, type Progress } from "./ExportFormat";

interface ExportOptions {
	/** The one server to export, or null for everything. */
	readonly profileId: string | null;
	readonly now: Milliseconds;
	readonly onProgress?: Progress;
}

interface ExportResult {
	/** The file's text, in pieces. It is all ASCII. */
	readonly parts: readonly string[];

	/** How many rows were left out because they, or their server, could not be read. */
	readonly leftOut: number;
}

/** Non-ASCII characters are escaped, so the file survives any mail program or editor, and its length equals its size in bytes. */
const toLine = (value: unknown): string =>
	`${JSON.stringify(value).replace(/[^\0-\x7f]/g, unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`)}\n`;

function toExportRow(table: Table, stored: StoredRow): ExportRow | null {
	const row = readRow(table, stored);
	const owner = Object.fromEntries(TABLES[table].owners?.map(column => [column, stored[column]]) ?? []);
	return row && { table, owner, key: row.key, value: table === "profiles" ? { ...row.value as object, ...NO_CREDENTIALS } : row.value };
}

async function writeRows(database: Database, servers: ReadonlySet<string | null>, { profileId, now, onProgress }: ExportOptions): Promise<ExportResult> {
	const header: ExportHeader = { format: FORMAT, version: MIGRATIONS.length, scope: profileId === null ? "everything" : "server", exportedAt: Math.floor(now) };
	const groups = TABLE_NAMES.map(table => ({ table, owner: profileId !== null && TABLES[table].owners ? { profile_id: profileId } : {} }));
	const total = (await Promise.all(groups.map(group => countRows(database, group)))).reduce((sum, count) => sum + count);
	const isWanted = (row: ExportRow): boolean => profileId === null ? !(row.table === "preferences" && isDeviceKey(row.key)) : serverOf(row) === profileId;

	const parts = [toLine(header)];
	const counts = { read: 0, written: 0, leftOut: 0, bytes: parts[0]!.length };
	const add = (text: string): void => {
		parts.push(text);
		counts.bytes += text.length;
		if (counts.bytes > MAX_EXPORT_BYTES) {
			throw new Error(t("transfer:export.tooLarge", { megabytes: MAX_EXPORT_BYTES / 2 ** 20 }));
		}
	};
	for (const group of groups) {
		await readPages(database, group, page => {
			const sound = page.flatMap(stored => toExportRow(group.table, stored) ?? []).filter(row => profileId !== null || servers.has(serverOf(row)));
			const wanted = sound.filter(isWanted);
			add(wanted.map(({ table, owner, key, value }) => toLine({ table, ...owner, key, value })).join(""));
			counts.read += page.length;
			counts.written += wanted.length;
			counts.leftOut += page.length - sound.length;
			onProgress?.(counts.read / Math.max(1, total));
		});
	}
	add(toLine({ rows: counts.written }));
	return { parts, leftOut: counts.leftOut };
}

/** Writes out what is stored, without passwords. Changes wait in the meantime, so the file shows one moment. */
export function exportData(library: Library, options: ExportOptions): Promise<ExportResult> {
	return library.whileWritesWait(database => writeRows(database, serverIds(library.profiles.items.get().map(({ id }) => id)), options));
}
