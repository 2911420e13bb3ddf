import type { Database } from "../types/Platform";
import type { Statement } from "./Rows";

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

export async function runEach(database: Database, statements: readonly Statement[]): Promise<void> {
	for (const { sql, parameters } of statements) {
		await database.run(sql, parameters);
	}
}

export function runAll(database: Database, statements: readonly Statement[]): Promise<void> {
	return inTransaction(database, () => runEach(database, statements));
}
