import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { milliseconds } from "@mud-client/protocol/utils/Time";
import { Alarm } from "../clock/Alarm";
import type { Clock } from "../types/Platform";
import type { Deed, LineInFlight } from "./LineInFlight";

const PROMPT_ENDING = /[>:?\]：？＞]$/;
const SILENCE_AFTER_PROMPT_ENDING = milliseconds(300);
const FURTHER_SILENCE_OTHERWISE = milliseconds(1700);

/**
 * A line that the server has started but not ended.
 * It may be a prompt or a line split between packets, and it is treated as a prompt once the server goes quiet.
 */
export class OpenLine {
	/** The line as it was offered to triggers and plugins as a prompt. Null before that, and again whenever the text changes. */
	offered: LineInFlight | null = null;

	/** Whether a command has been sent since the line was offered. */
	isAnswered = false;

	/** What each trigger or handler has done to this line, so that none of them acts on it twice. */
	deeds: Map<object, Deed> | null = null;

	private readonly silence: Alarm;

	constructor(public content: StyledText, clock: Clock, private readonly fellSilent: () => void) {
		this.silence = new Alarm(clock);
		this.change(content);
	}

	change(content: StyledText): void {
		this.content = content;
		this.offered = null;
		this.isAnswered = false;
		this.silence.set(SILENCE_AFTER_PROMPT_ENDING, () => {
			if (PROMPT_ENDING.test(content.text().trimEnd().slice(-1))) {
				this.fellSilent();
			}
			else {
				this.silence.set(FURTHER_SILENCE_OTHERWISE, this.fellSilent);
			}
		});
	}

	offerAs(line: LineInFlight): void {
		this.deeds ??= new Map();
		line.deeds = this.deeds;
		this.offered = line;
		this.silence.clear();
	}

	close(): void {
		this.silence.clear();
	}
}
