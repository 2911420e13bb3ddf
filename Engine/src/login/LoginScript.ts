import type { Milliseconds } from "@mud-client/protocol/utils/Time";
import type { LoginStep } from "../types/Records";
import type { Cue } from "./RecentText";

export const NAME = "${name}";
export const PASSWORD = "${password}";

/** A way of logging in with no typing. Its answers are templates, so it never holds the password. */
export interface LoginScript {
	/** While this holds, a server that takes echo is not yet a reason to ask the player. */
	readonly awaitsPasswordPrompt: boolean;

	/** Takes each finished line and each prompt, and returns what to send at once. */
	readLine(text: string): string | null;

	/** What it would send now, without moving on. `isAsk` says that the server wants a password, whether by words or by taking echo. */
	answerTo(cue: Cue, isAsk: boolean): string | null;

	/** What it sends if the server now goes quiet without prompting, and after how long. */
	answerToSilence(cue: Cue): { readonly template: string; readonly after: Milliseconds } | null;

	/** Its last answer is on its way. */
	advance(): void;

	/** Takes a command that it did not send. Returns false if it can't go on after that. */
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
