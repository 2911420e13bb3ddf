import fc from "fast-check";
import { expect, it } from "vitest";
import { entriesOf, valuesOf } from "../../src/utils/Untrusted";
import { keysWalkedSlowly, NUMBER_KEYS } from "../support/SlowWalks";

it("gives what Object.values and Object.entries give", () => {
	const object = fc.dictionary(fc.oneof(fc.string(), fc.integer().map(String), fc.constant("__proto__")), fc.jsonValue());
	fc.assert(fc.property(fc.oneof(object, fc.array(fc.jsonValue())), value => {
		expect([valuesOf(value), entriesOf(value)]).toEqual([Object.values(value), Object.entries(value)]);
	}), { seed: 6 });
});

it.each([valuesOf, entriesOf])("%o gives V8's slow walks no keys", walk => {
	expect(keysWalkedSlowly(() => Object.entries(NUMBER_KEYS))).toBe(Object.keys(NUMBER_KEYS).length);
	expect(keysWalkedSlowly(() => walk(NUMBER_KEYS))).toBe(0);
});
