import { t } from "@mud-client/locales";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BarButton } from "@/components/BarButton";
import { themedStyles } from "@/theme/Theme";
import { COLUMN } from "@/theme/Tokens";
import { showsTabBar, TABS } from "./Tabs";

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
	const styles = useStyles();
	const current = state.routes[state.index]!.name;
	if (!showsTabBar(current)) {
		return null;
	}
	return (
		<View style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}>
			<View role="tablist" style={styles.tabs}>
				{TABS.map(({ name, icon }) => (
					<BarButton
						key={name}
						role="tab"
						aria-selected={name === current}
						icon={icon}
						label={t(`app:tabs.${name}`)}
						colour={name === current ? "accent" : "muted"}
						onPress={() => navigation.navigate(name)}
					/>
				))}
			</View>
		</View>
	);
}

const useStyles = themedStyles(colours => ({
	bar: { backgroundColor: colours.card, borderTopWidth: 1, borderTopColor: colours.line },
	tabs: { ...COLUMN, flexDirection: "row", minHeight: 52 }
}));
