import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { SimulatedClock } from "../../src/clock/SimulatedClock";
import { Library } from "../../src/storage/Library";
import { migrate } from "../../src/storage/Migrations";
import { MIGRATIONS } from "../../src/storage/migrations/All";
import { upsertRows } from "../../src/storage/Rows";
import { runAll } from "../../src/storage/Transaction";
import { aPlugin } from "../support/SampleRecords";
import { scratchFile, usingDatabase } from "./DatabaseFiles";

const openLibrary = database => Library.open(database, new SimulatedClock());
const steps = (...statements) => statements.map(sql => ({ sql }));

describe("migrations", () => {
	const RENAME = { reshape: { rooms: ({ name, ...room }) => ({ ...room, title: name.toUpperCase() }) } };
	const rooms = (...values) => upsertRows({ table: "rooms", owner: { profile_id: "cellar" } }, values.map(value => [value.id, value]));
	const stored = async database => (await database.all("SELECT value FROM rooms ORDER BY rowid", [])).map(row => row.value);

	it("reshape every record in place, and leave damaged ones as they are", () => usingDatabase(undefined, async database => {
		await migrate(database);
		const ids = Array.from({ length: 1200 }, (_, index) => String(index));
		await runAll(database, rooms(...ids.map(id => ({ id, name: "a" })), { id: "nameless" }));
		await database.exec(`INSERT INTO rooms VALUES ('cellar', '"torn"', '{')`);
		await migrate(database, null, [...MIGRATIONS, RENAME]);
		expect(await stored(database)).toEqual([...ids.map(id => `{"id":"${id}","title":"A"}`), '{"id":"nameless"}', "{"]);
	}));

	it("reshape the edits that were pending at the upgrade, and never write them again", () => usingDatabase(undefined, async database => {
		await migrate(database, null, MIGRATIONS.slice(0, 1));
		const unwritten = { version: 1, statements: rooms({ id: "1", name: "a" }) };
		for (let start = 0; start < 2; start++) {
			expect(await migrate(database, unwritten, [...MIGRATIONS, RENAME])).toBe(true);
			expect(await stored(database)).toEqual(['{"id":"1","title":"A"}']);
		}
	}));

	it("run once each, in order", () => usingDatabase(undefined, async database => {
		await migrate(database, null, steps("CREATE TABLE log (step)"));
		const all = steps("CREATE TABLE log (step)", "INSERT INTO log VALUES (2)", "INSERT INTO log VALUES (3)");
		await migrate(database, null, all);
		await migrate(database, null, all);
		expect(await database.all("SELECT step FROM log", [])).toEqual([{ step: 2 }, { step: 3 }]);
	}));

	it("leave nothing of one that fails", () => usingDatabase(undefined, async database => {
		await expect(migrate(database, null, steps("CREATE TABLE log (step)", "INSERT INTO log VALUES (2); INSERT INTO nowhere VALUES (2)"))).rejects.toThrow("nowhere");
		expect(await database.all("SELECT step FROM log", [])).toEqual([]);
		expect(await database.all("PRAGMA user_version", [])).toEqual([{ user_version: 1 }]);
	}));
});

describe("a database that can't be used", () => {
	it("is not called damaged when the disk is too full to upgrade it", () => usingDatabase(undefined, async database => {
		await migrate(database, null, MIGRATIONS.slice(0, 1));
		await database.exec("PRAGMA max_page_count = 1");
		await expect(openLibrary(database)).rejects.toMatchObject({ kind: "noStorage" });
	}));

	const change = sql => file => usingDatabase(file, database => database.exec(sql));
	const rewrite = edit => file => writeFileSync(file, edit(readFileSync(file)));

	it.each([
		["from a newer release", "newer", change("PRAGMA user_version = 999")],
		["that is not SQLite", "damaged", rewrite(bytes => bytes.fill("junk"))],
		["that was cut short", "damaged", rewrite(bytes => bytes.subarray(0, bytes.length / 2))],
		["with a torn page", "damaged", rewrite(bytes => bytes.fill(0xff, 4096 * 24, 4096 * 25))],
		["with a table missing", "damaged", change("DROP TABLE timers")],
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
});
