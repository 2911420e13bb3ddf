import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { ENGINES, HermesProgram } from "../../support/HermesProgram";
import { valueOf } from "../../support/RunLua";

const CALLS_EACH = 120;

const FUNCTIONS = (valueOf(`
	local names = {}
	for name, value in pairs(_G) do
		if type(value) == "function" then names[#names + 1] = name end
		for field, inner in pairs(type(value) == "table" and value ~= _G and value or {}) do
			if type(inner) == "function" then names[#names + 1] = name .. "." .. field end
		end
	end
	return table.concat(names, " ")`) as string).split(" ");

const NUMBERS = ["0", "1", "1", "2", "3", "-1", "-2", "36", "255", "0.5", "-0.0", "0/0", "1/0", "-1/0", "2^31", "2^32", "2^53", "-2^53", "1e308", "5e-324", "45000", "math.maxinteger", "math.mininteger"];
const STRINGS = [
	"", "a", "abc abc", "1", "0x", "#", "count", "é\\xff\\0", "\\x80\\x80", "\\xf4\\x90\\x80\\x80", "\\27Lua", "__proto__", "return ...", "=", "@",
	"%", "%1", "(.)()", "[", "%b", "%f[%z]", ".-", "^", "%s%q", "%d", "%c%x", "%99.99f", "%#.0a", "%.99g", "%5s", "i16", "I3", "s1", "s16", "z", "c9", "!16Xi16", ">dfn"
].map(text => `"${text}"`);
const OTHERS = [
	"nil", "nil", "true", "false", "('x'):rep(5000)", "{}", "{ 3, 1, 2 }", "{ 'a', {}, nil, 0/0 }", "_G", "string", "type", "error", "pcall", "coroutine.yield",
	"function() end", "function(...) return ... end", "function() return 'x' end", "function() error() end", "('a'):gmatch('.')", "utf8.codes('é')", "ipairs({})",
	"coroutine.create(error)", "coroutine.create(coroutine.yield)", "coroutine.running()", "coroutine.wrap(pcall)",
	"hostile(error)", "hostile(function() return 2^53 end)", "hostile(function(t) return t end)", "hostile(coroutine.yield)", "hostile('x')", "hostile({})",
	"table.unpack({}, 1, 30)"
];

const PRELUDE = `function hostile(value)
	local metatable = {}
	for name in ("index newindex len lt le eq call concat tostring name pairs"):gmatch("%a+") do metatable["__" .. name] = value end
	return setmetatable({}, metatable)
end`;

const values = fc.oneof(fc.constantFrom(...NUMBERS), fc.constantFrom(...STRINGS), fc.constantFrom(...OTHERS));

// A function that is returned is called too, as iterators are exposed functions as well.
const shapes = fc.constantFrom("CALL", "coroutine.wrap(function() return CALL end)()", "local f = CALL f(ARGS) f(ARGS)");

function callsOf(name: string, seed: number): string[] {
	const call = fc.tuple(shapes, fc.array(values, { maxLength: 5 })).map(([shape, args]) => shape.replace("CALL", `${name}(ARGS)`).replaceAll("ARGS", () => args.join(", ")));
	return fc.sample(call, { seed, numRuns: CALLS_EACH });
}

const program = await HermesProgram.bundle(new URL("../../support/RunLua.ts", import.meta.url));

describe.each(ENGINES)("on %s", engine => {
	it("no call to the standard library ends in a JS exception or a hang", async () => {
		const calls = FUNCTIONS.flatMap((name, index) => callsOf(name, index + (engine === "node" ? 0 : FUNCTIONS.length)));
		const messages = await program.call<(string | null)[]>(engine, "messagesOf", { prelude: PRELUDE, sources: calls });

		expect(FUNCTIONS.length).toBeGreaterThan(80);
		expect(messages.filter(message => message === null).length).toBeGreaterThan(calls.length / 10);
		expect(calls.flatMap((call, index) => messages[index]?.includes("internal error") ? [`${call}: ${messages[index]}`] : [])).toEqual([]);
	}, 600_000);
});
