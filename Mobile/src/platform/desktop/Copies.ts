import { type CopyName, LAUNCHER_PATHS, type SavedCopy } from "@mud-client/engine/launcher";
import { deviceKey, type Library, newId } from "@mud-client/engine/storage";
import { describeError } from "@mud-client/engine/utils";
import type { SQLiteDatabase } from "expo-sqlite";
import { t } from "@mud-client/locales";
import { askLauncher, launcherUrl } from "./LauncherLink";

const SHORTEST_WAIT_MS = 1000;
const RETRY_WAIT_MS = 15_000;

/** A larger database is copied less often, so that copying averages no more than this. */
const BYTES_PER_MS = 100;

const VISIT = new Date().toISOString().replace(/\D/g, "");

/** The preference that names a database's copies. A restored database drops it, since the original may still be in use elsewhere. */
export const DATABASE_ID = deviceKey("databaseId");

export function copyUrl({ database, visit }: CopyName): URL {
	return launcherUrl(LAUNCHER_PATHS.copy, database === null ? { visit } : { database, visit });
}

/** Newest first. */
export async function listCopies(): Promise<SavedCopy[]> {
	return (await askLauncher(launcherUrl(LAUNCHER_PATHS.copies))).json();
}

/** Whether the player has made nothing that a restore would replace. */
export function isEmpty({ profiles, triggers, aliases, timers, buttons, plugins }: Library): boolean {
	return [profiles, triggers, aliases, timers, buttons, plugins].every(collection => collection.items.get().length === 0);
}

/** Updates this visit's copy, and resolves to its size. An empty app sends no copy, so an empty one is never offered for restoring. */
export async function sendCopy(library: Library, sqlite: SQLiteDatabase): Promise<number> {
	if (isEmpty(library)) {
		return 0;
	}
	if (library.preferences.get(DATABASE_ID) === undefined) {
		library.preferences.set(DATABASE_ID, newId());
	}

	// After an import or a restore, this visit's copy holds the previous data, so it must not be overwritten.
	const bytes = await library.whileWritesWait(async () => library.isReplaced ? null : sqlite.serializeAsync());
	if (bytes) {
		const url = copyUrl({ database: String(library.preferences.get(DATABASE_ID)), visit: VISIT });
		await askLauncher(url, { method: "PUT", body: new Blob([bytes as Uint8Array<ArrayBuffer>]) });
	}
	return bytes?.length ?? 0;
}

/** Sends the launcher a copy of the database soon after each change. While that fails, it is retried, and the player is told once. */
export function keepCopies(library: Library, sqlite: SQLiteDatabase): void {
	let wait = SHORTEST_WAIT_MS;
	let timer: ReturnType<typeof setTimeout> | null = null;
	let notice: string | null = null;

	const schedule = (): void => {
		timer ??= setTimeout(() => void copy(), wait);
	};

	async function copy(): Promise<void> {
		timer = null;
		try {
			wait = Math.max(SHORTEST_WAIT_MS, await sendCopy(library, sqlite) / BYTES_PER_MS);
			if (notice !== null) {
				library.notices.dismiss(notice);
				notice = null;
			}
		}
		catch (error) {
			if (notice === null) {
				notice = t("transfer:copies.notWritten", { reason: describeError(error) });
				library.notices.add(notice);
			}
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
