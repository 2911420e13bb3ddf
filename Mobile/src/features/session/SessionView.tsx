import { PRACTICE_PROFILE } from "@mud-client/engine/practice/PracticeProfile";
import type { Session } from "@mud-client/engine/session/Session";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { Platform, StyleSheet, type TextInput, View } from "react-native";
import { WriteErrorBanner } from "@/components/WriteErrorBanner";
import { useLive } from "@/hooks/UseLive";
import { usePageKeys } from "@/hooks/UsePageKeys";
import { useWindowShape } from "@/hooks/UseWindowShape";
import { useOpenDialogs } from "@/stores/OpenDialogs";
import { viewOf } from "@/stores/SessionViews";
import { GaugeStrip } from "../gauges/GaugeStrip";
import { WalkBanner } from "../map/WalkBanner";
import { WidgetDocks } from "../widgets/WidgetDocks";
import { CommandField } from "./CommandField";
import { HistoryDialog } from "./HistoryDialog";
import { Output, type OutputHandle } from "./Output";
import { PasswordPrompt } from "./PasswordPrompt";
import { PracticeHint } from "./PracticeHint";
import { StatusBanner } from "./StatusBanner";
import { Toolbar } from "./Toolbar";
import { useSpokenOutput } from "./UseSpokenOutput";

/** Everything under the header, for one session. */
export function SessionView({ session }: { session: Session }): ReactNode {
	const { wide, short } = useWindowShape();
	const oneRow = wide && short;
	const prompt = useLive(session.passwordPrompt);
	const [historyOpen, setHistoryOpen] = useState(false);
	const field = useRef<TextInput>(null);
	const output = useRef<OutputHandle>(null);
	useSpokenOutput(session);

	// The field takes the focus back from whatever covered it. A phone's keyboard doesn't open unasked on arrival.
	const covered = prompt !== null || historyOpen;
	const wantsFocus = useRef(Platform.OS === "web");
	useEffect(() => {
		if (!covered && wantsFocus.current) {
			field.current?.focus();
		}
		wantsFocus.current = covered;
	}, [covered]);

	// After a click on the output or on a button, typing still goes to the game.
	usePageKeys(event => {
		const inField = event.target instanceof HTMLInputElement;
		if (/^\S$/.test(event.key) && !inField && !event.ctrlKey && !event.metaKey && !prompt && useOpenDialogs.getState() === 0) {
			field.current?.focus();
		}
	});

	function fillField(command: string): void {
		viewOf(session).draft.setState(command);
		setHistoryOpen(false);
	}

	return (
		<View style={styles.fill}>
			<View aria-hidden={prompt !== null} style={styles.fill}>
				<WriteErrorBanner />
				<StatusBanner session={session} />
				{session.profileId === PRACTICE_PROFILE.id && <PracticeHint />}
				<WidgetDocks session={session}><Output ref={output} session={session} /></WidgetDocks>
				<WalkBanner session={session} />
				<GaugeStrip session={session} />
				<View style={oneRow && styles.row}>
					<View style={oneRow && styles.fill}><CommandField session={session} field={field} onSent={() => output.current?.follow()} /></View>
					<Toolbar session={session} compact={oneRow} onHistory={() => setHistoryOpen(true)} />
				</View>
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
