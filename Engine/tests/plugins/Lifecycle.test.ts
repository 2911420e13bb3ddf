import { describe, expect, it } from "vitest";
import { SimulatedClock } from "../../src/clock/SimulatedClock";
import { Library } from "../../src/storage/Library";
import { aPlugin, aProfile } from "../support/SampleRecords";
import { SqliteDatabase } from "../support/SqliteDatabase";
import { connected, TestGame } from "../support/TestGame";

async function gameOn(database) {
	const clock = new SimulatedClock();
	return new TestGame(clock, await Library.open(database, clock));
}

describe("a plugin that fails", () => {
	it("is disabled with its bare message, and the session keeps running", async () => {
		const { game, player } = await connected();
		const { id } = game.addPlugin(`error("x")`);
		player.receive("still here\n");
		expect(game.library.plugins.get(id)).toMatchObject({ enabled: false, lastError: { message: "x", line: 1 } });
		expect([player.state, player.screen()]).toEqual(["connected", ["still here"]]);
	});

	it("stops in every session, once, leaving nothing behind", async () => {
		const { game, player } = await connected();
		const other = await game.open({ id: "other" });
		game.addPlugin(`
			widget{ id = "w", kind = "text" }
			timer(1, function() send("tick") end)
			onLine(function() send("before") error("boom") end)`);
		game.addPlugin(`onLine(function() send("other plugin") end)`);
		player.receive("one\n");
		other.receive("two\n");
		await game.wait(5);
		expect(game.failures).toMatchObject([{ kind: "plugin", failure: { message: "boom", line: 4, event: { kind: "line", ansi: "one" } } }]);
		expect([player.commands, other.commands]).toEqual([["before", "other plugin"], ["other plugin"]]);
		expect(player.screen("server")).toEqual(["one"]);
		expect([player.session.widgets.get(), other.session.widgets.get(), game.clock.pendingTasks]).toEqual([[], [], 2]);
	});

	it("shows a load error with no session open, and remembers it after a restart", async () => {
		const database = new SqliteDatabase();
		const game = await gameOn(database);
		const { id } = game.addPlugin("x = = 1");
		expect(game.failures).toHaveLength(1);
		await game.library.flush();
		expect((await gameOn(database)).library.plugins.get(id)).toMatchObject({ enabled: false, lastError: { line: 1 } });
	});
});

describe("a plugin that is saved with no session open", () => {
	async function savedOn(source, fields = {}) {
		const game = new TestGame();
		game.library.profiles.saveAll([aProfile({ id: "bare" }), aProfile({ id: "played", characterName: null })]);
		await game.client.saveVariable("played", "target", "rat");
		game.client.plugins.save(aPlugin({ source, enabled: true, ...fields }));
		const failedAtOnce = game.failures.length > 0;
		await game.wait(0);
		await game.wait(0);
		const { variables } = await game.library.profileData("played");
		return { failedAtOnce, ...game.library.plugins.get("plugin"), printed: game.client.plugins.console("plugin").get(), target: variables.get("target") };
	}

	it("stays on if it loads with one server's saved variables, and changes none", async () => {
		const saved = await savedOn(`print("loading") print("Target: " .. getVar("target") .. getVar("$session").character) setVar("target", "cat")`);
		expect(saved).toMatchObject({ enabled: true, lastError: null, printed: ["loading", "Target: ratPlayer"], target: "rat" });
	});

	it("stays on if it loads with one server's settings", async () => {
		const source = `-- setting: key text ""\nassert(getVar("$settings").key ~= "")`;
		expect(await savedOn(source, { settings: { played: { key: "x" } } })).toMatchObject({ enabled: true });
	});

	it("is switched off if it fails on each of its servers", async () => {
		expect(await savedOn(`print(#getVar("target"))`, { profileIds: ["bare"] })).toMatchObject({ enabled: false, lastError: { line: 1 } });
		expect(await savedOn(`print(#getVar("target"))\nerror("x")`, { profileIds: ["played"] })).toMatchObject({ enabled: false, lastError: { line: 2 } });
	});

	it("is switched off at once by an error that no variable could mend", async () => {
		expect(await savedOn(`error("x")`)).toMatchObject({ failedAtOnce: true, enabled: false, lastError: { message: "x" } });
	});
});

describe("a stored plugin that can't compile", () => {
	it("is switched off when the app opens", async () => {
		const database = new SqliteDatabase();
		const { library } = await gameOn(database);
		library.plugins.save(aPlugin({ id: "broken", source: "x = = 1", enabled: true, lastError: null }));
		await library.flush();
		const game = await gameOn(database);
		await game.wait(0);
		expect(game.library.plugins.get("broken")).toMatchObject({ enabled: false, lastError: { line: 1 } });
	});
});

describe("a running plugin", () => {
	it("starts before the session connects, and lives across reconnects", async () => {
		const game = new TestGame();
		game.addPlugin(`
			print(getVar("$session").connected, send("early"))
			local count = 0
			onGMCP("$connect", function() count = count + 1 send("hello " .. count) end)
			onGMCP("$disconnect", function() print("gone") end)`);
		const player = await game.open({ autoReconnect: true });
		player.drop();
		await game.wait(2);
		expect(player.servers.map(server => server.commands)).toEqual([["hello 1"], ["hello 2"]]);
		expect(player.eventsOf("print").map(event => event.text)).toEqual(["false\tnil\tnot connected", "gone"]);
	});

	it("has timers whose time runs only while connected", async () => {
		const { game, player } = await connected();
		game.addPlugin(`timer(10, function() send("now") end)`);
		await game.wait(6);
		player.drop();
		await game.wait(100);
		player.session.connect();
		await game.wait(3.9);
		expect(player.commands).toEqual([]);
		await game.wait(0.1);
		expect(player.commands).toEqual(["now"]);
	});

	it("restarts in place, keeping variables that are private to it and the profile", async () => {
		const { game, player } = await connected();
		const source = `setVar("runs", (getVar("runs", "plugin") or 0) + 1, "plugin") onLine(function() send("run " .. getVar("runs", "plugin")) end)`;
		game.client.plugins.save(game.addPlugin(source));
		game.addPlugin(source);
		const other = await game.open({ id: "other" });
		[player, other].forEach(each => each.receive("line\n"));
		expect([player.commands, other.commands]).toEqual([["run 2", "run 1"], ["run 1", "run 1"]]);
		expect(player.session.variables.get("runs")).toBeUndefined();
	});

	it("runs in list order, also after a reorder or a restart", async () => {
		const { game, player } = await connected();
		const [a, b] = ["a", "b"].map(name => game.addPlugin(`onLine("x", function() send("${name}") end) onLine(function() send("${name}2") end)`));
		game.client.plugins.save(a);
		player.receive("x\n");
		game.library.plugins.reorder([b.id, a.id]);
		player.receive("x\n");
		expect(player.commands).toEqual(["a", "a2", "b", "b2", "b", "b2", "a", "a2"]);
	});

	it.each([
		["restarted", (game, _player, plugin) => game.client.plugins.save({ ...plugin, source: "" })],
		["removed", (game, _player, plugin) => game.library.plugins.remove(plugin.id)],
		["closed with its session", (game, player) => game.client.closeSession(player.session)]
	])("can be %s in the middle of an event", async (_name, interrupt) => {
		const { game, player } = await connected();
		const plugin = game.addPlugin(`
			onGMCP("$disconnect", function() end)
			onLine(function() print("now") send("after") timer(1, print) end)
			onLine(function() send("second") end)`);
		player.session.events.on(event => event.type === "print" && interrupt(game, player, plugin));
		player.receive("one\ntwo\n");
		await game.wait(5);
		expect([player.commands, game.failures, player.eventsOf("print").length]).toEqual([[], [], 1]);
	});

	it("keeps a console", async () => {
		const { game } = await connected();
		const { id } = game.addPlugin(`for i = 1, 600 do print(i) end`);
		expect(game.client.plugins.console(id).get()).toHaveLength(500);
		expect(game.client.plugins.console(id).get().at(-1)).toBe("600");
	});
});
