import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { ThemeProvider, useTheme } from "@/theme/Theme";
import { webStyle } from "@/utils/WebStyle";
import { isAlwaysDark } from "./Screens";
import { showsTabBar } from "./Tabs";

/** These keep their place while one of their editors is open. Every other screen is mounted afresh on each visit, and costs nothing meanwhile. */
const KEPT_MOUNTED = ["Automation", "Plugins"];

function Page({ hidden, children }: { hidden: boolean; children: ReactNode }): ReactNode {
	const { dark } = useTheme();
	return <View aria-hidden={hidden} style={[styles.page, dark && styles.dark, hidden && styles.hidden]}>{children}</View>;
}

/** Wraps each route's screen. */
export function Scene({ routeName, children }: { routeName: string; children: ReactNode }): ReactNode {
	const focused = useIsFocused();
	const windowInsets = useSafeAreaInsets();
	const insets = useMemo(() => showsTabBar(routeName) ? { ...windowInsets, bottom: 0 } : windowInsets, [routeName, windowInsets]);
	if (!focused && !KEPT_MOUNTED.includes(routeName)) {
		return null;
	}
	return (
		<ThemeProvider dark={isAlwaysDark(routeName)}>
			<SafeAreaInsetsContext value={insets}>
				<Page hidden={!focused}>{children}</Page>
			</SafeAreaInsetsContext>
		</ThemeProvider>
	);
}

const styles = StyleSheet.create({
	page: { flex: 1 },
	dark: webStyle({ colorScheme: "dark" }),
	hidden: { display: "none" }
});
