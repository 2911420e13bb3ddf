import type { Link, Span } from "../types/Span";
import { LineBuffer } from "./LineBuffer";
import { NO_LINKS, sizeOfLink, type LinkRange } from "./Links";
import { coloursOf } from "./Palette";
import { ESC, RESET, withoutSgr } from "./Sgr";
import type { Style } from "./Style";
import { DEFAULT_STATE, stateAfter } from "./StyleStates";
import { TextScanner } from "./TextScanner";

export interface StyledRun {
	text: string;
	readonly style: Style;
	readonly link: Link | null;
}

const CONTROL = /[\x00-\x1f\x7f-\x9f]/;

function splitAtLinks(runs: readonly StyledRun[], links: readonly LinkRange[]): StyledRun[] {
	const split: StyledRun[] = [];
	let offset = 0;
	let next = 0;
	for (const { text, style } of runs) {
		const runStart = offset;
		while (offset < runStart + text.length) {
			const range = links[next];
			const inside = range !== undefined && range.start <= offset;
			const end = Math.min(runStart + text.length, inside ? range.end : range?.start ?? Infinity);
			split.push({ text: text.slice(offset - runStart, end - runStart), style, link: inside ? range.link : null });
			offset = end;
			next += end === range?.end ? 1 : 0;
		}
	}
	return split;
}

/** One immutable line. It caches nothing, since tens of thousands stay in scrollback and few are ever read twice. */
export class StyledText {
	/**
	 * Only this package's parsers call the constructor. Other code uses `plain` or `parse`.
	 * @param clean Text with only printable characters and whole SGR sequences.
	 * @param opening The SGR sequence for the style that earlier lines left on.
	 * @param links The links, in order. None is empty, and none overlap.
	 */
	constructor(readonly clean: string, private readonly opening: string, private readonly links = NO_LINKS) {}

	/** One line in the default style. Escape sequences vanish, and line breaks become spaces. */
	static plain(text: string): StyledText {
		return new StyledText(CONTROL.test(text) ? StyledText.parse(text).map(line => line.text()).join(" ") : text, "");
	}

	/** Splits text into lines, carrying colours from one to the next. The result has at least one line, and a trailing line break doesn't add one. */
	static parse(ansi: string): StyledText[] {
		const parser = StyledText.parser();
		parser.write(ansi);
		return parser.end();
	}

	/** As `parse`, for text that is given in pieces. */
	static parser(): { write(ansi: string): void; end(): StyledText[] } {
		const parsed: StyledText[] = [];
		const lines = new LineBuffer((clean, opening, links) => parsed.push(new StyledText(clean, opening, links)));
		const scanner = new TextScanner(lines);
		return {
			write: ansi => scanner.write(ansi),
			end() {
				if (lines.width > 0 || parsed.length === 0) {
					lines.endLine("");
				}
				return parsed;
			}
		};
	}

	/** How many characters it keeps in memory, colour codes and links included. */
	get size(): number {
		return this.links === NO_LINKS ? this.clean.length : this.links.reduce((size, { link }) => size + sizeOfLink(link), this.clean.length);
	}

	get linkCount(): number {
		return this.links.length;
	}

	/** The plain text, with no escapes or control characters, and with tabs expanded. It is built on each call. */
	text(): string {
		return withoutSgr(this.clean);
	}

	/** The line as ANSI text that is safe to print on its own. It has only SGR sequences, so no links, and it ends in the default style. */
	ansi(): string {
		const { clean, opening } = this;
		return !clean.endsWith(RESET) && (opening !== "" || clean.includes(ESC)) ? opening + clean + RESET : opening + clean;
	}

	spans(): Span[] {
		// The fields are listed, because spreading them is several times slower.
		return this.runs().map(({ text, style, link }) => {
			const { fg, bg } = coloursOf(style);
			const { bold, underline, italic, inverse, strikethrough } = style;
			return { text, fg, bg, bold, underline, italic, inverse, strikethrough, link };
		});
	}

	/** An upper bound on the number of its runs, which is far quicker to find than they are. */
	mostRuns(): number {
		let count = 1 + 2 * this.links.length;
		for (let at = this.clean.indexOf(ESC); at !== -1; at = this.clean.indexOf(ESC, at + 1)) {
			count++;
		}
		return count;
	}

	/** The text in runs of one style and link, none empty. */
	runs(): StyledRun[] {
		return this.links.length === 0 ? this.styleRuns() : splitAtLinks(this.styleRuns(), this.links);
	}

	private styleRuns(): StyledRun[] {
		const runs: StyledRun[] = [];
		let state = DEFAULT_STATE;
		let lastSgr: string | null = null;
		(this.opening + this.clean).split(ESC).forEach((piece, index) => {
			const textStart = index === 0 ? 0 : piece.indexOf("m") + 1;
			if (index > 0) {
				state = stateAfter(state, piece.slice(1, textStart - 1));
			}
			const text = piece.slice(textStart);
			if (state.sgr === lastSgr) {
				runs[runs.length - 1]!.text += text;
			}
			else if (text !== "") {
				runs.push({ text, style: state.style, link: null });
				lastSgr = state.sgr;
			}
		});
		return runs;
	}
}
