import { toHex } from "@mud-client/scripting/utils/Colour";
import type { ReactNode } from "react";
import { type FieldValues, useWatch } from "react-hook-form";
import { View } from "react-native";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SPACE, TOUCH_TARGET, TYPE } from "@/theme/Tokens";
import type { BoundProps } from "./BoundProps";
import { TextField } from "./TextField";

/** A CSS colour as text, beside a sample of it. */
export function ColourField<Values extends FieldValues, Output>(props: BoundProps<Values, Output>): ReactNode {
	const styles = useStyles();
	const text: string = useWatch({ control: props.control, name: props.name });
	return (
		<View style={styles.row}>
			<View style={styles.field}><TextField {...props} code /></View>
			<View style={[styles.sample, { backgroundColor: toHex(text.trim()) ?? undefined }]} />
		</View>
	);
}

const useStyles = themedStyles(colours => ({
	row: { flexDirection: "row", gap: SPACE.item },
	field: { flex: 1 },
	sample: {
		width: TOUCH_TARGET,
		height: TOUCH_TARGET,
		marginTop: TYPE.label.lineHeight + 6,
		borderWidth: 1,
		borderColor: colours.outline,
		borderRadius: RADIUS.row
	}
}));
