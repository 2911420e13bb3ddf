import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { SimulatedClock } from "../../src/clock/SimulatedClock";
import { Library } from "../../src/storage/Library";
import { migrate } from "../../src/storage/Migrations";
import { aPlugin } from "../support/SampleRecords";
import { scratchFile, usingDatabase } from "./DatabaseFiles";

const openLibrary = database => Library.open(database, new SimulatedClock());

describe("migrations", () => {
	it("run once each, in order", () => usingDatabase(undefined, async database => {
		await migrate(database, ["CREATE TABLE log (step)"]);
		const all = ["CREATE TABLE log (step)", "INSERT INTO log VALUES (2)", "INSERT INTO log VALUES (3)"];
		await migrate(database, all);
		await migrate(database, all);
		expect(await database.all("SELECT step FROM log", [])).toEqual([{ step: 2 }, { step: 3 }]);
	}));

	it("leave nothing of one that fails", () => usingDatabase(undefined, async database => {
		await expect(migrate(database, ["CREATE TABLE log (step)", "INSERT INTO log VALUES (2); INSERT INTO nowhere VALUES (2)"])).rejects.toThrow("nowhere");
		expect(await database.all("SELECT step FROM log", [])).toEqual([]);
		expect(await database.all("PRAGMA user_version", [])).toEqual([{ user_version: 1 }]);
	}));
});

describe("a database that can't be used", () => {
	const change = sql => file => usingDatabase(file, database => database.exec(sql));
	const rewrite = edit => file => writeFileSync(file, edit(readFileSync(file)));

	it.each([
		["from a newer release", "newer", change("PRAGMA user_version = 999")],
		["that is not SQLite", "damaged", rewrite(bytes => bytes.fill("junk"))],
		["that was cut short", "damaged", rewrite(bytes => bytes.subarray(0, bytes.length / 2))],
		["with a torn page", "damaged", rewrite(bytes => bytes.fill(0xff, 4096 * 24, 4096 * 25))],
		["with a table missing", "damaged", change("DROP TABLE timers")],
		["with a garbled record", "damaged", change("UPDATE plugins SET value = '{'")],
		["of another program", "damaged", async file => {
			rmSync(file);
			await change("CREATE TABLE recipes (name)")(file);
		}]
	])("%s is refused, and left as it was", async (_name, kind, spoil) => {
		const file = scratchFile();
		await usingDatabase(file, async database => {
			const library = await openLibrary(database);
			library.plugins.save(aPlugin({ source: "x".repeat(100_000) }));
			await library.flush();
		});
		await spoil(file);
		const before = readFileSync(file);
		await expect(usingDatabase(file, openLibrary)).rejects.toMatchObject({ kind, message: expect.stringContaining("Nothing has been changed") });
		expect(readFileSync(file).equals(before)).toBe(true);
	});

	it("refuses a profile whose rows are garbled, and still opens the others", () => usingDatabase(undefined, async database => {
		const library = await openLibrary(database);
		await database.exec(`INSERT INTO rooms VALUES ('cellar', '"1"', '{')`);
		await expect(library.profileData("cellar")).rejects.toMatchObject({ kind: "damaged" });
		expect((await library.profileData("tower")).rooms.size).toBe(0);
	}));
});
