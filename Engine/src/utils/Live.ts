import type { Cancel } from "@mud-client/protocol/types/Cancel";

/**
 * A lazily built snapshot of something that changes.
 * Watchers are only told of the first change after each read, so a flood of changes costs one call.
 */
export class Live<Value> {
	private snapshot: { readonly value: Value } | null = null;

	private readonly watchers = new Set<() => void>();

	constructor(private readonly build: () => Value) {}

	get(): Value {
		this.snapshot ??= { value: this.build() };
		return this.snapshot.value;
	}

	/** The watcher is called in the middle of the change, so it should only arrange to read later. */
	watch(watcher: () => void): Cancel {
		this.watchers.add(watcher);
		return () => void this.watchers.delete(watcher);
	}

	invalidate(): void {
		if (this.snapshot) {
			this.snapshot = null;
			for (const watcher of [...this.watchers]) {
				watcher();
			}
		}
	}
}
