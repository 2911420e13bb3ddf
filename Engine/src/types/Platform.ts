import type { Cancel } from "@mud-client/protocol/types/Cancel";
import type { Milliseconds } from "@mud-client/protocol/utils/Time";

export interface Clock {
	/** Time since 1970. */
	now(): Milliseconds;

	/** A delay of 0 runs the task as soon as input and painting have had their turn. */
	after(delay: Milliseconds, task: () => void): Cancel;
}

/**
 * One TCP connection, used once. Listeners are set before `connect`.
 * Errors carry the system's own words (`ECONNREFUSED` …), which the session turns into plain ones.
 */
export interface MudTransport {
	/** Resolves when the socket is open, and rejects when it can't be opened. The session closes it after 15 s without an answer. */
	connect(host: string, port: number): Promise<void>;

	/** Does nothing unless the socket is open. */
	write(bytes: Uint8Array): void;

	/** The listener may keep the bytes. */
	onData(listener: (bytes: Uint8Array) => void): void;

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
