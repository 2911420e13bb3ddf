import { PRACTICE_PROFILE, type Session } from "@mud-client/engine/client";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { WriteErrorBanner } from "@/components/WriteErrorBanner";
import { useLive } from "@/hooks/UseLive";
import { viewOf } from "@/stores/SessionViews";
import { PasswordPrompt } from "./PasswordPrompt";
import { PlayArea } from "./PlayArea";
import { PracticeHint } from "./PracticeHint";
import { SidePanels, usePanels } from "./SidePanels";
import { StatusBanner } from "./StatusBanner";
import { HistoryDialog } from "./typing/HistoryDialog";
import { useFieldFocus } from "./typing/UseFieldFocus";
import { useSpokenOutput } from "./UseSpokenOutput";

/** Everything under the header, for one session. */
export function SessionView({ session }: { session: Session }): ReactNode {
	const prompt = useLive(session.passwordPrompt);
	const [historyOpen, setHistoryOpen] = useState(false);
	const field = useFieldFocus(prompt !== null || historyOpen);
	const panels = usePanels(session);
	useSpokenOutput(session);

	function fillField(command: string): void {
		viewOf(session).draft.setState(command);
		setHistoryOpen(false);
	}

	return (
		<View style={styles.fill}>
			<View aria-hidden={prompt !== null} style={[styles.fill, styles.row]}>
				<View style={styles.fill}>
					<WriteErrorBanner />
					<StatusBanner session={session} />
					{session.profileId === PRACTICE_PROFILE.id && <PracticeHint />}
					<PlayArea session={session} field={field} panels={panels} onHistory={() => setHistoryOpen(true)} />
				</View>
				<SidePanels session={session} panels={panels} />
			</View>
			{prompt && <PasswordPrompt session={session} text={prompt.text} />}
			{historyOpen && !prompt && <HistoryDialog session={session} onPick={fillField} onClose={() => setHistoryOpen(false)} />}
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	row: { flexDirection: "row" }
});
