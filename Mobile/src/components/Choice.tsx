import { type ReactNode, useEffect, useState } from "react";
import { type LayoutRectangle, ScrollView, View } from "react-native";
import { useScrollAxis } from "@/hooks/UseScrollAxis";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SPACE } from "@/theme/Tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export interface ChoiceProps<Value> {
	/** The group's accessible name. */
	label: string;
	options: readonly { readonly value: Value; readonly label: string }[];
	value: Value;
	onChange: (value: Value) => void;

	/** Keeps to one row that scrolls sideways, as a filter does. */
	oneRow?: boolean;
}

export function Choice<Value>({ label, options, value, onChange, oneRow }: ChoiceProps<Value>): ReactNode {
	const styles = useStyles();
	const { props: scrolling, reveal } = useScrollAxis("x");
	const [chosenBox, setChosenBox] = useState<LayoutRectangle | null>(null);
	useEffect(() => {
		if (chosenBox) {
			reveal(chosenBox.x, chosenBox.x + chosenBox.width);
		}
	}, [chosenBox, reveal]);

	const group = (
		<View role="radiogroup" aria-label={label} style={[styles.group, !oneRow && styles.wrapped]}>
			{options.map((option, index) => {
				const chosen = option.value === value;
				return (
					<Touchable
						key={index}
						role="radio"
						aria-checked={chosen}
						label={option.label}
						onPress={() => onChange(option.value)}
						onLayout={event => oneRow && chosen && setChosenBox(event.nativeEvent.layout)}
						style={[styles.option, chosen && styles.chosen]}
					>
						{chosen && <Icon name="check" size={16} colour="accent" />}
						<AppText variant="label" colour={chosen ? "accent" : "text"} numberOfLines={1} style={styles.label}>{option.label}</AppText>
					</Touchable>
				);
			})}
		</View>
	);
	return oneRow ? <ScrollView {...scrolling} horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>{group}</ScrollView> : group;
}

const useStyles = themedStyles(colours => ({
	group: { flexDirection: "row", gap: SPACE.small },
	wrapped: { flexWrap: "wrap" },
	scroller: { flexGrow: 0, flexShrink: 0 },
	option: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACE.tight,
		maxWidth: 260,
		paddingHorizontal: SPACE.card,
		backgroundColor: colours.row,
		borderWidth: 1,
		borderColor: colours.line,
		borderRadius: RADIUS.row
	},
	chosen: { backgroundColor: colours.accentSoft, borderColor: colours.accent },
	label: { flexShrink: 1 }
}));
