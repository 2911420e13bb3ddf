import { type ComponentProps, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { SPACE } from "@/theme/Tokens";

/** Buttons that share a row while they fit. Those given as false are left out. */
export function ButtonRow({ buttons }: { buttons: readonly (ComponentProps<typeof Button> | false)[] }): ReactNode {
	return (
		<View style={styles.row}>
			{buttons.map(button => button && <Button key={button.label} kind="secondary" {...button} style={styles.button} />)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.item },
	button: { flexGrow: 1 }
});
