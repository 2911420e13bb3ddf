import { readableOn, toHex } from "./Contrast";
import { RGB, type Style } from "./Style";

/** The 16 named colours for text. Each has a contrast of 4.5 or more on a near-black background. */
const TEXT_COLOURS = [
	"#858585", "#ee5a52", "#3fb950", "#d2a62a", "#5c8dff", "#cd6be0", "#2fb8c6", "#c8c8c8",
	"#9a9a9a", "#ff8b82", "#6ee87d", "#ffe45e", "#8fb4ff", "#f59bff", "#6ceaf5", "#ffffff"
];

/** The same colours as backgrounds, which must be dark enough to carry light text. */
const GROUND_COLOURS = [
	"#000000", "#a31515", "#12801f", "#9a7400", "#1a35a8", "#8f1f9e", "#0b7f8a", "#c8c8c8",
	"#555555", "#ff5555", "#55ff55", "#ffff55", "#5555ff", "#ff55ff", "#55ffff", "#ffffff"
];

const BLACK = 0;
const WHITE = 7;
const BRIGHT = 8;
const CUBE_START = 16;
const CUBE_LEVELS = [0, 95, 135, 175, 215, 255];
const GREYS_START = 232;

/** The backgrounds on which dark text reads better than light text. */
const LIGHT_GROUNDS = new Set([7, 10, 11, 14, 15].map(index => GROUND_COLOURS[index]));

function indexedColour(index: number, named: readonly string[]): string {
	if (index < CUBE_START) {
		return named[index]!;
	}
	if (index >= GREYS_START) {
		const grey = 8 + 10 * (index - GREYS_START);
		return toHex([grey, grey, grey]);
	}
	return toHex([36, 6, 1].map(weight => CUBE_LEVELS[Math.floor((index - CUBE_START) / weight) % 6]!));
}

function resolve(parameters: string, named: readonly string[], brighten: boolean): string {
	if (!parameters.includes(";")) {
		const code = Number(parameters);
		return named[code % 10 + (brighten || code >= 90 ? BRIGHT : 0)]!;
	}
	const values = parameters.split(";").map(Number);
	return values[1] === RGB ? toHex(values.slice(2)) : indexedColour(values[2]!, named);
}

/** Whether the server gave an exact colour (RGB, or an index from 16 up), and not one of the 16 names whose shades this palette decides. */
function isExact(parameters: string | null): boolean {
	const [, mode, index] = parameters?.split(";").map(Number) ?? [];
	return mode === RGB || (index ?? 0) >= CUBE_START;
}

function textColourOn(ground: string, { fg, bold }: Style): string | null {
	const isLight = LIGHT_GROUNDS.has(ground);
	if (fg === null) {
		return isLight ? GROUND_COLOURS[BLACK]! : null;
	}
	const colour = resolve(fg, isLight ? GROUND_COLOURS : TEXT_COLOURS, bold);
	// The palette shows black text as grey, so that it is visible on black. On other backgrounds it goes back to black.
	return colour === TEXT_COLOURS[BLACK] && !isExact(fg) && ground !== GROUND_COLOURS[BLACK] ? GROUND_COLOURS[BLACK]! : colour;
}

/** A style's colours as `#rrggbb`. Text on a coloured background is made readable, unless the server chose both colours exactly. */
export function coloursOf(style: Style): Pick<Style, "fg" | "bg"> {
	if (style.bg === null) {
		return { fg: style.fg === null ? null : resolve(style.fg, TEXT_COLOURS, style.bold), bg: null };
	}
	const bg = resolve(style.bg, GROUND_COLOURS, false);
	const fg = textColourOn(bg, style);
	if (isExact(style.fg) && isExact(style.bg)) {
		return { fg, bg };
	}
	const shown = fg ?? TEXT_COLOURS[WHITE]!;
	const readable = readableOn(bg, shown);
	return { fg: readable === shown ? fg : readable, bg };
}
