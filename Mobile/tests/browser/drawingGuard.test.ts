import { expect, it } from "vitest";
import { pluginSwitch, tab } from "./support/Plugins";
import { playWithPlugins, widgetOf } from "./support/Widgets";

const SPINNER = `
local w, turn = widget{ id = "spin", kind = "canvas" }, 0
timer(0.1, function() turn = turn + 9 w:draw{ { shape = "arc", x = 50, y = 50, r = 40, from = 0, to = turn % 360 } } end, { repeating = true })`;

const onNextPaint = (app, code) => app.page.evaluate(`void (CanvasRenderingContext2D.prototype.putImageData = () => { ${code} })`);

it("switches a plugin off when the page died while drawing its widget, and not for a reload at that moment", async () => {
	const { app } = await playWithPlugins([`widget{ id = "calm", kind = "text" }:setText("calm")`, SPINNER]);
	await widgetOf(app, "spin").locator("canvas").waitFor();
	await Promise.all([app.page.waitForEvent("load"), onNextPaint(app, "location.reload()")]);
	await app.connect("Cellar");
	await widgetOf(app, "spin").locator("canvas").waitFor();

	const context = app.page.context();
	const devtools = await context.newCDPSession(app.page);
	await Promise.all([app.page.waitForEvent("console", message => message.text() === "hanging"), onNextPaint(app, `console.log("hanging"); for (;;);`)]);
	await Promise.all([app.page.waitForEvent("crash"), void devtools.send("Page.crash").catch(() => undefined)]);
	await app.page.close();
	app.page = await context.newPage();
	await app.page.goto(app.launcher.link);

	await app.text("Plugin 1 was switched off, because the app stopped while drawing one of its widgets.").first().waitFor();
	await tab(app, "Plugins").click();
	expect([await pluginSwitch(app, "Plugin 0").isChecked(), await pluginSwitch(app, "Plugin 1").isChecked()]).toEqual([true, false]);
});
