import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface Props {
	/** The name of the value, which is used in the buttons' accessible names. */
	label: string;
	value: number;
	min: number;
	max: number;
	step?: number;
	onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, step = 1, onChange }: Props): ReactNode {
	return (
		<View style={styles.stepper}>
			<IconButton icon="remove" label={t("app:decrease", { label })} disabled={value <= min} onPress={() => onChange(Math.max(min, value - step))} />
			<AppText variant="strong" aria-live="polite" style={styles.value}>{value}</AppText>
			<IconButton icon="add" label={t("app:increase", { label })} disabled={value >= max} onPress={() => onChange(Math.min(max, value + step))} />
		</View>
	);
}

const styles = StyleSheet.create({
	stepper: { flexDirection: "row", alignItems: "center" },
	value: { minWidth: 28, textAlign: "center" }
});
