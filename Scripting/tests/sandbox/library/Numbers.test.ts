import { expect, it } from "vitest";
import { failureOf, valueOf } from "../../support/RunLua";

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
	["math.maxinteger + 1 > math.maxinteger", "true"],
	["math.type(4294967296 * 4294967296)", "float"],
	["math.type(9007199254740993)", "float"],
	["math.tointeger(2 ^ 53)", "9007199254740992"],
	["('%d'):format(3e9)", "3000000000"],
	["('%d'):format(100 / 3)", "33"],
	["('%5d'):format(-2.9)", "   -2"],
	["('%d'):format(-0.5)", "0"],
	["('%d'):format(1e22)", "10000000000000000000000"],
	["~0", "4294967295"],
	["-1 & -1", "4294967295"],
	["1 << 31", "2147483648"],
	["1 << 32", "0"],
	["-1 >> 28", "15"],
	["-1 >> 0", "4294967295"],
	["2 ^ 40 + 5 | 0", "5"],
	["2 ^ 60 + 4096 & 0xFFFF", "4096"],
	["unpack({ 7 })", "7"],
	["loadstring('return 8')()", "8"],
	["table.getn({ 1, 2 })", "2"],
	["math.pow(2, 10)", "1024"],
	["collectgarbage()", "0"],
	["collectgarbage('count') > 0", "true"]
])("%s is %s", (expression, text) => {
	expect(valueOf(`return tostring(${expression})`)).toBe(text);
});

it.each([["+", 2 ** 31], ["-", -(2 ** 31)], ["*", 2 ** 31], ["&", -1], ["|", -2], ["~", -2], ["<<", 31], [">>", -31]])("folds %s as the VM computes it", (operator, right) => {
	expect(valueOf(`local a, b = 3, ${right} return a ${operator} b == 3 ${operator} (${right}) and a ${operator} b`)).toBeTypeOf("number");
});

it("keeps random numbers in their range, and reaches both ends", () => {
	expect(valueOf("math.randomseed(1) local seen = {} for _ = 1, 1000 do seen[math.random(-1, 1) + 2] = true end return #seen == 3 and not seen[0]")).toBe(true);
});

it("refuses to unpack an integer that it can't hold", () => {
	expect(failureOf("string.unpack('<j', ('\\127'):rep(8))")?.message).toContain("does not fit");
});
