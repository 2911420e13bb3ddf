import type { LineOrigin } from "@mud-client/engine/types/Session";
import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { Span } from "@mud-client/protocol/types/Span";

export interface ListedLine {
	/** Unique in the list, and the same for as long as the line is in it. */
	readonly id: number;
	readonly content: StyledText;
	readonly origin?: LineOrigin;

	/** For a row that shows a piece of a very long line: which piece. */
	readonly piece?: number;
}

/** Laying out one row has to stay cheap, whatever a server sends. */
const PIECE_LENGTH = 2048;

const piecesByLine = new WeakMap<ListedLine, readonly ListedLine[]>();

const mayBeLong = (line: ListedLine): boolean => line.content.size > PIECE_LENGTH;

function piecesOf(line: ListedLine): readonly ListedLine[] {
	let pieces = piecesByLine.get(line);
	if (!pieces) {
		const length = Math.max(1, Math.ceil(line.content.text().length / PIECE_LENGTH));
		pieces = Array.from({ length }, (_, piece) => ({ ...line, piece }));
		piecesByLine.set(line, pieces);
	}
	return pieces;
}

export function toRows(lines: readonly ListedLine[]): readonly ListedLine[] {
	return lines.some(mayBeLong) ? lines.flatMap(line => mayBeLong(line) ? piecesOf(line) : line) : lines;
}

export function keyOfRow({ id, piece }: ListedLine): string {
	return piece ? `${id}.${piece}` : String(id);
}

/** Moves a cut that would fall inside a surrogate pair. */
function cutAt(text: string, index: number): number {
	return Math.max(0, (text.codePointAt(index - 1) ?? 0) > 0xffff ? index + 1 : index);
}

export function spansOfPiece(spans: readonly Span[], piece: number): Span[] {
	const kept: Span[] = [];
	let start = piece * PIECE_LENGTH;
	for (const span of spans) {
		const text = span.text.slice(cutAt(span.text, start), cutAt(span.text, start + PIECE_LENGTH));
		if (text !== "") {
			kept.push({ ...span, text });
		}
		start -= span.text.length;
	}
	return kept;
}
