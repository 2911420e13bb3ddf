import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { SqliteDatabase } from "../support/SqliteDatabase";

export function scratchFile() {
	const folder = mkdtempSync(join(tmpdir(), "mud-client-"));
	onTestFinished(() => rmSync(folder, { recursive: true }));
	return join(folder, "library.db");
}

export async function usingDatabase(file, work) {
	const database = new SqliteDatabase(file);
	try {
		return await work(database);
	}
	finally {
		database.close();
	}
}
