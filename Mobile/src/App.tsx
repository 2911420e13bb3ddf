import type { Client } from "@mud-client/engine/client";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useMemo } from "react";
import { Platform, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { LayerHost } from "@/components/overlay/LayerHost";
import { PromptHost } from "@/components/overlay/PromptHost";
import { ToastHost } from "@/components/overlay/ToastHost";
import { FailureToasts } from "@/features/plugins/FailureToasts";
import { TelnetLinks } from "@/features/profiles/TelnetLinks";
import { ClientContext } from "@/hooks/UseClient";
import { Navigator } from "@/navigation/Navigator";
import { isAlwaysDark } from "@/navigation/Screens";
import { Visits } from "@/navigation/Visits";
import { useShownScreen } from "@/stores/Visits";
import { FONT_FILES } from "@/theme/Fonts";
import { ThemeProvider, useTheme } from "@/theme/Theme";

/** The status bar, toasts and prompts that lie over every screen, in that screen's theme. */
function Overlays({ inGame }: { inGame: boolean }): ReactNode {
	const { dark } = useTheme();
	return (
		<>
			<StatusBar style={dark ? "light" : "dark"} />
			<ToastHost edge={inGame ? "top" : "bottom"} />
			<PromptHost />
		</>
	);
}

function Navigation(): ReactNode {
	const { dark, colours } = useTheme();
	const onDarkScreen = useShownScreen(name => isAlwaysDark(name ?? ""));
	useEffect(() => () => useShownScreen.setState(null), []);
	const theme = useMemo(() => ({
		...dark ? DarkTheme : DefaultTheme,
		colors: {
			primary: colours.accent,
			background: colours.page,
			card: colours.page,
			text: colours.text,
			border: colours.line,
			notification: colours.danger
		}
	}), [dark, colours]);

	return (
		<NavigationContainer
			theme={theme}
			documentTitle={{ enabled: false }}
			onStateChange={state => useShownScreen.setState(state?.routes[state.index]?.name ?? null)}
		>
			<LayerHost><Navigator /></LayerHost>
			<FailureToasts />
			<TelnetLinks />
			<Visits />
			<ThemeProvider dark={onDarkScreen}><Overlays inGame={onDarkScreen} /></ThemeProvider>
		</NavigationContainer>
	);
}

export function App({ client }: { client: Client }): ReactNode {
	const [fontsLoaded, fontError] = useFonts(FONT_FILES);

	// A browser redraws text when its font arrives, so only a phone has to wait.
	if (!fontsLoaded && !fontError && Platform.OS !== "web") {
		return null;
	}
	return (
		<ClientContext value={client}>
			<GestureHandlerRootView style={styles.fill}>
				<SafeAreaProvider>
					<KeyboardProvider>
						<ThemeProvider><Navigation /></ThemeProvider>
					</KeyboardProvider>
				</SafeAreaProvider>
			</GestureHandlerRootView>
		</ClientContext>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 }
});
