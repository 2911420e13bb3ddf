import { t } from "@mud-client/locales";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/theme/Theme";
import { SPACE, TOUCH_TARGET } from "@/theme/Tokens";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";

export const LATEST_BAR_HEIGHT = 28;

/** The divider above a list's live end. A tap goes back to following it. */
export const LatestBar = memo(function LatestBar({ onPress }: { onPress: () => void }): ReactNode {
	const styles = useStyles();
	return (
		<Touchable label={t("app:latest")} onPress={onPress} style={styles.target}>
			<View style={styles.bar}>
				<Icon name="down" size={16} colour="accent" />
				<AppText variant="label" colour="accent" maxFontSizeMultiplier={1.2}>{t("app:latest")}</AppText>
			</View>
		</Touchable>
	);
});

const useStyles = themedStyles(colours => ({
	// The touch target overlaps the text above and below, so that the bar can be thin.
	target: { justifyContent: "center", marginVertical: (LATEST_BAR_HEIGHT - TOUCH_TARGET) / 2, zIndex: 1, userSelect: "none" },
	bar: {
		height: LATEST_BAR_HEIGHT - SPACE.tight,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACE.tight,
		borderRadius: LATEST_BAR_HEIGHT / 2,
		backgroundColor: colours.accentSoft
	}
}));
