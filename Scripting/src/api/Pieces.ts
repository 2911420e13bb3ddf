import type { Work } from "../sandbox/vm/Resumable";

const PIECE_LENGTH = 2048;
const PAIR_START = /[\ud800-\udbff]/;

/** Passes a long text to `take` in pieces, so that the plugin can be paused between them. No piece ends inside a surrogate pair. */
export function* inPieces(text: string, take: (piece: string) => void): Work<void> {
	for (let start = 0, end; start < text.length; start = end) {
		end = start + PIECE_LENGTH;
		end += PAIR_START.test(text[end - 1] ?? "") ? 1 : 0;
		take(text.slice(start, end));
		yield;
	}
}
