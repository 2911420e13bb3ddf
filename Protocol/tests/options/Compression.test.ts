import { constants, deflateSync } from "node:zlib";
import { expect, it } from "vitest";
import { INFLATED_BYTES_PER_READ } from "../../src/constants/Limits";
import { OPTION } from "../../src/constants/Telnet";
import { GMCP_GAME } from "../support/Games";
import { bytes, IAC, sub, TestStream, WILL } from "../support/TestStream";

const START = bytes(IAC, WILL, OPTION.MCCP2, sub(OPTION.MCCP2));
const unended = data => deflateSync(data, { finishFlush: constants.Z_SYNC_FLUSH });

it("gives the plain stream's events, split anywhere, through an end and a second start", () => {
	const { events } = new TestStream().receive("Before ", GMCP_GAME, "between\r\nafter\r\n");
	const data = bytes("Before ", START, deflateSync(GMCP_GAME), "between\r\n", sub(OPTION.MCCP2), unended("after\r\n"));
	const bytewise = new TestStream();
	data.forEach((byte, cut) => {
		expect(new TestStream().receive(data.subarray(0, cut)).receive(data.subarray(cut)).events).toEqual(events);
		bytewise.receive(byte);
	});
	expect(bytewise.events).toEqual(events);
});

it.each([5, INFLATED_BYTES_PER_READ, INFLATED_BYTES_PER_READ + 1])("withholds nothing of a prompt of %i bytes", length => {
	// Without the flush's last four bytes, zlib takes all the input before it has given all the output.
	const test = new TestStream().receive(START, unended("x".repeat(length)).subarray(0, -4));
	expect(test.stream.openLine().text()).toHaveLength(length);
});

it("reports a broken stream once, after the text before the break", () => {
	const test = new TestStream().receive(START, unended("Fine\r\n"), "\x07 is no block").receive("More\r\n");
	expect(test.events).toEqual([["line", "Fine"], ["broken"]]);
});

it("inflates only a little of a packet that grows hugely, and leaves the rest to its caller", () => {
	const test = new TestStream().receive(START);
	const packet = deflateSync("1234567\n".repeat(500_000));
	expect(test.stream.receive(packet)).toBeLessThan(100);
	expect(test.lines).toHaveLength(INFLATED_BYTES_PER_READ / 8);
});
