import type { SessionState } from "@mud-client/engine/types/Session";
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
