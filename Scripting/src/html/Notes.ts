import { shorten } from "../utils/Shorten";

const MAX_NAME_LENGTH = 60;

/** Warns a plugin's author about something that was left out of a widget. */
export type Note = (message: string) => void;

export function leftOut(what: string, name: string, reason?: string): string {
	return `${what} '${shorten(name, MAX_NAME_LENGTH)}' was left out${reason ? `: ${reason}` : ""}`;
}

export const PAGE_CUT = "the end of the page was left out: it is too much to lay out at once";
