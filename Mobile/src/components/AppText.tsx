import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import type { Colours } from "@/theme/Colours";
import { useTheme } from "@/theme/Theme";
import { TYPE } from "@/theme/Tokens";

interface Props extends TextProps {
	variant?: keyof typeof TYPE;
	colour?: keyof Colours;
}

const variants = StyleSheet.create(TYPE);

/** Secondary text and captions are grey unless given a colour. */
export function AppText({ variant = "body", colour, style, ...rest }: Props): ReactNode {
	const { colours } = useTheme();
	const usual = variant === "secondary" || variant === "caption" ? "muted" : "text";
	return <Text {...rest} style={[variants[variant], { color: colours[colour ?? usual] }, style]} />;
}
