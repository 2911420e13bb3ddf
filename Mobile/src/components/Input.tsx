import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { themedStyles, useTheme } from "@/theme/Theme";
import { MONOSPACE, RADIUS, SPACE, TOUCH_TARGET, TYPE } from "@/theme/Tokens";

export interface InputProps extends TextInputProps {
	/** The whole accessible name. */
	label: string;
	invalid?: boolean;

	/** Monospace, for commands, patterns and code. */
	code?: boolean;

	/** Keeps the focus and the keyboard after Enter. */
	staysFocused?: boolean;
	ref?: Ref<TextInput>;
}

/** Both props are set, because react-native-web only knows the older `blurOnSubmit`. */
const STAY_FOCUSED = { submitBehavior: "submit", blurOnSubmit: false } as const;

/** A bare text box. Nearly everything typed in this app is a command or code, so autocorrection is off by default. */
export function Input({ label, invalid, code, staysFocused, style, ...rest }: InputProps): ReactNode {
	const styles = useStyles();
	const { dark, colours } = useTheme();
	return (
		<TextInput
			aria-label={label}
			aria-invalid={invalid}
			autoCapitalize="none"
			autoComplete="off"
			autoCorrect={false}
			spellCheck={false}
			smartInsertDelete={false}
			disableFullscreenUI
			keyboardAppearance={dark ? "dark" : "light"}
			placeholderTextColor={colours.muted}
			{...staysFocused && STAY_FOCUSED}
			{...rest}
			style={[styles.input, code && styles.code, rest.multiline && styles.multiline, invalid && styles.invalid, style]}
		/>
	);
}

const useStyles = themedStyles(colours => ({
	input: {
		minHeight: TOUCH_TARGET,
		minWidth: 0,
		paddingHorizontal: SPACE.card,
		paddingVertical: SPACE.item,
		fontSize: TYPE.body.fontSize,
		color: colours.text,
		backgroundColor: colours.page,
		borderWidth: 1,
		borderColor: colours.outline,
		borderRadius: RADIUS.row,
		outlineColor: colours.accent
	},
	code: MONOSPACE,
	multiline: { minHeight: 2.5 * TOUCH_TARGET, textAlignVertical: "top" },
	invalid: { borderColor: colours.danger, outlineColor: colours.danger }
}));
