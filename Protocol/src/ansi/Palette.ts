import { RGB, type Style } from "./Style";

/** The 16 named colours as text: each has a contrast of 4.5 or more on a near-black ground. */
const TEXT_COLOURS = [
	"#858585", "#ee5a52", "#3fb950", "#d2a62a", "#5c8dff", "#cd6be0", "#2fb8c6", "#c8c8c8",
	"#9a9a9a", "#ff8b82", "#6ee87d", "#ffe45e", "#8fb4ff", "#f59bff", "#6ceaf5", "#ffffff"
];

/** The same colours as a ground, where they have to be deep enough to carry light text. */
const GROUND_COLOURS = [
	"#000000", "#a31515", "#12801f", "#9a7400", "#1a35a8", "#8f1f9e", "#0b7f8a", "#c8c8c8",
	"#555555", "#ff5555", "#55ff55", "#ffff55", "#5555ff", "#ff55ff", "#55ffff", "#ffffff"
];

const BLACK = 0;
const BRIGHT = 8;
const CUBE_START = 16;
const CUBE_LEVELS = [0, 95, 135, 175, 215, 255];
const GREYS_START = 232;

/** Grounds on which the deep colours read better than the light ones. */
const LIGHT_GROUNDS = new Set([7, 10, 11, 14, 15].map(index => GROUND_COLOURS[index]));

const toHex = (channels: number[]): string => `#${channels.map(channel => channel.toString(16).padStart(2, "0")).join("")}`;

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

/** A style's colours as `#rrggbb`. */
export function coloursOf(style: Style): Pick<Style, "fg" | "bg"> {
	const bg = style.bg === null ? null : resolve(style.bg, GROUND_COLOURS, false);
	if (style.fg === null) {
		return { fg: null, bg };
	}
	const fg = resolve(style.fg, bg !== null && LIGHT_GROUNDS.has(bg) ? GROUND_COLOURS : TEXT_COLOURS, style.bold);
	// Black text is lifted to grey only where it would vanish.
	const staysBlack = fg === TEXT_COLOURS[BLACK] && !style.fg.startsWith("38;2") && bg !== null && bg !== GROUND_COLOURS[BLACK];
	return { fg: staysBlack ? GROUND_COLOURS[BLACK]! : fg, bg };
}
