import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { LAUNCHER_PATHS } from "@mud-client/engine/launcher";
import { describe, expect, onTestFinished, test } from "vitest";
import { openApp, startGame } from "./support/Harness";

describe("the page and its launcher", () => {
	test("a page opened without the secret says what to do", async () => {
		const app = await openApp();
		const stranger = await app.browser.newPage();
		for (const path of ["/", "/?secret=wrong"]) {
			await stranger.goto(new URL(path, app.launcher.link).href);
			await stranger.getByText("Open Mud Client from its link").waitFor();
			expect(await stranger.getByRole("button").count()).toBe(0);
		}
	});

	test("a reload straight after Save loses nothing, time after time", async () => {
		const app = await openApp();
		for (let saved = 1; saved <= 4; saved++) {
			await app.addProfile({ name: `Realm ${saved}`, port: 4000 });
			await app.reload();
			await expect.poll(() => app.text(/^Realm \d$/).count()).toBe(saved);
		}
	});

	test("a second tab says so, and takes over when the first closes", async () => {
		const app = await openApp();
		await app.addProfile({ name: "Discworld", port: 4000 });
		const first = app.page;
		app.page = await first.context().newPage();
		await app.page.goto(app.launcher.link);
		await app.text("Already open in another tab").waitFor();
		await first.close();
		await expect.poll(() => app.text("Discworld").count()).toBe(1);
	});

	test("a session says when the launcher has stopped, and reconnects once its new link is opened", async () => {
		const game = await startGame();
		const app = await openApp();
		await app.play(game);
		await app.launcher.stop();
		await app.text("The mud-client command is not answering").first().waitFor();

		await app.launcher.start();
		await (await app.page.context().newPage()).goto(app.launcher.link);
		await app.status("Test game", "connected").waitFor();
		expect(game.players).toHaveLength(2);
	});

	test("another site's page can't use the bridge, even knowing the secret", async () => {
		const game = await startGame();
		const app = await openApp();
		const site = createServer((_request, response) => response.end("another site")).listen(0, "127.0.0.1");
		onTestFinished(() => void site.close().closeAllConnections());
		await once(site, "listening");

		const link = new URL(app.launcher.link);
		await app.page.goto(`http://127.0.0.1:${(site.address() as AddressInfo).port}`);
		const outcome = await app.page.evaluate(url => new Promise(resolve => {
			Object.assign(new WebSocket(url), { onopen: () => resolve("opened"), onerror: () => resolve("refused") });
		}), `ws://${link.host}${LAUNCHER_PATHS.bridge}${link.search}&host=127.0.0.1&port=${game.port}`);
		expect([outcome, game.players]).toEqual(["refused", []]);
	});

	test("a flood far larger than the bridge's window arrives whole", async () => {
		const game = await startGame(`${"The rain keeps falling on the roof of the old inn.\r\n".repeat(100_000)}The rain stops.\r\n`);
		const app = await openApp();
		await app.play(game);
		await expect.poll(() => app.text("The rain stops.").count(), { timeout: 90_000 }).toBe(1);
	});

	test("the engine's timers don't rest on the page's own, which a hidden tab slows down", async () => {
		const game = await startGame();
		const app = await openApp();
		await app.play(game);
		await app.page.evaluate("window.setTimeout = window.setInterval = window.requestAnimationFrame = () => 0");
		game.drop();
		await expect.poll(() => game.players.length).toBe(2);
	});

	test("the screen is kept awake only while a session is connected", async () => {
		const game = await startGame();
		const app = await openApp();
		await app.page.evaluate("window.locks = 0; navigator.wakeLock.request = async () => (locks++, { release: () => locks-- }); null");
		await app.play(game);
		await expect.poll(() => app.page.evaluate("locks")).toBe(1);
		await app.disconnect();
		await expect.poll(() => app.page.evaluate("locks")).toBe(0);
	});

	test("a whole play-through asks nothing of anyone but the launcher", async () => {
		const game = await startGame("Welcome.\r\n");
		const app = await openApp();
		const { page } = app;
		const requested: string[] = [];
		page.context().on("request", request => requested.push(request.url()));
		page.on("websocket", socket => requested.push(socket.url()));
		await page.addInitScript("window.blocked = []; addEventListener('securitypolicyviolation', event => blocked.push(event.blockedURI))");
		await app.reload();

		for (const tab of ["Automation", "Plugins", "Settings", "Servers"]) {
			await page.getByRole("tab", { name: tab, exact: true }).click();
		}
		await app.addProfile({ name: "Test game", port: game.port, password: "hunter2" });
		await app.connect("Test game");
		game.gmcp("Char.Vitals", { hp: 30, maxhp: 150 });
		game.gmcp("Room.Info", { num: 1, name: "Cellar", area: "Inn", exits: { n: 2 } });
		await app.send("look");
		await app.button("Map").click();
		await expect.poll(() => requested.some(url => url.includes("canvaskit") && url.endsWith(".wasm"))).toBe(true);
		await page.locator("canvas").first().waitFor();

		const hosts = requested.filter(url => !url.startsWith("data:")).map(url => new URL(url.replace(/^blob:/, "")).host);
		expect([...new Set(hosts)]).toEqual([new URL(app.launcher.link).host]);
		expect(await page.evaluate("blocked")).toEqual([]);
	});
});
