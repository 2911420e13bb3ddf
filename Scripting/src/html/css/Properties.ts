import { LAYOUT, PAINT } from "../cost/Weights";
import { BOX, type Traits } from "./Traits";

const COLOURS = "rgba?|hsla?|hwb|(?:ok)?(?:lab|lch)|color|color-mix";
const COMPUTED = `${COLOURS}|calc|min|max|clamp|var`;

const GRADIENT = /gradient\(/g;
const DIMENSION = /(-?[\d.]+(?:e[+-]?\d+)?)([a-z]+|%)/g;
const COLOUR = /#\w+|[a-z-]+\([^()]*\)/g;
const DASHED = /dotted|dashed/;
const SCALE = /scale[xy]?\(([^()]*)\)?/g;

const MAX_SHADOWS = 4;
const MAX_SHADOW_PIXELS = 64;
const MAX_GRID_NUMBER = 64;
const MAX_CONTENT_LENGTH = 80;
const MAX_VARIABLE_LENGTH = 100;
const LARGEST_NAMED_SIZE = 48;
const LARGER = 1.2;
const AUTOMATIC_TRACKS = 300;

/** The scale that is assumed when its value is computed, and so can't be known here. */
const UNKNOWN_SCALE = 16;

const POINTS_PER_UNIT: ReadonlyMap<string, number> = new Map([["px", 1], ["pt", 4 / 3], ["vw", 20], ["vh", 20], ["vmin", 20], ["vmax", 20]]);
const FACTOR_PER_UNIT: ReadonlyMap<string, number> = new Map([["em", 1], ["rem", 1], ["ex", 1], ["ch", 1], ["%", 0.01]]);

const DISPLAYS: ReadonlyMap<string, number> = new Map(Object.entries({
	"none": 0,
	"inline": BOX.inline,
	"initial": BOX.inline,
	"unset": BOX.inline,
	"contents": BOX.inline,
	"block": BOX.notInline,
	"inline-block": BOX.notInline,
	"flow-root": BOX.notInline | BOX.context,
	"list-item": BOX.notInline,
	"flex": BOX.notInline | BOX.flexible,
	"inline-flex": BOX.notInline | BOX.flexible,
	"grid": BOX.notInline | BOX.grid,
	"inline-grid": BOX.notInline | BOX.grid,
	"table": BOX.notInline | BOX.flexible,
	"inline-table": BOX.notInline | BOX.flexible,
	"table-row": BOX.notInline | BOX.row | BOX.context,
	"table-cell": BOX.notInline | BOX.cell | BOX.context
}));

export interface Property {
	/** The functions that its value may call. */
	readonly functions: RegExp;
	readonly takesStrings: boolean;

	/**
	 * The cost traits of a lower-case value, or null if the value is refused.
	 * `inherit` is refused where it would pass a cost to elements that no rule selects.
	 */
	traits(value: string): Traits | null;
}

function property(functions: string, traits: Property["traits"], takesStrings = false): Property {
	return { functions: new RegExp(`^(?:${functions})$`), takesStrings, traits };
}

const notInherited = (traits: Property["traits"]): Property["traits"] => value => value.includes("inherit") ? null : traits(value);
const numbersIn = (value: string): number[] => (value.match(/[\d.]+(?:e[+-]?\d+)?/g) ?? []).map(Number);
const dimensionsIn = (value: string): [amount: number, unit: string][] => [...value.matchAll(DIMENSION)].map(found => [Math.abs(Number(found[1])), found[2]!]);

const relativeBit = (value: string): number => /%|var\(|inherit|stretch|fill/.test(value) ? BOX.relative : 0;

function border(value: string): Traits {
	return DASHED.test(value) ? { box: BOX.padded, effect: "dashed lines", paint: PAINT.dashes } : { box: BOX.padded };
}

function background(value: string): Traits | null {
	const gradients = value.match(GRADIENT)?.length ?? 0;
	if (/\btext\b|\bfixed\b/.test(value)) {
		return null;
	}
	return gradients > 0 || value.includes("url(") ? { effect: "background images", paint: gradients * PAINT.gradient } : {};
}

function shadow(effect: "box shadows" | "text shadows", weight: number): Property["traits"] {
	return value => {
		const lengths = value.replace(COLOUR, "");
		const count = lengths.split(",").length;
		const small = dimensionsIn(lengths).every(([amount, unit]) => unit === "px" && amount <= MAX_SHADOW_PIXELS);
		return small && count <= MAX_SHADOWS ? { effect, paint: value === "none" ? 0 : count * weight } : null;
	};
}

function fontSize(value: string): Traits | null {
	let textPoints = /large\b/.test(value) ? LARGEST_NAMED_SIZE : 0;
	let textFactor = value.includes("larger") ? LARGER : 1;
	for (const [amount, unit] of dimensionsIn(value.split(/[/"',]/)[0]!)) {
		if (Number.isNaN(amount) || !(POINTS_PER_UNIT.has(unit) || FACTOR_PER_UNIT.has(unit))) {
			return null;
		}
		textPoints = Math.max(textPoints, amount * (POINTS_PER_UNIT.get(unit) ?? 0));
		textFactor = Math.max(textFactor, amount * (FACTOR_PER_UNIT.get(unit) ?? 0));
	}
	return { families: [], textPoints, textFactor };
}

/** In the `font` shorthand, the first family follows the last number. */
const familiesIn = (value: string): string[] => value.split(",").map(name => name.replace(/^[^"']*\d\S*\s/, "").trim());

function font(value: string): Traits | null {
	const size = fontSize(value);
	return size && { ...size, families: familiesIn(value) };
}

function transform(value: string): Traits {
	const scales = [...value.matchAll(SCALE)].map(found => /^[\d\s.,-]*$/.test(found[1]!) ? Math.max(1, ...numbersIn(found[1]!)) : UNKNOWN_SCALE);
	return { layout: LAYOUT.layer, textFactor: scales.reduce((product, scale) => product * scale || UNKNOWN_SCALE, 1) };
}

function gridTracks(value: string): Traits | null {
	const repeats = [...value.matchAll(/repeat\(([^,]*)/g)].map(found => found[1]!.includes("auto-") ? AUTOMATIC_TRACKS : Number(found[1]));
	const bounded = !value.includes("subgrid") && repeats.every(count => count <= MAX_GRID_NUMBER || count === AUTOMATIC_TRACKS);
	return bounded ? { layout: Math.max(1, ...repeats) * value.split(/[\s,)]+/).length * LAYOUT.gridTrack } : null;
}

function gridPlace(value: string): Traits | null {
	const numbers = numbersIn(value);
	const spans = value.includes("span") || numbers.length > 2;
	return numbers.every(number => number <= MAX_GRID_NUMBER) ? { layout: spans ? LAYOUT.gridSpan : 0 } : null;
}

const generated = (value: string): Traits | null => value.length <= MAX_CONTENT_LENGTH ? { content: value, layout: value.includes("counter(") ? LAYOUT.counter : 0 } : null;

function display(value: string): Traits | null {
	const box = DISPLAYS.get(value);
	return box === undefined ? null : { box, layout: box & BOX.grid ? LAYOUT.grid : value === "list-item" ? LAYOUT.generatedBox : 0 };
}

/** A box that may gain a scroll bar is laid out again when it does. */
function overflow(value: string): Traits {
	return /auto|scroll|overlay/.test(value) ? { layout: LAYOUT.scroller, box: BOX.flexible | BOX.relative } : { layout: LAYOUT.clip, box: BOX.context };
}

const weighing = (layout: number, traits: Traits = {}): Property["traits"] => notInherited(() => ({ layout, ...traits }));

/** A CSS variable may only hold values that are harmless in every property, and may not grow by combining other variables. */
function variable(value: string): Traits | null {
	const grows = value.includes("var(") && !/^var\([\w-]+\)$/.test(value);
	return grows || value.length > MAX_VARIABLE_LENGTH || /dotted|dashed|wavy|text|fixed|inherit/.test(value.replace(/--[\w-]+/g, "")) ? null : {};
}

const FREE_NAMES = [
	"color|accent-color|color-scheme|background-(?:color|position(?:-[xy])?|size|repeat|origin)|visibility|cursor|pointer-events|z-index|clear",
	"margin(?:-[a-z-]+)?|(?:min-|max-)?(?:width|inline-size)|box-sizing|inset(?:-[a-z-]+)?|top|right|bottom|left",
	"(?:grid-)?(?:row-|column-)?gap|flex(?:-[a-z]+)?|order|(?:align|justify|place)-(?:items|self)|justify-content|grid-auto-flow|transform-origin",
	"vertical-align|text-(?:align|align-last|indent|transform|overflow)|white-space|word-(?:break|wrap|spacing)|overflow-wrap|letter-spacing",
	"line-height|tab-size|direction|object-(?:fit|position)|image-rendering|table-layout|border-(?:collapse|spacing)|caption-side|empty-cells",
	"scrollbar-(?:width|color)|list-style-position|(?:-webkit-)?(?:appearance|user-select|tap-highlight-color)|text-(?:decoration-color|underline-offset)"
].join("|");

const SIDE = "(?:-(?:top|right|bottom|left|(?:inline|block)(?:-start|-end)?))?";
const GRADIENTS = "(?:repeating-)?(?:linear|radial|conic)-gradient";

const PROPERTIES: readonly (readonly [names: RegExp, property: Property])[] = ([
	[FREE_NAMES, property(COMPUTED, () => ({}))],
	["(?:align|place)-content", property("", notInherited(() => ({ box: BOX.context })))],
	["--[\\w-]+", property(COMPUTED, variable)],
	[`padding${SIDE}`, property(COMPUTED, notInherited(value => ({ box: BOX.padded | relativeBit(value) })))],
	["(?:min-|max-)?(?:height|block-size)", property(COMPUTED, value => ({ box: relativeBit(value) }))],
	["aspect-ratio", property(COMPUTED, () => ({ box: BOX.relative }))],
	[`(?:border${SIDE}|outline)(?:-(?:width|style|color|offset))?`, property(COMPUTED, notInherited(border))],
	["border(?:-[a-z]+-[a-z]+)?-radius", property(COMPUTED, notInherited(() => ({ box: BOX.rounded })))],
	["background(?:-image|-clip)?", property(`${COMPUTED}|${GRADIENTS}|url`, notInherited(background))],
	["box-shadow", property(COLOURS, notInherited(shadow("box shadows", PAINT.shadow)))],
	["text-shadow", property(COLOURS, shadow("text shadows", PAINT.characterShadow))],
	["opacity", property(COMPUTED, weighing(LAYOUT.layer, { effect: "opacity", paint: PAINT.opacity }))],
	["text-decoration(?:-line)?", property(COLOURS, value => /dotted|dashed|wavy/.test(value) ? null : {})],
	["font", property("", font, true)],
	["font-size", property("", fontSize)],
	["font-family", property("", value => ({ families: familiesIn(value) }), true)],
	["font-(?:weight|style|variant|variant-numeric|variant-caps)", property("", () => ({ families: [] }))],
	["display", property("", display)],
	["float", property("", weighing(LAYOUT.float, { box: BOX.floated, effect: "floats" }))],
	["position", property("", notInherited(value => ({ layout: /fixed|sticky/.test(value) ? LAYOUT.pinned : LAYOUT.positioned })))],
	["overflow(?:-[xy])?", property("", notInherited(overflow))],
	["transform", property("calc|var|translate[xy]?|rotate|scale[xy]?", notInherited(transform))],
	["grid-(?:template(?:-rows|-columns|-areas)?|auto-rows|auto-columns)", property("calc|min|max|repeat|minmax|fit-content", notInherited(gridTracks), true)],
	["grid-(?:area|(?:row|column)(?:-start|-end)?)", property("", notInherited(gridPlace))],
	["content", property("counter", notInherited(generated), true)],
	["list-style(?:-type)?", property("", value => /^(?:[a-z -]+|["'].{1,8})$/.test(value) ? {} : null, true)],
	["counter-(?:reset|increment|set)", property("", notInherited(value => ({ layout: value.split(/\s+/).length * LAYOUT.counter })))]
] as const).map(([names, allowed]) => [new RegExp(`^(?:${names})$`), allowed]);

/** Looks up an allowed property. Returns undefined for an unknown one, and for one with unbounded cost, such as `columns`, `filter` or `animation`. */
export function propertyNamed(name: string): Property | undefined {
	return PROPERTIES.find(([names]) => names.test(name))?.[1];
}
