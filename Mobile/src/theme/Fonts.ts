import regular from "dejavu-fonts-ttf/ttf/DejaVuSansMono.ttf";
import bold from "dejavu-fonts-ttf/ttf/DejaVuSansMono-Bold.ttf";
import italic from "dejavu-fonts-ttf/ttf/DejaVuSansMono-Oblique.ttf";
import { FONTS } from "./Tokens";

/**
 * The font has no Latin ligatures, because a phone can't turn them off and they would redraw `->` and `##` in maps.
 * Each file has its licence, Bitstream Vera's, in its name table.
 */
export const FONT_FILES = { [FONTS.mono]: regular, [FONTS.monoBold]: bold, [FONTS.monoItalic]: italic };
