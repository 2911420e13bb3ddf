import { expect, it } from "vitest";
import { practise } from "../support/Practice";
import { sourceOf, withExample } from "./support/WithExample";

it("casts its list in the practice world, and tries a fumbled spell again", async () => {
	const { game, type, screen } = await practise(sourceOf("Spell-up"));
	await type("spellup");
	await game.wait(1);
	expect(screen().filter(line => /^cast|^Spell-up/.test(line))).toEqual(["cast 'armor'", "cast 'bless'", "cast 'bless'", "Spell-up is done."]);
	await type("e", "kill rat");
	expect(screen()).toContain("The rat bites you for 4 damage.");
});

it("waits for each spell, starts only once, and names those that it could not cast", async () => {
	const { game, player } = await withExample("Spell-up", { spells: ["a", "b", "c", "d"], command: "chant %s", worked: ["Done (really)"] });
	player.type("spellup");
	player.type("spellup");
	await game.wait(7);
	expect(player.commands).toEqual(["chant a"]);
	await game.wait(2);
	for (const answer of ["9H > Done (really).", "You need more mana."]) {
		player.receive(`${answer}\r\n`);
		await game.wait(0);
	}
	expect([player.commands, player.screen("plugin")]).toEqual([["chant a", "chant b", "chant c"], ["Spell-up is already casting.", "Not cast: a, c, d. Try again"]]);
});
