import type { LineBuffer } from "./LineBuffer";
import { HYPERLINK_START, MAX_HYPERLINK_LENGTH, readHyperlink } from "./Links";

const NUL = 0;
const TAB = 9;
const LF = 10;
const CR = 13;
const ESCAPE = 27;

/**
 * Printable text and SGR sequences, which is nearly all that a game sends: one native match finds a whole line.
 * The counts bound the matcher's stack.
 */
const CLEAN_RUN = /[ -~\xa0-\uffff]*(?:\x1b\[[0-;]{0,128}m[ -~\xa0-\uffff]*){0,256}/y;

/** Any escape sequence, less its last character: a control sequence, a control string such as a title, or a short one. */
const SEQUENCE_BODY = /\x1b(?:\[[ -?]*|[\]PX^_][^\x00\x07\n\x18\x1a\x1b\x9c]*|[ -/]*)/y;
const CONTROL_STRING = /^\x1b[\]PX^_]/;

/** Longer than any sequence that is read, so the rest of an unfinished sequence can be forgotten. */
const MAX_HELD_LENGTH = MAX_HYPERLINK_LENGTH;

/** The line-end characters just read. */
type Ending = "none" | "cr" | "lf" | "lf cr" | "cr nul";

/** Splits a stream of decoded text into clean text and line breaks. Other sequences and controls vanish. */
export class TextScanner {
	/** The start of a sequence that the last text left unfinished. */
	private held = "";
	private ending: Ending = "none";

	constructor(private readonly lines: LineBuffer) {}

	write(decoded: string): void {
		const text = this.held + decoded;
		const { length } = text;
		this.held = "";
		let position = 0;
		while (position < length) {
			CLEAN_RUN.lastIndex = position;
			CLEAN_RUN.test(text);
			const end = CLEAN_RUN.lastIndex;
			position = end > position ? this.readRun(text, position, end) : this.readControl(text, position);
		}
	}

	/** Forgets an unfinished sequence. */
	dropSequence(): void {
		this.held = "";
	}

	/** Forgets an unfinished control string, which would swallow whatever text comes next. */
	dropControlString(): void {
		if (CONTROL_STRING.test(this.held)) {
			this.dropSequence();
		}
	}

	/** Takes the usual line ends along with the run, to save a match for each. */
	private readRun(text: string, start: number, end: number): number {
		const clean = text.slice(start, end);
		const first = end < text.length ? text.charCodeAt(end) : NUL;
		const second = end + 1 < text.length ? text.charCodeAt(end + 1) : NUL;
		if (first === LF) {
			this.ending = second === CR ? "lf cr" : "lf";
			this.lines.endLine(clean);
			return second === CR ? end + 2 : end + 1;
		}
		this.ending = "none";
		if (first === CR && second === LF) {
			this.lines.endLine(clean);
			return end + 2;
		}
		this.lines.append(clean);
		return end;
	}

	private readControl(text: string, position: number): number {
		const before = this.ending;
		this.ending = "none";
		switch (text.charCodeAt(position)) {
			case ESCAPE:
				return this.skipSequence(text, position);
			case TAB:
				this.lines.appendTab();
				break;
			case CR:
				this.ending = before === "lf" ? "lf cr" : "cr";
				break;
			case NUL:
				if (before === "cr") {
					this.ending = "cr nul";
					this.lines.endLine("");
				}
				break;
			case LF:
				// CR NUL LF is one break, from a server that escapes every CR.
				if (before !== "cr nul") {
					this.ending = before === "cr" ? "none" : "lf";
					this.lines.endLine("");
				}
				break;
		}
		return position + 1;
	}

	private skipSequence(text: string, start: number): number {
		SEQUENCE_BODY.lastIndex = start;
		SEQUENCE_BODY.test(text);
		const end = SEQUENCE_BODY.lastIndex;
		if (end === text.length) {
			this.held = text.slice(start, start + MAX_HELD_LENGTH);
			return end;
		}
		if (text.startsWith(HYPERLINK_START, start)) {
			this.lines.setLink(readHyperlink(text.slice(start, end)));
		}
		const last = text[end]!;
		return last >= "0" && last <= "~" ? end + 1 : end;
	}
}
