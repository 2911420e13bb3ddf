import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useIsCramped } from "@/hooks/UseIsCramped";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SHADOW, SPACE } from "@/theme/Tokens";
import { AppText } from "../AppText";
import { Scrim } from "./Scrim";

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
	const heading = <AppText role="heading" variant="heading" numberOfLines={3} style={styles.title}>{title}</AppText>;
	const buttons = actions ? <View style={styles.actions}>{actions}</View> : null;

	// With a keyboard over most of the window, a fixed title and buttons would leave no room for the field.
	const allScrolls = useIsCramped() && scroll;
	return (
		<View style={styles.scrim}>
			{onScrimPress && <Scrim onPress={onScrimPress} />}
			<View style={[styles.box, allScrolls && styles.tightBox]}>
				{!allScrolls && heading}
				{scroll
					? (
							<ScrollView keyboardShouldPersistTaps="handled" style={styles.shrinking}>
								{allScrolls && heading}
								<View style={styles.content}>{children}</View>
								{allScrolls && buttons}
							</ScrollView>
						)
					: <View style={[styles.shrinking, styles.content]}>{children}</View>}
				{!allScrolls && buttons}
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
	tightBox: { paddingVertical: SPACE.small },
	title: { flexShrink: 0, paddingHorizontal: SPACE.dialog },
	shrinking: { flexGrow: 0, flexShrink: 1 },
	content: { paddingHorizontal: SPACE.dialog, paddingVertical: SPACE.tight, gap: SPACE.card },
	actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: SPACE.small, paddingHorizontal: SPACE.dialog, paddingTop: SPACE.tight }
}));
