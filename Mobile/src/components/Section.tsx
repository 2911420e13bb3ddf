import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/theme/Tokens";
import { AppText } from "./AppText";

/** A group of rows, cards or fields under a heading. */
export function Section({ title, children }: { title?: string; children: ReactNode }): ReactNode {
	return (
		<View style={styles.section}>
			{title ? <AppText role="heading" aria-level={2} variant="heading">{title}</AppText> : null}
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	section: { gap: SPACE.item }
});
