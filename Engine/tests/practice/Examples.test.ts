import { describe, expect, it } from "vitest";
import { EXAMPLE_PLUGINS } from "@mud-client/scripting/reference/ExamplePlugins";
import type { Widget } from "@mud-client/scripting/types/Widget";
import { hitTest } from "@mud-client/scripting/widgets/HitTest";
import { start } from "@mud-client/scripting/tests/support/FakeHost";
import { toPlainHtml } from "@mud-client/scripting/html/plain/PlainHtml";
import { practise } from "../support/Practice";
import { TestGame } from "../support/TestGame";

const SOURCES = EXAMPLE_PLUGINS.map(example => example.source);

const withExample = (name: string) => practise(EXAMPLE_PLUGINS.find(example => example.name === name)!.source);

function readOut(widget: Widget) {
	const content = widget.content();
	if (content.kind === "text") {
		return content.lines.map(line => line.content.text()).join("\n");
	}
	return content.kind === "html" ? toPlainHtml(content.html).map(line => line.join("")).join("\n") : content.label;
}

function tapAt(widget: Widget, x: number, y: number) {
	const size = { width: 320, height: widget.height };
	widget.resize(size);
	const content = widget.content();
	widget.tap({ id: content.kind === "canvas" ? hitTest(content.shapes, size, { x, y }, () => false) : null, x, y });
}

describe("the bundled examples", () => {
	it("Vitals bars follow a fight", async () => {
		const { type, widget } = await withExample("Vitals bars");
		await type("e", "kill rat");
		expect(readOut(widget("vitals"))).toBe("Health 66 of 100, Mana 38 of 50, Moves 78 of 80");
	});

	it("the Exit compass walks through open exits only", async () => {
		const { game, widget, screen } = await withExample("Exit compass");
		tapAt(widget("compass"), 40, 20);
		tapAt(widget("compass"), 40, 66);
		await game.wait(0);
		expect(readOut(widget("compass"))).toBe("Exits: up, east, down");
		expect(screen().filter(line => /^(?:Nothing happens|You can't)/.test(line))).toEqual([]);
	});

	it("Tabbed chat filters by channel", async () => {
		const { type, widget } = await withExample("Tabbed chat");
		await type("say one", "gossip two");
		expect(readOut(widget("chat"))).toBe("[say] Adventurer: one\n[gossip] Adventurer: two");
		tapAt(widget("tabs"), 300, 20);
		await type("say three", "gossip four");
		expect(readOut(widget("chat"))).toBe("[gossip] Adventurer: two\n[gossip] Adventurer: four");
	});

	it("Tabbed chat gives each channel a tab, drops the quietest for a seventh, and cuts names between characters", () => {
		const host = start(EXAMPLE_PLUGINS.find(example => example.name === "Tabbed chat")!.source);
		["a", "b", "c", "d", "e", "f", "a", "переговоры"].forEach(channel => host.message("$chat", { channel, text: "hi", ansi: "hi" }));
		expect(host.content("tabs").shapes.flatMap(shape => shape.text ?? [])).toEqual(["all", "a", "c", "d", "e", "f", "перего"]);
	});

	it("the Character sheet shows the character, and its actions work", async () => {
		const { game, widget, screen } = await withExample("Character sheet");
		expect(readOut(widget("sheet"))).toContain("Adventurer Village Square\nHealth  Mana  Moves\n72 / 100  38 / 50  80 / 80");
		widget("sheet").tap({ id: "rest", x: 0, y: 0 });
		await game.wait(0);
		expect(screen()).toContain("You sit down and rest.");
	});

	it("Timestamps mark lines, and leave prompts alone", async () => {
		const { screen } = await withExample("Timestamps");
		expect(screen().slice(-2)).toEqual([expect.stringMatching(/^\d\d:\d\d:\d\d Exits: /), "72hp 38mp 80mv> "]);
	});

	it("the Tick timer counts down, and keeps its command from the game", async () => {
		const { game, type, widget, screen } = await withExample("Tick timer");
		await type("tick 10");
		await game.wait(13);
		expect(readOut(widget("tick"))).toBe("Tick in 7 s");
		await type("tick");
		expect(readOut(widget("tick"))).toBe("Tick in 10 s");
		expect(screen().filter(line => line.startsWith("Nothing happens"))).toEqual([]);
	});

	it("all run together on a game that sends little, or nonsense", async () => {
		const game = new TestGame();
		SOURCES.forEach(source => game.addPlugin(source));
		const player = await game.open();
		player.gmcp("Char.Vitals", { hp: "-5.5", maxhp: 0, maxmana: 1e300, mana: 1e301 });
		player.gmcp("Room.Info", { name: "<b>", exits: "none" });
		["é", "ééééé", "all", "c", "d", "e", "f"].forEach(channel => player.gmcp("Comm.Channel.Text", { channel, text: "%1\n" }));
		player.receive("\r\n100%\r\n");
		await game.wait(61);
		expect(game.failures).toEqual([]);
	});
});
