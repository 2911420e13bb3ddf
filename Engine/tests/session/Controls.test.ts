import { describe, expect, it } from "vitest";
import { switchGroup } from "../../src/automation/RuleGroups";
import { keyName } from "../../src/validation/KeyNames";
import { buttonSchema } from "../../src/validation/RuleSchemas";
import { aButton } from "../support/SampleRecords";
import { connected, GA, WILL_ECHO, WILL_GMCP } from "../support/TestGame";

const offers = (player, typed) => player.session.complete(typed).map(({ text }) => text);

describe("a press", () => {
	it("goes through separators, lines, aliases and waits, and stays out of history", async () => {
		const { game, player } = await connected();
		game.addAlias("k *", "kill %1");
		player.session.press("stand;k rat\n\n#wait 1\nflee");
		expect(player.commands).toEqual(["stand", "kill rat"]);
		await game.wait(1);
		expect(player.commands).toEqual(["stand", "kill rat", "flee"]);
		expect(player.session.history.get()).toEqual([]);
	});

	it("can be kept, and means what it did when it was typed", async () => {
		const { player } = await connected();
		player.session.press("say hi ;)", { isKept: true });
		expect([player.commands, player.session.history.get()]).toEqual([["say hi ;)"], ["say hi ;)"]]);
	});

	it("is refused at a password prompt, which stays open", async () => {
		const { player } = await connected();
		player.receive(WILL_ECHO, "Password: ", GA);
		player.session.press("north");
		expect([player.commands, player.asking]).toEqual([[], "Password:"]);
	});

	it("keeps a password in its commands from the screen and from plugins", async () => {
		const { game, player } = await connected();
		game.addPlugin('onLine({ pattern = ".", source = "input" }, function(text) echo("saw " .. text) end)');
		player.receive("Use connect <name> <password> to play.\r\n");
		player.session.press("connect Ann hunter2", { isKept: true });
		expect(player.commands).toEqual(["connect Ann hunter2"]);
		player.session.press("look");
		expect(player.screen("plugin")).toEqual(["saw look"]);
		expect([...player.screen(), ...player.session.history.get()].join()).not.toContain("hunter2");
	});

	it("can switch groups, which buttons belong to", async () => {
		const { game, player } = await connected();
		game.library.buttons.save(aButton({ group: "Combat" }));
		player.session.press("#off combat");
		expect(game.library.buttons.get("button").enabled).toBe(false);
		expect(switchGroup(game.library, "combat", true)).toBe(true);
	});
});

describe("completion", () => {
	it("offers the newest words first, and past commands first for a first word", async () => {
		const { player } = await connected();
		player.type("give gold goblin");
		player.receive("A Goblin guards the gate.\r\nGoats graze, and a half-elf watches.\r\n");
		expect(offers(player, "kill go")).toEqual(["kill goats", "kill goblin", "kill gold"]);
		expect(offers(player, "tell Gob")).toEqual(["tell Goblin"]);
		expect(offers(player, "look half-e")).toEqual(["look half-elf"]);
		expect(offers(player, "g")[0]).toBe("give gold goblin");
		expect(offers(player, "")).toEqual(["give gold goblin"]);
		expect(offers(player, "kill goats")).toEqual([]);
	});

	it("never offers a password, or anything in place of one", async () => {
		const { player } = await connected({ password: "hunter2!" });
		player.receive("Your password is hunter2! Keep it safe.\r\nA hungry dog is here.\r\n");
		player.type("password hunted huntress");
		expect(offers(player, "say hun")).toEqual(["say hungry"]);
		expect(offers(player, "password hun")).toEqual([]);
	});
});

describe("known exits", () => {
	it.each([
		["\x1b[36m[ Exits: n (e) sw u ]\x1b[0m", ["north", "east", "southwest", "up"]],
		["[Exits: north down]", ["north", "down"]],
		["There are two obvious exits: west and northeast.", ["west", "northeast"]],
		["Exits: none.", []],
		["Obvious exits:", ["south"]],
		["Ann says, 'Exits: north'", ["south"]]
	])("reads %j", async (line, exits) => {
		const { player } = await connected();
		player.receive("Exits: south\r\n");
		expect(player.session.exits.get()).toEqual(["south"]);
		player.receive(`${line}\r\nA rat is here.\r\n`);
		expect(player.session.exits.get()).toEqual(exits);
	});

	it("forgets them when the connection ends", async () => {
		const { player } = await connected();
		player.receive("Exits: south\r\n");
		expect(player.session.exits.get()).toEqual(["south"]);
		player.session.disconnect();
		expect(player.session.exits.get()).toEqual([]);
	});

	it("takes the game's report before its text, and stays the same array meanwhile", async () => {
		const { player } = await connected();
		player.receive(WILL_GMCP);
		player.gmcp("Room.Info", { num: 1, name: "Hall", exits: { w: 2 } });
		const exits = player.session.exits.get();
		player.receive("Exits: south\r\n");
		expect(exits).toEqual(["west"]);
		expect(player.session.exits.get()).toBe(exits);
	});
});

describe("a button's fields", () => {
	it.each([["f1", "F1"], ["shift + ctrl + k", "Ctrl+Shift+K"], ["numpad +", "Numpad+"], ["alt+1", "Alt+1"], ["k", null], ["Shift+K", null], ["Ctrl+C", null], ["F13", null]])(
		"spells the key %j as %j",
		(written, name) => expect(keyName(written)).toBe(name)
	);

	it("drops what is left empty, and says what is missing", () => {
		expect(buttonSchema.parse({ label: " Flee ", body: "flee", holdBody: " ", key: "", group: "" })).toEqual({ label: "Flee", body: "flee", profileId: null, enabled: true });
		expect(buttonSchema.safeParse({ label: "", body: " ", key: "k" }).error.issues.map(({ path }) => path[0])).toEqual(["label", "body", "key"]);
	});
});
