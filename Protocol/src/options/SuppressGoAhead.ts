import { OPTION } from "../constants/Telnet";
import type { OptionHandler } from "../telnet/OptionHandler";

/** SGA (RFC 858) is refused, because GA marks prompts. Together with ECHO, it shows a server that echoes each character itself. */
export class SuppressGoAhead implements OptionHandler {
	readonly code = OPTION.SGA;
	readonly sides = "neither";
	offered = false;

	negotiated(): void {
		this.offered = true;
	}
}
