import type { Session } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import { type ReactNode, type RefObject, useState } from "react";
import { Platform, StyleSheet, type TextInput, View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "@/components/IconButton";
import { Input } from "@/components/Input";
import { useLive, usePacedLive } from "@/hooks/UseLive";
import { viewOf } from "@/stores/SessionViews";
import { SPACE, TOUCH_TARGET } from "@/theme/Tokens";
import { useFieldKeys } from "./UseFieldKeys";
import { usePastedLines } from "./UsePastedLines";

interface Props {
	session: Session;
	field: RefObject<TextInput | null>;
	onSent: () => void;

	/** A button before the field. */
	leading?: ReactNode;
}

/** A phone's one-line field drops the line breaks of pasted text. */
const KEEPS_LINE_BREAKS = Platform.OS !== "web";

function RepeatButton({ session, onSent }: Pick<Props, "session" | "onSent">): ReactNode {
	const last = useLive(session.history).at(-1);

	function repeat(): void {
		session.press(session.history.get().at(-1)!);
		onSent();
	}

	return <IconButton icon="repeat" colour="muted" label={t("controls:repeat")} accessibilityHint={last} disabled={last === undefined} onPress={repeat} />;
}

export function CommandField({ session, field, onSent, leading }: Props): ReactNode {
	const { draft } = viewOf(session);
	const text = useStore(draft);
	const prompted = useLive(session.passwordPrompt) !== null;
	const masked = usePacedLive(session.masksInput) && !prompted;

	// A password never enters the draft, and is gone as soon as the game stops asking.
	const [password, setPassword] = useState("");
	if (!masked && password !== "") {
		setPassword("");
	}

	const change = usePastedLines({ session, field, setText: masked ? setPassword : draft.setState, onSent });
	const pressKey = useFieldKeys(session);

	function send(): void {
		if (masked) {
			setPassword("");
			session.sendPassword(password);
		}
		else {
			const typed = draft.getState();
			draft.setState("");
			session.submit(typed);
		}

		// A browser moves the focus to the button, so it is moved back. A phone leaves its keyboard as it was.
		if (Platform.OS === "web") {
			field.current?.focus();
		}
		onSent();
	}

	return (
		<View style={[styles.row, !leading && styles.fromEdge]}>
			{leading}
			<Input
				ref={field}
				code
				label={t("session:command")}
				placeholder={t("session:commandPlaceholder")}
				value={masked ? password : text}
				secureTextEntry={masked}
				multiline={KEEPS_LINE_BREAKS && !masked}
				onChangeText={change}
				onKeyPress={masked ? undefined : pressKey}
				onSubmitEditing={send}
				returnKeyType="send"
				staysFocused
				style={styles.input}
			/>
			<RepeatButton session={session} onSent={onSent} />
			<IconButton icon="send" label={t("session:send")} onPress={send} />
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", paddingTop: 2, paddingHorizontal: SPACE.tight },
	fromEdge: { paddingLeft: SPACE.small },
	input: { flex: 1, minHeight: TOUCH_TARGET, maxHeight: 2 * TOUCH_TARGET, marginHorizontal: 2, textAlignVertical: "center" }
});
