import type { Milliseconds } from "@mud-client/protocol/utils/Time";
import type { LoginStep } from "../types/Records";
import type { Cue } from "./RecentText";

export const NAME = "${name}";
export const PASSWORD = "${password}";

/** A way of logging in without typing. Its answers are templates such as `connect ${name} ${password}`, so a script never holds the password. */
export interface LoginScript {
	/** Whether the script is waiting for its own password prompt. WILL ECHO alone does not open the password dialog meanwhile. */
	readonly awaitsPasswordPrompt: boolean;

	/** Reads each finished line and each prompt, and returns the template to send at once, if any. */
	readLine(text: string): string | null;

	/**
	 * The template that answers the cue, if any. Calling this does not advance the script.
	 * @param isAsk The server wants a password, judging by its prompt or by WILL ECHO.
	 */
	answerTo(cue: Cue, isAsk: boolean): string | null;

	/** The template to send if the server now goes quiet without a prompt, and how long to wait first. */
	answerToSilence(cue: Cue): { readonly template: string; readonly after: Milliseconds } | null;

	/** Moves to the next step, because the last answer is being sent. */
	advance(): void;

	/** Tells the script about a command that someone else sent. Returns false if the script can't continue after it. */
	survives(command: ForeignCommand): boolean;
}

export interface ForeignCommand {
	readonly byPlayer: boolean;
	readonly kind: "ownName" | "otherName" | "choice" | "password" | "other";
}

export function needsName(steps: readonly LoginStep[]): boolean {
	return steps.some(({ send }) => send.includes(NAME));
}

export function fillLogin(template: string, name: string, password: string): string {
	return template.replace(/\$\{(name|password)\}/g, placeholder => placeholder === NAME ? name : password);
}
