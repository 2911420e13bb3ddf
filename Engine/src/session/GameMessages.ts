import type { GameFacts } from "@mud-client/protocol/dialect/Dialect";
import type { GameMessage, Vitals } from "@mud-client/protocol/types/GameData";
import type { Json } from "@mud-client/protocol/types/Json";
import { roomValue } from "@mud-client/scripting/api/RoomValue";
import type { Delay } from "@mud-client/scripting/types/ScriptScheduler";
import type { ChatLog } from "../chat/ChatLog";
import { inTurn } from "../clock/InTurn";
import type { MessageReader } from "../connection/MessageReader";
import type { Mapper } from "../mapper/Mapper";
import type { MessageWatchers } from "../plugins/MessageWatchers";
import type { SessionVariables } from "../variables/SessionVariables";

interface Readers {
	readonly variables: SessionVariables;
	readonly mapper: Mapper;
	readonly chat: ChatLog;
	readonly watchers: MessageWatchers;
}

function messagesOf({ vitals, room, chat }: GameFacts): GameMessage[] {
	const messages: GameMessage[] = [];
	if (vitals) {
		messages.push({ name: "$vitals", data: vitals });
	}
	if (room) {
		messages.push({ name: "$room", data: roomValue(room) });
	}
	if (chat) {
		messages.push({ name: "$chat", data: { ...chat } });
	}
	return messages;
}

/** Passes reports from the server or a script to variables, the mapper and chat. Plugins get them last, so that their handlers read current values. */
export class GameMessages implements MessageReader {
	/** Vitals are merged from both sources. For example, a script may supply the maximums for a game that sends none. */
	private vitals: { fromServer: Vitals; fromScripts: Vitals } = { fromServer: {}, fromScripts: {} };

	constructor(private readonly readers: Readers) {}

	readGmcp(message: GameMessage, facts: GameFacts): Delay | null {
		// Names that start with $ are reserved for the client, so a server's message with such a name is dropped.
		if (message.name.startsWith("$")) {
			return null;
		}
		this.readers.variables.readGmcp(message);
		return inTurn([message, ...this.readFacts(facts)], each => this.publish(each));
	}

	readMsdp(values: ReadonlyMap<string, Json>, facts: GameFacts): Delay | null {
		values.forEach((value, name) => this.readers.variables.readValue(name, value));
		return inTurn(this.readFacts(facts), message => this.publish(message));
	}

	publish(message: GameMessage): Delay | null {
		return this.readers.watchers.publish(message);
	}

	/** Records what a script reports, and returns the messages to deliver to handlers. */
	report(facts: GameFacts): GameMessage[] {
		this.record(facts);
		if (!facts.vitals) {
			return messagesOf(facts);
		}
		Object.assign(this.vitals.fromScripts, facts.vitals);
		return messagesOf({ ...facts, vitals: { ...this.vitals.fromServer, ...this.vitals.fromScripts } });
	}

	forgetVitals(): void {
		this.vitals = { fromServer: {}, fromScripts: {} };
	}

	private readFacts(facts: GameFacts): GameMessage[] {
		this.record(facts);
		if (!facts.vitals) {
			return messagesOf(facts);
		}
		const { fromScripts } = this.vitals;
		this.vitals.fromServer = facts.vitals;
		Object.keys(facts.vitals).forEach(name => delete fromScripts[name as keyof Vitals]);
		return messagesOf({ ...facts, vitals: { ...fromScripts, ...facts.vitals } });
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
}
