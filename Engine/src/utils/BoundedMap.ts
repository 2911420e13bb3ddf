/** Eviction needs a sort, so it is done in batches that leave this share of the limit. */
const SHARE_KEPT = 0.9;

interface Entry<Value> {
	readonly key: string;
	readonly value: Value;
	readonly bytes: number;

	/** A write counter that orders entries for eviction. Deleting and re-adding a key to keep it last makes a large `Map` slow. */
	readonly written: number;
}

/** A map for what a server sends: past its limits, it forgets the entries that were written longest ago. */
export class BoundedMap<Value> {
	private readonly entries = new Map<string, Entry<Value>>();

	private totalBytes = 0;

	private writes = 0;

	constructor(private readonly limits: { readonly entries: number; readonly bytes: number }) {}

	get bytes(): number {
		return this.totalBytes;
	}

	get(key: string): Value | undefined {
		return this.entries.get(key)?.value;
	}

	set(key: string, value: Value, valueBytes: number): void {
		const bytes = key.length + valueBytes;
		this.totalBytes += bytes - (this.entries.get(key)?.bytes ?? 0);
		this.entries.set(key, { key, value, bytes, written: this.writes++ });
		if (this.exceeds(1)) {
			for (const oldest of this.oldestFirst(other => other !== key)) {
				if (this.exceeds(SHARE_KEPT)) {
					this.delete(oldest.key);
				}
			}
		}
	}

	delete(key: string): void {
		this.totalBytes -= this.entries.get(key)?.bytes ?? 0;
		this.entries.delete(key);
	}

	clear(): void {
		this.entries.clear();
		this.totalBytes = 0;
	}

	toArray(): [string, Value][] {
		return Array.from(this.entries, ([key, { value }]) => [key, value]);
	}

	oldestFirst(wanted: (key: string) => boolean): Entry<Value>[] {
		const found: Entry<Value>[] = [];
		this.entries.forEach((entry, key) => wanted(key) && found.push(entry));
		return found.sort((a, b) => a.written - b.written);
	}

	private exceeds(share: number): boolean {
		return this.entries.size > this.limits.entries * share || this.totalBytes > this.limits.bytes * share;
	}
}
