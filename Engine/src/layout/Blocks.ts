import { type LaidLine, layLine, type Layout, type ShownLine } from "./Layout";

/** "auto" judges each line by its appearance. The other modes force every line to wrap separately, or to keep its columns. */
export type LayoutMode = "auto" | Exclude<Layout, "continues">;

/** Lines that are drawn as one: a paragraph, or a table, map or banner. */
export interface Block {
	readonly fixed: boolean;

	/** A block has at least one line. */
	readonly lines: readonly LaidLine[];
}

/** From one index up to, but not including, another. */
export interface Stretch {
	readonly from: number;
	readonly to: number;
}

/** One block has to stay cheap to draw, whatever a server sends. */
const MAX_BLOCK_LINES = 128;

/** A longer line is a block of its own, and wraps. */
export const MAX_JOINED_LENGTH = 2048;

/** How many lines above a stretch the layout starts, because a line's layout depends on the lines before it. */
const LEAD_IN = { usual: 4, longBlock: 48 };

interface OpenBlock {
	readonly fixed: boolean;
	readonly lines: LaidLine[];
}

function lay(line: ShownLine, above: LaidLine | null, mode: LayoutMode): LaidLine {
	if (mode === "auto" && line.content.size <= MAX_JOINED_LENGTH) {
		return layLine(line, above);
	}
	const laid = layLine(line, null);
	return { ...laid, layout: mode === "wraps" || laid.text.length > MAX_JOINED_LENGTH ? "wraps" : mode === "fixed" ? mode : laid.layout };
}

function add(blocks: OpenBlock[], laid: LaidLine): void {
	const fixed = laid.layout === "fixed";
	const last = blocks[blocks.length - 1];
	const beforeLast = blocks[blocks.length - 2];

	// A single blank line doesn't end a banner, because all of its parts must shrink by the same amount.
	if (fixed && last && beforeLast?.fixed && !last.fixed && last.lines[0]!.art !== null && beforeLast.lines.length < MAX_BLOCK_LINES) {
		beforeLast.lines.push(last.lines[0]!, laid);
		blocks.pop();
	}
	else if (last && laid.layout !== "wraps" && last.fixed === fixed && last.lines.length < MAX_BLOCK_LINES) {
		last.lines.push(laid);
	}
	else {
		blocks.push({ fixed, lines: [laid] });
	}
}

function group(lines: readonly ShownLine[], { from, to }: Stretch, mode: LayoutMode, known: ReadonlyMap<ShownLine, LaidLine>): Block[] {
	const blocks: OpenBlock[] = [];
	let above: LaidLine | null = null;
	for (let index = from; index < to; index++) {
		const line = lines[index]!;
		above = known.get(line) ?? lay(line, above, mode);
		add(blocks, above);
	}
	return blocks;
}

/**
 * The blocks that hold a stretch of lines. The first may start above it.
 * @param earlier Blocks from an earlier call in the same mode, whose lines are not read again.
 */
export function blocksOf(lines: readonly ShownLine[], { from, to }: Stretch, mode: LayoutMode, earlier: readonly Block[] = []): Block[] {
	const first = lines[from];
	if (!first || from >= to) {
		return [];
	}
	const known = new Map<ShownLine, LaidLine>();
	earlier.forEach(block => block.lines.forEach(laid => known.set(laid.line, laid)));
	if (earlier.some(block => block.lines[0]!.line === first)) {
		return group(lines, { from, to }, mode, known);
	}
	const reaching = (leadIn: number): { blocks: Block[]; start: number } => {
		const blocks = group(lines, { from: Math.max(0, from - leadIn), to }, mode, known);
		return { blocks, start: blocks.findIndex(block => block.lines[block.lines.length - 1]!.line.id >= first.id) };
	};
	const near = reaching(LEAD_IN.usual);

	// Deriving the lead-in from the line's id keeps a very long block starting at the same line as the stretch moves down.
	const { blocks, start } = near.start > 1 ? near : reaching(LEAD_IN.longBlock + first.id % LEAD_IN.longBlock);
	return blocks.slice(start);
}
