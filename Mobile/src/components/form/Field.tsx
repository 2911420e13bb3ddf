import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../AppText";

interface Props {
	label: string;
	hint?: string;

	/** An error, which is shown in place of the hint. */
	error?: string;
	children: ReactNode;
}

/** A control with its label above and its hint or error below. */
export function Field({ label, hint, error, children }: Props): ReactNode {
	return (
		<View style={styles.field}>
			<AppText aria-hidden variant="label">{label}</AppText>
			{children}
			{error ? <AppText role="alert" variant="secondary" colour="danger">{error}</AppText> : null}
			{hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
		</View>
	);
}

const styles = StyleSheet.create({
	field: { gap: 6 }
});
