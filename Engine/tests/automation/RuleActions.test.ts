import { describe, expect, it } from "vitest";
import { straightenLua } from "../../src/commands/PhonePunctuation";
import { DEFAULT_SETTINGS } from "../../src/storage/Defaults";
import { timerSchema } from "../../src/validation/RuleSchemas";
import { parseRulesFile } from "../../src/validation/RulesFile";
import { settingsSchema } from "../../src/validation/SettingsSchema";
import { variableSchema } from "../../src/validation/VariableSchema";
import { connected } from "../support/TestGame";

const lastSpans = player => player.session.output.get().at(-1).content.spans().map(({ text, fg }) => [text, fg]);

describe("an alias", () => {
	it.each([["kk ", "kill"], [" kk", "kill"], ["t rat ", "target rat."], [" say hi ", " say hi "]])("takes %j as %j", async (typed, sent) => {
		const { game, player } = await connected();
		game.addAlias("kk", "kill");
		game.addAlias("t *", "target %1.");
		player.type(typed);
		expect(player.commands).toEqual([sent]);
	});

	it("runs a script in its place among the commands, whoever sent it", async () => {
		const { game, player } = await connected();
		game.addAlias("buy * *", "for _ = 1, tonumber(captures[1]) do send('buy ' .. captures[2]) end", { action: "script" });
		player.type("n;buy 2 pie;s");
		game.addPlugin("send('e;buy 1 ale;w', { expand = true })");
		await game.wait(0);
		expect(player.commands).toEqual(["n", "buy pie", "buy pie", "s", "e", "buy ale", "w"]);
	});

	it("whose script calls itself is switched off, with the reason", async () => {
		const { game, player } = await connected();
		const alias = game.addAlias("again", "send('again', { expand = true })", { action: "script" });
		player.type("again");
		await game.wait(1);
		expect(game.library.aliases.get(alias.id)).toMatchObject({ enabled: false, lastError: expect.stringContaining("500") });
	});
});

it("runs a timer's script, and keeps the line at which it failed", async () => {
	const { game, player } = await connected();
	const timer = game.addTimer({ intervalSec: 1, action: "script", body: "n = (n or 0) + 1\nassert(n < 3, 'tired')\nsend('jump ' .. n)" });
	await game.wait(5);
	expect([player.commands, game.library.timers.get(timer.id).lastError]).toEqual([["jump 1", "jump 2"], "Line 2: tired"]);
});

it("replaces each match with the body and its captures, in the match's colour", async () => {
	const { game, player } = await connected();
	game.addTrigger({ pattern: "(\\d+) gold", isRegex: true, action: "replace", body: "$%1;" });
	player.receive("Pay \x1b[38;2;1;2;3m12 gold\x1b[0m or 3 gold.\r\n");
	expect([lastSpans(player), player.commands]).toEqual([[["Pay ", null], ["$12;", "#010203"], [" or $3;.", null]], []]);
});

it.each([["\\bha", "Xha X"], ["^ha| ", "XhaXha"], ["(?<!a)ha", "Xha X"], [".*", "X"]])("replaces %s by the whole line's boundaries", async (pattern, expected) => {
	const { game, player } = await connected();
	game.addTrigger({ pattern, isRegex: true, action: "replace", body: "X" });
	player.receive("haha ha\r\n");
	expect(player.screen().at(-1)).toBe(expected);
});

it("keeps a line within its limit, however many triggers double it", async () => {
	const { game, player } = await connected();
	Array.from({ length: 40 }, () => game.addTrigger({ pattern: "^x*", action: "replace", body: "%0%0" }));
	player.receive("x\r\n");
	expect(player.screen().at(-1)).toHaveLength(65_536);
});

it("highlights a word where it is after a script has changed the line", async () => {
	const { game, player } = await connected();
	game.addTrigger({ pattern: "rat", action: "script", body: "return { replace = '>>> ' .. text }" });
	game.addTrigger({ pattern: "rat", action: "highlight", colour: "#ff0000" });
	player.receive("A rat bites.\r\n");
	expect(lastSpans(player)).toEqual([[">>> A ", null], ["rat", "#ff0000"], [" bites.", null]]);
});

it("copies the whole of a line to Chat, once, when its end comes late", async () => {
	const { game, player } = await connected();
	game.addTrigger({ pattern: "tells you", action: "chat", body: "tell" });
	player.receive("Ann tells you:");
	await game.wait(0.5);
	player.receive(" run!\r\nBo tells you: hi\r\n");
	expect(player.session.chat.get().map(message => message.text)).toEqual(["Ann tells you: run!", "Bo tells you: hi"]);
});

it.each([["100", 25], ["${maxhp}", 50], ["1,000", 2.5]])("fills a gauge whose maximum is %s", async (maxVar, percent) => {
	const { game, player } = await connected();
	game.library.gauges.save({ ...game.library.gauges.items.get()[0], maxVar });
	player.gmcp("Char.Vitals", { hp: 25, maxhp: 50 });
	expect(player.session.gauges.get()[0].percent).toBe(percent);
});

it("has one rule for a variable's name in the form, #set and ${}", async () => {
	const { player } = await connected();
	const form = name => variableSchema(() => false).safeParse({ name, type: "text", value: "" }).error?.issues[0].message;
	player.type("#set cost$ 5;pay ${cost$}");
	player.type("#set $x 1");
	expect([player.commands, form("cost$")]).toEqual([["pay 5"], undefined]);
	expect(player.screen("client").at(-1)).toContain(form("$x"));
});

it("asks what 1,500 means where it could be a fraction, and refuses a letter as the separator", () => {
	const interval = intervalSec => timerSchema.safeParse({ intervalSec, body: "x" });
	expect(interval("1,500").error.issues[0].message).toBe("That could be 1500 or 1.5. Write the one that you mean.");
	expect(["1,5", "0,500", "1500"].map(text => interval(text).data.intervalSec)).toEqual([1.5, 0.5, 1500]);
	expect(["é", "ж", "§", "|"].map(commandSeparator => settingsSchema.safeParse({ ...DEFAULT_SETTINGS, commandSeparator }).success)).toEqual([false, false, true, true]);
});

it.each([
	["echo(\"— “hi” …\") -- it’s", "echo(\"— “hi” …\") -- it’s"],
	["echo([[‘a’]] .. 'b’')", "echo([[‘a’]] .. 'b’')"],
	["send(“say a — b”) — note “x”", "send(\"say a — b\") -- note “x”"],
	["print(1 – 2, …)", "print(1 - 2, ...)"]
])("stores the script %s as %s", (typed, stored) => expect(straightenLua(typed)).toBe(stored));

it("reads actions and groups from a rules file", () => {
	const rules = parseRulesFile(JSON.stringify({
		triggers: [{ pattern: "a", action: "replace", body: "b", group: "g" }],
		aliases: [{ pattern: "a", body: "b" }],
		timers: [{ intervalSec: 1, action: "script", body: "send('x')" }]
	}));
	expect([rules.triggers[0].group, rules.aliases[0].action, rules.timers[0].action]).toEqual(["g", "send", "script"]);
	expect(() => parseRulesFile("{\"aliases\": [{\"pattern\": \"a\", \"action\": \"script\", \"body\": \"send(\"}]}")).toThrow(/alias 1: "body": Line 1/);
});
