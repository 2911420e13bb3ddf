import { constants, deflateSync } from "node:zlib";
import { expect, it } from "vitest";
import { COMMAND, OPTION } from "@mud-client/protocol/constants/Telnet";
import { commandFrame, textFrame } from "@mud-client/protocol/telnet/Frames";
import { connected } from "../support/TestGame";

const START = [commandFrame(COMMAND.WILL, OPTION.MCCP2), textFrame(OPTION.MCCP2, "")];

it("reads a compressed stream and the plain text after it, before the close", async () => {
	const { player } = await connected();
	player.server.transport.deliver(Buffer.concat([...START, deflateSync("Line\r\n".repeat(3000)), Buffer.from("Goodbye\r\n")]));
	player.drop();
	expect(player.screen()).toEqual([...Array(3000).fill("Line"), "Goodbye"]);
});

it("closes with a message when the stream is corrupt", async () => {
	const { player } = await connected();
	player.receive(...START, deflateSync("Fine\r\n", { finishFlush: constants.Z_SYNC_FLUSH }), "\x07 is no block");
	expect([player.screen(), player.state, player.server.transport.state]).toEqual([["Fine"], "error", "closed"]);
	expect(player.screen("client").at(-1)).toMatch(/compressed data/);
});

it("handles the first line of a packet that inflates hugely before it inflates the rest", async () => {
	const { game, player } = await connected();
	game.addTrigger({ pattern: "First", body: "seen" });
	player.receive(...START, deflateSync(Buffer.concat([Buffer.from("First\r\n"), Buffer.alloc(1_000_000), commandFrame(COMMAND.WILL, OPTION.EOR)])));
	expect(Buffer.from(player.server.bytes.slice(3))).toEqual(Buffer.concat([Buffer.from("seen\r\n"), commandFrame(COMMAND.DO, OPTION.EOR)]));
});
