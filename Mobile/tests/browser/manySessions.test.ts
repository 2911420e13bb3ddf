import { describe, expect, test } from "vitest";
import type { DrivenApp } from "./support/DrivenApp";
import { openApp, startGame } from "./support/Harness";
import { lastVisible, numberedLines, restingRows, scrollUp } from "./support/Output";

const tab = (app: DrivenApp, name: string) => app.page.getByRole("tab", { name, exact: true });

async function twoSessions() {
	const game = await startGame();
	const app = await openApp();
	await app.play(game, "Keep");
	await app.button("Back").click();
	await app.button("Keep").click();
	await expect.poll(() => app.page.getByLabel("Keep: connected").count()).toBe(2);
	return { app, game, first: game.players[0]!, second: game.players[1]! };
}

/** Every line that is put in the live region from now on. */
async function listenToSpeech(app: DrivenApp) {
	await app.page.evaluate(`{
		window.spoken = [];
		ShadowRoot.prototype.appendChild = function(batch) {
			if (this.host.ariaLive === "polite") queueMicrotask(() => spoken.push(...batch.textContent.split("\\n")));
			return Node.prototype.appendChild.call(this, batch);
		};
	}`);
	return () => app.page.evaluate<string[]>("spoken");
}

describe("many sessions", () => {
	test.each([320, 390])("eight overflow into a dropdown at %i wide, and nothing in the header overlaps", async width => {
		const game = await startGame();
		const app = await openApp({ width, height: 640 });
		const names = Array.from({ length: 8 }, (_, index) => `A long-named world ${index + 1}`);
		for (const name of names) {
			await app.play(game, name);
			await app.button("Back").click();
		}
		await tab(app, "Session").click();
		const more = app.page.getByRole("button", { name: /more sessions/ });
		await more.waitFor();

		const controls = [app.button("Back"), ...await app.page.getByRole("tab").all(), more, app.button("Close session")];
		let edge = 0;
		for (const control of controls) {
			const box = (await control.boundingBox())!;
			expect(box.x).toBeGreaterThanOrEqual(edge - 0.5);
			expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
			edge = box.x + box.width;
		}
		expect(edge).toBeLessThanOrEqual(width);

		await more.click();
		for (const name of names) {
			await expect.poll(() => app.page.getByRole("img", { name: `${name}: connected`, exact: true }).count()).toBe(1);
		}
		await tab(app, names[4]!).click();
		await app.send("five");
		await expect.poll(() => game.players[4]!.commands()).toEqual(["five"]);
	});

	test("each keeps its own draft, history and scroll position", async () => {
		const { app, second } = await twoSessions();
		await app.send("second's command");
		await app.field("Command").fill("half typed");
		second.send(numberedLines(1, 400));
		await expect.poll(() => lastVisible(app)).toBe("line 400");
		const [top] = await scrollUp(app, 2000);

		await tab(app, "Keep").click();
		await app.field("Command").press("ArrowUp");
		expect(await app.field("Command").inputValue()).toBe("");
		second.send(numberedLines(401, 450));

		await tab(app, "Keep (2)").click();
		expect(await app.field("Command").inputValue()).toBe("half typed");
		expect((await restingRows(app))[0]!.text).toBe(top!.text);

		await app.button("Chat").click();
		await app.button("Back").click();
		expect((await restingRows(app))[0]!.text).toBe(top!.text);
	});

	test("a password prompt belongs to its own session", async () => {
		const { app, first, second } = await twoSessions();
		second.hideInput(true);
		await app.field("Password").waitFor();
		await tab(app, "Keep").click();
		await app.send("look");
		await tab(app, "Keep (2)").click();
		await app.field("Password").fill("hunter2");
		await app.page.keyboard.press("Enter");
		await expect.poll(() => [first.commands(), second.commands()]).toEqual([["look"], ["hunter2"]]);
	});

	test("only the visible session is spoken, in order", async () => {
		const { app, first, second } = await twoSessions();
		const spoken = await listenToSpeech(app);
		first.send("said hidden\r\n");
		second.send("said one\r\nsaid two\r\nsaid three\r\n");
		await expect.poll(async () => (await spoken()).filter(text => text.startsWith("said"))).toEqual(["said one", "said two", "said three"]);
		expect(await app.page.getByText("said two").count()).toBe(1);
	});

	test("a line that is costly to lay out is spoken in parts, with nothing lost", async () => {
		const { app, second } = await twoSessions();
		const spoken = await listenToSpeech(app);
		const line = "aאЖ あ ".repeat(150);
		second.send(`${line}\r\nafter\r\n`);
		await expect.poll(async () => (await spoken()).join("")).toContain(`${line}after`);
		expect((await spoken()).filter(part => part.includes("א")).length).toBeGreaterThan(2);
	});

	test("the header shows as many tabs as fit after the window is resized", async () => {
		const { app } = await twoSessions();
		await app.page.setViewportSize({ width: 300, height: 640 });
		await app.button("1 more session").waitFor();
		await app.page.setViewportSize({ width: 844, height: 390 });
		await expect.poll(() => app.page.getByRole("tab").count()).toBe(2);
	});

	test("closing a connected one asks first, and closing the last leads to the servers", async () => {
		const { app, game, first } = await twoSessions();
		await app.button("Close session").click();
		await app.button("Close").click();
		await expect.poll(() => game.connected()).toEqual([first]);
		await app.disconnect();
		await app.button("Close session").click();
		await app.button("Add").waitFor();
	});
});
