/** Costly ways to paint or to lay out. A page that has too much of one loses it, and keeps its content. */
export const EFFECTS = ["background images", "box shadows", "text shadows", "opacity", "dashed lines", "floats"] as const;

export type Effect = typeof EFFECTS[number];

/**
 * What a declaration may make of its element, as bits. A `context` lays its content out apart from the floats around it.
 * A `relative` box's height or padding depends on its parent's size, or on a scroll bar, so a browser can't reuse its last layout.
 */
export const BOX = {
	grid: 1, flexible: 2, row: 4, cell: 8, inline: 16, notInline: 32, padded: 64, rounded: 128, floated: 256, context: 512, relative: 1024
} as const;

/** How a declaration bears on what its element costs. */
export interface Traits {
	readonly layout?: number;
	readonly box?: number;
	readonly effect?: Effect;
	readonly paint?: number;

	/** It selects a font, from these families if it names any. */
	readonly families?: readonly string[];

	/** Text is at most this many points, or this many times its parent's size. */
	readonly textPoints?: number;
	readonly textFactor?: number;

	/** The text that it generates. */
	readonly content?: string;
}

export interface Declaration extends Traits {
	readonly name: string;
	readonly value: string;
	readonly important: boolean;
}
