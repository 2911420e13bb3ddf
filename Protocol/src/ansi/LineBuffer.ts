import { MAX_EDITED_LENGTH, MAX_LINE_LENGTH, MAX_LINKS_PER_LINE } from "../constants/Limits";
import type { Link } from "../types/Span";
import { NO_LINKS, type LinkRange } from "./Links";
import { ESC, withoutSgr } from "./Sgr";
import { StyleTracker } from "./StyleTracker";

/** Takes a line's clean text, the SGR sequence for the style that it starts in, and its links. */
type LineSink = (clean: string, opening: string, links: readonly LinkRange[]) => void;

export const TAB_STOP = " ".repeat(8);

const isLowSurrogate = (code: number): boolean => code >= 0xdc00 && code <= 0xdfff;

/** The last place at or before `limit` that is inside neither a sequence nor a surrogate pair. */
function safeCut(clean: string, limit: number): number {
	const sequence = clean.lastIndexOf(ESC, limit);
	if (sequence !== -1 && clean.indexOf("m", sequence) >= limit) {
		return sequence;
	}
	return limit > 0 && isLowSurrogate(clean.charCodeAt(limit)) ? limit - 1 : limit;
}

/** Takes visible characters off the end, and keeps the sequences among them, which later text depends on. */
function dropLast(clean: string, count: number): string {
	let end = clean.length;
	let left = count;
	let sequences = "";
	for (;;) {
		const sequence = clean.lastIndexOf(ESC, end - 1);
		const textStart = sequence === -1 ? 0 : clean.indexOf("m", sequence) + 1;
		if (left <= end - textStart) {
			return clean.slice(0, safeCut(clean, end - left)) + sequences;
		}
		left -= end - textStart;
		sequences = clean.slice(sequence, textStart) + sequences;
		end = sequence;
	}
}

/** Gathers clean text into lines of a bounded length. */
export class LineBuffer {
	/** Changes whenever the unfinished line's visible text does. */
	revision = 0;

	private readonly styles = new StyleTracker();
	private clean = "";
	private column = 0;
	private closedLinks = NO_LINKS;
	private openLink: Omit<LinkRange, "end"> | null = null;

	/** The last line was ended early, as a prompt is, and its line break may still arrive. */
	private awaitsBreak = false;

	constructor(private readonly sink: LineSink) {}

	/** The unfinished line's clean text. */
	get text(): string {
		return this.clean;
	}

	/** The sequence for the style that the unfinished line starts in. */
	get opening(): string {
		return this.styles.sgr;
	}

	/** How many visible characters the unfinished line has. */
	get width(): number {
		return this.column;
	}

	/** The unfinished line's links. */
	get links(): readonly LinkRange[] {
		const { openLink, closedLinks, column } = this;
		return openLink && column > openLink.start ? [...closedLinks, { ...openLink, end: column }] : closedLinks;
	}

	/** Sets the link for the text that follows. A link ends with its line, so an unclosed one affects only that line. */
	setLink(link: Link | null): void {
		this.closedLinks = this.links;
		this.openLink = link && this.closedLinks.length < MAX_LINKS_PER_LINE ? { start: this.column, link } : null;
	}

	append(clean: string): void {
		let rest = clean;
		while (this.clean.length + rest.length > MAX_LINE_LENGTH) {
			const cut = safeCut(rest, MAX_LINE_LENGTH - this.clean.length);
			this.add(rest.slice(0, cut));
			rest = rest.slice(cut);
			this.flush(this.column > 0);
		}
		this.add(rest);
	}

	appendTab(): void {
		this.append(TAB_STOP.slice(this.column % TAB_STOP.length));
	}

	/** Adds a line's last text, and its break. */
	endLine(clean: string): void {
		if (this.clean === "" && !this.awaitsBreak && this.openLink === null && clean.length <= MAX_LINE_LENGTH) {
			this.sink(clean, this.styles.advance(clean), NO_LINKS);
			return;
		}
		this.append(clean);
		this.flush(this.column > 0 || !this.awaitsBreak);
	}

	/** Drops the unfinished line, if it has visible text. A break straight after adds no blank line. */
	cut(): void {
		if (this.column > 0) {
			this.flush(false);
			this.awaitsBreak = true;
		}
	}

	/** The line so far held only hidden markup, so its break should add no blank line. */
	skipIfBlank(): void {
		this.awaitsBreak ||= this.column === 0;
	}

	/** Keeps only this many visible characters of the unfinished line. */
	truncate(width: number): void {
		const { clean, closedLinks, openLink } = this;
		if (width >= this.column || (width > 0 && clean.length > MAX_EDITED_LENGTH)) {
			return;
		}
		if (width === 0) {
			this.styles.advance(clean);
			this.clean = "";
			this.column = 0;
		}
		else {
			this.clean = dropLast(clean, this.column - width);
			this.column -= clean.length - this.clean.length;
		}
		const { column } = this;
		if (column < (closedLinks.at(-1)?.end ?? 0)) {
			this.closedLinks = closedLinks.filter(({ start }) => start < column).map(range => ({ ...range, end: Math.min(range.end, column) }));
		}
		this.openLink = openLink && { ...openLink, start: Math.min(openLink.start, column) };
		this.revision++;
	}

	private add(clean: string): void {
		const { length } = withoutSgr(clean);
		this.clean += clean;
		this.column += length;
		this.revision += length > 0 ? 1 : 0;
	}

	private flush(deliver: boolean): void {
		const { clean, links } = this;
		const opening = this.styles.advance(clean);
		this.clean = "";
		this.column = 0;
		this.revision++;
		this.closedLinks = NO_LINKS;
		this.openLink = null;
		this.awaitsBreak = false;
		if (deliver) {
			this.sink(clean, opening, links);
		}
	}
}
