import { t } from "@mud-client/locales";
import { type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { Platform, ScrollView, Text, type TextInput, View } from "react-native";
import { useStore } from "zustand";
import { Input } from "@/components/Input";
import { themedStyles } from "@/theme/Theme";
import { webStyle } from "@/utils/WebStyle";
import { selectionChanged, textChanged } from "../code/EditorState";
import { ColouredLine } from "../parts/ColouredLine";
import { useScrollAxis } from "@/hooks/UseScrollAxis";
import type { EditorStore } from "./EditorStore";
import { handleShortcut } from "./Shortcuts";
import { CODE_PADDING, useCodeMetrics } from "./UseCodeMetrics";

/** Lines are drawn in batches of this many, with two batches to spare on either side of the view. */
const BATCH = 12;
const SPARE_LINES = 2 * BATCH;

/** Room past the longest line, so that a phone's field never wraps what is typed before the next render widens it. */
const SPARE_COLUMNS = 12;
const CARET_MARGIN_COLUMNS = 4;

interface Props {
	store: EditorStore;

	/** The line with an error, counted from 1. */
	markedLine: number | null;
	onFocusChange: (focused: boolean) => void;
}

/**
 * A native text field with invisible text, laid over a highlighted copy of the visible lines.
 * Highlighting inside the field would make the system lay out the whole file again on every key and scroll.
 */
export function CodeField({ store, markedLine, onFocusChange }: Props): ReactNode {
	const styles = useStyles();
	const { document, selection, placed } = useStore(store);
	const { lineHeight, columnWidth, text: textStyle } = useCodeMetrics();
	const input = useRef<TextInput>(null);
	const [topBatch, setTopBatch] = useState(0);
	const down = useScrollAxis("y", offset => setTopBatch(Math.floor(offset / lineHeight / BATCH)));
	const across = useScrollAxis("x");

	const caretLine = document.lineAt(selection.end);
	const caretColumn = selection.start === selection.end ? document.lineBefore(selection.end).length : null;
	const { reveal: revealRows } = down;
	const { reveal: revealColumns } = across;
	useEffect(() => {
		if (placed) {
			input.current?.focus();
		}
	}, [placed]);
	useEffect(() => {
		if (caretColumn !== null && (placed || input.current?.isFocused())) {
			revealRows((caretLine - 1) * lineHeight, (caretLine + 2) * lineHeight + CODE_PADDING);
			revealColumns((caretColumn - CARET_MARGIN_COLUMNS) * columnWidth, (caretColumn + CARET_MARGIN_COLUMNS) * columnWidth);
		}
	}, [caretLine, caretColumn, placed, lineHeight, columnWidth, revealRows, revealColumns]);

	const { lines } = document;
	const first = Math.max(0, Math.min(topBatch * BATCH, lines.length) - SPARE_LINES);
	const shown = lines.slice(first, first + Math.ceil(down.size / lineHeight) + BATCH + 2 * SPARE_LINES);
	const height = Math.max(down.size, (lines.length + 2) * lineHeight + CODE_PADDING);
	const width = Math.max(across.size, (document.widestColumns + SPARE_COLUMNS) * columnWidth);
	const rowStyle = useMemo(() => [textStyle, { height: lineHeight }], [textStyle, lineHeight]);
	const topOf = (line: number): number => CODE_PADDING + line * lineHeight;

	return (
		<ScrollView {...down.props} keyboardShouldPersistTaps="always" contentContainerStyle={[styles.sheet, { height }]}>
			<View style={[styles.layer, styles.caretBand, { top: topOf(caretLine), height: lineHeight }]} />
			{markedLine !== null && <View style={[styles.layer, styles.errorBand, { top: topOf(markedLine - 1), height: lineHeight }]} />}
			<View aria-hidden style={[styles.gutter, { width: Math.max(2, String(lines.length).length) * columnWidth + 2 * CODE_PADDING }]}>
				<Text allowFontScaling={false} style={[textStyle, styles.layer, styles.numbers, { top: topOf(first) }]}>
					{shown.map((_, index) => first + index + 1).join("\n")}
				</Text>
			</View>
			<ScrollView {...across.props} horizontal keyboardShouldPersistTaps="always" style={styles.fill} contentContainerStyle={{ width, height }}>
				<View aria-hidden style={[styles.layer, styles.colours, { top: topOf(first) }]}>
					{shown.map((line, index) => <ColouredLine key={first + index} line={line} style={rowStyle} unscaled />)}
				</View>
				<Input
					ref={input}
					label={t("editor:source")}
					placeholder={t("editor:placeholder")}
					multiline
					scrollEnabled={false}
					rejectResponderTermination={false}
					allowFontScaling={false}
					importantForAutofill="no"
					textBreakStrategy="simple"
					keyboardType={Platform.OS === "ios" ? "ascii-capable" : "default"}
					value={document.text}
					selection={placed ?? undefined}
					onChangeText={text => store.setState(state => textChanged(state, text))}
					onSelectionChange={({ nativeEvent }) => store.setState(state => selectionChanged(state, nativeEvent.selection))}
					onKeyPress={event => handleShortcut(store, event)}
					onFocus={() => onFocusChange(true)}
					onBlur={() => onFocusChange(false)}
					style={[textStyle, styles.field, { width, height }]}
				/>
			</ScrollView>
		</ScrollView>
	);
}

/** The colour is almost transparent, because Android treats a fully transparent one as unset and draws the text in black. */
const INVISIBLE_INK = "#80808001";

const useStyles = themedStyles(colours => ({
	fill: { flex: 1 },
	sheet: { flexDirection: "row" },
	layer: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
	caretBand: { backgroundColor: colours.row },
	errorBand: { backgroundColor: colours.dangerSoft, borderLeftWidth: 3, borderLeftColor: colours.danger },
	gutter: { borderRightWidth: 1, borderRightColor: colours.line },
	numbers: { right: 6, color: colours.muted, textAlign: "right", userSelect: "none" },
	colours: { left: CODE_PADDING, userSelect: "none" },
	field: {
		color: INVISIBLE_INK,
		backgroundColor: "transparent",
		borderWidth: 0,
		borderRadius: 0,
		paddingHorizontal: CODE_PADDING,
		paddingVertical: CODE_PADDING,

		// Text is forced left to right, so that a line in a right-to-left script stays aligned with its highlighted copy.
		textAlign: "left",
		writingDirection: "ltr",
		...webStyle({ unicodeBidi: "isolate", caretColor: colours.accent, outlineStyle: "none", overflow: "hidden" })
	}
}));
