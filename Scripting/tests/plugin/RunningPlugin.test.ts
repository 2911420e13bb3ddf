import { describe, expect, it } from "vitest";
import { RunningPlugin } from "../../src/plugin/RunningPlugin";
import { lowerStepLimit } from "../support/LowerStepLimit";
import { burn, errorOf, FakeHost, start } from "../support/FakeHost";

const REGISTER_ALL = `onLine(print) onGMCP("A", print) timer(1, print) widget{id = "w", kind = "text"}`;

describe("a failure", () => {
	it("has the bare message, the line, the traceback and the event", () => {
		const host = start(`local function fail()\n error("x")\nend\nonLine({source = "input"}, function() fail() end)`);
		host.line("look", "input");
		expect(host.failures).toEqual([{
			message: "x",
			line: 2,
			traceback: expect.stringMatching(/plugin:2: in function 'fail'\n\tplugin:4/),
			hint: null,
			event: { kind: "input", text: "look" }
		}]);
	});

	it("names the line of a syntax error", () => {
		expect(start("x = = 1").failure).toMatchObject({ line: 1, event: { kind: "load" } });
	});

	it("is reported once, after all that the plugin registered is gone", () => {
		const host = new FakeHost();
		const registeredAtFailure: number[] = [];
		host.failed = () => void registeredAtFailure.push(host.registered);
		host.run(`onLine(function() send("sent") error("x") end) onLine(error) ${REGISTER_ALL}`);
		expect(host.line("a").gagged).toBe(false);
		expect([registeredAtFailure, host.sent, host.printed]).toEqual([[0], ["sent"], []]);
	});

	it("leaves other plugins running", () => {
		const host = start("onLine(function() while true do end end)");
		host.run("onLine(function(text) print(text) end)");
		host.line("a");
		host.line("b");
		expect([host.failures.length, host.printed]).toEqual([1, ["a", "b"]]);
	});

	it("does not follow from a wrong argument that pcall caught", () => {
		expect(start("print(pcall(timer, 'x'))").printed).toEqual([expect.stringMatching(/^false\t.*bad argument #1 to 'timer'/)]);
	});
});

describe("stop", () => {
	it("removes all that was registered, and is safe twice or before the start", () => {
		const host = new FakeHost();
		const plugin = host.run(REGISTER_ALL);
		plugin.stop();
		plugin.stop();
		const unstarted = new RunningPlugin(REGISTER_ALL, host);
		unstarted.stop();
		unstarted.start();
		expect([host.registered, host.failures]).toEqual([0, []]);
	});

	it.each(["echo", "widgetChanged", "watchLines"] as const)("ends a handler quietly from inside the host's %s", method => {
		const host = new FakeHost();
		const plugin = host.run(`onGMCP("Go", function() pcall(function() echo("x") ${REGISTER_ALL} end) print("after") end)`);
		const original = host[method].bind(host) as (argument: unknown) => never;
		host[method] = (argument: unknown) => {
			const result = original(argument);
			plugin.stop();
			return result;
		};
		host.message("Go");
		expect([host.registered, host.failures, host.printed]).toEqual([0, [], []]);
	});
});

describe("the API", () => {
	it("works inside coroutines", () => {
		const host = start(`
			local walk
			walk = coroutine.wrap(function()
				for _, step in ipairs{"n", "e"} do send(step) timer(1, walk) coroutine.yield() end
			end)
			walk()`);
		host.wait(5);
		expect([host.sent, host.failure]).toEqual([["n", "e"], undefined]);
	});
});

describe("limits", () => {
	it("give one job 25,000,000 steps", () => {
		expect(errorOf(burn(24_900_000))).toBeUndefined();
		expect(errorOf(burn(25_100_000))).toBe("step limit passed: more than 25,000,000 steps at once (line 1)");
	});

	it("let a job load a long source", () => {
		expect(start(`print(load("local x = 0 " .. ("x = x + 1 "):rep(100000) .. "return x")())`).printed).toEqual(["100000"]);
	});

	it("give a call that can't be paused 1,000,000", () => {
		const numeral = (digits: number) => `tonumber(("1"):rep(${digits}))`;
		expect(errorOf(numeral(100_000))).toBeUndefined();
		expect(errorOf(numeral(600_000))).toBe("step limit passed: more than 1,000,000 steps in one call that can't be paused (line 1)");
	});

	it("count what handlers hold as memory, until they are cancelled", () => {
		const hoard = (ending: string) => {
			const host = start(`onLine(function() local big = ("x"):rep(1e6) .. getVar("$now") timer(99, function() return big end)${ending} end)`);
			Array.from({ length: 40 }, () => host.line("x"));
			return host.failure?.message;
		};
		expect(hoard(":cancel()")).toBeUndefined();
		expect(hoard("")).toMatch(/^memory limit/);
	});

	it.each([
		`print(long)`, `send(long, {expand = true})`, `setVar("a", long)`, `getVar("$date")`, `echo(long, {chat = "c"})`, `onLine(print):cancel()`, `onLine({regex = "a+"}, print):cancel()`,
		`timer(1, print):cancel()`, `widget{id = "w", kind = "text"}:remove()`, `widget{id = "w", kind = "text"}:setText(("\\n"):rep(1e5))`,
		`widget{id = "w", kind = "html"}:setHtml(("<b>"):rep(5e4) .. math.random())`, `widget{id = "w", kind = "canvas"}:draw{{shape = "path", d = long}}`,
		`pcall(echo, "x", {[long] = 1})`
	])("stop an endless run of %s", call => {
		lowerStepLimit();
		expect(errorOf(`local long = ("x"):rep(1e5) while true do ${call} end`)).toMatch(/limit passed.*\(line 1\)$/);
	});

	it("show in the usage, also as it was at a failure", () => {
		const host = new FakeHost();
		const plugin = host.run(`${burn(500_000)} kept = ("x"):rep(1e6) onLine(function(text) ${burn(100_000)} if text == "fail" then ${burn(100_000)} error() end end)`);
		host.line("x");
		expect(plugin.usage().peakEventSteps / 100_000).toBeCloseTo(1);
		host.line("fail");
		expect(plugin.usage().peakEventSteps / 100_000).toBeCloseTo(2);
		expect(plugin.usage().memoryBytes).toBeGreaterThan(1e6);
	});
});

describe("sustained work", () => {
	/** One call of `rep` takes 100,000 steps, and far less time than a loop would. */
	const HEAVY = `timer(1, function() if not getVar("rest") then for _ = 1, 55 do ("x"):rep(800000) end end end, {repeating = true})`;

	it("is stopped when it is 50,000,000 steps ahead of 500,000 a second", () => {
		const host = start(HEAVY);
		host.wait(9);
		expect(host.failure).toBeUndefined();
		host.wait(1);
		expect(host.failure).toMatchObject({ message: "sustained work limit passed: 50,000,000 steps more than the 500,000 a second that it may keep up (line 1)", line: 1 });
	});

	it.each([[3, 1], [100, 0]])("after a rest of %i seconds ends in %i failures", (rest, failures) => {
		const host = start(HEAVY);
		host.wait(8);
		host.setVariable("rest", true, "profile");
		host.wait(rest);
		host.setVariable("rest", false, "profile");
		host.wait(8);
		expect(host.failures).toHaveLength(failures);
	});

	it("may grow with what the server sends", () => {
		const host = start(HEAVY);
		for (let second = 0; second < 15; second++) {
			host.wait(1);
			Array.from({ length: 1000 }, () => host.line("a"));
		}
		expect(host.failure).toBeUndefined();
	});
});
