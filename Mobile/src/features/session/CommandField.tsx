import type { Session } from "@mud-client/engine/session/Session";
import { t } from "@mud-client/locales";
import { type ReactNode, type RefObject, useRef, useState } from "react";
import { Platform, StyleSheet, type TextInput, type TextInputKeyPressEvent, View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "@/components/IconButton";
import { Input } from "@/components/Input";
import { useLive, usePacedLive } from "@/hooks/UseLive";
import { viewOf } from "@/stores/SessionViews";
import { SPACE, TOUCH_TARGET } from "@/theme/Tokens";
import { usePastedLines } from "./UsePastedLines";

interface Props {
	session: Session;
	field: RefObject<TextInput | null>;
	onSent: () => void;
}

const HISTORY_STEPS: Record<string, number> = { ArrowUp: 1, ArrowDown: -1 };

/** A phone's one-line field drops the line breaks of pasted text. */
const KEEPS_LINE_BREAKS = Platform.OS !== "web";

export function CommandField({ session, field, onSent }: Props): ReactNode {
	const { draft } = viewOf(session);
	const text = useStore(draft);
	const prompted = useLive(session.passwordPrompt) !== null;
	const masked = usePacedLive(session.masksInput) && !prompted;

	// A password never enters the draft, and is gone as soon as the game stops asking.
	const [password, setPassword] = useState("");
	if (!masked && password !== "") {
		setPassword("");
	}

	// How many commands back the arrow keys have gone, and what was being typed before they did.
	const walk = useRef({ back: 0, typed: "" });

	function type(typed: string): void {
		walk.current.back = 0;
		draft.setState(typed);
	}

	const change = usePastedLines({ session, field, setText: masked ? setPassword : type, onSent });

	function send(): void {
		if (masked) {
			setPassword("");
			session.sendPassword(password);
		}
		else {
			const typed = draft.getState();
			type("");
			session.submit(typed);
		}
		field.current?.focus();
		onSent();
	}

	function walkHistory(event: TextInputKeyPressEvent): void {
		const step = HISTORY_STEPS[event.nativeEvent.key];
		if (step === undefined || masked) {
			return;
		}
		event.preventDefault();
		const history = session.history.get();
		const typed = walk.current.back === 0 ? draft.getState() : walk.current.typed;
		const back = Math.min(history.length, Math.max(0, walk.current.back + step));
		walk.current = { back, typed };
		draft.setState(history[history.length - back] ?? typed);
	}

	return (
		<View style={styles.row}>
			<Input
				ref={field}
				code
				label={t("session:command")}
				placeholder={t("session:commandPlaceholder")}
				value={masked ? password : text}
				secureTextEntry={masked}
				multiline={KEEPS_LINE_BREAKS && !masked}
				onChangeText={change}
				onKeyPress={walkHistory}
				onSubmitEditing={send}
				returnKeyType="send"
				staysFocused
				style={styles.input}
			/>
			<IconButton icon="send" label={t("session:send")} onPress={send} />
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: SPACE.tight, padding: SPACE.tight, paddingLeft: SPACE.small },
	input: { flex: 1, minHeight: TOUCH_TARGET, maxHeight: 2 * TOUCH_TARGET, textAlignVertical: "center" }
});
