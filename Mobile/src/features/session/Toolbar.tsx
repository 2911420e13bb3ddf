import type { Session } from "@mud-client/engine/session/Session";
import { t } from "@mud-client/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BarButton } from "@/components/BarButton";
import { useLive } from "@/hooks/UseLive";
import { showMenu } from "@/stores/Prompts";
import { COLUMN } from "@/theme/Tokens";
import { isIdle } from "./SessionStates";
import { useIsCutOff } from "./UseIsCutOff";

interface Props {
	session: Session;

	/** Icons alone, to share a row with the command field. */
	compact: boolean;
	onHistory: () => void;
}

export function Toolbar({ session, compact, onHistory }: Props): ReactNode {
	const navigation = useNavigation();
	const idle = isIdle(useLive(session.status).state);
	const cutOff = useIsCutOff(session);
	const params = { sessionId: session.id };

	function offerScripts(): void {
		showMenu({
			title: t("session:toolbar.scripts"),
			actions: [
				{ label: t("app:tabs.Automation"), icon: "automation", onPress: () => navigation.navigate("Automation") },
				{ label: t("app:tabs.Plugins"), icon: "plugins", onPress: () => navigation.navigate("Plugins") }
			]
		});
	}

	return (
		<View role="toolbar" style={[styles.toolbar, !compact && COLUMN]}>
			<BarButton iconOnly={compact} icon="history" label={t("session:toolbar.history")} onPress={onHistory} />
			<BarButton iconOnly={compact} icon="map" label={t("session:toolbar.map")} onPress={() => navigation.navigate("Map", params)} />
			<BarButton iconOnly={compact} icon="chat" label={t("session:toolbar.chat")} onPress={() => navigation.navigate("Chat", params)} />
			<BarButton iconOnly={compact} icon="gauges" label={t("session:toolbar.gauges")} onPress={() => navigation.navigate("Gauges", params)} />
			<BarButton iconOnly={compact} icon="code" label={t("session:toolbar.scripts")} onPress={offerScripts} />
			{idle
				? <BarButton icon="restart" colour="accent" label={t("session:toolbar.reconnect")} disabled={cutOff} onPress={() => session.connect()} iconOnly={compact} />
				: <BarButton icon="disconnect" label={t("session:toolbar.disconnect")} onPress={() => session.disconnect()} iconOnly={compact} />}
		</View>
	);
}

const styles = StyleSheet.create({
	toolbar: { flexDirection: "row" }
});
