import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { SPACE } from "@/theme/Tokens";

/** Stands in for a widget that can't be drawn. */
export function WidgetNotice({ message }: { message: string }): ReactNode {
	return (
		<View style={styles.notice}>
			<Icon name="warning" size={16} colour="warning" />
			<AppText variant="caption" style={styles.message}>{message}</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	notice: { flex: 1, flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACE.small, paddingHorizontal: SPACE.small },
	message: { flexShrink: 1 }
});
