import { loadData, Skia, type SkTypeface } from "@shopify/react-native-skia";
import { FONT_FILES } from "@/theme/Fonts";
import { FONTS } from "@/theme/Tokens";

export interface Typefaces {
	readonly regular: SkTypeface;
	readonly bold: SkTypeface;
}

async function load(name: keyof typeof FONT_FILES): Promise<SkTypeface> {
	const typeface = await loadData(FONT_FILES[name], data => Skia.Typeface.MakeFreeTypeFaceFromData(data));
	if (!typeface) {
		throw new Error(`The font ${name} can't be read.`);
	}
	return typeface;
}

/** Loaded once for every canvas. The bundled font gives a plugin the same text widths on every platform. */
export const TYPEFACES: Promise<Typefaces> = Promise.all([load(FONTS.mono), load(FONTS.monoBold)]).then(([regular, bold]) => ({ regular, bold }));
