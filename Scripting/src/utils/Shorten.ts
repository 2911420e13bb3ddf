import { MAX_LINE_LENGTH } from "@mud-client/protocol/constants/Limits";

/** Shortens text that the app keeps outside the plugin's memory. It makes a copy, because a plain slice would keep the whole long string alive. */
export function shorten(text: string, maxLength: number = MAX_LINE_LENGTH): string {
	return text.length <= maxLength ? text : [text.slice(0, maxLength - 1), "…"].join("");
}
