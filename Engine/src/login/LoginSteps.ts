import type { LoginStep } from "../types/Records";
import { type ForeignCommand, type LoginScript, PASSWORD } from "./LoginScript";
import { isSpeech } from "./PromptWords";
import type { Cue } from "./RecentText";

/** Runs the login steps that the player wrote in the profile, in order and once each. */
export class LoginSteps implements LoginScript {
	private position = 0;

	constructor(private readonly steps: readonly LoginStep[]) {}

	get awaitsPasswordPrompt(): boolean {
		return this.steps[this.position]?.send.includes(PASSWORD) ?? false;
	}

	readLine(text: string): string | null {
		const step = this.steps[this.position];
		const matches = step && text.toLowerCase().includes(step.expect.toLowerCase()) && (!isSpeech(text) || isSpeech(step.expect));
		return matches ? step.send : null;
	}

	answerTo(cue: Cue): string | null {
		return cue.form === "open" ? this.readLine(cue.text) : null;
	}

	answerToSilence(): null {
		return null;
	}

	advance(): void {
		this.position++;
	}

	survives({ kind }: ForeignCommand): boolean {
		return kind !== "otherName";
	}
}
