import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "@/constants/Icons";
import { useTheme } from "@/theme/Theme";
import { COLUMN, SPACE, TOUCH_TARGET } from "@/theme/Tokens";
import type { Action } from "@/types/Action";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";

const TONES = {
	info: { fill: "accentSoft", ink: "accent", icon: "info" },
	warning: { fill: "warningSoft", ink: "warning", icon: "warning" },
	danger: { fill: "dangerSoft", ink: "danger", icon: "error" }
} as const;

interface Props {
	tone?: keyof typeof TONES;
	icon?: IconName;
	title?: string;
	message?: string;
	action?: Action;

	/** Further controls, at the end. */
	children?: ReactNode;
}

/** A strip across its parent, for a state that lasts. */
export function Banner({ tone = "info", icon, title, message, action, children }: Props): ReactNode {
	const { colours } = useTheme();
	const look = TONES[tone];
	return (
		<View role={tone === "danger" ? "alert" : "status"} style={{ backgroundColor: colours[look.fill] }}>
			<View style={styles.row}>
				<Icon name={icon ?? look.icon} size={20} colour={look.ink} />
				<View style={styles.texts}>
					{title ? <AppText variant="label">{title}</AppText> : null}
					{message ? <AppText variant="secondary" colour="text" numberOfLines={6}>{message}</AppText> : null}
				</View>
				{action && <Button kind="plain" label={action.label} onPress={action.onPress} />}
				{children}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { ...COLUMN, flexDirection: "row", alignItems: "center", minHeight: TOUCH_TARGET, paddingLeft: SPACE.row, paddingRight: SPACE.tight },
	texts: { flex: 1, paddingHorizontal: SPACE.item, paddingVertical: SPACE.small }
});
