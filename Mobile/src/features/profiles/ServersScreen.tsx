import { PRACTICE_PROFILE } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { CardList } from "@/components/list/CardList";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { useBackButton } from "@/hooks/UseBackButton";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { leaveApp, LEAVING_CLOSES_SESSIONS } from "@/platform/BackButton";
import { RestoreOffer } from "@/platform/RestoreOffer";
import { confirm } from "@/stores/Prompts";
import { SPACE } from "@/theme/Tokens";
import { ProfileCard } from "./ProfileCard";
import { usePlay } from "./UsePlay";

export function ServersScreen(): ReactNode {
	const client = useClient();
	const navigation = useNavigation();
	const profiles = useLive(client.library.profiles.items);
	const online = useLive(client.online);
	const play = usePlay();

	async function leave(): Promise<void> {
		const question = { title: t("profiles:leave.title"), message: t("profiles:leave.message"), confirmLabel: t("profiles:leave.confirm"), destructive: true };
		if (!LEAVING_CLOSES_SESSIONS || client.sessions.get().length === 0 || await confirm(question)) {
			leaveApp();
		}
	}

	// Back leaves the app from its start screen, whichever tabs were visited before.
	useBackButton(() => void leave());

	const empty = profiles.length === 0;
	const add = <Button icon="add" label={t("app:add")} onPress={() => navigation.navigate("ProfileEditor", {})} />;
	const practice = <Card icon="practice" title={PRACTICE_PROFILE.name} caption={t("profiles:practice")} onPress={() => play(PRACTICE_PROFILE)} />;

	return (
		<Screen
			title={t("app:tabs.Servers")}
			subtitle={empty ? undefined : t("profiles:subtitle")}
			actions={!empty && add}
			banner={!online && <Banner tone="warning" icon="offline" title={t("app:noNetwork")} message={t("profiles:offline")} />}
		>
			{empty && <RestoreOffer />}
			{empty
				? (
						<EmptyState icon="servers" title={t("profiles:empty.title")} message={t("profiles:empty.message")}>
							{add}
							<View style={styles.practice}>{practice}</View>
						</EmptyState>
					)
				: (
						<CardList
							items={profiles}
							keyOf={profile => profile.id}
							renderItem={profile => <ProfileCard profile={profile} onPlay={play} />}
							footer={<View style={styles.practice}><Section title={t("profiles:builtIn")}>{practice}</Section></View>}
						/>
					)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	practice: { marginTop: SPACE.item }
});
