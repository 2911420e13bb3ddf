import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/theme/Theme";
import { SPACE } from "@/theme/Tokens";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import type { ScreenProps } from "./Screen";

/** A screen shown as a panel beside the game. It has a thin header, and a close button in place of Back. */
export function Panel({ title, subtitle, actions, banner, onBack, children }: ScreenProps): ReactNode {
	const styles = useStyles();
	return (
		<View role="complementary" aria-label={title} style={styles.fill}>
			<View style={styles.header}>
				<AppText role="heading" variant="label">{title}</AppText>
				<AppText variant="caption" numberOfLines={1} style={styles.fill}>{subtitle}</AppText>
				<View style={styles.actions}>
					{actions}
					<IconButton icon="close" colour="muted" label={t("controls:closePanel", { title })} onPress={onBack} />
				</View>
			</View>
			{banner}
			<View style={styles.fill}>{children}</View>
		</View>
	);
}

const useStyles = themedStyles(colours => ({
	fill: { flex: 1, overflow: "hidden" },
	header: { flexDirection: "row", alignItems: "center", gap: SPACE.small, paddingLeft: SPACE.page, backgroundColor: colours.card },
	actions: { flexDirection: "row" }
}));
