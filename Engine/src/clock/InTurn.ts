import type { Delay } from "@mud-client/scripting/types/ScriptScheduler";

/** Handles each item once the delay of the one before is over. Returns null if none had one, and otherwise a delay that lasts until all are done. */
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
