import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { Milliseconds } from "@mud-client/protocol/utils/Time";
import type { LineEvent, LineSource } from "@mud-client/scripting/types/PluginHost";

/** What one trigger or handler did to a line that was offered before it was finished. */
export interface Deed {
	readonly text: string;
	readonly gagged: boolean;
	readonly replacement: StyledText | null;
}

/** A server line or a typed command on its way through triggers and plugins. */
export class LineInFlight implements LineEvent {
	gagged = false;

	/** How often it has been gagged, which tells whose doing a gag was. */
	gagCount = 0;

	/** Who has acted on earlier offers of this line. Null for a line that arrived whole, which is offered only once. */
	deeds: Map<object, Deed> | null = null;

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
		this.setContent(StyledText.parse(ansi.replace(/[\r\n]+$/, "").replace(/[\r\n]+/g, " "))[0]!);
	}

	setContent(content: StyledText): void {
		this.content = content;
		this.plain = null;
	}
}
