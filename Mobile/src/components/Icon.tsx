import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactNode } from "react";
import { View } from "react-native";
import { type IconName, ICONS } from "@/constants/Icons";
import type { Colours } from "@/theme/Colours";
import { useTheme } from "@/theme/Theme";

/** Decoration only: its glyph never becomes part of an accessible name. */
export function Icon({ name, size = 24, colour = "muted" }: { name: IconName; size?: number; colour?: keyof Colours }): ReactNode {
	const { colours } = useTheme();
	return (
		<View aria-hidden style={{ width: size, height: size }}>
			<MaterialIcons name={ICONS[name]} size={size} color={colours[colour]} />
		</View>
	);
}
