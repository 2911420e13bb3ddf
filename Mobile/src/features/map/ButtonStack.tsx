import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SHADOW, SPACE } from "@/theme/Tokens";

/** Icon buttons that float over a bottom corner of their parent. */
export function ButtonStack({ side, children }: { side: "left" | "right"; children: ReactNode }): ReactNode {
	const styles = useStyles();
	return <View style={[styles.stack, { [side]: SPACE.card }]}>{children}</View>;
}

const useStyles = themedStyles(colours => ({
	stack: {
		position: "absolute",
		bottom: SPACE.card,
		backgroundColor: colours.dialog,
		borderWidth: 1,
		borderColor: colours.line,
		borderRadius: RADIUS.card,
		boxShadow: SHADOW.raised
	}
}));
