import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { Milliseconds } from "@mud-client/protocol/utils/Time";
import type { LineInFlight } from "./LineInFlight";
import type { Clock } from "../types/Platform";
import type { Settings } from "../types/Records";
import type { Line, LineOrigin, SessionEvent } from "../types/Session";
import type { Emitter } from "../utils/Emitter";
import { Live } from "../utils/Live";
import { RingBuffer } from "../utils/RingBuffer";

/** This is far more than 50,000 ordinary lines need. It only limits a scrollback of very long lines. */
const MAX_SCROLLBACK_CHARACTERS = 32 * 1024 * 1024;

/** A session's scrollback, and the unfinished line below it. */
export class Output {
	readonly lines = new Live<readonly Line[]>(() => this.snapshot());

	private readonly scrollback: RingBuffer<Line>;

	private nextId = 0;

	private open: StyledText | null = null;

	private holding = false;

	private readonly held: { readonly content: StyledText; readonly origin: LineOrigin }[] = [];

	constructor(private readonly clock: Clock, private readonly settings: Live<Settings>, private readonly events: Emitter<SessionEvent>) {
		this.scrollback = new RingBuffer(settings.get().scrollbackLines, MAX_SCROLLBACK_CHARACTERS, line => line.content.size);
	}

	show(content: StyledText, origin: LineOrigin): void {
		if (this.holding) {
			this.held.push({ content, origin });
		}
		else {
			this.append({ content }, origin, false, this.clock.now());
		}
	}

	notice(text: string): void {
		this.show(StyledText.plain(text), "client");
	}

	/** Holds output back while a server line is being handled, so that what its triggers print appears below it. */
	hold(): void {
		this.holding = true;
	}

	release(): void {
		this.holding = false;
		if (this.held.length > 0) {
			this.held.splice(0).forEach(({ content, origin }) => this.show(content, origin));
		}
	}

	showOpen(content: StyledText | null, prompt = false): void {
		if (content !== this.open || prompt) {
			this.open = content;
			this.lines.invalidate();
			this.events.emit({ type: "partial", content, prompt });
		}
	}

	finishServerLine(line: LineInFlight): void {
		if (line.gagged) {
			this.showOpen(null);
		}
		else {
			this.open = null;
			this.append(line.appearance(), "server", line.prompt, line.time);
		}
		this.release();
	}

	private append({ content, body }: Pick<Line, "content" | "body">, origin: LineOrigin, prompt: boolean, time: Milliseconds): void {
		const line = { id: this.nextId++, content, body, time, origin, prompt };
		this.scrollback.setCapacity(this.settings.get().scrollbackLines);
		this.scrollback.push(line);
		this.lines.invalidate();
		this.events.emit({ type: "line", line });
	}

	private snapshot(): Line[] {
		const lines = this.scrollback.toArray();
		if (this.open) {
			lines.push({ id: this.nextId, content: this.open, time: this.clock.now(), origin: "server", prompt: true });
		}
		return lines;
	}
}
