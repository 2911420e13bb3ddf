import { describe, expect, it } from "vitest";
import { OPTION } from "../../src/constants/Telnet";
import { bytes, DO, DONT, IAC, sub, TestStream, WILL, WONT } from "../support/TestStream";

const { ECHO, EOR, TTYPE, NAWS, CHARSET } = OPTION;
const MCCP = 86;

describe("negotiation", () => {
	it("never acknowledges a state already held", () => {
		const test = new TestStream().receive(IAC, WONT, ECHO, IAC, WILL, ECHO, IAC, WILL, ECHO, IAC, WONT, ECHO, IAC, WONT, ECHO, IAC, WONT, ECHO);
		expect(test.takeWritten()).toEqual(bytes(IAC, DO, ECHO, IAC, DONT, ECHO));
		expect(test.events).toEqual([["echo", true], ["echo", false]]);
	});

	it.each([
		[WILL, EOR, DO], [WILL, CHARSET, DO], [DO, TTYPE, WILL], [DO, CHARSET, WILL],
		[WILL, MCCP, DONT], [DO, MCCP, WONT], [WILL, NAWS, DONT], [DO, ECHO, WONT]
	])("answers %i %i with %i", (verb, option, answer) => {
		const test = new TestStream().receive(IAC, verb, option);
		expect(test.takeWritten()).toEqual(bytes(IAC, answer, option));
		expect(test.events).toEqual([]);
	});
});

describe("TTYPE", () => {
	it.each([["utf-8", "MTTS 269"], ["latin-1", "MTTS 265"]])("cycles through MTTS on %s, and starts again when renegotiated", (encoding, abilities) => {
		const test = new TestStream(encoding).receive(IAC, DO, TTYPE);
		const ask = () => {
			test.takeWritten();
			return test.receive(sub(TTYPE, 1)).takeWritten();
		};
		expect([ask(), ask(), ask(), ask()]).toEqual(["MUD-CLIENT", "XTERM-256COLOR", abilities, abilities].map(name => sub(TTYPE, 0, name)));
		test.receive(IAC, DONT, TTYPE, IAC, DO, TTYPE);
		expect(ask()).toEqual(sub(TTYPE, 0, "MUD-CLIENT"));
	});
});

describe("NAWS", () => {
	it("sends the size once asked, and again on each change, with 255 doubled", () => {
		const test = new TestStream();
		test.stream.resize(44, 30);
		expect(test.receive(IAC, DO, NAWS).takeWritten()).toEqual(bytes(IAC, WILL, NAWS, sub(NAWS, 0, 44, 0, 30)));
		test.stream.resize(44.6, 30);
		test.stream.resize(255, 300);
		test.stream.resize(NaN, -1);
		expect(test.takeWritten()).toEqual(bytes(sub(NAWS, 0, IAC, IAC, 1, 44), sub(NAWS, 0, 1, 0, 1)));
	});
});

describe("CHARSET", () => {
	it.each([
		["utf-8", ";ISO-8859-1;utf-8", "\x02utf-8"],
		["latin-1", " UTF-8 ISO-8859-1", "\x02ISO-8859-1"],
		["utf-8", "[TTABLE]\x01;UTF-8", "\x02UTF-8"],
		["latin-1", " UTF-8", "\x03"],
		["utf-8", "", "\x03"]
	])("on %s, answers %j", (encoding, offer, answer) => {
		expect(new TestStream(encoding).receive(sub(CHARSET, 1, offer)).takeWritten()).toEqual(sub(CHARSET, answer));
	});
});
