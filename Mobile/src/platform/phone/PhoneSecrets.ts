import type { SecretStore } from "@mud-client/engine/platform";
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

/** Keeps passwords out of backups, and readable by a reconnect just after the screen locks. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneSecrets: SecretStore = {
	available: true,
	read: key => getItemAsync(key, OPTIONS),
	write: (key, secret) => setItemAsync(key, secret, OPTIONS),
	remove: key => deleteItemAsync(key, OPTIONS)
};
