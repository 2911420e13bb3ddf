import { OPTION } from "../constants/Telnet";
import type { OptionHandler, Outcome } from "../telnet/OptionHandler";

/** The limit on unreported echo changes. Changes beyond it are dropped in pairs, so it must be even to keep the final state right. */
const MAX_CHANGES_IN_A_ROW = 8;

/** ECHO (RFC 857): a server takes echo over to hide a password. */
export class Echo implements OptionHandler {
	readonly code = OPTION.ECHO;
	readonly sides = "server";
	private reportedAsHeld = false;
	private changes = 0;

	constructor(private readonly onChange: (heldByServer: boolean) => void) {}

	negotiated(outcome: Outcome): void {
		if (outcome === "enabled" || outcome === "disabled") {
			this.changes += this.changes < MAX_CHANGES_IN_A_ROW ? 1 : -1;
		}
	}

	/** Reports the changes since the last call. A flood of them with nothing in between is reported as a few. */
	report(): void {
		while (this.changes > 0) {
			this.changes--;
			this.reportedAsHeld = !this.reportedAsHeld;
			this.onChange(this.reportedAsHeld);
		}
	}
}
