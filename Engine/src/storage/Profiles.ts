import { t } from "@mud-client/locales";
import type { SecretStore } from "../types/Platform";
import type { Profile } from "../types/Records";
import { describeError } from "../utils/Errors";
import { newId } from "./Ids";
import type { Library } from "./Library";

/** What the player fills in, the password aside. */
type ProfileFields = Omit<Profile, "id" | "passwordRef" | "trustedCertificate" | "tlsOffered" | "lastConnectedAt">;

interface Stores {
	readonly library: Library;
	readonly secrets: SecretStore;
}

type Endpoint = Pick<Profile, "host" | "port" | "tls">;

export function isSameEndpoint(a: Endpoint, b: Endpoint): boolean {
	return a.host === b.host && a.port === b.port && a.tls === b.tls;
}

/** Returns the password's key, or null where the system has no keychain. */
async function storePassword(secrets: SecretStore, profileId: string, password: string): Promise<string | null> {
	if (!secrets.available) {
		return null;
	}
	const key = `password.${profileId}`;
	await secrets.write(key, password).catch(error => {
		throw new Error(t("storage:passwordNotSaved", { reason: describeError(error).split(password).join("********") }));
	});
	return key;
}

async function removePassword(secrets: SecretStore, profile: Profile | undefined): Promise<null> {
	if (profile?.passwordRef) {
		await secrets.remove(profile.passwordRef).catch(error => {
			throw new Error(t("storage:passwordNotRemoved", { reason: describeError(error) }));
		});
	}
	return null;
}

/**
 * Adds a profile, or updates the one with this id. A password of "" removes the stored password, and undefined keeps it.
 * If the keychain fails, nothing is saved, and the error's message is meant for the player.
 */
export async function saveProfile({ library, secrets }: Stores, draft: ProfileFields & { id?: string; password?: string }): Promise<Profile> {
	const { id = newId(), password, ...fields } = draft;
	let passwordRef = library.profiles.get(id)?.passwordRef ?? null;
	if (password !== undefined) {
		passwordRef = await (password === "" ? removePassword(secrets, library.profiles.get(id)) : storePassword(secrets, id, password));
	}
	const saved = library.profiles.get(id);
	const profile = {
		...fields,
		id,
		passwordRef,
		trustedCertificate: saved && isSameEndpoint(saved, fields) ? saved.trustedCertificate : null,
		tlsOffered: saved?.host === fields.host && saved.tlsOffered,
		lastConnectedAt: saved?.lastConnectedAt ?? null
	};
	library.profiles.save(profile);
	return profile;
}

/** The copy gets its own password, rules and gauges. Variables and the map are not copied. */
export async function duplicateProfile(stores: Stores, original: Profile): Promise<Profile> {
	// A password that can't be read is treated as missing.
	const password = original.passwordRef ? await stores.secrets.read(original.passwordRef).catch(() => null) : null;
	const copy = await saveProfile(stores, { ...original, id: newId(), name: t("storage:copyName", { name: original.name }), password: password ?? undefined });
	stores.library.copyRules(original.id, copy.id);
	return copy;
}

/** Deletes the profile even if the keychain fails. The error then tells the player that the password is still stored. */
export async function deleteProfile({ library, secrets }: Stores, id: string): Promise<void> {
	const profile = library.profiles.get(id);
	library.profiles.remove(id);
	await removePassword(secrets, profile);
}
