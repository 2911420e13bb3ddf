import { type Block, findWebAddresses, isPainted, type LaidLine } from "@mud-client/engine/layout";
import { memo, type ReactNode, useContext, useState } from "react";
import { ROW_COST } from "@/utils/TextCost";
import { drawNow } from "./DrawingTurns";
import { drawRuns } from "./DrawnRuns";
import { artTextStyle } from "./GameTextStyle";
import { drawInTurn } from "./InTurn";
import { RowText } from "./RowText";
import { limitRuns, runsOfLine, sliceRuns } from "./Runs";
import { MarksContext, type TextActions } from "./TextActions";

/** Characters that take two columns, and marks that take none. */
const WIDE = /[\u1100-\u115f\u2e80-\ud7a3\uf900-\ufaff\uff01-\uff60]/g;
const COMBINING = /[\u0300-\u036f]/g;

/** Every run in sight is painted again when a line arrives, and the smaller the font, the more rows are in sight. The least keeps all of 80 columns. */
const RUNS_IN_A_ROW = { perPoint: 12, least: 84 };

const shownTextOf = ({ line, text }: LaidLine): string => line.body ? line.content.text().trimEnd() : text;

export function columnsOf({ lines }: Block): number {
	return Math.max(1, ...lines.map(shownTextOf).map(text => text.length + (text.match(WIDE)?.length ?? 0) - (text.match(COMBINING)?.length ?? 0)));
}

/** How many columns are empty at the left of every row. */
export function marginOf({ lines }: Block): number {
	const indents = lines.filter(laid => shownTextOf(laid) !== "").map(laid => {
		const indent = shownTextOf(laid).search(/\S|$/);
		return indent > 0 && sliceRuns(laid.line.content.spans(), 0, indent).some(isPainted) ? 0 : indent;
	});
	return indents.length > 0 ? Math.min(...indents) : 0;
}

interface Props {
	fontSize: number;
	actions: TextActions;
}

const ArtRow = memo(function ArtRow({ laid, length, fontSize, actions }: Props & { laid: LaidLine; length: number }): ReactNode {
	const marks = useContext(MarksContext);
	const most = Math.max(RUNS_IN_A_ROW.least, Math.round(fontSize * RUNS_IN_A_ROW.perPoint));
	const { text, line: { content } } = laid;
	const addresses = findWebAddresses(text).length;

	// The runs are only counted here, since making them for a whole picture would itself take a frame.
	const size = { text, runs: Math.min(most, content.mostRuns() + 2 * addresses), links: Math.min(most, content.linkCount + addresses) };
	const drawn = drawInTurn(laid, size, () => drawRuns(limitRuns(sliceRuns(runsOfLine(laid, marks), 0, length), most), actions));
	return <RowText fixed lines={[laid]} actions={actions} style={artTextStyle(fontSize)}>{drawn}</RowText>;
});

/** A block's rows, unwrapped. Trailing spaces are kept as far as its widest row, since they may be coloured. */
export function ArtRows({ block, ...rest }: Props & { block: Block }): ReactNode {
	// A picture mounts all of its rows at once, which leaves less of the frame for their text.
	useState(() => drawNow(block.lines.length * ROW_COST));
	const length = Math.max(...block.lines.map(laid => shownTextOf(laid).length));
	return block.lines.map(laid => <ArtRow key={laid.line.id} laid={laid} length={length} {...rest} />);
}
