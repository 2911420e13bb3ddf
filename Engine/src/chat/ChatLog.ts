import type { ChatReport } from "@mud-client/protocol/types/GameData";
import type { Clock } from "../types/Platform";
import type { ChatMessage } from "../types/Session";
import { Live } from "../utils/Live";
import { RingBuffer } from "../utils/RingBuffer";

const MAX_MESSAGES = 2000;
const MAX_CHARACTERS = 8 * 1024 * 1024;

function weigh({ channel, from, text, ansi }: ChatMessage): number {
	return channel.length + (from?.length ?? 0) + text.length + ansi.length;
}

export class ChatLog {
	readonly messages = new Live<readonly ChatMessage[]>(() => this.buffer.toArray());

	private readonly buffer = new RingBuffer(MAX_MESSAGES, MAX_CHARACTERS, weigh);

	private nextId = 0;

	constructor(private readonly sessionId: string, private readonly clock: Clock, private readonly onPost: (report: ChatReport) => void) {}

	/** Returns the message's id. */
	post(report: ChatReport): number {
		this.buffer.push({ ...report, id: this.nextId, sessionId: this.sessionId, ts: this.clock.now() });
		this.messages.invalidate();
		this.onPost(report);
		return this.nextId++;
	}

	revise(id: number, report: ChatReport): void {
		this.buffer.replace(this.nextId - 1 - id, message => ({ ...message, ...report }));
		this.messages.invalidate();
	}
}
