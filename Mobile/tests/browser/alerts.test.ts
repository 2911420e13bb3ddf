import { expect, test } from "vitest";
import { openApp, startGame } from "./support/Harness";

/** Headless Chromium shows no notifications and never hides a tab. */
const FAKE_BROWSER = `{
	window.notifications = [];
	window.Notification = class {
		static permission = "default";
		static async requestPermission() { this.permission = "granted"; }
		constructor(title, { body }) { Object.assign(this, { title, body }); notifications.push(this); }
		close() { notifications = notifications.filter(other => other !== this); }
	};
	window.setVisibility = value => {
		Object.defineProperty(document, "visibilityState", { value, configurable: true });
		document.dispatchEvent(new Event("visibilitychange"));
	};
}`;

test("a tell marks its tab, is a toast in front, and in a hidden tab is a notification that opens its session", async () => {
	const game = await startGame();
	const app = await openApp();
	const shown = () => app.page.evaluate("notifications.map(({ title, body }) => [title, body])");
	const tab = app.page.getByRole("tab", { name: "First", exact: true });
	await app.page.evaluate(FAKE_BROWSER);
	await app.play(game, "First");
	await app.button("Back").click();
	await app.play(game, "Second");

	game.players[0]!.send("Ann tells you 'one'\r\n");
	await app.text("First: Ann tells you 'one'").waitFor();
	await app.page.getByRole("img", { name: /new alert/i }).waitFor();

	await app.page.evaluate("setVisibility('hidden')");
	game.players[0]!.send("Ann tells you 'two'\r\n");
	await expect.poll(shown).toEqual([["First", "Ann tells you 'two'"]]);
	await app.page.evaluate("notifications[0].onclick(), setVisibility('visible')");
	await expect.poll(() => tab.getAttribute("aria-selected")).toBe("true");
	await expect.poll(shown).toEqual([]);
	await expect.poll(() => app.page.getByRole("img", { name: /new alert/i }).count()).toBe(0);
});
