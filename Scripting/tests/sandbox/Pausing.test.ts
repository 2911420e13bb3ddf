import { execFileSync } from "node:child_process";
import { describe, expect, it } from "vitest";
import { Sandbox } from "../../src/sandbox/Sandbox";
import { FakeHost } from "../support/FakeHost";
import { runIn } from "../support/RunLua";

/** `spin` passes at least one checkpoint, and `proxy` has every metamethod do so. */
const PRELUDE = `
local function spin(...) for _ = 1, 2100 do end return ... end
local function proxy(items)
	return setmetatable({}, {
		__index = function(_, k) return spin(items[k]) end,
		__newindex = function(_, k, v) items[k] = spin(v) end,
		__len = function() return spin(#items) end,
		__pairs = function() return spin(next, items, nil) end,
		__tostring = function() return spin("proxy") end,
		__call = function(_, ...) return spin(...) end,
		__concat = function() return spin("joined") end,
		__add = function() return spin(7) end,
		__lt = function(a, b) return spin(a[1] < b[1]) end,
		__eq = function() return spin(true) end
	})
end
local function show(...) local t = table.pack(...) for i = 1, t.n do t[i] = tostring(t[i]) end return table.concat(t, " ") end
local function shuffled(n) local t = {} for i = 1, n do t[i] = i * 7919 % 1009 end return t end
`;

const CASES: Record<string, string> = {
	"operators": "local p, q = proxy{1}, proxy{2} return p + 1, 'a' .. p .. 'b' .. 'c', p < q, q <= p, p == q, #p, p(1, 2)",
	"extremes": "return math.max(proxy{1}, proxy{3}, proxy{2})[1], math.min(2, 1.5, 3), math.max('a', 'b'), pcall(math.min, {}, 1)",
	"pcall": "return pcall(function() return pcall(function() spin() error('x', 0) end) end)",
	"a message handler": "return xpcall(error, function(e) return spin(e .. '!') end, 'x', 0)",
	"iterators": "local s = '' for k, v in pairs(proxy{5}) do s = s .. k .. v end for _, v in ipairs(proxy{6, 7}) do s = s .. v end for v in spin, 1 do return s .. v end",
	"nested coroutines": `local inner = coroutine.wrap(function(a) while true do a = coroutine.yield(spin(a + 1)) end end)
		local outer = coroutine.create(function(a) return coroutine.yield(inner(a), inner(spin(a * 10))) end)
		return show(coroutine.resume(outer, 1)), coroutine.status(outer), show(coroutine.resume(outer, 'end')), coroutine.status(outer)`,
	"the main thread": "local main, isMain = spin(coroutine.running()) return isMain, coroutine.isyieldable(), coroutine.status(main), coroutine.wrap(function() return spin(coroutine.status(main)) end)(), pcall(coroutine.yield)",
	"a yield from a comparator": "return coroutine.wrap(function() spin() return pcall(table.sort, {1, 2}, coroutine.yield) end)()",
	"a sort with ties": "local t = shuffled(500) table.sort(t, function(a, b) return a % 7 < b % 7 end) return table.concat(t, ',', 1, 90)",
	"a plain sort": "local t = shuffled(3000) table.sort(t) return t[1], t[1500], t[3000]",
	"a sort through metamethods": "local items = {proxy{3}, proxy{1}, proxy{2}} table.sort(proxy(items)) return items[1][1], items[2][1], items[3][1]",
	"an invalid order": "return pcall(table.sort, shuffled(50), function() return spin(true) end)",
	"lists behind a proxy": "local p = proxy{1, 2, 3} table.insert(p, 1, 0) table.move(p, 1, 3, 2) return table.remove(p, 2), table.concat(p, '+'), table.unpack(p)",
	"long lists": "local t = shuffled(5000) table.insert(t, 1, 'a') table.move(t, 1, 4000, 3) return table.remove(t, 2), t[2], #table.concat(t)",
	"text": "return tostring(proxy{}), ('%d%% %5s %s'):format(1, proxy{}, proxy{})",
	"gsub": "return ('abc'):gsub('%a', function(c) return spin(c:upper()) end), ('abc'):gsub('.', proxy{b = 'X'}), #('ab'):rep(3000):gsub('a', '%0%0')",
	"backtracking": "local s = ('a'):rep(40) .. 'b' .. ('a'):rep(9) .. '1' return s:find('(a-)(a-)(a*)%d')",
	"gmatch": "local n = 0 for word in (('a'):rep(90) .. ' a1 '):rep(3):gmatch('a*%d') do n = n + #word end return n",
	"a reader": "local parts = {'return ', 1, ' + 2'} return load(function() return spin(table.remove(parts, 1)) end)(), select(2, load(function() spin() error('x', 0) end)):sub(1, 1)",
	"load": "return load('local t = { ' .. ('{ a = 1 + -(2), f = function(x) if x then return x .. 1 end end }, '):rep(300) .. '} return #t, t[300].f(y)', 'name', 't', { y = 7 })()",
	"load inside a coroutine": "return coroutine.wrap(function() return load('return ' .. ('('):rep(150) .. ('1 + '):rep(3000) .. 1 .. (')'):rep(150))() end)()",
	"a late syntax error": "local source = ('do x = 1 end '):rep(500) .. 'do do goto nowhere end end' for _ = 1, 120 do load(source, '=a') end return load(source, '=a')",
	"what load refuses": "return select(2, load('x', 'n', 'b')), select(2, load(12)), select(2, pcall(load, {})), load('return _ENV', nil, nil, nil)(), spin(pcall(load('return x', 'n', 't', 5)))",
	"the depth of native calls": "local depth = 0 local function dive() depth = depth + 1 spin() pcall(dive) end dive() return depth > 150 and depth < 201"
};

function run(source: string, isPaused: boolean) {
	const sandbox = new Sandbox("plugin", () => isPaused);
	const { proceed } = sandbox;
	let turns = 0;
	sandbox.proceed = () => {
		turns++;
		return proceed.call(sandbox);
	};
	return { ...runIn(sandbox, source, [], 25_000_000), steps: sandbox.eventSteps, turns };
}

describe("a pause at every checkpoint", () => {
	it.each(Object.entries(CASES))("changes nothing in %s", (_name, body) => {
		const source = `${PRELUDE} return show((function() ${body} end)())`;
		const expected = execFileSync("lua5.3", ["-"], { input: `io.write((function() ${source} end)())`, encoding: "utf8" });
		const [paused, unpaused] = [run(source, true), run(source, false)];
		expect([paused.failure, paused.value, unpaused.value]).toEqual([null, expected, expected]);

		// Each `spin` is a little longer than the steps between two checkpoints.
		expect(paused.turns).toBeGreaterThan(paused.steps / 2_500);
		expect(Math.abs(paused.steps - unpaused.steps)).toBeLessThan(paused.turns);
	});

	it.each([
		["statements", "x = 1 ".repeat(5000)],
		["one function", `return function() do ${"x = 1 ".repeat(5000)} end end`],
		["one table", `return { ${"1, ".repeat(7500)} }`],
		["one expression", `return function() return x${" + x".repeat(7500)} end`],
		["one path", `return function() return x${".x".repeat(7500)} end`]
	])("stops the compiling of %s", (_name, source) => {
		const host = new FakeHost();
		host.timeIsUp = () => true;
		host.run(`local function unused() ${source} end print("ran")`);
		expect(host.printed).toEqual(["ran"]);
		expect(host.pauses).toBeGreaterThan(100);
		expect(host.failure).toBeUndefined();
	});

	it("stops the memory walk too", () => {
		const churn = "for _ = 1, 30 do local _ = ('x'):rep(1000000) end";
		const turnsFor = (source: string) => run(source, true).turns;
		const keep = "local kept = {} for i = 1, 50000 do kept[i] = {} end ";
		expect(turnsFor(keep + churn) - turnsFor(keep) - turnsFor(churn)).toBeGreaterThan(200);
	});

	it("counts what a library function holds as memory", () => {
		const source = "local function nest() ('ab'):gsub('.', function(c) return c == 'a' and ('x'):rep(1000000) or nest() end) end nest()";
		expect(run(source, true).failure?.message).toMatch(/^memory limit/);
	});
});
