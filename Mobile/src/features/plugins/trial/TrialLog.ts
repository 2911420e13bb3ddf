import { reportText, sentText, type SessionEvent } from "@mud-client/engine/client";
import { Live, RingBuffer } from "@mud-client/engine/utils";
import { t } from "@mud-client/locales";
import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { PluginFailure } from "@mud-client/scripting/types/PluginFailure";
import type { ListedLine } from "@/components/list/LineRows";

const MAX_LINES = 2000;
const MAX_CHARACTERS = 1024 * 1024;
const RESET = "\x1b[0m";
const TAG_COLOURS = { sent: "\x1b[96m", print: "\x1b[93m", notify: "\x1b[91m", input: "\x1b[96m", report: "\x1b[92m" };

function tagged(tag: keyof typeof TAG_COLOURS, text: string): StyledText[] {
	return StyledText.parse(`${TAG_COLOURS[tag]}${t(`editor:trial.tags.${tag}`)}${RESET} ${text}`);
}

function linesOf(event: SessionEvent): StyledText[] {
	switch (event.type) {
		case "line":
			// A command is listed once, as sent, and not also as its local echo.
			return event.line.origin === "input" ? [] : [event.line.content];
		case "sent":
			return tagged("sent", sentText(event));
		case "print":
		case "notify":
		case "input":
			return tagged(event.type, event.text);
		case "alert":
			return tagged("notify", event.text);
		case "report":
			return tagged("report", reportText(event));
		default:
			return [];
	}
}

/** What a trial showed, sent and printed, in order. It goes on after the feed, since widgets can still be tapped. */
export class TrialLog {
	readonly lines = new Live<readonly ListedLine[]>(() => this.buffer.toArray());

	private readonly buffer = new RingBuffer<ListedLine>(MAX_LINES, MAX_CHARACTERS, line => line.content.size);

	private nextId = 0;

	private begun = false;

	constructor(private readonly onFailure: (failure: PluginFailure) => void) {}

	add(event: SessionEvent): void {
		if (event.type === "error") {
			this.onFailure(event.failure);
		}
		this.begun ||= event.type === "state" && event.state === "connected";

		// The "Connecting to…" lines are left out, because they would suggest a real connection.
		if (!this.begun && event.type === "line" && event.line.origin === "client") {
			return;
		}
		for (const content of linesOf(event)) {
			this.buffer.push({ id: this.nextId++, content });
			this.lines.invalidate();
		}
	}
}
