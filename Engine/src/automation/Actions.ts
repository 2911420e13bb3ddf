import type { Json } from "@mud-client/protocol/types/Json";
import type { Seconds } from "@mud-client/protocol/utils/Time";
import type { Refusal } from "@mud-client/scripting/types/PluginHost";
import type { Alias } from "../types/Records";

/** A command to send, or something for the client to do. */
export type Action
	= | string
		| { readonly kind: "set"; readonly name: string; readonly value: string }
		| { readonly kind: "switch"; readonly group: string; readonly isOn: boolean }
		| { readonly kind: "script"; readonly alias: Alias; readonly text: string; readonly captures: readonly string[] }
		| { readonly kind: "wait"; readonly delay: Seconds; readonly rest: () => Plan };

/** The actions that a command expands to. A refused command has none. */
export interface Plan {
	readonly actions: readonly Action[];
	readonly refusal: Refusal;

	/** How many commands and scripts it runs, now or after a wait. */
	readonly count: number;

	/** Set when the command is itself a `#wait`. The caller must then delay the rest of its own list. */
	readonly delay: Seconds | null;

	/** The variables that were inserted, with their values. The plan is only valid while they are unchanged. */
	readonly variables: ReadonlyMap<string, Json | undefined>;
}
