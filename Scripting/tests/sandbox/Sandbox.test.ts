import { describe, expect, it } from "vitest";
import { LimitError, ScriptError } from "../../src/sandbox/Errors";
import { LIMITS } from "../../src/sandbox/Limits";
import { Sandbox } from "../../src/sandbox/Sandbox";
import type { LuaFunction } from "../../src/sandbox/values/Values";
import { failureOf, runIn, TEST_STEPS, valueOf } from "../support/RunLua";

const MIB = 1024 * 1024;

describe("failures", () => {
	it.each([
		["error('x')", "x", 1],
		["\n\nerror('x', 0)", "x", 3],
		["local function check() error('bad', 2) end\ncheck()", "bad", 2],
		["\nerror({})", "(error object is a table value)", 2],
		["error()", "(error with no message)", 1],
		["error('')", "(error with an empty message)", 1],
		["error(10 / 2)", "5", 1],
		["error({ message = 'why' })", "why", 1],
		["error(setmetatable({}, { __tostring = function() return 'mine' end }))", "mine", 1],
		["error(setmetatable({}, { __tostring = error }))", "(error object is a table value)", 1],
		["error('caf\\xe9!')", "caf\ufffd!", 1],
		["\nx = = 1", "unexpected symbol near '='", 2],
		["\x1bLua", "attempt to load a binary chunk (mode is 't')", null],
		["\nlocal t = {} t.a.b = 1", "attempt to index a nil value (field 'a')", 2],
		["coroutine.wrap(function()\nerror('inside')\nend)()", "inside", 2],
		["coroutine.wrap(function()\nerror({})\nend)()", "(error object is a table value)", 2],
		["local _, e = pcall(function() error('first') end)\nerror(e)", "first", 1],
		["\nload('error(\"loaded\")', '=mine')()", "mine:1: loaded", 2],
		["setmetatable(_G, { __index = function(_, name) error('no ' .. name) end })\nreturn missing", "no missing", 1],
		["\nwhile true do end", "step limit passed: more than 1,000,000 steps at once (line 2)", 2]
	])("%j", (source, message, line) => {
		expect(failureOf(source)).toMatchObject({ message, line });
	});

	it("traces through coroutines", () => {
		expect(failureOf("local function inner()\nerror('x')\nend\nlocal run = coroutine.wrap(function() inner() end)\nrun()")?.traceback.split("\n\t")).toEqual([
			"stack traceback:",
			"[built in]: in function 'error'",
			"plugin:2: in function 'inner'",
			"plugin:4: in function <plugin:4>",
			"[built in]: in function 'run'",
			"plugin:5: in main chunk"
		]);
	});

	it("keeps a huge message and a deep traceback short", () => {
		const failure = failureOf("local function f(n) if n == 0 then error(('x'):rep(500000)) end return 1 + f(n - 1) end f(5000)");
		expect(failure?.message).toHaveLength(2_001);
		expect(failure?.traceback.split("\n")).toHaveLength(23);
	});

	it("leaves the state usable after an error, even a stack overflow", () => {
		const sandbox = new Sandbox();
		for (let round = 0; round < 3; round++) {
			expect(runIn(sandbox, "n = (n or 0) + 1 local function f() return 1 + f() end f()").failure?.message).toBe("stack overflow");
		}
		expect(runIn(sandbox, "return n").value).toBe(3);
	});
});

describe("host functions", () => {
	function sandboxThrowing(error: Error) {
		const sandbox = new Sandbox();
		sandbox.setGlobal("fail", () => {
			throw error;
		});
		return sandbox;
	}

	it("raise an error that pcall catches", () => {
		expect(runIn(sandboxThrowing(new ScriptError("100% wröng")), "return select(2, pcall(function()\nfail() end))").value).toBe("plugin:2: 100% wröng");
	});

	it.each([
		[new LimitError("too many"), "too many (line 1)"],
		[new TypeError("oops"), "internal error: TypeError: oops"]
	])("stop the sandbox for good with %s", (error, message) => {
		const sandbox = sandboxThrowing(error);
		expect(runIn(sandbox, "xpcall(coroutine.wrap(function() pcall(fail) end), function() end) return 1")).toMatchObject({ value: undefined, failure: { message } });
		expect(sandbox.stopped).toBe(true);
		expect(runIn(sandbox, "return 1")).toEqual({ value: undefined, failure: null });
	});

	it("end the run quietly by closing the sandbox", () => {
		const sandbox = new Sandbox();
		sandbox.setGlobal("close", () => sandbox.close());
		expect(runIn(sandbox, "pcall(close) error('went on')").failure).toBeNull();
	});

	it("can run a __tostring from inside a coroutine", () => {
		const sandbox = new Sandbox();
		sandbox.setGlobal("show", args => args.map(value => sandbox.toText(value)));
		const source = `local t = setmetatable({}, { __tostring = function() return coroutine.wrap(show)(1.5) end })
			return table.concat({ coroutine.wrap(show)(t, nil, t, true) }, " ")`;
		expect(runIn(sandbox, source).value).toBe("1.5 nil 1.5 true");
	});
});

describe("steps", () => {
	it("are one for each instruction, shared by the runs of an event", () => {
		const sandbox = new Sandbox();
		const loop = runIn(sandbox, "return function() for _ = 1, 400000 do end end").value as LuaFunction;
		const call = () => sandbox.run(() => void loop.call([]));
		sandbox.beginEvent(TEST_STEPS);
		expect([call(), call()]).toEqual([null, null]);
		expect(sandbox.eventSteps).toBeCloseTo(800_000, -2);
		expect(call()?.message).toContain("step limit");
	});

	it("can run out anywhere, and the failure still has its line", () => {
		const source = `local function wide(...) local a, b, c, d, e, f, g, h = ... return select("#", ...), h end
			local function tail(...) return wide(1, 2, 3, 4, 5, ...) end
			local t = setmetatable({}, { __index = function(_, k) return coroutine.yield(k) end, __call = tail })
			local co = coroutine.wrap(function() return pcall(function() return t.x .. t(1) .. nil end) end)
			co() co("a") xpcall(error, tail, {}) load("return 1")()
			for word in ("a b"):gsub(".", { a = "é" }):gmatch("%S") do table.sort({ 2, 1 }, function(a, b) return a < b end) end`;
		const finished = new Sandbox();
		expect(runIn(finished, source).failure).toBeNull();
		for (let steps = 10; steps < finished.eventSteps; steps++) {
			expect(runIn(new Sandbox(), source, [], steps).failure?.message).toMatch(/^step limit .* \(line [1-6]\)$/);
		}
	});

	it("are not taken for compiling the densest source of the largest size", () => {
		const head = "do return 1 end local t = {";
		const source = `${head}${"1,".repeat((LIMITS.sourceBytes - head.length - 1) / 2)}}`;
		expect(source).toHaveLength(LIMITS.sourceBytes);
		expect(valueOf(source, [], 1_000)).toBe(1);
	});

	it("stop source that would make the compiler crawl", () => {
		expect(failureOf(`return ${"a or ".repeat(100_000)}a`)?.message).toContain("step limit");
	});
});

describe("memory", () => {
	it("allows a string of 1 MiB, and no more", () => {
		expect(valueOf("return #('x'):rep(1 << 20)")).toBe(MIB);
		expect(failureOf("return ('x'):rep(1 << 20) .. 'x'")?.message).toContain("1 MiB");
	});

	it("measures source in bytes", () => {
		expect(failureOf(`--${"é".repeat(LIMITS.sourceBytes / 2)}`)?.message).toContain("512 KiB");
	});

	it("counts a held function until it is released", () => {
		const sandbox = new Sandbox();
		const keeper = runIn(sandbox, "local s = ('x'):rep(1 << 20) return function() return s end").value as LuaFunction;
		keeper.hold();
		expect(sandbox.memoryBytes()).toBeGreaterThan(MIB);
		keeper.release();
		expect(sandbox.memoryBytes()).toBeLessThan(MIB / 10);
	});

	it("counts what the app reserves until it is given back", () => {
		const sandbox = new Sandbox();
		const reserve = () => sandbox.reserve(10 * MIB);
		expect(sandbox.run(() => [reserve()(), reserve()])).toBeNull();
		expect(sandbox.run(reserve)?.message).toContain("16 MiB");
	});

	it("counts a string once, however many hold it", () => {
		expect(valueOf("local s, t = ('x'):rep(1 << 20), {} for i = 1, 100 do t[i] = s end for _ = 1, 30 do s:sub(2) end return #t", [], LIMITS.eventSteps)).toBe(100);
	});

	it("blames a plugin for server data only when it keeps it", () => {
		const huge = () => Array.from({ length: 400_000 }, () => 0);
		const reader = new Sandbox();
		const keeper = new Sandbox();
		const keep = runIn(keeper, "local last = 0 return function(data) data[1] = last last = data end").value as LuaFunction;
		keep.hold();
		const outcomes = [1, 2].map(() => {
			keeper.beginEvent(TEST_STEPS);
			return [runIn(reader, "return #{ #... }", [huge()]).failure, keeper.run(() => void keep.call([huge()]))?.message];
		});
		expect(outcomes).toEqual([[null, undefined], [null, expect.stringContaining("16 MiB")]]);
	});
});

describe("isolation", () => {
	it("has these globals and no others", () => {
		expect(valueOf("local names = {} for name in pairs(_G) do names[#names + 1] = name end table.sort(names) return table.concat(names, ' ')")).toBe(
			"_G _VERSION assert bit32 collectgarbage coroutine error getmetatable ipairs load loadstring math next pairs pcall rawequal rawget rawlen rawset "
			+ "select setmetatable string table tonumber tostring type unpack utf8 xpcall"
		);
		expect(valueOf("return string.dump")).toBeUndefined();
	});

	it.each(["nil", "'b'", "'bt'"])("loads no binary chunk in mode %s", mode => {
		expect(valueOf(`return select(2, load("\\27Lua", "=chunk", ${mode}))`)).toContain("attempt to load a binary chunk");
	});

	it("shares no library, metatable or random seed between states", () => {
		const [first, second] = [new Sandbox(), new Sandbox()];
		const draw = "math.randomseed(7) return math.random(1e9)";
		const drawn = runIn(first, draw).value;
		runIn(first, "math.randomseed(7)");
		runIn(second, "math.randomseed(8) math.random() string.upper = nil getmetatable('').__index = {} shared = 1");
		expect(runIn(first, "return math.random(1e9)").value).toBe(drawn);
		expect(runIn(first, "return ('a'):upper() .. tostring(shared)").value).toBe("Anil");
	});
});
