import { describe, expect, it } from "vitest";
import { MAX_SUBNEGOTIATION_BYTES } from "../../src/constants/Limits";
import { COMMAND, OPTION } from "../../src/constants/Telnet";
import { GA, IAC, SB, SE, sub, TestStream } from "../support/TestStream";

const { GMCP, MSDP } = OPTION;

describe("subnegotiations", () => {
	it("leaves a line whole around commands and frames", () => {
		expect(new TestStream().receive("a", IAC, COMMAND.NOP, "b", sub(99, "junk"), "c", IAC, SB, IAC, SE, "d\n").events).toEqual([["line", "abcd"]]);
	});

	it("reads byte 255 in a payload, doubled or not", () => {
		expect(new TestStream("latin-1").receive(sub(MSDP, 1, "A", 2, IAC, IAC, "x", IAC, "y")).events).toEqual([["msdp", { A: "ÿxÿy" }]]);
	});

	it("takes one of exactly the limit", () => {
		const body = "x".repeat(MAX_SUBNEGOTIATION_BYTES - 2);
		expect(new TestStream().receive(sub(GMCP, "A ", body)).events).toEqual([["gmcp", "A", body]]);
	});

	it("drops a larger one whole, with one notice", () => {
		const test = new TestStream().receive(IAC, SB, GMCP, "A ");
		for (let packet = 0; packet < 100; packet++) {
			test.wait(500).receive("spill\r\n".repeat(5000));
		}
		expect(test.receive(IAC, SE, "after\n", sub(GMCP, "B")).events).toEqual([["oversized"], ["line", "after"], ["gmcp", "B", undefined]]);
	});
});

describe("a subnegotiation with no end mark", () => {
	const unterminated = () => new TestStream().receive(IAC, SB, GMCP, 'Char.Vitals {"hp":1\r\nA rat bites.\r\n');

	it("gives back the text that it swallowed at the next command", () => {
		expect(unterminated().receive("> ", IAC, GA).events).toEqual([["line", "A rat bites."], ["prompt", "> "]]);
	});

	it("gives it back after some seconds, on a server that sends no commands", () => {
		const test = unterminated();
		for (let second = 0; second < 6; second++) {
			test.wait(1000).receive("Tick.\r\n");
		}
		expect(test.texts()).toEqual(["A rat bites.", ...Array(6).fill("Tick.")]);
	});

	it("is not confused with one that was only held up", () => {
		expect(new TestStream().receive(IAC, SB, GMCP, "A [1,\n").wait(300_000).receive("2]", IAC, SE).events).toEqual([["gmcp", "A", [1, 2]]]);
	});
});
