import { describe, expect, it } from "vitest";
import { connected, TestGame, WILL_ECHO, WILL_GMCP } from "../support/TestGame";

async function running(...sources) {
	const { game, player } = await connected();
	const plugins = sources.map(source => game.addPlugin(source));
	await game.wait(0);
	return { game, player, plugins, printed: () => player.eventsOf("print").map(event => event.text) };
}

async function errorOf(source) {
	return (await running(source)).game.failures[0]?.failure.message;
}

const CORRIDOR = `
	setVar("$room", {id = 1, name = "Gate", area = "Keep", exits = {e = 2}})
	setVar("$room", {id = 2, name = "Great Hall", area = "Keep", exits = {w = 1, e = 3, up = true}})
	setVar("$room", {id = 3, name = "Small hall", area = "Keep", exits = {w = 2}})
	local map = getVar("$map")`;

describe("sent commands", () => {
	it("are seen whoever sent them, in order, and before the game's answer", async () => {
		const { game, player, printed } = await running(`onLine({source = "sent"}, function(text) print(text) end) onLine(function(text) print("<" .. text) end)`, `onLine("^hungry", function() send("eat") end)`);
		game.addAlias("k", "kill rat;loot");
		player.type("n;k");
		await game.wait(0);
		player.receive("hungry\r\nYou eat.\r\n");
		await game.wait(0);
		expect(printed()).toEqual(["n", "kill rat", "loot", "<hungry", "eat", "<You eat."]);
	});

	it("never include a password", async () => {
		const { game, player, printed } = await running(`onLine({source = "sent"}, function(text) print(text) end)`);
		player.receive(WILL_ECHO, "Password: ");
		await game.wait(1);
		player.type("hunter2");
		await game.wait(1);
		expect(player.commands).toEqual(["hunter2"]);
		expect(printed()).toEqual([]);
	});

	it("can't be gagged", async () => {
		expect(await errorOf(`onLine({source = "sent", gag = true}, print)`)).toContain("can't be gagged");
	});
});

describe("a line", () => {
	it("is hidden, and a command swallowed, by the gag option", async () => {
		const { game, player, printed } = await running(`
			onLine({pattern = "^spam", gag = true}, function(_, line) print(line.gagged) end)
			onLine({pattern = "^mine$", source = "input", gag = true}, function() end)`);
		player.receive("spam\r\nnews\r\n");
		player.type("mine;look");
		await game.wait(0);
		expect([player.screen("server"), player.commands, printed()]).toEqual([["news"], ["look"], ["true"]]);
	});

	it("has named captures, in a handler and in a trigger's script", async () => {
		const { game, player, printed } = await running(`onLine({regex = "^(?<who>\\\\w+) gives (\\\\d+) (?<what>\\\\w+)"}, function(_, line) local c = line.captures print(c.who, c.what, c[2], #c) end)`);
		game.addTrigger({ pattern: "(?<who>\\w+) gives", isRegex: true, action: "script", body: "print(captures.who, captures[1])" });
		player.receive("Ann gives 3 coins\r\n");
		await game.wait(0);
		expect(printed()).toEqual(["Ann\tAnn", "Ann\tcoins\t3\t3"]);
	});

	it("can change on the screen alone", async () => {
		const { game, player, printed } = await running(
			`onLine(function(text) return {prefix = "1 ", display = text:upper()} end)`,
			`onLine("^You are", function(text) print(text) return {prefix = "2 "} end) onLine("^old", function() return {replace = "new"} end)`
		);
		player.receive("You are thirsty\r\nold\r\n");
		await game.wait(0);
		expect(printed()).toEqual(["You are thirsty"]);
		expect(player.screen("server")).toEqual(["1 2 YOU ARE THIRSTY", "1 new"]);
		expect(player.session.output.get().at(-1).body.text()).toBe("new");
	});
});

describe("reports", () => {
	it("of vitals add to the game's own, and reach variables and other plugins", async () => {
		const { game, player, printed } = await running(
			`onLine("^max (%d+)", function(_, line) setVar("$vitals", {maxhp = line.captures[1]}) print(getVar("$vitals").maxhp) end)`,
			`onGMCP("$vitals", function(v) print(v.hp, v.maxhp) end)`
		);
		player.receive(WILL_GMCP);
		player.gmcp("Char.Vitals", { hp: 5 });
		player.receive("max 20\r\n");
		player.gmcp("Char.Vitals", { hp: 6 });
		await game.wait(0);
		expect(printed()).toEqual(["5\tnil", "20", "5\t20", "6\t20"]);
		expect(player.session.variables.get("maxhp")).toBe(20);
	});

	it("reach a handler once, though it is registered between the report and its delivery", async () => {
		const { printed } = await running(`setVar("$room", {id = 1, name = "Gate"}) onGMCP("$room", function(room) print(room.id, room.name) end)`);
		expect(printed()).toEqual(["1\tGate"]);
	});

	it("may come with every line of a flood", async () => {
		const { game, player } = await running(`onLine("^(%d+)hp", function(_, line) setVar("$vitals", {hp = line.captures[1]}) end)`);
		player.receive("7hp\r\n".repeat(3000));
		await game.wait(0);
		expect([game.failures, player.eventsOf("report").length]).toEqual([[], 3000]);
	});

	it("of rooms build a map that can be read and walked", async () => {
		const { player, printed } = await running(`${CORRIDOR}
			local hall = map:room(2)
			print(hall.name, hall.x - map:room("1").x, hall.exits.west, hall.exits.up, hall.note, map:room(9))
			print(#map:find("HALL"), #map:near(1, 1), #map:near(9, 1), table.concat(map:route(1, 3), " "), #map:route(1, 1), map:route(1, 9))
			print(map:walk(9))
			print(map:walk(1))
			setVar("$room", hall)`);
		expect(printed()).toEqual(["Great Hall\t1\t1\ttrue\tnil\tnil", "2\t2\t0\teast east\t0\tnil", "nil\tthere is no known way to that room", "true"]);
		expect(player.commands).toEqual(["west", "west"]);
	});

	it("can't use a walk to get round the limit on sending", async () => {
		const { game, player } = await running(`${CORRIDOR}
			for _ = 1, 450 do map:walk(2) setVar("$room", {id = 2}) map:walk(3) setVar("$room", {id = 3}) end`);
		expect(game.failures[0].failure.message).toContain("send");
		expect(player.commands.length).toBeLessThan(510);
	});

	it.each([
		[`setVar("$vitals", {health = 1})`, "unknown field 'health'"],
		[`setVar("$vitals", {hp = "lots"})`, "field 'hp': finite number expected, got 'lots'"],
		[`setVar("$vitals", {hp = 0/0})`, "finite number expected"],
		[`setVar("$room")`, "table expected, got no value"],
		[`setVar("$room", {id = 1, exits = {"north"}})`, "directions expected as keys"],
		[`setVar("$room", {id = 1, exits = {north = {}}})`, "exit 'north': a room's id or true expected"],
		[`local e = {} for i = 1, 101 do e["d" .. i] = true end setVar("$room", {exits = e})`, "a room may have 100 exits"],
		[`setVar("$map", 1)`, "only $vitals, $room, $input can be set"],
		[`setVar("$input", "a\\nb")`, "one line of up to 4096 characters"],
		[`getVar("$map").room(1)`, "with a colon"],
		[`getVar("$map"):near(1, 11)`, "0 to 10 cells"],
		[`send{event = "x", data = ("é"):rep(40000)}`, "may be 64 KiB"],
		[`send{event = "x", gmcp = "y"}`, "give only one of"],
		[`for _ = 1, 1001 do pcall(send, {event = "x"}) end`, "report limit passed"],
		[`echo{{fg = "red"}}`, "span 1: a span needs the field 'text'"],
		[`echo{text = "x"}`, "list of spans expected"],
		[`-- setting: n number many\ngetVar("$settings")`, "bad setting on line 1"]
	])("%s is refused", async (source, message) => {
		expect(await errorOf(source)).toContain(message);
	});
});

describe("an event", () => {
	it("reaches each plugin as a copy, never the server, and is not replayed", async () => {
		const listener = `onGMCP("$event.Loot", function(data, name) print(name, data.n) data.n = 0 end) onGMCP("*", function() print("server") end)`;
		const { game, player, printed } = await running(listener, listener, `send{event = "loot", data = {n = 3}} print("sent")`);
		game.addPlugin(listener);
		player.receive(WILL_GMCP);
		player.gmcp("$event.loot", { n: 9 });
		await game.wait(0);
		expect(printed()).toEqual(["sent", "$event.loot\t3", "$event.loot\t3"]);
		expect(player.server.frames.join()).not.toMatch(/loot/i);
	});
});

describe("echo", () => {
	it("joins spans, each with its own look and command", async () => {
		const { player } = await running(`echo({"Go ", {text = "north", command = "n", fg = "red"}, false, "\\n", 7}, {bold = true})`);
		const [first, second] = player.session.output.get().filter(line => line.origin === "plugin");
		expect(first.content.spans()).toMatchObject([{ text: "Go ", bold: true, link: null }, { text: "north", bold: true, fg: "#ff0000", link: { command: "n" } }]);
		expect(second.content.text()).toBe("7");
	});

	it("has links that a plugin can answer itself, and that are never sent as a password", async () => {
		const { game, player, printed } = await running(`onLine({pattern = "^mine", source = "input", gag = true}, function(text) print(text) end)`);
		player.session.sendLink("mine 1;look");
		await game.wait(0);
		player.receive(WILL_ECHO, "Password: ");
		player.session.sendLink("north");
		await game.wait(1);
		expect([printed(), player.commands, player.session.history.get()]).toEqual([["mine 1"], ["look"], []]);
	});

	it("takes a line's own spans", async () => {
		const { game, player } = await running(`onLine(function(_, line) echo(line.spans) end)`);
		player.receive("\x1b[1;4;31mred\x1b[0m \x1b]8;;https://game.test\x07site\r\n");
		await game.wait(0);
		expect(player.screen("plugin")).toEqual(["red site"]);
	});

	it("raises ten alerts a minute in place of lines", async () => {
		const { game, player, plugins } = await running(`local function ring() for i = 1, 12 do echo("\\27[31mbell", {notify = true}) end end ring() timer(61, ring)`);
		expect(player.eventsOf("notify")).toEqual(Array(10).fill({ type: "notify", plugin: plugins[0].name, text: "bell" }));
		await game.wait(62);
		expect([player.eventsOf("notify").length, player.eventsOf("print").length, player.screen("plugin")]).toEqual([20, 4, []]);
	});
});

describe("servers and settings", () => {
	const SOURCE = `-- setting: spells list "armor, bless" Spells\n-- setting: pause number 2\nlocal s = getVar("$settings") print(table.concat(s.spells, "+"), s.pause)`;

	async function twoServers() {
		const game = new TestGame();
		const players = [await game.open({ id: "a" }), await game.open({ id: "b" })];
		return { game, players, printed: () => players.map(player => player.eventsOf("print").map(event => event.text)) };
	}

	it("give each server its own values over the defaults", async () => {
		const { game, printed } = await twoServers();
		const plugin = game.addPlugin(SOURCE);
		await game.wait(0);
		game.client.plugins.save({ ...plugin, profileIds: ["b"], settings: { b: { spells: ["fly"], pause: "no longer a number" } } });
		await game.wait(0);
		expect(printed()).toEqual([["armor+bless\t2"], ["armor+bless\t2", "fly\t2"]]);
	});

	it("install an example for one server, beside a stranger's plugin of its name, and extend it to another", async () => {
		const { game, players } = await twoServers();
		const stranger = game.addPlugin("", "Timestamps");
		const { id, name } = game.client.plugins.installExample("Timestamps", "a");
		const runs = () => players.map(player => player.session.plugins.get(id) !== undefined);
		expect([name, runs()]).toEqual(["Timestamps 2", [true, false]]);
		game.client.plugins.installExample("Timestamps", "b");
		expect(runs()).toEqual([true, true]);
		expect(game.library.plugins.items.get().map(plugin => plugin.id)).toEqual([stranger.id, id]);
	});
});
