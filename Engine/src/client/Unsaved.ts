import { Library } from "../storage/Library";
import type { Clock, MudTransport, SecretStore } from "../types/Platform";
import type { Plugin } from "../types/Records";
import { Client, type ClientPlatform } from "./Client";

export const NO_SECRETS: SecretStore = {
	available: false,
	read: () => Promise.resolve(null),
	write: () => Promise.resolve(),
	remove: () => Promise.resolve()
};

/** A client for one run, which stores nothing. */
export function unsavedClient(clock: Clock, openTransport: () => MudTransport, extras?: Partial<Pick<ClientPlatform, "secrets" | "scriptTime">>): Client {
	return new Client({ clock, library: Library.inMemory(clock), secrets: NO_SECRETS, openTransport, ...extras });
}

export function enabledPlugin(fields: Pick<Plugin, "id" | "name" | "source" | "priority">): Plugin {
	return { ...fields, version: "", enabled: true, lastError: null };
}
