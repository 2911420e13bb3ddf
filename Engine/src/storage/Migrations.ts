import type { Database } from "../types/Platform";
import { RECORDS } from "./migrations/001-records";
import { StorageError } from "./StorageError";
import { inTransaction } from "./Transaction";

/** In order. A database's `user_version` counts those it has had, so a released one is never changed or removed. */
export const MIGRATIONS = [RECORDS];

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

export async function migrate(database: Database, migrations: readonly string[] = MIGRATIONS): Promise<void> {
	for (let version = await soundVersion(database, migrations.length); version < migrations.length; version++) {
		await inTransaction(database, () => database.exec(`${migrations[version]}; PRAGMA user_version = ${version + 1}`));
	}
}
