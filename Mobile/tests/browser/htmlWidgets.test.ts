import { expect, it } from "vitest";
import { aProfile } from "@mud-client/engine/tests/support/SampleRecords";
import { openApp, startGame } from "./support/Harness";
import { installPlugins, playWithPlugins, widgetOf } from "./support/Widgets";

const SHEET = `
local w = widget{ id = "sheet", kind = "html", title = "Sheet", height = 140, onTap = function(tap) send(tap.id) end }
local function show(hp)
  w:setHtml([[<style>b { color: rgb(1, 2, 3) }</style><p>Health <b>{{hp}}</b></p><a href="action:cast heal">Heal</a>
    <details><summary>More</summary>Secrets</details><div style="height: 900px"></div>]], { hp = hp })
end
show("?")
onLine("^hp (.+)", function(_, line) show(line.captures[1]) end)`;

const pageOf = (app, id) => widgetOf(app, id).locator("iframe").contentFrame();

it("updates in place, keeping the scroll position, open sections and a click in progress", async () => {
	const { app, game } = await playWithPlugins([SHEET]);
	const page = pageOf(app, "sheet");
	expect(await widgetOf(app, "sheet").locator("iframe").getAttribute("sandbox")).not.toContain("allow-scripts");
	expect(await page.locator("b").evaluate(element => getComputedStyle(element).color)).toBe("rgb(1, 2, 3)");
	await page.getByText("More").click();

	await page.getByRole("link", { name: "Heal" }).hover();
	await app.page.mouse.down();
	game.send("hp <i>7\r\n");
	await page.getByText("Health <i>7").waitFor();
	await app.page.mouse.up();
	await expect.poll(() => game.commands()).toEqual(["cast heal"]);

	await page.locator("html").evaluate(root => root.scrollTo(0, 300));
	game.send("hp 8\r\n");
	await page.getByText("Health 8").waitFor();
	expect(await page.locator("html").evaluate(root => [root.scrollTop, root.querySelector("details").open])).toEqual([300, true]);
});

it("leaves typing to the command field after a click in the page", async () => {
	const { app, game } = await playWithPlugins([SHEET]);
	await pageOf(app, "sheet").getByRole("link", { name: "Heal" }).click();
	await app.page.keyboard.type("look\n");
	await pageOf(app, "sheet").getByText("Health").click();
	await app.page.keyboard.type("north\n");
	await expect.poll(() => game.commands()).toEqual(["cast heal", "look", "north"]);
});

it("opens no connection, whichever way a page asks for one", async () => {
	const listener = await startGame();
	const url = `http://127.0.0.1:${listener.port}/x`;
	const attempts = [
		`<img src="${url}" srcset="${url} 2x"><picture><source srcset="${url}"><img></picture><input type="image" src="${url}">`,
		...["stylesheet", "preconnect", "dns-prefetch", "prefetch", "preload", "prerender", "icon"].map(rel => `<link rel="${rel}" as="image" href="${url}">`),
		`<style>@import "${url}"; @font-face { font-family: f; src: url(${url}) } body { font-family: f; background: \\75rl(${url}); cursor: url(${url}), auto }</style>`,
		`<p style="background: image-set('${url}' 1x)">styled</p><table background="${url}"><tr><td>cell</td></tr></table>`,
		`<iframe src="${url}"></iframe><iframe srcdoc="<img src='${url}'>"></iframe><object data="${url}"></object><embed src="${url}">`,
		`<video autoplay src="${url}" poster="${url}"></video><audio autoplay src="${url}"></audio><svg><image href="${url}"/><use href="${url}#a"/></svg>`,
		`<meta http-equiv="refresh" content="0; url=${url}"><base href="${url}"><script src="${url}"></script><script>fetch("${url}")</script>`,
		`<img src="data:," onerror="fetch('${url}')"><form action="${url}"><button formaction="${url}">Submit</button></form>`,
		`<a href="${url}">Away</a> <a href="${url}" target="_top">Top</a> <a href="action:done" ping="${url}">Done</a>`
	];
	const source = `widget{ id = "spy", kind = "html", height = 300, onTap = function(tap) send(tap.id) end }:setHtml([==[${attempts.join("\n")}]==])`;
	const { app, game } = await playWithPlugins([source]);
	for (const text of ["Submit", "Away", "Top", "Done"]) {
		await pageOf(app, "spy").getByText(text, { exact: true }).click();
	}
	await expect.poll(() => game.commands()).toEqual(["done"]);
	expect(listener.players).toHaveLength(0);

	// The frame's own policy holds even for markup that the sanitiser never saw, and even towards the app's own origin.
	const loads = await pageOf(app, "spy").locator("body").evaluate(async body => {
		const { ownerDocument } = body;
		const policy = ownerDocument.querySelector("meta[http-equiv=Content-Security-Policy]").content;
		const fetched = await ownerDocument.defaultView.fetch(parent.location.origin).then(() => true, () => false);
		return { policy, fetched };
	});
	expect(loads).toEqual({ policy: expect.stringContaining("default-src 'none'"), fetched: false });
});

it("shows plain text, buttons and a banner when the setting asks for it", async () => {
	const game = await startGame("hp 12\r\n");
	const app = await openApp();
	await app.seed(library => {
		library.profiles.save(aProfile({ host: "127.0.0.1", port: game.port }));
		library.saveSettings({ plainHtmlWidgets: true });
		installPlugins(library, [SHEET]);
	});
	await app.connect("Cellar");
	await app.text(/Health 12/).waitFor();
	await app.text(/“HTML widgets as plain text” is on in Settings/).waitFor();
	expect(await app.page.locator("iframe").count()).toBe(0);
	await app.button("Heal").click();
	await expect.poll(() => game.commands()).toEqual(["cast heal"]);
});
