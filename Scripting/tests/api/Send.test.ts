import { describe, expect, it } from "vitest";
import { errorOf, FakeHost, start } from "../support/FakeHost";

describe("send", () => {
	it("sends one literal command, unless asked to expand it", () => {
		const host = start(`print(send("a;b")) send("c;d", {expand = true}) send(10 / 2) send("")`);
		expect(host.sent).toEqual(["a;b", "c", "d", "5", ""]);
		expect(host.printed).toEqual(["true"]);
	});

	it("sends GMCP and MSDP", () => {
		const host = start(`
			send{gmcp = "Core.Ping"}
			send{gmcp = "A.B", data = {list = {1, 2.5, "x\\ny"}, on = false}}
			send{gmcp = "A.B", data = false}
			send{gmcp = "request", raw = "room"}
			send{msdp = "REPORT", data = {"HEALTH", "MANA"}}`);
		expect(host.sent).toEqual([
			{ gmcp: "Core.Ping", body: null },
			{ gmcp: "A.B", body: String.raw`{"list":[1,2.5,"x\ny"],"on":false}` },
			{ gmcp: "A.B", body: "false" },
			{ gmcp: "request", body: "room" },
			{ msdp: "REPORT", value: ["HEALTH", "MANA"] }
		]);
	});

	it("returns nil and the reason when not connected, and counts nothing", () => {
		const host = new FakeHost();
		host.connected = false;
		host.run(`for _ = 1, 300 do send("x") send{gmcp = "A"} end print(send("x")) print(send{msdp = "LIST"})`);
		expect(host.printed).toEqual(["nil\tnot connected", "nil\tnot connected"]);
	});

	it.each([
		String.raw`"a\nquit"`, String.raw`"a\rquit"`, String.raw`"a\nquit", {expand = true}`, String.raw`{gmcp = "A", raw = "x\r\nquit"}`,
		String.raw`{msdp = "A", data = {k = {"x\nquit"}}}`, String.raw`{msdp = "A", data = {["k\n"] = 1}}`
	])("refuses the line break in %s", argument => {
		const host = start(`print(send(${argument}))`);
		expect(host.printed).toEqual(["nil\tthe text holds a line break"]);
		expect(host.sent).toEqual([]);
	});

	it("turns bytes that are not UTF-8 into text, so that none is a telnet command", () => {
		expect(start(String.raw`send("a\255\250b\192\138")`).sent[0]).toMatch(/^a\ufffd+b\ufffd+$/);
	});

	it.each([
		["send()", "bad argument #1 to 'send' (string expected, got no value)"],
		["send(nil)", "bad argument #1 to 'send' (string expected, got nil)"],
		["send('x', true)", "bad argument #2 to 'send' (table expected, got boolean)"],
		["send('x', {expnd = true})", "bad argument #2 to 'send' (unknown option 'expnd', did you mean 'expand'?)"],
		["send('x', {expand = 1})", "bad argument #2 to 'send' (option 'expand': boolean expected, got number)"],
		["send{}", "bad argument #1 to 'send' (string expected, got table with none of 'gmcp', 'msdp' and 'event')"],
		["send{'look'}", "bad argument #1 to 'send' (option name expected, got a number key)"],
		["send{gmcp = 'A', msdp = 'B'}", "bad argument #1 to 'send' (give only one of 'gmcp', 'msdp' and 'event')"],
		["send{gmcp = 'A', raw = 'x', data = 1}", "bad argument #1 to 'send' ('raw' goes with 'gmcp', in place of 'data')"],
		["send{gmcp = 'A B'}", "bad argument #1 to 'send' (option 'gmcp': a name without spaces or control characters expected, got 'A B')"]
	])("%s raises", (source, message) => {
		expect(errorOf(source)).toBe(message);
	});

	it("allows a burst of 500 commands and messages, then 20 a second, and those already sent stay sent", () => {
		const host = start(`onLine(function(count) for _ = 1, tonumber(count) do pcall(send, "x") pcall(send, {gmcp = "A"}) end end)`);
		host.line("250");
		host.wait(1);
		host.line("10");
		expect(host.failure).toBeUndefined();
		host.line("1");
		expect(host.sent).toHaveLength(520);
		expect(host.failure?.message).toBe("send limit passed: more than 500 commands and messages at once, or 20 a second after that (line 1)");
	});

	it("counts each command that an expansion makes", () => {
		expect(errorOf(`send(("x;"):rep(500), {expand = true})`)).toMatch(/^send limit/);
	});
});
