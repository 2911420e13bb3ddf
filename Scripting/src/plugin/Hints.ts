import { t } from "@mud-client/locales";
import { likelyMeant } from "../utils/Nearest";

const UNDEFINED_NAME = /a nil value \((global|method) '(\w+)'\)/;

const KNOWN_NAMES = {
	global: ["send", "echo", "getVar", "setVar", "onLine", "onGMCP", "timer", "widget", "print", "string", "table", "math", "tonumber", "tostring", "pairs", "ipairs"],
	method: ["cancel", "draw", "setText", "setHtml", "size", "remove"]
};

/** Calls of Mudlet, MUSHclient and Blightmud, which people paste in. */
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
	[/near '!'/, "notEqual"],
	[/^unexpected symbol near '[&|]'/, "logic"],
	[/^syntax error near '[-+*]'/, "compoundAssignment"],
	[/^'(?:then|do)' expected near '='/, "comparison"],
	[/^invalid escape sequence/, "escape"],
	[/^(?:step|sustained work) limit passed/, "steps"],
	[/^memory limit passed/, "memory"]
] as const;

/** Lua's own messages are shorter, and the patterns above are then cheap. */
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

/** Advice on the slip that most often lies behind an error message. */
export function hintFor(message: string): string | null {
	const start = message.slice(0, EXAMINED_LENGTH);
	const [, kind, name] = UNDEFINED_NAME.exec(start) ?? [];
	const slip = (name === undefined ? GENERAL_SLIPS : SPECIFIC_SLIPS).find(([pattern]) => pattern.test(start));
	if (slip) {
		return t(`hints:${slip[1]}`);
	}
	return name === undefined ? null : hintForName(kind as keyof typeof KNOWN_NAMES, name);
}
