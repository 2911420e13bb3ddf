import { randomUUID } from "node:crypto";
import { mkdir, readdir, rename, rm, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { milliseconds, type Milliseconds } from "@mud-client/protocol/utils/Time";

const COPIES_KEPT = 5;
const EXTENSION = ".sqlite";

interface Copy {
	readonly path: string;
	readonly savedAt: Milliseconds;
}

/** The last few copies of the browser's database: one for each visit to the app, so that a busy hour doesn't push out the rest. */
export class CopyFolder {
	constructor(private readonly folder: string) {}

	async newest(): Promise<Copy | null> {
		return (await this.list())[0] ?? null;
	}

	async save(visit: string, database: Uint8Array): Promise<void> {
		await mkdir(this.folder, { recursive: true, mode: 0o700 });

		// Renamed into place, so that a full disk or a power cut leaves the last copy whole.
		const unfinished = join(this.folder, `${randomUUID()}.part`);
		try {
			await writeFile(unfinished, database, { mode: 0o600, flush: true });
			await rename(unfinished, join(this.folder, visit + EXTENSION));
		}
		finally {
			await rm(unfinished, { force: true });
		}
		await Promise.all((await this.list()).slice(COPIES_KEPT).map(copy => rm(copy.path, { force: true })));
	}

	/** Newest first. */
	private async list(): Promise<Copy[]> {
		const names = await readdir(this.folder).catch(() => []);
		const copies = await Promise.all(names.filter(name => name.endsWith(EXTENSION)).map(async name => {
			const path = join(this.folder, name);
			return { path, savedAt: milliseconds((await stat(path)).mtimeMs) };
		}));
		return copies.sort((a, b) => b.savedAt - a.savedAt || b.path.localeCompare(a.path));
	}
}
