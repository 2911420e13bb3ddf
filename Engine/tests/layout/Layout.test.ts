import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { layouts, serverLines, YARD } from "./Support";

const of = (...texts: string[]) => layouts(serverLines(texts));

describe("prose", () => {
	it("is joined where the game broke a sentence, and nowhere else", () => {
		expect(of("The Carters' Yard", ...YARD, "[ Exits: n w ]", "A carter is here.")).toBe("wwccww");
	});

	it("is joined at any width from 60 columns", () => {
		const words = "the road winds on between hedges of thorn and hazel while rooks quarrel in the elms above".split(" ");
		fc.assert(fc.property(fc.integer({ min: 60, max: 132 }), fc.nat(words.length), (width, start) => {
			const text = `Here ${Array.from({ length: 70 }, (_, index) => words[(start + index) % words.length]).join(" ")}.`;
			expect(of(...text.match(new RegExp(`\\S.{0,${width - 1}}(?= |$)`, "g"))!)).toMatch(/^wc+$/);
		}), { seed: 1 });
	});

	it("is joined over a hanging indent, and after a padded label", () => {
		expect(of("* You are expected to have read the charter of the town, which hangs on", "  the door of the hall.")).toBe("wc");
		expect(of("Troll   : Trolls are taller than most doors, and are rarely invited to", "dinner twice.")).toBe("wc");
	});

	it.each([
		["whole sentences", "A tall guard leans on his halberd here, watching the road to the north.", "A cat is here."],
		["a log", "Room: Harbour#301 links upward to an unknown room in the area of Harbour", "Room: Harbour#302 links downward to an unknown room in the area of Harbour"],
		["items", "a long sword with a hilt of twisted silver wire and a pommel of green jade", "the battered shield of a knight"],
		["speakers", "ann: has anybody seen the key to the old mill since the weekend or is it", "bob: no"],
		["speech and an event", "[chat] Ann: I went there. It was very good and I think you should go to", "Bob arrives from the north."],
		["speech and an event in lower case", "Ann gossips: has anybody seen the key to the old mill since the weekend", "a rat scurries in."],
		["a quoted message", "Ann tells you 'meet me by the well at dusk and bring the lantern with you'", "a rat scurries in."],
		["a title", "The Long And Winding Road That Leads Between The Hills Of The North", "Heather grows on both sides."],
		["short lines", "You see nothing but", "darkness"]
	])("leaves apart %s", (_, ...texts) => {
		expect(of(...texts)).toBe("ww");
	});

	it("is never joined to a prompt, a command or a plugin's line", () => {
		for (const fields of [{ prompt: true }, { origin: "input" }, { origin: "plugin" }, { origin: "client" }]) {
			const [first, second] = serverLines(YARD);
			expect([layouts([{ ...first, ...fields }, second]), layouts([first, { ...second, ...fields }])]).toEqual(["ww", "ww"]);
		}
	});

	it("takes a capital for a new message when it comes later", () => {
		expect(layouts(serverLines(YARD).map(line => ({ ...line, time: line.id * 1000 })))).toBe("wcw");
	});

	it("goes by the game's text under a plugin's prefix", () => {
		expect(layouts(serverLines(YARD).map(line => ({ ...line, body: line.content, content: StyledText.plain(`12:00    ${line.content.text()}`) })))).toBe("wcc");
	});
});

describe("art", () => {
	it.each([
		["a table whose cells nearly touch", "Moving:                       | Talking:", "NORTH SOUTH EAST WEST UP DOWN | SAY TELL", "-".repeat(40)],
		["a list in columns", "Num          Name Unread", "( 1) Announcement [1000]"],
		["a table with one longer column", "MOVING                    GROUPS", "north south               follow", "exits recall", "sleep wake"],
		["a map's empty rows", "You stand at a crossing of two lanes, under a sign that has lost".padEnd(77), "its arms.".padEnd(77)],
		["box drawing", "┌──────┐", "│ hall │", "└──────┘"],
		["a frame", "*********************************", "* read the rules before you play *"],
		["a banner", "                       T H E   M A R C H E S", "        founded by the guild of carters, and kept up by its friends"],
		["figures", "Strength     : 12/18", "Intelligence : 14/18"],
		["a map beside prose", "You stand at a crossing of two lanes, under a sign that has lost    [.]-[C]", "its arms. The wind has heaped leaves against the post and over the    |   |", "ditch, which runs east to the river and west to the walls of the it [C]-[!]"]
	])("keeps the columns of %s", (_, ...texts) => {
		expect(of(...texts)).toMatch(/^f+$/);
	});

	it.each([
		"You --==::FLATTEN::==-- the goblin with a wooden staff.",
		"The hall is empty.   A cold wind blows through it.",
		"Up   : You see the loft.",
		"      A small white fountain gushes forth here.",
		"Ann says 'wait..........what?!?!'",
		"[ Exits: n e s w ]",
		"<20/20hp 10/10m 9/9mv>",
		"..."
	])("is not found in %s", text => {
		expect(of(text)).toBe("w");
	});

	it("may be nothing but coloured spaces", () => {
		expect(layouts(StyledText.parse("\x1b[44m        \x1b[0m\n\x1b[34m        ").map((content, id) => ({ id, content })))).toBe("fw");
	});

	it("ends where prose resumes", () => {
		expect(of("=".repeat(70), ...YARD)).toBe("fwcc");
	});
});
