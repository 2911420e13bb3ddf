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

export function TrialResultView({ result: { source, session, log, failure }, onJump }: { result: TrialResult; onJump: (line: number) => void }): ReactNode {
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
							<Icon name="check" size={20} colour="success" />
							<AppText variant="label" colour="success">{t("editor:trial.passed")}</AppText>
						</View>
					)}
			{widgets.length > 0 && <Section title={t("editor:trial.widgets")}>{widgets.map(placed => <WidgetView key={placed.key} placed={placed} />)}</Section>}
			{lines.length > 0 && <Section title={t("editor:trial.output")}><Transcript label={t("editor:trial.output")} lines={lines} /></Section>}
		</>
	);
}

const styles = StyleSheet.create({
	verdict: { flexDirection: "row", alignItems: "center", gap: SPACE.small }
});
