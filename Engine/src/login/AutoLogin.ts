import { milliseconds, type Milliseconds } from "@mud-client/protocol/utils/Time";
import { isOneWord } from "./CommandWords";
import { type ForeignCommand, type LoginScript, NAME, PASSWORD } from "./LoginScript";
import { asksForNewPassword, oneLineFormIn } from "./PromptWords";
import { type Cue, isChoice } from "./RecentText";

const SILENCE_BEFORE_NAME = milliseconds(3000);

/** This wait lets the rest of the banner arrive, so that it is not mistaken for the reply to the login command. */
const SILENCE_AFTER_FORM = milliseconds(300);

/**
 * What the script sends next.
 * - form: the one-line login, because the banner showed `connect <name> <password>`.
 * - detour: the password, but the player has just answered another question, so only a prompt that says "password" counts.
 */
type AutoStage = "name" | "form" | "password" | "detour" | "over";

/** The default login script. It sends the name once and then the password once, or both on one line if the banner shows that form. */
export class AutoLogin implements LoginScript {
	readonly awaitsPasswordPrompt = false;

	private stage: AutoStage = "name";

	constructor(private readonly name: string, private readonly lacksPassword: () => boolean) {}

	readLine(text: string): null {
		if (this.stage === "name" && oneLineFormIn(text) === "connect") {
			this.stage = "form";
		}
		return null;
	}

	answerTo(cue: Cue, isAsk: boolean): string | null {
		if (isChoice(cue)) {
			return null;
		}
		switch (this.stage) {
			case "name":
			case "form":
				return cue.form === "finished" ? null : this.answerToSilence(cue)?.template ?? null;
			case "password":
				// If no password is stored, any prompt at this stage opens the password dialog, however the game words it.
				return isAsk || (this.lacksPassword() && cue.form === "prompt" && cue.kind !== "name" && cue.kind !== "status") ? PASSWORD : null;
			case "detour":
				return cue.kind === "password" && !asksForNewPassword(cue.text) ? PASSWORD : null;
			case "over":
				return null;
		}
	}

	answerToSilence(cue: Cue): { readonly template: string; readonly after: Milliseconds } | null {
		if (isChoice(cue)) {
			return null;
		}
		if (this.stage === "form") {
			return { template: `connect ${isOneWord(this.name) ? NAME : `"${NAME}"`} ${PASSWORD}`, after: SILENCE_AFTER_FORM };
		}
		return this.stage === "name" && cue.kind !== "password" ? { template: NAME, after: SILENCE_BEFORE_NAME } : null;
	}

	advance(): void {
		this.stage = this.stage === "name" ? "password" : "over";
	}

	survives({ kind, byPlayer }: ForeignCommand): boolean {
		const isNamed = this.stage === "password" || this.stage === "detour";
		if (kind === "ownName") {
			this.stage = this.stage === "over" ? "over" : "password";
		}
		else if (kind === "choice") {
			this.stage = isNamed ? "detour" : this.stage;
		}
		else {
			return kind === "other" && !isNamed && !byPlayer;
		}
		return true;
	}
}
