import type { Database } from "../types/Platform";
import { MIGRATIONS } from "./Migrations";
import type { Statement } from "./Rows";
import { runAll } from "./Transaction";

/** Changes that may not have reached the database, as plain data. Writing them twice does no harm. */
export interface Unwritten {
	readonly version: number;
	readonly statements: readonly Statement[];
}

export function asUnwritten(statements: readonly Statement[]): Unwritten | null {
	return statements.length === 0 ? null : { version: MIGRATIONS.length, statements };
}

/** Changes for another version's tables, or that can't be written, are let go: they must not keep the app from opening. */
export async function writeUnwritten(database: Database, unwritten: Unwritten | null): Promise<void> {
	if (unwritten?.version === MIGRATIONS.length) {
		await runAll(database, unwritten.statements).catch(() => undefined);
	}
}
