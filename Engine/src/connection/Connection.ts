import { t } from "@mud-client/locales";
import { milliseconds, type Milliseconds, seconds, toMilliseconds } from "@mud-client/protocol/utils/Time";
import { Alarm } from "../clock/Alarm";
import type { Scheduler } from "../clock/Scheduler";
import type { Clock, MudTransport } from "../types/Platform";
import type { Profile } from "../types/Records";
import type { SessionState, SessionStatus } from "../types/Session";
import { Live } from "../utils/Live";
import { readRefusal } from "./Certificates";
import type { Conversation } from "./Conversation";
import { BROKEN_COMPRESSION, failureReason } from "./FailureReason";
import type { Security } from "./Security";
import { Socket } from "./Socket";

const LONGEST_BACKOFF_SECONDS = 60;

/**
 * The count of reconnect attempts resets only once a connection has lasted this long, or the player has sent a command.
 * Otherwise a server that accepts and then drops would be retried for ever.
 */
const STABLE_AFTER = milliseconds(30_000);

interface ConnectionHost {
	readonly clock: Clock;
	readonly scheduler: Scheduler;
	readonly security: Security;
	profile(): Profile;
	online(): boolean;
	openTransport(): MudTransport;
	converse(socket: Socket): Conversation;
	notice(text: string): void;
	stateChanged(state: SessionState, reason: string | null): void;

	/** Called when the connection is lost unexpectedly, and when the attempts to reconnect have run out. */
	dropped(reason: string): void;
}

/** A session's connection state. It handles connecting, a limited number of reconnects, keepalive and changes of network. */
export class Connection {
	readonly status = new Live<SessionStatus>(() => {
		// The socket stays open while the network is down, but no data can pass, so the status shows "reconnecting".
		const isCutOff = this.conversation !== null && !this.host.online();
		return {
			name: this.host.profile().name,
			state: isCutOff ? "reconnecting" : this.state,
			attempt: this.attempt,
			maxAttempts: this.host.profile().maxReconnectAttempts,
			retryAt: this.retryAt,
			waitingForNetwork: this.waitingForNetwork || isCutOff
		};
	});

	/** Null unless connected. */
	conversation: Conversation | null = null;

	/** An opaque token for resuming a session. It is never stored, and is only valid for the connection that it came from. */
	resumeToken: string | null = null;

	private state: SessionState = "disconnected";

	private attempt = 0;

	private retryAt: Milliseconds | null = null;

	private waitingForNetwork = false;

	private socket: Socket | null = null;

	/** Waits for the next attempt or, while connected, for the connection to prove stable. */
	private readonly attemptAlarm: Alarm;

	private readonly keepaliveAlarm: Alarm;

	constructor(private readonly host: ConnectionHost) {
		this.attemptAlarm = new Alarm(host.clock);
		this.keepaliveAlarm = new Alarm(host.clock);
	}

	connect(): void {
		if (!this.socket) {
			this.attempt = 0;
			this.dial();
		}
	}

	disconnect(): void {
		if (this.state !== "disconnected") {
			this.hangUp();
			this.stop("disconnected", t("status:disconnected"));
		}
	}

	reconnect(): void {
		if (this.conversation) {
			this.disconnect();
		}
		this.connect();
	}

	networkChanged(): void {
		this.status.invalidate();
		if (this.conversation) {
			// A socket can survive a short network outage, so it is tested and not dropped.
			if (this.host.online()) {
				this.conversation.stream.sendNop();
			}
		}
		else if (this.isTrying() && this.waitingForNetwork === this.host.online()) {
			this.dial();
		}
		else if (this.state === "error" && this.host.online() && this.host.profile().autoReconnect) {
			// A network is often dead for a while before the system reports it, which may have used up the attempts.
			this.attempt = 1;
			this.dial();
		}
	}

	/**
	 * Tests the connection when the app wakes, because phones suspend sockets silently.
	 * Writing to a dead socket makes it fail, which starts a fresh round of reconnects.
	 */
	probe(): void {
		if (this.conversation) {
			this.attempt = 0;
			this.conversation.stream.sendNop();
		}
		else if (this.retryAt !== null && this.retryAt < this.host.clock.now()) {
			this.attempt = 1;
			this.dial();
		}
	}

	profileChanged(): void {
		this.status.invalidate();
		this.host.security.question.invalidate();
		this.keepAlive();
	}

	private isTrying(): boolean {
		return this.state === "connecting" || this.state === "reconnecting";
	}

	private dial(): void {
		this.hangUp();
		if (!this.host.online()) {
			this.waitingForNetwork = true;
			this.host.notice(t("status:noNetwork"));
			this.enter("reconnecting");
			return;
		}
		const profile = this.host.profile();
		const socket = new Socket(this.host.openTransport(), this.host.clock, this.host.scheduler);
		this.socket = socket;
		this.resumeToken = null;
		this.host.notice(t("status:connecting", { name: profile.name }));
		this.host.security.dialling(profile);
		this.enter(this.attempt > 0 ? "reconnecting" : "connecting");
		socket.open(profile, { opened: () => this.opened(socket), lost: error => this.lost(error) });
	}

	private opened(socket: Socket): void {
		this.host.notice(t("status:connected"));
		this.conversation = this.host.converse(socket);
		this.attemptAlarm.set(STABLE_AFTER, () => {
			this.attempt = 0;
			this.status.invalidate();
		});
		this.keepAlive();
		this.enter("connected");
	}

	private lost(error: Error | null): void {
		const profile = this.host.profile();
		const expected = this.conversation?.login.departure.expectsClose() ?? false;
		const reason = failureReason(expected && error?.message !== BROKEN_COMPRESSION ? null : error, profile);
		const refusal = readRefusal(error);
		if (this.conversation && !expected) {
			this.host.dropped(reason);
		}
		this.hangUp();
		if (refusal) {
			// Retrying is pointless, because the server would show the same certificate.
			this.host.security.certificateRefused(refusal);
			this.stop("error", reason);
		}
		else if (expected || !profile.autoReconnect) {
			this.stop(expected || !error ? "disconnected" : "error", reason);
		}
		else if (this.attempt >= profile.maxReconnectAttempts) {
			const words = `${reason} ${t("status:gaveUp", { count: this.attempt })}`;
			this.host.dropped(words);
			this.stop("error", words);
		}
		else {
			this.host.notice(reason);
			this.backOff(profile.maxReconnectAttempts);
		}
	}

	private backOff(maximum: number): void {
		this.attempt++;
		if (!this.host.online()) {
			this.dial();
			return;
		}
		const wait = seconds(Math.min(2 ** this.attempt, LONGEST_BACKOFF_SECONDS));
		this.retryAt = milliseconds(this.host.clock.now() + toMilliseconds(wait));
		this.attemptAlarm.set(toMilliseconds(wait), () => this.dial());
		this.host.notice(t("status:retrying", { seconds: wait, attempt: this.attempt, maximum }));
		this.enter("reconnecting");
	}

	private stop(state: SessionState, reason: string): void {
		this.host.notice(reason);
		this.enter(state, reason);
	}

	private hangUp(): void {
		const { conversation, socket } = this;
		if (conversation?.wasPlayed) {
			this.attempt = 0;
		}
		this.conversation = null;
		this.socket = null;
		this.retryAt = null;
		this.waitingForNetwork = false;
		this.attemptAlarm.clear();
		this.keepaliveAlarm.clear();
		socket?.close();
		conversation?.end();
	}

	private enter(state: SessionState, reason: string | null = null): void {
		const changed = state !== this.state;
		this.state = state;
		this.status.invalidate();
		if (changed) {
			this.host.stateChanged(state, reason);
		}
	}

	private keepAlive(): void {
		const interval = toMilliseconds(this.host.profile().keepaliveSec);
		if (!this.conversation || !this.socket || interval === 0) {
			this.keepaliveAlarm.clear();
			return;
		}
		const idleFor = this.host.clock.now() - this.socket.lastActivityAt;
		if (idleFor >= interval) {
			this.conversation.stream.sendNop();
		}
		this.keepaliveAlarm.set(milliseconds(idleFor >= interval ? interval : interval - Math.max(0, idleFor)), () => this.keepAlive());
	}
}
