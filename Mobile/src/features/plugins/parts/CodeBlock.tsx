import { type ReactNode, useMemo } from "react";
import { ScrollView, View } from "react-native";
import { AppText } from "@/components/AppText";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SPACE, TYPE } from "@/theme/Tokens";
import { webStyle } from "@/utils/WebStyle";
import { LuaDocument } from "../code/LuaDocument";
import { ColouredLine } from "./ColouredLine";

const CONTEXT_LINES = 3;

/** Read-only Lua. With `failingLine`, which counts from 1, it shows just that line and its neighbours, with line numbers. */
export function CodeBlock({ source, failingLine }: { source: string; failingLine?: number }): ReactNode {
	const styles = useStyles();
	const { lines } = useMemo(() => LuaDocument.from(source), [source]);
	const first = failingLine ? Math.max(0, failingLine - 1 - CONTEXT_LINES) : 0;
	const shown = failingLine ? lines.slice(first, failingLine + CONTEXT_LINES) : lines;
	const digits = String(first + shown.length).length;
	return (
		<ScrollView horizontal style={styles.block} contentContainerStyle={styles.content}>
			{shown.map((line, index) => {
				const number = first + index + 1;
				const failing = number === failingLine;
				return (
					<View key={number} style={[styles.row, failing && styles.failing]}>
						{failingLine ? <AppText colour={failing ? "danger" : "muted"} style={styles.code}>{`${failing ? "›" : " "}${String(number).padStart(digits)}  `}</AppText> : null}
						<ColouredLine line={line} style={styles.code} />
					</View>
				);
			})}
		</ScrollView>
	);
}

const useStyles = themedStyles(colours => ({
	block: { flexGrow: 0, flexShrink: 0, backgroundColor: colours.card, borderWidth: 1, borderColor: colours.line, borderRadius: RADIUS.row },
	content: { flexGrow: 1, flexDirection: "column", paddingVertical: SPACE.small },
	row: { flexDirection: "row", paddingHorizontal: SPACE.item },
	failing: { backgroundColor: colours.dangerSoft },
	code: { ...TYPE.code, fontSize: 13, ...webStyle({ tabSize: 2 }) }
}));
