import type { Widget, WidgetLine } from "@mud-client/scripting/types/Widget";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LineList } from "@/components/list/LineList";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { SPACE } from "@/theme/Tokens";
import { takesTouches, TapArea } from "./TapArea";

export function TextWidget({ widget, lines }: { widget: Widget; lines: readonly WidgetLine[] }): ReactNode {
	const { fontSize } = useLive(useClient().library.settings);
	const list = <View style={styles.padded}><LineList label={widget.title} lines={lines} fontSize={fontSize} fromTop /></View>;
	return takesTouches(widget) ? <TapArea accessible={false} widget={widget}>{list}</TapArea> : list;
}

const styles = StyleSheet.create({
	padded: { flex: 1, paddingHorizontal: SPACE.small, paddingVertical: SPACE.tight }
});
