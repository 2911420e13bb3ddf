import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { LineInFlight } from "../lines/LineInFlight";
import type { SessionEvent } from "../types/Session";
import type { Emitter } from "../utils/Emitter";
import { AutoLogin, type AutoLoginHost } from "./AutoLogin";
import { PasswordMask } from "./PasswordMask";
import type { PasswordPrompt } from "./PasswordPrompt";
import { asksForPassword, isHiddenInput, isYesOrNoQuestion, lineAsksForPassword } from "./PromptWords";

export interface LoginHost extends AutoLoginHost {
	readonly prompt: PasswordPrompt;
	readonly events: Emitter<SessionEvent>;
	sendPassword(password: string): void;
}

/**
 * Works out when the server is asking for a password, and who answers.
 * An ask is known by the number of its prompt's line, which is how WILL ECHO and the prompt beside it count as one in either order.
 */
export class Login {
	readonly mask = new PasswordMask();

	/** Until the server shows that it has gone on, by prompting again. */
	passwordSentAt = -Infinity;

	private readonly automatic: AutoLogin;

	/** "unhandled" lasts until the text that came in the same packets has been read. */
	private echo: "ours" | "unhandled" | "held" | "ignored" = "ours";

	/** "next" when WILL ECHO came ahead of its prompt. */
	private askedLine: number | "next" | null = null;

	/** The newest text that no command has answered, as the server sent it. */
	private latest: StyledText | null = null;

	private latestNumber = -1;

	private latestKind: "line" | "open" | "prompt" = "line";

	/** The newest line when a password was last sent. */
	private answeredLine: number | null = null;

	private atPasswordPrompt = false;

	/** The prompt whose end lifts the mask. */
	private unmaskingLine: number | null = null;

	constructor(private readonly host: LoginHost) {
		this.automatic = new AutoLogin(host, () => !host.prompt.isOpen);
	}

	/** While this holds, a command from a plugin or a rule would be taken for the password. */
	get isAsking(): boolean {
		return this.host.prompt.isOpen || this.echo === "unhandled";
	}

	wantsPassword(): boolean {
		return this.host.prompt.isOpen || this.atPasswordPrompt || this.latestAsksInWords();
	}

	/** A retyped password can be typed ahead of its prompt. */
	isRetype(text: string): boolean {
		return this.echo !== "ours" && this.mask.guards(text);
	}

	/** Takes a finished line, or an unfinished one that is being offered as a prompt. */
	read(line: LineInFlight, number: number): void {
		this.note(line, number, line.prompt ? "prompt" : "line");
		if (line.prompt && !isHiddenInput(line.text)) {
			this.prompted(line.text, number);
		}
	}

	readOpenLine(line: LineInFlight, number: number): void {
		this.note(line, number, "open");
	}

	lineEnded(number: number): void {
		if (number === this.unmaskingLine) {
			this.mask.clear();
		}
	}

	caughtUp(): void {
		this.automatic.heardServer();
		if (this.echo === "unhandled") {
			this.answerEcho();
		}
		else if (this.automatic.followsName && this.latestKind === "line" && this.latestAsksInWords()) {
			this.ask(this.latest!.text(), this.latestNumber);
		}
	}

	echoChanged(heldByServer: boolean): void {
		this.echo = heldByServer ? "unhandled" : "ours";
		if (!heldByServer) {
			this.latest = null;
			this.stopAsking();
		}
	}

	commandSent(text: string, sender: "player" | "automation"): void {
		this.latest = null;
		this.atPasswordPrompt = false;
		if (sender === "player") {
			this.passwordSentAt = -Infinity;
		}
		this.automatic.commandSent(text, sender);
	}

	sendTyped(password: string): void {
		this.automatic.leaveToPlayer();
		this.send(password);
		this.stopAsking();
	}

	cancel(): void {
		if (this.echo !== "ours") {
			this.echo = "ignored";
		}
		this.host.prompt.close();
	}

	end(): void {
		this.automatic.end();
		this.stopAsking();
	}

	private latestAsksInWords(): boolean {
		return this.latest !== null && this.latestNumber !== this.answeredLine && lineAsksForPassword(this.latest.text());
	}

	private answerEcho(): void {
		const text = this.latest?.text().trim() ?? "";

		// A stored password waits until the line is taken for a prompt, so that sending it ends that line.
		if (this.automatic.hasPassword && this.latestKind === "open" && !isHiddenInput(text) && this.latestNumber !== this.askedLine) {
			return;
		}
		this.echo = "held";
		const beside = text !== "" && (this.latestKind !== "line" || asksForPassword(text));
		if (!beside || this.latestNumber !== this.askedLine) {
			this.ask(beside ? text : "", beside ? this.latestNumber : "next");
		}
	}

	private note(line: LineInFlight, number: number, kind: typeof this.latestKind): void {
		const mayBePrompt = kind !== "line";
		this.latest = line.content;
		this.latestNumber = number;
		this.latestKind = kind;
		if (this.askedLine === "next" && line.text.trim()) {
			this.askedLine = number;
		}
		if (number === this.askedLine) {
			if (this.host.prompt.isOpen) {
				this.host.prompt.open(line.text);
				this.atPasswordPrompt = asksForPassword(line.text);
			}
		}
		else if (mayBePrompt || (this.atPasswordPrompt && line.text.trim())) {
			this.atPasswordPrompt = mayBePrompt && asksForPassword(line.text);
		}
	}

	private prompted(text: string, number: number): void {
		const inWords = asksForPassword(text);
		if (!inWords && this.automatic.answerWithName()) {
			this.echo = this.echo === "unhandled" ? "held" : this.echo;
			this.latest = null;
			this.stopAsking();
		}
		else if (number !== this.askedLine) {
			this.unmaskingLine = number;
			this.passwordSentAt = -Infinity;
			const byEcho = this.echo === "held" || this.echo === "unhandled";
			if (inWords || byEcho || (this.automatic.lacksPassword && !isYesOrNoQuestion(text))) {
				this.echo = byEcho ? "held" : this.echo;
				this.ask(text, number);
			}
		}
	}

	private ask(text: string, line: number | "next"): void {
		this.askedLine = line;
		const stored = isYesOrNoQuestion(text) ? null : this.automatic.takePassword();
		if (stored === null) {
			this.automatic.leaveToPlayer();
			this.atPasswordPrompt = asksForPassword(text);
			this.host.prompt.open(text);
		}
		else {
			this.send(stored);
		}
	}

	private send(password: string): void {
		this.unmaskingLine = null;
		this.answeredLine = this.latestNumber;
		this.atPasswordPrompt = false;
		this.passwordSentAt = this.host.clock.now();
		this.mask.add(password);
		this.host.sendPassword(password);
	}

	private stopAsking(): void {
		this.atPasswordPrompt = false;
		this.askedLine = this.askedLine === "next" ? null : this.askedLine;
		this.host.prompt.close();
	}
}
