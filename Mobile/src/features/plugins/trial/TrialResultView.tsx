import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Section } from "@/components/Section";
import { WidgetView } from "@/features/widgets/WidgetView";
import { useLive } from "@/hooks/UseLive";
import { SPACE } from "@/theme/Tokens";
import { FailureSummary } from "../parts/FailureSummary";
import { Transcript } from "../parts/Transcript";
import type { TrialResult } from "./UseTrial";

const VERDICTS = {
	passed: { icon: "check", colour: "success", words: t("editor:trial.passed") },
	notReached: { icon: "info", colour: "text", words: t("editor:trial.notReached") }
} as const;

export function TrialResultView({ result, onJump }: { result: TrialResult; onJump: (line: number) => void }): ReactNode {
	const { source, session, log, failure, expectedFailure } = result;
	const verdict = expectedFailure ? VERDICTS.notReached : VERDICTS.passed;
	const widgets = useLive(session.widgets);
	const lines = useLive(log.lines);
	const line = failure?.line ?? null;
	return (
		<>
			{failure
				? (
						<Section>
							<FailureSummary failure={failure} source={source} />
							{line !== null && <Button kind="secondary" icon="code" label={t("plugins:goToLine", { line })} onPress={() => onJump(line)} />}
						</Section>
					)
				: (
						<View role="status" style={styles.verdict}>
							<Icon name={verdict.icon} size={20} colour={verdict.colour} />
							<AppText variant="label" colour={verdict.colour} style={styles.words}>{verdict.words}</AppText>
						</View>
					)}
			{widgets.length > 0 && <Section title={t("editor:trial.widgets")}>{widgets.map(placed => <WidgetView key={placed.key} placed={placed} />)}</Section>}
			{lines.length > 0 && <Section title={t("editor:trial.output")}><Transcript label={t("editor:trial.output")} lines={lines} /></Section>}
		</>
	);
}

const styles = StyleSheet.create({
	verdict: { flexDirection: "row", alignItems: "center", gap: SPACE.small },
	words: { flex: 1 }
});
