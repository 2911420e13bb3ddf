import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { Milliseconds } from "@mud-client/protocol/utils/Time";
import type { Delay } from "@mud-client/scripting/types/ScriptScheduler";
import type { Scheduler, Worker } from "../clock/Scheduler";
import type { Clock, MudTransport, Packet } from "../types/Platform";

/** This much can be parsed well within one time slice on a phone. */
const BYTES_PER_PARSE = 8 * 1024;
const PAUSE_ABOVE_BYTES = 512 * 1024;
const RESUME_BELOW_BYTES = 128 * 1024;

interface InboxReader {
	/** Parses bytes and queues their events. Returns how many bytes it consumed, which can be only a few if they are highly compressed. */
	parse(bytes: Uint8Array): number;
	line(content: StyledText, time: Milliseconds): void;

	/** Called when every event parsed so far has been handled. */
	caughtUp(): void;
}

/** Queues what a server has sent until the session handles it. Events are handled one at a time, so that the work can pause between any two. */
export class Inbox implements Worker {
	private readonly packets: Packet[] = [];

	/** `offset` is how far the first packet has been read. `unparsed` is the part of that which the reader has not consumed yet. */
	private offset = 0;

	private unparsed: Uint8Array = new Uint8Array(0);

	private waitingBytes = 0;

	/** Plain lines, by far the commonest event, are queued without a closure. */
	private events: (StyledText | (() => void))[] = [];

	private nextEvent = 0;

	private reader: InboxReader | null = null;

	private ending: (() => void) | null = null;

	private paused = false;

	/** The number of active holds. There can be several, because a prompt can be offered while a plugin is still handling a message. */
	private holds = 0;

	constructor(private readonly transport: MudTransport, private readonly scheduler: Scheduler, private readonly clock: Clock) {}

	receive(packet: Packet): void {
		this.packets.push(packet);
		this.waitingBytes += packet.length;
		if (!this.paused && this.waitingBytes > PAUSE_ABOVE_BYTES) {
			this.paused = true;
			this.transport.pause();
		}
		this.scheduler.wake(this);
	}

	queue(event: StyledText | (() => void)): void {
		this.events.push(event);
	}

	/** Runs the task once everything received has been handled. */
	endWith(task: () => void): void {
		this.ending = task;
		this.scheduler.wake(this);
	}

	open(reader: InboxReader): void {
		this.reader = reader;
		this.scheduler.wake(this);
	}

	/** Holds every later event back until `release`. */
	hold(): void {
		this.holds++;
	}

	release(): void {
		if (--this.holds === 0 && this.reader) {
			this.scheduler.wake(this);
		}
	}

	holdFor(delay: Delay | null): void {
		if (delay) {
			this.hold();
			delay.whenOver(() => this.release());
		}
	}

	/** Drops whatever is waiting. */
	close(): void {
		this.reader = null;
	}

	work(deadline: number): boolean {
		let now = this.clock.now();
		do {
			if (!this.reader || this.holds > 0) {
				return false;
			}
			const event = this.events[this.nextEvent];
			if (typeof event === "object") {
				this.nextEvent++;
				this.reader.line(event, now);
			}
			else if (event) {
				this.nextEvent++;
				event();
			}
			else if (!this.parseMore(this.reader)) {
				this.finish(this.reader);
				return false;
			}
			now = this.clock.now();
		} while (now < deadline);
		return true;
	}

	private parseMore(reader: InboxReader): boolean {
		this.events = [];
		this.nextEvent = 0;
		const bytes = this.unparsed.length > 0 ? this.unparsed : this.nextBytes();
		if (!bytes) {
			return false;
		}
		const taken = reader.parse(bytes);
		this.unparsed = bytes.subarray(taken);
		this.waitingBytes -= taken;
		if (this.paused && this.waitingBytes < RESUME_BELOW_BYTES) {
			this.paused = false;
			this.transport.resume();
		}
		return true;
	}

	private nextBytes(): Uint8Array | null {
		const packet = this.packets[0];
		if (!packet) {
			return null;
		}
		const bytes = packet.subarray(this.offset, this.offset + BYTES_PER_PARSE);
		this.offset += BYTES_PER_PARSE;
		if (this.offset >= packet.length) {
			this.packets.shift();
			this.offset = 0;
		}
		return bytes;
	}

	private finish(reader: InboxReader): void {
		reader.caughtUp();
		if (this.reader && this.holds === 0) {
			this.ending?.();
		}
	}
}
