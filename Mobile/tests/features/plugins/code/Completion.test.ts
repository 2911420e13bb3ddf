import { checkSyntax } from "@mud-client/scripting/plugin/SyntaxCheck";
import { Sandbox } from "@mud-client/scripting/sandbox/Sandbox";
import { expect, test } from "vitest";
import { completionsAt } from "@/features/plugins/code/Completion";
import { change } from "@/features/plugins/code/EditorState";
import { topicOf, VOCABULARY } from "@/features/plugins/code/Vocabulary";
import { editing, shown } from "../support/Keyboard";

function completions(marked: string) {
	const { document, selection } = editing(marked);
	return completionsAt(document, selection);
}

test.each([
	["h = on|", ["onLine", "onGMCP"]],
	["x = ongm|", ["onGMCP"]],
	["bar:set|", ["setText", "setHtml"]],
	["math.fl|", ["floor"]],
	["line.cap|", ["captures"]],
	["v.maxm|", ["maxmana", "maxmoves"]],
	["bar:draw{ { stro|", ["stroke", "strokeWidth"]],
	['onGMCP("$v|', ["$vitals"]],
	['widget{ kind = "ca|"', ["canvas"]],
	["local victim = 1\nsend(vic|)", ["victim"]],
	['setVar("$|', ["$vitals", "$room", "$input"]],
	['getVar("$se|', ["$session", "$settings"]],
	['onGMCP("$e|', ["$event"]],
	['onLine{ source = "sen|', ["sent"]],
	["map:ro|", ["room", "route"]],
	["echo(x, { noti|", ["notify"]],
	["return { pref|", ["prefix"]],
	["-- set|", ["setting"]],
	["-- setting: ink c|", ["colour"]],
	["-- on|", []],
	['echo("on|")', []],
	["x = 1|", []],
	["on|Line", []],
	["x = |", []]
])("%j offers %j", (marked, labels) => {
	expect(completions(marked).map(completion => completion.label)).toEqual(labels);
});

test.each([
	["tim|", "timer(|"],
	["tim|(1, f)", "timer|(1, f)"],
	["widget{ hei| }", "widget{ height = | }"],
	['getVar("$n|")', 'getVar("$now|")']
])("completing %j gives %j", (marked, expected) => {
	expect(shown(change(editing(marked), completions(marked)[0]!))).toBe(expected);
});

test("every key that is read from the manual is valid in a table", () => {
	expect(VOCABULARY.keys).toEqual(expect.arrayContaining(["onTap = ", "radius = ", "align = ", "repeating = "]));
	expect(checkSyntax(`t = { ${VOCABULARY.keys.map(key => `${key}1`).join(", ")} }`)).toBeNull();
});

test("every library function on offer exists in the sandbox", () => {
	const names = [...VOCABULARY.members].flatMap(([library, members]) => members.map(member => `${library}.${member.replace("(", "")}`));
	const sandbox = new Sandbox();
	sandbox.beginEvent(100_000);
	expect(sandbox.run(() => void sandbox.compile(names.map(name => `assert(${name}, "${name}")`).join("\n")).call([]))).toBeNull();
});

test("a line leads to the manual's entry for its last call", () => {
	expect(["bar:draw{", 'if x then send(getVar("a")) end', "sender = room"].map(topicOf)).toEqual(["w:draw", "getVar", null]);
});
