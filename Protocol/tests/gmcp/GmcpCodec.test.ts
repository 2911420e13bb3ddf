import { expect, it } from "vitest";
import { OPTION } from "../../src/constants/Telnet";
import { sub, TestStream } from "../support/TestStream";

const frame = text => sub(OPTION.GMCP, text);

it.each([
	['char.VITALS {"hp":3}', "char.VITALS", { hp: 3 }],
	['Char.Vitals{"hp":3}', "Char.Vitals", { hp: 3 }],
	["Room.Players\n[]\n", "Room.Players", []],
	["Core.Ping", "Core.Ping", undefined],
	["Core.Goodbye null", "Core.Goodbye", null],
	['MSDP {"HEALTH":"20}', "MSDP", '{"HEALTH":"20}']
])("reads %j, and the message after it", (text, name, data) => {
	expect(new TestStream().receive(frame(text), frame("Next 1")).events).toEqual([["gmcp", name, data], ["gmcp", "Next", 1]]);
});

it("ignores a message with no name", () => {
	expect(new TestStream().receive(frame(""), frame(" {}")).events).toEqual([]);
});

it("leaves a body that nests too deep as text", () => {
	const body = "[".repeat(200_000) + "]".repeat(200_000);
	expect(new TestStream().receive(frame(`Deep ${body}`)).events).toEqual([["gmcp", "Deep", body]]);
});

it("is UTF-8 both ways on a Latin-1 connection", () => {
	const test = new TestStream("latin-1").receive(frame('Say "é"'));
	test.stream.sendGmcp("Say", '"é"');
	test.stream.sendGmcp("Core.Ping", null);
	expect(test.events).toEqual([["gmcp", "Say", "é"]]);
	expect(test.written).toEqual([frame('Say "é"'), frame("Core.Ping")]);
});

it("reads raw colour codes and line breaks inside a string", () => {
	expect(new TestStream().receive(frame('comm.channel {\n\t"msg": "\x1b[33m\\"Hi\\"\r\n\\\\"\n}')).events[0][2]).toEqual({ msg: '\x1b[33m"Hi"\r\n\\' });
});
