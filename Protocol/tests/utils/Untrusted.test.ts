import fc from "fast-check";
import { expect, it } from "vitest";
import { entriesOf, valuesOf } from "../../src/utils/Untrusted";

it("gives what Object.values and Object.entries give", () => {
	const object = fc.dictionary(fc.oneof(fc.string(), fc.integer().map(String), fc.constant("__proto__")), fc.jsonValue());
	fc.assert(fc.property(fc.oneof(object, fc.array(fc.jsonValue())), value => {
		expect([valuesOf(value), entriesOf(value)]).toEqual([Object.values(value), Object.entries(value)]);
	}), { seed: 6 });
});
