import type { LayoutMode } from "@mud-client/engine/layout";
import { t } from "@mud-client/locales";
import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { BlockView, leastHeightOf } from "../gameText/BlockView";
import { TextFrame, type TextFrameProps } from "../gameText/TextFrame";
import { type TextMetrics, useTextMetrics } from "../gameText/UseTextMetrics";
import { FollowList, type FollowListProps } from "./FollowList";
import { type LineRow, lineRowsOf, type ListedLine } from "./LineRows";
import type { RowMaker } from "./Rows";

type ListProps = Omit<FollowListProps<ListedLine, LineRow>, "items" | "maker" | "onRowWidth">;

interface Props extends ListProps, Pick<TextFrameProps, "actions" | "marks"> {
	lines: FollowListProps<ListedLine, LineRow>["items"];
	fontSize: number;

	/** By default, each line wraps by itself. */
	mode?: LayoutMode;
	onMetrics?: (metrics: TextMetrics) => void;
}

/** A list of game text that follows its last line. It fills its parent, which must provide the dark background. */
export function LineList({ lines, fontSize, mode = "wraps", actions, marks, onMetrics, ...rest }: Props): ReactNode {
	const [width, setWidth] = useState<number | null>(null);
	const { metrics, ruler } = useTextMetrics(fontSize, width);
	useEffect(() => {
		if (metrics.measured) {
			onMetrics?.(metrics);
		}
	}, [metrics, onMetrics]);

	const maker = useMemo<RowMaker<ListedLine, LineRow>>(() => ({
		rowsOf: (items, stretch, earlier) => lineRowsOf(items, stretch, mode, earlier),
		leastHeight: row => leastHeightOf(row, metrics),
		render: row => <BlockView row={row} metrics={metrics} />,
		gap: (id, count) => ({ id, content: StyledText.plain(t("reading:gap", { count })), origin: "client" })
	}), [mode, metrics]);

	return (
		<TextFrame actions={actions} marks={marks}>
			{ruler}
			<FollowList {...rest} items={lines} maker={maker} onRowWidth={rowWidth => rowWidth > 0 && setWidth(rowWidth)} />
		</TextFrame>
	);
}
