import { once } from "node:events";
import { setTimeout as pause } from "node:timers/promises";
import { BRIDGE_WINDOW_BYTES, LAUNCHER_PATHS } from "@mud-client/engine/launcher";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { WebSocket, type ClientOptions } from "ws";
import { startGame } from "../../../Mobile/tests/browser/support/Harness";
import { PATIENTLY } from "../support/Command";
import { launch } from "./Support";

function dial(url: URL, options: ClientOptions) {
	const socket = new WebSocket(url, options);
	const page = { socket, notices: [] as unknown[], chunks: [] as Buffer[], byteCount: 0 };
	socket.on("message", (message: Buffer, isBinary) => {
		if (isBinary) {
			page.chunks.push(message);
			page.byteCount += message.length;
		}
		else {
			page.notices.push(JSON.parse(message.toString()));
		}
	});
	onTestFinished(() => socket.terminate());
	return page;
}

async function bridgeTo(port: number) {
	const { link, url } = await launch();
	const page = dial(url(LAUNCHER_PATHS.bridge, { host: "127.0.0.1", port }), { origin: link.origin });
	await vi.waitFor(() => expect(page.notices).not.toEqual([]), PATIENTLY);
	return page;
}

describe("the bridge", () => {
	test("carries bytes both ways, and the game's last words before its close", async () => {
		const bytes = Buffer.from(Array.from({ length: 256 }, (_, value) => value));
		const game = await startGame(player => player.socket.once("data", received => player.socket.end(received)));
		const page = await bridgeTo(game.port);
		page.socket.send(bytes);
		await expect.poll(() => page.notices, PATIENTLY).toEqual([{ type: "open" }, { type: "closed", error: null }]);
		expect(Buffer.concat(page.chunks)).toEqual(bytes);
	});

	test("passes on why a game can't be reached", async () => {
		const game = await startGame();
		await game.stop();
		expect((await bridgeTo(game.port)).notices).toEqual([{ type: "closed", error: expect.stringContaining("ECONNREFUSED") }]);
		expect((await bridgeTo(70_000)).notices).toEqual([{ type: "closed", error: expect.stringContaining("Port") }]);
	});

	test("hangs up on the game when the page goes away", async () => {
		const game = await startGame();
		const page = await bridgeTo(game.port);
		page.socket.terminate();
		await expect.poll(() => [game.players.length, game.connected().length], PATIENTLY).toEqual([1, 0]);
	});

	test("holds a flood back until the page has taken what it was sent", async () => {
		const floodBytes = 32 * 1024 * 1024;
		const game = await startGame(Buffer.alloc(floodBytes, "x"));
		const page = await bridgeTo(game.port);
		await expect.poll(() => page.byteCount, PATIENTLY).toBeGreaterThanOrEqual(BRIDGE_WINDOW_BYTES);
		await pause(300);
		expect(page.byteCount).toBeLessThan(2 * BRIDGE_WINDOW_BYTES);

		page.socket.send(String(page.byteCount));
		page.socket.on("message", (message: Buffer) => page.socket.send(String(message.length)));
		await expect.poll(() => page.byteCount, PATIENTLY).toBe(floodBytes);
	});

	test("gives up on a game that reads nothing, before memory fills", async () => {
		const game = await startGame(player => player.socket.pause());
		const page = await bridgeTo(game.port);
		const megabyte = Buffer.alloc(1024 * 1024);
		for (let sent = 0; sent < 64; sent++) {
			page.socket.send(megabyte);
		}
		await expect.poll(() => page.notices.at(-1), PATIENTLY).toEqual({ type: "closed", error: "ENOBUFS" });
	});

	test.each<[string, (link: URL) => ClientOptions, string?]>([
		["another site's page", () => ({ origin: "https://elsewhere.test" })],
		["a page on another port of this machine", link => ({ origin: `http://127.0.0.1:${Number(link.port) + 1}` })],
		["a sandboxed frame", () => ({ origin: "null" })],
		["a client that names no origin", () => ({})],
		["a site that points its own name at this machine", link => ({ origin: link.origin, headers: { Host: `elsewhere.test:${link.port}` } })],
		["a page without the secret", link => ({ origin: link.origin }), ""],
		["a page with a wrong secret", link => ({ origin: link.origin }), "0".repeat(48)]
	])("refuses %s before the upgrade", async (_who, optionsFor, secret) => {
		const game = await startGame();
		const { link, url } = await launch();
		const target = url(LAUNCHER_PATHS.bridge, { host: "127.0.0.1", port: game.port, ...secret === undefined ? {} : { secret } });
		const [error] = await once(dial(target, optionsFor(link)).socket, "error");
		expect(error.message).toContain("403");
		expect(game.players).toEqual([]);
	});
});
