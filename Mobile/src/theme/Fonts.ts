import regular from "dejavu-fonts-ttf/ttf/DejaVuSansMono.ttf";
import bold from "dejavu-fonts-ttf/ttf/DejaVuSansMono-Bold.ttf";
import italic from "dejavu-fonts-ttf/ttf/DejaVuSansMono-Oblique.ttf";
import { FONTS } from "./Tokens";

/**
 * A phone can't turn ligatures off, and they would redraw `->` and `##` in maps, so the font is one that has none for Latin text.
 * Each file carries its licence, Bitstream Vera's, in its name table.
 */
export const FONT_FILES = { [FONTS.mono]: regular, [FONTS.monoBold]: bold, [FONTS.monoItalic]: italic };
