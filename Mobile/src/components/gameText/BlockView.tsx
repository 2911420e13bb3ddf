import { memo, type ReactNode, useContext } from "react";
import { type LineRow, PIECE_LENGTH } from "../list/LineRows";
import { ArtBlock, fitOf } from "./ArtBlock";
import { drawRuns } from "./DrawnRuns";
import { artLineHeightOf, gameTextStyle } from "./GameTextStyle";
import { RowText } from "./RowText";
import { runsOfParagraph, sliceRuns } from "./Runs";
import { ActionsContext, MarksContext } from "./TextActions";
import type { TextMetrics } from "./UseTextMetrics";

/** Spaces may hang past the edge, and glyphs from other fonts may be narrower, so a row can hold more than its columns. */
const GENEROUS_COLUMNS = 1.1;

const COUNTED_CHARACTERS = /^[ -~]*$/;

/** The minimum average width of a character outside ASCII, in columns. Other scripts have narrow letters and zero-width marks. */
const LEAST_LETTER_SHARE = 0.2;

const leastColumnsOf = (text: string): number => text.length * (COUNTED_CHARACTERS.test(text) ? 1 : LEAST_LETTER_SHARE);

export function leastHeightOf(row: LineRow, metrics: TextMetrics): number {
	if (row.fixed) {
		return row.lines.length * artLineHeightOf(fitOf(row, metrics).size);
	}
	const start = (row.piece ?? 0) * PIECE_LENGTH;
	const length = row.lines.reduce((sum, { text }) => sum + leastColumnsOf(text.slice(start, start + PIECE_LENGTH)), 0);
	return Math.max(1, Math.ceil(length * metrics.advance / (metrics.width * GENEROUS_COLUMNS))) * metrics.lineHeight;
}

/** A paragraph, or a table, map or banner. */
export const BlockView = memo(function BlockView({ row, metrics }: { row: LineRow; metrics: TextMetrics }): ReactNode {
	const actions = useContext(ActionsContext);
	const marks = useContext(MarksContext);
	if (row.fixed) {
		return <ArtBlock key={row.key} block={row} metrics={metrics} />;
	}
	const { lines, piece } = row;
	const all = runsOfParagraph(lines, marks);
	const runs = piece === undefined ? all : sliceRuns(all, piece * PIECE_LENGTH, (piece + 1) * PIECE_LENGTH);
	return <RowText lines={lines} actions={actions} style={gameTextStyle(metrics.fontSize, lines[0]!.line.origin)}>{drawRuns(runs, actions)}</RowText>;
});
