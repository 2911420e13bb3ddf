import { PRACTICE_PROFILE, type Session } from "@mud-client/engine/client";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";

/** Whether the session needs a network, and there is none. */
export function useIsCutOff(session: Session): boolean {
	return !useLive(useClient().online) && session.profileId !== PRACTICE_PROFILE.id;
}
