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

/** News, as opposed to state: a handler that came late would show it a second time. */
const NEVER_REPLAYED = new Set(["$chat", "$disconnect", "comm.channel", "comm.channel.text"]);

interface Entry extends Registration {
	readonly name: string;

	/** Null once cancelled. */
	handler: MessageHandler | null;
}

/** The names under which a handler gets this package: its own, those above it, and `*`. All are in lower case. */
function namesCovering(sent: string): string[] {
	const names = sent.startsWith("$") || sent === "*" ? [sent] : [sent, "*"];
	for (let dot = sent.indexOf("."); dot >= 0 && dot <= MAX_NAME_LENGTH; dot = sent.indexOf(".", dot + 1)) {
		names.push(sent.slice(0, dot));
	}
	return names;
}

/** The `onGMCP` handlers of all a session's scripts, and the last message of each package, for those that come late. */
export class MessageWatchers {
	/** By name in lower case. */
	private readonly entries = new Map<string, Set<Entry>>();

	private readonly last = new BoundedMap<GameMessage>(REPLAY_LIMITS);

	/** Apart from the server's, so that no flood of packages can push these out. */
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

	/** For a server's message. Each handler gets it when the one before has finished, and what the server sent next waits for the delay. */
	publish(message: GameMessage): Delay | null {
		return inTurn(this.record(message), entry => entry.handler?.(message) ?? null);
	}

	/** Makes the message the last of its package at once, and returns what takes it to the handlers that are watching now. */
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

	/** Returns the handlers that are watching for it, in order. */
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
