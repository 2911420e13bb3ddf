import type { PasswordPrompt } from "./PasswordPrompt";
import { asksAgain } from "./PromptWords";
import { type Cue, isChoice } from "./RecentText";

/**
 * The state of the telnet ECHO option. Most servers send WILL ECHO to hide a password as it is typed.
 * - ours: the client echoes, as usual.
 * - taken: WILL ECHO has arrived, and has not yet been handled as a password request.
 * - held: it has been handled, and further prompts are password requests too until WONT ECHO.
 * - permanent: the server echoes all input, so only a prompt's wording can signal a password request.
 */
type Echo = "ours" | "taken" | "held" | "permanent";

function hasPrompt(cue: Cue): boolean {
	return cue.form !== "finished" || cue.kind === "password";
}

/**
 * Detects the server's password requests, called "asks" here.
 * A server may send WILL ECHO before or after its "Password:" prompt.
 * Each request is identified by the line number of its prompt, so the two signals open only one dialog in either order.
 */
export class PasswordAsks {
	private echo: Echo = "ours";

	/** The latest password request. Its line is "next" when WILL ECHO has arrived and the prompt has not. */
	private latest: { line: number | "next"; isAnswered: boolean } | null = null;

	/** True until the first answer to the server's text has been sent. */
	private isOpening = true;

	private tookEchoAtOpening = false;

	constructor(private readonly prompt: PasswordPrompt, private readonly suppressesGoAhead: () => boolean) {}

	/** Whether the server is waiting for a password, and would take a command from a plugin or a rule as that password. */
	get isPending(): boolean {
		return this.prompt.isOpen || this.echo === "taken";
	}

	get isEchoTaken(): boolean {
		return this.echo === "taken";
	}

	/** Whether the next text may be the prompt of a password request that is already recorded. */
	get followsText(): boolean {
		return this.prompt.isOpen || this.latest?.line === "next";
	}

	/** Whether the next typed line is a password. An unanswered "Password:" prompt still counts after the player has cancelled the dialog. */
	wantsPassword(cue: Cue): boolean {
		return this.isPending || (cue.kind === "password" && !(this.isKnown(cue) && this.latest?.isAnswered));
	}

	isKnown(cue: Cue): boolean {
		return cue.text !== "" && cue.line === this.latest?.line;
	}

	isAsk(cue: Cue, followsPassword: boolean): boolean {
		if (isChoice(cue) || cue.kind === "name") {
			return false;
		}
		const byEcho = this.echo === "taken" || (this.echo === "held" && cue.form === "prompt" && cue.kind !== "status");
		return cue.kind === "password" || byEcho || (followsPassword && cue.form === "prompt" && asksAgain(cue.text));
	}

	endOpening(): void {
		this.isOpening = false;
	}

	echoChanged(heldByServer: boolean): void {
		this.echo = heldByServer ? "taken" : "ours";
		this.tookEchoAtOpening = heldByServer && this.isOpening;
		if (!heldByServer) {
			this.dismiss();
			this.latest &&= { ...this.latest, isAnswered: true };
		}
	}

	/** A server that sends both WILL ECHO and WILL SGA at the start, in either order, echoes all input and is not asking for a password. */
	noticePermanentEcho(cue: Cue): void {
		if (this.tookEchoAtOpening && this.echo !== "permanent" && this.suppressesGoAhead()) {
			this.echo = "permanent";
			if (cue.kind !== "password") {
				this.dismiss();
			}
		}
	}

	/** The player has cancelled the dialog. If the server still has ECHO on, that no longer signals a password request. */
	cancel(): void {
		this.echo = this.echo === "ours" ? "ours" : "permanent";
		this.prompt.close();
	}

	/** Marks the last WILL ECHO as handled. */
	settleEcho(): void {
		this.echo = this.echo === "taken" ? "held" : this.echo;
	}

	follow(cue: Cue): void {
		if (this.latest?.line === "next" && cue.text !== "") {
			this.latest.line = cue.line;
		}
		if (this.prompt.isOpen && this.isKnown(cue)) {
			this.prompt.open(cue.text);
		}
	}

	/** Opens the password dialog. */
	open(cue: Cue): void {
		this.record(hasPrompt(cue) ? cue.line : "next", false);
		this.prompt.open(hasPrompt(cue) ? cue.text : "");
	}

	answered(cue: Cue): void {
		const mayBeAhead = this.echo === "taken" || this.latest?.line === "next";
		this.record(mayBeAhead && !hasPrompt(cue) ? "next" : cue.line, true);
		this.endOpening();
		this.prompt.close();
	}

	/** Records that a likely password was sent before its prompt arrived, so that the prompt opens no dialog. */
	typedAhead(): void {
		this.record("next", false);
	}

	dismiss(): void {
		this.settleEcho();
		this.latest = this.latest?.line === "next" ? null : this.latest;
		this.prompt.close();
	}

	private record(line: number | "next", isAnswered: boolean): void {
		this.settleEcho();
		this.latest = { line, isAnswered };
	}
}
