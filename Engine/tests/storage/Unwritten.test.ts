import { describe, expect, test } from "vitest";
import { SimulatedClock } from "../../src/clock/SimulatedClock";
import { Library } from "../../src/storage/Library";
import { SqliteDatabase } from "../support/SqliteDatabase";

/** What an app hands on when it ends with one change on its way to the database and one still queued. */
async function endMidWrite() {
	const database = new SqliteDatabase();
	const library = await Library.open(database, new SimulatedClock());
	await new Promise<void>(reached => {
		database.run = () => new Promise(() => reached());
		library.saveSettings({ fontSize: 21 });
	});
	library.preferences.set("dock", 120);
	return JSON.parse(JSON.stringify(library.unwritten()));
}

describe("changes that the last run had no time to write", () => {
	test("are written when the library next opens", async () => {
		const library = await Library.open(new SqliteDatabase(), new SimulatedClock(), await endMidWrite());
		expect([library.settings.get().fontSize, library.preferences.get("dock")]).toEqual([21, 120]);
	});

	test("are none once everything is written", async () => {
		const library = await Library.open(new SqliteDatabase(), new SimulatedClock());
		library.preferences.set("dock", 120);
		await library.flush();
		expect(library.unwritten()).toBeNull();
	});

	test.each([{ version: 999 }, { statements: [{ sql: "nonsense", parameters: [] }] }])("are let go, with a message, when they have %j", async fault => {
		const library = await Library.open(new SqliteDatabase(), new SimulatedClock(), { ...await endMidWrite(), ...fault });
		expect(library.preferences.size).toBe(0);
		expect(library.notices.messages.get()).toEqual([expect.stringContaining("couldn't be saved")]);
	});
});
