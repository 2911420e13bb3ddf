import { MAX_LINE_LENGTH } from "@mud-client/protocol/constants/Limits";

/** For text that the app keeps beyond the plugin's own memory. A plain slice would keep the whole of a long string alive. */
export function shorten(text: string, maxLength: number = MAX_LINE_LENGTH): string {
	return text.length <= maxLength ? text : [text.slice(0, maxLength - 1), "…"].join("");
}
