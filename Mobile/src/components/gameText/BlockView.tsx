import { memo, type ReactNode, useContext } from "react";
import { weigh } from "@/utils/TextCost";
import type { LineRow } from "../list/LineRows";
import { ArtBlock, fitOf } from "./ArtBlock";
import { drawRuns } from "./DrawnRuns";
import { artLineHeightOf, gameTextStyle } from "./GameTextStyle";
import { drawInTurn } from "./InTurn";
import { RowText } from "./RowText";
import { limitRuns, runsOfParagraph, runsOfPiece } from "./Runs";
import { ActionsContext, MarksContext } from "./TextActions";
import type { TextMetrics } from "./UseTextMetrics";

/** Spaces may hang past the edge, and glyphs from other fonts may be narrower, so a row can hold more than its columns. */
const GENEROUS_COLUMNS = 1.1;

export function leastHeightOf(row: LineRow, metrics: TextMetrics): number {
	if (row.fixed) {
		return row.lines.length * artLineHeightOf(fitOf(row, metrics).size);
	}
	const length = row.lines.reduce((sum, { text }) => sum + weigh(text.slice(row.piece?.from, row.piece?.to)).columns, 0);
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
	const runs = limitRuns(piece ? runsOfPiece(lines[0]!, piece, marks) : runsOfParagraph(lines, marks));
	const size = { text: runs.map(run => run.text).join(""), runs: runs.length, links: runs.filter(run => run.link).length };
	const drawn = drawInTurn(row, size, () => drawRuns(runs, actions));
	return <RowText lines={lines} actions={actions} style={gameTextStyle(metrics.fontSize, lines[0]!.line.origin)}>{drawn}</RowText>;
});
