import type { Session } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BarButton } from "@/components/BarButton";
import { useLive } from "@/hooks/UseLive";
import { confirm, showMenu } from "@/stores/Prompts";
import { COLUMN } from "@/theme/Tokens";
import { isIdle } from "./SessionStates";
import type { Panels } from "./SidePanels";
import { useIsCutOff } from "./UseIsCutOff";

interface Props {
	session: Session;
	panels: Panels;

	/** Icons alone, to share a row with the command field. */
	compact: boolean;
	onHistory: () => void;
}

export function Toolbar({ session, panels, compact, onHistory }: Props): ReactNode {
	const navigation = useNavigation();
	const idle = isIdle(useLive(session.status).state);
	const cutOff = useIsCutOff(session);

	async function disconnect(): Promise<void> {
		const { name, state } = session.status.get();
		const question = { title: t("controls:disconnect.title", { name }), message: t("controls:disconnect.message"), confirmLabel: t("session:toolbar.disconnect"), destructive: true };
		if (state !== "connected" || await confirm(question)) {
			session.disconnect();
		}
	}

	function panelButton(icon: "map" | "chat", { isOpen, toggle }: Panels["Map"]): ReactNode {
		return <BarButton iconOnly={compact} icon={icon} label={t(`session:toolbar.${icon}`)} colour={isOpen ? "accent" : "muted"} aria-expanded={isOpen} onPress={toggle} />;
	}

	function offerScripts(): void {
		showMenu({
			title: t("session:toolbar.scripts"),
			actions: [
				{ label: t("automation:button.tab"), icon: "button", onPress: () => navigation.navigate("Automation", { screen: "button" }) },
				{ label: t("app:tabs.Automation"), icon: "automation", onPress: () => navigation.navigate("Automation") },
				{ label: t("app:tabs.Plugins"), icon: "plugins", onPress: () => navigation.navigate("Plugins") }
			]
		});
	}

	return (
		<View role="toolbar" style={[styles.toolbar, !compact && COLUMN]}>
			<BarButton iconOnly={compact} icon="history" label={t("session:toolbar.history")} onPress={onHistory} />
			{panelButton("map", panels.Map)}
			{panelButton("chat", panels.Chat)}
			<BarButton iconOnly={compact} icon="gauges" label={t("session:toolbar.gauges")} onPress={() => navigation.navigate("Gauges", { sessionId: session.id })} />
			<BarButton iconOnly={compact} icon="code" label={t("session:toolbar.scripts")} onPress={offerScripts} />
			{idle
				? <BarButton key="reconnect" icon="restart" colour="accent" label={t("session:toolbar.reconnect")} disabled={cutOff} onPress={() => session.connect()} iconOnly={compact} />
				: <BarButton key="disconnect" icon="disconnect" label={t("session:toolbar.disconnect")} onPress={() => void disconnect()} iconOnly={compact} />}
		</View>
	);
}

const styles = StyleSheet.create({
	toolbar: { flexDirection: "row" }
});
