import type { SessionEvent } from "../types/Session";

/** What a plugin reported, for a transcript: an event, vitals or a room. */
export function reportText({ name, data }: Extract<SessionEvent, { type: "report" }>): string {
	return data === undefined ? name : `${name} ${JSON.stringify(data)}`;
}
