import { describe, expect, test, vi } from "vitest";
import { NodeTransport } from "../../src/server/NodeTransport";
import { startGame } from "../../../Mobile/tests/browser/support/Harness";
import { PATIENTLY } from "../support/Command";

function listen() {
	const transport = new NodeTransport();
	const heard: string[] = [];
	transport.onData(bytes => heard.push(Buffer.from(bytes).toString()));
	transport.onClose(error => heard.push(`closed: ${error?.message ?? "cleanly"}`));
	return { transport, heard };
}

describe("the transport on Node's socket", () => {
	test("gives what arrived during a pause before the close", async () => {
		const game = await startGame(player => player.socket.end("Goodbye."));
		const { transport, heard } = listen();
		transport.pause();
		await transport.connect("127.0.0.1", game.port);
		await expect.poll(() => [game.players.length, game.connected().length], PATIENTLY).toEqual([1, 0]);
		expect(heard).toEqual([]);
		transport.resume();
		await expect.poll(() => heard, PATIENTLY).toEqual(["Goodbye.", "closed: cleanly"]);
	});

	test("reports a reset once", async () => {
		const game = await startGame(player => player.socket.once("data", () => player.socket.resetAndDestroy()));
		const { transport, heard } = listen();
		await transport.connect("127.0.0.1", game.port);
		transport.write(Uint8Array.of(1));
		await expect.poll(() => heard, PATIENTLY).toEqual([expect.stringContaining("ECONNRESET")]);
	});

	test.each(["127.0.0.1", "localhost"])("rejects a refusal by %s, and reports no close for it", async host => {
		const game = await startGame();
		await game.stop();
		const { transport, heard } = listen();
		await expect(transport.connect(host, game.port)).rejects.toThrow("ECONNREFUSED");
		expect(heard).toEqual([]);
	});

	test("can be closed at any time, and is silent from then on", async () => {
		const game = await startGame();
		const early = listen();
		const connecting = early.transport.connect("127.0.0.1", game.port);
		early.transport.close();
		await expect(connecting).rejects.toThrow();

		const late = listen();
		await late.transport.connect("127.0.0.1", game.port);
		late.transport.write(Buffer.from("quit\r\n"));
		late.transport.close();
		late.transport.close();
		late.transport.write(Buffer.from("late\r\n"));
		await vi.waitFor(() => expect([game.commands(), game.connected()]).toEqual([["quit"], []]), PATIENTLY);
		expect([early.heard, late.heard]).toEqual([[], []]);
	});
});
