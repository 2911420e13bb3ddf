import { MIGRATIONS } from "./migrations/All";
import type { Statement } from "./Rows";

/** Changes that may not have reached the database, as plain data. Writing them twice does no harm. */
export interface Unwritten {
	/** The version of the tables that the statements were made for. */
	readonly version: number;
	readonly statements: readonly Statement[];
}

export function asUnwritten(statements: readonly Statement[]): Unwritten | null {
	return statements.length === 0 ? null : { version: MIGRATIONS.length, statements };
}
