import type { Scheduler } from "../clock/Scheduler";
import type { ScriptServices } from "../plugins/ScriptSurroundings";
import type { Library } from "../storage/Library";
import type { Clock, MudTransport, SecretStore } from "../types/Platform";

/** What a session is handed by the client that it belongs to. */
export interface SessionServices {
	readonly clock: Clock;
	readonly scheduler: Scheduler;
	readonly library: Library;
	readonly secrets: SecretStore;
	readonly scripts: ScriptServices;
	openTransport(): MudTransport;
	online(): boolean;

	/** Whether no other open tab plays the profile's stored character. */
	readonly opensAsStored: boolean;
}
