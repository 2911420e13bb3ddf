import { describe, expect, it } from "vitest";
import { connected } from "../support/TestGame";

async function afterAnswering(...prompts) {
	const { game, player } = await connected();
	game.addTrigger({ pattern: "^Huh", action: "chat" });
	for (const prompt of prompts) {
		player.receive(`\r\n${prompt}`);
		player.type("look");
	}
	return { game, player, fired: () => player.session.chat.get().length };
}

describe("a learnt prompt", () => {
	const PROMPTS = ["22H 100M > ", "\x1b[32m21\x1b[0mH  99M > "];

	it("ends its line, so that each of three quick replies starts one", async () => {
		const { game, player, fired } = await afterAnswering(...PROMPTS);
		for (const hp of [20, 9, -1]) {
			player.receive(`Huh!?!\r\n\r\n${hp}H 100M > `);
			await game.wait(0.1);
		}
		expect(fired()).toBe(3);
		expect(player.screen().slice(-4)).toEqual(["9H 100M > ", "Huh!?!", "", "-1H 100M > "]);
	});

	it("is split off however the bytes arrive, and its colour carries on", async () => {
		const text = "5H 6M > 7H 8M > \x1b[31mHuh?\r\n1H 2M > \r\n1H 2M >   Huh, indented\r\n";
		for (let cut = 0; cut < text.length; cut++) {
			const { player, fired } = await afterAnswering(...PROMPTS);
			player.receive(text.slice(0, cut));
			player.receive(text.slice(cut));
			const lines = player.session.output.get().slice(-6);
			expect(lines.map(line => [line.content.text(), line.prompt])).toEqual([
				["5H 6M > ", true], ["7H 8M > ", true], ["Huh?", false], ["1H 2M > ", true], ["1H 2M > ", true], ["  Huh, indented", false]
			]);
			expect(lines[5].content.spans()[0].fg).not.toBeNull();
			expect(fired()).toBe(1);
		}
	});

	it.each([
		["answered once", ["22H 100M > "], "22H 100M > Huh?"],
		["without a number", ["> ", "> ", "> "], "> Huh?"],
		["that is the start of a sentence", ["You have 12 ", "You have 13 "], "You have 14 Huh?"],
		["inside a line", PROMPTS, "Eve says, '22H 100M > Huh?'"]
	])("is not one %s", async (_name, prompts, line) => {
		const { player, fired } = await afterAnswering(...prompts);
		player.receive(`${line}\r\n`);
		expect([player.screen().at(-1), fired()]).toEqual([line, 0]);
	});
});
