import { Emitter } from "../utils/Emitter";

/** A map held in memory, whose changes are passed on to be stored. Values are stored as JSON, and are replaced, never changed in place. */
export class SavedMap<Value> {
	/** Carries the key that was set or deleted. */
	readonly changes = new Emitter<string>();

	constructor(private readonly rows = new Map<string, Value>()) {}

	get size(): number {
		return this.rows.size;
	}

	get(key: string): Value | undefined {
		return this.rows.get(key);
	}

	set(key: string, value: Value): void {
		this.rows.set(key, value);
		this.changes.emit(key);
	}

	delete(key: string): void {
		if (this.rows.delete(key)) {
			this.changes.emit(key);
		}
	}

	entries(): IterableIterator<[string, Value]> {
		return this.rows.entries();
	}

	values(): IterableIterator<Value> {
		return this.rows.values();
	}
}
