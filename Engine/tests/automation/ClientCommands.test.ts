import { describe, expect, it } from "vitest";
import { connected, WILL_ECHO, WONT_ECHO } from "../support/TestGame";

describe("#wait", () => {
	it("delays the rest of its own list, which then reads variables afresh", async () => {
		const { game, player } = await connected();
		game.addAlias("raid", "north;#wait 2;kill ${target};#wait 1;flee");
		player.type("#set target rat;raid;smile");
		player.type("#set target orc");
		await game.wait(1.9);
		expect(player.commands).toEqual(["north", "smile"]);
		await game.wait(1.2);
		expect(player.commands).toEqual(["north", "smile", "kill orc", "flee"]);
	});

	it("works in a typed line, and holds up no later one", async () => {
		const { game, player } = await connected();
		player.type("n;#wait 0,5;get ${it}");
		player.type("#set it cup;look");
		await game.wait(1);
		expect(player.commands).toEqual(["n", "look", "get cup"]);
	});

	it.each(["#wait 1;s", "later"])("in %s sends nothing into a password prompt or the next connection", async line => {
		const { game, player } = await connected();
		game.addAlias("later", "#wait 1;s");
		player.type(line);
		player.receive(WILL_ECHO, "Password: ");
		await game.wait(2);
		player.session.cancelPassword();
		player.receive(WONT_ECHO, "\r\nWelcome.\r\n");
		player.type(line);
		player.drop();
		player.session.connect();
		await game.wait(5);
		expect(player.servers.flatMap(server => server.commands)).toEqual([]);
	});

	it("counts what it delays towards a rule's rate", async () => {
		const { game, player } = await connected();
		const trigger = game.addTrigger({ pattern: "go", body: "#wait 1;#400 s" });
		player.receive("go\r\ngo\r\n");
		await game.wait(2);
		expect([player.commands.length, game.library.triggers.get(trigger.id).enabled]).toEqual([400, false]);
	});
});

it("repeats a command, through the aliases", async () => {
	const { game, player } = await connected();
	game.addAlias("k", "kick;punch");
	player.type("#3 s;#2 k");
	expect(player.commands).toEqual(["s", "s", "s", "kick", "punch", "kick", "punch"]);
});

it.each(["#wait", "#wait soon", "#wait 1,500", "#wait 9999", "#0 s", "#3", "#2 #2 s", "#99999999999 s", "#on", "#set $x 1"])("refuses %s, and sends nothing", async command => {
	const { player } = await connected();
	player.type(`look;${command}`);
	expect([player.commands, player.screen("client").at(-1)]).toEqual([[], expect.stringContaining("Not sent")]);
});

it.each(["#3 s", "#wait 1", "#off g", "#set a b"])("sends a captured %s as text", async text => {
	const { game, player } = await connected();
	game.addAlias("do *", "%1");
	game.addTrigger({ pattern: "^Ann asks *", body: "do %1", group: "g" });
	player.receive(`Ann asks ${text}\r\n`);
	expect(player.commands).toEqual([text]);
});

describe("a group", () => {
	it("is switched in every list, apart from other servers' rules and those that failed", async () => {
		const { game, player } = await connected();
		const { triggers, aliases, timers } = game.library;
		game.addTrigger({ pattern: "rat", body: "kill rat", group: "Hunt", enabled: false });
		game.addTrigger({ pattern: "rat", body: "oops", group: "hunt", enabled: false, lastError: "x" });
		game.addAlias("h", "hunt", { group: "hunt", enabled: false, profileId: "other" });
		game.addTimer({ intervalSec: 1, body: "scan", group: "hunt", enabled: false });
		player.type("#on HUNT");
		player.receive("A rat.\r\n");
		await game.wait(1);
		expect([triggers, aliases, timers].flatMap(rules => rules.items.get().map(rule => rule.enabled))).toEqual([true, false, false, true]);
		player.type("#off hunt;#off nothing");
		player.receive("A rat.\r\n");
		await game.wait(3);
		expect([player.commands, player.screen("client").at(-1)]).toEqual([["kill rat", "scan"], expect.stringContaining("\"nothing\"")]);
	});

	it("can't be switched by a plugin's own text", async () => {
		const { game } = await connected();
		const trigger = game.addTrigger({ pattern: "rat", group: "hunt" });
		game.addPlugin("send('#off hunt', { expand = true })");
		await game.wait(0);
		expect([game.library.triggers.get(trigger.id).enabled, game.failures]).toEqual([true, []]);
	});
});
