import { DEFAULT_SETTINGS } from "@mud-client/engine/storage";
import { PNG } from "pngjs";
import { expect, it } from "vitest";
import { DARK_COLOURS } from "@/theme/Colours";
import { openApp, startGame } from "./support/Harness";

const CELL = DEFAULT_SETTINGS.mapGridSize;
const GATE = { num: 1, name: "Gate", area: "Town", exits: { n: 2 } };
const ROAD = { num: 2, name: "Road", area: "Town", exits: { s: 1 } };

async function openMap(rooms, options = {}) {
	const game = await startGame("Welcome\r\n");
	const app = await openApp(options);
	await app.play(game);
	rooms.forEach(room => game.gmcp("Room.Info", room));
	await app.button("Map").click();
	const picture = app.page.getByRole("img", { name: /^Map of/ });

	/** A point of the page, in cells from the middle of the map. */
	async function at(x, y) {
		const box = await picture.boundingBox();
		return [Math.round(box.x + box.width / 2 + x * CELL), Math.round(box.y + box.height / 2 + y * CELL)];
	}

	/** The theme's name for the colour at each point. */
	async function coloursAt(...cells) {
		const { data, width } = PNG.sync.read(await app.page.screenshot());
		const names = ["page", "muted", "accent", "dialog"];
		return Promise.all(cells.map(async cell => {
			const [x, y] = await at(...cell);
			const hex = `#${data.toString("hex", (y * width + x) * 4, (y * width + x) * 4 + 3)}`;
			return names.find(name => DARK_COLOURS[name] === hex) ?? hex;
		}));
	}

	return { app, game, at, coloursAt };
}

it("maps a walk north as two rooms and a vertical line, and walks back south", async () => {
	const { app, game, at, coloursAt } = await openMap([], { hasTouch: true });
	await app.text("Walk somewhere to start mapping").waitFor();
	game.gmcp("Room.Info", GATE);
	game.gmcp("Room.Info", ROAD);
	await expect.poll(() => coloursAt([0, 0.18], [0, 0.4], [0, 0.5], [0, 0.6], [0, 0.82], [0.1, 0.5], [-0.1, 0.5], [0, -0.5]))
		.toEqual(["accent", "muted", "muted", "muted", "dialog", "page", "page", "page"]);

	await app.page.touchscreen.tap(...await at(0, 1));
	await app.text("Exits: north to Road").waitFor();
	await app.button("Go here").click();
	await expect.poll(() => game.commands()).toEqual(["south"]);
	await app.text("Walking to Gate: 1 step left").waitFor();
	game.gmcp("Room.Info", GATE);
	await app.text("You have arrived.").waitFor();
	await expect.poll(() => coloursAt([0, 0.18], [0, -0.82])).toEqual(["accent", "dialog"]);
});

it("shows a walk in Session, where it can be stopped, and says there how one ended", async () => {
	const { app, game } = await openMap([GATE, ROAD]);
	async function walkToGate() {
		await app.button("List rooms").click();
		await app.button("Gate").click();
		await app.button("Go here").click();
		await app.button("Back").click();
		await app.field("Command").waitFor();
	}

	await walkToGate();
	await app.button("Stop").click();
	await app.text("Walking to Gate").waitFor({ state: "hidden" });
	await app.button("Map").click();
	await walkToGate();
	game.gmcp("Room.Info", { num: 3, name: "Ditch", area: "Town", exits: {} });
	await app.text("you arrived somewhere unexpected").waitFor();
});

it("keeps open the details of a room that was touched outside their box", async () => {
	const lane = [4, 3, 2, 1].map(num => ({ num, name: `Lane ${num}`, exits: { s: num + 1, n: num - 1 } }));
	const { app, at, coloursAt } = await openMap(lane, { hasTouch: true });
	await expect.poll(() => coloursAt([0, 3.18])).toEqual(["dialog"]);
	await app.page.touchscreen.tap(...await at(0, 3));
	await app.field("Note").fill("The far end");
	await app.button("Save").click();
	await expect.poll(() => coloursAt([-0.39, 2.72])).toEqual([DARK_COLOURS.warning]);
});

it("pans, zooms and comes back to the player, without WebGL", async () => {
	const { app, at, coloursAt } = await openMap([GATE, ROAD], { chromiumArguments: ["--disable-3d-apis"] });
	const { mouse } = app.page;
	await expect.poll(() => coloursAt([0, 0.18])).toEqual(["accent"]);
	await mouse.move(...await at(0, 0));
	await mouse.down();
	await mouse.move(...await at(1.2, 0), { steps: 20 });
	await mouse.up();
	await expect.poll(() => coloursAt([0, 0.18], [1.1, 0.18])).toEqual(["page", "accent"]);

	await app.button("Show my room").click();
	await expect.poll(() => coloursAt([0, 0.18], [0.5, 0.18])).toEqual(["accent", "page"]);
	await app.button("Zoom in").click();
	await expect.poll(() => coloursAt([0.5, 0.18])).toEqual(["accent"]);
	await mouse.move(...await at(0, 0));
	await mouse.wheel(0, 400);
	await expect.poll(() => coloursAt([0.5, 0.1])).toEqual(["page"]);
	await mouse.click(...await at(0, 0));
	await app.text("You are here").waitFor();
});

it("says when there is no path, refuses a bad weight, and keeps a note across a restart", async () => {
	const { app, game } = await openMap([GATE, { num: 9, name: "Pit", area: "Town", exits: {} }]);
	await app.button("List rooms").click();
	await app.button("Gate").click();
	await app.button("Go here").click();
	await app.text("No known path").waitFor();
	await app.field("Note").fill("Locked at night");
	await app.field("Weight").fill("0");
	await app.button("Save").click();
	await app.text(/whole number from 1/).waitFor();
	await app.field("Weight").fill("5");
	await app.button("Save").click();
	await app.button("Save").waitFor({ state: "hidden" });
	expect(game.commands()).toEqual([]);

	await app.reload();
	await app.connect("Test game");
	await app.button("Map").click();
	await app.button("List rooms").click();
	await app.button("Gate").click();
	expect([await app.field("Note").inputValue(), await app.field("Weight").inputValue()]).toEqual(["Locked at night", "5"]);
});

it("shows other levels and areas, and adds nothing with auto-map off", async () => {
	const tower = { num: 3, name: "Tower", area: "Town", exits: { d: 1 } };
	const { app, game } = await openMap([{ num: 7, name: "Glade", area: "Wood", exits: {} }, GATE, tower], { width: 568, height: 320 });
	await app.text("Town · level 1").waitFor();
	await app.button("Level down").click();
	await app.text("Town · level 0").waitFor();

	await app.button("Map settings").click();
	await app.page.getByRole("switch", { name: "Auto-map" }).click();
	await app.page.getByRole("radio", { name: "Wood" }).click();
	await app.button("Close").click();
	await app.text("Wood · level 0").waitFor();

	game.gmcp("Room.Info", ROAD);
	game.gmcp("Room.Info", GATE);
	await app.button("Show my room").click();
	await app.text("Town · level 0").waitFor();
	expect(await app.page.getByRole("img", { name: /^Map of/ }).getAttribute("aria-label")).toBe("Map of 1 room");
});

it("finds a room, walks to it by an exit's own commands, and shows the game's answer meanwhile", async () => {
	const { app, game } = await openMap([GATE, ROAD]);
	await app.button("List rooms").click();
	await app.button("Road").click();
	await app.button("Exit commands").click();
	await app.field("To go south").fill("open door;south");
	await app.button("Save").click();
	await app.button("Find a room").click();
	await app.field("Name or note").fill("GAT");
	await app.button("Gate").click();
	await app.button("Go here").click();
	await expect.poll(() => game.commands()).toEqual(["open door", "south"]);
	game.send("The door is locked.\r\n");
	await app.text("The door is locked.").waitFor();
});

it("moves and deletes a room, and clears the map after asking", async () => {
	const { app, game, coloursAt } = await openMap([GATE, ROAD]);
	await app.button("List rooms").click();
	await app.button("Gate").click();
	await app.button("Move").click();
	await app.button("Move east").click();
	await app.button("Done").click();
	game.gmcp("Room.Info", GATE);
	game.gmcp("Room.Info", ROAD);
	await expect.poll(() => coloursAt([0, 1.18], [1, 1.18])).toEqual(["page", "dialog"]);

	await app.button("List rooms").click();
	await app.button("Gate").click();
	await app.button("Delete").click();
	await app.text("Delete Gate?").waitFor();
	await app.button("Delete").last().click();
	await app.button("Gate").waitFor({ state: "hidden" });
	await app.button("Map settings").click();
	await app.button("Clear the whole map").click();
	await app.button("Clear").click();
	await app.text("Walk somewhere to start mapping").waitFor();
});

it("offers the text mapper, chat capture and prompt gauges to a game that sends only text", async () => {
	const { app, game } = await openMap([]);
	await app.text("This game has sent no room data").waitFor();
	await app.button("Use the text mapper").click();
	await app.text("Text mapper is on for this server").waitFor();
	game.send("Old Well\r\n   A rope hangs here.\r\n[ Exits: n ]\r\n");
	await app.page.getByRole("img", { name: "Map of 1 room" }).waitFor();

	await app.button("Back").click();
	await app.button("Chat").click();
	await app.button("Use chat capture").click();
	await app.text("Chat capture is on").waitFor();
	game.send("Ann tells you, 'wait'\r\n");
	await app.text("No messages yet").waitFor({ state: "hidden" });

	await app.button("Back").click();
	await app.button("Gauges").click();
	await app.button("Use prompt gauges").click();
	await app.text("Prompt gauges is on").waitFor();
	game.send("<20/35hp 90/100m 7/80mv> ");
	await app.text("This game has sent no vitals").waitFor({ state: "hidden" });
});
