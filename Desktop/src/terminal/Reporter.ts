import type { Session, SessionEvent } from "@mud-client/engine/client";

/** Prints what happens in a session. */
export interface Reporter {
	report(event: SessionEvent): void;
	end(session: Session): void;
}
