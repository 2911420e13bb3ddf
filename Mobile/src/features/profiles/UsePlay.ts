import type { Profile } from "@mud-client/engine/types/Records";
import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { followPluginRequests } from "@/features/plugins/PluginRequests";
import { useClient } from "@/hooks/UseClient";
import { selectSession } from "@/stores/SessionViews";
import { showFailure } from "@/stores/Toasts";
import { isIdle } from "../session/SessionStates";

/** Connects to a profile and shows it: in one of its tabs that has no connection, or else in a new one. */
export function usePlay(): (profile: Profile) => void {
	const client = useClient();
	const navigation = useNavigation();
	const opening = useRef(false);

	async function play(profile: Profile): Promise<void> {
		const idle = client.sessions.get().find(session => session.profileId === profile.id && isIdle(session.status.get().state));
		idle?.connect();
		selectSession(idle ?? await client.openSession(profile, followPluginRequests));
		navigation.navigate("Session");
	}

	return profile => {
		// A double tap must not log in twice.
		if (!opening.current) {
			opening.current = true;
			play(profile).catch(showFailure).finally(() => {
				opening.current = false;
			});
		}
	};
}
