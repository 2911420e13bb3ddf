import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { GameStream } from "@mud-client/protocol/GameStream";
import { milliseconds, type Milliseconds } from "@mud-client/protocol/utils/Time";
import { Alarm } from "../clock/Alarm";
import type { Login } from "../login/Login";
import type { Output } from "../session/Output";
import type { Clock } from "../types/Platform";
import { type Deed, LineInFlight } from "./LineInFlight";

const PROMPT_ENDINGS = ">:?]";
const SILENCE_AFTER_PROMPT_ENDING = milliseconds(300);
const FURTHER_SILENCE_OTHERWISE = milliseconds(1700);

export interface LineRules {
	/** Runs the triggers and then the plugins. */
	apply(line: LineInFlight): void;
}

interface ServerLinesHost {
	readonly stream: GameStream;
	readonly login: Login;
	readonly clock: Clock;
	readonly output: Output;
	readonly rules: LineRules;
}

/** Takes a server's lines through login, triggers and plugins to the screen, and decides when an unfinished one is a prompt. */
export class ServerLines {
	/** Counts finished lines, so an unfinished line already has the number that it will finish with. */
	private number = 0;

	/** The stream's unfinished line, as of when it was last shown. */
	private open: StyledText | null = null;

	/** What became of `open` when it was offered as a prompt. Null until then, and again once it grows. */
	private offered: LineInFlight | null = null;

	private deeds: Map<object, Deed> | null = null;

	private offering: "no" | "yes" | "answered" = "no";

	private readonly silence: Alarm;

	constructor(private readonly host: ServerLinesHost) {
		this.silence = new Alarm(host.clock);
	}

	finish(content: StyledText, prompt: boolean, time: Milliseconds): void {
		const line = new LineInFlight(this.host.login.mask.hideInLine(content), "server", prompt, time);
		line.deeds = this.deeds;
		this.forgetOpenLine();
		this.host.output.hold();
		this.host.login.read(line, this.number);
		this.host.rules.apply(line);
		this.commit(line);
	}

	showOpenLine(): void {
		const { stream, login, output, clock } = this.host;
		const open = stream.openLine();
		if (open && open !== this.open) {
			const content = login.mask.hideInOpenLine(open);
			this.open = open;
			this.offered = null;
			output.showOpen(content);
			login.readOpenLine(new LineInFlight(content, "server", false, clock.now()), this.number);
			this.silence.set(SILENCE_AFTER_PROMPT_ENDING, () => this.fellSilent(open));
		}
		login.caughtUp();
	}

	/** What the player types ends the line on screen, whether or not it has been taken for a prompt yet. */
	answerOpenLine(): void {
		if (this.openLineIsCurrent() && !this.offered) {
			this.offer();
		}
		this.closeOfferedPrompt();
	}

	/** A command ends a prompt. It must not cut a line that is merely split between packets. */
	closeOfferedPrompt(): void {
		if (this.offering !== "no") {
			this.offering = "answered";
		}
		else if (this.offered && this.openLineIsCurrent()) {
			const line = this.offered;
			this.host.stream.finishOpenLine();
			this.forgetOpenLine();
			this.commit(line);
		}
	}

	end(): void {
		this.closeOfferedPrompt();
		if (this.open) {
			this.finish(this.open, false, this.host.clock.now());
		}
	}

	/** False while bytes that extend or end the line have been parsed but not handled. */
	private openLineIsCurrent(): boolean {
		return this.open !== null && this.open === this.host.stream.openLine();
	}

	private fellSilent(open: StyledText): void {
		const ending = open.text().trimEnd().slice(-1);
		if (ending && PROMPT_ENDINGS.includes(ending)) {
			this.offer();
		}
		else {
			this.silence.set(FURTHER_SILENCE_OTHERWISE, () => this.offer());
		}
	}

	private offer(): void {
		const { login, output, rules, clock } = this.host;
		if (!this.open || !this.openLineIsCurrent()) {
			return;
		}
		const line = new LineInFlight(login.mask.hideInOpenLine(this.open), "server", true, clock.now());
		line.deeds = this.deeds ??= new Map();
		this.silence.clear();
		this.offered = line;
		this.offering = "yes" as typeof this.offering;
		output.hold();
		login.read(line, this.number);
		rules.apply(line);
		const answered = this.offering === "answered";
		this.offering = "no";
		if (answered) {
			this.closeOfferedPrompt();
		}
		else {
			output.showOpen(line.gagged ? null : line.content, true);
		}
		output.release();
	}

	private forgetOpenLine(): void {
		if (this.open) {
			this.open = this.offered = this.deeds = null;
			this.silence.clear();
		}
	}

	private commit(line: LineInFlight): void {
		this.host.login.lineEnded(this.number++);
		this.host.output.finishServerLine(line);
	}
}
