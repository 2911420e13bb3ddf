import { greatestWhere } from "./Bisect";
import { openAfter, type OpenConstruct, type Token, tokenAtEnd } from "./LuaTokens";
import type { TextEdit } from "./TextEdit";

export interface SourceLine {
	readonly text: string;
	readonly opening: OpenConstruct;
	readonly columns: number;
}

const MAYBE_WIDE = /[^ -~]/g;
const WIDEST_GLYPH_COLUMNS = 4;

/** An upper bound on the text's width in columns, whatever the platform's tab width and fallback glyphs. */
function columnsOf(text: string): number {
	return text.length + (text.match(MAYBE_WIDE)?.length ?? 0) * (WIDEST_GLYPH_COLUMNS - 1);
}

/** Lua source as lines, each with enough state to be highlighted on its own. An edit returns a new document that shares the unchanged lines. */
export class LuaDocument {
	readonly widestColumns: number;

	private readonly starts: Int32Array;

	private constructor(readonly text: string, readonly lines: readonly SourceLine[]) {
		const starts = new Int32Array(lines.length);
		let widest = 0;
		for (let index = 0, offset = 0; index < lines.length; index++) {
			const line = lines[index]!;
			starts[index] = offset;
			offset += line.text.length + 1;
			widest = line.columns > widest ? line.columns : widest;
		}
		this.starts = starts;
		this.widestColumns = widest;
	}

	static from(text: string): LuaDocument {
		return new LuaDocument("", [{ text: "", opening: "", columns: 0 }]).apply({ start: 0, end: 0, text });
	}

	/** Lines count from 0 here. */
	lineAt(offset: number): number {
		return greatestWhere(this.lines.length - 1, line => this.starts[line]! <= offset);
	}

	startOf(line: number): number {
		return this.starts[line]!;
	}

	endOf(line: number): number {
		return this.startOf(line) + this.lines[line]!.text.length;
	}

	/** The text from the start of its line up to an offset. */
	lineBefore(offset: number): string {
		return this.text.slice(this.startOf(this.lineAt(offset)), offset);
	}

	/** The token that a character typed at an offset would join, up to that offset. */
	tokenAt(offset: number): Token {
		return tokenAtEnd(this.lineBefore(offset), this.lines[this.lineAt(offset)]!.opening);
	}

	apply({ start, end, text }: TextEdit): LuaDocument {
		const first = this.lineAt(start);
		const last = this.lineAt(end);
		const lines = this.lines.slice(0, first);
		let open = this.lines[first]!.opening;
		const add = (line: string): void => {
			lines.push({ text: line, opening: open, columns: columnsOf(line) });
			open = openAfter(line, open);
		};
		(this.lineBefore(start) + text + this.text.slice(end, this.endOf(last))).split("\n").forEach(add);

		// Later lines are re-scanned only until one starts in the same state as before.
		let next = last + 1;
		while (next < this.lines.length && this.lines[next]!.opening !== open) {
			add(this.lines[next++]!.text);
		}
		return new LuaDocument(this.text.slice(0, start) + text + this.text.slice(end), lines.concat(this.lines.slice(next)));
	}
}
