/** Costly effects. A page that uses too much of one is shown without that effect, but keeps its content. */
export const EFFECTS = ["background images", "box shadows", "text shadows", "opacity", "dashed lines", "floats"] as const;

export type Effect = typeof EFFECTS[number];

/**
 * Bit flags for the kind of box that a declaration may give its element.
 * - context: it has its own formatting context, so its content is laid out apart from the floats around it.
 * - relative: its height or padding depends on its parent's size or on a scroll bar, so a browser can't reuse its last layout.
 */
export const BOX = {
	grid: 1, flexible: 2, row: 4, cell: 8, inline: 16, notInline: 32, padded: 64, rounded: 128, floated: 256, context: 512, relative: 1024
} as const;

/** How a declaration affects its element's cost. */
export interface Traits {
	readonly layout?: number;
	readonly box?: number;
	readonly effect?: Effect;
	readonly paint?: number;

	/** Set if the declaration selects a font. It lists any font families that are named. */
	readonly families?: readonly string[];

	/** Upper bounds on the text's size, in points and as a multiple of its parent's size. */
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
