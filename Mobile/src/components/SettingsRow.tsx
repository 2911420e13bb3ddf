import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SPACE } from "@/theme/Tokens";
import { AppText } from "./AppText";

interface Props {
	label: string;
	hint?: string;

	/** An error, which is shown in place of the hint. */
	error?: string;

	/** The control. */
	children: ReactNode;
}

export function SettingsRow({ label, hint, error, children }: Props): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.row}>
			<View style={styles.texts}>
				<AppText>{label}</AppText>
				{error ? <AppText role="alert" variant="caption" colour="danger">{error}</AppText> : null}
				{hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
			</View>
			{children}
		</View>
	);
}

const useStyles = themedStyles(colours => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.card,
		paddingHorizontal: SPACE.row,
		paddingVertical: SPACE.small,
		backgroundColor: colours.row,
		borderWidth: 1,
		borderColor: colours.line,
		borderRadius: RADIUS.row
	},
	texts: { flex: 1, gap: 2, paddingVertical: SPACE.small }
}));
