import { type Block, blocksOf, type LaidLine, type LayoutMode, MAX_JOINED_LENGTH, type ShownLine, type Stretch } from "@mud-client/engine/layout";
import { FRAME_ALLOWANCE, weigh } from "@/utils/TextCost";
import type { ListRow } from "./Rows";

export type ListedLine = ShownLine;

export interface LineRow extends Block, ListRow {
	/** The part of its line's text that it shows, for a row that is one piece of a line. */
	readonly piece?: Stretch;
}

/** A piece ends at a space, if there is one this near. */
const LONGEST_WORD = 40;

/** Where the piece that starts at `from` ends. Laying out one piece stays cheap. */
function endOfPiece(text: string, from: number): number {
	const end = from + weigh(text.slice(from, from + MAX_JOINED_LENGTH), FRAME_ALLOWANCE).length;
	const tail = end < text.length ? text.slice(end - LONGEST_WORD, end) : "";
	return tail.includes(" ") ? end - LONGEST_WORD + tail.lastIndexOf(" ") + 1 : end;
}

function piecesOf(laid: LaidLine): LineRow[] {
	const { line: { id }, text } = laid;
	const rows: LineRow[] = [];
	let from = 0;
	do {
		const piece = { from, to: endOfPiece(text, from) };
		rows.push({ fixed: false, lines: [laid], id, key: `${id}.${rows.length}`, piece });
		from = piece.to;
	} while (from < text.length);
	return rows;
}

/** A paragraph is laid out as one, and a table or picture a line at a time. */
function isDrawnWhole({ fixed, lines }: Block): boolean {
	if (lines[0]!.text.length > MAX_JOINED_LENGTH) {
		return false;
	}
	const costs = lines.map(({ text }) => weigh(text, FRAME_ALLOWANCE).cost);
	return (fixed ? Math.max(...costs) : costs.reduce((sum, cost) => sum + cost)) < FRAME_ALLOWANCE;
}

function rowsOfBlock(block: Block): LineRow[] {
	const { id } = block.lines[0]!.line;
	return isDrawnWhole(block) ? [{ fixed: block.fixed, lines: block.lines, id, key: String(id) }] : block.lines.flatMap(piecesOf);
}

const isSame = (a: Block, b: Block): boolean => a.lines.length === b.lines.length && a.lines.every((laid, index) => laid === b.lines[index]);

export function lineRowsOf(lines: readonly ListedLine[], stretch: Stretch, mode: LayoutMode, earlier: readonly LineRow[]): LineRow[] {
	const byKey = new Map(earlier.map(row => [row.key, row]));
	return blocksOf(lines, stretch, mode, earlier).flatMap(rowsOfBlock).map(row => {
		const known = byKey.get(row.key);
		return known && isSame(known, row) ? known : row;
	});
}
