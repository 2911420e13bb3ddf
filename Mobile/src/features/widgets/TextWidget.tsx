import type { Widget, WidgetContent } from "@mud-client/scripting/types/Widget";
import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { LineList } from "@/components/list/LineList";
import { useTextSettings } from "@/hooks/UseTextSettings";
import { SPACE } from "@/theme/Tokens";
import { colourLimiter, runsPerLine } from "./ColourLimit";
import { takesTouches, TapArea } from "./TapArea";

const LEAVE_TOUCHES = { passesTouches: true };

/** A line's least height, as a share of the font size. Text that keeps its columns may shrink. */
const LINE_SHARE = { wrapping: 1.2, fixed: 0.8 };

interface Props {
	widget: Widget;
	content: Extract<WidgetContent, { kind: "text" }>;
	height: number;
}

/** A text widget. It opens at the top when its text is replaced, and follows the end when text is appended. */
export function TextWidget({ widget, content, height }: Props): ReactNode {
	const { fontSize, mode } = useTextSettings();
	const size = widget.fontSize ?? fontSize;
	const maxRuns = runsPerLine(height / (size * (widget.wrap ? LINE_SHARE.wrapping : LINE_SHARE.fixed)));
	const limitColours = useMemo(() => colourLimiter(maxRuns), [maxRuns]);
	const lines = useMemo(() => content.lines.map(limitColours), [content, limitColours]);
	const touched = takesTouches(widget);
	const list = (
		<View style={styles.padded}>
			<LineList
				fromTop
				label={widget.title}
				lines={lines}
				edge={content.appended ? "end" : "start"}
				edition={content.edition}
				fontSize={size}
				mode={widget.wrap ? mode : "fixed"}
				actions={touched ? LEAVE_TOUCHES : undefined}
			/>
		</View>
	);
	return touched ? <TapArea accessible={false} widget={widget}>{list}</TapArea> : list;
}

const styles = StyleSheet.create({
	padded: { flex: 1, paddingHorizontal: SPACE.small, paddingVertical: SPACE.tight }
});
