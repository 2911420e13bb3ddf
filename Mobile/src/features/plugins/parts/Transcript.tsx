import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LineList } from "@/components/list/LineList";
import type { ListedLine } from "@/components/list/LineRows";
import { GAME_COLOURS } from "@/theme/Colours";
import { ThemeProvider } from "@/theme/Theme";
import { RADIUS, SPACE } from "@/theme/Tokens";

const FONT_SIZE = 13;
const HEIGHT = { perLine: 17, most: 280 };

/** A small terminal that grows with its lines, up to a point. */
export function Transcript({ label, lines }: { label: string; lines: readonly ListedLine[] }): ReactNode {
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
