import type { Link } from "../types/Span";
import { NO_LINKS, type LinkRange } from "./Links";
import { RESET } from "./Sgr";
import { BACKGROUND, DEFAULT_STYLE, FOREGROUND, RGB, styleToSgr, type Style } from "./Style";
import { StyledText, type StyledRun } from "./StyledText";

const MASK = "********";

/** Letters and digits of the scripts that put spaces between words. */
const WORD_CHARACTERS = /^[\dA-Za-zÀ-ÖØ-öø-ɏͰ-ԯ]{2}$/;
const HEX_COLOUR = /^#([\da-f]{2})([\da-f]{2})([\da-f]{2})$/i;

function trueColour(layer: number, colour: string | undefined): string | null {
	const channels = HEX_COLOUR.exec(colour ?? "")?.slice(1);
	return channels ? [layer, RGB, ...channels.map(channel => parseInt(channel, 16))].join(";") : null;
}

function linksOf(runs: readonly StyledRun[]): readonly LinkRange[] {
	const links: LinkRange[] = [];
	let end = 0;
	for (const { text, link } of runs) {
		const start = end;
		end += text.length;
		const last = links.at(-1);
		if (last?.link === link && last.end === start) {
			links[links.length - 1] = { ...last, end };
		}
		else if (link) {
			links.push({ start, end, link });
		}
	}
	return links.length === 0 ? NO_LINKS : links;
}

/** None of them is empty. */
function runsBetween(runs: readonly StyledRun[], start: number, end: number): StyledRun[] {
	let offset = 0;
	return runs.map(({ text, style, link }) => {
		const part = text.slice(Math.max(0, start - offset), Math.max(0, end - offset));
		offset += text.length;
		return { text: part, style, link };
	}).filter(({ text }) => text !== "");
}

function fromRuns(runs: readonly StyledRun[]): StyledText {
	const visible = runs.filter(({ text }) => text !== "");
	const pieces = visible.map(({ text, style }) => {
		const opening = styleToSgr(style);
		return opening === "" ? text : opening + text + RESET;
	});
	return new StyledText(pieces.join(""), "", linksOf(visible));
}

/** The same text, all of it one link. This is the only way to make a command link. */
export function linked(content: StyledText, link: Link): StyledText {
	return fromRuns(content.runs().map(run => ({ ...run, link })));
}

/** One line from several pieces, each of which keeps its styles and links. */
export function joined(pieces: readonly StyledText[]): StyledText {
	return fromRuns(pieces.flatMap(piece => piece.runs()));
}

/** The sequence that turns a style on. Colours are `#rrggbb`. */
export function sgrFor(style: { fg?: string; bg?: string } & Partial<Omit<Style, "fg" | "bg">>): string {
	return styleToSgr({ ...DEFAULT_STYLE, ...style, fg: trueColour(FOREGROUND, style.fg), bg: trueColour(BACKGROUND, style.bg) });
}

/** Gives the text between two offsets of `text()` a `#rrggbb` foreground. */
export function highlight(content: StyledText, start: number, end: number, colour: string): StyledText {
	const fg = trueColour(FOREGROUND, colour);
	let offset = 0;
	return fromRuns(content.runs().flatMap(run => {
		const { text, style } = run;
		const from = Math.max(0, start - offset);
		const to = Math.max(from, end - offset);
		offset += text.length;
		return [{ ...run, text: text.slice(0, from) }, { ...run, text: text.slice(from, to), style: { ...style, fg } }, { ...run, text: text.slice(to) }];
	}));
}

/** Takes out each match of a global pattern. A line with none is returned as it is. */
export function remove(content: StyledText, pattern: RegExp): StyledText {
	const text = content.text();
	if (text.search(pattern) === -1) {
		return content;
	}
	// Clean text holds no NUL, so it can stand in for each removed character and keep the offsets.
	const marked = text.replace(pattern, found => "\0".repeat(found.length));
	let end = 0;
	return fromRuns(content.runs().map(run => {
		end += run.text.length;
		return { ...run, text: marked.slice(end - run.text.length, end).replace(/\0+/g, "") };
	}));
}

/** The text between two offsets of `text()`, with its styles and links. */
export function slice(content: StyledText, start: number, end: number): StyledText {
	return fromRuns(runsBetween(content.runs(), start, end));
}

/** Puts plain text in place of the text between two offsets, in the style that it began in. */
export function splice(content: StyledText, start: number, end: number, text: string): StyledText {
	const runs = content.runs();
	const style = runsBetween(runs, start, end)[0]?.style ?? DEFAULT_STYLE;
	const inserted = { text: StyledText.plain(text).text(), style, link: null };
	return fromRuns([...runsBetween(runs, 0, start), inserted, ...runsBetween(runs, end, Infinity)]);
}

/** Where the word next occurs other than as part of a longer one, or -1. */
export function indexOfWord(text: string, word: string, from = 0): number {
	const isInsideWord = (offset: number): boolean => WORD_CHARACTERS.test(text.charAt(offset - 1) + text.charAt(offset));
	let found = word === "" ? -1 : text.indexOf(word, from);
	while (found !== -1 && (isInsideWord(found) || isInsideWord(found + word.length))) {
		found = text.indexOf(word, found + 1);
	}
	return found;
}

/** Hides a secret wherever it is a whole word, even with colour codes inside it. */
export function mask(content: StyledText, secret: string): StyledText {
	const text = content.text();
	let found = indexOfWord(text, secret);
	if (found === -1) {
		return content;
	}
	let position = 0;
	let runEnd = 0;
	return fromRuns(content.runs().map(run => {
		runEnd += run.text.length;
		let masked = "";
		while (found !== -1 && found < runEnd) {
			masked += text.slice(position, found) + MASK;
			position = found + secret.length;
			found = indexOfWord(text, secret, position);
		}
		masked += text.slice(position, runEnd);
		position = Math.max(position, runEnd);
		return { ...run, text: masked };
	}));
}
