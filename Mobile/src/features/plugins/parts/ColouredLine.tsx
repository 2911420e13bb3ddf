import { memo, type ReactNode } from "react";
import { type StyleProp, Text, type TextStyle } from "react-native";
import { themedStyles } from "@/theme/Theme";
import type { SourceLine } from "../code/LuaDocument";
import { readTokens } from "../code/LuaTokens";

/** The rest of a minified line or of an inlined picture stays uncoloured. */
const COLOURED_CHARACTERS = 1000;

interface Props {
	line: SourceLine;
	style: StyleProp<TextStyle>;

	/** For a style that already includes the system's text size. */
	unscaled?: boolean;
}

export const ColouredLine = memo(function ColouredLine({ line: { text, opening }, style, unscaled }: Props): ReactNode {
	const styles = useStyles();
	const { tokens } = readTokens(text.slice(0, COLOURED_CHARACTERS), opening);
	return (
		<Text allowFontScaling={!unscaled} style={[styles.plain, style]}>
			{tokens.map((token, index) => token.kind === "plain" ? token.text : <Text key={index} style={styles[token.kind]}>{token.text}</Text>)}
			{text === "" ? " " : text.slice(COLOURED_CHARACTERS)}
		</Text>
	);
});

const useStyles = themedStyles(colours => ({
	plain: { color: colours.text, textAlign: "left", writingDirection: "ltr" },
	keyword: { color: colours.codeKeyword },
	constant: { color: colours.codeConstant },
	string: { color: colours.success },
	comment: { color: colours.muted },
	call: { color: colours.accent }
}));
