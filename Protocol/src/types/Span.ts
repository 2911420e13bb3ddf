/** A run of text in one style. Colours are `#rrggbb`, or null for the default. */
export interface Span {
	readonly text: string;
	readonly fg: string | null;
	readonly bg: string | null;
	readonly bold: boolean;
	readonly underline: boolean;
	readonly italic: boolean;
	readonly inverse: boolean;
	readonly strikethrough: boolean;
}
