import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { IconName } from "@/constants/Icons";
import { useWindowShape } from "@/hooks/UseWindowShape";
import type { Colours } from "@/theme/Colours";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends TouchableProps {
	icon: IconName;
	colour?: keyof Colours;

	/** Hides the label, except from screen readers. */
	iconOnly?: boolean;
}

/** A labelled icon in the tab bar or a toolbar. The label is beside the icon where there is room. */
export function BarButton({ icon, colour = "muted", iconOnly, ...rest }: Props): ReactNode {
	const { wide } = useWindowShape();
	return (
		<Touchable {...rest} style={[styles.button, wide && styles.wide]}>
			<Icon name={icon} size={22} colour={colour} />
			{!iconOnly && (
				<AppText variant={wide ? "secondary" : "caption"} colour={colour} numberOfLines={1} maxFontSizeMultiplier={1.2} style={!wide && styles.small}>
					{rest.label}
				</AppText>
			)}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: { flexGrow: 1, flexShrink: 1, alignItems: "center", justifyContent: "center", gap: 1, paddingVertical: 2 },
	wide: { flexDirection: "row", gap: 6 },
	small: { fontSize: 11 }
});
