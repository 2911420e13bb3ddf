import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { TOUCH_TARGET } from "@/theme/Tokens";

export interface TouchableProps extends Omit<PressableProps, "style"> {
	/** The whole accessible name. */
	label: string;
	style?: StyleProp<ViewStyle>;
}

/** The base of everything that is tapped: named, large enough for a thumb, and dimmed while pressed. */
export function Touchable({ label, style, ...rest }: TouchableProps): ReactNode {
	return (
		<Pressable
			role="button"
			aria-label={label}
			{...rest}
			style={({ pressed }) => [styles.target, style, pressed && styles.pressed, rest.disabled && styles.disabled]}
		/>
	);
}

const styles = StyleSheet.create({
	target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
	pressed: { opacity: 0.55 },
	disabled: { opacity: 0.4 }
});
