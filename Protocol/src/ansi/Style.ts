import type { Span } from "../types/Span";
import { sgr } from "./Sgr";

/** As a span's style, but each colour is the SGR parameters that select it: `31`, `38;5;208` or `48;2;0;0;9`. */
export type Style = Omit<Span, "text" | "link">;

export const DEFAULT_STYLE: Style = { fg: null, bg: null, bold: false, underline: false, italic: false, inverse: false, strikethrough: false };

const ATTRIBUTES = [
	{ name: "bold", on: 1, off: 22 },
	{ name: "italic", on: 3, off: 23 },
	{ name: "underline", on: 4, off: 24 },
	{ name: "inverse", on: 7, off: 27 },
	{ name: "strikethrough", on: 9, off: 29 }
] as const;

export const FOREGROUND = 38;
export const BACKGROUND = 48;
const INDEXED = 5;
export const RGB = 2;
const UNDERLINE_COLOUR = 58;
const UNDERLINE = 4;
const MAX_CHANNEL = 255;

const CHANGES = new Map<number, Partial<Style>>([[0, DEFAULT_STYLE], [39, { fg: null }], [49, { bg: null }]]);
for (const { name, on, off } of ATTRIBUTES) {
	CHANGES.set(on, { [name]: true }).set(off, { [name]: false });
}
for (let colour = 0; colour < 8; colour++) {
	CHANGES.set(30 + colour, { fg: `${30 + colour}` }).set(90 + colour, { fg: `${90 + colour}` });
	CHANGES.set(40 + colour, { bg: `${40 + colour}` }).set(100 + colour, { bg: `${100 + colour}` });
}

const valueCount = (mode: number): number => mode === RGB ? 3 : 1;

/** `selector` is what follows 38 or 48: a mode and its values. */
function extendedColour(code: number, selector: string[]): Partial<Style> | undefined {
	const mode = Number(selector[0]);
	// The colon form may put a colour space before the three channels.
	const values = selector.slice(mode === RGB && selector.length > 4 ? 2 : 1).slice(0, valueCount(mode)).map(Number);
	const valid = (mode === RGB || mode === INDEXED) && values.length === valueCount(mode) && values.every(value => value <= MAX_CHANNEL);
	if (!valid || code === UNDERLINE_COLOUR) {
		return undefined;
	}
	return { [code === FOREGROUND ? "fg" : "bg"]: `${code};${mode};${values.join(";")}` };
}

/** The style after one SGR sequence's parameters. Unknown and malformed ones change nothing. */
export function applySgr(style: Style, parameters: string): Style {
	const next = { ...style };
	const fields = parameters.split(";");
	for (let index = 0; index < fields.length; index++) {
		const parts = fields[index]!.split(":");
		const code = Number(parts[0]);
		if (code === FOREGROUND || code === BACKGROUND || code === UNDERLINE_COLOUR) {
			const selector = parts.length > 1 ? parts.slice(1) : fields.splice(index + 1, 1 + valueCount(Number(fields[index + 1])));
			Object.assign(next, extendedColour(code, selector));
		}
		else {
			Object.assign(next, code === UNDERLINE && parts[1] === "0" ? { underline: false } : CHANGES.get(code));
		}
	}
	return next;
}

/** The one sequence that leads from the default style to this one. Empty for the default. */
export function styleToSgr(style: Style): string {
	const attributes = ATTRIBUTES.reduce((list, { name, on }) => style[name] ? `${list};${on}` : list, "");
	const parameters = attributes + (style.fg === null ? "" : `;${style.fg}`) + (style.bg === null ? "" : `;${style.bg}`);
	return parameters === "" ? "" : sgr(parameters.slice(1));
}
