import { deflateSync } from "node:zlib";
import { expect, it } from "vitest";
import { OPTION } from "@mud-client/protocol/constants/Telnet";
import { GMCP_GAME, MSDP_GAME } from "@mud-client/protocol/tests/support/Games";
import { replay } from "@mud-client/protocol/tests/support/Replay";
import { bytes, IAC, sub, WILL } from "@mud-client/protocol/tests/support/TestStream";
import { ENGINES, HermesProgram } from "./support/HermesProgram";

const EXTREMES = bytes("\x1b[1mx".repeat(20_000), "\n\x1b]", "t".repeat(100_000), "\n🐉\tend\n", sub(201, "Deep ", "[".repeat(20_000), "]".repeat(20_000)));
const COMPRESSED_CHINESE = bytes(
	sub(OPTION.CHARSET, 1, " GBK"), IAC, WILL, OPTION.MCCP2, sub(OPTION.MCCP2), deflateSync(bytes("10%\r\x1b[34;46m", [0xc4, 0xe3, 0xba, 0xc3], "!!SOUND(a)\n")), "plain\n"
);

it.each(ENGINES)("parses a game on %s, with the phone's Buffer, as it does with Node's", async engine => {
	const packets = [...[...GMCP_GAME].map(byte => [byte]), [...MSDP_GAME], [...EXTREMES], ...[...COMPRESSED_CHINESE].map(byte => [byte])];
	const program = await HermesProgram.bundle(new URL("../../Protocol/tests/support/Replay.ts", import.meta.url));
	expect(await program.call(engine, "replay", packets)).toEqual(JSON.parse(JSON.stringify(replay(packets))));
});
