import fc from "fast-check";
import { expect, it } from "vitest";
import { OPTION } from "../../src/constants/Telnet";
import { ARRAY_CLOSE, ARRAY_OPEN, TABLE_CLOSE, TABLE_OPEN, VAL, VAR } from "../../src/msdp/Markers";
import { msdpFrame } from "../../src/msdp/MsdpEncoder";
import { sub, TestStream } from "../support/TestStream";

const read = (...payload) => new TestStream().receive(sub(OPTION.MSDP, ...payload)).events[0][1];

it("reads many variables in a frame", () => {
	expect(read(VAR, "A", VAL, "1", VAR, "B", VAL, "x y", VAR, "C", VAL, "3")).toEqual({ A: "1", B: "x y", C: "3" });
});

it("makes an array of several VALs, and empty text of none", () => {
	expect(read(VAR, "A", VAL, "1", VAL, "2", VAR, "B", VAR, "C", VAL)).toEqual({ A: ["1", "2"], B: "", C: "" });
});

it("skips stray markers, and closes what the frame leaves open", () => {
	expect(read(VAL, "x", TABLE_CLOSE, VAR, "A", VAL, TABLE_OPEN, VAR, "B", VAL, ARRAY_OPEN, VAL, "1")).toEqual({ A: { B: ["1"] } });
});

it("keeps __proto__ as an ordinary key", () => {
	expect(Object.entries(read(VAR, "T", VAL, TABLE_OPEN, VAR, "__proto__", VAL, "x", TABLE_CLOSE).T)).toEqual([["__proto__", "x"]]);
});

it("empties what nests too deep, and reads on", () => {
	const variables = read(VAR, "A", (VAL + ARRAY_OPEN).repeat(200_000), ARRAY_CLOSE.repeat(200_000), VAR, "B", VAL, "2");
	expect(JSON.stringify(variables)).toMatch(/^\{"A":\[{1,30}""\]{1,30},"B":"2"\}$/);
});

it("reads back any nested value that it writes", () => {
	const { value } = fc.letrec(tie => ({
		value: fc.oneof({ maxDepth: 4 }, fc.string(), fc.array(tie("value"), { maxLength: 4 }), fc.dictionary(fc.string(), tie("value"), { maxKeys: 4 }))
	}));
	fc.assert(fc.property(value, sent => {
		expect(JSON.stringify(new TestStream().receive(msdpFrame({ V: sent })).events[0][1].V)).toBe(JSON.stringify(sent));
	}), { seed: 11, numRuns: 200 });
});

it("sends a command's list as VALs, and lets no text act as a marker", () => {
	const test = new TestStream();
	test.stream.sendMsdp("SEND", ["A", 2, true, `B${VAR}RESET`]);
	expect(test.takeWritten()).toEqual(sub(OPTION.MSDP, VAR, "SEND", VAL, "A", VAL, "2", VAL, "1", VAL, "BRESET"));
});
