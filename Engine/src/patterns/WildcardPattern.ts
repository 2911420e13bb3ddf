import type { TextMatch, TextPattern } from "@mud-client/scripting/types/PluginHost";

const CHARACTERS_PER_STEP = 8;

/**
 * Plain text with `*` wildcards, matched in one pass.
 * Each `*` matches as little as it can, so in `* says *` a speaker can't change the first capture by saying " says ".
 * A `*` at the end of the pattern matches the rest of the text.
 */
export class WildcardPattern implements TextPattern {
	readonly literals: readonly string[];

	private readonly pieces: readonly string[];

	private readonly fromStart: boolean;

	private readonly toEnd: boolean;

	constructor(pattern: string, wholeText: boolean) {
		const caret = pattern.startsWith("^");
		const dollar = pattern.endsWith("$");
		const body = pattern.slice(caret ? 1 : 0, dollar ? -1 : undefined);
		this.pieces = body.split("*");
		this.fromStart = wholeText || caret;
		this.toEnd = wholeText || dollar || body.endsWith("*");
		const longest = this.pieces.reduce((best, piece) => piece.length > best.length ? piece : best);
		this.literals = longest ? [longest] : [];
	}

	match(text: string, from = 0): TextMatch | null {
		const { pieces } = this;
		const start = this.find(text, 0, from);
		if (start < 0 || (this.fromStart && start > 0)) {
			return null;
		}
		const captures: string[] = [];
		let end = start + pieces[0]!.length;
		for (let index = 1; index < pieces.length; index++) {
			const found = this.find(text, index, end);
			if (found < 0) {
				return null;
			}
			captures.push(text.slice(end, found));
			end = found + pieces[index]!.length;
		}
		return { start, end, captures };
	}

	steps(textLength: number): number {
		return this.pieces.length + Math.ceil(textLength / CHARACTERS_PER_STEP);
	}

	private find(text: string, index: number, from: number): number {
		const piece = this.pieces[index]!;
		if (this.toEnd && index === this.pieces.length - 1) {
			const position = text.length - piece.length;
			return position >= from && text.endsWith(piece) ? position : -1;
		}
		return text.indexOf(piece, from);
	}
}
