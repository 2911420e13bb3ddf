import { expect, it } from "vitest";
import { GA } from "../support/TestGame";
import { withExample } from "./support/WithExample";

const readings = player => player.session.gauges.get().map(({ value, max }) => value === null ? "-" : `${value}/${max}`).join(" ");

it.each([
	["22H 100M 80V (news) > ", "22/22 100/100 80/80"],
	["<20hp 100m 29mv> ", "20/20 100/100 29/29"],
	["<-3/35hp 90/100m 7/80mv 1200xp> ", "-3/35 90/100 7/80"],
	["[20/35hp 5/9mn 1/2mv] ", "20/35 5/9 1/2"],
	["HP:20(35) SP:4(9) EP:6(8) > ", "20/35 4/9 6/8"],
	["Hp: 20/35 Mana: 4/9 Mp: 1/2> ", "20/35 4/9 1/2"],
	["<20hp> ", "20/20 - -"]
])("reads the prompt %j", async (prompt, expected) => {
	const { game, player } = await withExample("Prompt gauges");
	player.receive(prompt, GA);
	await game.wait(0);
	expect(readings(player)).toBe(expected);
});

it("takes the highest value for a maximum until the score gives one, and reads a prompt that a reply follows", async () => {
	const { game, player } = await withExample("Prompt gauges");
	player.receive("30H 10M 5V > Ouch.\r\n12H 10M 5V > Ouch.\r\n");
	await game.wait(0);
	expect(readings(player)).toBe("12/30 10/10 5/5");
	player.receive("You have 12(50) hit, 10(60) mana and 5(70) movement points.\r\n12H 10M 5V > ");
	await game.wait(1);
	expect(readings(player)).toBe("12/50 10/60 5/70");
});

it("keeps a maximum that the game reports", async () => {
	const { game, player } = await withExample("Prompt gauges");
	player.gmcp("Char.Vitals", { maxhp: 90 });
	player.receive("<20hp> ", GA, "<19hp> ", GA);
	await game.wait(0);
	expect(readings(player)).toBe("19/90 - -");
});

it("reads a prompt that the player describes", async () => {
	const { game, player } = await withExample("Prompt gauges", { prompt: "(%h|%H) * 100% {%v}" });
	player.receive("(7|9) dusk 100% {3}", GA);
	await game.wait(0);
	expect(readings(player)).toBe("7/9 - 3/3");
});

it.each(["Ann says, '1H 1M 1V > '", "Ann gossips: 1hp 1m >", "The potion heals 20hp and 10mv.", "Level 3 > level 2"])("is not fooled by %j", async line => {
	const { game, player } = await withExample("Prompt gauges");
	player.receive(`${line}\r\n`);
	await game.wait(0);
	expect(readings(player)).toBe("- - -");
});
