import { milliseconds, type Milliseconds } from "@mud-client/protocol/utils/Time";
import { Alarm } from "../clock/Alarm";
import type { Scheduler } from "../clock/Scheduler";
import type { Clock, MudTransport } from "../types/Platform";
import { Inbox } from "./Inbox";

const CONNECT_TIMEOUT = milliseconds(15_000);

interface SocketListener {
	opened(): void;

	/** It could not be opened, or it has ended and all its data has been handled. */
	lost(error: Error | null): void;
}

/** One use of a transport. After `close`, its listener hears nothing more. */
export class Socket {
	readonly inbox: Inbox;

	lastActivityAt: Milliseconds;

	private readonly timeout: Alarm;

	private closed = false;

	constructor(private readonly transport: MudTransport, private readonly clock: Clock, scheduler: Scheduler) {
		this.inbox = new Inbox(transport, scheduler, clock);
		this.timeout = new Alarm(clock);
		this.lastActivityAt = clock.now();
	}

	open(address: { readonly host: string; readonly port: number }, listener: SocketListener): void {
		const lose = (error: Error | null): void => {
			if (!this.closed) {
				listener.lost(error);
			}
		};
		this.transport.onData(bytes => {
			this.lastActivityAt = this.clock.now();
			this.inbox.receive(bytes);
		});
		this.transport.onClose(error => this.inbox.endWith(() => lose(error)));
		this.timeout.set(CONNECT_TIMEOUT, () => lose(new Error("ETIMEDOUT")));
		void this.transport.connect(address.host, address.port).then(() => {
			if (!this.closed) {
				this.timeout.clear();
				this.lastActivityAt = this.clock.now();
				listener.opened();
			}
		}, lose);
	}

	write(bytes: Uint8Array): void {
		this.lastActivityAt = this.clock.now();
		this.transport.write(bytes);
	}

	close(): void {
		this.closed = true;
		this.timeout.clear();
		this.inbox.close();
		this.transport.close();
	}
}
