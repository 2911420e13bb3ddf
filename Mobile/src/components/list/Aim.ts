import type { FlashListRef } from "@shopify/flash-list";
import type { ListRow } from "./Rows";

/** A scroll target: a point in the list, and how far below the top of the view it should be. It stays valid when the layout changes. */
export interface Aim {
	/** The row's key, and the id of an item to fall back on if no row has that key. */
	readonly key?: string;
	readonly id: number;

	/** How far down the row the point is, from 0 to 1. */
	readonly share: number;
	readonly top: number;
}

/** The point at the top of the view. */
export function aimAtTop<Row extends ListRow>(list: FlashListRef<Row>, rows: readonly Row[]): Aim | null {
	const index = Math.max(0, list.getFirstVisibleIndex());
	const layout = list.getLayout(index);
	const offset = list.getAbsoluteLastScrollOffset();
	const row = rows[index];
	return row && layout ? { key: row.key, id: row.id, share: Math.max(0, offset - layout.y) / Math.max(1, layout.height), top: 0 } : null;
}

/** The scroll offset that reaches an aim, going by the rows measured so far. */
export function offsetFor<Row extends ListRow>(list: FlashListRef<Row>, rows: readonly Row[], aim: Aim): number | null {
	const keyed = rows.findIndex(row => row.key === aim.key);
	const layout = list.getLayout(keyed >= 0 ? keyed : Math.max(0, rows.findLastIndex(row => row.id <= aim.id)));
	if (!layout) {
		return null;
	}
	const most = list.getChildContainerDimensions().height - list.getWindowSize().height;
	return Math.round(Math.max(0, Math.min(most, layout.y + aim.share * layout.height - aim.top)));
}
