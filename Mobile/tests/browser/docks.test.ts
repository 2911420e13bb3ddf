import { expect, it } from "vitest";
import { dragBy, playWithPlugins, widgetOf } from "./support/Widgets";

const LOG = `
local w = widget{ id = "log", kind = "text", title = "Log", dock = "DOCK", height = 100, onResize = function(width, height) send(width .. "x" .. height) end }
onLine("^log (%d+)", function(_, line)
  for n = 1, tonumber(line.captures[1]) do w:setText("\\27[31mentry " .. n, { append = true }) end
end)`;

const sizeOf = async (app, id) => await widgetOf(app, id).boundingBox();

const drag = (app, dock, dx, dy) => dragBy(app, app.page.getByRole("slider", { name: `Resize ${dock} dock` }), dx, dy);

it.each([["top", 0, 80, "height"], ["bottom", 0, -80, "height"], ["side", -30, 0, "width"]])("resizes the %s dock by dragging, and remembers it", async (dock, dx, dy, side) => {
	const { app, game } = await playWithPlugins([LOG.replace("DOCK", dock)]);
	const dragged = (await sizeOf(app, "log"))[side] + Math.abs(dx + dy);
	await drag(app, dock, dx, dy);
	await expect.poll(async () => (await sizeOf(app, "log"))[side]).toBe(dragged);
	const { width, height } = await sizeOf(app, "log");
	await expect.poll(() => game.commands().at(-1)).toBe(`${width}x${height}`);

	await app.button(`Collapse ${dock} dock`).click();
	await widgetOf(app, "log").waitFor({ state: "detached" });
	// Preferences are written within a second.
	await app.page.waitForTimeout(1500);
	await app.reload();
	await app.connect("Cellar");
	await app.button(`Expand ${dock} dock`).click();
	await expect.poll(async () => (await sizeOf(app, "log"))[side]).toBe(dragged);
});

it("resizes by keyboard, and collapses when dragged shut", async () => {
	const { app } = await playWithPlugins([LOG.replace("DOCK", "top")]);
	await app.page.getByRole("slider", { name: "Resize top dock" }).press("ArrowDown");
	await expect.poll(async () => (await sizeOf(app, "log")).height).toBe(132);
	await drag(app, "top", 0, -140);
	await app.button("Expand top dock").click();
	await expect.poll(async () => (await sizeOf(app, "log")).height).toBe(132);
});

it("follows the bottom of a text widget, in colour", async () => {
	const { app, game } = await playWithPlugins([LOG.replace("DOCK", "top")]);
	game.send("log 300\r\n");
	const last = widgetOf(app, "log").getByText("entry 300");
	const overhang = async () => {
		const [line, widget] = [await last.boundingBox(), await sizeOf(app, "log")];
		return Math.abs(line.y + line.height - widget.y - widget.height);
	};
	await expect.poll(overhang).toBeLessThan(12);
	expect(await last.evaluate(element => getComputedStyle(element).color)).toBe("rgb(238, 90, 82)");
});

it("keeps the output readable and the input in reach under 24 widgets at 320 points", async () => {
	const crowd = dock => `for n = 1, 8 do widget{ id = "${dock}" .. n, kind = "text", dock = "${dock}", height = 200 } end`;
	const { app } = await playWithPlugins(["top", "side", "bottom"].map(crowd), { width: 320, height: 568 });
	await widgetOf(app, "side1").waitFor();

	const boxOf = testId => app.page.getByTestId(testId).boundingBox();
	const output = await boxOf("dock-centre");
	expect(output.width).toBeGreaterThanOrEqual(160);
	expect(output.height).toBeGreaterThanOrEqual(120);

	// In what a keyboard leaves, the docks above and below give way to the output.
	await app.page.setViewportSize({ width: 320, height: 310 });
	await expect.poll(async () => (await app.field("Command").boundingBox()).y).toBeLessThan(310 - 44);
	await expect.poll(async () => (await boxOf("dock-centre")).height - Math.min(96, (await boxOf("docks")).height)).toBeGreaterThanOrEqual(0);
});

it("leads to every widget that is out of sight, and opens over the output where there is no room", async () => {
	const { app } = await playWithPlugins([`for n = 1, 4 do widget{ id = "w" .. n, kind = "canvas", height = 150 } end`]);
	const inSight = async id => {
		const [widget, bar] = [await sizeOf(app, id), await app.button("Collapse top dock").boundingBox()];
		return widget.y + widget.height / 2 < bar.y;
	};
	await app.page.getByRole("button", { name: /^\d more$/ }).click();
	await expect.poll(() => inSight("w4")).toBe(true);

	await app.page.setViewportSize({ width: 568, height: 260 });
	const barTop = async () => (await app.button("Collapse top dock").boundingBox()).y;
	const outputTop = async () => (await app.page.getByTestId("dock-centre").boundingBox()).y;
	await app.button("Expand top dock").click();
	await expect.poll(async () => await barTop() - await outputTop()).toBeGreaterThan(0);
	await app.button("Collapse top dock").click();
	await widgetOf(app, "w1").waitFor({ state: "detached" });
});

it("shows a failure's toast below the top dock", async () => {
	const { app, game } = await playWithPlugins([LOG.replace("DOCK", "top"), `onLine("^boom", function() error("x") end)`]);
	const dock = await sizeOf(app, "log");
	game.send("boom\r\n");
	expect((await app.page.getByRole("alert").boundingBox()).y).toBeGreaterThan(dock.y + dock.height);
});
