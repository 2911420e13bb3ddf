import { describe, expect, it } from "vitest";
import { OPTION } from "../../src/constants/Telnet";
import { bytes, DO, DONT, IAC, sub, TestStream, WILL, WONT } from "../support/TestStream";

const { ECHO, EOR, TTYPE, NAWS, CHARSET, MCCP2, MSSP, SGA } = OPTION;
const MXP = 91;

describe("negotiation", () => {
	it("never acknowledges a state already held", () => {
		const test = new TestStream().receive(IAC, WONT, ECHO, IAC, WILL, ECHO, IAC, WILL, ECHO, IAC, WONT, ECHO, IAC, WONT, ECHO, IAC, WONT, ECHO);
		expect(test.takeWritten()).toEqual(bytes(IAC, DO, ECHO, IAC, DONT, ECHO));
		expect(test.events).toEqual([["echo", true], ["echo", false]]);
	});

	it.each([
		[WILL, EOR, DO], [WILL, CHARSET, DO], [DO, TTYPE, WILL], [DO, CHARSET, WILL],
		[WILL, MCCP2, DO], [WILL, MSSP, DO], [WILL, MXP, DONT], [WILL, SGA, DONT], [DO, MCCP2, WONT], [WILL, NAWS, DONT], [DO, ECHO, WONT]
	])("answers %i %i with %i", (verb, option, answer) => {
		const test = new TestStream().receive(IAC, verb, option);
		expect(test.takeWritten()).toEqual(bytes(IAC, answer, option));
		expect(test.events).toEqual([]);
	});
});

it("notes a server's offer of SGA, but not its request", () => {
	const test = new TestStream();
	expect(test.receive(IAC, DO, SGA).stream.offeredSuppressGoAhead).toBe(false);
	expect(test.receive(IAC, WILL, SGA).stream.offeredSuppressGoAhead).toBe(true);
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
		["latin-1", " KOI8-R UTF-8", "\x02UTF-8"],
		["gbk", " UTF-8 GB2312", "\x02GB2312"],
		["utf-8", " EBCDIC-US", "\x03"],
		["utf-8", "", "\x03"]
	])("on %s, answers %j", (encoding, offer, answer) => {
		expect(new TestStream(encoding).receive(sub(CHARSET, 1, offer)).takeWritten()).toEqual(sub(CHARSET, answer));
	});

	it("reads and writes in the encoding that it accepted", () => {
		const test = new TestStream().receive(sub(CHARSET, 1, ";KOI8-R"), 0xc4, 0xc1, "\n");
		test.takeWritten();
		test.stream.sendLine("да");
		expect([test.texts(), test.takeWritten()]).toEqual([["да"], bytes(0xc4, 0xc1, "\r\n")]);
	});
});

describe("MSSP", () => {
	it.each([
		["\x01NAME\x02Keep\x01TLS\x024443", [["securePort", 4443]]],
		["\x01SSL\x020\x02992", [["securePort", 992]]],
		["\x01SSL\x021\x01TLS\x02-1\x0270000\x02yes", []]
	])("reads %j", (status, events) => {
		expect(new TestStream().receive(sub(MSSP, status)).events).toEqual(events);
	});
});

describe("floods", () => {
	const repeated = (count, ...parts) => Buffer.concat(Array(count).fill(bytes(...parts)));

	it("answers a packet's negotiations in one write", () => {
		expect(new TestStream().receive(repeated(1000, IAC, WILL, MXP)).written).toEqual([repeated(1000, IAC, DONT, MXP)]);
	});

	it("reports many changes of echo as a few, which end in the same state", () => {
		const { events } = new TestStream().receive(repeated(1000, IAC, WILL, ECHO, IAC, WONT, ECHO), IAC, WILL, ECHO, "a\n");
		expect(events.length).toBeLessThan(10);
		expect(events.slice(-2)).toEqual([["echo", true], ["line", "a"]]);
	});

	it("stops answering a server that asks without end, until the next second", () => {
		const test = new TestStream().receive(repeated(1000, sub(TTYPE, 1)));
		test.takeWritten();
		expect(test.receive(sub(TTYPE, 1)).takeWritten()).toHaveLength(0);
		expect(test.wait(1000).receive(sub(TTYPE, 1)).takeWritten()).toEqual(sub(TTYPE, 0, "MTTS 269"));
	});
});
