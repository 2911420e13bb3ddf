import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { Milliseconds } from "@mud-client/protocol/utils/Time";
import { type Deed, LineInFlight } from "../lines/LineInFlight";
import type { LineRules } from "../lines/LineRules";
import { OpenLine } from "../lines/OpenLine";
import type { Output } from "../lines/Output";
import { type LinePart, PromptShapes } from "../lines/PromptShapes";
import type { Login } from "../login/Login";
import type { Clock } from "../types/Platform";

interface ServerLinesHost {
	readonly login: Login;
	readonly clock: Clock;
	readonly output: Output;
	readonly rules: LineRules;

	/** Ends the parser's unfinished line. */
	cutOpenLine(): void;

	/** While a line waits for a plugin, no later event from the server may be handled. */
	setWaiting(isWaiting: boolean): void;
}

/** Passes a server's lines, one at a time, through login, triggers and plugins to the screen. */
export class ServerLines {
	/** The number of the current line. It goes up when a line ends, so an unfinished line keeps its number when it finishes. */
	private number = 0;

	/** The parser's unfinished line. It can be newer than `open` while parsed events are still queued. */
	private parsed: StyledText | null = null;

	private open: OpenLine | null = null;

	/** The line that triggers and plugins are processing. */
	private current: LineInFlight | null = null;

	/** The content of `current` before any trigger or plugin changed it. */
	private original: StyledText | null = null;

	/** The remaining parts of a line that was split at a learnt prompt. */
	private parts: LinePart[] = [];

	private readonly shapes = new PromptShapes();

	constructor(private readonly host: ServerLinesHost) {}

	/** Stores the parser's unfinished line. It is called after each chunk of bytes is parsed. */
	setParsed(content: StyledText | null): void {
		this.parsed = content;
	}

	finish(unmasked: StyledText, isPrompt: boolean, time: Milliseconds): void {
		const content = this.host.login.mask.hideInLine(unmasked);
		const deeds = this.open?.deeds ?? null;
		this.forgetOpenLine();
		const parts = this.shapes.split(content, isPrompt);
		if (parts) {
			this.parts = parts;
			this.startParts(time, deeds);
		}
		else {
			this.start(content, isPrompt, time, deeds);
		}
	}

	/** Called when every parsed event has been handled, so the parser's unfinished line can now be shown. */
	catchUp(): void {
		const { parsed } = this;
		if (parsed !== (this.open?.content ?? null)) {
			if (parsed && this.shapes.split(parsed, false)?.at(-1)?.isPrompt) {
				this.cut();
				this.finish(parsed, true, this.host.clock.now());
			}
			else {
				this.showOpenLine(parsed);
			}
		}
		this.host.login.caughtUp();
	}

	/** Called when the player sends a line. The unfinished line on screen is treated as a prompt and ended, without waiting for silence. */
	playerAnswers(): void {
		const { open } = this;
		if (open && open.content === this.parsed && !open.isAnswered) {
			this.shapes.answered(open.content);
			this.offer(true);
			this.commandSent();
		}
	}

	/**
	 * Sending a command ends the prompt on screen, but not a line that may only be split between packets.
	 * If triggers or plugins are still processing the prompt, it ends when they finish.
	 */
	commandSent(): void {
		const { open } = this;
		if (open?.offered) {
			open.isAnswered = true;
			if (!this.current) {
				this.endAnsweredPrompt(open, open.offered);
			}
		}
	}

	/** Finishes the remaining lines when the connection closes, without waiting for plugins. */
	end(): void {
		const { mask } = this.host.login;
		this.commandSent();
		this.stopWaiting();
		if (this.open) {
			this.finish(mask.hideInOpenLine(this.open.content), false, this.host.clock.now());
			this.stopWaiting();
		}
		mask.lift();
	}

	private readonly resume = (): void => {
		const line = this.current;
		if (line) {
			this.host.setWaiting(false);
			this.conclude(line);
			this.startParts(line.time, line.deeds);
		}
	};

	private stopWaiting(): void {
		while (this.current) {
			this.resume();
		}
	}

	private start(content: StyledText, isPrompt: boolean, time: Milliseconds, deeds: Map<object, Deed> | null): void {
		const line = new LineInFlight(content, "server", isPrompt, time);
		line.deeds = deeds;
		this.apply(line, false);
	}

	private startParts(time: Milliseconds, deeds: Map<object, Deed> | null): void {
		while (this.parts.length > 0 && !this.current) {
			const { content, isPrompt } = this.parts.shift()!;
			this.start(content, isPrompt, time, deeds);
		}
	}

	private showOpenLine(content: StyledText | null): void {
		const { login, output, clock } = this.host;
		if (!content) {
			this.forgetOpenLine();
			output.showOpen(null);
			return;
		}
		this.open?.change(content);
		this.open ??= new OpenLine(content, clock, () => this.offer(false));
		const shown = login.mask.hideInOpenLine(content);
		output.showOpen(shown);
		login.readOpenLine(new LineInFlight(shown, "server", false, clock.now()), this.number);
	}

	private offer(isPlayersTurn: boolean): void {
		const { open, host } = this;
		if (open && open.content === this.parsed && !open.offered) {
			const line = new LineInFlight(host.login.mask.hideInOpenLine(open.content), "server", true, host.clock.now());
			open.offerAs(line);
			this.apply(line, isPlayersTurn);
		}
	}

	private apply(line: LineInFlight, isPlayersTurn: boolean): void {
		const { login, output, rules } = this.host;
		this.current = line;
		this.original = line.content;
		output.hold();
		if (line.prompt) {
			login.readPrompt(line, this.number, isPlayersTurn);
		}
		else {
			login.readLine(line, this.number);
		}
		if (rules.apply(line, this.resume) === "pending") {
			this.host.setWaiting(true);
		}
		else {
			this.conclude(line);
		}
	}

	private conclude(line: LineInFlight): void {
		const { open } = this;
		this.current = null;
		if (line.content !== this.original || line.displayed || line.lead) {
			this.host.login.readChanged(line, this.original!);
		}
		if (open?.offered !== line) {
			this.commit(line);
		}
		else if (!open.isAnswered || !this.endAnsweredPrompt(open, line)) {
			this.host.output.showOpen(line.gagged ? null : line.appearance().content, true);
			this.host.output.release();
		}
	}

	/** Ends the prompt's line. Returns false, and does nothing, if more of the line has been parsed since it was shown. */
	private endAnsweredPrompt(open: OpenLine, line: LineInFlight): boolean {
		if (open.content !== this.parsed) {
			return false;
		}
		this.cut();
		this.forgetOpenLine();
		this.commit(line);
		return true;
	}

	private cut(): void {
		this.parsed = null;
		this.host.cutOpenLine();
	}

	private forgetOpenLine(): void {
		this.open?.close();
		this.open = null;
	}

	private commit(line: LineInFlight): void {
		this.host.login.mask.lineEnded(this.number++);
		this.host.output.finishServerLine(line);
	}
}
