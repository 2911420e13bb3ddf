import type { CSSProperties } from "react";
import { Platform, type ViewStyle } from "react-native";

/** CSS that React Native has no name for. Phones get nothing. */
export function webStyle(css: CSSProperties): ViewStyle {
	return Platform.OS === "web" ? css as ViewStyle : {};
}
