import { API_REFERENCE } from "@mud-client/scripting/reference/ApiReference";
import { SETTING_TYPES } from "@mud-client/scripting/types/Settings";
import { CONSTANTS, KEYWORDS } from "./LuaTokens";

const LUA_FUNCTIONS = "assert error getmetatable ipairs load next pairs pcall rawequal rawget rawlen rawset select setmetatable tonumber tostring type unpack xpcall";

const LUA_LIBRARIES = {
	string: "byte char find format gmatch gsub len lower match pack rep reverse sub unpack upper",
	table: "concat insert move pack remove sort unpack",
	math: "abs acos asin atan ceil cos deg exp floor fmod huge log max min modf pi pow rad random sin sqrt tan tointeger",
	utf8: "char codepoint codes len offset",
	coroutine: "create isyieldable resume running status wrap yield"
};
const LUA_VALUES = ["huge", "pi"];

/** Keys of results and reports, which the manual gives in prose. */
const UNLISTED_KEYS = "shape replace display prefix hp maxhp mana maxmana moves maxmoves name area exits".split(" ");

const entries = API_REFERENCE.flatMap(section => section.entries);
const callNames = entries.filter(entry => entry.signatures.length > 0).map(entry => entry.name);
const tables = entries.flatMap(entry => entry.tables);

function rowsUnder(heading: RegExp, call?: string): (readonly string[])[] {
	return (entries.find(entry => entry.name === call)?.tables ?? tables).filter(table => heading.test(table.headings[0]!)).flatMap(table => table.rows);
}

function namesUnder(heading: RegExp, call?: string): string[] {
	return rowsUnder(heading, call).map(row => row[0]!.replace(/[`"]/g, ""));
}

/** The names in a cell such as "x, y (its middle), size". */
function listedFields(heading: RegExp, call?: string): string[] {
	const lists = rowsUnder(heading, call).filter(row => call === undefined || row[1]!.split(",").length > 2);
	return lists.flatMap(row => row[1]!.replace(/\s*\(.*?\)/g, "").match(/\b\w+(?=[,:]|$)/g) ?? []).filter(word => word === word.toLowerCase());
}

/** The strings that the manual quotes as an option's values. A first column names the row itself, such as a reason that a wait ended. */
function quotedValues(): string[] {
	const descriptions = tables.flatMap(table => table.rows).flatMap(row => row.slice(1));
	return descriptions.flatMap(cell => cell.match(/`"\w+"`/g) ?? []).map(text => text.slice(2, -2));
}

function calls(names: readonly string[]): string[] {
	return names.map(name => LUA_VALUES.includes(name) ? name : `${name}(`);
}

/** The words that completion can offer, grouped by context, each as the text that it inserts. The API's names are read from its manual. */
export const VOCABULARY = {
	globals: [
		...calls(callNames.filter(name => !name.includes(":"))),
		...KEYWORDS,
		...CONSTANTS,
		...calls(LUA_FUNCTIONS.split(" ")),
		...Object.keys(LUA_LIBRARIES).map(library => `${library}.`)
	],
	members: new Map(Object.entries(LUA_LIBRARIES).map(([library, members]) => [library, calls(members.split(" "))])),
	methods: calls([...callNames.flatMap(name => name.split(":").slice(1)), ...LUA_LIBRARIES.string.split(" ")]),
	fields: [...namesUnder(/^Field of line/), ...listedFields(/^Name$/, "getVar"), ...listedFields(/^Name$/, "onGMCP"), "note"],
	keys: [...UNLISTED_KEYS, ...namesUnder(/^(?:Option|Field of any)/), ...listedFields(/^Shape$/)].map(key => `${key} = `),
	clientNames: new Map(["getVar", "setVar", "onGMCP"].map(call => [call, namesUnder(/^Name$/, call)])),
	headerKeys: ["name: ", "version: ", "description: ", "setting: "],
	settingTypes: SETTING_TYPES.map(type => `${type} `),
	optionValues: [...namesUnder(/^Shape$/), ...quotedValues()]
} as const;

/** The manual's entry for the last API call in a piece of code. */
export function topicOf(code: string): string | null {
	const words = code.match(/:?\w+/g) ?? [];
	return words.flatMap(word => callNames.filter(name => name.replace(/^\w+:/, ":") === word)).at(-1) ?? null;
}
