import { reloadAppAsync } from "expo";
import { setStringAsync } from "expo-clipboard";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { initialWindowMetrics, SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { t } from "@mud-client/locales";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import type { IconName } from "@/constants/Icons";
import { themedStyles, ThemeProvider } from "@/theme/Theme";
import type { Recovery, StopReason } from "./Lifecycle";
import { RecoveryButtons } from "./RecoveryButtons";

const ICON_BY_REASON: Record<StopReason, IconName> = {
	crashed: "error",
	crashedUnsaved: "error",
	damaged: "warning",
	newer: "info",
	noLink: "lock",
	noStorage: "warning",
	otherTab: "copy"
};

interface Props {
	reason: StopReason;

	/** The error's details, or null if neither a restart nor a bug report would help. */
	details: string | null;
	recovery?: Recovery;
}

function Remedies({ details, recovery }: { details: string; recovery?: Recovery }): ReactNode {
	const styles = useStyles();
	const [copied, setCopied] = useState<boolean | null>(null);
	return (
		<>
			{recovery && <RecoveryButtons recovery={recovery} />}
			<Button kind={recovery ? "plain" : "primary"} icon="restart" label={t("platform:stopped.restart")} onPress={() => void reloadAppAsync()} />
			<Button kind={recovery ? "plain" : "secondary"} icon="copy" label={t("platform:stopped.copyDetails")} onPress={() => void setStringAsync(details).then(setCopied, () => setCopied(false))} />
			<AppText role="status" variant="secondary" style={styles.note}>{t(copied ? "platform:stopped.copied" : "platform:stopped.detailsStay")}</AppText>
			{copied === false && <AppText selectable variant="caption">{details}</AppText>}
		</>
	);
}

function Explanation({ reason, details, recovery }: Props): ReactNode {
	const styles = useStyles();
	return (
		<SafeAreaView role="alert" style={styles.page}>
			<EmptyState icon={ICON_BY_REASON[reason]} title={t(`platform:stopped.${reason}.title`)} message={t(`platform:stopped.${reason}.body`)}>
				{details !== null && <Remedies details={details} recovery={recovery} />}
			</EmptyState>
		</SafeAreaView>
	);
}

/** The screen that replaces the whole app after a crash, or when the app can't open. */
export function StopScreen(props: Props): ReactNode {
	return (
		<SafeAreaProvider initialMetrics={initialWindowMetrics}>
			<ThemeProvider>
				<StatusBar style="auto" />
				<Explanation {...props} />
			</ThemeProvider>
		</SafeAreaProvider>
	);
}

const useStyles = themedStyles(colours => ({
	page: { flex: 1, backgroundColor: colours.page },
	note: { textAlign: "center" }
}));
