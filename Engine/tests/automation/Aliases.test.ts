import { describe, expect, it } from "vitest";
import { connected } from "../support/TestGame";

async function sentBy(typed, aliases = {}) {
	const { game, player } = await connected();
	Object.entries(aliases).forEach(([pattern, body]) => game.addAlias(pattern, body));
	const noticesBefore = player.screen("client").length;
	[typed].flat().forEach(line => player.type(line));
	return { commands: player.commands, notices: player.screen("client").slice(noticesBefore), game, player };
}

const chain = (length, copies) => Object.fromEntries(Array.from({ length }, (_, step) => [`a${step}`, Array(copies).fill(`a${step + 1}`).join(";")]));

describe("typed commands", () => {
	it.each([
		["n;e; look ;", ["n", "e", "look"]],
		["say a\\;b", ["say a;b"]],
		["", [""]],
		["  indented", ["  indented"]],
		["one\ntwo", ["one", "two"]],
		["cast ‘heal’ “me” — now", ["cast 'heal' \"me\" -- now"]],
		["say 100%1 ${unset}", ["say 100%1 ${unset}"]],
		["#set target big rat;kill ${target}", ["kill big rat"]]
	])("%j sends %j", async (typed, commands) => {
		expect((await sentBy(typed)).commands).toEqual(commands);
	});

	it("follow the separator and local echo settings", async () => {
		const { game, player } = await connected();
		game.library.saveSettings({ commandSeparator: "&&", localEcho: false });
		player.type("a;b&&c\\&&d");
		expect(player.commands).toEqual(["a;b", "c&&d"]);
		expect(player.screen()).toEqual([]);
	});

	it("are kept in the history without blanks or repeats", async () => {
		expect((await sentBy(["n", "n", "", "e;w", "n"])).player.session.history.get()).toEqual(["n", "e;w", "n"]);
	});

	it("say so when there is no connection", async () => {
		const { player } = await connected();
		player.drop();
		player.type("n;e");
		expect(player.screen("client").filter(text => text === "Not sent: not connected.")).toHaveLength(1);
	});
});

describe("aliases", () => {
	it.each([
		["k rat", { "k *": "kill %1" }, ["kill rat"]],
		["kick rat", { "k *": "kill %1" }, ["kick rat"]],
		["k rat", { "k *": "first", "k rat": "second" }, ["first"]],
		["look", { look: "look;exits" }, ["look", "exits"]],
		["g a b", { "g * *": "give %2 %1\nsay %0%9" }, ["give b a", "say g a b"]],
		[["t rat", "kk"], { "t *": "#set target %1", "kk": "kill ${target}" }, ["kill rat"]],
		["a0", chain(10, 1), ["a10"]]
	])("%j with %j sends %j", async (typed, aliases, commands) => {
		expect((await sentBy(typed, aliases)).commands).toEqual(commands);
	});

	it.each([
		["a loop", { a0: "b", b: "a0" }, /loops/],
		["eleven levels", chain(11, 1), /10 deep/],
		["a tree nine deep", chain(9, 3), /500 commands/],
		["a tree of nothing", { ...chain(9, 9), a9: ";" }, /500 commands/],
		["text that doubles", { a0: "b0 xxxxxxxx", ...Object.fromEntries([0, 1, 2, 3, 4, 5].map(step => [`b${step} *`, `b${step + 1} ${"%1".repeat(9)}`])) }, /longer than/]
	])("send nothing for %s, and say why once", async (_name, aliases, reason) => {
		const { commands, notices, player } = await sentBy("north;#set x 1;a0", aliases);
		expect(commands).toEqual([]);
		expect(notices).toEqual([expect.stringMatching(reason)]);
		expect(player.session.variables.get("x")).toBeUndefined();
	});

	it.each(["#set target", "#set target  ", "#set"])("refuse %j, and keep the variable", async typed => {
		const { notices, player } = await sentBy(["#set target rat", typed]);
		expect(notices.join()).toContain("#set needs a name and a value");
		expect(player.session.variables.get("target")).toBe("rat");
	});

	it.each(["x;quit", "#set gold 0", "${secret}", "%0", "x\\;y"])("keep another player's %j as text, however many pass it on", async text => {
		const { game, player } = await sentBy("#set secret 42", { "relay *": "again %1", "again *": "%1;#set last %1" });
		game.addTrigger({ pattern: "^Eve says: *", body: "relay %1" });
		player.receive(`Eve says: ${text}\n`);
		player.type("say ${last}");
		expect(player.commands).toEqual([text, `say ${text}`]);
		expect(player.session.variables.get("gold")).toBeUndefined();
	});

	it("belong to one profile or to all, and changes apply at once", async () => {
		const { game, player } = await connected();
		const other = await game.open({ id: "other" });
		const alias = game.addAlias("x", "mine", { profileId: "game" });
		[player, other].forEach(each => each.type("x"));
		game.library.aliases.save({ ...alias, enabled: false });
		player.type("x");
		expect([player.commands, other.commands]).toEqual([["mine", "x"], ["x"]]);
	});
});
