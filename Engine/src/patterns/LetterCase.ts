const LAST_ASCII = 0x7f;
const CASE_BIT = 0x20;

let nonAsciiVariants: Map<number, number[]> | undefined;

/** Each character beyond ASCII that has another case, with all that a regex's `i` flag takes for it. Built on first use. */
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
