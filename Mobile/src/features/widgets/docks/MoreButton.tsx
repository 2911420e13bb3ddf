import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";

export const MORE_WIDTH = 56;

/** Says how many of a dock's widgets are out of sight, and leads to them. */
export function MoreButton({ count, onPress, style }: { count: number; onPress: () => void; style: StyleProp<ViewStyle> }): ReactNode {
	const label = t("widgets:more", { count });
	return (
		<Touchable label={label} onPress={onPress} style={[styles.button, style]}>
			<AppText variant="caption" colour="accent" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>{label}</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: { position: "absolute", width: MORE_WIDTH, alignItems: "center", justifyContent: "center" },
	label: { fontWeight: "600" }
});
