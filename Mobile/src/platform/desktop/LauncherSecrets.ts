import { LAUNCHER_PATHS } from "@mud-client/engine/launcher";
import type { SecretStore } from "@mud-client/engine/platform";
import { askLauncher, launcherUrl } from "./LauncherLink";

const NO_KEYCHAIN: SecretStore = {
	available: false,
	read: async () => null,
	write: async () => undefined,
	remove: async () => undefined
};

const ask = (key: string, request?: RequestInit): Promise<Response> => askLauncher(launcherUrl(LAUNCHER_PATHS.password, { key }), request);

const KEYCHAIN: SecretStore = {
	available: true,
	read: async key => (await ask(key)).json(),
	write: async (key, secret) => void await ask(key, { method: "PUT", body: secret }),
	remove: async key => void await ask(key, { method: "DELETE" })
};

/** Passwords go to the system's keychain through the launcher, and are never kept in the browser. */
export function launcherSecrets(hasKeychain: boolean): SecretStore {
	return hasKeychain ? KEYCHAIN : NO_KEYCHAIN;
}
