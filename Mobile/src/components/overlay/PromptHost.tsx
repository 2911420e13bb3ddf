import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { setPrompt, usePrompt } from "@/stores/Prompts";
import { SPACE } from "@/theme/Tokens";
import type { Action } from "@/types/Action";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";
import { Dialog } from "./Dialog";

const close = (): void => setPrompt(null);

function MenuItem({ action }: { action: Action }): ReactNode {
	function choose(): void {
		close();
		action.onPress();
	}
	return (
		<Touchable label={action.label} onPress={choose} style={styles.item}>
			{action.icon && <Icon name={action.icon} colour={action.destructive ? "danger" : "muted"} />}
			<AppText colour={action.destructive ? "danger" : "text"} style={styles.itemLabel}>{action.label}</AppText>
		</Touchable>
	);
}

/** Shows the one menu, question or panel that is open. */
export function PromptHost(): ReactNode {
	const prompt = usePrompt();
	if (!prompt) {
		return null;
	}
	if (prompt.kind === "panel") {
		return <Dialog title={prompt.title} onClose={prompt.onClose ?? close} actions={prompt.actions}>{prompt.content}</Dialog>;
	}
	if (prompt.kind === "menu") {
		return (
			<Dialog title={prompt.title} onClose={close} actions={<Button kind="plain" label={t("app:cancel")} onPress={close} />}>
				<View>{prompt.actions.map((action, index) => <MenuItem key={index} action={action} />)}</View>
			</Dialog>
		);
	}
	const buttons = (
		<>
			<Button kind="plain" label={prompt.cancelLabel ?? t("app:cancel")} onPress={close} />
			<Button
				kind={prompt.destructive ? "danger" : "primary"}
				label={prompt.confirmLabel}
				onPress={() => {
					prompt.answer(true);
					close();
				}}
			/>
		</>
	);
	return <Dialog title={prompt.title} onClose={close} actions={buttons}>{prompt.message ? <AppText colour="muted">{prompt.message}</AppText> : null}</Dialog>;
}

const styles = StyleSheet.create({
	item: { flexDirection: "row", alignItems: "center", gap: SPACE.row, minHeight: 48 },
	itemLabel: { flex: 1 }
});
