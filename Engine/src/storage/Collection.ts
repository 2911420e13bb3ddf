import { Emitter } from "../utils/Emitter";
import { Live } from "../utils/Live";
import type { SavedMap } from "./SavedMap";

/** Saved records of one kind. */
export class Collection<Item extends { readonly id: string; readonly priority?: number }> {
	/** By priority where they have one, and otherwise oldest first. */
	readonly items = new Live<readonly Item[]>(() => [...this.rows.values()].sort((a, b) => (a.priority ?? 0) - (b.priority ?? 0)));

	/** Fires once for each call that changed something. */
	readonly changes = new Emitter();

	/** Carries the id of each record removed, before `changes` fires. */
	readonly removals = new Emitter<string>();

	/** @param accepts Filters saves, so that a late save can't bring back a record of a deleted profile. */
	constructor(private readonly rows: SavedMap<Item>, private readonly accepts: (item: Item) => boolean = () => true) {}

	get(id: string): Item | undefined {
		return this.rows.get(id);
	}

	save(item: Item): void {
		this.saveAll([item]);
	}

	saveAll(items: readonly Item[]): void {
		const accepted = items.filter(this.accepts);
		accepted.forEach(item => this.rows.set(item.id, item));
		this.announce(accepted.length);
	}

	remove(id: string): void {
		this.removeWhere(item => item.id === id);
	}

	removeWhere(test: (item: Item) => boolean): void {
		const removed = [...this.rows.values()].filter(test);
		for (const { id } of removed) {
			this.rows.delete(id);
			this.removals.emit(id);
		}
		this.announce(removed.length);
	}

	/** Puts these records in this order. When they are only some of the records, the others keep their places. */
	reorder(ids: readonly string[]): void {
		const moved = new Set(ids.filter(id => this.get(id)));
		const next = moved.values();
		const order = this.items.get().map(item => moved.has(item.id) ? this.get(next.next().value!)! : item);
		this.saveAll(order.flatMap((item, priority) => item.priority === priority ? [] : [{ ...item, priority }]));
	}

	/** The priority that puts a new record last. */
	nextPriority(): number {
		return this.items.get().reduce((next, item) => Math.max(next, (item.priority ?? 0) + 1), 0);
	}

	private announce(changed: number): void {
		if (changed > 0) {
			this.items.invalidate();
			this.changes.emit();
		}
	}
}
