import { milliseconds, type Milliseconds } from "@mud-client/protocol/utils/Time";
import { Alarm } from "../clock/Alarm";
import type { Scheduler } from "../clock/Scheduler";
import type { Clock, MudTransport } from "../types/Platform";
import type { Profile } from "../types/Records";
import { Inbox } from "./Inbox";

const CONNECT_TIMEOUT = milliseconds(15_000);

interface SocketListener {
	opened(): void;

	/** Called when the socket could not be opened, or when it has closed and all its data has been handled. */
	lost(error: Error | null): void;
}

/** Wraps a transport for one connection attempt. After `close`, the listener gets no more calls. */
export class Socket {
	readonly inbox: Inbox;

	lastActivityAt: Milliseconds;

	private readonly timeout: Alarm;

	private listener: SocketListener | null = null;

	constructor(private readonly transport: MudTransport, private readonly clock: Clock, scheduler: Scheduler) {
		this.inbox = new Inbox(transport, scheduler, clock);
		this.timeout = new Alarm(clock);
		this.lastActivityAt = clock.now();
	}

	open({ host, port, tls, trustedCertificate }: Profile, listener: SocketListener): void {
		this.listener = listener;
		this.transport.onData(packet => {
			this.lastActivityAt = this.clock.now();
			this.inbox.receive(packet);
		});
		this.transport.onClose(error => this.inbox.endWith(() => this.lose(error)));
		this.timeout.set(CONNECT_TIMEOUT, () => this.lose(new Error("ETIMEDOUT")));
		void this.transport.connect(host, port, tls ? { trustedCertificate } : undefined).then(() => {
			if (this.listener) {
				this.timeout.clear();
				this.lastActivityAt = this.clock.now();
				listener.opened();
			}
		}, (error: Error) => this.lose(error));
	}

	/** Reports the connection as lost. Its listener then closes it. */
	lose(error: Error | null): void {
		this.listener?.lost(error);
	}

	write(bytes: Uint8Array): void {
		this.lastActivityAt = this.clock.now();
		this.transport.write(bytes);
	}

	close(): void {
		this.listener = null;
		this.timeout.clear();
		this.inbox.close();
		this.transport.close();
	}
}
