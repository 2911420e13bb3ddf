import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import type { IconName } from "@/constants/Icons";
import { useWindowShape } from "@/hooks/UseWindowShape";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SPACE } from "@/theme/Tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface Props {
	icon: IconName;
	title: string;

	/** What to do next. */
	message?: string;

	/** Buttons or cards. */
	children?: ReactNode;
}

/** Fills its parent, and scrolls where that is too small. */
export function EmptyState({ icon, title, message, children }: Props): ReactNode {
	const styles = useStyles();
	const { short } = useWindowShape();
	return (
		<ScrollView contentContainerStyle={styles.content}>
			{!short && <View style={styles.badge}><Icon name={icon} size={36} colour="accent" /></View>}
			<AppText role="heading" aria-level={2} variant="heading" style={styles.text}>{title}</AppText>
			{message ? <AppText variant="secondary" style={styles.text}>{message}</AppText> : null}
			{children ? <View style={styles.actions}>{children}</View> : null}
		</ScrollView>
	);
}

const useStyles = themedStyles(colours => ({
	content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACE.small, padding: SPACE.page },
	badge: { padding: SPACE.row, marginBottom: SPACE.small, borderRadius: RADIUS.pill, backgroundColor: colours.accentSoft },
	text: { maxWidth: 360, textAlign: "center" },
	actions: { width: "100%", maxWidth: 360, gap: SPACE.item, marginTop: SPACE.card }
}));
