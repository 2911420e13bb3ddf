import { MAX_URL_LENGTH } from "../constants/Limits";
import type { Link } from "../types/Span";

/** A link between two offsets of a line's visible text. Links are kept beside the text, so no text can forge one. */
export interface LinkRange {
	readonly start: number;
	readonly end: number;
	readonly link: Link;
}

export const NO_LINKS: readonly LinkRange[] = [];

export const HYPERLINK_START = "\x1b]8;";

/** Longer than any OSC 8 sequence that makes a link. The rest is room for its parameters. */
export const MAX_HYPERLINK_LENGTH = MAX_URL_LENGTH + 256;

const WEB_HYPERLINK = /^\x1b\]8;[^;]*;(https?:\/\/[\w[][!-~]*)$/i;

/** The link that an OSC 8 sequence opens. Null if the sequence closes a link, or its address is not http or https. */
export function readHyperlink(sequence: string): Link | null {
	const url = sequence.length < MAX_HYPERLINK_LENGTH ? WEB_HYPERLINK.exec(sequence)?.[1] : undefined;
	return url !== undefined && url.length <= MAX_URL_LENGTH ? { url } : null;
}

export const sizeOfLink = (link: Link): number => ("url" in link ? link.url : link.command).length;
