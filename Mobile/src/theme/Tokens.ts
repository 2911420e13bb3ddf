import type { TextStyle, ViewStyle } from "react-native";

export const SPACE = { tight: 4, small: 8, item: 10, card: 12, row: 16, page: 20, dialog: 24 } as const;
export const RADIUS = { row: 8, card: 10, dialog: 12, pill: 999 } as const;
export const TOUCH_TARGET = 44;
export const SHADOW = { card: "0 1px 3px rgba(0, 0, 0, 0.14)", raised: "0 4px 16px rgba(0, 0, 0, 0.3)" } as const;

export const FONTS = { mono: "DejaVuSansMono", monoBold: "DejaVuSansMono-Bold", monoItalic: "DejaVuSansMono-Oblique" } as const;

export const MONOSPACE: TextStyle = { fontFamily: FONTS.mono };

/** As shares of the font size: every glyph's width, how far the baseline lies below the middle of a capital, and a box-drawing glyph's height. */
export const MONO_METRICS = { advance: 1233 / 2048, baselineDrop: 0.365, boxHeight: 1.188 } as const;

export const TYPE = {
	title: { fontSize: 24, lineHeight: 30, fontWeight: "700" },
	heading: { fontSize: 17, lineHeight: 22, fontWeight: "700" },
	strong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
	body: { fontSize: 16, lineHeight: 22 },
	label: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
	secondary: { fontSize: 14, lineHeight: 20 },
	caption: { fontSize: 12, lineHeight: 16 },
	code: { ...MONOSPACE, fontSize: 14, lineHeight: 20 }
} as const satisfies Record<string, TextStyle>;

/** Keeps a list or a form readable on a wide screen. */
export const COLUMN = { width: "100%", maxWidth: 720, alignSelf: "center" } as const satisfies ViewStyle;
