import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { Span } from "@mud-client/protocol/types/Span";
import { milliseconds } from "@mud-client/protocol/utils/Time";
import type { Line } from "../types/Session";
import { extendsArt, extendsBanner, isArt, isPadded, MAX_ART_COLUMNS } from "./Art";
import { continuesProse } from "./Prose";

/** A line starts a paragraph that wraps to the screen, continues the line before it, or keeps its columns. */
export type Layout = "wraps" | "continues" | "fixed";

/** A line of the scrollback, a widget or a chat message. Only a server's lines are ever joined. */
export interface ShownLine extends Partial<Pick<Line, "origin" | "prompt" | "time">> {
	readonly id: number;
	readonly content: StyledText;

	/** The line without the prefix that a plugin put on it for the screen. */
	readonly body?: StyledText;
}

export interface LaidLine {
	readonly line: ShownLine;
	readonly layout: Layout;

	/** The game's own text, without trailing spaces unless they are coloured. */
	readonly text: string;

	/** The last row that was recognised as art by itself. It is set for art, and for a blank line directly below art. */
	readonly art: string | null;
}

const SAME_MESSAGE_WITHIN = milliseconds(250);

/** Spaces with a background colour are part of a picture. */
export const isPainted = (span: Span | undefined): boolean => span !== undefined && (span.bg !== null || span.inverse);

function belongsToArt(text: string, { art, layout }: LaidLine): boolean {
	return art !== null && (extendsBanner(text, art) || (layout === "fixed" && extendsArt(text, art)));
}

function continues(line: ShownLine, text: string, above: LaidLine): boolean {
	if (above.layout === "fixed" || above.line.prompt || above.line.origin !== "server" || line.origin !== "server") {
		return false;
	}
	const together = (line.time ?? 0) - (above.line.time ?? 0) <= SAME_MESSAGE_WITHIN;
	return continuesProse({ text: above.text, continues: above.layout === "continues" }, text, together);
}

/** Decides how a line is shown. It looks only upward, so a line's layout never changes once it is on screen. */
export function layLine(line: ShownLine, above: LaidLine | null): LaidLine {
	const content = line.body ?? line.content;
	const whole = content.text();
	const text = whole.trimEnd();
	if (line.prompt || line.origin === "input" || line.origin === "client") {
		return { line, layout: "wraps", text, art: null };
	}
	if (whole.length > text.length + 1 && whole.length <= MAX_ART_COLUMNS && isPainted(content.spans().at(-1))) {
		return { line, layout: "fixed", text: whole, art: whole };
	}
	const padded = isPadded(text, whole.length);
	if (above && !padded && continues(line, text, above) && !isArt(text.trimStart())) {
		return { line, layout: "continues", text, art: null };
	}
	if (padded || isArt(text)) {
		return { line, layout: "fixed", text, art: text };
	}
	if (above && belongsToArt(text, above)) {
		return { line, layout: "fixed", text, art: above.art };
	}
	return { line, layout: "wraps", text, art: text === "" && above?.layout === "fixed" ? above.art : null };
}
