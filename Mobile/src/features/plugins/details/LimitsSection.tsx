import { t } from "@mud-client/locales";
import { LIMITS } from "@mud-client/scripting/sandbox/Limits";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Section } from "@/components/Section";
import { useClient } from "@/hooks/UseClient";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SPACE } from "@/theme/Tokens";

const KIB = 1024;
const REFRESH_MS = 2000;
const HIGH_PERCENT = 75;

function Share({ label, used, limit, figures }: { label: string; used: number; limit: number; figures: string }): ReactNode {
	const styles = useStyles();
	const percent = Math.min(100, Math.ceil(100 * used / limit));
	return (
		<View accessible role="progressbar" aria-label={label} aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent} aria-valuetext={figures} style={styles.share}>
			<View style={styles.labels}>
				<AppText variant="label">{label}</AppText>
				<AppText variant="secondary">{figures}</AppText>
			</View>
			<View style={styles.track}><View style={[styles.fill, percent >= HIGH_PERCENT && styles.high, { width: `${percent}%` }]} /></View>
		</View>
	);
}

export function LimitsSection({ pluginId }: { pluginId: string }): ReactNode {
	const { plugins } = useClient();
	const [usage, setUsage] = useState(() => plugins.usage(pluginId));

	// Usage is polled, because it changes with every instruction and the engine doesn't announce it.
	useEffect(() => {
		const timer = setInterval(() => setUsage(plugins.usage(pluginId)), REFRESH_MS);
		return () => clearInterval(timer);
	}, [plugins, pluginId]);

	return (
		<Section title={t("plugins:limits.title")}>
			{usage
				? (
						<>
							<Share
								label={t("plugins:limits.steps")}
								used={usage.peakEventSteps}
								limit={LIMITS.eventSteps}
								figures={t("plugins:limits.stepFigures", { used: usage.peakEventSteps, limit: LIMITS.eventSteps })}
							/>
							<Share
								label={t("plugins:limits.memory")}
								used={usage.memoryBytes}
								limit={LIMITS.memoryBytes}
								figures={t("plugins:limits.memoryFigures", { used: Math.ceil(usage.memoryBytes / KIB), limit: LIMITS.memoryBytes / KIB / KIB })}
							/>
						</>
					)
				: <AppText variant="secondary">{t("plugins:limits.none")}</AppText>}
		</Section>
	);
}

const useStyles = themedStyles(colours => ({
	share: { gap: SPACE.tight },
	labels: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: SPACE.item },
	track: { height: 10, overflow: "hidden", borderRadius: RADIUS.pill, backgroundColor: colours.line },
	fill: { height: "100%", backgroundColor: colours.accent },
	high: { backgroundColor: colours.danger }
}));
