import { describe, expect, it } from "vitest";
import { errorOf, start } from "../support/FakeHost";

describe("timer", () => {
	it("fires once, or repeats until cancelled", () => {
		const host = start(`
			local once = timer(1, function() print("once") end)
			local count, ticker = 0
			ticker = timer(2, function() count = count + 1 print(count) if count == 2 then ticker:cancel() once:cancel() end end, {repeating = true})`);
		host.wait(20);
		expect(host.printed).toEqual(["once", "1", "2"]);
		expect([host.registered, host.failure]).toEqual([0, undefined]);
	});

	it("counts less than 0.1 s as 0.1 s", () => {
		const host = start(`for _, delay in ipairs{0, -5, 0.01} do timer(delay, print) end`);
		expect([...host.timers].map(timer => timer.interval)).toEqual([100, 100, 100]);
	});

	it.each([
		["timer('5', print)", "bad argument #1 to 'timer' (number expected, got string)"],
		["timer(0 / 0, print)", "bad argument #1 to 'timer' (number expected, got NaN)"],
		["timer(1, misspelt)", "bad argument #2 to 'timer' (function expected, got nil)"],
		["timer(1, print, {['repeat'] = true})", "bad argument #3 to 'timer' (unknown option 'repeat', did you mean 'repeating'?)"]
	])("%s raises", (source, message) => {
		expect(errorOf(source)).toBe(message);
	});

	it("allows 200 timers, each of which can start its successor", () => {
		const host = start(`local function again() timer(1, again) end for _ = 1, 200 do again() end`);
		host.wait(3);
		expect([host.timers.size, host.failure]).toEqual([200, undefined]);
		expect(errorOf(`for _ = 1, 201 do pcall(timer, 1, print) end`)).toBe("timer limit passed: more than 200 live timers (line 1)");
	});
});
