/** A map for what a server sends: past its limits, it forgets the entries that were written longest ago. */
export class BoundedMap<Value> {
	private readonly entries = new Map<string, { readonly value: Value; readonly bytes: number }>();

	private totalBytes = 0;

	constructor(private readonly limits: { readonly entries: number; readonly bytes: number }) {}

	get bytes(): number {
		return this.totalBytes;
	}

	get(key: string): Value | undefined {
		return this.entries.get(key)?.value;
	}

	set(key: string, value: Value, valueBytes: number): void {
		const bytes = key.length + valueBytes;
		this.delete(key);
		while (this.entries.size > 0 && (this.entries.size >= this.limits.entries || this.totalBytes + bytes > this.limits.bytes)) {
			this.delete(this.entries.keys().next().value!);
		}
		this.entries.set(key, { value, bytes });
		this.totalBytes += bytes;
	}

	delete(key: string): void {
		this.totalBytes -= this.entries.get(key)?.bytes ?? 0;
		this.entries.delete(key);
	}

	clear(): void {
		this.entries.clear();
		this.totalBytes = 0;
	}

	/** Oldest first. */
	toArray(): [string, Value][] {
		return Array.from(this.entries, ([key, { value }]) => [key, value]);
	}
}
