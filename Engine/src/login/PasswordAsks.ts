import type { PasswordPrompt } from "./PasswordPrompt";
import { asksAgain } from "./PromptWords";
import { type Cue, isChoice } from "./RecentText";

/**
 * Who echoes what the player types.
 * - taken: WILL ECHO has come, and has yet to be treated as an ask.
 * - held: it has been, and later prompts are asks too.
 * - permanent: the server echoes everything, so only words can ask.
 */
type Echo = "ours" | "taken" | "held" | "permanent";

function hasPrompt(cue: Cue): boolean {
	return cue.form !== "finished" || cue.kind === "password";
}

/**
 * Works out when the server is asking for a password.
 * An ask is known by the number of its prompt's line, which is how WILL ECHO and the prompt beside it count as one in either order.
 */
export class PasswordAsks {
	private echo: Echo = "ours";

	/** The latest ask. It is "next" when WILL ECHO came ahead of its prompt. */
	private latest: { line: number | "next"; isAnswered: boolean } | null = null;

	/** Nothing that the server showed has been answered yet. */
	private isOpening = true;

	private tookEchoAtOpening = false;

	constructor(private readonly prompt: PasswordPrompt, private readonly suppressesGoAhead: () => boolean) {}

	/** While this holds, a command from a plugin or a rule would be taken for the password. */
	get isPending(): boolean {
		return this.prompt.isOpen || this.echo === "taken";
	}

	get isEchoTaken(): boolean {
		return this.echo === "taken";
	}

	/** Whether new text may be the prompt of an ask that is already known. */
	get followsText(): boolean {
		return this.prompt.isOpen || this.latest?.line === "next";
	}

	/** Words that ask still stand after Cancel. */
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

	/** WILL ECHO and WILL SGA from the start, in either order, mean that the server echoes everything. */
	noticePermanentEcho(cue: Cue): void {
		if (this.tookEchoAtOpening && this.echo !== "permanent" && this.suppressesGoAhead()) {
			this.echo = "permanent";
			if (cue.kind !== "password") {
				this.dismiss();
			}
		}
	}

	/** The player says that no password is wanted, so echo that the server holds is no sign of one. */
	cancel(): void {
		this.echo = this.echo === "ours" ? "ours" : "permanent";
		this.prompt.close();
	}

	/** WILL ECHO has been accounted for. */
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

	/** Opens the masked prompt. */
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

	/** What may be a password has gone ahead of its prompt, so that prompt opens no dialog. */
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
