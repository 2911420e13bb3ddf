/** The greatest whole number up to `limit` for which `holds` is true, or 0. It must be true for every smaller one too. */
export function greatestWhere(limit: number, holds: (value: number) => boolean): number {
	let low = 0;
	let high = limit;
	while (low < high) {
		const middle = Math.ceil((low + high) / 2);
		if (holds(middle)) {
			low = middle;
		}
		else {
			high = middle - 1;
		}
	}
	return low;
}
