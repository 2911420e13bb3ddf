import type { Delay } from "@mud-client/scripting/types/ScriptScheduler";

/**
 * Handles items in order until `take` has none, waiting for each one's delay before taking the next.
 * Returns a delay that lasts until all are done, or null if nothing had to wait.
 */
export function eachInTurn<Item>(take: () => Item | undefined, handle: (item: Item) => Delay | null): Delay | null {
	let listener: (() => void) | null = null;
	const finishes = (): boolean => {
		for (let item = take(); item !== undefined; item = take()) {
			const delay = handle(item);
			if (delay) {
				delay.whenOver(() => finishes() && listener?.());
				return false;
			}
		}
		return true;
	};
	return finishes() ? null : { whenOver: next => void (listener = next) };
}

export function inTurn<Item>(items: readonly Item[], handle: (item: Item) => Delay | null): Delay | null {
	let index = 0;
	return eachInTurn(() => items[index++], handle);
}
