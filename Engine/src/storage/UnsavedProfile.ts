import { seconds } from "@mud-client/protocol/utils/Time";
import type { Profile } from "../types/Records";

/** A profile with no login, keepalive or reconnecting. */
export function unsavedProfile(fields: Pick<Profile, "name" | "host" | "port" | "encoding"> & Partial<Pick<Profile, "tls" | "trustedCertificate">>): Profile {
	return {
		tls: false,
		trustedCertificate: null,
		...fields,
		tlsOffered: false,
		id: "unsaved",
		characterName: null,
		passwordRef: null,
		keepaliveSec: seconds(0),
		autoReconnect: false,
		maxReconnectAttempts: 1,
		lastConnectedAt: null
	};
}
