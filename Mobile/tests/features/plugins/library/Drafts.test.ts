import { Library } from "@mud-client/engine/storage";
import { aPlugin } from "@mud-client/engine/tests/support/SampleRecords";
import { SqliteDatabase } from "@mud-client/engine/tests/support/SqliteDatabase";
import { SimulatedClock } from "@mud-client/engine/trial";
import { expect, test } from "vitest";
import { keepDraft, keepFeed, readDraft, readFeed, settleDraft } from "@/features/plugins/library/Drafts";
import { pluginFrom, pluginNameField } from "@/features/plugins/library/PluginRecords";

function libraryWith(plugin = aPlugin()) {
	const library = Library.inMemory(new SimulatedClock());
	library.plugins.save(plugin);
	return library;
}

test("each plugin's draft, and the new one's, are there after a restart", async () => {
	const database = new SqliteDatabase();
	const library = await Library.open(database, new SimulatedClock());
	keepDraft(library, null, { name: "", source: "new" });
	keepDraft(library, "plugin", { name: "Greeter", source: "changed" });
	await library.flush();
	const reopened = await Library.open(database, new SimulatedClock());
	expect([null, "plugin", "other"].map(owner => readDraft(reopened, owner)?.source)).toEqual(["new", "changed", undefined]);
});

test("typing the saved text back leaves no draft", () => {
	const library = libraryWith();
	keepDraft(library, "plugin", { name: "Greeter", source: "x" });
	keepDraft(library, "plugin", aPlugin());
	expect(library.preferences.size).toBe(0);
});

test("a new plugin takes its feed along when it is saved", () => {
	const library = libraryWith();
	keepDraft(library, null, { name: "A", source: "x" });
	keepFeed(library, null, "@wait 1");
	settleDraft(library, null, "a");
	expect([readDraft(library, null), readFeed(library, null), readFeed(library, "a")]).toEqual([null, null, "@wait 1"]);
});

test("a new plugin goes last and starts off", () => {
	expect(pluginFrom(libraryWith(), { name: "A", source: "-- version: 3" })).toMatchObject({ version: "3", enabled: false, priority: 1 });
});

test("an error outlives a new name, but not a new source", () => {
	const failed = aPlugin({ enabled: false, lastError: { message: "x", line: 1, traceback: "", hint: null, event: { kind: "load" } } });
	const library = libraryWith(failed);
	expect(pluginFrom(library, { name: "B", source: failed.source }, failed).lastError).toBe(failed.lastError);
	expect(pluginFrom(library, { name: "B", source: "" }, failed)).toMatchObject({ id: failed.id, lastError: null });
});

test("a name is refused when another plugin has it in any letter case", () => {
	const library = libraryWith();
	expect([null, "plugin"].map(id => pluginNameField(library, id).safeParse(" greeter ").success)).toEqual([false, true]);
});
