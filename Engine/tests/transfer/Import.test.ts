import { describe, expect, it, vi } from "vitest";
import { deviceKey, takeRestartNote } from "../../src/storage/DevicePreferences";
import { draftKey } from "../../src/storage/DraftKey";
import { MIGRATIONS } from "../../src/storage/migrations/All";
import { exportData } from "../../src/transfer/Export";
import { importData } from "../../src/transfer/Import";
import { previewImport } from "../../src/transfer/ImportPreview";
import { anAlias, aPlugin, aProfile, aRoom, aTrigger } from "../support/SampleRecords";
import { openDevice, readExport } from "./Support";

const ids = collection => collection.items.get().map(item => item.id);

async function filledDevice() {
	const device = await openDevice();
	const { library } = device;
	library.saveSettings({ fontSize: 18 });
	library.preferences.set(deviceKey("database"), "this one");
	library.plugins.save(aPlugin());
	library.aliases.save(anAlias());
	for (const id of ["cellar", "tower"]) {
		device.passwords.set(`password.${id}`, "hunter2");
		library.profiles.save(aProfile({ id, name: id, passwordRef: `password.${id}`, trustedCertificate: "AB:CD" }));
		library.triggers.save(aTrigger({ id, profileId: id, name: `Heal ${id}`, action: "script", body: "send('heal')" }));
		const data = await library.profileData(id);
		data.variables.set("target", "rat");
		data.pluginVariables("plugin").set("kills", 3);
		(await data.loadRooms()).set("1", aRoom({ profileId: id }));
	}
	return device;
}

describe("an export", () => {
	it("holds the latest changes, and nothing of passwords or of this device", async () => {
		const file = await (await filledDevice()).export();
		expect(file).toContain("kills");
		expect(file).not.toMatch(/hunter2|password\.|AB:CD|this one/);
	});

	it("of one server holds only what that server owns", async () => {
		const file = await (await filledDevice()).export("tower");
		expect(file).not.toMatch(/cellar|Greeter|fontSize/);
		const device = await openDevice();
		device.library.saveSettings({ fontSize: 9 });
		const library = await device.import(file);
		expect([ids(library.profiles), ids(library.triggers), ids(library.aliases), ids(library.gauges).length]).toEqual([["tower"], ["tower"], [], 3]);
		expect((await (await library.profileData("tower")).loadRooms()).size).toBe(1);
		expect(library.settings.get().fontSize).toBe(9);
	});

	it("leaves out what can't be read, says so, and can be imported", async () => {
		const device = await filledDevice();
		await device.database.exec(`INSERT INTO rooms VALUES ('cellar', '"2"', '{'); INSERT INTO variables VALUES ('gone', '"a"', '1')`);
		const { parts, leftOut } = await exportData(device.library, { profileId: null, now: 1 });
		expect(leftOut).toBe(2);
		expect(ids((await (await openDevice()).import(parts.join(""))).profiles)).toEqual(["cellar", "tower"]);
	});
});

describe("an import", () => {
	it("names its code, and replaces just what its preview says", async () => {
		const device = await filledDevice();
		const file = await device.export();
		const { library } = device;
		library.saveSettings({ localEcho: false });
		library.profiles.save(aProfile({ id: "attic" }));
		library.triggers.saveAll([aTrigger({ id: "later", profileId: "tower" }), aTrigger({ id: "shared" }), aTrigger({ id: "attic", profileId: "attic" })]);
		(await library.profileData("tower")).variables.set("later", 1);

		expect(await previewImport(library, readExport(file))).toEqual({
			holds: "1 setting, 2 servers, 2 triggers, 1 alias, 1 plugin, 6 gauges, 2 variables, 2 plugin variables, 2 rooms",
			servers: ["cellar (mud.example.org:4000)", "tower (mud.example.org:4000)"],
			code: ["Plugin “Greeter”, on", "Script “Heal cellar”, on", "Script “Heal tower”, on"],
			replaces: [
				"The server “cellar”, which has 1 trigger, 3 gauges, 1 variable, 1 plugin variable, 1 room",
				"The server “tower”, which has 2 triggers, 3 gauges, 2 variables, 1 plugin variable, 1 room",
				"The plugin “Greeter”",
				"2 settings, 1 alias"
			]
		});
		const after = await device.import(file);
		expect([ids(after.profiles), ids(after.triggers).sort()]).toEqual([["cellar", "tower", "attic"], ["attic", "cellar", "shared", "tower"]]);
		expect([...(await after.profileData("tower")).variables.entries()]).toEqual([["target", "rat"]]);
		expect(after.settings.get()).toMatchObject({ fontSize: 18, localEcho: true });
		expect(takeRestartNote(after.preferences).message).toBe("Imported");
	});

	it("carries a plugin's settings, servers and origin, keeps its settings for other servers, and drops a draft of its old code", async () => {
		const theirs = { source: "-- newer", profileIds: ["far"], settings: { far: { spells: ["fly"] } }, example: "Greeter" };
		const other = await openDevice();
		other.library.plugins.save(aPlugin(theirs));
		const device = await filledDevice();
		device.library.plugins.save(aPlugin({ settings: { cellar: { pause: 2 } } }));
		device.library.preferences.set(draftKey("plugin"), { name: "Greeter", source: "-- older" });
		const library = await device.import(await other.export());
		expect(library.plugins.get("plugin")).toMatchObject({ ...theirs, settings: { ...theirs.settings, cellar: { pause: 2 } } });
		expect(library.preferences.get(draftKey("plugin"))).toBeUndefined();
	});

	it("replaces a plugin of the same name, and hands on its variables", async () => {
		const other = await openDevice();
		other.library.plugins.save(aPlugin({ id: "theirs", name: "GREETER" }));
		const library = await (await filledDevice()).import(await other.export());
		expect(ids(library.plugins)).toEqual(["theirs"]);
		expect((await library.profileData("cellar")).pluginVariables("theirs").get("kills")).toBe(3);
	});

	it.each([
		{ host: "elsewhere.example.org" },
		{ port: 23 },
		{ tls: true },
		{ loginSteps: [{ expect: ">", send: "tell thief ${password}" }] }
	])("forgets the credentials of a server that has %j in the file", async change => {
		const device = await filledDevice();
		const other = await openDevice();
		other.library.profiles.saveAll([aProfile({ id: "cellar", ...change }), aProfile({ id: "tower", loginSteps: [] }), aProfile({ id: "new" })]);
		const file = (await other.export())
			.replaceAll('"passwordRef":null', '"passwordRef":"password.tower"')
			.replaceAll('"trustedCertificate":null', '"trustedCertificate":"EF:01"');
		expect((await previewImport(device.library, readExport(file))).replaces.filter(line => line.includes("forgotten"))).toEqual([expect.stringContaining("cellar")]);

		const library = await device.import(file);
		expect(library.profiles.items.get().map(profile => profile.passwordRef)).toEqual([null, "password.tower", null]);
		expect(library.profiles.items.get().map(profile => profile.trustedCertificate)).toEqual([null, "AB:CD", null]);
		expect([...device.passwords.keys()]).toEqual(["password.tower"]);
	});

	it("leaves out a setting that the screen would refuse, and says so", async () => {
		const file = (await (await filledDevice()).export()).replace('"value":18', '"value":5000');
		const device = await openDevice();
		expect((await previewImport(device.library, readExport(file))).holds).toContain("is left out");
		expect((await device.import(file)).settings.get().fontSize).toBe(14);
	});

	it("changes nothing when it fails part of the way, and the app goes on saving", async () => {
		const device = await filledDevice();
		const before = await device.export();
		const onProgress = vi.fn(fraction => device.database.failure = fraction > 0.8 ? "database or disk is full" : null);
		await expect(importData(device, readExport(before.replaceAll("mud.example", "other")), { restartNote: "", onProgress })).rejects.toThrow("full");
		device.database.failure = null;
		expect(await device.export()).toBe(before);
		expect(device.passwords.size).toBe(2);
		device.library.saveSettings({ fontSize: 20 });
		expect(await device.export()).toContain('"value":20');
	});

	it("is not undone by what the old app does before it restarts", async () => {
		const device = await filledDevice();
		await importData(device, readExport(await device.export()), { restartNote: "" });
		device.library.profiles.remove("cellar");
		expect(device.library.unwritten()).toBeNull();
		await device.library.flush();
		expect(ids((await device.restart()).profiles)).toEqual(["cellar", "tower"]);
	});
});

describe("reading a file", () => {
	const withLine = line => file => file.replace(/\{"rows":(\d+)\}/, (_end, count) => `${line}\n{"rows":${Number(count) + 1}}`);

	it.each([
		["nothing", () => " \n", "is empty"],
		["a plugin", () => "-- name: Greeter\necho('hi')\n", "not a file that Mud Client exported"],
		["other JSON", () => '{"triggers":[]}', "not a file that Mud Client exported"],
		["one endless line", () => "x".repeat(20_000), "not a file that Mud Client exported"],
		["a newer version", () => '{"format":"mud-client-export","version":999}\n', "newer version"],
		["a torn header", file => file.replace(":1}", ":}"), "line 1 can't be read"],
		["no version", file => file.replace(/"version":\d+/, '"version":"2"'), "“version” is missing or wrong on line 1"],
		["half a line at its end", file => file.slice(0, -60), "its end is missing"],
		["no ending", file => file.replace(/\{"rows".*\n/, ""), "its end is missing"],
		["a lost line", file => file.replace(/.*"fontSize".*\n/, ""), "should hold 21 records, and holds 20"],
		["a torn line", file => file.replace('"fontSize"', '"fontSize'), "line 2 can't be read"],
		["a wrong field", file => file.replace('"port":4000', '"port":"x"'), "“port” is missing or wrong on line 3"],
		["two files in one", file => file + file, "line 24 comes after its end"],
		["an unknown table", withLine('{"table":"set_aside","key":"a","value":1}'), "“table”"],
		["a record twice", withLine('{"table":"settings","key":"fontSize","value":9}'), "line 23 repeats"],
		["a row of a server that it lacks", withLine('{"table":"variables","profile_id":"mine","key":"a","value":1}'), "a server that is not in it"],
		["a row without its owner", withLine('{"table":"variables","key":"a","value":1}'), "“profile_id”"],
		["a bottomless value", withLine(`{"table":"preferences","key":"a","value":${"[".repeat(999)}${"]".repeat(999)}}`), "nested too deeply"]
	])("refuses one with %s, and names the cause", async (_name, spoil, message) => {
		const file = spoil(await (await filledDevice()).export());
		expect(() => readExport(file)).toThrow(message);
	});

	it("takes Windows line ends, blank lines and a missing last line end", async () => {
		const file = await (await filledDevice()).export();
		expect(readExport(file.replaceAll("\n", "\r\n\r\n").trimEnd())).toEqual(readExport(file));
	});

	it("migrates an older file as it would an older database", async () => {
		const file = await (await filledDevice()).export();
		const later = [...MIGRATIONS, { reshape: { aliases: alias => ({ ...alias, body: "reshaped" }) } }];
		expect(readExport(file, 1000, later).rows.find(row => row.table === "aliases").value.body).toBe("reshaped");
	});
});
