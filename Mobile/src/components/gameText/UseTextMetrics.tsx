import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { MONO_METRICS } from "@/theme/Tokens";
import { gameTextStyle, lineHeightOf } from "./GameTextStyle";

export interface TextMetrics {
	readonly fontSize: number;

	/** The room for a row, and one character's size, in points. */
	readonly width: number;
	readonly advance: number;
	readonly lineHeight: number;

	/** False while the values are only an estimate. */
	readonly measured: boolean;
}

const RULER = "\u00a0".repeat(50);

/**
 * Measures game text with a sample string (`ruler`), which the caller must render.
 * This accounts for the system's text size and its rounding of glyph widths.
 */
export function useTextMetrics(fontSize: number, width: number | null): { metrics: TextMetrics; ruler: ReactNode } {
	const [size, setSize] = useState<{ width: number; height: number } | null>(null);
	const { width: guessedWidth, fontScale } = useWindowDimensions();
	const measured = size !== null && width !== null;
	const room = width ?? guessedWidth;
	const advance = size ? size.width / RULER.length : fontSize * fontScale * MONO_METRICS.advance;
	const lineHeight = size?.height ?? lineHeightOf(fontSize);
	const metrics = useMemo(() => ({ fontSize, width: room, advance, lineHeight, measured }), [fontSize, room, advance, lineHeight, measured]);
	const ruler = useMemo(() => (
		<View aria-hidden style={styles.track}>
			<Text style={gameTextStyle(fontSize)} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}>{RULER}</Text>
		</View>
	), [fontSize]);
	return { metrics, ruler };
}

const styles = StyleSheet.create({
	track: { position: "absolute", width: 4000, alignItems: "flex-start", opacity: 0, pointerEvents: "none", userSelect: "none" }
});
