import { describe, expect, it } from "vitest";
import { connected } from "../support/TestGame";

describe("triggers", () => {
	it("all run, by priority, with captures and through aliases", async () => {
		const { game, player } = await connected();
		game.addAlias("k *", "kill %1");
		game.addTrigger({ pattern: "arrives", body: "second", priority: 9 });
		game.addTrigger({ pattern: "^A (\\w+) arrives", isRegex: true, body: "k %1", priority: 1 });
		game.addTrigger({ pattern: "arrives", body: "off", enabled: false });
		player.receive("A \x1b[31mrat\x1b[0m arrives.\n");
		expect(player.commands).toEqual(["kill rat", "second"]);
		expect(player.screen()).toEqual(["A rat arrives.", "kill rat", "second"]);
	});

	it("gag a line that later triggers still see", async () => {
		const { game, player } = await connected();
		game.addTrigger({ pattern: "^You are hungry", action: "gag" });
		game.addTrigger({ pattern: "hungry", body: "eat" });
		player.receive("You are hungry.\nFine.\n");
		expect(player.screen()).toEqual(["eat", "Fine."]);
	});

	it("highlight each match", async () => {
		const { game, player } = await connected();
		game.addTrigger({ pattern: "gold", action: "highlight", colour: "yellow" });
		player.receive("gold and gold\n");
		const spans = player.session.output.get().at(-1).content.spans();
		expect(spans.map(span => [span.text, span.fg])).toEqual([["gold", "#ffff00"], [" and ", null], ["gold", "#ffff00"]]);
	});

	it("post to chat, which keeps 2,000 messages", async () => {
		const { game, player } = await connected();
		game.addTrigger({ pattern: "^[*] *", action: "chat", body: "%1" });
		player.receive(Array.from({ length: 2005 }, (_, index) => `[gossip] ${index}\n`).join(""));
		expect(player.session.chat.get()).toHaveLength(2000);
		expect(player.session.chat.get()[0]).toMatchObject({ channel: "gossip", text: "[gossip] 5", sessionId: player.session.id });
	});

	it("run Lua with text and captures", async () => {
		const { game, player } = await connected();
		game.addTrigger({ pattern: "You get * gold", action: "script", body: `setVar("gold", (getVar("gold") or 0) + captures[1]) send("say " .. text)` });
		player.receive("You get 5 gold\nYou get 7 gold\n");
		expect(player.session.variables.get("gold")).toBe(12);
		expect(player.commands).toEqual(["say You get 5 gold", "say You get 7 gold"]);
	});

	it.each(["error('x')", "while true do end"])("switch off the one whose script is %j, and no other", async body => {
		const { game, player } = await connected();
		const bad = game.addTrigger({ name: "bad", pattern: "go", action: "script", body });
		game.addTrigger({ pattern: "go", action: "script", body: "send('fine')" });
		player.receive("go\ngo\n");
		expect(game.library.triggers.get(bad.id).enabled).toBe(false);
		expect(game.failures).toMatchObject([{ kind: "trigger", name: "bad" }]);
		expect(player.commands).toEqual(["fine", "fine"]);
	});

	it("keep their order as others are switched off and on again", async () => {
		const { game, player } = await connected();
		const [, second] = ["a", "b", "c"].map(body => game.addTrigger({ pattern: "go", body }));
		player.receive("go\n");
		game.library.triggers.save({ ...second, enabled: false });
		player.receive("go\n");
		game.library.triggers.save(second);
		player.receive("go\n");
		expect(player.commands.join("")).toBe("abcacabc");
	});

	it("lose what their script registered when they are switched off", async () => {
		const { game, player } = await connected();
		const trigger = game.addTrigger({ pattern: "go", action: "script", body: "timer(1, function() send('late') end)" });
		player.receive("go\n");
		game.library.triggers.save({ ...trigger, enabled: false });
		await game.wait(2);
		expect(player.commands).toEqual([]);
	});
});

describe("timers", () => {
	it("tick only while connected, and one that doesn't repeat runs once a connection", async () => {
		const { game, player } = await connected();
		game.addTimer({ intervalSec: 2, body: "tick" });
		game.addTimer({ intervalSec: 1, repeat: false, body: "once" });
		await game.wait(5);
		expect(player.commands).toEqual(["once", "tick", "tick"]);
		player.drop();
		await game.wait(60);
		player.session.connect();
		await game.wait(2);
		expect(player.commands).toEqual(["once", "tick"]);
	});

	it("tick no faster than 0.1 s, and don't make up missed ticks", async () => {
		const { game, player } = await connected();
		game.addTimer({ intervalSec: 0.001, body: "tick" });
		await game.wait(1);
		expect(player.commands).toHaveLength(10);
		game.clock.suspend(300_000);
		await game.wait(0);
		expect(player.commands).toHaveLength(11);
	});

	it("wait out a plugin's delay that is too long for a platform timer", async () => {
		const { game, player } = await connected();
		game.addPlugin(`timer(30 * 86400, function() send("month") end) timer(math.huge, function() send("never") end)`);
		await game.wait(29 * 86_400);
		expect(player.commands).toEqual([]);
		await game.wait(86_400);
		expect(player.commands).toEqual(["month"]);
	});

	it("keep their place when another changes", async () => {
		const { game, player } = await connected();
		const timer = game.addTimer({ intervalSec: 2, body: "old" });
		await game.wait(1);
		game.addTimer({ intervalSec: 40 * 86_400, body: "never" });
		game.library.timers.save({ ...timer, body: "new" });
		await game.wait(1);
		expect(player.commands).toEqual(["new"]);
	});
});
