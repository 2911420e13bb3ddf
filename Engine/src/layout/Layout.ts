import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { milliseconds } from "@mud-client/protocol/utils/Time";
import type { Line } from "../types/Session";
import { extendsArt, extendsBanner, isArt } from "./Art";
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

	/** The game's own text, without trailing spaces. */
	readonly text: string;

	/** The text of this line if it is art, or of the art right above it if it is blank. */
	readonly art: string | null;
}

const SAME_MESSAGE_WITHIN = milliseconds(250);

function keepsColumns(text: string, above: LaidLine | null): boolean {
	if (isArt(text)) {
		return true;
	}
	return above?.art ? extendsBanner(text, above.art) || (above.layout === "fixed" && extendsArt(text, above.art)) : false;
}

function continues(line: ShownLine, text: string, above: LaidLine): boolean {
	if (above.layout === "fixed" || above.line.prompt || above.line.origin !== "server" || line.origin !== "server") {
		return false;
	}
	const together = (line.time ?? 0) - (above.line.time ?? 0) <= SAME_MESSAGE_WITHIN;
	return continuesProse({ text: above.text, continues: above.layout === "continues" }, text, together);
}

function layoutOf(line: ShownLine, text: string, above: LaidLine | null): Layout {
	if (line.prompt || line.origin === "input" || line.origin === "client") {
		return "wraps";
	}
	if (above && continues(line, text, above) && !isArt(text.trimStart())) {
		return "continues";
	}
	return keepsColumns(text, above) ? "fixed" : "wraps";
}

/** Decides how a line is shown. It looks only upward, so a line's layout never changes once it is on screen. */
export function layLine(line: ShownLine, above: LaidLine | null): LaidLine {
	const text = (line.body ?? line.content).text().trimEnd();
	const layout = layoutOf(line, text, above);
	const artAbove = text === "" && above?.layout === "fixed" ? above.text : null;
	return { line, layout, text, art: layout === "fixed" ? text : artAbove };
}
