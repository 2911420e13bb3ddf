import { type ReactNode, useCallback } from "react";
import { StyledLine } from "../StyledLine";
import { FollowList, type FollowListProps } from "./FollowList";
import { keyOfRow, type ListedLine, toRows } from "./LineRows";

interface Props extends Pick<FollowListProps<ListedLine>, "label" | "fromTop" | "place" | "onRowWidth" | "ref"> {
	lines: readonly ListedLine[];
	fontSize: number;
}

/** Game text that follows its last line. It fills its parent, which gives it a dark ground. */
export function LineList({ lines, fontSize, ...rest }: Props): ReactNode {
	const renderRow = useCallback(
		(row: ListedLine) => <StyledLine content={row.content} origin={row.origin} piece={row.piece} fontSize={fontSize} />,
		[fontSize]
	);
	return <FollowList {...rest} items={lines} keyOf={keyOfRow} toRows={toRows} renderItem={renderRow} />;
}
