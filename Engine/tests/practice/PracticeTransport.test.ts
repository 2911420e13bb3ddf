import { describe, expect, it } from "vitest";
import { SimulatedClock } from "../../src/clock/SimulatedClock";
import { blocksOf } from "../../src/layout/Blocks";
import { PracticeTransport } from "../../src/practice/PracticeTransport";
import { practise } from "../support/Practice";

const TOUR = "w u d d u e n n w e s s e ne sw s w w e n".split(" ");

describe("the practice world", () => {
	it("starts in colour, with a prompt, vitals and a status, and needs no login", async () => {
		const { session, screen, variable } = await practise();
		const output = session.output.get();
		expect(screen()).toContain("Exits: north, east, south, west.");
		expect(output.find(line => line.content.text() === "Village Square")?.content.spans()[0]?.fg).toMatch(/^#/);
		expect(output.at(-1)?.prompt).toBe(true);
		expect(["hp", "maxhp", "Char.Status.name"].map(variable)).toEqual([72, 100, "Adventurer"]);
	});

	it("has a dozen rooms, which map onto a dozen cells", async () => {
		const { session, type, screen } = await practise();
		await type(...TOUR);
		expect(new Set(session.mapper.map.rooms().map(({ x, y, z }) => `${x},${y},${z}`)).size).toBe(12);
		expect(screen()).not.toContain("You can't go that way.");
	});

	it("has an 80-column banner, a table, and descriptions that flow again", async () => {
		const { session, type, screen } = await practise();
		await type(...TOUR, "score");
		const lines = session.output.get();
		const blocks = blocksOf(lines, { from: 0, to: lines.length }, "auto");
		expect(blocks.filter(block => block.fixed).map(block => [block.lines.length, block.lines[0].text.length])).toEqual([[10, 80], [5, 61]]);
		expect(blocks.filter(block => !block.fixed && block.lines.length > 1)).toHaveLength(TOUR.length + 1);
		expect(screen()).toContain("| 72/100       | 38/50        | 40/80        | 0            |");
	});

	it("has a rat to fight, which comes back", async () => {
		const { game, type, screen, variable } = await practise();
		await type("e", "k rat", "w");
		expect([variable("Char.Status.enemy"), variable("hp")]).toEqual(["rat", 66]);
		expect(screen()).toContain("You are in a fight! Win it, or flee.");
		await game.wait(6);
		await type("kill rat");
		expect([variable("Char.Status.gold"), variable("Char.Status.enemy")]).toEqual([3, ""]);
		await game.wait(20);
		await type("kill rat", "flee");
		expect(screen()).toContain("You turn and run.");
	});

	it("sends a beaten player home, to heal and rest", async () => {
		const { game, type, variable, screen } = await practise();
		await type("n", "n", "w", "kill wolf");
		await game.wait(10);
		expect(screen()).toContain("Everything goes dark. A kind villager drags you home.");
		await type("cast 'heal'", "rest");
		expect([variable("hp"), variable("mana")]).toEqual([50, 28]);
		await game.wait(30);
		expect(["hp", "mana", "moves"].map(variable)).toEqual([100, 50, 80]);
	});

	it("has chat, from the player and from villagers", async () => {
		const { game, session, type } = await practise();
		await type("gossip héllo $t(app:add) {{channel}}");
		await game.wait(5);
		expect(session.chat.get()).toMatchObject([{ channel: "gossip", from: "Adventurer", text: "[gossip] Adventurer: héllo $t(app:add) {{channel}}" }, { from: "Innkeeper" }]);
	});

	it("knows every command that its help lists", async () => {
		const { type, screen } = await practise();
		await type("help");
		const commands = screen().filter(line => /^\w.* {2,}\S/.test(line)).flatMap(line => line.split(/ {2,}| …/)[0]!.split(", "));
		await type(...commands.filter(command => command !== "quit"), "constructor");
		expect(commands.length).toBeGreaterThan(12);
		expect(screen().filter(line => line.startsWith("Nothing happens"))).toHaveLength(1);
	});

	it("closes on quit, and starts again on reconnecting", async () => {
		const { game, session, type, screen } = await practise();
		await type("quit");
		expect([session.status.get().state, screen().includes("Farewell, and come again.")]).toEqual(["disconnected", true]);
		session.connect();
		await game.wait(0);
		expect(session.status.get().state).toBe("connected");
	});

	it("holds its output while paused, and leaves no timer once closed", async () => {
		const clock = new SimulatedClock();
		const transport = new PracticeTransport(clock);
		const chunks: Uint8Array[] = [];
		transport.onData(bytes => chunks.push(bytes));
		transport.pause();
		await transport.connect();
		clock.advance(100);
		expect(chunks).toEqual([]);
		transport.resume();
		clock.advance(0);
		transport.close();
		expect([chunks.length, clock.pendingTasks]).toEqual([1, 0]);
	});
});
