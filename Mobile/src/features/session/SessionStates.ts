import type { Session } from "@mud-client/engine/session/Session";
import type { Colours } from "@/theme/Colours";

type SessionState = ReturnType<Session["status"]["get"]>["state"];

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
