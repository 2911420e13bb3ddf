import { expect, it } from "vitest";
import { EXAMPLE_PLUGINS } from "@mud-client/scripting/reference/ExamplePlugins";
import { openApp } from "./support/Harness";
import { coloursAt, installPlugins, playWithPlugins, widgetOf } from "./support/Widgets";

const GROUND = "#121214";

const EVERY_SHAPE = `
widget{ id = "all", kind = "canvas", height = 120, onTap = function(tap) send(("%s %d %d"):format(tap.id or "nothing", tap.x, tap.y)) end }:draw({
  { shape = "rect", id = "bar", x = 0, y = 0, w = "50%", h = 20, fill = "red" },
  { shape = "rect", x = 300, y = 0, w = 60, h = 60, radius = 30, fill = "#00ff00" },
  { shape = "circle", id = "ring", x = 30, y = 60, r = 20, fill = "blue", stroke = "yellow", strokeWidth = 6 },
  { shape = "line", x1 = 70, y1 = 40, x2 = 70, y2 = 80, stroke = "cyan", strokeWidth = 4 },
  { shape = "arc", x = 120, y = 60, r = 25, from = 0, to = 90, fill = "magenta" },
  { shape = "path", id = "roof", d = "M160 80 L180 40 L200 80 Z", fill = "white" },
  { shape = "path", d = "not a path", fill = "white" },
  { shape = "text", x = 240, y = 60, size = 40, align = "center", text = "█", fill = "orange" },
  { shape = "rect", x = 0, y = 100, w = 20, h = 20, fill = "white" },
  { shape = "rect", x = 0, y = 100, w = 20, h = 20, fill = "black", opacity = 0.2 },
}, { label = "Every shape" })`;

/** Paints a colour a hundred times for each line that names one. */
const REPAINTER = `
local w = widget{ id = "paint", kind = "canvas", height = 40 }
onLine("^paint (%a+)", function(_, line)
  for step = 1, 100 do w:draw{ { shape = "rect", x = 0, y = 0, w = step .. "%", h = "100%", fill = line.captures[1] } } end
end)`;

async function countPaints(app) {
	await app.page.evaluate(`{
		const { putImageData } = CanvasRenderingContext2D.prototype;
		window.paints = 0;
		CanvasRenderingContext2D.prototype.putImageData = function(...given) { window.paints++; putImageData.apply(this, given); };
	}`);
	return () => app.page.evaluate("window.paints");
}

it("draws every shape, and reports the one that was tapped", async () => {
	const { app, game } = await playWithPlugins([EVERY_SHAPE]);
	const expected = [
		[190, 10, "#ff0000"], [200, 10, GROUND], [330, 30, "#00ff00"], [302, 2, GROUND], [30, 60, "#0000ff"], [50, 60, "#ffff00"], [70, 60, "#00ffff"],
		[130, 50, "#ff00ff"], [130, 70, GROUND], [110, 50, GROUND], [180, 70, "#ffffff"], [162, 45, GROUND],
		[232, 60, "#ffa500"], [248, 60, "#ffa500"], [258, 60, GROUND], [10, 110, "#cccccc"]
	];
	await expect.poll(() => coloursAt(app, "all", expected)).toEqual(expected.map(point => point[2]));

	const picture = app.page.getByRole("img", { name: "Every shape" });
	for (const [index, [x, y]] of [[100, 10], [30, 60], [180, 70], [162, 45]].entries()) {
		await picture.click({ position: { x, y } });
		await expect.poll(() => game.commands().length).toBe(index + 1);
	}
	expect(game.commands()).toEqual(["bar 100 10", "ring 30 60", "roof 180 70", "nothing 162 45"]);
});

it("paints once a frame for a hundred draws, and not at all while collapsed", async () => {
	const { app, game } = await playWithPlugins([REPAINTER]);
	await widgetOf(app, "paint").locator("canvas").waitFor();
	const paints = await countPaints(app);
	game.send("paint red\r\n");
	await expect.poll(() => coloursAt(app, "paint", [[385, 20]])).toEqual(["#ff0000"]);

	// On a slow machine the handler is paused, and so spans a few frames.
	const painted = await paints();
	expect(painted).toBeLessThan(20);

	await app.button("Collapse top dock").click();
	game.send("paint blue\r\n");
	await app.text("paint blue").waitFor();
	expect(await paints()).toBe(painted);
	await app.button("Expand top dock").click();
	await expect.poll(() => coloursAt(app, "paint", [[385, 20]])).toEqual(["#0000ff"]);
});

it("paints a widget that is scrolled out of its dock only when it comes back", async () => {
	const { app, game } = await playWithPlugins(['widget{ id = "tall", kind = "canvas", height = 500 }', REPAINTER]);
	await widgetOf(app, "paint").locator("canvas").waitFor();
	const paints = await countPaints(app);
	game.send("paint red\r\n");
	await app.text("paint red").waitFor();
	expect(await paints()).toBe(0);
	await expect.poll(() => coloursAt(app, "paint", [[385, 20]])).toEqual(["#ff0000"]);
});

it("goes on playing while a costly picture is painted, and then paints the latest", async () => {
	const { app, game } = await playWithPlugins([`
		local w = widget{ id = "paint", kind = "canvas", height = 300 }
		onLine("^paint (%a+) (%d+)", function(_, line)
		  local shapes = {}
		  for n = 1, tonumber(line.captures[2]) do shapes[n] = { shape = "circle", x = 190, y = 150, r = 250, fill = line.captures[1], opacity = n == 1 and 1 or 0.5 } end
		  w:draw(shapes)
		end)`]);
	await widgetOf(app, "paint").locator("canvas").waitFor();
	await app.page.evaluate(`{
		const { putImageData } = CanvasRenderingContext2D.prototype;
		window.linesAtPaint = [];
		CanvasRenderingContext2D.prototype.putImageData = function(...given) { linesAtPaint.push(document.body.textContent); putImageData.apply(this, given); };
	}`);
	game.send("paint red 2000\r\n");
	await app.text("paint red").waitFor();
	game.send("paint green 1\r\n");
	await app.text("paint green").waitFor();
	game.send("paint blue 1\r\n");
	await expect.poll(() => coloursAt(app, "paint", [[190, 50]]), { timeout: 50_000 }).toEqual(["#0000ff"]);
	expect(await app.page.evaluate("linesAtPaint")).toEqual([expect.stringContaining("paint blue"), expect.any(String)]);
});

it("draws more canvases than a page has WebGL contexts, and needs none", async () => {
	const eight = plugin => `for n = 1, 8 do widget{ id = "${plugin}" .. n, kind = "canvas", height = 24 }:draw{ { shape = "circle", x = 9, y = 9, r = 9, fill = "red" } } end`;
	const { app } = await playWithPlugins(["a", "b", "c"].map(eight), { width: 1280, height: 900, chromiumArguments: ["--disable-3d-apis"] });
	for (const id of ["a1", "b4", "c8"]) {
		await expect.poll(() => coloursAt(app, id, [[9, 9]])).toEqual(["#ff0000"]);
	}
});

it("walks in the practice world when the compass is tapped", async () => {
	const app = await openApp({ hasTouch: true });
	await app.seed(library => installPlugins(library, [EXAMPLE_PLUGINS.find(({ name }) => name === "Exit compass").source]));
	await app.connect("Practice world");
	const square = app.page.getByRole("img", { name: "Exits: north, west, east, south" });
	await square.tap({ position: { x: 152, y: 22 } });
	await app.page.getByRole("img", { name: "Exits: north, south", exact: true }).tap({ position: { x: 152, y: 110 } });
	await expect.poll(() => square.count()).toBe(1);
});
