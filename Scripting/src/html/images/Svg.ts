import { LimitError } from "../../sandbox/Errors";
import { countPathNumbers } from "../../widgets/PathSize";
import { escapeQuotedAttribute, escapeText } from "../Escape";
import { leftOut, type Note } from "../Notes";
import { type HtmlElement, type HtmlNode, parseTree } from "../Tree";

const NAMESPACE = "http://www.w3.org/2000/svg";

/** The allowed SVG elements. None of them can repeat, filter, mask or animate another. */
const TAGS = new Set("svg g defs path rect circle ellipse line polyline polygon text tspan linearGradient radialGradient stop".split(" "));
const UNSEEN_TAGS = new Set(["title", "desc", "metadata"]);

const GEOMETRY = new Set([
	"viewBox preserveAspectRatio width height x y dx dy x1 y1 x2 y2 cx cy fx fy r rx ry d points",
	"transform id offset gradientUnits gradientTransform"
].join(" ").split(" "));

/** These may also be written in a `style` attribute. */
const PAINT = new Set([
	"color fill fill-opacity fill-rule opacity stop-color stop-opacity stroke stroke-width stroke-opacity stroke-linecap stroke-linejoin",
	"stroke-dashoffset font-size font-weight font-family text-anchor dominant-baseline shape-rendering"
].join(" ").split(" "));

const UNSEEN_ATTRIBUTE = /^(?:xmlns|version$|class$|role$|aria-|data-|clip-rule$)|:/;
const PLAIN_VALUE = /^(?:url\(#[\w-]+\)|(?![^]*url)[\w\s#%.,'"()+-]*)$/i;
const DASHES = /^[\d.]+(?:[ ,]+[\d.]+)?$/;
const MAX_DASHES_PER_RADIUS = 8;

interface Svg {
	readonly markup: string;
	readonly elements: number;

	/** The number of coordinates and text characters in the image. */
	readonly detail: number;
}

/** Dashes are only allowed on a circle that has few of them, such as a progress ring. Short dashes on a long outline would have unbounded cost. */
function hasFewDashes({ tag, attributes }: HtmlElement, dashes: string): boolean {
	const period = dashes.split(/[ ,]+/).reduce((sum, length) => sum + Number(length), 0);
	return tag === "circle" && DASHES.test(dashes) && Number(attributes.r) <= period * MAX_DASHES_PER_RADIUS;
}

function attributesOf({ attributes: { style = "", ...attributes } }: HtmlElement): [string, string][] {
	const styled = style.split(";").map(part => part.split(":").map(half => half.trim())).filter(pair => pair.length === 2);
	return [...new Map([...Object.entries(attributes), ...styled as [string, string][]])];
}

/** Rewrites an SVG image with only its plain shapes, text and gradients. Null when it is not an SVG image. */
export function sanitiseSvg(source: string, note: Note): Svg | null {
	let elements = 0;
	let detail = 0;

	function writeAttribute(element: HtmlElement, name: string, value: string): string {
		const allowed = name === "stroke-dasharray" ? hasFewDashes(element, value) : GEOMETRY.has(name) || PAINT.has(name);
		if (allowed && PLAIN_VALUE.test(value)) {
			detail += name === "d" || name === "points" ? countPathNumbers(value) : 0;
			return ` ${name}="${escapeQuotedAttribute(value)}"`;
		}
		if (!UNSEEN_ATTRIBUTE.test(name)) {
			note(leftOut("the SVG attribute", name));
		}
		return "";
	}

	function write(node: HtmlNode): string {
		if (typeof node === "string") {
			detail += node.trim().length;
			return escapeText(node);
		}
		if (!TAGS.has(node.tag)) {
			if (!UNSEEN_TAGS.has(node.tag)) {
				note(leftOut("the SVG element", node.tag));
			}
			return "";
		}
		const namespace = elements++ === 0 ? ` xmlns="${NAMESPACE}"` : "";
		const attributes = attributesOf(node).map(([name, value]) => writeAttribute(node, name, value)).join("");
		return `<${node.tag}${namespace}${attributes}>${node.children.map(write).join("")}</${node.tag}>`;
	}

	try {
		const root = parseTree(source, { xmlMode: true }).nodes.find(node => typeof node !== "string" && node.tag === "svg");
		return root ? { markup: write(root), elements, detail } : null;
	}
	catch (error) {
		if (error instanceof LimitError) {
			return null;
		}
		throw error;
	}
}
