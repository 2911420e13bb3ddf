import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LineList } from "@/components/list/LineList";
import { GAME_COLOURS } from "@/theme/Colours";
import { ThemeProvider } from "@/theme/Theme";
import { RADIUS, SPACE } from "@/theme/Tokens";

export interface TranscriptLine {
	readonly id: number;
	readonly content: StyledText;
}

const FONT_SIZE = 13;
const HEIGHT = { perLine: 17, most: 280 };

/** A small terminal that grows with its lines, up to a point. */
export function Transcript({ label, lines }: { label: string; lines: readonly TranscriptLine[] }): ReactNode {
	const height = Math.min(HEIGHT.most, (lines.length + 2) * HEIGHT.perLine);
	return (
		<ThemeProvider dark>
			<View style={[styles.frame, { height }]}><LineList label={label} lines={lines} fontSize={FONT_SIZE} fromTop /></View>
		</ThemeProvider>
	);
}

const styles = StyleSheet.create({
	frame: { padding: SPACE.small, overflow: "hidden", borderRadius: RADIUS.row, backgroundColor: GAME_COLOURS.background }
});
