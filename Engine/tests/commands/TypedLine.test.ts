import { describe, expect, it } from "vitest";
import { connected } from "../support/TestGame";

describe("a typed line", () => {
	it.each([
		[";waves.", [";waves."]],
		[";waves.;look", [";waves.", "look"]],
		["say nice one ;)", ["say nice one ;)"]],
		["say ok ;-P and ;D;north", ["say ok ;-P and ;D", "north"]],
		["north ;down ;d ;put all", ["north", "down", "d", "put all"]],
		["say a;)", ["say a", ")"]],
		["say 好——走吧……", ["say 好——走吧……"]],
		["say ……はい", ["say ……はい"]],
		["say 好的 and then—well…", ["say 好的 and then--well..."]]
	])("%j sends %j", async (typed, commands) => {
		const { player } = await connected();
		player.type(typed);
		expect(player.commands).toEqual(commands);
	});

	it("is one command on a server whose separator is off", async () => {
		const { game, player } = await connected({ usesSeparator: false });
		game.addAlias("x", "@desc me=a;b\nlook");
		["&cmd me=$go:@emit a;@emit b\\;c", "x"].forEach(line => player.type(line));
		expect(player.commands).toEqual(["&cmd me=$go:@emit a;@emit b\\;c", "@desc me=a;b", "look"]);
	});
});

describe("pasted lines", () => {
	it("go as written, one command each", async () => {
		const { game, player } = await connected();
		game.addAlias("one*", "never");
		player.session.submitAsWritten("one; ‘1’\r\n  #set two ${x}\n\nthree…");
		expect(player.commands).toEqual(["one; ‘1’", "  #set two ${x}", "", "three…"]);
	});
});
