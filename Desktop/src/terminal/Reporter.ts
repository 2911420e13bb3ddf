import type { Session } from "@mud-client/engine/session/Session";
import type { SessionEvent } from "@mud-client/engine/types/Session";

/** Prints what happens in a session. */
export interface Reporter {
	report(event: SessionEvent): void;
	end(session: Session): void;
}
