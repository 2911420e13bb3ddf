// Writes this release's fixture: `npx tsx Engine/tests/storage/MakeFixture.ts 0.2.0`.
// It is the first release's data, brought up to date, with generated records that use every field of today's shapes.

import { constants, copyFileSync, writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import fc from "fast-check";
import { SimulatedClock } from "../../src/clock/SimulatedClock";
import { Library } from "../../src/storage/Library";
import { migrate } from "../../src/storage/Migrations";
import { upsertRows } from "../../src/storage/Rows";
import { SETTINGS } from "../../src/storage/Shapes";
import { TABLE_NAMES, TABLES } from "../../src/storage/Tables";
import { runAll } from "../../src/storage/Transaction";
import { arbitraryOf } from "../support/Arbitraries";
import { SqliteDatabase } from "../support/SqliteDatabase";
import { snapshotOf } from "./Snapshot";

const RECORDS_PER_TABLE = 6;

const [release = ""] = process.argv.slice(2);
if (!/^\d+\.\d+\.\d+$/.test(release)) {
	throw new Error("Give the release's version, such as 0.2.0.");
}
const fixture = name => fileURLToPath(new URL(`fixtures/release-${name}`, import.meta.url));
const samples = (shape, numRuns) => fc.sample(arbitraryOf(shape), { seed: 1, numRuns });

function generatedRecords(table) {
	const records = samples(TABLES[table].shape, RECORDS_PER_TABLE)
		.map((record, index) => ({ ...record, id: `generated-${index}`, ...typeof record.profileId === "string" && { profileId: "cellar" } }));
	return upsertRows({ table, owner: TABLES[table].owners && { profile_id: "cellar" } }, records.map(record => [record.id, record]));
}

copyFileSync(fixture("0.1.0.sqlite"), fixture(`${release}.sqlite`), constants.COPYFILE_EXCL);
const database = new SqliteDatabase(fixture(`${release}.sqlite`));
await migrate(database);
const stored = (await database.all("SELECT key FROM settings", [])).map(row => JSON.parse(row.key));
await runAll(database, [
	...TABLE_NAMES.filter(table => TABLES[table].holdsRecords).flatMap(generatedRecords),
	...upsertRows({ table: "settings" }, Object.entries(SETTINGS).filter(([name]) => !stored.includes(name)).map(([name, shape]) => [name, samples(shape, 1)[0]]))
]);
const library = await Library.open(database, new SimulatedClock());
writeFileSync(fixture(`${release}.json`), `${JSON.stringify(await snapshotOf(library), null, "\t")}\n`);
database.close();
