import type { Tap } from "@mud-client/scripting/types/Widget";
import { toPlainHtml } from "@mud-client/scripting/widgets/PlainHtml";
import { type ReactNode, useMemo } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { SPACE } from "@/theme/Tokens";

/** A page can hold thousands of links, and each button costs a phone several views. */
const MAX_BUTTONS = 200;

export function PlainHtmlView({ html, onTap }: { html: string; onTap: (tap: Tap) => void }): ReactNode {
	const { text, actions } = useMemo(() => toPlainHtml(html), [html]);
	return (
		<ScrollView nestedScrollEnabled keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
			<AppText selectable variant="secondary" colour="text">{text}</AppText>
			<View style={styles.actions}>
				{actions.slice(0, MAX_BUTTONS).map(({ id, label }, index) => (
					<Button key={index} kind="secondary" label={label} onPress={() => onTap({ id, x: 0, y: 0 })} style={styles.action} />
				))}
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: { padding: SPACE.small, gap: SPACE.small },
	actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.small },
	action: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: SPACE.small }
});
