import { deleteProfile, duplicateProfile, type Profile } from "@mud-client/engine/storage";
import { t } from "@mud-client/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { exportToFile } from "@/features/transfer/Exporting";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { confirmDelete, showMenu } from "@/stores/Prompts";
import { showFailure } from "@/stores/Toasts";

function addressOf({ host, port }: Profile): string {
	return host.includes(":") ? `[${host}]:${port}` : `${host}:${port}`;
}

function lastConnected({ lastConnectedAt }: Profile): string {
	if (lastConnectedAt === null) {
		return t("profiles:neverConnected");
	}
	const date = new Date(lastConnectedAt);
	const today = date.toDateString() === new Date().toDateString();
	return t("profiles:lastConnected", { when: date.toLocaleString(undefined, today ? { timeStyle: "short" } : { dateStyle: "medium" }) });
}

export function ProfileCard({ profile, onPlay }: { profile: Profile; onPlay: (profile: Profile) => void }): ReactNode {
	const client = useClient();
	const navigation = useNavigation();
	const online = useLive(client.online);
	const count = useLive(client.sessions).filter(session => session.profileId === profile.id).length;
	const { id, name } = profile;

	async function remove(): Promise<void> {
		if (await confirmDelete(name, t("profiles:deleteWarning"))) {
			await deleteProfile(client, id);
		}
	}

	function openMenu(): void {
		showMenu({
			title: name,
			actions: [
				{ label: t("app:edit"), icon: "edit", onPress: () => navigation.navigate("ProfileEditor", { profileId: id }) },
				{ label: t("profiles:duplicate"), icon: "copy", onPress: () => void duplicateProfile(client, profile).catch(showFailure) },
				{ label: t("transfer:export.server"), icon: "export", onPress: () => void exportToFile(client, profile) },
				{ label: t("app:delete"), icon: "delete", destructive: true, onPress: () => void remove().catch(showFailure) }
			]
		});
	}

	return (
		<Card
			icon={online ? "servers" : "offline"}
			title={name}
			caption={[addressOf(profile), lastConnected(profile), count > 0 ? t("profiles:openSessions", { count }) : ""]}
			disabled={!online}
			onPress={() => onPlay(profile)}
			onLongPress={openMenu}
			trailing={<IconButton icon="more" colour="muted" label={t("app:optionsFor", { name })} onPress={openMenu} />}
		/>
	);
}
