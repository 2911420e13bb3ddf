import { randomUUID } from "node:crypto";
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import { basename, dirname, join } from "node:path";
import type { CopyName, SavedCopy } from "@mud-client/engine/launcher";
import { milliseconds } from "@mud-client/protocol/utils/Time";

const COPIES_KEPT = 5;
const EXTENSION = ".sqlite";

/**
 * Stores backup copies of the browsers' databases. Each database has its own folder, so its copies never evict another's.
 * There is one copy for each of the last few visits, so one long visit doesn't evict the older ones.
 */
export class CopyFolder {
	constructor(private readonly folder: string) {}

	/** Newest first. */
	async list(): Promise<SavedCopy[]> {
		const entries = await readdir(this.folder, { withFileTypes: true }).catch(() => []);
		const databases = entries.filter(entry => entry.isDirectory()).map(entry => entry.name);
		const copies = await Promise.all([null, ...databases].map(database => this.copiesOf(database)));
		return copies.flat().sort(newestFirst);
	}

	read(name: CopyName): Promise<Buffer> {
		return readFile(this.pathOf(name));
	}

	remove(name: CopyName): Promise<void> {
		return rm(this.pathOf(name), { force: true });
	}

	async save(name: CopyName & { readonly database: string }, content: Uint8Array): Promise<void> {
		const path = this.pathOf(name);
		await mkdir(dirname(path), { recursive: true, mode: 0o700 });

		// The copy is written to a temporary file and renamed, so that a full disk or a power cut leaves the previous copy intact.
		const unfinished = join(dirname(path), `${randomUUID()}.part`);
		try {
			await writeFile(unfinished, content, { mode: 0o600, flush: true });
			await rename(unfinished, path);
		}
		finally {
			await rm(unfinished, { force: true });
		}

		// The new copy stays even if the clock has been set back.
		const others = (await this.copiesOf(name.database)).filter(copy => copy.visit !== name.visit).sort(newestFirst);
		await Promise.all(others.slice(COPIES_KEPT - 1).map(copy => this.remove(copy)));
	}

	private pathOf({ database, visit }: CopyName): string {
		return join(this.folder, database ?? "", visit + EXTENSION);
	}

	private async copiesOf(database: string | null): Promise<SavedCopy[]> {
		const files = await readdir(join(this.folder, database ?? "")).catch(() => []);
		const copies = await Promise.all(files.filter(file => file.endsWith(EXTENSION)).map(async file => {
			const name = { database, visit: basename(file, EXTENSION) };
			const status = await stat(this.pathOf(name)).catch(() => null);
			return status?.isFile() ? [{ ...name, savedAt: milliseconds(status.mtimeMs) }] : [];
		}));
		return copies.flat();
	}
}

function newestFirst(a: SavedCopy, b: SavedCopy): number {
	return b.savedAt - a.savedAt || b.visit.localeCompare(a.visit);
}
