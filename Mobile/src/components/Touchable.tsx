import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { useTapGuard } from "@/hooks/UseTapGuard";
import { TOUCH_TARGET } from "@/theme/Tokens";

export interface TouchableProps extends Omit<PressableProps, "style"> {
	/** The whole accessible name. */
	label: string;
	style?: StyleProp<ViewStyle>;

	/** Turns off the guard against double taps. See `useTapGuard`. */
	takesEveryTap?: boolean;
}

/** The base of everything that is tapped: named, large enough for a thumb, and dimmed while pressed. */
export function Touchable({ label, style, takesEveryTap, onPress, ...rest }: TouchableProps): ReactNode {
	const isMeant = useTapGuard();
	return (
		<Pressable
			role="button"
			aria-label={label}
			{...rest}
			onPress={onPress && (event => (isMeant(event) || takesEveryTap) && onPress(event))}
			style={({ pressed }) => [styles.target, style, pressed && styles.pressed, rest.disabled && styles.disabled]}
		/>
	);
}

const styles = StyleSheet.create({
	target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
	pressed: { opacity: 0.55 },
	disabled: { opacity: 0.4 }
});
