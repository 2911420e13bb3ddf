import type { Client } from "@mud-client/engine/client";
import type { SavedCopy } from "@mud-client/engine/launcher";
import { asStorageError, leaveRestartNote, Library, StorageError } from "@mud-client/engine/storage";
import { describeDatabase } from "@mud-client/engine/transfer";
import { backupDatabaseAsync, deserializeDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import { t } from "@mud-client/locales";
import { dateAndTime } from "@/utils/Dates";
import { asDatabase, openSqlite } from "../Sqlite";
import { copyUrl, DATABASE_ID, listCopies, sendCopy } from "./Copies";
import { askLauncher } from "./LauncherLink";

/** Opens a copy and runs `work` on it. Rejects with a `StorageError` if the copy itself is at fault. */
async function withCopy<Result>(copy: SavedCopy, work: (sqlite: SQLiteDatabase) => Promise<Result>): Promise<Result> {
	const bytes = new Uint8Array(await (await askLauncher(copyUrl(copy))).arrayBuffer());

	// SQLite would take an empty file for a new database.
	if (bytes.length === 0) {
		throw new StorageError("damaged", "empty file");
	}
	const sqlite = await deserializeDatabaseAsync(bytes).catch(asStorageError);
	try {
		return await work(sqlite);
	}
	finally {
		await sqlite.closeAsync();
	}
}

export function describeCopy(copy: SavedCopy): Promise<string[]> {
	return withCopy(copy, sqlite => describeDatabase(asDatabase(sqlite)).catch(asStorageError));
}

/** Replaces the database with a copy. The app must restart to read it, and then shows the warnings. */
export function restoreCopy({ library, clock }: Client, copy: SavedCopy, warnings: readonly string[] = []): Promise<void> {
	return withCopy(copy, async sqlite => {
		// A copy that is damaged, or from a newer version, is refused here while the app still works.
		const restored = await Library.open(asDatabase(sqlite), clock);
		restored.preferences.delete(DATABASE_ID);
		await restored.flush();
		const message = [...warnings, ...restored.notices.messages.get()].join(" ");
		if (message !== "") {
			await leaveRestartNote(asDatabase(sqlite), { message, isWarning: true });
		}

		const own = await openSqlite();
		await sendCopy(library, own);
		await library.replaceData(() => backupDatabaseAsync({ sourceDatabase: sqlite, destDatabase: own }));
	});
}

/** Restores the newest copy that can be used. */
export async function restoreNewestCopy(client: Client): Promise<void> {
	let isAnyNewer = false;
	for (const [skipped, copy] of (await listCopies()).entries()) {
		try {
			return await restoreCopy(client, copy, skipped > 0 ? [t("transfer:copies.skipped", { date: dateAndTime(copy.savedAt) })] : []);
		}
		catch (error) {
			if (!(error instanceof StorageError)) {
				throw error;
			}
			isAnyNewer ||= error.kind === "newer";
		}
	}
	throw new Error(t(isAnyNewer ? "storage:newer" : "transfer:copies.noneReadable"));
}
