import type { ComponentProps, ReactNode } from "react";
import { Text } from "react-native";
import { AppText } from "@/components/AppText";
import { themedStyles } from "@/theme/Theme";
import { MONOSPACE } from "@/theme/Tokens";

/** Text that marks code with backticks. */
export function Prose({ children, ...rest }: ComponentProps<typeof AppText> & { children: string }): ReactNode {
	const styles = useStyles();
	return <AppText {...rest}>{children.split("`").map((part, index) => index % 2 === 0 ? part : <Text key={index} style={styles.code}>{part}</Text>)}</AppText>;
}

const useStyles = themedStyles(colours => ({
	code: { ...MONOSPACE, color: colours.codeKeyword }
}));
