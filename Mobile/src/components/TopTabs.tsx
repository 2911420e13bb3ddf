import { type ReactNode, useEffect, useState } from "react";
import { type LayoutRectangle, ScrollView, View } from "react-native";
import type { IconName } from "@/constants/Icons";
import { useScrollAxis } from "@/hooks/UseScrollAxis";
import { themedStyles } from "@/theme/Theme";
import { COLUMN } from "@/theme/Tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** Labels grow only this much with the system's text size, because five must fit across a small phone. */
const MAX_LABEL_SCALE = 1.2;

interface Props<Name> {
	tabs: readonly { readonly name: Name; readonly label: string; readonly icon?: IconName }[];
	shown: Name;
	onChange: (name: Name) => void;
}

/** Underlined tabs that divide one screen. Where they don't fit, they scroll sideways. */
export function TopTabs<Name extends string>({ tabs, shown, onChange }: Props<Name>): ReactNode {
	const styles = useStyles();
	const { props: scrolling, reveal } = useScrollAxis("x");
	const [boxes, setBoxes] = useState<Partial<Record<Name, LayoutRectangle>>>({});
	const box = boxes[shown];
	useEffect(() => box && reveal(box.x, box.x + box.width), [box, reveal]);
	return (
		<View style={styles.bar}>
			<ScrollView {...scrolling} role="tablist" horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="always" style={COLUMN} contentContainerStyle={styles.tabs}>
				{tabs.map(({ name, label, icon }) => {
					const colour = name === shown ? "accent" : "muted";
					return (
						<Touchable
							key={name}
							role="tab"
							aria-selected={name === shown}
							label={label}
							onPress={() => onChange(name)}
							onLayout={({ nativeEvent: { layout } }) => setBoxes(known => ({ ...known, [name]: layout }))}
							style={[styles.tab, name === shown && styles.shown]}
						>
							{icon && <Icon name={icon} size={18} colour={colour} />}
							<AppText variant="label" colour={colour} numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_SCALE}>{label}</AppText>
						</Touchable>
					);
				})}
			</ScrollView>
		</View>
	);
}

const useStyles = themedStyles(colours => ({
	bar: { borderBottomWidth: 1, borderBottomColor: colours.line },
	tabs: { flexGrow: 1 },
	tab: { flexGrow: 1, flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6, paddingHorizontal: 6, borderBottomWidth: 2, borderBottomColor: "transparent" },
	shown: { borderBottomColor: colours.accent }
}));
