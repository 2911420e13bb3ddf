/**
 * A bound on a number of steps, as a polynomial in the text's length n. Entry k is the coefficient of C(n + k, k), which is about n^k / k!.
 * That is the number of ways in which k consecutive loops can split a text.
 * For example, `.*` is [0, 1] (linear) and `.*.*` is [0, 0, 1] (quadratic).
 */
export type Growth = readonly number[];

const MAX_DEGREE = 8;

export const ONCE: Growth = [1];
export const PER_CHARACTER: Growth = [0, 1];
export const UNBOUNDED: Growth = [Infinity];

function combine(a: Growth, b: Growth, operation: (x: number, y: number) => number): Growth {
	return (a.length > b.length ? a : b).map((_weight, degree) => operation(a[degree] ?? 0, b[degree] ?? 0));
}

export const plus = (a: Growth, b: Growth): Growth => combine(a, b, (x, y) => x + y);

export const larger = (a: Growth, b: Growth): Growth => combine(a, b, Math.max);

export function times(a: Growth, b: Growth): Growth {
	const degree = a.length + b.length - 2;
	if (degree > MAX_DEGREE) {
		return UNBOUNDED;
	}
	const product = new Array<number>(degree + 1).fill(0);
	for (let inA = 0; inA < a.length; inA++) {
		for (let inB = 0; inB < b.length; inB++) {
			// Zero times Infinity is NaN, which must count as zero.
			product[inA + inB]! += a[inA]! * b[inB]! || 0;
		}
	}
	return product;
}

export function valueAt(growth: Growth, textLength: number): number {
	let total = 0;
	let ways = 1;
	for (let degree = 0; degree < growth.length; degree++) {
		total += growth[degree]! * ways;
		ways *= (textLength + degree + 1) / (degree + 1);
	}
	return total;
}
