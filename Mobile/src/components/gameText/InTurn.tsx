import { type ReactNode, useEffect, useMemo, useState } from "react";
import { LINK_COST, RUN_COST, weigh } from "@/utils/TextCost";
import { drawLater, drawNow } from "./DrawingTurns";

/** A screenful of rows that cost less than this fits in one frame. */
const TRIFLING_COST = 200;

/** Blank until a frame has room for it. `subject` is the same object for as long as the text is the same. */
function InTurn({ subject, cost, draw }: { subject: object; cost: number; draw: () => ReactNode }): ReactNode {
	// eslint-disable-next-line react-hooks/exhaustive-deps -- new text must ask again, even at the same cost
	const fitsAtOnce = useMemo(() => drawNow(cost), [subject]);
	const [begun, setBegun] = useState<object | null>(null);
	const isDrawn = fitsAtOnce || begun === subject;
	useEffect(() => isDrawn ? undefined : drawLater(cost, () => setBegun(subject)), [isDrawn, cost, subject]);
	return isDrawn ? draw() : " ";
}

interface RowSize {
	readonly text: string;
	readonly runs: number;
	readonly links: number;
}

/** Draws a row's text. Costly rows are spread over frames, so that a screenful of them can't freeze the app. */
export function drawInTurn(subject: object, { text, runs, links }: RowSize, draw: () => ReactNode): ReactNode {
	const cost = runs * RUN_COST + links * LINK_COST + weigh(text).cost;
	return cost < TRIFLING_COST ? draw() : <InTurn subject={subject} cost={cost} draw={draw} />;
}
