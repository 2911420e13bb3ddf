import type { Session } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Input } from "@/components/Input";
import { DialogBox } from "@/components/overlay/DialogBox";
import { useBackButton } from "@/hooks/UseBackButton";
import { useEscapeKey } from "@/hooks/UsePageKeys";

/** The password dialog. It covers only its own session, so that the header can still switch to the others. */
export function PasswordPrompt({ session, text }: { session: Session; text: string }): ReactNode {
	const [password, setPassword] = useState("");
	const title = t("session:signIn", { name: session.status.get().name });
	const cancel = (): void => session.cancelPassword();
	useBackButton(cancel);
	useEscapeKey(cancel);

	// The field is cleared, because the dialog stays mounted if the server asks again before the next frame.
	function send(): void {
		setPassword("");
		session.sendPassword(password);
	}

	const buttons = (
		<>
			<Button kind="plain" label={t("app:cancel")} onPress={cancel} />
			<Button label={t("session:send")} onPress={send} />
		</>
	);
	return (
		<View role="dialog" aria-label={title} style={StyleSheet.absoluteFill}>
			<DialogBox title={title} actions={buttons}>
				<AppText variant="code" numberOfLines={4}>{text || t("session:password")}</AppText>
				<Input
					label={t("session:password")}
					value={password}
					onChangeText={setPassword}
					onSubmitEditing={send}
					returnKeyType="send"
					secureTextEntry
					autoFocus
					staysFocused
				/>
			</DialogBox>
		</View>
	);
}
