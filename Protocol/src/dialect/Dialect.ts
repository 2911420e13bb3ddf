import type { ChatReport, GameMessage, RoomReport, Vitals } from "../types/GameData";
import { isJsonObject, type Json } from "../types/Json";
import { readChat } from "./Chat";
import { fieldsOf, type Fields } from "./Fields";
import { FlatRooms } from "./FlatRooms";
import { MSDP_ROOM, readRoom } from "./Rooms";
import { VitalsTracker } from "./VitalsTracker";

/** What one message said, in the same shape on every game. */
export interface GameFacts {
	/** All the vitals known so far, as a new object. It is only present if the message had any. */
	vitals?: Vitals;
	room?: RoomReport;
	chat?: ChatReport;
}

const GMCP_TOPICS: ReadonlyMap<string, keyof GameFacts> = new Map([
	["char.vitals", "vitals"],
	["char.maxstats", "vitals"],
	["room.info", "room"],
	["comm.channel", "chat"],
	["comm.channel.text", "chat"]
]);

/** Turns one connection's messages into vitals, rooms and chat. */
export class Dialect {
	private readonly vitals = new VitalsTracker();

	/** Builds rooms from separate MSDP variables. It is null once the game has sent a room as one table, which is more complete. */
	private flatRooms: FlatRooms | null = new FlatRooms();

	readGmcp({ name, data }: GameMessage): GameFacts {
		const topic = GMCP_TOPICS.get(name.toLowerCase());
		if (!topic || !isJsonObject(data)) {
			return {};
		}
		const fields = fieldsOf(data);
		switch (topic) {
			case "vitals":
				return { vitals: this.vitals.readGmcp(fields) };
			case "room":
				return { room: this.readWholeRoom(fields) };
			case "chat":
				return { chat: readChat(fields) };
		}
	}

	readMsdp(variables: ReadonlyMap<string, Json>): GameFacts {
		const room = variables.get(MSDP_ROOM);
		return { vitals: this.vitals.readMsdp(variables), room: isJsonObject(room) ? this.readWholeRoom(fieldsOf(room)) : this.flatRooms?.read(variables) };
	}

	private readWholeRoom(fields: Fields): RoomReport {
		const room = readRoom(fields);
		if (room.id !== null) {
			this.flatRooms = null;
		}
		return room;
	}
}
