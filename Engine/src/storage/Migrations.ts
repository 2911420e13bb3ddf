import { isJsonObject, type Json } from "@mud-client/protocol/types/Json";
import type { Database } from "../types/Platform";
import { MIGRATIONS } from "./migrations/All";
import type { Migration } from "./migrations/Migration";
import { decode, readPages, updateRows } from "./Rows";
import { StorageError } from "./StorageError";
import { inTransaction, runAll, runEach } from "./Transaction";
import type { Unwritten } from "./Unwritten";

/** Reads the version without writing, and throws unless the database is safe to write to. */
async function soundVersion(database: Database, newest: number): Promise<number> {
	const [header] = await database.all<{ user_version: number }>("PRAGMA user_version", []);
	const version = header!.user_version;
	if (version > newest) {
		throw new StorageError("newer");
	}
	const [check] = await database.all<{ quick_check: string }>("PRAGMA quick_check(1)", []);
	if (check!.quick_check !== "ok") {
		throw new StorageError("damaged", check!.quick_check);
	}
	if (version < 0 || (version === 0 && (await database.all("SELECT 1 FROM sqlite_master LIMIT 1", [])).length > 0)) {
		throw new StorageError("damaged", "unknown schema");
	}
	return version;
}

/** A value that is too damaged to reshape stays as it is, for the shape check to refuse. */
export function reshaped(migration: Migration, table: string, value: Json | undefined): Json | undefined {
	const reshape = migration.reshape?.[table];
	try {
		return reshape && isJsonObject(value) ? reshape(value) : value;
	}
	catch {
		return value;
	}
}

async function apply(database: Database, migration: Migration): Promise<void> {
	if (migration.sql) {
		await database.exec(migration.sql);
	}
	for (const table of Object.keys(migration.reshape ?? {})) {
		await readPages(database, { table }, rows => {
			const values = rows.map(row => [row.position, reshaped(migration, table, decode(row.value))] as const);
			return runEach(database, updateRows(table, values.filter(([, value]) => value !== undefined)));
		});
	}
}

/**
 * Brings the database up to date. Unwritten changes go in at the version they were made for, so later migrations reshape them too.
 * Resolves to false when they couldn't be written, which must not keep the app from opening.
 */
export async function migrate(database: Database, unwritten: Unwritten | null = null, migrations = MIGRATIONS): Promise<boolean> {
	let kept = (unwritten?.version ?? 0) <= migrations.length;
	for (let version = await soundVersion(database, migrations.length); version <= migrations.length; version++) {
		if (unwritten?.version === version) {
			kept = await runAll(database, unwritten.statements).then(() => true, () => false);
		}
		const next = migrations[version];
		if (next) {
			await inTransaction(database, async () => {
				await apply(database, next);
				await database.exec(`PRAGMA user_version = ${version + 1}`);
			});
		}
	}
	return kept;
}
