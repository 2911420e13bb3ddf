import { keysWalkedSlowly, NUMBER_KEYS } from "@mud-client/protocol/tests/support/SlowWalks";
import { expect, it } from "vitest";
import { connected, WILL_GMCP, WILL_MSDP } from "../support/TestGame";

it("gives V8's slow walks none of the keys that a server or a plugin chose", async () => {
	const { game, player } = await connected();
	game.addPlugin(`onGMCP("Char.Vitals", function(keys)
		setVar("saved", keys)
		send{ gmcp = "Echo.Keys", data = getVar("saved") }
		send{ msdp = "KEYS", data = keys }
		send("done")
	end)`);
	await game.wait(0);
	player.receive(WILL_GMCP, WILL_MSDP);

	expect(keysWalkedSlowly(() => {
		player.gmcp("Room.Info", { num: 1, name: "A room", exits: NUMBER_KEYS });
		player.gmcp("Char.Vitals", NUMBER_KEYS);
		game.clock.advance(1_000);
	})).toBe(0);
	expect(game.failures).toEqual([]);
	expect(player.commands).toEqual(["done"]);
});
