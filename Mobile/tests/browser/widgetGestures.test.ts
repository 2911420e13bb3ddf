import { expect, it } from "vitest";
import { dragBy, playWithPlugins, widgetOf } from "./support/Widgets";

const PADS = `
local function pad(kind)
  local function report(name) return function(tap, way) send(kind .. " " .. name .. " " .. (way or tap.id or "-")) end end
  return widget{ id = kind, kind = kind, height = 100, onTap = report("tap"), onHold = report("hold"), onSwipe = report("swipe") }
end
pad("canvas"):draw{ { shape = "rect", id = "go", w = "100%", h = "100%" } }
pad("text"):setText("words")
pad("html"):setHtml('<a href="action:go" style="display: block; height: 80px">Go</a>')`;

it("tells taps, holds and swipes apart on each kind of widget", async () => {
	const { app, game } = await playWithPlugins([PADS]);
	await widgetOf(app, "canvas").locator("canvas").waitFor();
	await widgetOf(app, "html").locator("iframe").contentFrame().getByText("Go").waitFor();
	const expected = [];
	for (const [kind, id] of [["canvas", "go"], ["text", "-"], ["html", "go"]]) {
		await widgetOf(app, kind).hover();
		await app.page.mouse.down();
		await expect.poll(() => game.commands().at(-1)).toBe(`${kind} hold ${id}`);
		await app.page.mouse.up();
		await dragBy(app, widgetOf(app, kind), -80, 0);
		await widgetOf(app, kind).click();
		expected.push(`${kind} hold ${id}`, `${kind} swipe left`, `${kind} tap ${id}`);
		await expect.poll(() => game.commands()).toEqual(expected);
	}
});

it("keeps an overlay over the output wherever it is dragged, and folds it away", async () => {
	const { app } = await playWithPlugins([`widget{ id = "mini", kind = "text", title = "Mini", dock = "overlay", width = 120, height = 80 }:setText("here")`]);
	await widgetOf(app, "mini").getByText("here").waitFor();
	expect(await widgetOf(app, "mini").boundingBox()).toMatchObject({ width: 120, height: 80 });
	await dragBy(app, app.page.getByLabel("Move Mini"), -290, 740);
	const output = await app.page.getByTestId("dock-centre").boundingBox();
	await expect.poll(() => widgetOf(app, "mini").boundingBox()).toMatchObject({ x: 5, y: output.y + output.height - 85 });
	await app.button("Fold Mini away").click();
	await widgetOf(app, "mini").waitFor({ state: "detached" });
	await app.button("Unfold Mini").click();
	await widgetOf(app, "mini").getByText("here").waitFor();
});
