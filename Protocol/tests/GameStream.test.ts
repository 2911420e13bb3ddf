import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { OPTION } from "../src/constants/Telnet";
import { ENCODINGS } from "../src/types/Encoding";
import { GMCP_GAME, MSDP_GAME } from "./support/Games";
import { bytes, DO, GA, IAC, SB, SE, sub, TestStream, WILL, WONT } from "./support/TestStream";

const SEEDED = { seed: 2027, numRuns: 500 };

function outcome(data, cuts = [], encoding = "utf-8") {
	const test = new TestStream(encoding);
	const edges = [0, ...cuts.toSorted((a, b) => a - b), data.length];
	for (let index = 1; index < edges.length; index++) {
		test.receive(data.subarray(edges[index - 1], edges[index]));
		test.stream.openLine();
	}
	const open = test.stream.openLine();
	return { events: test.events, spans: test.lines.map(line => line.spans()), open: open?.spans(), written: test.takeWritten() };
}

describe("whole sessions", () => {
	it("reads a GMCP game, with text and messages in order", () => {
		const { events, open } = outcome(GMCP_GAME);
		expect(events.map(([type, value]) => `${type} ${value}`)).toEqual([
			"line ", "line Knocking at Saltmarsh...", "prompt Name: ", "echo true", "prompt Secret word: ", "echo false",
			"gmcp char.vitals", "gmcp room.info", "gmcp room.exits", "line The Ferry Café", "line Gulls quarrel outside.", "line ", "gmcp comm.channel"
		]);
		expect(open).toMatchObject([{ text: "<18hp> " }]);
	});

	it("reads an MSDP game that marks no prompts", () => {
		const { events, open } = outcome(MSDP_GAME);
		expect(events.filter(([type]) => type === "line").map(([, text]) => text))
			.toEqual(["One moment.", "Hollow Keep", "Choose a password: ", "Once more: ", "A moth circles the lamp.", ""]);
		expect(events.at(-1)).toEqual(["msdp", { HEALTH: "29" }]);
		expect(open).toMatchObject([{ text: "29H 60V > " }]);
	});

	it.each([["GMCP", GMCP_GAME], ["MSDP", MSDP_GAME]])("gives the same for the %s game split at any byte, or at all of them", (_, data) => {
		const whole = outcome(data);
		const everyByte = [...data.keys()];
		expect(outcome(data, everyByte)).toEqual(whole);
		for (const cut of everyByte) {
			expect(outcome(data, [cut])).toEqual(whole);
		}
	});
});

describe("any input", () => {
	const cuts = fc.array(fc.nat(400), { maxLength: 30 });
	const pieces = fc.constantFrom(
		"a", "word ", "é", "🐉", "\r", "\n", "\0", "\t", "\x07", "\x1b", "[", "]", "1;", "31m", "\x1b[0m", "\x1b[38;5;99m", "\x1b]0;", "\x1b\\", "9".repeat(70),
		"\b", "\x1b[3C", "\x1b[2D", "\x1b[2K", "\x1b[4;9H", "\x1b[1z", "\x1b[4z", "\x1b[6z", "\x1b[7z", "<", ">", "&lt;", "!!SOUND(", ")", "#$#mcp", "\x1b]8;;http://a\x07",
		bytes(IAC, GA), bytes(IAC, WILL, OPTION.ECHO), bytes(IAC, WONT, OPTION.ECHO), bytes(IAC, SB, OPTION.GMCP), bytes(IAC, SE), sub(OPTION.MSDP, 1, "A", 2, "b")
	);
	const noise = fc.array(fc.oneof(fc.nat(255), fc.constantFrom(IAC, SB, SE, WILL, DO, OPTION.GMCP, OPTION.MSDP, 1, 2, 3, 5, 10, 27, 91, 109)), { size: "large" });

	it("gives the same however protocol fragments are split", () => {
		fc.assert(fc.property(fc.array(pieces, { maxLength: 80, size: "max" }), cuts, (parts, at) => {
			expect(outcome(bytes(...parts), at)).toEqual(outcome(bytes(...parts)));
		}), SEEDED);
	});

	it("gives the same however random bytes are split", () => {
		fc.assert(fc.property(noise, cuts, fc.constantFrom(...ENCODINGS), (data, at, encoding) => {
			expect(outcome(Buffer.from(data), at, encoding)).toEqual(outcome(Buffer.from(data), [], encoding));
		}), SEEDED);
	});

	it("makes only clean lines of random bytes, and shows the text after them", () => {
		fc.assert(fc.property(noise, data => {
			const test = new TestStream().receive(data).receive("  ", IAC, SE, "\r\n\r\nstill here\r\n");
			for (const line of test.lines) {
				expect(line.text()).not.toMatch(/[\x00-\x1f\x7f-\x9f]/);
				expect(line.ansi().replace(/\x1b\[[\d;:]*m/g, "")).toBe(line.text());
				expect(line.spans().map(span => span.text).join("")).toBe(line.text());
			}
			expect(test.texts().at(-1)).toBe("still here");
		}), SEEDED);
	});
});

it.each([
	["latin-1", "“It’s” éÿ", "934974927394 20 e9ffff"],
	["cp437", "╔═é", "c9cd82"],
	["windows-1251", "Моя", "cceeffff"],
	["koi8-r", "Мир", "edc9d2"],
	["gbk", "你好", "c4e3bac3"],
	["big5", "功夫", "a55ca4d2"],
	["shift_jis", "表示", "955c8ea6"],
	["euc-kr", "안녕", "bec8b3e7"]
])("reads and writes %s", (encoding, text, hex) => {
	const data = Buffer.from(`${hex.replaceAll(" ", "")}0d0a`, "hex");
	expect(outcome(data, [...data.keys()], encoding).events).toEqual([["line", text]]);
	const test = new TestStream(encoding);
	test.stream.sendLine(text);
	expect(test.takeWritten()).toEqual(data);
});

describe("sending", () => {
	it.each([
		["utf-8", "é", [0xc3, 0xa9, 13, 10]],
		["utf-8", "", [13, 10]],
		["latin-1", "\u010a🐉", [63, 63, 13, 10]],
		["utf-8", "a\r\nb", [97, 32, 98, 13, 10]]
	])("encodes one %s line from %j", (encoding, text, expected) => {
		const test = new TestStream(encoding);
		test.stream.sendLine(text);
		expect([...test.takeWritten()]).toEqual(expected);
	});

	it("sends a keepalive", () => {
		const test = new TestStream();
		test.stream.sendNop();
		expect([...test.takeWritten()]).toEqual([255, 241]);
	});
});
