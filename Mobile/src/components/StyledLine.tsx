import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { drawRuns } from "./gameText/DrawnRuns";
import { gameTextStyle } from "./gameText/GameTextStyle";

/** One line of game text in its colours, for a dark background. Nothing in it can be tapped. */
export function StyledLine({ content, fontSize }: { content: StyledText; fontSize: number }): ReactNode {
	return <Text style={gameTextStyle(fontSize)}>{drawRuns(content.spans(), { inert: true })}</Text>;
}
