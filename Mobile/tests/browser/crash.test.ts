import { PRACTICE_PROFILE } from "@mud-client/engine/client";
import { describe, expect, test } from "vitest";
import type { DrivenApp } from "./support/DrivenApp";
import { openApp, startGame } from "./support/Harness";

const APOLOGY = "Sorry, something went wrong";

async function copiedDetails(app: DrivenApp) {
	await app.button("Copy error details").click();
	await app.text("Copied to the clipboard.").waitFor();
	return app.page.evaluate(() => navigator.clipboard.readText());
}

async function crash(app: DrivenApp, script: string) {
	await app.page.addScriptTag({ content: script });
	await app.text(APOLOGY).waitFor();
	expect(app.pageErrors.splice(0)).toHaveLength(1);
}

describe("the crash screen", () => {
	test("follows an uncaught error, after saving, and Restart brings everything back", async () => {
		const game = await startGame("Welcome.\r\n");
		const app = await openApp();
		await app.play(game);

		// A variable waits for the next batch, so it is still unsaved when the key that set it crashes the app.
		await app.page.addScriptTag({ content: "addEventListener('keyup', () => { throw new Error('forced') }, { once: true, capture: true })" });
		await app.send("#set target rat");
		await app.text(APOLOGY).waitFor();
		expect(app.pageErrors.splice(0)).toHaveLength(1);
		await expect.poll(() => game.connected()).toEqual([]);

		await Promise.all([app.page.waitForEvent("load"), app.button("Restart").click()]);
		await app.connect("Test game");
		await app.send("kill ${target}");
		await expect.poll(() => game.commands()).toEqual(["kill rat"]);
	});

	test("follows an unhandled rejection, whose message is copied while no game has been reached", async () => {
		const app = await openApp();
		await crash(app, "Promise.reject(new TypeError('forced rejection'))");
		expect(await copiedDetails(app)).toMatch(/^Mud Client \S+ \(web\)\nTypeError: forced rejection\n\s+at /);
	});

	test("follows a render error", async () => {
		const app = await openApp();

		// A server's card writes the date of its last connection.
		await app.page.addInitScript("Date.prototype.toDateString = () => { throw new Error('forced render') }");
		await app.seed(library => library.profiles.save({ ...PRACTICE_PROFILE, id: "played", lastConnectedAt: 1 }));
		await app.text(APOLOGY).waitFor();
		expect(await copiedDetails(app)).toContain("forced render");
	});

	test("does not follow fonts that never arrive", async () => {
		const app = await openApp();
		await app.page.clock.install();
		await app.page.route("**/*.ttf", route => route.abort());
		await app.reload();
		await app.page.clock.runFor(60_000);
		await app.addProfile({ name: "Discworld", port: 4000 });
		expect(await app.text(APOLOGY).count()).toBe(0);
	});

	test("copies no password, game text or link, even from an error that holds them", async () => {
		const game = await startGame(player => player.prompt("The vault code is zebra. Name:"));
		const app = await openApp();
		await app.addProfile({ name: "Vault", port: game.port, characterName: "Wren", password: "hunter2" });
		await app.connect("Vault");
		await expect.poll(() => game.commands()).toEqual(["Wren"]);
		game.prompt("Password:");
		await expect.poll(() => game.commands()).toEqual(["Wren", "hunter2"]);

		await crash(app, "setTimeout(function misread() { throw new SyntaxError('hunter2 in ' + location.href + '\\n    at zebra (vault:1:1)') })");
		const details = await copiedDetails(app);
		expect(details).toMatch(/SyntaxError.*\n\s+at misread/);
		expect(details).not.toMatch(/hunter2|zebra|secret=/);
	});
});
