import type { Stretch } from "@mud-client/engine/layout";
import type { ReactElement } from "react";

/** Ids rise from item to item. An item is the same object for as long as it is unchanged. */
export interface ListItem {
	readonly id: number;
}

export interface ListRow {
	/** The id of its first item. */
	readonly id: number;
	readonly key: string;
}

/** Builds a list's rows from its items. Passing a new `RowMaker` signals a new layout, such as another font size. */
export interface RowMaker<Item extends ListItem, Row extends ListRow> {
	/** The first row may start above the stretch. Rows that are unchanged since `earlier` are the same objects. */
	rowsOf(items: readonly Item[], stretch: Stretch, earlier: readonly Row[]): readonly Row[];

	/** A lower bound on the row's height. */
	leastHeight(row: Row): number;
	render(row: Row): ReactElement;

	/** Builds a placeholder item that says how many items are missing at this point. */
	gap?(id: number, count: number): Item;
}

export type Edge = "start" | "end";

export interface EdgeRows<Row> {
	readonly rows: readonly Row[];

	/** Whether these are all the rows that there are. */
	readonly complete: boolean;

	/** How many items it took to fill the height. */
	readonly used: number;
}

export const NO_EDGE_ROWS: EdgeRows<never> = { rows: [], complete: true, used: 0 };

const SPARE_ITEMS = 4;

export function indexOfId(items: readonly ListItem[], id: number): number {
	return Math.max(0, items.findLastIndex(item => item.id <= id));
}

/** Just enough rows to fill a height at one edge of a list. The work doesn't depend on how long the list is. */
export function rowsAtEdge<Item extends ListItem, Row extends ListRow>(
	items: readonly Item[],
	maker: RowMaker<Item, Row>,
	{ edge, height }: { readonly edge: Edge; readonly height: number },
	earlier: EdgeRows<Row>
): EdgeRows<Row> {
	for (let count = earlier.used + SPARE_ITEMS; ; count *= 2) {
		const stretch = edge === "end" ? { from: Math.max(0, items.length - count), to: items.length } : { from: 0, to: Math.min(items.length, count) };
		const all = maker.rowsOf(items, stretch, earlier.rows);
		let taken = 0;
		let filled = 0;
		while (taken < all.length && filled <= height) {
			filled += maker.leastHeight(all[edge === "end" ? all.length - 1 - taken : taken]!);
			taken++;
		}
		if (filled > height || count >= items.length) {
			const rows = edge === "end" ? all.slice(-taken) : all.slice(0, taken);
			const used = edge === "end" && rows[0] ? items.length - indexOfId(items, rows[0].id) : taken;
			return { rows, complete: count >= items.length && taken === all.length, used };
		}
	}
}
