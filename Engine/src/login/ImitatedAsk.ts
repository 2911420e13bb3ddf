import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { asksForPassword, endsByAsking, lineAsksForPassword, mentionsPassword } from "./PromptWords";

/** Remembers that a plugin has shown a line like "Password:", so that the answer is kept from plugins too. It never gets the stored password. */
export class ImitatedAsk {
	/** It is "buried" once the game has shown lines below it, and the player may have moved on. */
	state: "none" | "standing" | "buried" = "none";

	/** Takes a line that a plugin made. If it replaced one that mentions a password itself, the server's own words decide. */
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
