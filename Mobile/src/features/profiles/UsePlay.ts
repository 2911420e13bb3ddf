import type { Profile } from "@mud-client/engine/storage";
import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { followPluginRequests } from "@/features/plugins/PluginRequests";
import { useClient } from "@/hooks/UseClient";
import { selectSession } from "@/stores/SessionViews";
import { showFailure } from "@/stores/Toasts";
import { isIdle } from "../session/SessionStates";

/** Returns a function that plays on a server. It shows a tab that is already connecting, or reconnects a disconnected tab, or else opens a new one. */
export function usePlay(): (profile: Profile) => void {
	const client = useClient();
	const navigation = useNavigation();
	const opening = useRef(false);

	async function play(profile: Profile): Promise<void> {
		const unconnected = client.sessions.get().filter(session => session.profileId === profile.id && session.status.get().state !== "connected");
		const trying = unconnected.find(session => !isIdle(session.status.get().state));
		const [idle] = unconnected;
		if (!trying) {
			idle?.connect();
		}
		selectSession(trying ?? idle ?? await client.openSession(profile, followPluginRequests));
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
