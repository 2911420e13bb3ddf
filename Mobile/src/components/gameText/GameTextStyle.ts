import { type StyleProp, StyleSheet, type TextStyle } from "react-native";
import { ORIGIN_COLOURS } from "@/theme/Colours";
import { MONO_METRICS, MONOSPACE } from "@/theme/Tokens";
import { webStyle } from "@/utils/WebStyle";

const LINE_SPACING = 1.3;

export const lineHeightOf = (fontSize: number): number => Math.round(fontSize * LINE_SPACING);

/** Art has a tighter line height, so that its vertical strokes join up. */
export const artLineHeightOf = (fontSize: number): number => Math.floor(fontSize * MONO_METRICS.boxHeight);

/** One style sheet per font size, so that its style is resolved once and not for every row. */
const sizes = new Map<number, TextStyle>();

export function gameTextStyle(fontSize: number, origin: keyof typeof ORIGIN_COLOURS = "server"): StyleProp<TextStyle> {
	if (!sizes.has(fontSize)) {
		sizes.set(fontSize, StyleSheet.create({ size: { fontSize, lineHeight: lineHeightOf(fontSize) } }).size);
	}
	return [styles.line, colours[origin], sizes.get(fontSize)];
}

export function artTextStyle(fontSize: number): StyleProp<TextStyle> {
	return [styles.line, colours.server, styles.art, { fontSize, lineHeight: artLineHeightOf(fontSize) }];
}

const styles = StyleSheet.create({
	// On the web, a positioned row would get a paint layer of its own.
	// Without `geometricPrecision`, some browsers round glyphs to whole pixels, and art could not be fitted.
	line: { ...MONOSPACE, writingDirection: "ltr", ...webStyle({ position: "static", fontKerning: "none", textRendering: "geometricPrecision" }) },
	art: webStyle({ whiteSpace: "pre" })
});

const colours = StyleSheet.create({
	server: { color: ORIGIN_COLOURS.server },
	plugin: { color: ORIGIN_COLOURS.plugin },
	input: { color: ORIGIN_COLOURS.input },
	client: { color: ORIGIN_COLOURS.client }
});
