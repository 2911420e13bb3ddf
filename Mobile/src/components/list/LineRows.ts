import { type Block, blocksOf, type LayoutMode, MAX_JOINED_LENGTH, type ShownLine, type Stretch } from "@mud-client/engine/layout";
import type { ListRow } from "./Rows";

export type ListedLine = ShownLine;

export interface LineRow extends Block, ListRow {
	/** The piece's index, for a row that shows one piece of a very long line. */
	readonly piece?: number;
}

/** Longer lines are split into pieces, so that laying out one row stays cheap. */
export const PIECE_LENGTH = MAX_JOINED_LENGTH;

function rowsOfBlock(block: Block): LineRow[] {
	const { line: { id }, text } = block.lines[0]!;
	if (text.length <= PIECE_LENGTH) {
		return [{ fixed: block.fixed, lines: block.lines, id, key: String(id) }];
	}
	return Array.from({ length: Math.ceil(text.length / PIECE_LENGTH) }, (_, piece) => ({ ...block, id, key: `${id}.${piece}`, piece }));
}

const isSame = (a: Block, b: Block): boolean => a.lines.length === b.lines.length && a.lines.every((laid, index) => laid === b.lines[index]);

export function lineRowsOf(lines: readonly ListedLine[], stretch: Stretch, mode: LayoutMode, earlier: readonly LineRow[]): LineRow[] {
	const byKey = new Map(earlier.map(row => [row.key, row]));
	return blocksOf(lines, stretch, mode, earlier).flatMap(rowsOfBlock).map(row => {
		const known = byKey.get(row.key);
		return known && isSame(known, row) ? known : row;
	});
}
