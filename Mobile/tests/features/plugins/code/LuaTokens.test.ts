import fc from "fast-check";
import { expect, test } from "vitest";
import { LuaDocument } from "@/features/plugins/code/LuaDocument";
import { openAfter, readTokens } from "@/features/plugins/code/LuaTokens";

function coloured(source: string) {
	return LuaDocument.from(source).lines
		.flatMap(line => readTokens(line.text, line.opening).tokens)
		.filter(token => token.kind !== "plain")
		.map(token => `${token.kind} ${token.text}`);
}

test.each([
	["local ending = nil", ["keyword local", "constant nil"]],
	['send("a -- b") -- "c"', ["call send", 'string "a -- b"', 'comment -- "c"']],
	["w:draw{ x1 = 0x1p-2, y = 1e+3, z = .5 }", ["call draw", "constant 0x1p-2", "constant 1e+3", "constant .5"]],
	["a = b..5", ["constant 5"]],
	[String.raw`a = "x\"y\\" .. 'it"s'`, [String.raw`string "x\"y\\"`, `string 'it"s'`]],
	['a = "unfinished\nreturn', ['string "unfinished', "keyword return"]],
	['a = "one\\\ntwo" or 1', ['string "one\\', 'string two"', "keyword or", "constant 1"]],
	['a = "one\\z  \n two" or b', ['string "one\\z  ', 'string  two"', "keyword or"]],
	["a = [==[\n]] end\n]==] end", ["string [==[", "string ]] end", "string ]==]", "keyword end"]],
	["--[[ a\nb ]] do", ["comment --[[ a", "comment b ]]", "keyword do"]],
	["---[[ a\ndo", ["comment ---[[ a", "keyword do"]],
	["t[a[1]] = constructor", ["constant 1"]]
])("colours %j", (source, expected) => {
	expect(coloured(source)).toEqual(expected);
});

const luaLike = fc.array(fc.constantFrom("\n", "\n", "[[", "]]", "[=[", "]=]", "--", '"', "'", "\\", "\\z", " ", "end", "x", "1.", "é"), { maxLength: 30 })
	.map(parts => parts.join(""));

test("a line's runs join to the line, and the quick reading of what it leaves open agrees with them", () => {
	fc.assert(fc.property(luaLike, source => {
		for (const { text, opening } of LuaDocument.from(source).lines) {
			const { tokens, open } = readTokens(text, opening);
			expect(tokens.map(token => token.text).join("")).toBe(text);
			expect(openAfter(text, opening)).toBe(open);
		}
	}), { seed: 1, numRuns: 500 });
});

test("an edited document is the same as one read afresh", () => {
	fc.assert(fc.property(luaLike, luaLike, fc.nat(), fc.nat(8), (source, text, at, length) => {
		const start = at % (source.length + 1);
		const end = Math.min(source.length, start + length);
		expect(LuaDocument.from(source).apply({ start, end, text })).toEqual(LuaDocument.from(source.slice(0, start) + text + source.slice(end)));
	}), { seed: 2, numRuns: 500 });
});

test("a key reads only its own line again", () => {
	const before = LuaDocument.from("x = 1\n".repeat(2000));
	const after = before.apply({ start: before.startOf(1000), end: before.startOf(1000), text: "y" });
	expect(after.lines.filter((line, index) => line !== before.lines[index]).map(line => line.text)).toEqual(["yx = 1"]);
});
