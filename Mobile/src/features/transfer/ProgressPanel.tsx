import type { Progress } from "@mud-client/engine/transfer";
import { describeError } from "@mud-client/engine/utils";
import type { ReactNode } from "react";
import { View } from "react-native";
import { t } from "@mud-client/locales";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { setPrompt } from "@/stores/Prompts";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SPACE } from "@/theme/Tokens";

class Cancelled extends Error {}

function ProgressBar({ label, percent }: { label: string; percent: number }): ReactNode {
	const styles = useStyles();
	return (
		<View accessible role="progressbar" aria-label={label} aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent} style={styles.track}>
			<View style={[styles.fill, { width: `${percent}%` }]} />
		</View>
	);
}

/** Covers the app with a progress bar. Once the player has cancelled, the function that moves the bar throws. */
export function showProgress(title: string, { cancellable }: { cancellable: boolean }): Progress {
	let shown = -1;
	let cancelled = false;
	const cancel = (): void => {
		cancelled = cancellable;
	};
	const report: Progress = fraction => {
		if (cancelled) {
			throw new Cancelled();
		}
		const percent = Math.floor(fraction * 100);
		if (percent !== shown) {
			shown = percent;
			const actions = cancellable && <Button kind="plain" label={t("app:cancel")} onPress={cancel} />;
			setPrompt({ kind: "panel", title, content: <ProgressBar label={title} percent={percent} />, actions, onClose: cancel });
		}
	};
	report(0);
	return report;
}

/** Replaces the progress bar with the error, which stays until the player closes it. */
export function showWhyStopped(title: string, error: unknown): void {
	setPrompt(error instanceof Cancelled ? null : { kind: "panel", title, content: <AppText role="alert" colour="muted">{describeError(error)}</AppText> });
}

const useStyles = themedStyles(colours => ({
	track: { height: SPACE.item, marginVertical: SPACE.small, overflow: "hidden", borderRadius: RADIUS.pill, backgroundColor: colours.line },
	fill: { flex: 1, backgroundColor: colours.accent }
}));
