import { aPlugin } from "@mud-client/engine/tests/support/SampleRecords";
import { readSettings } from "@mud-client/scripting/settings/Settings";
import { expect, test } from "vitest";
import { formOf, settingsSchema, withForm } from "@/features/plugins/settings/SettingsForm";

const { settings } = readSettings(`-- setting: spells list "armor, bless"\n-- setting: constructor number 2\n-- setting: loud boolean false\n-- setting: ink colour gold`);
const plugin = aPlugin({ settings: { b: { loud: true, retired: "kept" } } });

test("each server's fields open on its own values, over the defaults", () => {
	expect(formOf(plugin, settings, ["a", "b"]).servers.map(server => server.entries)).toEqual([["armor, bless", "2", false, "gold"], ["armor, bless", "2", true, "gold"]]);
});

test("only what differs from a default is stored, as a phone's keyboard meant it", () => {
	const servers = [
		{ profileId: "a", runs: true, entries: ["‘cure light’,, fly ", "-0,5", false, "gold"] },
		{ profileId: "b", runs: false, entries: ["armor,bless", "2.0", false, "red"] }
	];
	const saved = withForm(plugin, settings, { everywhere: false, servers });
	expect(saved.profileIds).toEqual(["a"]);
	expect(saved.settings).toEqual({ a: { spells: ["'cure light'", "fly"], constructor: -0.5 }, b: { retired: "kept", ink: "red" } });
});

test("a wrong value is named at its field", () => {
	const { error } = settingsSchema(settings).safeParse({ everywhere: true, servers: [{ profileId: "a", runs: true, entries: ["x".repeat(2001), "", true, "goldish"] }] });
	expect(error.issues.map(issue => issue.path.join("."))).toEqual(["servers.0.entries.0", "servers.0.entries.1", "servers.0.entries.3"]);
});
