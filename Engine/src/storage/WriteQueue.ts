import { t } from "@mud-client/locales";
import type { Cancel } from "@mud-client/protocol/types/Cancel";
import { milliseconds, type Milliseconds } from "@mud-client/protocol/utils/Time";
import type { Clock, Database } from "../types/Platform";
import { Emitter } from "../utils/Emitter";
import { describeError } from "../utils/Errors";
import { Live } from "../utils/Live";
import { deleteGroup, deleteRows, upsertRows, type RowGroup, type Statement } from "./Rows";
import type { SavedMap } from "./SavedMap";
import { runAll } from "./Transaction";

const BATCH_DELAY = milliseconds(500);
const RETRY_DELAY = milliseconds(3000);

export interface Destination extends RowGroup {
	/** Rows that change often are "busy", and are written in timed batches. Other rows are written as soon as the code that changed them returns. */
	readonly busy: boolean;

	/** Returns false once the rows' owner is deleted, so that queued writes don't bring the rows back. */
	readonly wanted?: () => boolean;
}

interface Source {
	readonly map: Pick<SavedMap<unknown>, "get">;
	readonly destination: Destination;
}

function statementsFor({ map, destination }: Source, changedKeys: ReadonlySet<string>): Statement[] {
	if (destination.wanted?.() === false) {
		return [];
	}
	const rows = [...changedKeys].map(key => [key, map.get(key)] as const);
	return [
		...deleteRows(destination, rows.filter(([, value]) => value === undefined).map(([key]) => key)),
		...upsertRows(destination, rows.filter(([, value]) => value !== undefined))
	];
}

function batchOf(changed: ReadonlyMap<Source, ReadonlySet<string>>, first: readonly Statement[]): Statement[] {
	return [...first, ...[...changed].flatMap(([source, keys]) => statementsFor(source, keys))];
}

/**
 * The database's only writer: one transaction at a time, holding everything changed since the last.
 * It queues keys and reads their values when it writes, so a value set a million times is written once.
 */
export class WriteQueue {
	readonly error = new Live(() => this.failure);

	readonly written = new Emitter();

	/** Once set, nothing more is written. */
	isClosed = false;

	private failure: string | null = null;

	private changed = new Map<Source, Set<string>>();

	/** Statements that run ahead of the changed rows. */
	private first: Statement[] = [];

	private writing: readonly Statement[] = [];

	private cancelTimer: Cancel | null = null;

	private latestBatch = Promise.resolve(true);

	private batchWaiting = false;

	/** Without a database, nothing is queued. */
	constructor(private readonly database: Database | null, private readonly clock: Clock) {}

	/** Stores each later change to the map. */
	follow<Value>(map: SavedMap<Value>, destination: Destination): SavedMap<Value> {
		const source = { map, destination };
		if (this.database) {
			map.changes.on(key => {
				this.keysOf(source).add(key);
				if (destination.busy) {
					this.flushAfter(BATCH_DELAY);
				}
				else {
					void this.flush();
				}
			});
		}
		return map;
	}

	/** Deletes all of a group's rows, whether or not they were ever loaded. */
	erase(group: RowGroup): void {
		this.execute([deleteGroup(group)]);
	}

	execute(statements: readonly Statement[]): void {
		if (this.database) {
			this.first = [...this.first, ...statements];
			void this.flush();
		}
	}

	/** Resolves to whether everything changed so far is in the database. Never rejects. */
	flush(): Promise<boolean> {
		const { database } = this;
		if (database && !this.batchWaiting) {
			this.batchWaiting = true;
			this.latestBatch = this.latestBatch.then(() => this.writeBatch(database));
		}
		return this.latestBatch;
	}

	/** Runs `work` with sole use of the database, after trying to write what is queued. Later changes wait until it ends. */
	exclusively<Result>(work: (database: Database, isFlushed: boolean) => Promise<Result>): Promise<Result> {
		const { database } = this;
		if (!database) {
			throw new Error("A library in memory has no database.");
		}
		const flushed = this.flush();
		const result = flushed.then(isFlushed => work(database, isFlushed));
		this.latestBatch = result.then(() => flushed, () => flushed);
		return result;
	}

	/** The batch that is being written, and then what is queued. */
	unwritten(): Statement[] {
		return this.isClosed ? [] : [...this.writing, ...batchOf(this.changed, this.first)];
	}

	private keysOf(source: Source): Set<string> {
		let keys = this.changed.get(source);
		if (!keys) {
			keys = new Set();
			this.changed.set(source, keys);
		}
		return keys;
	}

	private flushAfter(delay: Milliseconds): void {
		this.cancelTimer ??= this.clock.after(delay, () => void this.flush());
	}

	private async writeBatch(database: Database): Promise<boolean> {
		const { changed, first } = this;
		this.changed = new Map();
		this.first = [];
		this.batchWaiting = false;
		this.cancelTimer?.();
		this.cancelTimer = null;
		if (this.isClosed || (changed.size === 0 && first.length === 0)) {
			return true;
		}
		try {
			this.writing = batchOf(changed, first);
			await runAll(database, this.writing);
		}
		catch (error) {
			this.putBack(changed, first);
			this.report(t("storage:writeFailed", { reason: describeError(error) }));
			this.flushAfter(RETRY_DELAY);
			return false;
		}
		finally {
			this.writing = [];
		}
		this.report(null);

		// Listeners are called outside the promise chain of batches, because one that throws would break the chain for good.
		void Promise.resolve().then(() => this.written.emit());
		return true;
	}

	/** The failed batch goes ahead of what has changed since, so that rows keep their order. */
	private putBack(changed: Map<Source, Set<string>>, first: readonly Statement[]): void {
		const newer = this.changed;
		this.changed = changed;
		newer.forEach((keys, source) => keys.forEach(key => this.keysOf(source).add(key)));
		this.first = [...first, ...this.first];
	}

	private report(failure: string | null): void {
		if (failure !== this.failure) {
			this.failure = failure;
			this.error.invalidate();
		}
	}
}
