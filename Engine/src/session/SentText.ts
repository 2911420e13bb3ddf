import type { SessionEvent } from "../types/Session";

/** What went to the game, for a transcript: a command, or a plugin's message with its body. */
export function sentText(event: Extract<SessionEvent, { type: "sent" }>): string {
	return "text" in event ? event.text : `${"gmcp" in event ? event.gmcp : event.msdp} ${event.body}`;
}
