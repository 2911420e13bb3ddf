import sqlite from "node-sqlite3-wasm";
import type { Database, SqlValue } from "../../src/types/Platform";

/** Real SQLite behind the engine's `Database`, in memory or in a file. */
export class SqliteDatabase implements Database {
	readonly connection;

	/** While set, each statement that writes rows fails with this message. */
	failure: string | null = null;

	constructor(file?: string) {
		this.connection = new sqlite.Database(file);
	}

	async exec(sql: string) {
		this.connection.exec(sql);
	}

	async run(sql: string, parameters: readonly SqlValue[]) {
		if (this.failure) {
			throw new Error(this.failure);
		}
		this.connection.run(sql, [...parameters]);
	}

	async all<Row>(sql: string, parameters: readonly SqlValue[]) {
		return this.connection.all(sql, [...parameters]) as Row[];
	}

	close() {
		this.connection.close();
	}
}
