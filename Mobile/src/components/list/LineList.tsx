import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { type ReactNode, useCallback } from "react";
import { StyledLine } from "../StyledLine";
import { FollowList } from "./FollowList";

interface ListedLine {
	/** Unique in the list, and the same for as long as the line is in it. */
	readonly id: number;
	readonly content: StyledText;
}

interface Props {
	label: string;
	lines: readonly ListedLine[];
	fontSize: number;
}

const keyOf = (line: ListedLine): string => String(line.id);

/** Game text that follows its last line. It fills its parent, which gives it a dark ground. */
export function LineList({ label, lines, fontSize }: Props): ReactNode {
	const renderLine = useCallback((line: ListedLine) => <StyledLine content={line.content} fontSize={fontSize} />, [fontSize]);
	return <FollowList label={label} items={lines} keyOf={keyOf} renderItem={renderLine} />;
}
