import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { IconName } from "@/constants/Icons";
import type { Colours } from "@/theme/Colours";
import { RADIUS } from "@/theme/Tokens";
import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends TouchableProps {
	icon: IconName;
	colour?: keyof Colours;
}

export function IconButton({ icon, colour = "accent", style, ...rest }: Props): ReactNode {
	return (
		<Touchable {...rest} style={[styles.button, style]}>
			<Icon name={icon} colour={colour} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.row }
});
