import type { Delay } from "@mud-client/scripting/types/ScriptScheduler";

/**
 * Handles the items in order, waiting for each one's delay before starting the next.
 * Returns a delay that lasts until all are done, or null if nothing had to wait.
 */
export function inTurn<Item>(items: readonly Item[], handle: (item: Item) => Delay | null): Delay | null {
	let listener: (() => void) | null = null;
	const finishesFrom = (start: number): boolean => {
		for (let index = start; index < items.length; index++) {
			const delay = handle(items[index]!);
			if (delay) {
				delay.whenOver(() => finishesFrom(index + 1) && listener?.());
				return false;
			}
		}
		return true;
	};
	return finishesFrom(0) ? null : { whenOver: next => void (listener = next) };
}
