import type { GameFacts } from "@mud-client/protocol/dialect/Dialect";
import type { GameMessage, RoomReport } from "@mud-client/protocol/types/GameData";
import type { Json } from "@mud-client/protocol/types/Json";
import type { ChatLog } from "../chat/ChatLog";
import type { Mapper } from "../mapper/Mapper";
import type { MessageWatchers } from "../plugins/MessageWatchers";
import type { SessionVariables } from "../variables/SessionVariables";

interface Readers {
	readonly variables: SessionVariables;
	readonly mapper: Mapper;
	readonly chat: ChatLog;
	readonly watchers: MessageWatchers;
}

function roomForPlugins({ id, name, area, exits }: RoomReport): Json {
	return { id, name, area, exits: Object.fromEntries(exits.map(exit => [exit.direction, exit.toRoomId ?? true])) };
}

/** Hands a server's GMCP and MSDP to variables, the mapper and chat, and only then to plugins, so that handlers read current values. */
export class GameMessages {
	constructor(private readonly readers: Readers) {}

	readGmcp(message: GameMessage, facts: GameFacts): void {
		// Names that start with $ are the client's own, so a server can't forge one.
		if (!message.name.startsWith("$")) {
			this.readers.variables.readGmcp(message);
			this.record(facts);
			this.publish(message);
			this.publishFacts(facts);
		}
	}

	readMsdp(values: ReadonlyMap<string, Json>, facts: GameFacts): void {
		values.forEach((value, name) => this.readers.variables.readValue(name, value));
		this.record(facts);
		this.publishFacts(facts);
	}

	publish(message: GameMessage): void {
		this.readers.watchers.publish(message);
	}

	private record({ vitals, room, chat }: GameFacts): void {
		if (vitals) {
			Object.entries(vitals).forEach(([name, value]) => this.readers.variables.readValue(name, value));
		}
		if (room) {
			this.readers.mapper.enter(room);
		}
		if (chat) {
			this.readers.chat.post(chat);
		}
	}

	private publishFacts({ vitals, room, chat }: GameFacts): void {
		if (vitals) {
			this.publish({ name: "$vitals", data: vitals });
		}
		if (room) {
			this.publish({ name: "$room", data: roomForPlugins(room) });
		}
		if (chat) {
			this.publish({ name: "$chat", data: { ...chat } });
		}
	}
}
