import { indexOfId, type ListItem, type ListRow, type RowMaker } from "./Rows";

/** How many items become rows at a time. */
const PAGE_SIZE = 300;

/**
 * The rows that a list shows while the player is scrolled away from its edge.
 * They are only ever added to, so trimming the source doesn't move the view.
 */
export interface HeldRows<Item, Row> {
	/** The source items when the list was held, plus any that have been added since. */
	readonly items: readonly Item[];
	readonly rows: readonly Row[];

	/** The index of the first item after the rows. */
	readonly to: number;
}

export function holdAround<Item extends ListItem, Row extends ListRow>(items: readonly Item[], id: number, maker: RowMaker<Item, Row>): HeldRows<Item, Row> {
	const index = indexOfId(items, id);
	const to = Math.min(items.length, index + PAGE_SIZE);
	return { items, rows: maker.rowsOf(items, { from: Math.max(0, index - PAGE_SIZE), to }, []), to };
}

export function withEarlier<Item extends ListItem, Row extends ListRow>(held: HeldRows<Item, Row>, maker: RowMaker<Item, Row>): HeldRows<Item, Row> {
	const to = indexOfId(held.items, held.rows[0]?.id ?? -1);
	return to === 0 ? held : { ...held, rows: maker.rowsOf(held.items, { from: Math.max(0, to - PAGE_SIZE), to }, []).concat(held.rows) };
}

/** How many items of the source come after the rows. */
export function countUnseen(held: HeldRows<ListItem, unknown>, source: readonly ListItem[]): number {
	const lastId = held.items[held.to - 1]?.id ?? -1;
	return source.length - 1 - source.findLastIndex(item => item.id <= lastId);
}

/** Adds the source's new items. The last held item is replaced too, because it may be an unfinished line that has since grown or gone. */
function withArrivals<Item extends ListItem>(items: readonly Item[], source: readonly Item[], gap: RowMaker<Item, ListRow>["gap"]): readonly Item[] {
	const last = items[items.length - 1];
	const oldest = source[0];
	if (!last || !oldest || source[source.length - 1] === last) {
		return items;
	}
	if (oldest.id <= last.id) {
		return items.slice(0, -1).concat(source.slice(source.findLastIndex(item => item.id < last.id) + 1));
	}
	const missing = oldest.id - last.id - 1;
	return items.concat(gap && missing > 0 ? [gap(last.id + 1, missing)] : [], source);
}

export function withLater<Item extends ListItem, Row extends ListRow>(
	held: HeldRows<Item, Row>,
	source: readonly Item[],
	maker: RowMaker<Item, Row>
): HeldRows<Item, Row> {
	const items = held.to < held.items.length ? held.items : withArrivals(held.items, source, maker.gap);
	const last = held.rows[held.rows.length - 1];
	if (!last || (items === held.items && held.to === items.length)) {
		return held;
	}

	// The last row is made again, since the items after it may belong to it.
	const kept = held.rows.filter(row => row.id < last.id);
	const to = Math.min(items.length, held.to + PAGE_SIZE);
	const added = maker.rowsOf(items, { from: items.findLastIndex(item => item.id < last.id) + 1, to }, held.rows.slice(kept.length));
	return { items, rows: kept.filter(row => row.id < (added[0]?.id ?? Infinity)).concat(added), to };
}
