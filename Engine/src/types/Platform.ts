import type { Cancel } from "@mud-client/protocol/types/Cancel";
import type { Milliseconds } from "@mud-client/protocol/utils/Time";

export interface Clock {
	/** Time since 1970. */
	now(): Milliseconds;

	/** A delay of 0 runs the task as soon as input and painting have had their turn. */
	after(delay: Milliseconds, task: () => void): Cancel;
}

export interface TlsOptions {
	/** With a fingerprint, only that certificate passes. Without one, the system's authorities and the host name decide. */
	readonly trustedCertificate: string | null;
}

/** Bytes from a server. An implementation may decode them lazily, in `subarray`. A `Uint8Array` is a valid packet. */
export interface Packet {
	readonly length: number;
	subarray(start: number, end: number): Uint8Array;
}

/**
 * One TCP connection, used once. Listeners are set before `connect`.
 * Errors carry the system's message, such as `ECONNREFUSED`, which the session turns into plain words.
 */
export interface MudTransport {
	/**
	 * Resolves when the socket is open, and rejects if it can't be opened. The session closes it after 15 s without an answer.
	 * With TLS, it resolves only once the certificate is accepted. `readRefusal` decodes the error for a refused one.
	 */
	connect(host: string, port: number, tls?: TlsOptions): Promise<void>;

	/** Does nothing unless the socket is open. */
	write(bytes: Uint8Array): void;

	/** The listener may keep the packet. */
	onData(listener: (packet: Packet) => void): void;

	/** Called once when an open socket ends, with the error if there was one, and never after `close`. */
	onClose(listener: (error: Error | null) => void): void;

	pause(): void;
	resume(): void;

	/** Safe in any state, and more than once. */
	close(): void;
}

export type SqlValue = string | number | null;

export interface Database {
	/** Runs statements that take no parameters. */
	exec(sql: string): Promise<void>;
	run(sql: string, parameters: readonly SqlValue[]): Promise<void>;
	all<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
}

export interface SecretStore {
	/** False where the system has no keychain, so that passwords are asked for each time. */
	readonly available: boolean;

	read(key: string): Promise<string | null>;
	write(key: string, secret: string): Promise<void>;
	remove(key: string): Promise<void>;
}
