import { useIsFocused, useNavigation, useNavigationState } from "@react-navigation/native";
import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useBackButton } from "@/hooks/UseBackButton";
import { ThemeProvider, useTheme } from "@/theme/Theme";
import { webStyle } from "@/utils/WebStyle";
import { isAlwaysDark, waitsUnder } from "./Screens";
import { showsTabBar } from "./Tabs";

function Page({ hidden, children }: { hidden: boolean; children: ReactNode }): ReactNode {
	const { dark } = useTheme();
	return <View aria-hidden={hidden} style={[styles.page, dark && styles.dark, hidden && styles.hidden]}>{children}</View>;
}

/** The default back handler. It mounts before the screen, so the screen can override it. */
function BackToPrevious(): null {
	useBackButton(useNavigation().goBack);
	return null;
}

/** Wraps each route's screen. */
export function Scene({ routeName, children }: { routeName: string; children: ReactNode }): ReactNode {
	const focused = useIsFocused();
	const waiting = useNavigationState(state => waitsUnder(routeName, state.routes[state.index]!.name));
	const windowInsets = useSafeAreaInsets();
	const insets = useMemo(() => showsTabBar(routeName) ? { ...windowInsets, bottom: 0 } : windowInsets, [routeName, windowInsets]);
	if (!focused && !waiting) {
		return null;
	}
	return (
		<ThemeProvider dark={isAlwaysDark(routeName)}>
			<SafeAreaInsetsContext value={insets}>
				{focused && <BackToPrevious />}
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
