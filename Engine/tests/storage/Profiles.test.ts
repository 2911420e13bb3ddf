import { describe, expect, it } from "vitest";
import { SimulatedClock } from "../../src/clock/SimulatedClock";
import { Library } from "../../src/storage/Library";
import { deleteProfile, duplicateProfile, saveProfile } from "../../src/storage/Profiles";
import { aPlugin, aProfile, aTrigger } from "../support/SampleRecords";

const { id: _id, ...FIELDS } = aProfile();

function setUp() {
	const keychain = new Map();
	const secrets = {
		available: true,
		read: async key => keychain.get(key) ?? null,
		write: async (key, secret) => void keychain.set(key, secret),
		remove: async key => void keychain.delete(key)
	};
	return { keychain, secrets, library: Library.inMemory(new SimulatedClock()) };
}

const locked = () => Promise.reject(new Error("locked"));

describe("a profile's password", () => {
	it("goes to the keychain and not into the record", async () => {
		const stores = setUp();
		const { id, passwordRef } = await saveProfile(stores, { ...FIELDS, password: "hunter2" });
		expect(stores.keychain.get(passwordRef)).toBe("hunter2");
		expect(passwordRef).toMatch(/^[\w.-]+$/);
		expect(JSON.stringify(stores.library.profiles.get(id))).not.toContain("hunter2");
	});

	it("is kept by an edit that gives none, and removed by an empty one", async () => {
		const stores = setUp();
		const { id, passwordRef } = await saveProfile(stores, { ...FIELDS, password: "hunter2" });
		expect(await saveProfile(stores, { ...FIELDS, id, port: 23 })).toMatchObject({ port: 23, passwordRef });
		expect(await saveProfile(stores, { ...FIELDS, id, password: "" })).toMatchObject({ passwordRef: null });
		expect(stores.keychain.size).toBe(0);
	});

	it("is not stored where there is no keychain", async () => {
		const stores = setUp();
		stores.secrets.available = false;
		expect(await saveProfile(stores, { ...FIELDS, password: "hunter2" })).toMatchObject({ passwordRef: null });
		expect(stores.keychain.size).toBe(0);
	});

	it("saves nothing when the keychain refuses it, and is not in the error", async () => {
		const stores = setUp();
		stores.secrets.write = (_key, secret) => Promise.reject(new Error(`can't store ${secret}`));
		await expect(saveProfile(stores, { ...FIELDS, password: "hunter2" })).rejects.toThrow("can't store ********");
		expect(stores.library.profiles.items.get()).toEqual([]);
	});

	it("is reported when it outlives its profile", async () => {
		const stores = setUp();
		const { id } = await saveProfile(stores, { ...FIELDS, password: "hunter2" });
		stores.secrets.remove = locked;
		await expect(deleteProfile(stores, id)).rejects.toThrow("still in the keychain");
		expect(stores.library.profiles.get(id)).toBeUndefined();
	});
});

describe("a duplicate", () => {
	it("keeps its password, rules and gauges when the original is deleted", async () => {
		const stores = setUp();
		const { library, keychain } = stores;
		const original = await saveProfile(stores, { ...FIELDS, password: "hunter2" });
		library.triggers.saveAll([aTrigger({ id: "own", profileId: original.id }), aTrigger({ id: "global", priority: 1 })]);
		const copy = await duplicateProfile(stores, original);
		await deleteProfile(stores, original.id);
		await library.profileData(copy.id);

		expect(copy.name).toBe("Cellar (copy)");
		expect([...keychain]).toEqual([[copy.passwordRef, "hunter2"]]);
		expect(library.triggers.items.get().map(trigger => trigger.profileId)).toEqual([copy.id, null]);
		expect(library.gauges.items.get().map(bar => bar.profileId)).toEqual([copy.id, copy.id, copy.id]);
	});

	it("takes over the original's plugins and their settings, which go with a deleted server", async () => {
		const stores = setUp();
		const original = await saveProfile(stores, FIELDS);
		stores.library.plugins.save(aPlugin({ profileIds: [original.id], settings: { [original.id]: { pause: 2 } } }));
		const copy = await duplicateProfile(stores, original);
		await deleteProfile(stores, original.id);
		const { profileIds, settings } = stores.library.plugins.get("plugin");
		expect([profileIds, settings]).toEqual([[copy.id], { [copy.id]: { pause: 2 } }]);
		await deleteProfile(stores, copy.id);
		expect(stores.library.plugins.get("plugin").profileIds).toEqual([]);
	});

	it("has no password when the original's can't be read", async () => {
		const stores = setUp();
		const original = await saveProfile(stores, { ...FIELDS, password: "hunter2" });
		stores.secrets.read = locked;
		expect((await duplicateProfile(stores, original)).passwordRef).toBeNull();
	});
});
