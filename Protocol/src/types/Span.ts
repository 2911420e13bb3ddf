/** A web address from a server, or a command that the client itself attached to some text. */
export type Link = { readonly url: string } | { readonly command: string };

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
	readonly link: Link | null;
}
