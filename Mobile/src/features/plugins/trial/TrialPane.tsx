import { straighten } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { Field } from "@/components/form/Field";
import { Input } from "@/components/Input";
import { COLUMN, SPACE } from "@/theme/Tokens";
import { caretAt, findEdit } from "../code/TextEdit";
import { ButtonRow } from "../parts/ButtonRow";
import { Key, KeyStrip } from "../parts/Keys";
import { useScrollAxis } from "@/hooks/UseScrollAxis";
import { TrialResultView } from "./TrialResultView";
import type { TrialControls } from "./UseTrial";

const FEED_STEPS = ["gmcp", "input", "wait", "prompt", "tap", "hold", "swipe", "link", "event", "setting", "var", "map", "character", "disconnect", "connect"] as const;
const RESULT_PREVIEW = 200;

/** A feed holds JSON, which a phone's curly quotes would break. Pasted game text keeps its own. */
function asTyped(before: string, after: string): string {
	const { start, text } = findEdit(before, after, caretAt(0));
	return text.length === 1 ? after.slice(0, start) + straighten(text) + after.slice(start + 1) : after;
}

export function TrialPane({ trial, onJump }: { trial: TrialControls; onJump: (line: number) => void }): ReactNode {
	const { feed, feedError, running, result, replay } = trial;
	const { props: scrolling, reveal } = useScrollAxis("y");
	const [formBottom, setFormBottom] = useState(0);

	// The result is scrolled into view, because on a small phone the form fills the pane and a run would seem to do nothing.
	const revealResult = useEffectEvent(() => reveal(formBottom, formBottom + RESULT_PREVIEW));
	useEffect(() => {
		if (result) {
			revealResult();
		}
	}, [result]);

	function run(): void {
		Keyboard.dismiss();
		trial.run();
	}

	return (
		<ScrollView {...scrolling} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
			<View style={styles.form} onLayout={({ nativeEvent: { layout } }) => setFormBottom(layout.y + layout.height)}>
				<Field label={t("editor:trial.feed")} hint={t("editor:trial.feedHint")} error={feedError ?? undefined}>
					<Input
						code
						multiline
						label={t("editor:trial.feed")}
						invalid={feedError !== null}
						value={feed}
						onChangeText={text => trial.setFeed(asTyped(feed, text))}
						style={styles.feed}
					/>
				</Field>
				<View style={styles.steps}>
					<KeyStrip label={t("editor:trial.addStep")}>
						{FEED_STEPS.map(step => (
							<Key key={step} text={`@${step}`} onPress={() => trial.setFeed(`${feed}${feed === "" || feed.endsWith("\n") ? "" : "\n"}${t(`editor:trial.steps.${step}`)}`)} />
						))}
					</KeyStrip>
				</View>
				<ButtonRow
					buttons={[
						running ? { icon: "stop", label: t("editor:trial.stop"), onPress: trial.stop } : { kind: "primary", icon: "play", label: t("editor:trial.run"), onPress: run },
						replay !== null && { icon: "history", label: t("editor:trial.replay"), onPress: replay }
					]}
				/>
			</View>
			{result && <TrialResultView result={result} onJump={onJump} />}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	column: { ...COLUMN, padding: SPACE.row, gap: SPACE.row },
	form: { gap: SPACE.small },
	feed: { height: 132, fontSize: 13, lineHeight: 18 },
	steps: { marginHorizontal: -6 }
});
