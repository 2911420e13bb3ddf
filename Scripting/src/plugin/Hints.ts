import { t } from "@mud-client/locales";
import { likelyMeant } from "../utils/Nearest";

const UNDEFINED_NAME = /a nil value \((global|method|field) '(\w+)'\)/;

const KNOWN_NAMES = {
	global: ["send", "echo", "getVar", "setVar", "onLine", "onGMCP", "timer", "widget", "print", "string", "table", "math", "tonumber", "tostring", "pairs", "ipairs"],
	method: ["cancel", "wait", "draw", "setText", "setHtml", "size", "remove"]
};

/** Functions of Mudlet, MUSHclient and Blightmud that turn up in pasted scripts, each with its equivalent here. */
const OTHER_CLIENTS = new Map([
	["cecho decho hecho Note ColourNote blight", "echo"],
	["tempTimer DoAfter AddTimer", "timer"],
	["tempTrigger tempRegexTrigger tempAlias AddTrigger AddAlias", "onLine"],
	["gmcp registerAnonymousEventHandler", "onGMCP"],
	["sendGMCP expandAlias Execute mud", "send"],
	["GetVariable", "getVar"],
	["SetVariable", "setVar"],
	["matches", "line.captures"],
	["Geyser WindowCreate", "widget"]
].flatMap(([names, call]) => names!.split(" ").map(name => [name, call!] as const)));

/** Names of Lua 5.1 and 5.2 that are gone, each with the code to write instead. */
const OLDER_LUA = new Map(Object.entries({
	"global setfenv": "local _ENV = env",
	"global getfenv": "_ENV",
	"global module": "local M = {}",
	"global newproxy": "setmetatable({}, {})",
	"global gcinfo": "collectgarbage(\"count\")",
	"global bit": "bit32",
	"global arg": "table.pack(...)",
	"field gfind": "string.gmatch",
	"method gfind": "text:gmatch(pattern)",
	"field foreach": "for key, value in pairs(t) do",
	"field foreachi": "for index, value in ipairs(t) do",
	"field setn": "t.n = n",
	"field log10": "math.log(x, 10)",
	"field atan2": "math.atan(y, x)",
	"field ldexp": "x * 2 ^ n",
	"field frexp": "math.floor(math.log(x, 2)) + 1",
	"field cosh": "(math.exp(x) + math.exp(-x)) / 2",
	"field sinh": "(math.exp(x) - math.exp(-x)) / 2",
	"field tanh": "1 - 2 / (math.exp(2 * x) + 1)"
}));

const SPECIFIC_SLIPS = [
	[/\(global 'os'\)/, "clock"],
	[/\(global 'io'\)/, "files"],
	[/\(global '(?:require|package|dofile|loadfile)'\)/, "modules"],
	[/\(global 'debug'\)/, "debugging"]
] as const;

const GENERAL_SLIPS = [
	[/^attempt to compare (?:string with number|number with string)|number expected, got string/, "tonumber"],
	[/^attempt to perform arithmetic on a string/, "joinText"],
	[/^attempt to (?:compare (?:nil with|\w+ with nil|two nil)|(?:concatenate|perform arithmetic on|index) a nil)/, "missingValue"],
	[/has no integer representation/, "wholeNumber"],
	[/near '!'/, "notEqual"],
	[/^unexpected symbol near '[&|]'/, "logic"],
	[/^syntax error near '[-+*]'/, "compoundAssignment"],
	[/^'(?:then|do)' expected near '='/, "comparison"],
	[/^invalid escape sequence/, "escape"],
	[/^(?:step|sustained work) limit passed/, "steps"],
	[/^memory limit passed/, "memory"]
] as const;

/** Only this much of a message is examined, which keeps the patterns above cheap. Lua's own messages are shorter. */
const EXAMINED_LENGTH = 200;

function hintForName(kind: keyof typeof KNOWN_NAMES, name: string): string | null {
	const call = OTHER_CLIENTS.get(name);
	const meant = likelyMeant(name, KNOWN_NAMES[kind]);
	if (kind === "global" && call) {
		return t("hints:otherClient", { name, call });
	}
	if (meant) {
		return t("hints:misspelt", { name: meant });
	}
	return kind === "global" ? t("hints:undefinedName", { name }) : null;
}

/** A hint about the most likely cause of an error message, or null if there is none. */
export function hintFor(message: string): string | null {
	const start = message.slice(0, EXAMINED_LENGTH);
	const [, kind, name] = UNDEFINED_NAME.exec(start) ?? [];
	const code = OLDER_LUA.get(`${kind} ${name}`);
	if (code !== undefined) {
		return t("hints:olderLua", { name, code });
	}
	const isNamed = name !== undefined && kind !== "field";
	const slip = (isNamed ? SPECIFIC_SLIPS : GENERAL_SLIPS).find(([pattern]) => pattern.test(start));
	if (slip) {
		return t(`hints:${slip[1]}`);
	}
	return isNamed ? hintForName(kind as keyof typeof KNOWN_NAMES, name) : null;
}
