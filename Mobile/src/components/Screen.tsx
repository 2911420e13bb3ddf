import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { COLUMN, SPACE } from "@/theme/Tokens";
import { Header, type HeaderProps } from "./Header";
import { ScreenFrame } from "./ScreenFrame";
import { WriteErrorBanner } from "./WriteErrorBanner";

export interface ScreenProps extends HeaderProps {
	/** Lays the children out as a padded column that scrolls. Without it they fill the screen, as a list or a canvas does. */
	scroll?: boolean;

	/** Stays under the header while the rest scrolls. */
	banner?: ReactNode;
	children: ReactNode;
}

export function Screen({ scroll = false, banner, children, ...header }: ScreenProps): ReactNode {
	return (
		<ScreenFrame avoidKeyboard={!scroll}>
			<Header {...header} />
			<WriteErrorBanner />
			{banner}
			{scroll
				? (
						<KeyboardAwareScrollView bottomOffset={FIELD_CLEARANCE} keyboardShouldPersistTaps="handled" style={styles.fill}>
							<View style={styles.column}>{children}</View>
						</KeyboardAwareScrollView>
					)
				: <View style={styles.fill}>{children}</View>}
		</ScreenFrame>
	);
}

/** Room between the keyboard and the focused field, for its hint or error. */
const FIELD_CLEARANCE = 64;

const styles = StyleSheet.create({
	fill: { flex: 1 },
	column: { ...COLUMN, padding: SPACE.page, gap: SPACE.page }
});
