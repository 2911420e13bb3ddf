import { feedFor } from "@mud-client/engine/trial";
import { t } from "@mud-client/locales";
import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { PluginFailure } from "@mud-client/scripting/types/PluginFailure";
import type { ReactNode } from "react";
import { AppText } from "@/components/AppText";
import { Section } from "@/components/Section";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SPACE } from "@/theme/Tokens";
import { ButtonRow } from "../parts/ButtonRow";
import { FailureSummary } from "../parts/FailureSummary";
import { atLength } from "../parts/FailureText";

interface Props {
	failure: PluginFailure;
	source: string;
	onJump: (line: number) => void;
	onReplay: () => void;
	onEnable: () => void;
}

export function FailureSections({ failure, source, onJump, onReplay, onEnable }: Props): ReactNode {
	const styles = useStyles();
	const { line, event, traceback } = failure;
	const cause = event.kind === "line" ? StyledText.parse(event.ansi)[0]!.text() : feedFor(event);
	return (
		<>
			<Section>
				<FailureSummary failure={failure} source={source} />
				<ButtonRow
					buttons={[
						line !== null && { kind: "primary", icon: "code", label: t("plugins:goToLine", { line }), onPress: () => onJump(line) },
						{ icon: "restart", label: t("plugins:details.enableAgain"), onPress: onEnable }
					]}
				/>
			</Section>
			<Section title={t("plugins:details.cause")}>
				<AppText variant="secondary">{t(`plugins:details.events.${event.kind}`)}</AppText>
				{cause !== "" && <AppText variant="code" selectable style={styles.quote}>{atLength(cause)}</AppText>}
				<ButtonRow buttons={[{ icon: "play", label: t("plugins:details.replay"), onPress: onReplay }]} />
			</Section>
			{traceback !== "" && (
				<Section title={t("plugins:details.traceback")}>
					<AppText variant="code" selectable style={styles.quote}>{atLength(traceback.replace(/\t/g, "  "))}</AppText>
				</Section>
			)}
		</>
	);
}

const useStyles = themedStyles(colours => ({
	quote: { fontSize: 13, padding: SPACE.item, backgroundColor: colours.card, borderWidth: 1, borderColor: colours.line, borderRadius: RADIUS.row }
}));
