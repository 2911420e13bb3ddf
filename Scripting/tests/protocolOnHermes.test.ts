import { expect, it } from "vitest";
import { GMCP_GAME, MSDP_GAME } from "@mud-client/protocol/tests/support/Games";
import { replay } from "@mud-client/protocol/tests/support/Replay";
import { bytes, sub } from "@mud-client/protocol/tests/support/TestStream";
import { ENGINES, HermesProgram } from "./support/HermesProgram";

const EXTREMES = bytes("\x1b[1mx".repeat(20_000), "\n\x1b]", "t".repeat(100_000), "\n🐉\tend\n", sub(201, "Deep ", "[".repeat(20_000), "]".repeat(20_000)));

it.each(ENGINES)("parses a game on %s, with the phone's Buffer, as it does with Node's", async engine => {
	const packets = [...[...GMCP_GAME].map(byte => [byte]), [...MSDP_GAME], [...EXTREMES]];
	const program = await HermesProgram.bundle(new URL("../../Protocol/tests/support/Replay.ts", import.meta.url));
	expect(await program.call(engine, "replay", packets)).toEqual(JSON.parse(JSON.stringify(replay(packets))));
});
