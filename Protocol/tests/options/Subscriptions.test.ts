import { describe, expect, it } from "vitest";
import { OPTION } from "../../src/constants/Telnet";
import { bytes, DO, IAC, sub, TestStream, WILL, WONT } from "../support/TestStream";

const { GMCP, MSDP } = OPTION;
const GMCP_HANDSHAKE = bytes(
	sub(GMCP, 'Core.Hello {"client":"Mud Client","version":"0.2.1"}'),
	sub(GMCP, 'Core.Supports.Set ["Char 1","Char.Vitals 1","Room 1","Room.Info 1","Comm 1","Comm.Channel 1"]')
);
const report = (...names) => sub(MSDP, 1, "REPORT", ...names.flatMap(name => [2, name]));
const MSDP_HANDSHAKE = report("HEALTH", "HEALTH_MAX", "MANA", "MANA_MAX", "MOVEMENT", "MOVEMENT_MAX", "ROOM", "AREA_NAME", "ROOM_EXITS", "ROOM_NAME", "ROOM_VNUM");

describe.each([["gmcp", GMCP, GMCP_HANDSHAKE], ["msdp", MSDP, MSDP_HANDSHAKE]])("the %s handshake", (name, option, handshake) => {
	const offer = bytes(IAC, WILL, option);

	it("follows DO", () => {
		const test = new TestStream();
		expect(test.stream[`${name}Enabled`]).toBe(false);
		expect(test.receive(offer).takeWritten()).toEqual(bytes(IAC, DO, option, handshake));
		expect(test.stream[`${name}Enabled`]).toBe(true);
		expect(test.receive(IAC, WONT, option).stream[`${name}Enabled`]).toBe(false);
	});

	it("follows WILL, for a server that asks backwards", () => {
		expect(new TestStream().receive(IAC, DO, option).takeWritten()).toEqual(bytes(IAC, WILL, option, handshake));
	});

	it("comes again after a hot reboot, once for a hundred offers", () => {
		const test = new TestStream().receive(offer);
		test.takeWritten();
		expect(test.wait(60_000).receive(...Array(100).fill(offer)).takeWritten()).toEqual(handshake);
		expect(test.wait(2000).receive("text").takeWritten()).toHaveLength(0);
	});

	it("waits out the second when the protocol goes off and on", () => {
		const test = new TestStream().receive(offer);
		test.takeWritten();
		expect(test.receive(IAC, WONT, option, offer).takeWritten()).toHaveLength(6);
		expect(test.wait(1000).receive("text").takeWritten()).toEqual(handshake);
	});
});

describe("requests", () => {
	it("asks for each GMCP module once, and again with every handshake", () => {
		const test = new TestStream();
		["Group", "char.vitals", "Core.Ping", "*", "$vitals"].forEach(name => test.stream.requestGmcp(name));
		expect(test.receive(IAC, WILL, GMCP).takeWritten()).toEqual(bytes(IAC, DO, GMCP, GMCP_HANDSHAKE, sub(GMCP, 'Core.Supports.Add ["Group 1"]')));
		["GROUP", "Char.Items.List"].forEach(name => test.stream.requestGmcp(name));
		expect(test.takeWritten()).toEqual(sub(GMCP, 'Core.Supports.Add ["Char.Items 1","Char.Items.List 1"]'));
		expect(test.wait(1000).receive(IAC, WILL, GMCP).takeWritten())
			.toEqual(bytes(GMCP_HANDSHAKE, sub(GMCP, 'Core.Supports.Add ["Group 1","Char.Items 1","Char.Items.List 1"]')));
	});

	it("asks for each MSDP variable once", () => {
		const test = new TestStream().receive(IAC, WILL, MSDP);
		test.takeWritten();
		["LEVEL", "HEALTH", "LEVEL"].forEach(name => test.stream.requestMsdp(name));
		expect(test.takeWritten()).toEqual(report("LEVEL"));
	});
});
