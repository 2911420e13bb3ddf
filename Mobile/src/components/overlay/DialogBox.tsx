import type { ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SHADOW, SPACE } from "@/theme/Tokens";
import { AppText } from "../AppText";

export interface DialogBoxProps {
	title: string;

	/** Buttons, the main one last. They stay in view while the rest scrolls. */
	actions?: ReactNode;

	/** False for children that scroll by themselves. */
	scroll?: boolean;
	children?: ReactNode;
}

/** A box over a scrim that fills its parent. */
export function DialogBox({ title, actions, scroll = true, onScrimPress, children }: DialogBoxProps & { onScrimPress?: () => void }): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.scrim}>
			{onScrimPress && <Pressable aria-hidden tabIndex={-1} onPress={onScrimPress} style={StyleSheet.absoluteFill} />}
			<View style={styles.box}>
				<AppText role="heading" variant="heading" numberOfLines={3} style={styles.title}>{title}</AppText>
				{scroll
					? <ScrollView keyboardShouldPersistTaps="handled" style={styles.shrinking} contentContainerStyle={styles.content}>{children}</ScrollView>
					: <View style={[styles.shrinking, styles.content]}>{children}</View>}
				{actions ? <View style={styles.actions}>{actions}</View> : null}
			</View>
		</View>
	);
}

const useStyles = themedStyles(colours => ({
	scrim: { flex: 1, alignItems: "center", justifyContent: "center", padding: SPACE.row, backgroundColor: colours.scrim },
	box: {
		width: "100%",
		maxWidth: 420,
		maxHeight: "100%",
		paddingVertical: SPACE.dialog,
		gap: SPACE.small,
		backgroundColor: colours.dialog,
		borderRadius: RADIUS.dialog,
		boxShadow: SHADOW.raised
	},
	title: { flexShrink: 0, paddingHorizontal: SPACE.dialog },
	shrinking: { flexGrow: 0, flexShrink: 1 },
	content: { paddingHorizontal: SPACE.dialog, paddingVertical: SPACE.tight, gap: SPACE.card },
	actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: SPACE.small, paddingHorizontal: SPACE.dialog, paddingTop: SPACE.tight }
}));
