import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { joined } from "@mud-client/protocol/ansi/TextEdits";
import type { Milliseconds } from "@mud-client/protocol/utils/Time";
import type { LineEvent, LineSource } from "@mud-client/scripting/types/PluginHost";
import type { Delay } from "@mud-client/scripting/types/ScriptScheduler";

/** A record of what one trigger or handler did to an unfinished line, so that it can be replayed when the line is offered again. */
export interface Deed {
	readonly text: string;
	readonly edits: { readonly kind: "replace" | "display" | "prefix"; readonly ansi: string }[];
	gagged: boolean;
}

function oneLine(ansi: string): StyledText {
	return StyledText.parse(ansi.replace(/[\r\n]+$/, "").replace(/[\r\n]+/g, " "))[0]!;
}

/** A server line or a command on its way through triggers and plugins. */
export class LineInFlight implements LineEvent {
	gagged = false;

	/** What each trigger or handler did on earlier offers of this line. Null for a line that arrived whole, which is offered only once. */
	deeds: Map<object, Deed> | null = null;

	/** The record for the trigger or handler that is running now. It is only kept if the line may be offered again. */
	deed: Deed | null = null;

	/** `displayed` is the text that handlers show in place of the line, and `lead` is the prefix that they put before it. */
	displayed: StyledText | null = null;

	lead: StyledText | null = null;

	private delay: Delay | null = null;

	private plain: string | null = null;

	constructor(public content: StyledText, readonly source: LineSource, readonly prompt: boolean, readonly time: Milliseconds) {}

	get text(): string {
		return this.plain ??= this.content.text();
	}

	gag(): void {
		this.gagged = true;
		if (this.deed) {
			this.deed.gagged = true;
		}
	}

	replace(ansi: string): void {
		this.deed?.edits.push({ kind: "replace", ansi });
		this.setContent(oneLine(ansi));
		this.displayed = null;
	}

	display(ansi: string): void {
		this.deed?.edits.push({ kind: "display", ansi });
		this.displayed = oneLine(ansi);
	}

	prefix(ansi: string): void {
		this.deed?.edits.push({ kind: "prefix", ansi });
		this.lead = this.lead ? joined([this.lead, oneLine(ansi)]) : oneLine(ansi);
	}

	waitFor(delay: Delay): void {
		this.delay = delay;
	}

	/** Returns and clears the delay that must end before the next trigger or handler runs. */
	takeDelay(): Delay | null {
		const { delay } = this;
		this.delay = null;
		return delay;
	}

	/** `content` is what the screen shows. If the line has a prefix, `body` is the same text without it. */
	appearance(): { content: StyledText; body?: StyledText } {
		const body = this.displayed ?? this.content;
		return this.lead ? { content: joined([this.lead, body]), body } : { content: body };
	}

	setContent(content: StyledText): void {
		this.content = content;
		this.plain = null;
	}
}
