import { t } from "@mud-client/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { ScreenFrame } from "@/components/ScreenFrame";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { selectedAmong, useSelectedSessionId } from "@/stores/SessionViews";
import { SessionHeader } from "./SessionHeader";
import { SessionView } from "./SessionView";

export function SessionScreen(): ReactNode {
	const navigation = useNavigation();
	const sessions = useLive(useClient().sessions);
	const selected = selectedAmong(sessions, useSelectedSessionId());

	if (!selected) {
		const toServers = (): void => navigation.navigate("Servers");
		return (
			<Screen title={t("app:tabs.Session")} onBack={toServers}>
				<EmptyState icon="session" title={t("session:empty.title")} message={t("session:empty.message")}>
					<Button label={t("session:empty.action")} onPress={toServers} />
				</EmptyState>
			</Screen>
		);
	}
	return (
		<ScreenFrame>
			<SessionHeader sessions={sessions} selected={selected}><SessionView key={selected.id} session={selected} /></SessionHeader>
		</ScreenFrame>
	);
}
