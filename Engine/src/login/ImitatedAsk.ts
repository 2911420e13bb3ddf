import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { asksForPassword, endsByAsking, lineAsksForPassword, mentionsPassword } from "./PromptWords";

/**
 * Remembers that a plugin has shown a fake password prompt, such as "Password:", so that the player's answer is hidden from plugins.
 * The stored password is never sent in answer to such a prompt.
 */
export class ImitatedAsk {
	/** The fake prompt is "standing" while it is the last line, and "buried" once the game has shown lines below it. */
	state: "none" | "standing" | "buried" = "none";

	/** Checks a line that a plugin wrote. It is not a fake prompt if it replaced a server line that already mentioned a password. */
	read(text: string, replaced?: StyledText): void {
		if ((endsByAsking(text) ? asksForPassword(text) : lineAsksForPassword(text)) && !mentionsPassword(replaced?.text() ?? "")) {
			this.state = "standing";
		}
	}

	bury(): void {
		this.state = this.state === "standing" ? "buried" : this.state;
	}

	answered(): void {
		this.state = "none";
	}
}
