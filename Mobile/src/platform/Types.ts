import type { SQLiteDatabase } from "expo-sqlite";
import type { Library } from "@mud-client/engine/storage/Library";
import type { Clock, MudTransport, SecretStore } from "@mud-client/engine/types/Platform";

/** What differs between a phone and a desktop browser, as start-up needs it. */
export interface Device {
	readonly clock: Clock;
	readonly secrets: SecretStore;
	openTransport(): MudTransport;

	/** The listener is also told the present state. */
	watchNetwork(listener: (online: boolean) => void): void;

	/** Present where the system itself may clear the database. */
	keepCopies?(library: Library, database: SQLiteDatabase): void;
}

export interface PickedFile {
	readonly name: string;
	readonly bytes: Uint8Array;
}
