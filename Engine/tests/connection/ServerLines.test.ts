import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { connected, GA } from "../support/TestGame";

describe("unfinished lines", () => {
	it("shows one at once", async () => {
		const { player } = await connected();
		player.receive("Who goes there? ");
		expect(player.screen()).toEqual(["Who goes there? "]);
		expect(player.eventsOf("line").filter(event => event.line.origin === "server")).toEqual([]);
	});

	it("shows a marked prompt and a later bare one", async () => {
		const { game, player } = await connected();
		player.receive("9hp> ", GA);
		await game.wait(1);
		player.receive("Name? ");
		expect(player.screen()).toEqual(["9hp> ", "Name? "]);
	});

	it("joins an escape that a pause split", async () => {
		const { game, player } = await connected();
		player.receive("a\x1b");
		await game.wait(1);
		player.receive("[32mb\n");
		const spans = player.session.output.get().at(-1).content.spans();
		expect(spans.map(span => [span.text, span.fg !== null])).toEqual([["a", false], ["b", true]]);
	});

	it.each([["20hp> ", 0.3], ["Name:", 0.3], ["Really?  ", 0.3], ["[more]", 0.3], ["Press enter", 2]])("offers %j to triggers after %s s", async (text, seconds) => {
		const { game, player } = await connected();
		game.addTrigger({ pattern: "*", body: "seen" });
		player.receive(text);
		await game.wait(seconds - 0.01);
		expect(player.commands).toEqual([]);
		await game.wait(0.01);
		expect(player.commands).toEqual(["seen"]);
		expect(player.screen()).toEqual([text, "seen"]);
	});

	it("is ended by what the player types, with no blank line after", async () => {
		const { player } = await connected();
		player.receive("Name: ");
		player.type("Bob");
		player.receive("\r\nHello.\r\n");
		expect(player.screen()).toEqual(["Name: ", "Bob", "Hello."]);
		expect(player.session.output.get().find(line => line.origin === "server").prompt).toBe(true);
	});

	it("is not cut by a trigger's command while it is only split between packets", async () => {
		const { game, player } = await connected();
		game.addTrigger({ pattern: "^A rat arrives", body: "kill rat" });
		player.receive("A rat arrives.\r\nIt looks hu");
		player.receive("ngry.\r\n");
		expect(player.screen()).toEqual(["A rat arrives.", "kill rat", "It looks hungry."]);
	});

	it("is finished when the connection ends", async () => {
		const { player } = await connected();
		player.receive("Goodbye");
		player.drop();
		expect(player.eventsOf("line").filter(event => event.line.origin === "server").map(event => event.line.content.text())).toEqual(["Goodbye"]);
	});

	it("leaves nothing of a gagged line that came in two parts", async () => {
		const { game, player } = await connected();
		game.addTrigger({ pattern: "^You are hungry", isRegex: true, action: "gag" });
		player.receive("You are hu");
		await game.wait(1);
		player.receive("ngry.\r\n");
		expect(player.screen()).toEqual([]);
	});

	it("decides a gag afresh when a prompt grows", async () => {
		const { game, player } = await connected();
		game.addTrigger({ pattern: "^*hp> $", action: "gag" });
		player.receive("20hp> ");
		await game.wait(1);
		expect(player.screen()).toEqual([]);
		player.receive("A rat bites you.\r\n");
		expect(player.screen()).toEqual(["20hp> A rat bites you."]);
	});

	it("lets a trigger or a handler with a pattern act once, and one without see growth", async () => {
		const { game, player } = await connected();
		game.addTrigger({ pattern: "hp>", action: "chat" });
		game.addPlugin(`onLine("hp>", function(text) print("pattern " .. text) end) onLine(function(text) print("any " .. text) end)`);
		player.receive("20hp>");
		await game.wait(1);
		player.receive(" more>");
		await game.wait(1);
		player.receive("\r\n");
		expect(player.eventsOf("print").map(event => event.text)).toEqual(["pattern 20hp>", "any 20hp>", "any 20hp> more>"]);
		expect(player.session.chat.get()).toHaveLength(1);
	});

	it("keeps what a plugin did to a prompt when the line then ends", async () => {
		const { game, player } = await connected();
		game.addPlugin(`onLine("^a>", function() return { replace = "A>" } end) onLine("^b>", function() return { gag = true } end)`);
		for (const [prompt, rest] of [["a>", "\r\n"], ["b>", "\r\n"], ["b>", " still hidden\r\n"], ["a>", " news\r\n"]]) {
			player.receive(prompt);
			await game.wait(1);
			player.receive(rest);
		}
		expect(player.screen()).toEqual(["A>", "a> news"]);
	});

	it("gives the same final text for any packet boundaries and pauses", async () => {
		const bytes = new TextEncoder().encode("\x1b[1;31mWélcome\x1b[0m\r\n\r\nYou are hungry.\n\rExits: north\r\n20hp> ok\r\0Who? ☃\n");
		const cuts = fc.array(fc.tuple(fc.nat(bytes.length), fc.constantFrom(0, 0.5, 3)), { maxLength: 8 });
		await fc.assert(fc.asyncProperty(cuts, async pauses => {
			const { game, player } = await connected();
			game.addTrigger({ pattern: "^You are hungry", action: "gag" });
			let from = 0;
			for (const [to, seconds] of [...pauses.toSorted((a, b) => a[0] - b[0]), [bytes.length, 0]]) {
				player.receive(bytes.slice(from, to));
				await game.wait(seconds);
				from = to;
			}
			expect(player.screen()).toEqual(["Wélcome", "", "Exits: north", "20hp> ok", "Who? ☃"]);
		}), { seed: 1, numRuns: 150 });
	});
});

describe("the scrollback", () => {
	it("keeps the newest lines, and follows the setting", async () => {
		const { game, player } = await connected();
		player.receive(Array.from({ length: 6000 }, (_, index) => `line ${index}\n`).join(""));
		expect(player.screen()).toHaveLength(5000);
		game.library.saveSettings({ scrollbackLines: 500 });
		player.receive("last\n");
		expect(player.screen()).toHaveLength(500);
		expect(player.screen().slice(-2)).toEqual(["line 5999", "last"]);
	});

	it("says once that an oversized message was dropped, and shows what follows", async () => {
		const { player } = await connected();
		player.receive(Uint8Array.of(255, 250, 201), "x".repeat(1_200_000), Uint8Array.of(255, 240), "after\n");
		expect(player.screen()).toEqual(["after"]);
		expect(player.screen("client").filter(text => text.includes("1 MiB"))).toHaveLength(1);
	});

	it("survives random bytes", async () => {
		const byte = fc.oneof(fc.nat(255), fc.constantFrom(255, 250, 240, 251, 249, 201, 69, 27, 91, 10, 1, 2));
		await fc.assert(fc.asyncProperty(fc.array(fc.array(byte, { maxLength: 200 })), async chunks => {
			const { game, player } = await connected();
			for (const chunk of chunks) {
				player.receive(Uint8Array.from(chunk));
				await game.wait(0.4);
			}
			expect(player.state).toBe("connected");
			expect(player.screen().join("")).not.toMatch(/[\0-\x1f]/);
		}), { seed: 2, numRuns: 60 });
	});
});
