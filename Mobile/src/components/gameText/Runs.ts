import { findWebAddresses, type LaidLine, type ShownLine, type Stretch } from "@mud-client/engine/layout";
import type { Span } from "@mud-client/protocol/types/Span";

export interface Run extends Span {
	readonly mark?: Mark["kind"];

	/** Set on the space that joins two of the game's lines. It holds the line break that the space replaced. */
	readonly lineBreak?: string;
}

/** A search match, between two offsets of a line's own text. */
export interface Mark {
	readonly start: number;
	readonly end: number;
	readonly kind: "match" | "current";
}

/** Search marks by line id. Each line's marks are in order. */
export type Marks = ReadonlyMap<number, readonly Mark[]>;

interface Overlay {
	readonly start: number;
	readonly end: number;
	readonly change: Partial<Run>;
}

/** After this many style changes, the rest of a row is drawn in one style. */
const MAX_RUNS = 400;

/** Moves a cut that would fall inside a surrogate pair. */
function cutAt(text: string, index: number): number {
	return Math.max(0, (text.codePointAt(index - 1) ?? 0) > 0xffff ? index + 1 : index);
}

export function sliceRuns(runs: readonly Run[], start: number, end: number): Run[] {
	const kept: Run[] = [];
	let offset = 0;
	for (const run of runs) {
		const text = run.text.slice(cutAt(run.text, start - offset), cutAt(run.text, end - offset));
		if (text !== "") {
			kept.push(text === run.text ? run : { ...run, text });
		}
		offset += run.text.length;
	}
	return kept;
}

/** Applies overlays, which must be in order, to the runs. */
function overlaid(runs: Run[], overlays: readonly Overlay[]): Run[] {
	if (overlays.length === 0) {
		return runs;
	}
	const result: Run[] = [];
	let offset = 0;
	let next = 0;
	for (const run of runs) {
		const runStart = offset;
		while (offset < runStart + run.text.length) {
			while (overlays[next] && overlays[next]!.end <= offset) {
				next++;
			}
			const overlay = overlays[next];
			const inside = overlay !== undefined && overlay.start <= offset;
			const end = Math.min(runStart + run.text.length, inside ? overlay.end : overlay?.start ?? Infinity);

			// A link that came with the text takes precedence over a web address that was detected in it.
			result.push({ ...run, ...inside && overlay.change, ...run.link && { link: run.link }, text: run.text.slice(offset - runStart, end - runStart) });
			offset = end;
		}
	}
	return result;
}

function prefixLengthOf({ body, content }: ShownLine): number {
	return body ? content.text().length - body.text().length : 0;
}

/** One line with its web addresses and search matches. A line that continues another goes without a plugin's prefix. */
export function runsOfLine({ line, text }: LaidLine, marks: Marks | undefined, withPrefix = true): Run[] {
	const shift = withPrefix ? prefixLengthOf(line) : 0;
	const addresses = findWebAddresses(text).map(({ start, end, url }) => ({ start: start + shift, end: end + shift, change: { link: { url } } }));
	const matches = marks?.get(line.id)?.map(({ start, end, kind }) => ({ start: start + shift, end: end + shift, change: { mark: kind } }));
	return overlaid(overlaid((withPrefix ? line.content : line.body ?? line.content).spans(), addresses), matches ?? []);
}

/** The line that was last cut. Its pieces are drawn one after another, and reading it for each would be slow. */
let lastCut: { readonly laid: LaidLine; readonly marks: Marks | undefined; readonly runs: Run[] } | null = null;

/** A stretch of a line's own text. A plugin's prefix goes with the first. */
export function runsOfPiece(laid: LaidLine, { from, to }: Stretch, marks: Marks | undefined): Run[] {
	if (lastCut?.laid !== laid || lastCut.marks !== marks) {
		lastCut = { laid, marks, runs: runsOfLine(laid, marks) };
	}
	const shift = prefixLengthOf(laid.line);
	return sliceRuns(lastCut.runs, from === 0 ? 0 : from + shift, to + shift);
}

/** Lines joined by single spaces. */
export function runsOfParagraph(lines: readonly LaidLine[], marks: Marks | undefined): Run[] {
	if (lines.length === 1) {
		return runsOfLine(lines[0]!, marks);
	}
	const runs: Run[] = [];
	for (const laid of lines) {
		const last = runs[runs.length - 1];
		const indent = last ? laid.text.length - laid.text.trimStart().length : 0;
		const own = sliceRuns(runsOfLine(laid, marks, !last), indent, laid.text.length + (last ? 0 : prefixLengthOf(laid.line)));
		if (last) {
			runs.push({ ...last, text: " ", link: null, mark: own[0]?.mark && last.mark, lineBreak: `\n${" ".repeat(indent)}` });
		}
		runs.push(...own);
	}
	return runs;
}

export function limitRuns(runs: Run[], most = MAX_RUNS): Run[] {
	const first = runs[most];
	return first ? [...runs.slice(0, most), { ...first, link: null, lineBreak: undefined, text: runs.slice(most).map(run => run.text).join("") }] : runs;
}
