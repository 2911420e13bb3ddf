import fc from "fast-check";
import { expect, it } from "vitest";
import { RingBuffer } from "../../src/utils/RingBuffer";

it("keeps the newest items within its count and weight", () => {
	const operation = fc.oneof({ arbitrary: fc.record({ push: fc.nat(12) }), weight: 9 }, fc.record({ capacity: fc.integer({ min: 1, max: 8 }) }));
	fc.assert(fc.property(fc.array(operation, { maxLength: 60, size: "max" }), operations => {
		const buffer = new RingBuffer(5, 20, item => item);
		const expected = [];
		let limit = 5;
		for (const { push, capacity } of operations) {
			if (capacity) {
				buffer.setCapacity(limit = capacity);
			}
			else {
				buffer.push(push);
				expected.push(push);
			}
			while (expected.length > limit || expected.reduce((sum, item) => sum + item, 0) > 20) {
				expected.shift();
			}
			expect(buffer.toArray()).toEqual(expected);
		}
	}), { seed: 4 });
});
