import type { Json } from "@mud-client/protocol/types/Json";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { Sandbox } from "../../../src/sandbox/Sandbox";
import { toJson } from "../../../src/sandbox/values/ToJson";
import { LazyTable, type LuaInput } from "../../../src/sandbox/values/Values";
import { runIn, valueOf } from "../../support/RunLua";

/** What reaches the app when the source calls `save`. */
function saved(source: string, args: LuaInput[] = []) {
	const sandbox = new Sandbox();
	let json: Json | undefined;
	sandbox.setGlobal("save", ([value]) => {
		json = toJson(value);
	});
	const { failure } = runIn(sandbox, source, args);
	return failure?.message ?? JSON.stringify(json);
}

describe("into Lua", () => {
	it("makes whole numbers integers, beyond 32 bits too", () => {
		expect(valueOf("local t = ... return math.type(t[1]) .. math.type(t[2]) .. math.type(t[3])", [[3e9, 0.5, 1e300]])).toBe("integerfloatfloat");
	});

	it("gives text as UTF-8, and null as nil", () => {
		expect(valueOf("local t = ... return #t['é'] == 4 and t.none == nil and t.list[2] == nil and t.list[3]", [{ é: "😀", none: null, list: [1, null, 3] }])).toBe(3);
	});

	it("costs no steps", () => {
		expect(valueOf("return #...", [Array.from({ length: 30_000 }, () => ({ name: "x".repeat(100) }))], 20)).toBe(30_000);
	});

	it("cuts off data that is nested without end", () => {
		const deep = Array.from({ length: 100_000 }).reduce<LuaInput>(inner => [inner], 0);
		expect(valueOf("local t, depth = ..., 0 while t do t, depth = t[1], depth + 1 end return depth", [deep])).toBe(101);
	});

	it("gives each state and each event its own copy", () => {
		const data = { hp: 1 };
		const sandbox = new Sandbox();
		const change = "local t = ... t.hp = t.hp + 1 return t.hp";
		expect([sandbox, sandbox, new Sandbox()].map(state => runIn(state, change, [data]).value)).toEqual([2, 2, 2]);
	});

	it("keeps a key when another table with the same key loses it", () => {
		expect(valueOf("local a, b = ... a.hp = nil return next(b)", [{ hp: 1 }, { hp: 2 }])).toBe("hp");
	});

	it("builds a lazy field once, when it is read", () => {
		const built: string[] = [];
		const field = (name: string) => (source: string) => {
			built.push(name);
			return [source];
		};
		const lazy = () => new LazyTable({ a: field("a"), b: field("b") }, "x", 0);
		expect(valueOf("local t = ... return t.a == t.a and t.constructor == nil and t[1] == nil and t.a[1]", [lazy()])).toBe("x");
		expect(built).toEqual(["a"]);
		expect(valueOf("local keys = '' for key in pairs(...) do keys = keys .. key end return keys", [lazy()])).toBe("ab");
		expect(saved("save(...)", [lazy()])).toBe(`{"a":["x"],"b":["x"]}`);
	});
});

describe("out of Lua", () => {
	it.each([
		["{ [2] = 'b', [1] = 'a' }", `["a","b"]`],
		["{}", "{}"],
		["{ 1, nil, 3 }", `{"1":1,"3":3}`],
		["{ __proto__ = { polluted = true } }", `{"__proto__":{"polluted":true}}`],
		["'a\\xe9b\\xff'", `"a\ufffdb\ufffd"`],
		["setmetatable({ a = 1 }, { __index = error, __pairs = error, __len = error })", `{"a":1}`],
		["{ type }", "a function can't be passed to the app"],
		["{ [true] = 1 }", "a table with a boolean as a key can't be passed to the app"],
		["0 / 0", "a number that is infinite or not a number can't be passed to the app"]
	])("copies %s", (value, result) => {
		expect(saved(`save(${value})`)).toBe(result);
	});

	it("refuses a cycle, but not a table that appears twice", () => {
		expect(saved("local t = {} t.t = t save(t)")).toContain("contains itself");
		expect(saved("local t = { 1 } save({ t, t })")).toBe("[[1],[1]]");
	});

	it("allows 32 levels and 50,000 entries, and no more", () => {
		const nested = (depth: number) => saved(`local t = 1 for _ = 1, ${depth} do t = { t } end pcall(save, t)`);
		const wide = (count: number) => saved(`local t = {} for i = 1, ${count} do t[i] = 0 end pcall(save, t)`);
		expect([nested(32), wide(50_000)].map(json => json.length)).toEqual([65, 100_001]);
		expect(nested(33)).toContain("32 deep");
		expect(wide(50_001)).toContain("entries");
	});

	it("stops a value that is small in Lua and huge outside", () => {
		expect(saved("local t = {} for _ = 1, 30 do t = { 1, 2, 3, t, t } end save(t)")).toContain("entries");
		expect(saved("local s, t = ('x'):rep(1 << 20), {} for i = 1, 1000 do t[i] = s end save(t)")).toContain("step limit");
	});

	it("gives back the JSON that went in", () => {
		const { value } = fc.letrec<{ value: Json }>(tie => ({
			value: fc.oneof(
				{ maxDepth: 4 },
				fc.oneof(fc.string({ unit: "binary" }), fc.boolean(), fc.maxSafeInteger(), fc.double({ noNaN: true, noDefaultInfinity: true })),
				fc.array(tie("value"), { minLength: 1, maxLength: 4 }),
				fc.dictionary(fc.string({ unit: "binary" }), tie("value"), { maxKeys: 4 })
			)
		}));
		fc.assert(fc.property(value, json => saved("save(...)", [json]) === JSON.stringify(json)), { seed: 1, numRuns: 300 });
	});
});
