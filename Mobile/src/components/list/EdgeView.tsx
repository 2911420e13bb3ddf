import type { Live } from "@mud-client/engine/utils";
import { Fragment, type ReactNode, useLayoutEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { usePacedLive } from "@/hooks/UseLive";
import { webStyle } from "@/utils/WebStyle";
import { type Edge, type EdgeRows, type ListItem, type ListRow, NO_EDGE_ROWS, type RowMaker, rowsAtEdge } from "./Rows";

/** Blank space beyond the rows, so that the view can start scrolling on a drag or a wheel. */
const RUNWAY = 3000;

interface EdgeProps<Item extends ListItem, Row extends ListRow> {
	source: Live<readonly Item[]>;
	maker: RowMaker<Item, Row>;
	edge: Edge;
	height: number;

	/** Puts rows that don't fill the height at its top. */
	fromTop?: boolean;

	/** Called when the content's height may have changed, for a view that fills a scroller. */
	onGrow?: () => void;
}

/** New items re-render only this component. */
function Rows<Item extends ListItem, Row extends ListRow>(props: EdgeProps<Item, Row> & { onComplete: (complete: boolean) => void }): ReactNode {
	const { source, maker, edge, height, onGrow, onComplete } = props;
	const items = usePacedLive(source);
	const last = useMemo(() => ({ maker, shown: NO_EDGE_ROWS as EdgeRows<Row> }), [maker]);
	const shown = useMemo(() => rowsAtEdge(items, maker, { edge, height }, last.shown), [items, maker, edge, height, last]);
	last.shown = shown;

	const { rows, complete } = shown;
	const growth = complete && rows;
	useLayoutEffect(() => {
		onComplete(growth !== false);
		onGrow?.();
	}, [growth, onComplete, onGrow]);
	return rows.map(row => <Fragment key={row.key}>{maker.render(row)}</Fragment>);
}

/** The rows at one edge of a list, as plain views. A new line costs one row, with no measuring and no scrolling. */
export function EdgeView<Item extends ListItem, Row extends ListRow>(props: EdgeProps<Item, Row>): ReactNode {
	const { edge, height, fromTop, onGrow } = props;
	const [complete, setComplete] = useState(false);
	useLayoutEffect(() => onGrow?.(), [onGrow, complete, height]);

	const fitsRows = onGrow && complete;
	const atTop = edge === "start" || (fromTop && fitsRows);
	return (
		<View style={fitsRows ? undefined : { height: onGrow ? height + RUNWAY : height }}>
			<View style={[fitsRows ? { minHeight: height } : styles.window, !atTop && styles.atBottom]}><Rows {...props} onComplete={setComplete} /></View>
		</View>
	);
}

const styles = StyleSheet.create({
	// Containment keeps a new line from laying out anything around it.
	window: { position: "absolute", inset: 0, overflow: "hidden", ...webStyle({ contain: "strict" }) },
	atBottom: { justifyContent: "flex-end" }
});
