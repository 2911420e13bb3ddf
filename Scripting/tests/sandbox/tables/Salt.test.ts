import { expect, it } from "vitest";
import type { Table } from "../../../src/sandbox/tables/Table";
import type { LuaTable } from "../../../src/sandbox/values/Values";
import { COLLIDING_KEYS } from "../../support/Runaways";
import { valueOf } from "../../support/RunLua";

/* An engine doesn't say how many keys a look-up passes, so these tests put a table's stored keys through the same public hash and count. */

const BUCKETS = 1024;

/** V8's hash of a small integer. */
function hashInteger(key: number) {
	let hash = ~key + (key << 15);
	hash ^= hash >>> 12;
	hash += hash << 2;
	hash ^= hash >>> 4;
	hash = Math.imul(hash, 2057);
	return (hash ^ hash >>> 16) >>> 0;
}

/** Jenkins's one-at-a-time hash, which has no seed. */
function hashText(key: string) {
	let hash = 0;
	for (let index = 0; index < key.length; index++) {
		hash = hash + key.charCodeAt(index) | 0;
		hash = hash + (hash << 10) | 0;
		hash ^= hash >>> 6;
	}
	return hash >>> 0;
}

/** How many keys a look-up passes, averaged over the keys. */
function meanChain(keys: readonly unknown[]) {
	const buckets = new Array<number>(BUCKETS).fill(0);
	keys.forEach(key => buckets[(typeof key === "number" ? hashInteger(key) : hashText(String(key))) % BUCKETS]!++);
	return buckets.reduce((sum, count) => sum + count * count, 0) / keys.length;
}

function chainsOf(source: string, args: Parameters<typeof valueOf>[1] = []) {
	const table = (valueOf(source, args) as LuaTable).cell.value as Table;
	const chosen: unknown[] = [];
	table.forEach(key => chosen.push((key.value as { text?: string }).text ?? key.value));
	return { count: chosen.length, chosen: meanChain(chosen), stored: meanChain([...table.hash!.index!.keys()]) };
}

it("spreads integers that were chosen to collide", () => {
	const { count, chosen, stored } = chainsOf(`${COLLIDING_KEYS} return t`);
	expect(chosen).toBe(count);
	expect(stored).toBeLessThan(count / 100);
});

it.each(["k", "a key that is too long to keep its salted copy "])("spreads strings that were chosen to collide, such as '%s1'", stem => {
	const keys = [];
	for (let number = 0; keys.length < 500; number++) {
		if (hashText(stem + number) % BUCKETS === 0) {
			keys.push(stem + number);
		}
	}
	const { count, chosen, stored } = chainsOf("local t = {} for _, key in ipairs(...) do t[key] = true end return t", [keys]);
	expect(chosen).toBe(count);
	expect(stored).toBeLessThan(count / 20);
});
