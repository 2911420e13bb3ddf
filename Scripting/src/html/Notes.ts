import { shorten } from "../utils/Shorten";

const MAX_NAME_LENGTH = 60;

/** Tells a plugin's author of something that a widget does not show. */
export type Note = (message: string) => void;

export function leftOut(what: string, name: string, reason?: string): string {
	return `${what} '${shorten(name, MAX_NAME_LENGTH)}' was left out${reason ? `: ${reason}` : ""}`;
}

export const PAGE_CUT = "the end of the page was left out: it is too much to lay out at once";
