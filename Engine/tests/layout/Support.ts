import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { layLine } from "../../src/layout/Layout";

export const serverLines = (texts: string[]) => texts.map((text, id) => ({ id, content: StyledText.plain(text), origin: "server" as const }));

/** One letter a line: wraps, continues or fixed. */
export function layouts(lines) {
	let above = null;
	return lines.map(line => (above = layLine(line, above)).layout[0]).join("");
}

export const YARD = [
	"   A low arch opens on a yard where the carters water their horses.  Straw and",
	"broken harness lie about the trough, and a lame dog from the stables of Lord",
	"Ambrose watches from under the nearest wagon."
];
