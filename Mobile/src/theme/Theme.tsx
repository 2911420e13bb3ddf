import { createContext, type ReactNode, useContext } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { type Colours, DARK_COLOURS, LIGHT_COLOURS } from "./Colours";

interface Theme {
	readonly dark: boolean;
	readonly colours: Colours;
}

const LIGHT: Theme = { dark: false, colours: LIGHT_COLOURS };
const DARK: Theme = { dark: true, colours: DARK_COLOURS };
const ThemeContext = createContext(LIGHT);

/** Follows the system, unless `dark` forces the dark theme on everything inside. */
export function ThemeProvider({ dark = false, children }: { dark?: boolean; children: ReactNode }): ReactNode {
	const systemIsDark = useColorScheme() === "dark";
	return <ThemeContext value={dark || systemIsDark ? DARK : LIGHT}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
	return useContext(ThemeContext);
}

/** Makes a hook that gives the current theme's style sheet. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (colours: Colours) => Styles): () => Styles {
	const sheets: { light?: Styles; dark?: Styles } = {};
	return function useStyles() {
		const { dark, colours } = useTheme();
		return sheets[dark ? "dark" : "light"] ??= StyleSheet.create(build(colours));
	};
}
