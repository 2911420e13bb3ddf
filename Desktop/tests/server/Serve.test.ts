import { once } from "node:events";
import { LAUNCHER_PATHS } from "@mud-client/engine/launcher";
import { describe, expect, test } from "vitest";
import { WebSocket } from "ws";
import { startGame } from "../../../Mobile/tests/browser/support/Harness";
import { mudClient, PATIENTLY } from "../support/Command";

const LINK_LINE = /^http:\/\/127\.0\.0\.1:\d+\/\?secret=\w{48}$/m;

describe("mud-client, serving", () => {
	test("prints its link on a line of its own, serves the app there, and logs no traffic", async () => {
		const game = await startGame("Welcome.\r\n");
		const run = mudClient("--port", 0, "--no-open");
		await expect.poll(() => run.stdout, PATIENTLY).toMatch(LINK_LINE);
		const printed = run.stdout;
		const link = new URL(LINK_LINE.exec(printed)![0]);
		expect(await (await fetch(link)).text()).toContain("<title>Mud Client</title>");

		const page = new WebSocket(`ws://${link.host}${LAUNCHER_PATHS.bridge}${link.search}&host=127.0.0.1&port=${game.port}`, { origin: link.origin });
		await once(page, "message");
		page.send(Buffer.from("hunter2\r\n"));
		await expect.poll(() => game.commands(), PATIENTLY).toEqual(["hunter2"]);
		page.terminate();
		expect([run.stdout, run.stderr]).toEqual([printed, ""]);
	});

	test("says that its port is taken, and stops", async () => {
		const { port } = await startGame();
		const run = mudClient("--port", port, "--no-open");
		expect(await run.status).toBe(1);
		expect([run.stdout, run.stderr]).toEqual(["", expect.stringMatching(new RegExp(`^Port ${port} is already in use.*\n$`))]);
	});
});
