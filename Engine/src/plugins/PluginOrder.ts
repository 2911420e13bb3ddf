import type { Collection } from "../storage/Collection";
import type { Plugin } from "../types/Records";
import type { ScriptOwner } from "../types/Session";

export interface Registration {
	readonly owner: ScriptOwner;

	/** Rises with each registration. */
	readonly sequence: number;
}

export type RunOrder = (a: Registration, b: Registration) => number;

/** Orders handlers: those of triggers first, then those of each plugin in list order. One script's handlers run in the order they were registered. */
export function runOrder(plugins: Collection<Plugin>): RunOrder {
	let listed: readonly Plugin[] = [];
	let positions = new Map<string, number>();
	const positionOf = ({ owner }: Registration): number => {
		if (listed !== plugins.items.get()) {
			listed = plugins.items.get();
			positions = new Map(listed.map((plugin, position) => [plugin.id, position]));
		}
		return positions.get(owner.id) ?? -1;
	};
	return (a, b) => (a.owner === b.owner ? 0 : positionOf(a) - positionOf(b)) || a.sequence - b.sequence;
}
