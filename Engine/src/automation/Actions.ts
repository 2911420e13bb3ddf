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

/** What a command stands for. A refused one has no actions. */
export interface Plan {
	readonly actions: readonly Action[];
	readonly refusal: Refusal;

	/** How many commands and scripts it runs, now or after a wait. */
	readonly count: number;

	/** Set when the command is itself a `#wait`, which delays the list that the caller holds. */
	readonly delay: Seconds | null;

	/** The values that were inserted. The plan holds for as long as they do. */
	readonly variables: ReadonlyMap<string, Json | undefined>;
}
