import fc from "fast-check";
import { expect, it } from "vitest";
import { isDeviceKey } from "../../src/storage/DevicePreferences";
import { upsertRows } from "../../src/storage/Rows";
import { TABLE_NAMES, TABLES } from "../../src/storage/Tables";
import { runAll } from "../../src/storage/Transaction";
import { NO_CREDENTIALS } from "../../src/transfer/ExportFormat";
import { importData } from "../../src/transfer/Import";
import { isRefusedSetting } from "../../src/transfer/Replacements";
import { arbitraryOf, text } from "../support/Arbitraries";
import { openDevice, readExport } from "./Support";

const SERVERS = ["cellar", "tower"];
const server = fc.constantFrom(...SERVERS, "practice");

function rowsOf(table) {
	const { shape, owners = [], holdsRecords } = TABLES[table];
	const entry = shape instanceof Map
		? fc.oneof(...[...shape].map(([key, setting]) => fc.tuple(fc.constant(key), arbitraryOf(setting))))
		: fc.tuple(table === "gauged_profiles" ? server : text, arbitraryOf(shape));
	const row = fc.tuple(entry, server, fc.constantFrom("a", "b")).map(([[key, value], profile_id, plugin_id]) => ({
		table,
		owner: Object.fromEntries(owners.map(column => [column, { profile_id, plugin_id }[column]])),
		key,
		value: holdsRecords ? { ...value, id: key, ...typeof value.profileId === "string" && { profileId: profile_id } } : value
	}));
	return table === "profiles"
		? fc.tuple(...SERVERS.map(id => row.map(profile => ({ ...profile, key: id, value: { ...profile.value, id } }))))
		: fc.array(row.filter(candidate => !isRefusedSetting(candidate)), { maxLength: 5 });
}

async function contentsOf(database) {
	const tables = await Promise.all(TABLE_NAMES.map(table => database.all(`SELECT * FROM ${table} ORDER BY rowid`, [])));
	return tables.map(rows => rows.map(row => ({ ...row, key: JSON.parse(row.key), value: JSON.parse(row.value) })).filter(row => !isDeviceKey(row.key)));
}

it("export and then import gives the same data, but for credentials", async () => {
	await fc.assert(fc.asyncProperty(fc.tuple(...TABLE_NAMES.map(rowsOf)), fc.integer({ min: 1, max: 500 }), async (tables, pieceLength) => {
		const [from, to] = [await openDevice(), await openDevice()];
		await runAll(from.database, tables.flat().flatMap(row => upsertRows(row, [[row.key, row.value]])));
		await from.restart();
		const expected = await contentsOf(from.database);
		expected[TABLE_NAMES.indexOf("profiles")].forEach(row => Object.assign(row.value, NO_CREDENTIALS));

		const file = await from.export();
		await importData(to, readExport(file, pieceLength), { restartNote: "Imported" });
		expect(await contentsOf(to.database)).toEqual(expected);
		expect((await to.restart()).notices.messages.get()).toEqual([]);
		expect(await to.export()).toBe(file);
	}), { seed: 15, numRuns: 40 });
});

it("every table of the database is exported, but for the rows set aside", async () => {
	const { database } = await openDevice();
	const tables = await database.all("SELECT name FROM sqlite_master WHERE type = 'table'", []);
	expect(tables.map(({ name }) => name).sort()).toEqual([...TABLE_NAMES, "set_aside"].sort());
});
