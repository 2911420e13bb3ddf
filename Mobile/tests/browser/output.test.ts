import { describe, expect, test } from "vitest";
import { openApp, startGame } from "./support/Harness";
import { lastVisible, numberedLines, outputOf, restingRows, scrollUp, visibleRows, wheel } from "./support/Output";

/** More than the default scrollback, so that it is full. */
const LINES = 5200;

async function fullScrollback() {
	const game = await startGame(numberedLines(1, LINES));
	const app = await openApp();
	await app.play(game);
	await expect.poll(() => lastVisible(app)).toBe(`line ${LINES}`);
	await restingRows(app);
	return { app, game };
}

describe("the output", () => {
	test("holds still while scrolled up with a full scrollback, and a button leads back", async () => {
		const { app, game } = await fullScrollback();
		const before = await scrollUp(app, 1500);
		game.send(numberedLines(LINES + 1, LINES + 200));
		game.gmcp("Char.Vitals", { hp: 31, maxhp: 77 });
		await app.text("31 / 77").waitFor();
		expect(await restingRows(app)).toEqual(before);

		await app.button("Latest").click();
		await expect.poll(() => lastVisible(app)).toBe(`line ${LINES + 200}`);
		game.send("one more\r\n");
		await expect.poll(() => lastVisible(app)).toBe("one more");
	});

	test("draws all of a picture that is too costly for one frame", async () => {
		const rows = Array.from({ length: 60 }, (_, row) => `|${"#=".repeat(36)}|  ${String(row).padStart(2)}`);
		const game = await startGame(rows.map(row => `${row.replace(/./g, (cell, column) => `\x1b[3${1 + column % 2}m${cell}`)}\r\n`).join(""));
		const app = await openApp();
		await app.play(game);
		await expect.poll(async () => (await visibleRows(app)).map(row => row.text).slice(-60)).toEqual(rows);
		expect(await outputOf(app).locator("span").count()).toBeGreaterThanOrEqual(60 * 77);
	});

	test("follows again once the player scrolls to the end", async () => {
		const { app, game } = await fullScrollback();
		await scrollUp(app, 600);
		await wheel(app, 5000);
		await app.button("Latest").waitFor({ state: "hidden" });
		game.send("one more\r\n");
		await expect.poll(() => lastVisible(app)).toBe("one more");
	});

	test("moves by just as much as it is scrolled, also the second time", async () => {
		const { app, game } = await fullScrollback();
		for (const last of [LINES + 10, LINES + 20]) {
			game.send(numberedLines(last - 9, last));
			await expect.poll(() => lastVisible(app)).toBe(`line ${last}`);
			const [top] = await restingRows(app);
			expect(await scrollUp(app, 100)).toContainEqual({ text: top!.text, top: top!.top + 100 });
			await app.button("Latest").click();
		}
	});

	test("can be scrolled up in the middle of a flood", async () => {
		const { app, game } = await fullScrollback();
		let sent = LINES;
		const flood = setInterval(() => game.send(numberedLines(sent + 1, sent += 10)), 20);
		try {
			await expect.poll(() => lastVisible(app)).not.toBe(`line ${LINES}`);
			const before = await scrollUp(app, 400);
			expect(await restingRows(app)).toEqual(before);
		}
		finally {
			clearInterval(flood);
		}
	});

	test("reaches back to the oldest line that is kept", async () => {
		const { app } = await fullScrollback();
		await expect.poll(async () => {
			await wheel(app, -50_000);
			return (await restingRows(app))[0]?.text;
		}).toBe(`line ${LINES - 4999}`);
	});

	test("keeps following when its size changes", async () => {
		const { app, game } = await fullScrollback();
		for (const [width, height] of [[390, 420], [844, 390], [320, 900]] as const) {
			await app.page.setViewportSize({ width, height });
			game.send(`${"word ".repeat(40)}\r\nat ${width} by ${height}\r\n`);
			await expect.poll(() => lastVisible(app)).toBe(`at ${width} by ${height}`);
		}
		expect(await app.button("Latest").count()).toBe(0);
	});

	test("still follows on return to a last line that is taller than the screen", async () => {
		const game = await startGame(`${numberedLines(1, 100)}${"tall ".repeat(400)}\r\n`);
		const app = await openApp({ width: 320, height: 568 });
		await app.play(game);
		await app.button("Chat").click();
		await app.button("Back").click();
		await restingRows(app);
		game.send("one more\r\n");
		await expect.poll(() => lastVisible(app)).toBe("one more");
	});

	test("copies a selection in the order that it is shown", async () => {
		const { app } = await fullScrollback();
		const rows = (await scrollUp(app, 700)).slice(2, 20);
		const frame = (await outputOf(app).boundingBox())!;
		await app.page.mouse.move(frame.x + 1, rows[0]!.top + 8);
		await app.page.mouse.down();
		await app.page.mouse.move(frame.x + 200, rows.at(-1)!.top + 8, { steps: 4 });
		await app.page.mouse.up();
		await app.page.keyboard.press("ControlOrMeta+c");
		const last = Number(rows.at(-1)!.text.slice(5));
		expect(await app.page.evaluate("navigator.clipboard.readText()")).toBe(numberedLines(last - rows.length + 1, last).replaceAll("\r", "").trim());
	});

	test("shows an unfinished line at once, and markup as text", async () => {
		const game = await startGame("<b>Who</b> goes there? ");
		const app = await openApp();
		await app.play(game);
		await expect.poll(() => lastVisible(app)).toBe("<b>Who</b> goes there? ");
	});

	test("shows the end of very long lines, and what follows them", async () => {
		const rainbow = Array.from({ length: 9000 }, (_, index) => `\x1b[3${index % 7 + 1}mx`).join("");
		const game = await startGame(`${rainbow}\r\n`.repeat(20) + `${"y".repeat(200_000)}END\r\nafter\r\n`);
		const app = await openApp();
		await app.play(game);
		await expect.poll(async () => (await visibleRows(app)).map(row => row.text).join("\n").slice(-10)).toBe("yEND\nafter");
		await app.send("look");
		await expect.poll(() => game.commands()).toEqual(["look"]);
	});
});
