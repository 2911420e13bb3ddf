import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { IconName } from "@/constants/Icons";
import { useTheme } from "@/theme/Theme";
import { RADIUS, SPACE } from "@/theme/Tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const KINDS = {
	primary: { fill: "accent", ink: "onFill" },
	secondary: { fill: "accentSoft", ink: "accent" },
	danger: { fill: "danger", ink: "onFill" },
	plain: { fill: null, ink: "accent" }
} as const;

interface Props extends TouchableProps {
	kind?: keyof typeof KINDS;
	icon?: IconName;
}

export function Button({ kind = "primary", icon, style, ...rest }: Props): ReactNode {
	const { colours } = useTheme();
	const { fill, ink } = KINDS[kind];
	return (
		<Touchable {...rest} style={[styles.button, fill && { backgroundColor: colours[fill], paddingHorizontal: SPACE.row }, style]}>
			{icon && <Icon name={icon} size={20} colour={ink} />}
			<AppText variant="strong" colour={ink} style={styles.label}>{rest.label}</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6, paddingHorizontal: SPACE.card, borderRadius: RADIUS.row },
	label: { flexShrink: 1, textAlign: "center" }
});
