import { readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { CLIENT_MESSAGES, CLIENT_VARIABLES } from "../../src/api/ClientValues";
import { DRAW_OPTIONS } from "../../src/api/Draw";
import { ECHO_OPTIONS } from "../../src/api/Echo";
import { CALL_LIMITS } from "../../src/api/Limits";
import { LINE_FIELDS } from "../../src/api/LineValue";
import { LINE_OPTIONS } from "../../src/api/OnLine";
import { COMMAND_OPTIONS, MESSAGE_OPTIONS } from "../../src/api/Send";
import { CLIENT_SETTERS } from "../../src/api/SetVar";
import { TEXT_OPTIONS } from "../../src/api/SetText";
import { TIMER_OPTIONS } from "../../src/api/Timer";
import { WIDGET_OPTIONS } from "../../src/api/Widget";
import { SHAPE_KINDS, STYLE_FIELDS } from "../../src/arguments/Shapes";
import { API_REFERENCE } from "../../src/reference/ApiReference";
import { EXAMPLE_PLUGINS } from "../../src/reference/ExamplePlugins";
import { LIMITS } from "../../src/sandbox/Limits";
import { Sandbox } from "../../src/sandbox/Sandbox";
import { embeddedFiles } from "../../tools/Embedded";
import { start } from "../support/FakeHost";

const DEFINITIONS = readFileSync(new URL("../../definitions/mud-client.lua", import.meta.url), "utf8");
const ENTRIES = API_REFERENCE.flatMap(section => section.entries);

const captured = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(match => match[1]!);
const rowsOf = (entry: string, heading: string) => ENTRIES.find(({ name }) => name === entry)!.tables.find(table => table.headings[0] === heading)!.rows;
const documented = (entry: string, heading: string) => new Set(rowsOf(entry, heading).map(row => row[0]!.replaceAll("`", "")));
const defined = (...classes: string[]) => new Set(classes.flatMap(name => captured(DEFINITIONS.split(`---@class ${name}\n`)[1]!.split("\n\n")[0]!, /@field (\w+)/g)));

function luaOwnGlobals() {
	const sandbox = new Sandbox();
	let names = "";
	sandbox.run(() => {
		names = String(sandbox.compile(`local names = "" for name in pairs(_G) do names = names .. " " .. name end return names`).call([]));
	});
	return names.split(" ");
}

describe("the manual, the definitions and the API", () => {
	it("are what the app embeds (if not, run: npx tsx Scripting/tools/Embed.ts)", () => {
		expect({ "Manual.json": API_REFERENCE, "Examples.json": EXAMPLE_PLUGINS }).toEqual(embeddedFiles());
	});

	it("have the same functions and methods", () => {
		const { printed } = start(`
			for prefix, names in pairs{[""] = _G, ["handle:"] = timer(1, print), ["map:"] = getVar("$map"), ["w:"] = widget{id = "w", kind = "text"}} do
				for name in pairs(names) do print(prefix .. name) end
			end`);
		const own = luaOwnGlobals();
		const registered = new Set(printed.filter(name => !own.includes(name)));
		expect(new Set(ENTRIES.filter(entry => entry.signatures.length > 0).map(entry => entry.name))).toEqual(registered);
		expect(new Set(captured(DEFINITIONS, /^function ([\w:]+)/gm))).toEqual(registered);
	});

	it.each([
		["send", "Option", ["CommandOptions", "ProtocolMessage"], { ...COMMAND_OPTIONS, ...MESSAGE_OPTIONS }],
		["echo", "Option", ["Look", "EchoOptions: Look"], ECHO_OPTIONS],
		["onLine", "Option", ["LineOptions"], LINE_OPTIONS],
		["onLine", "Field of line", ["Line"], LINE_FIELDS],
		["timer", "Option", ["TimerOptions"], TIMER_OPTIONS],
		["widget", "Option", ["WidgetOptions"], WIDGET_OPTIONS],
		["w:draw", "Option", ["DrawOptions"], DRAW_OPTIONS],
		["w:setText", "Option", ["TextOptions"], TEXT_OPTIONS]
	])("agree on %s: %s", (entry, heading, classes, fields) => {
		expect(documented(entry, heading)).toEqual(new Set(Object.keys(fields)));
		expect(defined(...classes)).toEqual(new Set(Object.keys(fields)));
	});

	it("agree on shapes", () => {
		const common = ["shape", ...documented("w:draw", "Field of any shape")];
		const inManual = rowsOf("w:draw", "Shape").map(([name, fields]) => [name!.replaceAll("`", ""), new Set([...common, ...fields!.replace(/ \(.*?\)/g, "").split(", ")])]);
		const registered = Object.entries(SHAPE_KINDS).map(([name, kind]) => [name, new Set(Object.keys(kind.schema))] as const);
		expect(common).toEqual(["shape", ...Object.keys(STYLE_FIELDS)]);
		expect(inManual).toEqual(registered);
		expect(defined("Shape")).toEqual(new Set(registered.flatMap(([, fields]) => [...fields])));
	});

	it.each([
		["getVar", [...CLIENT_VARIABLES.keys()], /fun\(name: "(\$\w+)"\)/g],
		["setVar", [...CLIENT_SETTERS.keys()], /fun\(name: "(\$\w+)", value/g],
		["onGMCP", CLIENT_MESSAGES, /fun\(name: "(\$\w+)", fn/g]
	])("agree on the $ names of %s", (entry, names, overload) => {
		expect(documented(entry, "Name")).toEqual(new Set(names));
		expect(captured(DEFINITIONS, overload)).toEqual(names);
	});

	it.each([["Limits", "Limit", LIMITS], ["Limits of these calls", "What", CALL_LIMITS]])("agree on %s", (entry, heading, limits) => {
		const units: Record<string, number> = { KiB: 1024, MiB: 1024 * 1024 };
		const figures = rowsOf(entry, heading).flatMap(row => [...row[1]!.matchAll(/(\d[\d,]*)(?: (\wiB))?/g)]);
		expect(figures.map(([, digits, unit]) => Number(digits!.replaceAll(",", "")) * (units[unit!] ?? 1))).toEqual(Object.values(limits));
	});
});

describe("the manual's examples", () => {
	const LINES = ["You are thirsty.", "You are hungry.", "Ann tells you 'hi'", "The rat is dead!", "The gate opens.", "You get a sword.", "Ann has arrived.", "<3/10hp>", "[7] Hall"];

	it.each(ENTRIES.filter(entry => entry.example !== null))("$name runs", ({ example }) => {
		const host = start(example!);
		host.message("$connect");
		host.message("$vitals", { hp: 3, maxhp: 10 });
		host.message("$room", { id: "1", name: "Hall", area: "Keep", exits: { down: "2" } });
		host.message("Char.Status", {});
		LINES.forEach(line => host.line(line));
		["hunt rat", "where hall", "goto hall", "spellup", "primes"].forEach(command => host.line(command, "input"));
		host.line("look", "sent");
		host.message("$event.loot", { item: "a sword" });
		host.widgets.forEach(widget => widget.resize({ width: 320, height: 40 }));
		host.widgets.forEach(widget => widget.tap({ id: "look", x: 1, y: 1 }));
		host.wait(301);
		expect(host.failures).toEqual([]);
	});
});
