import { describe, expect, it } from "vitest";
import { burn, errorOf, start } from "../support/FakeHost";
import { FakeLine, START_TIME } from "../support/FakeLine";

describe("onLine", () => {
	it("takes every line, a Lua pattern or a regex", () => {
		const host = start(String.raw`
			onLine(function(text, line) print("all", text, #line.captures) end)
			onLine("^(%a+) hits ()", function(_, line) print("pattern", table.unpack(line.captures)) end)
			onLine({regex = "(\\d+) damage"}, function(_, line) print("regex", line.captures[1]) end)
			onLine({regex = "h.ts"}, function(_, line) print("whole", line.captures[1]) end)`);
		host.line("Orc hits for 12 damage");
		host.line("quiet");
		expect(host.printed).toEqual(["all\tOrc hits for 12 damage\t0", "pattern\tOrc\t10", "regex\t12", "whole\thits", "all\tquiet\t0"]);
	});

	it("gives the host the text that a matching line must hold", () => {
		expect([...start(`onLine("^(%a+) tells you", print)`).lineWatchers]).toMatchObject([{ hasPattern: true, literals: [" tells you"] }]);
	});

	it("describes the line, also after its event and whatever later handlers did", () => {
		const host = start(`
			onLine(function(_, line) timer(1, function() setVar("line", line) end) end)
			onLine(function() return {replace = "other", gag = true} end)`);
		host.line("\x1b[1;38;2;1;2;3mhp>", "server", true);
		host.wait(1);
		expect(host.getVariable("line", "profile")).toMatchObject({
			ansi: "\x1b[1;38;2;1;2;3mhp>\x1b[0m",
			spans: [{ text: "hp>", fg: "#010203", bold: true, underline: false }],
			time: START_TIME / 1000,
			prompt: true,
			gagged: false
		});
	});

	it("shows a replacement and a gag to later handlers", () => {
		const host = start(`
			onLine(function(text) return {replace = text:upper(), gag = true} end)
			onLine("ABC", function(text, line) print(text, line.gagged) end)`);
		expect(host.line("abc")).toMatchObject({ text: "ABC", gagged: true });
		expect(host.printed).toEqual(["ABC\ttrue"]);
	});

	it.each(["true", "'text'", "{}", "{gag = false}", "{gag = 1, replace = {}}", "setmetatable({}, {__index = error})"])("changes nothing for the result %s", result => {
		const host = start(`onLine(function() return ${result} end)`);
		expect(host.line("abc")).toMatchObject({ text: "abc", gagged: false });
		expect(host.failure).toBeUndefined();
	});

	it("takes typed commands only when asked", () => {
		const host = start(`onLine({source = "input"}, function(text) print("typed", text) end) onLine(function(text) print("server", text) end)`);
		host.line("north", "input");
		expect(host.printed).toEqual(["typed\tnorth"]);
	});

	it("runs a once handler at its first match only", () => {
		const host = start(`onLine({pattern = "^b", once = true}, function(text) print(text) end)`);
		["ab", "b1", "b2"].forEach(text => host.line(text));
		expect(host.printed).toEqual(["b1"]);
		expect(host.registered).toBe(0);
	});

	it("can be cancelled at any time", () => {
		const host = start(`
			local first, second
			first = onLine(function() first:cancel() first:cancel() second:cancel() print("first") end)
			second = onLine(function() print("second") end)`);
		host.line("a");
		host.line("b");
		expect(host.printed).toEqual(["first"]);
		expect(host.registered).toBe(0);
	});

	it("tries a pattern without running its handler", () => {
		const host = start(`onLine({pattern = "^a$", once = true}, print)`);
		const [watcher] = host.lineWatchers;
		expect([watcher!.matches(new FakeLine("a")), watcher!.matches(new FakeLine("ab"))]).toEqual([true, false]);
		expect(host.printed).toEqual([]);
	});

	it.each([
		["onLine(misspelt)", "bad argument #1 to 'onLine' (string, table or function expected, got nil)"],
		["onLine('x', misspelt)", "bad argument #2 to 'onLine' (function expected, got nil)"],
		["onLine(print, {once = true})", "bad argument #2 to 'onLine' (the handler comes last, after the pattern or the options)"],
		["onLine({patern = 'x'}, print)", "bad argument #1 to 'onLine' (unknown option 'patern', did you mean 'pattern'?)"],
		["onLine({pattern = 'x', regex = 'y'}, print)", "bad argument #1 to 'onLine' (give 'pattern' or 'regex', not both)"],
		["onLine({source = 'inptu'}, print)", "bad argument #1 to 'onLine' (option 'source': unknown source 'inptu', did you mean 'input'?)"],
		["onLine({regex = '('}, print)", "bad argument #1 to 'onLine' (invalid regex)"],
		["onLine('[a', print)", "bad argument #1 to 'onLine' (malformed pattern (missing ']'))"]
	])("%s raises", (source, message) => {
		expect(errorOf(source)).toBe(message);
	});

	it("goes on unchanged once a plugin's handlers have taken 1,000,000 steps between them", () => {
		const host = start(`onLine("both", function() ${burn(600_000)} end) onLine(function() ${burn(600_000)} print("done") return {gag = true} end)`);
		expect([host.line("one").gagged, host.line("both").gagged, host.line("one").gagged]).toEqual([true, false, true]);
		expect([host.printed.length, host.failure]).toEqual([3, undefined]);
	});

	it("finishes a slow match in a job", () => {
		const host = start(`onLine({pattern = "(a-)b%d", gag = true}, function(_, line) print(#line.captures[1], line.gagged) end)`);
		expect(host.line(`${"a".repeat(1000)}b! ab1`).gagged).toBe(true);
		expect(host.printed).toEqual(["1\ttrue"]);
	});

	it.each([
		[`onLine(".-.-.-.-.-[bc]", function() end)`, "step"],
		[`for _ = 1, 900 do onLine({regex = "z"}, function() end) end`, "sustained work"]
	])("charges for matching in %s", (source, limit) => {
		const host = start(source);
		host.line("a".repeat(60_000));
		expect(host.failure).toMatchObject({ message: expect.stringMatching(new RegExp(`^${limit} limit.* \\(line 1\\)$`)), line: 1 });
	});

	it("allows 2,000 live handlers, not counting cancelled ones", () => {
		const source = `for _ = 1, 3000 do onLine(print):cancel() end for _ = 1, 1000 do onLine(print) onGMCP("A", print) end`;
		expect(errorOf(source)).toBeUndefined();
		expect(errorOf(`${source} pcall(onLine, print)`)).toBe("handler limit passed: more than 2000 live handlers (line 1)");
	});
});
