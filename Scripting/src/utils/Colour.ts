import { colord, extend } from "colord";
import names from "colord/plugins/names";

extend([names]);

const MAX_COLOUR_LENGTH = 64;
const MAX_REMEMBERED_COLOURS = 512;
const OPAQUE_HEX_LENGTH = "#rrggbb".length;

/** A picture repeats a few colours over many shapes, and parsing one is slow without a JIT. */
const remembered = new Map<string, string | null>();

/** A CSS colour as `#rrggbb`, or `#rrggbbaa` when it is translucent. Null when it isn't a colour. */
export function toHexWithAlpha(cssColour: string): string | null {
	if (cssColour.length > MAX_COLOUR_LENGTH) {
		return null;
	}
	let hex = remembered.get(cssColour);
	if (hex === undefined) {
		const colour = colord(cssColour);
		hex = colour.isValid() ? colour.toHex() : null;
		if (remembered.size >= MAX_REMEMBERED_COLOURS) {
			remembered.clear();
		}
		remembered.set(cssColour, hex);
	}
	return hex;
}

/** A CSS colour as `#rrggbb`, for text, which has no transparency. Null when it isn't a colour. */
export function toHex(cssColour: string): string | null {
	return toHexWithAlpha(cssColour)?.slice(0, OPAQUE_HEX_LENGTH) ?? null;
}
