import type { Client } from "@mud-client/engine/client";
import type { Clock, MudTransport, SecretStore } from "@mud-client/engine/platform";
import type { Library, Unwritten } from "@mud-client/engine/storage";
import type { SQLiteDatabase } from "expo-sqlite";

/** Delivers alerts through the system. Any call may be refused. */
export interface Notifier {
	/** Asks for permission to notify. The system shows no prompt if the player has already answered. */
	askPermission(): Promise<void>;

	/** Replaces the session's last notification. Does nothing without the permission. */
	show(notification: { sessionId: string; title: string; text: string; isQuiet: boolean }): Promise<void>;
	withdraw(sessionId: string): Promise<void>;
	vibrate?(): Promise<void>;
	onOpen(listener: (sessionId: string) => void): void;
}

export interface BackgroundNeed {
	/** How many sessions should stay connected. */
	readonly sessions: number;

	/** False while every session is waiting for a network, because the network's return wakes the app anyway. */
	readonly needsTimers: boolean;
	save(): Promise<unknown>;
}

/** Keeps the app running in the background. */
export interface BackgroundKeeper {
	/** Called when the need or the app's state may have changed, and never while an earlier call is pending. */
	keep(need: BackgroundNeed): Promise<void>;

	/** Present where the player can end the sessions from outside the app. */
	onDisconnect?(listener: () => void): void;
}

/** What differs between a phone and a desktop browser, as start-up needs it. */
export interface Device {
	readonly clock: Clock;
	readonly secrets: SecretStore;
	readonly notifier: Notifier;
	openTransport(): MudTransport;

	/** The listener is called at once with the current state. `onSwitch` is called on a direct change from one network to another. */
	watchNetwork(listener: (online: boolean) => void, onSwitch: () => void): void;

	/** Present where the system would stop the app in the background. */
	readonly background?: BackgroundKeeper;

	/** What the last run had no time to write. */
	readonly unwritten?: Unwritten | null;

	/** Present where copies of the database are kept outside the app. */
	readonly copies?: { exist(): Promise<boolean>; restoreNewest(client: Client): Promise<void> };

	/** Present where the system may end the app in the middle of a write, or clear its database. */
	safeguard?(library: Library, database: SQLiteDatabase): void;
}

/** A picked file that is read a piece at a time. */
export interface LargeFile {
	readonly name: string;
	readonly size: number;
	read(start: number, end: number): Promise<Uint8Array>;
}

export interface PickedFile {
	readonly name: string;
	readonly bytes: Uint8Array;
}
