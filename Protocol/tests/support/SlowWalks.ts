import { vi } from "vitest";

/** Scattered number keys, which V8 keeps in the kind of hash table that can be made to collide. */
export const NUMBER_KEYS: Record<string, number> = Object.fromEntries(Array.from({ length: 100 }, (_, index) => [(index + 1) * 1_000_003, index]));

/** How many of those keys the work hands to `Object.values` and `Object.entries`, which take quadratic time when the keys collide. */
export function keysWalkedSlowly(work: () => void) {
	const spies = [vi.spyOn(Object, "values"), vi.spyOn(Object, "entries")];
	try {
		work();
		return spies.flatMap(spy => spy.mock.calls).flatMap(([object]) => Object.keys(object)).filter(key => Object.hasOwn(NUMBER_KEYS, key)).length;
	}
	finally {
		spies.forEach(spy => spy.mockRestore());
	}
}
