import { describe, expect, it } from "vitest";
import { RuleRunner } from "../../src/plugin/RuleRunner";
import { errorOf, FakeHost, start } from "../support/FakeHost";
import { FakeLine } from "../support/FakeLine";

describe("handle:wait", () => {
	it("returns what the handle's function would get", () => {
		const host = start(`
			local text, line = onLine("^You feel (%a+)"):wait()
			print(text, line.captures[1])
			local data, name, replayed = onGMCP("Char"):wait()
			print(data.hp, name, replayed)
			print(timer(2):wait())`);
		host.line("Something else");
		host.line("You feel safe");
		host.message("Char.Vitals", { hp: 3 });
		host.wait(2);
		expect(host.printed).toEqual(["You feel safe\tsafe", "3\tChar.Vitals\tfalse", "true"]);
		expect([host.registered, host.failure]).toEqual([0, undefined]);
	});

	it.each([
		["timeout", host => host.wait(5)],
		["cancelled", host => host.line("stop")],
		["disconnected", host => host.message("$disconnect")]
	] as [string, (host: FakeHost) => void][])("returns nil and '%s' once, and leaves nothing behind", (reason, act) => {
		const host = start(`local h = onLine("never") local stop = onLine("stop", function() h:cancel() end) print(h:wait(5)) stop:cancel() print(h:wait())`);
		act(host);
		expect([host.printed, host.registered]).toEqual([[`nil\t${reason}`, "nil\tcancelled"], 0]);
	});

	it("lets other handlers run meanwhile, and the line goes on unchanged", () => {
		const host = start(`onLine(function(text) print("start", text) timer(1):wait() print("end", text) return {gag = true} end)`);
		const lines = [host.line("a"), host.line("b")];
		host.wait(1);
		expect(host.printed).toEqual(["start\ta", "start\tb", "end\ta", "end\tb"]);
		expect(lines.map(line => line.gagged)).toEqual([false, false]);
	});

	it("comes after the handle's own function, which goes on firing", () => {
		const host = start(`
			local ticker = timer(1, function() print("tick") end, {repeating = true})
			for _ = 1, 2 do ticker:wait() print("woke") end`);
		host.wait(3);
		expect(host.printed).toEqual(["tick", "woke", "tick", "woke", "tick"]);
	});

	it("wakes everything that waits for one handle, also when that is its last call", () => {
		const host = start(`local h = onLine({pattern = "go", once = true}, type) onGMCP("A", function(n) print(n, (h:wait())) end)`);
		host.message("A", 1);
		host.message("A", 2);
		host.line("go");
		expect(host.printed).toEqual(["1\tgo", "2\tgo"]);
	});

	it("returns at once for a timer that ran out while the code waited for something else", () => {
		const host = start(`local soon = timer(1) timer(2):wait() print(soon:wait())`);
		host.wait(2);
		expect(host.printed).toEqual(["true"]);
	});

	it("takes the next message rather than the last, but knows of a connection that is already there", () => {
		const host = new FakeHost();
		host.message("$connect");
		host.message("$room", { name: "Hall" });
		host.run(`onGMCP("$connect"):wait() print(onGMCP("$room"):wait().name)`);
		host.message("$room", { name: "Yard" });
		expect(host.printed).toEqual(["Yard"]);
	});

	it("gets the disconnection that it is waiting for", () => {
		const host = start(`print(onGMCP("$disconnect"):wait())`);
		host.message("$disconnect");
		expect(host.printed).toEqual(["nil\t$disconnect\tfalse"]);
	});

	it("works through pcall, metamethods, callbacks and coroutines, whose own yields still work", () => {
		const host = start(`
			local function nap(value) timer(1):wait() return value end
			local counter = coroutine.wrap(function() for i = 1, 2 do coroutine.yield(coroutine.wrap(nap)(i)) end end)
			print(counter(), counter(), pcall(function() error(nap("late"), 0) end))
			print(setmetatable({}, {__index = function(_, key) return nap(key) end}).x, ("ab"):gsub(".", nap))`);
		host.wait(10);
		expect([host.printed, host.failure]).toEqual([["1\t2\tfalse\tlate", "x\tab\t2"], undefined]);
	});

	it("keeps other handlers from resuming a coroutine that waits", () => {
		const host = start(`
			local co = coroutine.create(function() timer(1):wait() print("woke") end)
			onLine(function() print(coroutine.status(co), coroutine.resume(co)) end)
			coroutine.resume(co)`);
		host.line("x");
		host.wait(1);
		expect(host.printed).toEqual(["normal\tfalse\tcannot resume non-suspended coroutine", "woke"]);
	});

	it("blames an error afterwards on its line, and on the event that ended the wait", () => {
		const host = start(`onLine("go"):wait()\nerror("x")`);
		host.line("go on");
		expect(host.failure).toMatchObject({ message: "x", line: 2, event: { kind: "line", ansi: "go on" } });
	});

	it("ends silently with its plugin", () => {
		const host = new FakeHost();
		host.run(`print(onLine("x"):wait(5))`).stop();
		expect([host.registered, host.printed]).toEqual([0, []]);
	});

	it("works in a trigger's script, until that trigger is forgotten", () => {
		const scripts = new RuleRunner();
		const trigger = { source: "timer(1):wait() print(text)", host: new FakeHost() };
		scripts.run(trigger, new FakeLine("first"), []);
		trigger.host.wait(1);
		scripts.run(trigger, new FakeLine("second"), []);
		scripts.forget(trigger);
		expect([trigger.host.printed, trigger.host.registered]).toEqual([["first"], 0]);
	});

	it("counts what waiting code holds as memory", () => {
		const host = start(`onLine(function() local big = ("x"):rep(1e6) timer(99):wait() end)`);
		Array.from({ length: 20 }, () => host.line("x"));
		expect(host.failure?.message).toMatch(/^memory limit/);
	});

	it("allows 200 waits at once", () => {
		const host = start(`local h = onGMCP("Never", print) onLine(function() h:wait(9) end)`);
		Array.from({ length: 200 }, () => host.line("x"));
		expect(host.failure).toBeUndefined();
		host.line("x");
		expect(host.failure?.message).toBe("wait limit passed: more than 200 waits at once (line 1)");
	});

	it.each([
		["timer(1).wait(5)", "calling 'wait' on bad self (write handle:wait(...), with a colon)"],
		["timer(1):wait('5')", "bad argument #1 to 'wait' (number expected, got string)"],
		["error(setmetatable({}, {__tostring = function() return select(2, pcall(timer(1).wait, {})) end}))", "attempt to wait inside a call that can't be paused"]
	])("%s raises", (source, message) => {
		expect(errorOf(source)).toBe(message);
	});
});
