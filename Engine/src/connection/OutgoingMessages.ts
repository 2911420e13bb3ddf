import { t } from "@mud-client/locales";
import type { GameStream } from "@mud-client/protocol/GameStream";
import type { Json } from "@mud-client/protocol/types/Json";
import type { Refusal } from "@mud-client/scripting/types/PluginHost";
import type { SessionEvent } from "../types/Session";
import type { Emitter } from "../utils/Emitter";

type Protocol = "gmcp" | "msdp";

/**
 * Sends scripts' GMCP and MSDP messages on one connection.
 * `$connect` handlers run before the server can have offered either protocol, so their messages are queued until it does.
 */
export class OutgoingMessages {
	private isOpening = true;

	private waiting: { readonly protocol: Protocol; readonly write: () => void }[] = [];

	constructor(private readonly stream: GameStream, private readonly events: Emitter<SessionEvent>) {}

	sendGmcp(name: string, body: string | null): Refusal {
		return this.send("gmcp", () => {
			this.stream.sendGmcp(name, body);
			this.events.emit({ type: "sent", gmcp: name, body: body ?? "" });
		});
	}

	sendMsdp(command: string, value: Json | undefined): Refusal {
		return this.send("msdp", () => {
			this.stream.sendMsdp(command, value);
			this.events.emit({ type: "sent", msdp: command, body: JSON.stringify(value) ?? "" });
		});
	}

	/**
	 * Sends the queued messages whose protocol is now on.
	 * It is called after each read from the server, and after the first call new messages are no longer queued.
	 */
	followOffers(): void {
		this.isOpening = false;
		if (this.waiting.length > 0) {
			this.waiting = this.waiting.filter(({ protocol, write }) => this.send(protocol, write) !== null);
		}
	}

	private send(protocol: Protocol, write: () => void): Refusal {
		if (this.stream[`${protocol}Enabled`]) {
			write();
		}
		else if (this.isOpening) {
			this.waiting.push({ protocol, write });
		}
		else {
			return t(`status:refusal.${protocol}Off`);
		}
		return null;
	}
}
