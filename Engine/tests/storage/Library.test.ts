import fc from "fast-check";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { milliseconds } from "@mud-client/protocol/utils/Time";
import { SimulatedClock } from "../../src/clock/SimulatedClock";
import { Library } from "../../src/storage/Library";
import { anAlias, aPlugin, aProfile, aRoom, aTimer, aTrigger } from "../support/SampleRecords";
import { SqliteDatabase } from "../support/SqliteDatabase";

async function open() {
	const database = new SqliteDatabase();
	onTestFinished(() => database.close());
	const clock = new SimulatedClock();
	const library = await Library.open(database, clock);
	const count = table => database.connection.get(`SELECT count(*) AS n FROM ${table}`).n;
	const reopen = async () => {
		expect(await library.flush()).toBe(true);
		return Library.open(database, clock);
	};
	return { database, clock, library, count, reopen };
}

const ids = collection => collection.items.get().map(item => item.id);

describe("saving", () => {
	it("starts with the default settings, and keeps changes to them", async () => {
		const { library, reopen } = await open();
		expect(library.settings.get()).toMatchObject({ localEcho: true, commandSeparator: ";", scrollbackLines: 5000, defaultKeepaliveSec: 60, autoMap: true });
		library.saveSettings({ localEcho: false });
		library.saveSettings({ fontSize: 18 });
		expect((await reopen()).settings.get()).toMatchObject({ localEcho: false, fontSize: 18, commandSeparator: ";" });
	});

	it("writes a record without waiting for the clock", async () => {
		const { library, count } = await open();
		library.triggers.save(aTrigger());
		await expect.poll(() => count("triggers")).toBe(1);
	});

	it("keeps profiles in the order they were added, through edits", async () => {
		const { library, reopen } = await open();
		["c", "a", "b"].forEach(id => library.profiles.save(aProfile({ id })));
		await library.flush();
		library.profiles.save(aProfile({ id: "c", name: "Renamed" }));
		expect(ids((await reopen()).profiles)).toEqual(["c", "a", "b"]);
	});

	it("gives each large value a statement of its own, and writes a key as earlier releases did", async () => {
		const { library, database, reopen } = await open();
		const { variables } = await library.profileData("cellar");
		const long = "🐉".repeat(200_000);
		await library.flush();
		const run = vi.spyOn(database, "run");
		["a", "b", "🐉"].forEach(name => variables.set(name, long));
		const stored = (await (await reopen()).profileData("cellar")).variables;
		expect(run.mock.calls.map(([, parameters]) => parameters[1])).toEqual([`"a"`, `"b"`, String.raw`"\ud83d\udc09"`]);
		expect(stored.get("🐉") === long).toBe(true);
	});

	it("writes busy changes within a second, many rows to a statement", async () => {
		const { library, database, clock, count } = await open();
		const data = await library.profileData("cellar");
		const { variables } = data;
		const rooms = await data.loadRooms();
		await library.flush();
		const run = vi.spyOn(database, "run");
		for (let step = 0; step < 1000; step++) {
			variables.set("hits", step);
			rooms.set(String(step), aRoom({ id: String(step) }));
		}
		clock.advance(milliseconds(1000));
		await expect.poll(() => count("rooms")).toBe(1000);
		expect(run.mock.calls.length).toBeLessThan(10);
		expect(clock.pendingTasks).toBe(0);
		expect((await (await Library.open(database, clock)).profileData("cellar")).variables.get("hits")).toBe(999);
	});

	it("round-trips odd text in keys and values", async () => {
		const { library, reopen } = await open();
		const odd = ["a\0b", "a\0c", "\ud800", "\udc00x", "\ufeffbom", "__proto__", "constructor", "'); DROP TABLE variables; --", "🐉", ""];
		const { variables } = await library.profileData("cellar");
		odd.forEach(text => variables.set(text, text));
		variables.set("table", JSON.parse('{"__proto__":{"hp":1}}'));
		variables.set("nothing", null);
		library.triggers.save(aTrigger({ pattern: odd.join("") }));

		const reopened = await reopen();
		const saved = (await reopened.profileData("cellar")).variables;
		expect(odd.map(text => saved.get(text))).toEqual(odd);
		expect(Object.keys(saved.get("table"))).toEqual(["__proto__"]);
		expect(saved.get("nothing")).toBeNull();
		expect(reopened.triggers.get("trigger").pattern).toBe(odd.join(""));
	});

	it("reorders some of the records, and the others keep their places", async () => {
		const { library, reopen } = await open();
		for (const id of "abcde") {
			library.aliases.save(anAlias({ id, priority: library.aliases.nextPriority() }));
		}
		const changed = vi.fn();
		library.aliases.changes.on(changed);
		library.aliases.reorder(["e", "gone", "a", "c"]);
		expect(changed).toHaveBeenCalledOnce();
		expect(ids((await reopen()).aliases)).toEqual([..."ebadc"]);
	});

	it("gives a profile its default gauges only once", async () => {
		const { library, reopen } = await open();
		expect(await library.profileData("cellar")).toBe(await library.profileData("cellar"));
		expect(library.gauges.items.get().map(bar => `${bar.valueVar}/${bar.maxVar}`)).toEqual(["hp/maxhp", "mana/maxmana", "moves/maxmoves"]);
		ids(library.gauges).forEach(id => library.gauges.remove(id));
		const reopened = await reopen();
		await reopened.profileData("cellar");
		expect(ids(reopened.gauges)).toEqual([]);
	});

	it("sets no timer when it is only in memory", async () => {
		const clock = new SimulatedClock();
		const library = Library.inMemory(clock);
		(await library.profileData("cellar")).variables.set("a", 1);
		expect(clock.pendingTasks).toBe(0);
		expect(await library.flush()).toBe(true);
	});
});

describe("a failed write", () => {
	it("is reported, and retried until it works", async () => {
		const { library, database, clock, count } = await open();
		const written = vi.fn();
		library.written.on(written);
		database.failure = "database or disk is full";
		library.profiles.save(aProfile());
		expect(await library.flush()).toBe(false);
		expect(library.writeError.get()).toContain("disk is full");
		expect(ids(library.profiles)).toEqual(["cellar"]);
		expect(written).not.toHaveBeenCalled();

		database.failure = null;
		clock.advance(milliseconds(5000));
		await expect.poll(() => library.writeError.get()).toBeNull();
		expect(count("profiles")).toBe(1);
		expect(written).toHaveBeenCalledOnce();
	});

	it("leaves none of its batch behind when the disk fills", async () => {
		const { library, database, count } = await open();
		await database.exec("PRAGMA max_page_count = 1");
		library.profiles.save(aProfile());
		library.plugins.save(aPlugin({ source: "x".repeat(100_000) }));
		expect(await library.flush()).toBe(false);
		expect(count("profiles")).toBe(0);
		await database.exec("PRAGMA max_page_count = 10000");
		expect(await library.flush()).toBe(true);
		expect([count("profiles"), count("plugins")]).toEqual([1, 1]);
	});

	it("never loses a change, however changes and failures interleave", async () => {
		const key = fc.constantFrom("a", "b", "c");
		const step = fc.oneof(fc.record({ set: key, value: fc.integer() }), fc.record({ remove: key }), fc.record({ failing: fc.boolean() }), fc.constant({}));
		await fc.assert(fc.asyncProperty(fc.array(fc.tuple(step, fc.nat(6)), { maxLength: 40, size: "max" }), async steps => {
			const { library, database, reopen } = await open();
			const { variables } = await library.profileData("cellar");
			for (const [action, turns] of steps) {
				if ("set" in action) {
					variables.set(action.set, action.value);
				}
				else if ("remove" in action) {
					variables.delete(action.remove);
				}
				else if ("failing" in action) {
					database.failure = action.failing ? "disk I/O error" : null;
				}
				else {
					void library.flush();
				}
				for (let turn = 0; turn < turns; turn++) {
					await Promise.resolve();
				}
			}
			database.failure = null;
			const saved = (await (await reopen()).profileData("cellar")).variables;
			expect(new Map(saved.entries())).toEqual(new Map(variables.entries()));
		}), { seed: 7, numRuns: 60 });
	});
});

describe("deleting", () => {
	async function fill(library, profileId) {
		library.profiles.save(aProfile({ id: profileId }));
		library.plugins.save(aPlugin());
		library.triggers.save(aTrigger({ id: profileId, profileId }));
		library.aliases.save(anAlias({ id: profileId, profileId }));
		library.timers.save(aTimer({ id: profileId, profileId }));
		const data = await library.profileData(profileId);
		data.variables.set("target", "rat");
		data.pluginVariables("plugin").set("kills", 3);
		(await data.loadRooms()).set("1", aRoom({ profileId }));
		return data;
	}

	it("a profile removes its rows and no others, and nothing queued or late brings them back", async () => {
		const { library, database, count } = await open();
		const data = await fill(library, "cellar");
		await fill(library, "tower");
		library.triggers.save(aTrigger({ id: "global" }));
		await library.flush();

		database.failure = "disk I/O error";
		data.variables.set("queued", 1);
		await library.flush();
		library.profiles.remove("cellar");
		await library.flush();
		database.failure = null;
		await library.flush();
		(await data.loadRooms()).set("2", aRoom());
		await fill(library, "cellar");
		await library.flush();

		const tables = database.connection.all("SELECT name FROM sqlite_master WHERE type = 'table'");
		expect(JSON.stringify(tables.map(({ name }) => database.connection.all(`SELECT * FROM ${name}`)))).not.toContain("cellar");
		expect(ids(library.triggers)).toEqual(["tower", "global"]);
		expect(["profiles", "aliases", "timers", "variables", "plugin_variables", "rooms", "gauges"].map(count)).toEqual([1, 1, 1, 1, 1, 1, 3]);
	});

	it("a plugin removes its variables, also in profiles that are not loaded", async () => {
		const { library, count, reopen } = await open();
		await fill(library, "cellar");
		await fill(library, "tower");
		const reopened = await reopen();
		const data = await reopened.profileData("cellar");
		const variables = data.pluginVariables("plugin");
		expect(variables.get("kills")).toBe(3);
		reopened.plugins.remove("plugin");
		variables.set("late", 1);
		await reopened.flush();
		expect(count("plugin_variables")).toBe(0);
		expect(data.pluginVariables("plugin").size).toBe(0);
	});
});
