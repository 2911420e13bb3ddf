import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable, type TouchableProps } from "@/components/Touchable";
import type { IconName } from "@/constants/Icons";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/theme/Tokens";

/** Half of the gap between keys. The gap is part of each touch target, so a tap never falls between two keys. */
const INSET = 2;
const MAX_FONT_SCALE = 1.2;

const LOOKS = {
	plain: { ink: "text", type: "label" },
	quiet: { ink: "muted", type: "secondary" },
	lit: { ink: "accent", type: "label" },
	button: { ink: "text", type: "label" },
	offer: { ink: "accent", type: "code" }
} as const;

interface Props extends Omit<TouchableProps, "children"> {
	/** What is written on the key, where that is not its name. Null leaves the icon alone. */
	face?: string | null;
	icon?: IconName;
	look?: keyof typeof LOOKS;
}

/** A key, as used for the direction pad, the player's buttons, completions and word actions. */
export function Key({ label, face = label, icon, look = "plain", style, ...rest }: Props): ReactNode {
	const styles = useStyles();
	const { ink, type } = LOOKS[look];
	return (
		<Touchable {...rest} label={label} style={[styles.target, style]}>
			<View style={[styles.cap, styles[look]]}>
				{icon && <Icon name={icon} size={face === null ? 22 : 16} colour={ink} />}
				{face !== null && (
					<AppText variant={type} colour={ink} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.face}>{face}</AppText>
				)}
			</View>
		</Touchable>
	);
}

/** One row of keys, which scrolls sideways and leaves the keyboard open. */
export function KeyRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
	return (
		<ScrollView role="group" aria-label={label} horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="always" style={row.strip} contentContainerStyle={row.keys}>
			{children}
		</ScrollView>
	);
}

/** Lines a group of keys up with the gauges and the game's text. */
export const KEYS_MARGIN = SPACE.small - INSET;

const row = StyleSheet.create({
	strip: { flexGrow: 0, flexShrink: 0, height: TOUCH_TARGET },
	keys: { flexGrow: 1, paddingHorizontal: KEYS_MARGIN }
});

const useStyles = themedStyles(colours => ({
	target: { padding: INSET, maxWidth: 240, userSelect: "none" },
	cap: { flex: 1, flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACE.tight, paddingHorizontal: SPACE.tight, borderRadius: RADIUS.row },
	plain: { backgroundColor: colours.dialog },
	quiet: { backgroundColor: colours.card },
	lit: { backgroundColor: colours.accentSoft, borderWidth: 1, borderColor: colours.accent },
	button: { marginVertical: INSET, paddingHorizontal: SPACE.item, borderWidth: 1, borderColor: colours.outline, borderRadius: RADIUS.pill },
	offer: { paddingHorizontal: SPACE.small },
	face: { flexShrink: 1 }
}));
