import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { milliseconds } from "@mud-client/protocol/utils/Time";
import { Alarm } from "../clock/Alarm";
import type { Clock } from "../types/Platform";
import type { Deed, LineInFlight } from "./LineInFlight";

const PROMPT_ENDING = /[>:?\]：？＞]$/;
const SILENCE_AFTER_PROMPT_ENDING = milliseconds(300);
const FURTHER_SILENCE_OTHERWISE = milliseconds(1700);

/** A line that the server has begun and not ended. It may be a prompt, or only split between packets, and silence tells which. */
export class OpenLine {
	/** What became of the line when it was offered as a prompt. Null until then, and again once it changes. */
	offered: LineInFlight | null = null;

	/** A command has gone out since it was offered. */
	isAnswered = false;

	/** Who has acted on its offers, so that nobody acts twice on one line. */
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
