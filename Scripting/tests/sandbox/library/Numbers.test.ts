import { expect, it } from "vitest";
import { valueOf } from "../../support/RunLua";

/* Where we differ from Lua 5.3 on purpose. Reference.test.ts covers all that is the same. */

it.each([
	["2000000000 + 2000000000", "4000000000"],
	["30000000 * 100 // 150000000", "20"],
	["'buy ' .. 10 / 2", "buy 5"],
	["2 ^ 53", "9007199254740992"],
	["-2 ^ 53", "-9007199254740992"],
	["1e15", "1000000000000000"],
	["2 ^ 54", "1.8014398509482e+16"],
	["0 * -1.5", "0"],
	["0 / 0", "nan"],
	["table.concat({ 1.0, 2.5 }, ' ')", "1 2.5"],
	["('%s'):format(3.0)", "3"],
	["math.tointeger(2 ^ 53)", "9007199254740992"],
	["('%d'):format(3e9)", "3000000000"],
	["('%d'):format(100 / 3)", "33"],
	["('%5d'):format(-2.9)", "   -2"],
	["('%d'):format(-0.5)", "0"],
	["('%d'):format(1e22)", "10000000000000000000000"],
	["('%d'):format(2 ^ 62)", "4611686018427387904"],
	["math.mod(-7, 2)", "-1"],
	["math.mod(7.5, 2)", "1.5"],
	["table.maxn({})", "0"],
	["table.maxn({ 1, 2, [10] = 1, [10.5] = 1, [-20] = 1, x = 1 })", "10.5"],
	["table.maxn({ 1, nil, 3, [math.maxinteger] = 1 })", "9223372036854775807"],
	["unpack({ 7 })", "7"],
	["loadstring('return 8')()", "8"],
	["table.getn({ 1, 2 })", "2"],
	["math.pow(2, 10)", "1024"],
	["collectgarbage()", "0"],
	["collectgarbage('count') > 0", "true"]
])("%s is %s", (expression, text) => {
	expect(valueOf(`return tostring(${expression})`)).toBe(text);
});

it("keeps random numbers in their range, and reaches both ends", () => {
	expect(valueOf("math.randomseed(1) local seen = {} for _ = 1, 1000 do seen[math.random(-1, 1) + 2] = true end return #seen == 3 and not seen[0]")).toBe(true);
});

it("spreads random numbers over a range that is wider than a double", () => {
	expect(valueOf(`
		math.randomseed(1)
		local ones, zeros = 0, 0
		for _ = 1, 200 do
			local n = math.random(0, math.maxinteger)
			ones, zeros = ones | n, zeros | ~n
		end
		return ones == math.maxinteger and zeros == -1`)).toBe(true);
});

it("counts only what is live after a collection", () => {
	expect(valueOf(`
		local big = ("x"):rep(500000)
		collectgarbage()
		local before = collectgarbage("count")
		big = nil
		collectgarbage()
		return before - collectgarbage("count")`)).toBeCloseTo(500_000 / 1024, -1);
});
