import { milliseconds, type Milliseconds } from "@mud-client/protocol/utils/Time";
import { isOneWord } from "./CommandWords";
import { type ForeignCommand, type LoginScript, NAME, PASSWORD } from "./LoginScript";
import { asksForNewPassword, oneLineFormIn } from "./PromptWords";
import { type Cue, isChoice } from "./RecentText";

const SILENCE_BEFORE_NAME = milliseconds(3000);

/** Lets the rest of a banner arrive, so that it is not taken for the reply. */
const SILENCE_AFTER_FORM = milliseconds(300);

/** "form" is a banner that showed `connect <name> <password>`. "detour" is a question between the name and the password. */
type AutoStage = "name" | "form" | "password" | "detour" | "over";

/** Logs in with no set-up: the name once, and then the password once, or both on one line where the banner shows that form. */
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
				// With none stored, this opens the masked prompt, whatever words the game asks in.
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
