import { t } from "@mud-client/locales";
import { complement, rangesSource, WORD_CHARACTERS } from "./CharacterSet";
import { LETTERS } from "./Letters";
import { RegexRefusal } from "./RegexRefusal";

/** Quoted text, an escape with its braces if it has any, a POSIX class, a group in another dialect, or a bracket. */
const TOKEN = /\\Q[^]*?(?:\\E|$)|\\[pPx]\{[^}]*\}|\\[^]|\[:\^?[a-z]+:\]|\(\?P<|\(\?P=\w+\)|\(\?[a-z-]+[):]|[[\]]/g;
const IGNORE_CASE = /^(\^|\\A)?\(\?i\)/;
const UNKNOWN_ESCAPE = /^\\[^bBcdDfknrsStuvwWx\W\d_]/;

/** The `\d` at each end stops a neighbouring dash, as in `[\w-x]`, from forming a range. `\s` does the same in `WIDENED_MEMBERS`. */
const WORD_MEMBERS = `\\d${rangesSource(WORD_CHARACTERS)}\\d`;
const WORD = `[${WORD_MEMBERS}]`;

/** Character classes of PCRE and RE2, each with its equivalent inside JavaScript's brackets. */
const MEMBERS = new Map([
	["\\h", " \\t\\xa0"],
	["\\p{L}", rangesSource(LETTERS)],
	["\\p{N}", "\\d"],
	["[:alpha:]", rangesSource(LETTERS)],
	["[:alnum:]", `${rangesSource(LETTERS)}\\d`],
	["[:word:]", "\\w"],
	["[:digit:]", "\\d"],
	["[:xdigit:]", "A-Fa-f\\d"],
	["[:space:]", "\\s"],
	["[:blank:]", " \\t"],
	["[:upper:]", "A-Z"],
	["[:lower:]", "a-z"],
	["[:punct:]", "!-/:-@\\[-`{-~"]
]);

const OUTSIDE_CLASSES = new Map([["\\A", "^"], ["\\z", "$"], ["\\Z", "$"], ["(?P<", "(?<"], ["\\p{L}", "[^\\W\\d_]"], ["\\P{L}", "[\\W\\d_]"]]);

const WIDENED_MEMBERS = new Map([["\\w", WORD_MEMBERS], ["\\W", `\\s${rangesSource(complement(WORD_CHARACTERS))}\\s`]]);
const WIDENED = new Map([
	["\\w", WORD],
	["\\W", `[^${WORD_MEMBERS}]`],
	["\\b", `(?:(?<=${WORD})(?!${WORD})|(?<!${WORD})(?=${WORD}))`],
	["\\B", `(?:(?<=${WORD})(?=${WORD})|(?<!${WORD})(?!${WORD}))`]
]);

function rewrite(source: string, replace: (token: string, isInClass: boolean) => string): string {
	let isInClass = false;
	return source.replace(TOKEN, token => {
		const replacement = replace(token, isInClass);
		isInClass = token === "[" || (isInClass && token !== "]");
		return replacement;
	});
}

function translate(token: string, isInClass: boolean): string {
	if (token.startsWith("\\Q")) {
		return token.slice(2).replace(/\\E$/, "").replace(/[\\^$.*+?()[\]{}|-]/g, "\\$&");
	}
	if (!isInClass && token.startsWith("[:")) {
		throw new RegexRefusal(t("patterns:bareClass", { token }));
	}
	const members = MEMBERS.get(token);
	const known = isInClass ? members : OUTSIDE_CLASSES.get(token) ?? (members && `[${members}]`);
	if (known !== undefined) {
		return known;
	}
	if (token.startsWith("(")) {
		return isInClass ? token : translateGroup(token);
	}
	if (token.startsWith("\\x{")) {
		throw new RegexRefusal(t("patterns:hexEscape", { token }));
	}
	if (/^(?:\\[pP]|\[:)/.test(token)) {
		throw new RegexRefusal(t("patterns:unknownClass", { token }));
	}
	if (UNKNOWN_ESCAPE.test(token)) {
		throw new RegexRefusal(t("patterns:unknownEscape", { token, letter: token[1] }));
	}
	return token;
}

function translateGroup(token: string): string {
	if (token.startsWith("(?P=")) {
		return `\\k<${token.slice("(?P=".length, -1)}>`;
	}
	throw new RegexRefusal(t("patterns:flags", { token }));
}

/**
 * Translates the regex syntax of other MUD clients into JavaScript's, or throws a RegexRefusal that says what to write.
 * JavaScript would read most of that syntax as plain letters. For example, `\A` would silently match an "A".
 */
export function toJavaScript(source: string): { body: string; ignoreCase: boolean } {
	return { body: rewrite(source.replace(IGNORE_CASE, "$1"), translate), ignoreCase: IGNORE_CASE.test(source) };
}

/** Expands `\w` and `\b` to cover the letters of every script, because the native engine only treats ASCII letters as word characters. */
export function withEveryScript(body: string): string {
	return rewrite(body, (token, isInClass) => (isInClass ? WIDENED_MEMBERS : WIDENED).get(token) ?? token);
}
