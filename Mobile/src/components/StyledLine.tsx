import type { LineOrigin } from "@mud-client/engine/types/Session";
import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { Span } from "@mud-client/protocol/types/Span";
import { memo, type ReactNode } from "react";
import { type StyleProp, StyleSheet, Text, type TextStyle } from "react-native";
import { GAME_COLOURS, ORIGIN_COLOURS } from "@/theme/Colours";
import { FONTS, MONOSPACE } from "@/theme/Tokens";
import { spansOfPiece } from "./list/LineRows";
import { type RunStyle, TextRun } from "./TextRun";

const LINE_SPACING = 1.3;

export function gameTextStyle(fontSize: number): StyleProp<TextStyle> {
	return [styles.line, { fontSize, lineHeight: Math.round(fontSize * LINE_SPACING) }];
}

function decorationOf({ underline, strikethrough }: Span): TextStyle["textDecorationLine"] {
	if (underline) {
		return strikethrough ? "underline line-through" : "underline";
	}
	return strikethrough ? "line-through" : undefined;
}

function styleOf(span: Span): RunStyle {
	return {
		color: span.inverse ? span.bg ?? GAME_COLOURS.background : span.fg ?? undefined,
		backgroundColor: span.inverse ? span.fg ?? GAME_COLOURS.text : span.bg ?? undefined,
		fontFamily: span.bold ? FONTS.monoBold : span.italic ? FONTS.monoItalic : undefined,
		textDecorationLine: decorationOf(span)
	};
}

/** Past this many changes of style, the rest of a row keeps the style it has come to. */
const MAX_SPANS = 400;

function drawableSpans(content: StyledText, piece: number | undefined): Span[] {
	const spans = piece === undefined ? content.spans() : spansOfPiece(content.spans(), piece);
	const rest = spans.splice(MAX_SPANS);
	return rest[0] ? [...spans, { ...rest[0], text: rest.map(span => span.text).join("") }] : spans;
}

interface Props {
	content: StyledText;
	fontSize: number;
	origin?: LineOrigin;

	/** Shows only this piece of a very long line. */
	piece?: number;
}

/** One line of game text in its colours, for a dark ground. */
export const StyledLine = memo(function StyledLine({ content, fontSize, origin = "server", piece }: Props): ReactNode {
	const spans = drawableSpans(content, piece);
	return (
		<Text selectable style={[gameTextStyle(fontSize), { color: ORIGIN_COLOURS[origin] }]}>
			{spans.length === 0 ? " " : spans.map((span, index) => <TextRun key={index} style={styleOf(span)}>{span.text}</TextRun>)}
		</Text>
	);
});

const styles = StyleSheet.create({
	line: { ...MONOSPACE, writingDirection: "ltr" }
});
