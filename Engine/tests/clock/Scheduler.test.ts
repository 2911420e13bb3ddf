import { describe, expect, it } from "vitest";
import { connected } from "../support/TestGame";

const encode = text => new TextEncoder().encode(text);

describe("sharing time between sessions", () => {
	it("handles a quiet session's line in the first slice of another's flood, and pauses the flooding socket", async () => {
		const { game, player: flooded } = await connected();
		const quiet = await game.open();
		flooded.session.events.on(() => game.clock.suspend(1));
		flooded.server.transport.deliver(encode(`${"x".repeat(99)}\n`.repeat(10_000)));
		quiet.server.transport.deliver(encode("hello\n"));
		expect(flooded.server.transport.paused).toBe(true);

		game.clock.stepToward(game.clock.now());
		expect(quiet.screen()).toEqual(["hello"]);
		expect(flooded.screen().length).toBeLessThanOrEqual(10);

		await game.wait(60);
		expect(flooded.eventsOf("line").filter(event => event.line.origin === "server")).toHaveLength(10_000);
		expect(flooded.server.transport.paused).toBe(false);
	});

	it("handles everything that arrived before a close", async () => {
		const { player } = await connected();
		player.server.transport.deliver(encode("one\ntwo\n"));
		player.drop();
		expect(player.session.output.get().slice(-3).map(line => line.content.text())).toEqual(["one", "two", "The server closed the connection."]);
	});
});
