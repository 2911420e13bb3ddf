import { describe, expect, it, onTestFinished, vi } from "vitest";
import { LineWatchers } from "../../src/plugins/LineWatchers";
import { connected } from "../support/TestGame";

/** Makes lines from one source that hold "slow" wait until the test resumes them. */
function slowDown(source) {
	const waiting = [];
	const apply = vi.spyOn(LineWatchers.prototype, "apply").mockImplementation((line, resume) => {
		if (line.source !== source || !line.text.includes("slow")) {
			return "done";
		}
		waiting.push({ line, resume });
		return "pending";
	});
	onTestFinished(() => apply.mockRestore());
	return waiting;
}

describe("a line that waits for a plugin", () => {
	it("holds later server events back, and lets the player's commands go", async () => {
		const { game, player } = await connected();
		const waiting = slowDown("server");
		player.receive("one\nslow\ntwo\n");
		player.gmcp("Char.Vitals", { hp: 5 });
		player.type("flee");
		expect([player.commands, player.screen(), player.session.variables.get("hp")]).toEqual([["flee"], ["one"], undefined]);
		waiting[0].line.replace("late");
		waiting[0].resume();
		await game.wait(0);
		expect([player.screen(), player.session.variables.get("hp")]).toEqual([["one", "late", "flee", "two"], 5]);
	});

	it("is ended by an answer that went out meanwhile, if it is a prompt", async () => {
		const { game, player } = await connected();
		const waiting = slowDown("server");
		player.receive("slow> ");
		player.type("look");
		player.receive("A room.\n");
		expect(player.commands).toEqual(["look"]);
		waiting[0].resume();
		await game.wait(0);
		expect(player.screen()).toEqual(["slow> ", "look", "A room."]);
	});

	it("is shown at once when the player disconnects", async () => {
		const { player } = await connected();
		const waiting = slowDown("server");
		player.receive("slow\n");
		player.session.disconnect();
		waiting[0].resume();
		expect([player.screen(), player.screen("client").at(-1)]).toEqual([["slow"], "Disconnected."]);
	});
});

describe("a typed command that waits for a plugin", () => {
	it("keeps its place ahead of later ones", async () => {
		const { player } = await connected();
		const waiting = slowDown("input");
		player.type("north;slow;east");
		player.type("west");
		expect(player.commands).toEqual(["north"]);
		waiting[0].resume();
		expect(player.commands).toEqual(["north", "slow", "east", "west"]);
	});

	it("takes a variable that a plugin set on seeing it", async () => {
		const { game, player } = await connected();
		game.addAlias("k", "kill ${target}");
		game.addPlugin(`onLine({ source = "input" }, function() setVar("target", "rat") end)`);
		player.type("k");
		expect(player.commands).toEqual(["kill rat"]);
	});
});
