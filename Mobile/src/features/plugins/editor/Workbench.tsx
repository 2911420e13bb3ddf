import { t } from "@mud-client/locales";
import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { TopTabs } from "@/components/TopTabs";
import { useClient } from "@/hooks/UseClient";
import { themedStyles } from "@/theme/Theme";
import { webStyle } from "@/utils/WebStyle";
import { type EditorState, goToLine } from "../code/EditorState";
import { insertExample } from "../code/InsertExample";
import { topicOf } from "../code/Vocabulary";
import { ReferencePane } from "../reference/ReferencePane";
import { TrialPane } from "../trial/TrialPane";
import { useTrial } from "../trial/UseTrial";
import { CodePane } from "./CodePane";
import type { EditorStore } from "./EditorStore";

const SIDE_BY_SIDE_FROM = 800;

const PANES = [
	{ name: "code", icon: "code", label: t("editor:panes.code") },
	{ name: "trial", icon: "play", label: t("editor:panes.trial") },
	{ name: "reference", icon: "book", label: t("editor:panes.reference") }
] as const;

type Pane = typeof PANES[number]["name"];

interface Props {
	pluginId: string | null;
	store: EditorStore;

	/** Opens on Try it, with the event of the plugin's last failure. */
	replay: boolean;
	nameRow: ReactNode;

	/** Keeps the name in view even while the keyboard leaves little room. */
	needsName: boolean;
}

/** The code, Try it and the reference: as tabs on a phone, and side by side on a wide screen. */
export function Workbench({ pluginId, store, replay, nameRow, needsName }: Props): ReactNode {
	const styles = useStyles();
	const { library } = useClient();
	const sideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
	const keyboardOpen = useKeyboardState(state => state.isVisible);
	const [plugin] = useState(() => pluginId === null ? undefined : library.plugins.get(pluginId));
	const lastError = plugin?.lastError ?? null;
	const trial = useTrial({ pluginId, store, lastError, savedSource: plugin?.source, replay });
	const [pane, setPane] = useState<Pane>(replay ? "trial" : "code");
	const [topic, setTopic] = useState<string | null>(null);
	const [writing, setWriting] = useState(false);

	const shown = sideBySide && pane === "code" ? "trial" : pane;
	const lastRun = trial.result ?? { source: plugin?.source ?? "", failure: lastError };

	function open(next: Pane): void {
		if (next === "reference") {
			const { document, selection } = store.getState();
			setTopic(topicOf(document.lines[document.lineAt(selection.end)]!.text) ?? topic);
		}
		if (next === "trial" && !sideBySide && trial.result?.source !== store.getState().document.text) {
			trial.run();
		}
		Keyboard.dismiss();
		setPane(next);
	}

	function returnToCode(edit: (state: EditorState) => EditorState): void {
		store.setState(edit);
		setPane(sideBySide ? pane : "code");
	}

	const covered = !sideBySide && shown !== "code";
	const tabs = <TopTabs tabs={PANES.filter(({ name }) => name !== "code" || !sideBySide)} shown={shown} onChange={open} />;
	const name = <View style={styles.name}>{nameRow}</View>;
	return (
		<View style={styles.fill}>
			{!sideBySide && tabs}
			{covered && needsName && name}
			<View style={[styles.fill, sideBySide && styles.columns]}>
				<View aria-hidden={covered} style={covered ? styles.covered : styles.code}>
					{!covered && (needsName || !writing || !keyboardOpen) && name}
					<CodePane store={store} lastRun={lastRun} onFocusChange={setWriting} />
				</View>
				{shown !== "code" && (
					<View style={sideBySide ? styles.side : styles.fill}>
						{sideBySide && tabs}
						{shown === "trial"
							? <TrialPane trial={trial} onJump={line => returnToCode(state => goToLine(state, line))} />
							: <ReferencePane topic={topic} onOpen={setTopic} onInsert={example => returnToCode(state => insertExample(state, example))} />}
					</View>
				)}
			</View>
		</View>
	);
}

const useStyles = themedStyles(colours => ({
	fill: { flex: 1 },
	columns: { flexDirection: "row" },
	name: { borderBottomWidth: 1, borderBottomColor: colours.line },
	code: { flex: 3 },
	side: { flex: 2, maxWidth: 560, borderLeftWidth: 1, borderLeftColor: colours.line },

	// The code stays laid out under the other panes, or it would lose its scroll position.
	covered: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: "none", ...webStyle({ visibility: "hidden" }) }
}));
