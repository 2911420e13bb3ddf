// A phone's decimal keypad offers only a comma in many languages.
const DECIMAL = /^-?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/;
const THOUSANDS = /^-?[1-9]\d{0,2}(?:,\d{3})+$/;

/** `1,500` is one and a half in some countries, and fifteen hundred in others. */
export function isAmbiguous(text: string): boolean {
	return THOUSANDS.test(text.trim()) && DECIMAL.test(text.trim());
}

/** For a field that takes only whole numbers, where `5,000` can mean just one thing. NaN when it isn't a number. */
export function readWhole(text: string): number {
	const trimmed = text.trim();
	if (THOUSANDS.test(trimmed)) {
		return Number(trimmed.replace(/,/g, ""));
	}
	return DECIMAL.test(trimmed) ? Number(trimmed.replace(",", ".")) : NaN;
}

/** For a field that takes fractions. NaN when it isn't a number, or is ambiguous. */
export function readDecimal(text: string): number {
	return isAmbiguous(text) ? NaN : readWhole(text);
}
