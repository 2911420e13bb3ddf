import { describe, expect, it } from "vitest";
import { burn, errorOf, FakeHost, start } from "../support/FakeHost";
import { lowerStepLimit } from "../support/LowerStepLimit";

describe("onGMCP", () => {
	it("gives the data, the package and whether it is a replay", () => {
		const host = start(`onGMCP("Char", function(data, package, replayed) print(type(data) == "table" and data.hp or data, package, replayed) end)`);
		host.message("Char.Vitals", { hp: 4_000_000_000 });
		host.message("Char.Ping");
		host.message("Char.Null", null);
		host.message("Char.Text", "not json");
		expect(host.printed).toEqual(["4000000000\tChar.Vitals\tfalse", "nil\tChar.Ping\tfalse", "nil\tChar.Null\tfalse", "not json\tChar.Text\tfalse"]);
	});

	it("replays once the registering code has returned, unless it cancelled the handler", () => {
		const host = new FakeHost();
		host.message("Char.A", 1);
		host.message("Char.B", 2);
		host.run(`onGMCP("Char", print) onGMCP("Char", error):cancel() print("loaded") onLine(function() onGMCP("Char.B", print) print("line") end)`);
		host.line("x");
		expect(host.printed).toEqual(["loaded", "1\tChar.A\ttrue", "2\tChar.B\ttrue", "line", "2\tChar.B\ttrue"]);
	});

	it("replays within the budget of the event that registered", () => {
		lowerStepLimit();
		const host = start(`onLine(function() ${burn(600_000)} onGMCP("A", function() ${burn(600_000)} end) end)`);
		host.message("A", { k: 1 });
		host.line("x");
		expect(host.failure).toMatchObject({ message: expect.stringMatching(/^step limit/), event: { kind: "message", name: "A", body: `{"k":1}` } });
	});

	it("stops a replay that registers itself for ever", () => {
		lowerStepLimit();
		const host = new FakeHost();
		host.message("A", 1);
		host.run(`local h local function again() if h then h:cancel() end h = onGMCP("A", again) end again()`);
		expect(host.failure?.message).toMatch(/^step limit/);
	});

	it("keeps one plugin's changes to a table from another", () => {
		const host = start(`onGMCP("A", function(data) data.list[1] = "changed" end)`);
		host.run(`onGMCP("A", function(data) print(data.list[1]) end)`);
		const data = { list: ["original"] };
		host.message("A", data);
		expect([host.printed, data.list]).toEqual([["original"], ["original"]]);
	});

	it("charges nothing for converting the server's data", () => {
		const host = new FakeHost();
		const plugin = host.run(`onGMCP("A", function() end)`);
		host.message("A", Array.from({ length: 30_000 }, (_, index) => ({ name: `item ${index}` })));
		expect(host.failure).toBeUndefined();
		expect(plugin.usage().peakEventSteps).toBeLessThan(100);
	});

	it.each([
		["onGMCP(print)", "bad argument #1 to 'onGMCP' (string expected, got function)"],
		["onGMCP('A', 'f')", "bad argument #2 to 'onGMCP' (function expected, got string)"],
		["onGMCP('$vital', print)", "bad argument #1 to 'onGMCP' (unknown name '$vital', did you mean '$vitals'?)"]
	])("%s raises", (source, message) => {
		expect(errorOf(source)).toBe(message);
	});
});
