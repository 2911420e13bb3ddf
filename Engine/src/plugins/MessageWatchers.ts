import type { Cancel } from "@mud-client/protocol/types/Cancel";
import type { GameMessage } from "@mud-client/protocol/types/GameData";
import type { ScriptOwner } from "../types/Session";
import { BoundedMap } from "../utils/BoundedMap";
import { jsonSize } from "../utils/JsonSize";
import type { Registration, RunOrder } from "./PluginOrder";

const REPLAY_LIMITS = { entries: 1000, bytes: 8 * 1024 * 1024 };

/** News, as opposed to state: a handler that came late would show it a second time. */
const NEVER_REPLAYED = new Set(["$chat", "$disconnect", "comm.channel", "comm.channel.text"]);

interface Entry extends Registration {
	readonly name: string;
	readonly key: string;
	readonly handler: (message: GameMessage) => void;
}

/** Both names are in lower case. */
function covers(watched: string, sent: string): boolean {
	if (watched === "*") {
		return !sent.startsWith("$");
	}
	return sent.startsWith(watched) && (sent.length === watched.length || sent[watched.length] === ".");
}

/** The `onGMCP` handlers of all a session's scripts, and the last message of each package, for those that come late. */
export class MessageWatchers {
	private readonly entries = new Set<Entry>();

	private readonly last = new BoundedMap<GameMessage>(REPLAY_LIMITS);

	/** Apart from the server's, so that no flood of packages can push these out. */
	private readonly lastFromClient = new Map<string, GameMessage>();

	private nextSequence = 0;

	constructor(private readonly order: RunOrder) {}

	add(owner: ScriptOwner, name: string, handler: (message: GameMessage) => void): Cancel {
		const entry = { owner, name, key: name.toLowerCase(), handler, sequence: this.nextSequence++ };
		this.entries.add(entry);
		return () => void this.entries.delete(entry);
	}

	watchedNames(): string[] {
		return Array.from(this.entries, entry => entry.name);
	}

	lastMessages(name: string): GameMessage[] {
		const key = name.toLowerCase();
		if (key.startsWith("$")) {
			const message = this.lastFromClient.get(key);
			return message ? [message] : [];
		}
		return this.last.toArray().filter(([sent]) => covers(key, sent)).map(([, message]) => message);
	}

	publish(message: GameMessage): void {
		const key = message.name.toLowerCase();
		this.remember(key, message);
		const interested: Entry[] = [];
		this.entries.forEach(entry => covers(entry.key, key) && interested.push(entry));
		interested.sort(this.order).forEach(entry => this.entries.has(entry) && entry.handler(message));
	}

	connected(): void {
		this.last.clear();
		this.lastFromClient.clear();
		this.publish({ name: "$connect", data: undefined });
	}

	disconnected(): void {
		this.lastFromClient.delete("$connect");
		this.publish({ name: "$disconnect", data: undefined });
	}

	private remember(key: string, message: GameMessage): void {
		if (NEVER_REPLAYED.has(key)) {
			return;
		}
		if (key.startsWith("$")) {
			this.lastFromClient.set(key, message);
		}
		else {
			this.last.set(key, message, jsonSize(message.data));
		}
	}
}
