import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "@/theme/Theme";

/** Fills the window, and keeps its content inside the safe area and above the keyboard. */
export function ScreenFrame({ avoidKeyboard = true, children }: { avoidKeyboard?: boolean; children: ReactNode }): ReactNode {
	const styles = useStyles();
	const { top, right, bottom, left } = useSafeAreaInsets();

	// An open keyboard covers the bottom inset, so the inset is subtracted from the keyboard's padding.
	return (
		<KeyboardAvoidingView behavior="padding" enabled={avoidKeyboard} keyboardVerticalOffset={-bottom} style={styles.page}>
			<View style={[styles.page, { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }]}>{children}</View>
		</KeyboardAvoidingView>
	);
}

const useStyles = themedStyles(colours => ({
	page: { flex: 1, backgroundColor: colours.page }
}));
