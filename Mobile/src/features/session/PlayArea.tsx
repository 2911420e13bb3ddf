import type { Session } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import { type ReactNode, type RefObject, useCallback, useRef } from "react";
import { Keyboard, StyleSheet, type TextInput, useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { useDeviceSwitch } from "@/hooks/UseDeviceSwitch";
import { useIsCramped } from "@/hooks/UseIsCramped";
import { useKeyboardHeight } from "@/hooks/UseKeyboardHeight";
import { useWindowShape } from "@/hooks/UseWindowShape";
import { isTouchScreen } from "@/platform/Pointer";
import { viewOf } from "@/stores/SessionViews";
import { SPACE } from "@/theme/Tokens";
import { GaugeStrip } from "../gauges/GaugeStrip";
import { WalkBanner } from "../map/WalkBanner";
import { WidgetDocks } from "../widgets/WidgetDocks";
import { ButtonRow } from "./controls/ButtonRow";
import { DirectionPad } from "./controls/DirectionPad";
import { useButtons } from "./controls/UseButtons";
import { useGameKeys } from "./controls/UseGameKeys";
import { useTappedWord } from "./controls/UseTappedWord";
import { WordActions } from "./controls/WordActions";
import { Output, type OutputHandle } from "./Output";
import type { Panels } from "./SidePanels";
import { Toolbar } from "./Toolbar";
import { CommandField } from "./typing/CommandField";
import { CompletionRow } from "./typing/CompletionRow";

/** From this width, a short window has the toolbar beside the field and the pad beside the game. */
const SIDEWAYS_FROM = 560;

/** With a hardware keyboard, an iPad reports its bar of shortcuts as an open keyboard. */
const TALLEST_SHORTCUT_BAR = 100;

interface Props {
	session: Session;
	field: RefObject<TextInput | null>;
	panels: Panels;
	onHistory: () => void;
}

/** The game's output and its controls. An open keyboard takes the place of the pad and the toolbar. */
export function PlayArea({ session, field, panels, onHistory }: Props): ReactNode {
	const { width } = useWindowDimensions();
	const sideways = useWindowShape().short && width >= SIDEWAYS_FROM;
	const isKeyboardOpen = useKeyboardHeight() > TALLEST_SHORTCUT_BAR;
	const isCramped = useIsCramped();
	const [wantsPad, setWantsPad] = useDeviceSwitch("pad", isTouchScreen());
	const showsPad = wantsPad && !isKeyboardOpen;
	const buttons = useButtons(session);
	const output = useRef<OutputHandle>(null);
	const { word, tap, forget } = useTappedWord();

	const onSent = useCallback(() => {
		forget();
		output.current?.follow();
	}, [forget]);
	const press = useCallback((commands: string, options?: { isKept: boolean }) => {
		session.press(commands, options);
		onSent();
	}, [session, onSent]);
	useGameKeys({ session, buttons, field, onCommand: press });

	function insertWord(): void {
		viewOf(session).draft.setState(typed => /\S$/.test(typed) ? `${typed} ${word}` : typed + word);
		forget();
		field.current?.focus();
	}

	function actOnWord(command: string): void {
		press(command, { isKept: true });
	}

	function togglePad(): void {
		setWantsPad(!showsPad);
		if (isKeyboardOpen) {
			Keyboard.dismiss();
		}
	}

	const pad = showsPad && <DirectionPad session={session} upright={sideways} onCommand={press} />;
	const padLabel = t(showsPad ? "controls:pad.hide" : "controls:pad.show");
	const padButton = <IconButton icon="pad" colour={showsPad ? "accent" : "muted"} label={padLabel} onPress={togglePad} />;
	const completions = <CompletionRow session={session} field={field} />;
	const completesInLine = sideways && isKeyboardOpen;
	return (
		<>
			<View style={[styles.fill, styles.row]}>
				<View style={styles.fill}>
					<WidgetDocks session={session}><Output ref={output} session={session} onWordTap={tap} /></WidgetDocks>
					{word !== null && <WordActions word={word} onInsert={insertWord} onCommand={actOnWord} onClose={forget} />}
					<WalkBanner session={session} />
					<GaugeStrip session={session} />
					{!sideways && pad}
					{buttons.length > 0 && !isCramped && <ButtonRow buttons={buttons} onCommand={press} />}
					{!completesInLine && completions}
				</View>
				{sideways && pad}
			</View>
			<View style={[sideways && styles.row, (sideways || isKeyboardOpen) && styles.lowest]}>
				<View style={sideways && styles.fill}><CommandField session={session} field={field} leading={padButton} onSent={onSent} /></View>
				{completesInLine && <View style={[styles.fill, styles.centred]}>{completions}</View>}
				{!isKeyboardOpen && <Toolbar session={session} panels={panels} compact={sideways} onHistory={onHistory} />}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	row: { flexDirection: "row" },
	lowest: { paddingBottom: SPACE.tight },
	centred: { justifyContent: "center" }
});
