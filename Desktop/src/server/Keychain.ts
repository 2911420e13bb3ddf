import { setTimeout as delay } from "node:timers/promises";
import type { SecretStore } from "@mud-client/engine/platform";

const SERVICE = "mud-client";
const PROBE_KEY = "availability";

/** The probe has a time limit, because the page waits for its result before it opens. */
const PROBE_TIMEOUT_MS = 5000;

/** The system's keychain, or null where there is none that answers. */
export function openKeychain(): Promise<SecretStore | null> {
	return Promise.race([probeKeychain(), delay(PROBE_TIMEOUT_MS, null, { ref: false })]);
}

async function probeKeychain(): Promise<SecretStore | null> {
	try {
		const { AsyncEntry } = await import("@napi-rs/keyring");

		// The store is named because Linux would otherwise fall back to the kernel's keyring, which is cleared on reboot.
		const entry = (key: string): InstanceType<typeof AsyncEntry> => new AsyncEntry(SERVICE, key, { linux: { store: "secret-service" } });

		await entry(PROBE_KEY).getSecret();
		return {
			available: true,
			read: key => entry(key).getPassword(),
			write: (key, secret) => entry(key).setPassword(secret),
			remove: async key => void await entry(key).deleteCredential()
		};
	}
	catch {
		return null;
	}
}
