import type { Encoding } from "@mud-client/protocol/types/Encoding";
import { seconds } from "@mud-client/protocol/utils/Time";
import { Library } from "../storage/Library";
import type { Clock, MudTransport, SecretStore } from "../types/Platform";
import type { Plugin, Profile } from "../types/Records";
import { Client } from "./Client";

const NO_SECRETS: SecretStore = {
	available: false,
	read: () => Promise.resolve(null),
	write: () => Promise.resolve(),
	remove: () => Promise.resolve()
};

/** A client for one run, which stores nothing. */
export function unsavedClient(clock: Clock, openTransport: () => MudTransport): Client {
	return new Client({ clock, library: Library.inMemory(clock), secrets: NO_SECRETS, openTransport });
}

/** A profile with no login, keepalive or reconnecting. */
export function unsavedProfile(fields: { readonly name: string; readonly host: string; readonly port: number; readonly encoding: Encoding }): Profile {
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

export function enabledPlugin(fields: Pick<Plugin, "id" | "name" | "source" | "priority">): Plugin {
	return { ...fields, version: "", enabled: true, lastError: null };
}
