import type { Session } from "@mud-client/engine/client";
import { useClient } from "./UseClient";
import { useLive } from "./UseLive";

/** Undefined once the session has been closed. */
export function useSession(sessionId: string): Session | undefined {
	return useLive(useClient().sessions).find(session => session.id === sessionId);
}
