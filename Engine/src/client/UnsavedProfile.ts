import { seconds } from "@mud-client/protocol/utils/Time";
import type { Profile } from "../types/Records";

/** A profile with no login, keepalive or reconnecting. */
export function unsavedProfile(fields: Pick<Profile, "name" | "host" | "port" | "encoding">): Profile {
	return {
		...fields,
		id: "unsaved",
		characterName: null,
		passwordRef: null,
		keepaliveSec: seconds(0),
		autoReconnect: false,
		maxReconnectAttempts: 1,
		lastConnectedAt: null
	};
}
