import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { themedStyles } from "@/theme/Theme";

const PANE_ICONS = { code: "code", trial: "play", reference: "book" } as const;

export type Pane = keyof typeof PANE_ICONS;

export function PaneTabs({ panes, shown, onChange }: { panes: readonly Pane[]; shown: Pane; onChange: (pane: Pane) => void }): ReactNode {
	const styles = useStyles();
	return (
		<View role="tablist" style={styles.tabs}>
			{panes.map(pane => {
				const colour = pane === shown ? "accent" : "muted";
				const label = t(`editor:panes.${pane}`);
				return (
					<Touchable key={pane} role="tab" aria-selected={pane === shown} label={label} onPress={() => onChange(pane)} style={[styles.tab, pane === shown && styles.shown]}>
						<Icon name={PANE_ICONS[pane]} size={18} colour={colour} />
						<AppText variant="label" colour={colour} numberOfLines={1} maxFontSizeMultiplier={1.3}>{label}</AppText>
					</Touchable>
				);
			})}
		</View>
	);
}

const useStyles = themedStyles(colours => ({
	tabs: { flexDirection: "row", borderBottomWidth: 1, borderBottomColor: colours.line },
	tab: { flexGrow: 1, flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6, borderBottomWidth: 2, borderBottomColor: "transparent" },
	shown: { borderBottomColor: colours.accent }
}));
