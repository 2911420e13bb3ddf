import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { milliseconds } from "@mud-client/protocol/utils/Time";
import type { LineEvent, LineSource } from "../../src/types/PluginHost";

export const START_TIME = new Date(2030, 4, 6, 7, 8, 9, 250).getTime();

export class FakeLine implements LineEvent {
	content: StyledText;
	gagged = false;
	displayed: string | null = null;
	lead = "";

	constructor(ansi: string, readonly source: LineSource = "server", readonly prompt = false, readonly time = milliseconds(START_TIME)) {
		this.content = StyledText.parse(ansi)[0]!;
	}

	get text() {
		return this.content.text();
	}

	waitFor() {
		throw new Error("The fake host finishes each job at once.");
	}

	gag() {
		this.gagged = true;
	}

	replace(ansi: string) {
		this.content = StyledText.parse(ansi)[0]!;
	}

	get shown() {
		return StyledText.plain(this.lead + (this.displayed ?? this.text)).text();
	}

	display(ansi: string) {
		this.displayed = ansi;
	}

	prefix(ansi: string) {
		this.lead += ansi;
	}
}
