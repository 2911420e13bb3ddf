import { describe, expect, it } from "vitest";
import { errorOf, start } from "../support/FakeHost";

describe("echo", () => {
	it("honours ANSI, and carries colour over line breaks", () => {
		const { echoed } = start(String.raw`echo("\27[38;2;1;2;3ma\nb\27]2;title\7") echo(7) echo("")`);
		expect(echoed.map(line => line.text())).toEqual(["a", "b", "7", ""]);
		expect(echoed[1]!.spans()).toMatchObject([{ fg: "#010203" }]);
	});

	it("takes CSS colours and bold", () => {
		const { echoed } = start(`echo("x", {fg = "crimson", bg = "rgba(0, 0, 9, 0.5)", bold = true})`);
		expect(echoed[0]!.spans()).toMatchObject([{ text: "x", fg: "#dc143c", bg: "#000009", bold: true }]);
	});

	it("posts to Chat instead", () => {
		const host = start(String.raw`echo("\27[31mhi", {chat = "tell", from = "Ann"}) echo("x", {chat = "ooc"})`);
		expect(host.echoed).toEqual([]);
		expect(host.chat).toEqual([{ channel: "tell", from: "Ann", text: "hi", ansi: "\x1b[31mhi\x1b[0m" }, { channel: "ooc", from: null, text: "x", ansi: "x" }]);
	});

	it("bounds what the app has to keep", () => {
		const host = start(`local long = ("x"):rep(1 << 20) echo(long) echo(long, {chat = long, from = long}) print(long)`);
		const lengths = [...host.echoed.map(line => line.size), ...Object.values(host.chat[0]!).map(text => text.length), host.printed[0]!.length];
		expect(Math.max(...lengths)).toBe(65_536);
	});

	it.each([
		["echo(true)", "bad argument #1 to 'echo' (string expected, got boolean)"],
		["echo('x', {color = 'red'})", "bad argument #2 to 'echo' (unknown option 'color', did you mean 'fg'?)"],
		["echo('x', {blod = true})", "bad argument #2 to 'echo' (unknown option 'blod', did you mean 'bold'?)"],
		["echo('x', {fg = 'reddish'})", "bad argument #2 to 'echo' (option 'fg': CSS colour expected, got 'reddish')"]
	])("%s raises", (source, message) => {
		expect(errorOf(source)).toBe(message);
	});

	it("allows 1,000 lines in an event, however they are made", () => {
		expect(errorOf(`for _ = 1, 1000 do echo("x") end`)).toBeUndefined();
		for (const source of [`for _ = 1, 1001 do pcall(echo, "x") end`, String.raw`echo(("x\n"):rep(1001))`, `for _ = 1, 1001 do echo("x", {chat = "c"}) end`]) {
			expect(errorOf(source)).toBe("echo limit passed: more than 1000 lines echoed in one event (line 1)");
		}
	});
});

describe("print", () => {
	it("writes to the console as Lua's print does", () => {
		const host = start(`print(1, nil, "é", 2^53, setmetatable({}, {__tostring = function() return "mine" end})) print()`);
		expect(host.printed).toEqual(["1\tnil\té\t9007199254740992\tmine", ""]);
		expect(host.echoed).toEqual([]);
	});

	it("lets pcall catch an error in __tostring", () => {
		const host = start(`print((pcall(print, setmetatable({}, {__tostring = function() error("no") end}))))`);
		expect(host.printed).toEqual(["false"]);
	});
});

it("prints through the global tostring, as Lua 5.3 does", () => {
	expect(start("function tostring(value) return type(value) end print(1, {})").printed).toEqual(["number\ttable"]);
	expect(start("tostring = nil print(1)").failure?.message).toContain("attempt to call a nil value");
	expect(start("function tostring() return {} end print(1)").failure?.message).toContain("must return a string");
});
