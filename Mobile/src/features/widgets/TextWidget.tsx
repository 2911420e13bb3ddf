import type { Widget, WidgetContent } from "@mud-client/scripting/types/Widget";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LineList } from "@/components/list/LineList";
import { useTextSettings } from "@/hooks/UseTextSettings";
import { SPACE } from "@/theme/Tokens";
import { takesTouches, TapArea } from "./TapArea";

const LEAVE_TOUCHES = { passesTouches: true };

/** Text that replaced the old opens at its top, and text that was added to follows its end. */
export function TextWidget({ widget, content }: { widget: Widget; content: Extract<WidgetContent, { kind: "text" }> }): ReactNode {
	const { fontSize, mode } = useTextSettings();
	const touched = takesTouches(widget);
	const list = (
		<View style={styles.padded}>
			<LineList
				fromTop
				label={widget.title}
				lines={content.lines}
				edge={content.appended ? "end" : "start"}
				edition={content.edition}
				fontSize={widget.fontSize ?? fontSize}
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
