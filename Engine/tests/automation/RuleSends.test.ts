import { describe, expect, it } from "vitest";
import { connected } from "../support/TestGame";

const REASON = "it sent more than 500 commands at once, or 20 a second after that";
const reasons = game => game.failures.map(({ kind, id, failure }) => [kind, id, failure.message]);

describe("the rate of a rule's commands", () => {
	it("switches off a trigger that matches its own echo, and no other", async () => {
		const { game, player } = await connected();
		const loop = game.addTrigger({ pattern: "You say", body: "say again" });
		const counter = game.addTrigger({ pattern: "You say", body: "#set heard yes" });
		player.receive("You say 'again'\n".repeat(600));
		expect([player.commands.length, reasons(game)]).toEqual([500, [["trigger", loop.id, REASON]]]);
		expect(player.eventsOf("error").map(event => event.failure.message)).toEqual([REASON]);
		expect([loop, counter].map(({ id }) => game.library.triggers.get(id).enabled)).toEqual([false, true]);
	});

	it("lets a timer send 20 a second for good, and switches off one that sends more", async () => {
		const { game } = await connected();
		const timers = ["a;b", "a;b;c"].map(body => game.addTimer({ intervalSec: 0.1, body }));
		await game.wait(120);
		expect(reasons(game)).toEqual([["timer", timers[1].id, REASON]]);
		expect(timers.map(({ id }) => game.library.timers.get(id).enabled)).toEqual([true, false]);
	});

	it("holds for a trigger's script", async () => {
		const { game, player } = await connected();
		game.addTrigger({ pattern: "x", action: "script", body: "send('y')" });
		player.receive("x\n".repeat(600));
		expect([player.commands.length, game.failures[0].failure.message]).toEqual([500, expect.stringMatching(/^send limit passed/)]);
	});
});
