import type { Database } from "@mud-client/engine/platform";
import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import { databaseName } from "./DatabaseFile";
import { StartError } from "./StartError";

/** Every call gives the same connection. */
export function openSqlite(): Promise<SQLiteDatabase> {
	return openDatabaseAsync(databaseName()).catch((error: unknown) => {
		throw new StartError("noStorage", error);
	});
}

/** Only the asynchronous calls are used, because in a browser the synchronous ones corrupt long results. */
export function asDatabase(sqlite: SQLiteDatabase): Database {
	return {
		exec: sql => sqlite.execAsync(sql),
		run: async (sql, parameters) => void await sqlite.runAsync(sql, [...parameters]),
		all: (sql, parameters) => sqlite.getAllAsync(sql, [...parameters])
	};
}
