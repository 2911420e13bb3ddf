import type { SQLiteDatabase } from "expo-sqlite";
import type { Client } from "@mud-client/engine/client/Client";
import type { Library } from "@mud-client/engine/storage/Library";
import type { Unwritten } from "@mud-client/engine/storage/Unwritten";
import type { Clock, MudTransport, SecretStore } from "@mud-client/engine/types/Platform";

/** What differs between a phone and a desktop browser, as start-up needs it. */
export interface Device {
	readonly clock: Clock;
	readonly secrets: SecretStore;
	openTransport(): MudTransport;

	/** The listener is also told the present state. `onSwitch` is for a move from one network straight to another. */
	watchNetwork(listener: (online: boolean) => void, onSwitch: () => void): void;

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
