const LAST_ASCII = 0x7f;
const CASE_BIT = 0x20;

let nonAsciiVariants: Map<number, number[]> | undefined;

/**
 * Maps each non-ASCII character that has another case to all the characters that a regex's `i` flag treats as equal to it.
 * The map is built on first use.
 */
export function casedCharacters(): ReadonlyMap<number, readonly number[]> {
	if (!nonAsciiVariants) {
		nonAsciiVariants = new Map();
		for (let code = LAST_ASCII + 1; code <= 0xffff; code++) {
			const upper = String.fromCharCode(code).toUpperCase();
			const upperCode = upper.charCodeAt(0);
			if (upperCode !== code && upperCode > LAST_ASCII && upper.length === 1) {
				const variants = nonAsciiVariants.get(upperCode) ?? [upperCode];
				variants.push(code);
				nonAsciiVariants.set(upperCode, variants).set(code, variants);
			}
		}
	}
	return nonAsciiVariants;
}

/** The character in every letter case, itself included. */
export function caseVariants(code: number): readonly number[] {
	if (code > LAST_ASCII) {
		return casedCharacters().get(code) ?? [code];
	}
	const lower = code | CASE_BIT;
	return lower >= 0x61 && lower <= 0x7a ? [lower ^ CASE_BIT, lower] : [code];
}
