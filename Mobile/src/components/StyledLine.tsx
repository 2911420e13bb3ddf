import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { Span } from "@mud-client/protocol/types/Span";
import { memo, type ReactNode } from "react";
import { StyleSheet, Text, type TextStyle } from "react-native";
import { GAME_COLOURS } from "@/theme/Colours";
import { FONTS, MONOSPACE } from "@/theme/Tokens";

const LINE_SPACING = 1.3;

export function gameTextStyle(fontSize: number): TextStyle {
	return { ...MONOSPACE, color: GAME_COLOURS.text, fontSize, lineHeight: Math.round(fontSize * LINE_SPACING) };
}

function decorationOf({ underline, strikethrough }: Span): TextStyle["textDecorationLine"] {
	if (underline) {
		return strikethrough ? "underline line-through" : "underline";
	}
	return strikethrough ? "line-through" : undefined;
}

function styleOf(span: Span): TextStyle {
	return {
		color: span.inverse ? span.bg ?? GAME_COLOURS.background : span.fg ?? undefined,
		backgroundColor: span.inverse ? span.fg ?? GAME_COLOURS.text : span.bg ?? undefined,
		fontFamily: span.bold ? FONTS.monoBold : span.italic ? FONTS.monoItalic : undefined,
		textDecorationLine: decorationOf(span)
	};
}

/** One line of game text in its colours, for a dark ground. */
export const StyledLine = memo(function StyledLine({ content, fontSize }: { content: StyledText; fontSize: number }): ReactNode {
	const spans = content.spans();
	return (
		<Text selectable style={[styles.line, gameTextStyle(fontSize)]}>
			{spans.length === 0 ? " " : spans.map((span, index) => <Text key={index} style={styleOf(span)}>{span.text}</Text>)}
		</Text>
	);
});

const styles = StyleSheet.create({
	line: { writingDirection: "ltr" }
});
