import fc from "fast-check";
import { expect, it } from "vitest";
import { Sandbox } from "../../../src/sandbox/Sandbox";
import { runIn, valueOf } from "../../support/RunLua";

/** Sets each range of keys to a value or to nil. Its model is a second table, which holds each key as text. */
const MODELLED = `
local t, model = {}, {}
local function keyFor(kind, n) return ({ n, n + 0.0, "k" .. n, (1 << 60) + n })[kind] end
local function nameOf(key) return "=" .. tostring(key) end

local function check()
	local count = 0
	for key, value in pairs(t) do
		assert(model[nameOf(key)] == value and t[key] == value and math.type(key) ~= "float")
		count = count + 1
	end
	for _ in pairs(model) do count = count - 1 end
	assert(count == 0, "pairs misses or repeats a key")
	assert((#t == 0 or t[#t] ~= nil) and t[#t + 1] == nil, "the length is no border")
end

for step, change in ipairs(...) do
	local kind, from, to, keep = table.unpack(change)
	if kind == 0 then
		local unseen = 0
		for _ in pairs(model) do unseen = unseen + 1 end
		for key in pairs(t) do
			unseen = unseen - 1
			if unseen % (from % 3 + 1) == 0 then t[key], model[nameOf(key)] = nil, nil end
		end
		assert(unseen == 0, "removing keys upset a traversal")
	else
		for n = from, to, from < to and 1 or -1 do
			local key = keyFor(kind, n)
			t[key], model[nameOf(key)] = keep and step or nil, keep and step or nil
		end
	end
	check()
end
return true`;

it("keeps every key through any mix of insertions and removals", () => {
	const index = fc.oneof(fc.integer({ min: -1, max: 12 }), fc.integer({ min: 0, max: 200 }));
	const change = fc.tuple(fc.constantFrom(0, 1, 1, 1, 1, 2, 3, 4), index, index, fc.boolean());
	fc.assert(fc.property(fc.array(change, { minLength: 5, maxLength: 20 }), changes => {
		expect(valueOf(MODELLED, [changes], 10_000_000)).toBe(true);
	}), { seed: 11, numRuns: 150 });
});

it.each([
	["a queue", "for i = 1, 50000 do t[i] = i t[i - 10] = nil end"],
	["a stack that has shrunk", "for i = 1, 50000 do t[i] = i end for i = 50000, 1, -1 do t[i] = nil end t[1] = 1"]
])("gives back the room that %s has left", (_name, source) => {
	const sandbox = new Sandbox();
	const before = sandbox.memoryBytes();
	expect(runIn(sandbox, `t = {} ${source}`, [], 10_000_000).failure).toBeNull();
	expect(sandbox.memoryBytes() - before).toBeLessThan(10_000);
});

it.each(["i", "-i"])("empties a table of the keys %s with next in linear steps", key => {
	expect(valueOf(`local t = {} for i = 1, 20000 do t[${key}] = i end while next(t) do t[next(t)] = nil end return true`, [], 1_000_000)).toBe(true);
});

it("tells apart the fields of a record that begin and end alike", () => {
	expect(valueOf("local t = { axb = 1, ayb = 2, [''] = 3 } return t['a' .. 'yb'] .. t.axb .. t[('x'):sub(2)] .. tostring(t.azb)")).toBe("213nil");
});
