import type { Database } from "../types/Platform";

export async function inTransaction(database: Database, work: () => Promise<void>): Promise<void> {
	try {
		await database.exec("BEGIN IMMEDIATE");
		await work();
		await database.exec("COMMIT");
	}
	catch (error) {
		// After some failures, such as a full disk, SQLite has already rolled back and refuses to do it again.
		await database.exec("ROLLBACK").catch(() => undefined);
		throw error;
	}
}
