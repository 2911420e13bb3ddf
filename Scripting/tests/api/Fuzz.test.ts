import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { ECHO_OPTIONS } from "../../src/api/Echo";
import { GLOBALS } from "../../src/api/Globals";
import { LINE_OPTIONS } from "../../src/api/OnLine";
import { MESSAGE_OPTIONS } from "../../src/api/Send";
import { WIDGET_OPTIONS } from "../../src/api/Widget";
import { SHAPE_KINDS } from "../../src/arguments/Shapes";
import { hitTest } from "../../src/widgets/HitTest";
import { toPlainHtml } from "../../src/html/plain/PlainHtml";
import { start } from "../support/FakeHost";

const SETUP = `
	local canvas, text, html = widget{id = "c", kind = "canvas"}, widget{id = "t", kind = "text"}, widget{id = "h", kind = "html"}
	local handle, cyclic, long = timer(1, print), {}, ("x"):rep(70000)
	cyclic.data, cyclic[1] = cyclic, cyclic
	local hostile = setmetatable({}, {__index = error, __len = error, __pairs = error, __tostring = function() return {} end})`;

const WORDS = [
	"", "c", "t", "h", "red", "50%", "nan%", "*", "$now", "$vitals", "Char", "plugin", "session", "input", "side", "center", "canvas", "text", "html", "M0 0", "(", "%", "(.-)()",
	"[", "{{id}}{{1}}", "<a href=action:x>", "__proto__", "constructor", "\\255\\0", "a\\nb", "\\27[31", "\\u{D800}", "é"
];
const ATOMS = [
	"nil", "true", "false", "0", "-1", "0.5", "3", "2^53", "1e308", "1/0", "-1/0", "0/0", "print", "error", "function() return {gag = true, replace = long} end", "coroutine.yield",
	"coroutine.create(print)", "long", "cyclic", "hostile", "canvas", "handle", "_G", "line", ...WORDS.map(word => `"${word}"`)
];
const METHODS = ["canvas:draw", "text:setText", "html:setHtml", "canvas:size", "text:remove", "text:draw", "canvas.draw", "handle:cancel", "handle.cancel"];

const atom = fc.constantFrom(...ATOMS);
const tableOf = (keys: string[], value: fc.Arbitrary<string>, fixed = "") => fc
	.array(fc.tuple(fc.constantFrom(...keys), value), { maxLength: 3 })
	.map(fields => `{${fixed} ${fields.map(([key, content]) => `${key} = ${content}`).join(", ")}}`);
const shape = fc.constantFrom(...Object.entries(SHAPE_KINDS)).chain(([name, { schema, required }]) =>
	tableOf(Object.keys(schema), atom, `shape = "${name}", ${required.map(field => `${field} = ${field === "d" ? "'M0 0'" : 1},`).join(" ")}`));
const anyTable = tableOf(["[1]", "[2]", "[0.5]", "[true]", "[print]", "id", "__proto__", "expand", "append", "repeating", "label"], atom);
const value = fc.oneof(
	{ arbitrary: atom, weight: 6 },
	anyTable,
	...[ECHO_OPTIONS, LINE_OPTIONS].map(options => tableOf(Object.keys(options), atom)),
	tableOf(Object.keys(MESSAGE_OPTIONS), fc.oneof(atom, anyTable)),
	tableOf(Object.keys(WIDGET_OPTIONS), atom, `id = "n", kind = "canvas",`),
	fc.array(shape, { maxLength: 3 }).map(shapes => `{${shapes.join(", ")}}`)
);
const argumentLists = fc.array(fc.array(value, { maxLength: 3 }).map(values => values.join(", ")), { minLength: 20, maxLength: 20 });

describe("arbitrary arguments", () => {
	it.each([...Object.keys(GLOBALS), ...METHODS])("to %s end in a result or a Lua error", callee => {
		fc.assert(fc.property(argumentLists, lists => {
			const calls = lists.map(list => `pcall(function() ${callee}(${list}) end)`).join("\n");
			const host = start(`${SETUP} onLine({once = true}, function(_, line) ${calls} end)`);
			expect(host.failures).toEqual([]);
			host.line("first");
			host.line("\x1b[31msecond é");
			host.line("typed", "input");
			host.message("Char.Vitals", { hp: 1 });
			host.wait(1);
			for (const widget of host.widgets.values()) {
				const content = widget.content();
				const size = { width: 320, height: 100 };
				widget.resize(size);
				widget.tap({ id: content.kind === "canvas" ? hitTest(content.shapes, size, { x: 1, y: 1 }, () => true) : null, x: 1, y: 1 });
				expect(() => content.kind === "html" && toPlainHtml(content.html)).not.toThrow();
			}
			expect(host.failure?.message ?? "").not.toMatch(/^internal error/);
			expect(host.failure ? host.registered : 0).toBe(0);
			expect(host.sent.filter(sent => typeof sent === "string" && /[\r\n]/.test(sent))).toEqual([]);
		}), { seed: 11, numRuns: 25 });
	});
});
