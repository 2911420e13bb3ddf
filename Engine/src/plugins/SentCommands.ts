import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { LineInFlight } from "../lines/LineInFlight";
import type { Clock } from "../types/Platform";
import type { SessionEvent } from "../types/Session";
import type { Emitter } from "../utils/Emitter";
import type { Deliveries } from "./Deliveries";
import type { LineWatchers } from "./LineWatchers";

interface SentCommandsHost {
	readonly clock: Clock;
	readonly events: Emitter<SessionEvent>;
	readonly deliveries: Deliveries;
	readonly watchers: LineWatchers;
}

/** Tells handlers about each command sent to the game. It listens to the `sent` event, which never contains a password. */
export class SentCommands {
	count = 0;

	constructor({ clock, events, deliveries, watchers }: SentCommandsHost) {
		events.on(event => {
			if (event.type === "sent" && "text" in event) {
				const command = new LineInFlight(StyledText.plain(event.text), "sent", false, clock.now());
				this.count++;
				deliveries.add(() => watchers.apply(command, null));
			}
		});
	}
}
