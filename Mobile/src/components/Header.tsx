import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/theme/Theme";
import { COLUMN, SPACE } from "@/theme/Tokens";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

export interface HeaderProps {
	title: string;
	subtitle?: string;

	/** Shows a Back button. */
	onBack?: () => void;

	/** Replaces the Back button, and centres the title. */
	leading?: ReactNode;
	actions?: ReactNode;

	/** Makes the header span the window, for a screen whose content does too. */
	fullWidth?: boolean;
}

export function Header({ title, subtitle, onBack, leading, actions, fullWidth }: HeaderProps): ReactNode {
	const styles = useStyles();
	const topLevel = !onBack && !leading;
	return (
		<View style={styles.header}>
			<View style={[styles.row, !fullWidth && styles.column, topLevel && styles.topLevel]}>
				{onBack ? <IconButton icon="back" label={t("app:back")} onPress={onBack} /> : leading}
				<View style={[styles.titles, Boolean(leading) && styles.centred]}>
					<AppText role="heading" variant={topLevel ? "title" : "heading"} numberOfLines={1} style={styles.line}>{title}</AppText>
					{subtitle ? <AppText variant="caption" numberOfLines={1} style={styles.line}>{subtitle}</AppText> : null}
				</View>
				{actions}
			</View>
		</View>
	);
}

const useStyles = themedStyles(colours => ({
	header: { borderBottomWidth: 1, borderBottomColor: colours.line },
	row: { flexDirection: "row", alignItems: "center", gap: SPACE.tight, minHeight: 60, paddingHorizontal: SPACE.small },
	column: { ...COLUMN, paddingRight: SPACE.page },
	titles: { flex: 1, paddingVertical: SPACE.tight },
	topLevel: { minHeight: 68, paddingHorizontal: SPACE.page },
	centred: { alignItems: "center" },
	line: { maxWidth: "100%" }
}));
