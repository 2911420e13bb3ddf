import type { SyntaxFault } from "@mud-client/scripting/plugin/SyntaxCheck";
import { t } from "@mud-client/locales";
import { hintFor } from "@mud-client/scripting/plugin/Hints";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Touchable } from "@/components/Touchable";
import { useWindowShape } from "@/hooks/UseWindowShape";
import { themedStyles } from "@/theme/Theme";
import { SPACE } from "@/theme/Tokens";
import { type Completion, completionsAt } from "../code/Completion";
import { change, goToLine, redo, undo } from "../code/EditorState";
import { briefly } from "../parts/FailureText";
import { Key, KeyStrip } from "../parts/Keys";
import type { EditorStore } from "./EditorStore";
import { SymbolKeys } from "./SymbolKeys";

interface Props {
	store: EditorStore;
	problem: SyntaxFault | null | undefined;
}

function SyntaxStatus({ store, problem }: Props): ReactNode {
	const styles = useStyles();
	if (!problem) {
		return (
			<View style={styles.status}>
				{problem === null && <Icon name="check" size={18} colour="success" />}
				<AppText variant="secondary" numberOfLines={1} style={styles.fill}>{t(problem === null ? "editor:syntax.fine" : "editor:syntax.checking")}</AppText>
			</View>
		);
	}
	const { line, message } = problem;
	const text = line === null ? briefly(message) : t("editor:syntax.problem", { line, message: briefly(message) });
	const hint = hintFor(message);
	return (
		<Touchable label={text} accessibilityHint={hint ?? undefined} aria-live="polite" onPress={() => store.setState(state => goToLine(state, line ?? 1))} style={styles.status}>
			<Icon name="error" size={18} colour="danger" />
			<View style={styles.fill}>
				<AppText variant="caption" colour="danger" numberOfLines={hint ? 1 : 2}>{text}</AppText>
				{hint !== null && <AppText variant="caption" numberOfLines={2}>{hint}</AppText>}
			</View>
		</Touchable>
	);
}

/** The bar above the keyboard. It has completions or else the syntax check, undo and redo, and the symbol keys. */
export function AssistBar({ store, problem }: Props): ReactNode {
	const styles = useStyles();
	const { short } = useWindowShape();
	const { document, selection, undoSteps, redoSteps, typing } = useStore(store);
	const completions = useMemo(() => typing ? completionsAt(document, selection) : [], [typing, document, selection]);
	const complete = (completion: Completion): void => store.setState(state => change(state, completion));
	return (
		<View style={[styles.bar, short && styles.oneRow]}>
			<View style={[styles.row, short && styles.fill]}>
				{completions.length > 0
					? (
							<KeyStrip label={t("editor:completions")}>
								{completions.map(offer => <Key key={offer.label} tinted text={offer.label} onPress={() => complete(offer)} />)}
							</KeyStrip>
						)
					: <SyntaxStatus store={store} problem={problem} />}
				<IconButton icon="undo" label={t("editor:undo")} disabled={undoSteps.length === 0} onPress={() => store.setState(undo)} />
				{redoSteps.length > 0 && <IconButton icon="redo" label={t("editor:redo")} onPress={() => store.setState(redo)} />}
			</View>
			<View style={[styles.row, short && styles.fill]}><SymbolKeys store={store} /></View>
		</View>
	);
}

const useStyles = themedStyles(colours => ({
	fill: { flex: 1 },
	bar: { backgroundColor: colours.row, borderTopWidth: 1, borderTopColor: colours.line },
	oneRow: { flexDirection: "row" },
	row: { flexDirection: "row" },
	status: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACE.small, paddingLeft: SPACE.card }
}));
