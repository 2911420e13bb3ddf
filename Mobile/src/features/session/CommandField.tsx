import type { Session } from "@mud-client/engine/session/Session";
import { t } from "@mud-client/locales";
import { type ReactNode, type RefObject, useRef } from "react";
import { StyleSheet, type TextInput, type TextInputKeyPressEvent, View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "@/components/IconButton";
import { Input } from "@/components/Input";
import { useLive } from "@/hooks/UseLive";
import { viewOf } from "@/stores/SessionViews";
import { SPACE } from "@/theme/Tokens";

interface Props {
	session: Session;
	field: RefObject<TextInput | null>;
	onSent: () => void;
}

const HISTORY_STEPS: Record<string, number> = { ArrowUp: 1, ArrowDown: -1 };

export function CommandField({ session, field, onSent }: Props): ReactNode {
	const { draft } = viewOf(session);
	const text = useStore(draft);
	const prompted = useLive(session.passwordPrompt) !== null;

	// How many commands back the arrow keys have gone, and what was being typed before they did.
	const walk = useRef({ back: 0, typed: "" });

	function type(typed: string): void {
		walk.current.back = 0;
		draft.setState(typed);
	}

	function send(): void {
		const typed = draft.getState();
		type("");
		session.submit(typed);
		field.current?.focus();
		onSent();
	}

	function walkHistory(event: TextInputKeyPressEvent): void {
		const step = HISTORY_STEPS[event.nativeEvent.key];
		if (step === undefined) {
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
				value={text}
				secureTextEntry={!prompted && session.wantsPassword()}
				onChangeText={type}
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
	input: { flex: 1 }
});
