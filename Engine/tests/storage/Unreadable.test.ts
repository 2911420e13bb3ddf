import { describe, expect, it } from "vitest";
import { reviewRules } from "../../src/client/RuleReview";
import { SimulatedClock } from "../../src/clock/SimulatedClock";
import { Library } from "../../src/storage/Library";
import { ruleFault } from "../../src/validation/RuleFault";
import { triggerSchema } from "../../src/validation/RuleSchemas";
import { anAlias, aPlugin, aRoom, aTimer, aTrigger } from "../support/SampleRecords";
import { usingDatabase } from "./DatabaseFiles";

const open = database => Library.open(database, new SimulatedClock());

describe("a row that can't be read", () => {
	it.each([
		["is not JSON", "{"],
		["is no record", "null"],
		["lacks a field", JSON.stringify(aTrigger({ id: "bad", pattern: undefined }))],
		["has a field of the wrong type", JSON.stringify(aTrigger({ id: "bad", body: 7 }))],
		["is under another record's id", JSON.stringify(aTrigger())]
	])("because it %s is set aside, with one message", (_name, value) => usingDatabase(undefined, async database => {
		const before = await open(database);
		before.triggers.save(aTrigger());
		await before.flush();
		await database.run(`INSERT INTO triggers VALUES ('"bad"', ?)`, [value]);

		const library = await open(database);
		expect(library.triggers.items.get()).toEqual([aTrigger()]);
		expect(library.notices.messages.get()).toEqual([expect.stringContaining("1 trigger couldn't be read")]);
		await library.flush();
		expect(await database.all("SELECT source, key, value FROM set_aside", [])).toEqual([{ source: "triggers", key: '"bad"', value }]);
		expect((await open(database)).notices.messages.get()).toEqual([]);
	}));

	it("leaves a setting at its default, and a profile's other rows whole", () => usingDatabase(undefined, async database => {
		await open(database);
		await database.exec(`
			INSERT INTO settings VALUES ('"fontSize"', '"large"'), ('"localEcho"', 'false');
			INSERT INTO variables VALUES ('cellar', '"a"', '1'), ('cellar', '"b"', '[1,'), ('cellar', 'c', '1');
			INSERT INTO rooms VALUES ('cellar', '"1"', '${JSON.stringify(aRoom())}'), ('cellar', '"2"', '{"id":"2"}');
		`);
		const library = await open(database);
		const data = await library.profileData("cellar");
		expect(library.settings.get()).toMatchObject({ fontSize: 14, localEcho: false });
		expect([...data.variables.entries()]).toEqual([["a", 1]]);
		expect([...(await data.loadRooms()).values()]).toEqual([aRoom()]);
		expect(library.notices.messages.get().join()).toMatch(/1 setting .*2 variables .*1 room /);
		await library.flush();
	}));

	it("costs a plugin only its error report", () => usingDatabase(undefined, async database => {
		const library = await open(database);
		library.plugins.save(aPlugin({ lastError: { message: "x" } }));
		await library.flush();
		expect((await open(database)).plugins.items.get()).toEqual([aPlugin()]);
	}));
});

it("a stored rule that today's check refuses is kept, off, with the reason", async () => {
	const clock = new SimulatedClock();
	const library = Library.inMemory(clock);
	const refused = aTrigger({ id: "refused", pattern: "(", isRegex: true });
	library.triggers.saveAll([refused, aTrigger({ name: "long ".repeat(50), laterField: 1 })]);
	library.aliases.save(anAlias());
	library.timers.save(aTimer({ name: "two\nlines" }));
	await reviewRules(library, clock);
	expect(library.triggers.get("refused")).toEqual({ ...refused, enabled: false });
	expect(ruleFault(triggerSchema, library.triggers.get("refused"))).toMatch(/group/i);
	expect([library.triggers.get("trigger"), library.aliases.get("alias"), library.timers.get("timer")].map(rule => rule.enabled)).toEqual([true, true, true]);
	expect(library.notices.messages.get()).toEqual([expect.stringContaining("A rule was switched off")]);
});
