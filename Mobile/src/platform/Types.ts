import type { SQLiteDatabase } from "expo-sqlite";
import type { Library } from "@mud-client/engine/storage/Library";
import type { Unwritten } from "@mud-client/engine/storage/Unwritten";
import type { Clock, MudTransport, SecretStore } from "@mud-client/engine/types/Platform";

/** What differs between a phone and a desktop browser, as start-up needs it. */
export interface Device {
	readonly clock: Clock;
	readonly secrets: SecretStore;
	openTransport(): MudTransport;

	/** The listener is also told the present state. */
	watchNetwork(listener: (online: boolean) => void): void;

	/** What the last run had no time to write. */
	readonly unwritten?: Unwritten | null;

	/** Present where the system may end the app in the middle of a write, or clear its database. */
	safeguard?(library: Library, database: SQLiteDatabase): void;
}

export interface PickedFile {
	readonly name: string;
	readonly bytes: Uint8Array;
}
