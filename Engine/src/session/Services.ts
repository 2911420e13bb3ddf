import type { ScriptScheduler } from "@mud-client/scripting/types/ScriptScheduler";
import type { Scheduler } from "../clock/Scheduler";
import type { Library } from "../storage/Library";
import type { Clock, MudTransport, SecretStore } from "../types/Platform";
import type { ScriptFailure, ScriptOwner } from "./Session";

/** What a session is handed by the client that it belongs to. */
export interface SessionServices {
	readonly clock: Clock;
	readonly scheduler: Scheduler;
	readonly library: Library;
	readonly secrets: SecretStore;
	readonly scripts: {
		readonly scheduler: ScriptScheduler;
		busyChanged(): void;
		print(owner: ScriptOwner, text: string): void;
		fail(failure: ScriptFailure): void;
	};
	openTransport(): MudTransport;
	online(): boolean;

	/** Whether no other open tab plays the profile's stored character. */
	readonly opensAsStored: boolean;
}
