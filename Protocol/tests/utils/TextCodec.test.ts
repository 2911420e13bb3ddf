import fc from "fast-check";
import { expect, it } from "vitest";
import { createDecoder } from "../../src/utils/TextCodec";

const BOUNDARY_BYTES = [0x41, 0x80, 0x8f, 0x90, 0x9f, 0xa0, 0xbb, 0xbf, 0xc0, 0xc2, 0xdf, 0xe0, 0xed, 0xef, 0xf0, 0xf4, 0xf5, 0xf8, 0xff];

it("decodes UTF-8 as the standard does, wherever packets split it and however broken it is", () => {
	fc.assert(fc.property(fc.array(fc.array(fc.constantFrom(...BOUNDARY_BYTES), { maxLength: 5 })), pieces => {
		const packets = [...pieces, [0x0a]].map(piece => Uint8Array.from(piece));
		expect(packets.map(createDecoder("utf-8")).join("")).toBe(new TextDecoder("utf-8", { ignoreBOM: true }).decode(Buffer.concat(packets)));
	}), { seed: 1, numRuns: 2000 });
});

it("gives a character as soon as its last byte comes", () => {
	const decode = createDecoder("utf-8");
	expect([...Buffer.from("é北😀")].map(byte => decode(Uint8Array.of(byte)))).toEqual(["", "é", "", "", "北", "", "", "", "😀"]);
});
