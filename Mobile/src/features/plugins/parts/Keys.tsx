import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SPACE } from "@/theme/Tokens";

/** A key with its text in the code font. */
export function Key({ text, tinted, onPress }: { text: string; tinted?: boolean; onPress: () => void }): ReactNode {
	const styles = useStyles();
	return (
		<Touchable label={text} tabIndex={-1} onPress={onPress} style={styles.key}>
			<View style={[styles.cap, tinted && styles.tinted]}>
				<AppText variant="code" colour={tinted ? "accent" : "text"} style={text.length <= 2 && !tinted && styles.symbol}>{text}</AppText>
			</View>
		</Touchable>
	);
}

/** Keys that scroll sideways, and leave the keyboard open when pressed. */
export function KeyStrip({ label, children }: { label: string; children: ReactNode }): ReactNode {
	const styles = useStyles();
	return (
		<ScrollView horizontal role="toolbar" aria-label={label} keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
			{children}
		</ScrollView>
	);
}

const useStyles = themedStyles(colours => ({
	strip: { paddingHorizontal: SPACE.tight },
	key: { paddingHorizontal: 2, paddingVertical: SPACE.tight },
	cap: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: SPACE.small,
		backgroundColor: colours.dialog,
		borderWidth: 1,
		borderColor: colours.line,
		borderRadius: RADIUS.row
	},
	tinted: { backgroundColor: colours.accentSoft, borderColor: colours.accentSoft },
	symbol: { fontSize: 17, lineHeight: 22 }
}));
