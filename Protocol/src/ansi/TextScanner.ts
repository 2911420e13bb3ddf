import { Cursor } from "./Cursor";
import type { LineBuffer } from "./LineBuffer";
import { HYPERLINK_START, MAX_HYPERLINK_LENGTH, readHyperlink } from "./Links";
import { MxpFilter } from "./MxpFilter";

const NUL = 0;
const BACKSPACE = 8;
const TAB = 9;
const LF = 10;
const CR = 13;
const ESCAPE = 27;

/**
 * Matches printable text and SGR sequences, which is nearly all that a game sends, so one native match finds a whole line.
 * The repeat limits bound the regex engine's stack.
 */
const CLEAN_RUN = /[ -~\xa0-\uffff]*(?:\x1b\[[0-;]{0,128}m[ -~\xa0-\uffff]*){0,256}/y;

/** Matches any escape sequence except for its last character: a control sequence, a control string such as a window title, or a short escape. */
const SEQUENCE_BODY = /\x1b(?:\[[ -?]*|[\]PX^_][^\x00\x07\n\x18\x1a\x1b\x9c]*|[ -/]*)/y;
const NUMERIC_SEQUENCE = /^\x1b\[[\d;]{0,32}$/;
const SGR_OR_TEXT = /\x1b[^m]*m|[^\x1b]+/g;
const CONTROL_STRING = /^\x1b[\]PX^_]/;

/** No sequence that the client understands is longer than this, so the rest of a longer one can be dropped. */
const MAX_HELD_LENGTH = MAX_HYPERLINK_LENGTH;

/** The line-end characters just read. */
type Ending = "none" | "cr" | "lf" | "lf cr" | "cr nul";

/** Splits a stream of decoded text into clean text and line breaks, following the cursor. Other sequences and controls vanish. */
export class TextScanner {
	private readonly cursor: Cursor;
	private readonly mxp = new MxpFilter();

	/** The start of a sequence that the last text left unfinished. */
	private held = "";
	private ending: Ending = "none";

	constructor(private readonly lines: LineBuffer) {
		this.cursor = new Cursor(lines);
	}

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

	/** Forgets an unfinished sequence, and shows an unfinished tag as the text that it was. */
	dropSequence(): void {
		this.held = "";
		this.print(this.mxp.release());
	}

	/** Forgets an unfinished control string, which would swallow whatever text comes next. */
	dropControlString(): void {
		if (CONTROL_STRING.test(this.held)) {
			this.held = "";
		}
	}

	/** Reads a run of clean text. Common line endings are consumed with it, which saves a regex match for each. */
	private readRun(text: string, start: number, end: number): number {
		const clean = text.slice(start, end);
		if (this.cursor.moved || this.mxp.isOn || this.mxp.hidTag) {
			this.readSlowly(clean);
			return end;
		}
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

	/** The slow path, for a run that may contain MXP tags or follows a cursor move. */
	private readSlowly(clean: string): void {
		this.ending = "none";
		for (const piece of clean.match(SGR_OR_TEXT)!) {
			if (piece.charCodeAt(0) === ESCAPE) {
				this.lines.append(piece);
			}
			else {
				this.print(this.mxp.filter(piece));
			}
		}
	}

	private print(text: string): void {
		if (text !== "") {
			this.cursor.settle();
			this.lines.append(text);
		}
	}

	private endLine(): void {
		this.print(this.mxp.release());
		if (this.mxp.hidTag) {
			this.lines.skipIfBlank();
		}
		this.mxp.endLine();
		this.lines.endLine("");
		this.cursor.settle();
	}

	private readControl(text: string, position: number): number {
		const before = this.ending;
		this.ending = "none";
		switch (text.charCodeAt(position)) {
			case ESCAPE:
				return this.readSequence(text, position);
			case BACKSPACE:
				this.cursor.backspace();
				break;
			case TAB:
				this.cursor.settle();
				this.lines.appendTab();
				break;
			case CR:
				this.ending = before === "lf" ? "lf cr" : "cr";
				this.print(this.mxp.release());
				this.cursor.moveTo(0);
				break;
			case NUL:
				if (before === "cr") {
					this.ending = "cr nul";
					this.endLine();
				}
				break;
			case LF:
				// CR NUL LF is one break, from a server that escapes every CR.
				if (before !== "cr nul") {
					this.ending = before === "cr" ? "none" : "lf";
					this.endLine();
				}
				break;
		}
		return position + 1;
	}

	private readSequence(text: string, start: number): number {
		SEQUENCE_BODY.lastIndex = start;
		SEQUENCE_BODY.test(text);
		const end = SEQUENCE_BODY.lastIndex;
		if (end === text.length) {
			this.held = text.slice(start, start + MAX_HELD_LENGTH);
			return end;
		}
		const last = text[end]!;
		this.obey(text.slice(start, end), last);
		return last >= "0" && last <= "~" ? end + 1 : end;
	}

	private obey(body: string, last: string): void {
		if (body.startsWith(HYPERLINK_START)) {
			this.lines.setLink(readHyperlink(body));
		}
		else if (NUMERIC_SEQUENCE.test(body)) {
			const numbers = body.slice(2).split(";").map(Number);
			if (last === "z") {
				this.print(this.mxp.release());
				this.mxp.setMode(numbers[0]!);
			}
			else {
				this.cursor.follow(last, numbers);
			}
		}
	}
}
