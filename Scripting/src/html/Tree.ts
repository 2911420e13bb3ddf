import { Parser } from "htmlparser2";
import { LimitError } from "../sandbox/Errors";
import { LIMITS } from "../sandbox/Limits";

/** Reading stops after this many tags and entities, or attributes, which is more than any page that can be shown has. */
const MAX_MARKUP = 5000;
const MAX_ATTRIBUTES = 5000;

export interface HtmlElement {
	readonly tag: string;
	readonly attributes: Readonly<Record<string, string>>;
	readonly children: HtmlNode[];
}

export type HtmlNode = HtmlElement | string;

export interface HtmlTree {
	readonly nodes: readonly HtmlNode[];
	readonly elementCount: number;

	/** False when the source's end was not read. */
	readonly whole: boolean;
}

function readableLength(source: string): number {
	const markup = /[<&]/g;
	for (let count = 0; markup.test(source); count++) {
		if (count === MAX_MARKUP) {
			return markup.lastIndex - 1;
		}
	}
	return source.length;
}

/** Parses HTML, or XML such as an SVG image. Throws a `LimitError` when elements nest too deeply. */
export function parseTree(source: string, { xmlMode = false, maxDepth = LIMITS.htmlDepth }: { xmlMode?: boolean; maxDepth?: number } = {}): HtmlTree {
	const open: HtmlNode[][] = [[]];
	const length = readableLength(source);
	let elementCount = 0;
	let attributeCount = 0;
	const parser = new Parser({
		onattribute() {
			if (++attributeCount > MAX_ATTRIBUTES) {
				parser.pause();
			}
		},
		onopentag(tag, attributes) {
			if (open.length > maxDepth) {
				throw new LimitError(`HTML depth limit passed: more than ${maxDepth} elements inside one another`);
			}
			const children: HtmlNode[] = [];
			open[open.length - 1]!.push({ tag, attributes, children });
			open.push(children);
			elementCount++;
		},
		ontext(text) {
			const siblings = open[open.length - 1]!;
			const last = siblings[siblings.length - 1];
			if (typeof last === "string") {
				siblings[siblings.length - 1] = last + text;
			}
			else {
				siblings.push(text);
			}
		},
		onclosetag() {
			// A tag that the source's end broke off is closed without having been opened.
			if (open.length > 1) {
				open.pop();
			}
		}
	}, { xmlMode });
	parser.end(source.slice(0, length));
	return { nodes: open[0]!, elementCount, whole: length === source.length && attributeCount <= MAX_ATTRIBUTES };
}

export function textOf({ children }: HtmlElement): string {
	return children.map(child => typeof child === "string" ? child : textOf(child)).join("");
}
