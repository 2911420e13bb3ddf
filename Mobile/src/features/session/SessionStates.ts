import { type Client, PRACTICE_PROFILE, type Session, type SessionState } from "@mud-client/engine/client";
import type { Colours } from "@/theme/Colours";

export const STATE_COLOURS = {
	disconnected: "outline",
	connecting: "warning",
	connected: "success",
	reconnecting: "warning",
	error: "danger"
} as const satisfies Record<SessionState, keyof Colours>;

/** Neither connected nor trying to be. */
export function isIdle(state: SessionState): boolean {
	return state === "disconnected" || state === "error";
}

/** The sessions that are connected to a real server, or are trying to connect. */
export function sessionsOnline({ sessions }: Client): Session[] {
	return sessions.get().filter(session => session.profileId !== PRACTICE_PROFILE.id && !isIdle(session.status.get().state));
}
