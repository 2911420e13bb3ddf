import { copyFileSync, readdirSync, readFileSync } from "node:fs";
import { basename } from "node:path";
import { expect, it } from "vitest";
import { SimulatedClock } from "../../src/clock/SimulatedClock";
import { Library } from "../../src/storage/Library";
import { scratchFile, usingDatabase } from "./DatabaseFiles";
import { snapshotOf } from "./Snapshot";

const FIXTURES = new URL("fixtures/", import.meta.url);
const RELEASES = readdirSync(FIXTURES).filter(name => name.endsWith(".sqlite")).map(name => basename(name, ".sqlite"));

// The files stand for players' data and are never rewritten. When one stops opening whole, a migration is missing.
it.each(RELEASES)("the database of %s opens whole", async release => {
	const file = scratchFile();
	copyFileSync(new URL(`${release}.sqlite`, FIXTURES), file);
	await usingDatabase(file, async database => {
		const library = await Library.open(database, new SimulatedClock());
		expect(await snapshotOf(library)).toMatchObject(JSON.parse(readFileSync(new URL(`${release}.json`, FIXTURES), "utf8")));
		expect(library.notices.messages.get()).toEqual([]);
		expect(await library.flush()).toBe(true);
	});
});
