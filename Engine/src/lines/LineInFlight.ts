import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { joined } from "@mud-client/protocol/ansi/TextEdits";
import type { Milliseconds } from "@mud-client/protocol/utils/Time";
import type { LineEvent, LineSource } from "@mud-client/scripting/types/PluginHost";

/** What one trigger or handler did to a line that was offered before it was finished. */
export interface Deed {
	readonly text: string;
	readonly gagged: boolean;
	readonly replacement: StyledText | null;
}

function oneLine(ansi: string): StyledText {
	return StyledText.parse(ansi.replace(/[\r\n]+$/, "").replace(/[\r\n]+/g, " "))[0]!;
}

/** A server line or a command on its way through triggers and plugins. */
export class LineInFlight implements LineEvent {
	gagged = false;

	/** How often it has been gagged, which tells whose doing a gag was. */
	gagCount = 0;

	/** Who has acted on earlier offers of this line. Null for a line that arrived whole, which is offered only once. */
	deeds: Map<object, Deed> | null = null;

	/** What handlers have put on the screen in place of the line, and in front of it. */
	displayed: StyledText | null = null;

	lead: StyledText | null = null;

	private plain: string | null = null;

	constructor(public content: StyledText, readonly source: LineSource, readonly prompt: boolean, readonly time: Milliseconds) {}

	get text(): string {
		return this.plain ??= this.content.text();
	}

	gag(): void {
		this.gagged = true;
		this.gagCount++;
	}

	replace(ansi: string): void {
		this.setContent(oneLine(ansi));
		this.displayed = null;
	}

	display(ansi: string): void {
		this.displayed = oneLine(ansi);
	}

	prefix(ansi: string): void {
		this.lead = this.lead ? joined([this.lead, oneLine(ansi)]) : oneLine(ansi);
	}

	/** What the screen shows, and the same without its prefix if it has one. */
	appearance(): { content: StyledText; body?: StyledText } {
		const body = this.displayed ?? this.content;
		return this.lead ? { content: joined([this.lead, body]), body } : { content: body };
	}

	setContent(content: StyledText): void {
		this.content = content;
		this.plain = null;
	}
}
