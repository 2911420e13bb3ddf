import { t } from "@mud-client/locales";
import type { PluginFailure } from "@mud-client/scripting/types/PluginFailure";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SPACE } from "@/theme/Tokens";
import { CodeBlock } from "./CodeBlock";
import { atLength } from "./FailureText";

/** What went wrong, what to do about it, and where. */
export function FailureSummary({ failure: { message, line, hint }, source }: { failure: PluginFailure; source: string }): ReactNode {
	const styles = useStyles();
	return (
		<>
			<View style={[styles.note, styles.error]}>
				<Icon name="error" size={20} colour="danger" />
				<View style={styles.texts}>
					<AppText variant="label" colour="danger">{line === null ? t("plugins:error") : t("plugins:errorAt", { line })}</AppText>
					<AppText variant="code" selectable>{atLength(message)}</AppText>
				</View>
			</View>
			{hint !== null && (
				<View style={[styles.note, styles.hint]}>
					<Icon name="hint" size={20} colour="accent" />
					<AppText variant="secondary" colour="text" style={styles.texts}>{hint}</AppText>
				</View>
			)}
			{line !== null && <CodeBlock source={source} failingLine={line} />}
		</>
	);
}

const useStyles = themedStyles(colours => ({
	note: { flexDirection: "row", gap: SPACE.item, padding: SPACE.card, borderRadius: RADIUS.card },
	error: { backgroundColor: colours.dangerSoft },
	hint: { backgroundColor: colours.accentSoft },
	texts: { flex: 1, gap: 2 }
}));
