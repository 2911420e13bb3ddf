import type { Cancel } from "@mud-client/protocol/types/Cancel";
import type { GameMessage } from "@mud-client/protocol/types/GameData";
import { EVENT_PREFIX } from "@mud-client/scripting/api/Reports";
import { MAX_NAME_LENGTH } from "@mud-client/scripting/arguments/Checks";
import type { MessageHandler } from "@mud-client/scripting/types/PluginHost";
import type { Delay } from "@mud-client/scripting/types/ScriptScheduler";
import { jsonSize } from "@mud-client/scripting/utils/JsonSize";
import { inTurn } from "../clock/InTurn";
import type { ScriptOwner } from "../types/Session";
import { BoundedMap } from "../utils/BoundedMap";
import type { Registration, RunOrder } from "./PluginOrder";

const REPLAY_LIMITS = { entries: 1000, bytes: 8 * 1024 * 1024 };

/** These messages are events and not state, so they are not replayed to a handler that registers late, which would show them twice. */
const NEVER_REPLAYED = new Set(["$chat", "$disconnect", "comm.channel", "comm.channel.text"]);

interface Entry extends Registration {
	readonly name: string;

	/** Null once cancelled. */
	handler: MessageHandler | null;
}

/** The lower-case handler names that receive a package. For `char.vitals` they are `char.vitals`, `char` and `*`. */
function namesCovering(sent: string): string[] {
	const names = sent.startsWith("$") || sent === "*" ? [sent] : [sent, "*"];
	for (let dot = sent.indexOf("."); dot >= 0 && dot <= MAX_NAME_LENGTH; dot = sent.indexOf(".", dot + 1)) {
		names.push(sent.slice(0, dot));
	}
	return names;
}

/** The `onGMCP` handlers of all a session's scripts. It also keeps each package's last message, for handlers that register late. */
export class MessageWatchers {
	/** The handlers, by lower-case name. */
	private readonly entries = new Map<string, Set<Entry>>();

	private readonly last = new BoundedMap<GameMessage>(REPLAY_LIMITS);

	/** The client's own messages are kept separately, so that a flood of server packages can't evict them. */
	private readonly lastFromClient = new Map<string, GameMessage>();

	private nextSequence = 0;

	constructor(private readonly order: RunOrder) {}

	add(owner: ScriptOwner, name: string, handler: MessageHandler): Cancel {
		const key = name.toLowerCase();
		const entry: Entry = { owner, name, handler, sequence: this.nextSequence++ };
		const peers = this.entries.get(key) ?? new Set();
		this.entries.set(key, peers.add(entry));
		return () => {
			entry.handler = null;
			if (peers.delete(entry) && peers.size === 0) {
				this.entries.delete(key);
			}
		};
	}

	watchedNames(): string[] {
		return [...this.entries.values()].flatMap(peers => Array.from(peers, entry => entry.name));
	}

	lastMessages(name: string): GameMessage[] {
		const key = name.toLowerCase();
		if (key.startsWith("$")) {
			const message = this.lastFromClient.get(key);
			return message ? [message] : [];
		}
		const below = `${key}.`;
		return this.last.oldestFirst(sent => key === "*" || sent === key || sent.startsWith(below)).map(entry => entry.value);
	}

	/** Delivers a server's message to each handler in turn. The server's next event must wait for the returned delay. */
	publish(message: GameMessage): Delay | null {
		return inTurn(this.record(message), entry => entry.handler?.(message) ?? null);
	}

	/** Records the message as its package's latest, and returns a function that delivers it to the handlers registered now. */
	prepare(message: GameMessage): () => void {
		const interested = this.record(message);
		return () => interested.forEach(entry => entry.handler?.(message));
	}

	connected(): void {
		this.last.clear();
		this.lastFromClient.clear();
		this.prepare({ name: "$connect", data: undefined })();
	}

	disconnected(): void {
		this.lastFromClient.delete("$connect");
		this.prepare({ name: "$disconnect", data: undefined })();
	}

	/** Remembers the message, and returns its handlers in run order. */
	private record(message: GameMessage): Entry[] {
		const key = message.name.toLowerCase();
		this.remember(key, message);
		const interested: Entry[] = [];
		namesCovering(key).forEach(name => this.entries.get(name)?.forEach(entry => interested.push(entry)));
		return interested.sort(this.order);
	}

	private remember(key: string, message: GameMessage): void {
		if (NEVER_REPLAYED.has(key) || key.startsWith(EVENT_PREFIX)) {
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
