import { backupDatabaseAsync, deserializeDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import { LAUNCHER_PATHS } from "@mud-client/engine/launcher/LauncherApi";
import { Library } from "@mud-client/engine/storage/Library";
import type { Clock } from "@mud-client/engine/types/Platform";
import { asDatabase, openSqlite } from "../Sqlite";
import { askLauncher, launcherUrl } from "./LauncherLink";

const SHORTEST_WAIT_MS = 1000;
const RETRY_WAIT_MS = 15_000;

/** A larger database is copied less often, so that copying averages no more than this. */
const BYTES_PER_MS = 100;

/** Whether the player has made nothing that a restore would replace. */
export function isEmpty({ profiles, triggers, aliases, timers, plugins }: Library): boolean {
	return [profiles, triggers, aliases, timers, plugins].every(collection => collection.items.get().length === 0);
}

/** Sends the launcher a copy of the database soon after each change. An empty app sends none, so it never pushes out a good one. */
export function keepCopies(library: Library, sqlite: SQLiteDatabase): void {
	const visit = new Date().toISOString().replace(/\D/g, "");
	let wait = SHORTEST_WAIT_MS;
	let timer: ReturnType<typeof setTimeout> | null = null;

	const schedule = (): void => {
		timer ??= setTimeout(() => void copy(), wait);
	};

	async function copy(): Promise<void> {
		timer = null;
		if (isEmpty(library)) {
			return;
		}
		try {
			// Asked together, so that no write comes between the two answers.
			const [midWrite, bytes] = await Promise.all([sqlite.isInTransactionAsync(), sqlite.serializeAsync()]);
			wait = Math.max(SHORTEST_WAIT_MS, bytes.length / BYTES_PER_MS);
			if (midWrite) {
				schedule();
				return;
			}
			await askLauncher(launcherUrl(LAUNCHER_PATHS.copy, { visit }), { method: "PUT", body: new Blob([bytes as Uint8Array<ArrayBuffer>]) });
		}
		catch {
			// The data itself is saved, and the launcher may only be restarting.
			wait = RETRY_WAIT_MS;
			schedule();
		}
	}

	library.written.on(schedule);
	document.addEventListener("visibilitychange", () => {
		if (document.hidden && timer !== null) {
			clearTimeout(timer);
			void copy();
		}
	});
}

/** Replaces the database with the launcher's newest copy. The app must restart to read it. */
export async function restoreNewestCopy(library: Library, clock: Clock): Promise<void> {
	const response = await askLauncher(launcherUrl(LAUNCHER_PATHS.copy));
	const copy = await deserializeDatabaseAsync(new Uint8Array(await response.arrayBuffer()));
	try {
		// A copy that is damaged, or from a newer version, is refused here while the app still works.
		await Library.open(asDatabase(copy), clock);
		await library.flush();
		await backupDatabaseAsync({ sourceDatabase: copy, destDatabase: await openSqlite() });
	}
	finally {
		await copy.closeAsync();
	}
}
