type TokenKind = "plain" | "keyword" | "constant" | "string" | "comment" | "call";

export interface Token {
	readonly kind: TokenKind;
	readonly text: string;
}

/**
 * What a line leaves open for the next: nothing (""), a quoted string (its quote),
 * a long string (its closing bracket) or a long comment ("--" and its closing bracket).
 */
export type OpenConstruct = string;

interface Scan {
	readonly kind: TokenKind;
	readonly end: number;
	readonly open: OpenConstruct;
}

export const KEYWORDS = [
	"and", "break", "do", "else", "elseif", "end", "for", "function", "goto", "if",
	"in", "local", "not", "or", "repeat", "return", "then", "until", "while"
] as const;
export const CONSTANTS = ["true", "false", "nil"] as const;

const WORD_KINDS = new Map<string, TokenKind>([
	...KEYWORDS.map(word => [word, "keyword"] as const),
	...CONSTANTS.map(word => [word, "constant"] as const)
]);

/** The groups capture a long bracket's dashes and its level. A run of dots is one token, so that `..5` is not read as a fraction. */
const TOKEN_START = /(--)?\[(=*)\[|--|["']|[A-Za-z_]\w*|\.\.+|0[xX](?:[pP][+-]|[\w.])*|\.?\d(?:[eE][+-]|[\w.])*/g;
const QUOTE_OR_ESCAPE = /\\z\s*$|\\[^]?|["']/g;
const ARGUMENTS_START = /\s*[({"']/y;
const MAY_STAY_OPEN = /\[[=[]|\\/;

function scanQuoted(line: string, from: number, quote: string): Scan {
	QUOTE_OR_ESCAPE.lastIndex = from;
	for (let match = QUOTE_OR_ESCAPE.exec(line); match; match = QUOTE_OR_ESCAPE.exec(line)) {
		if (match[0] === quote) {
			return { kind: "string", end: match.index + 1, open: "" };
		}
		if (match[0] === "\\" || (match[0].startsWith("\\z") && QUOTE_OR_ESCAPE.lastIndex === line.length)) {
			return { kind: "string", end: line.length, open: quote };
		}
	}
	return { kind: "string", end: line.length, open: "" };
}

function scanOpen(line: string, from: number, open: OpenConstruct): Scan {
	if (open === '"' || open === "'") {
		return scanQuoted(line, from, open);
	}
	const kind = open.startsWith("--") ? "comment" : "string";
	const bracket = kind === "comment" ? open.slice(2) : open;
	const at = line.indexOf(bracket, from);
	return at < 0 ? { kind, end: line.length, open } : { kind, end: at + bracket.length, open: "" };
}

function kindOfWord(word: string, line: string, end: number): TokenKind {
	if (/^\.?\d/.test(word)) {
		return "constant";
	}
	ARGUMENTS_START.lastIndex = end;
	return WORD_KINDS.get(word) ?? (word[0] !== "." && ARGUMENTS_START.test(line) ? "call" : "plain");
}

function scanToken(line: string, match: RegExpExecArray): Scan {
	const [text, dashes = "", level] = match;
	const end = match.index + text.length;
	if (level !== undefined) {
		return scanOpen(line, end, `${dashes}]${level}]`);
	}
	if (text === "--") {
		return { kind: "comment", end: line.length, open: "" };
	}
	if (text === '"' || text === "'") {
		return scanQuoted(line, end, text);
	}
	return { kind: kindOfWord(text, line, end), end, open: "" };
}

/** Splits one line into coloured runs, which joined give the line back. */
export function readTokens(line: string, opening: OpenConstruct): { tokens: Token[]; open: OpenConstruct } {
	const tokens: Token[] = [];
	let coloured = 0;
	let start = 0;
	let scan: Scan = opening ? scanOpen(line, 0, opening) : { kind: "plain", end: 0, open: "" };
	for (;;) {
		if (scan.kind !== "plain") {
			if (start > coloured) {
				tokens.push({ kind: "plain", text: line.slice(coloured, start) });
			}
			tokens.push({ kind: scan.kind, text: line.slice(start, scan.end) });
			coloured = scan.end;
		}
		TOKEN_START.lastIndex = scan.end;
		const match = TOKEN_START.exec(line);
		if (!match) {
			break;
		}
		start = match.index;
		scan = scanToken(line, match);
	}
	if (coloured < line.length) {
		tokens.push({ kind: "plain", text: line.slice(coloured) });
	}
	return { tokens, open: scan.open };
}

/** The construct that `readTokens` would leave open. For most lines, one search answers this without tokenising. */
export function openAfter(line: string, opening: OpenConstruct): OpenConstruct {
	return opening || MAY_STAY_OPEN.test(line) ? readTokens(line, opening).open : "";
}

/** The token that a character typed at the end of `before` would belong to. */
export function tokenAtEnd(before: string, opening: OpenConstruct): Token {
	const { kind, text } = readTokens(`${before} `, opening).tokens.at(-1)!;
	return { kind, text: text.slice(0, -1) };
}
