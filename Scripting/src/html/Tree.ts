import { Parser } from "htmlparser2";
import { LimitError } from "../sandbox/Errors";
import { LIMITS } from "../sandbox/Limits";

/** Parsing stops after this many tags and entities, or this many attributes. No page within the cost budget has that many. */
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

	/** False if parsing stopped before the end of the source. */
	readonly whole: boolean;
}

interface TreeOptions {
	readonly xmlMode?: boolean;
	readonly maxDepth?: number;
}

/** Parses HTML, or XML such as an SVG image, piece by piece. Throws a `LimitError` when elements nest too deeply. */
export class TreeReader {
	/** A stack with the root nodes first, and then the children of each open element. */
	private readonly open: HtmlNode[][] = [[]];

	private readonly parser: Parser;

	private markupCount = 0;

	private attributeCount = 0;

	constructor({ xmlMode = false, maxDepth = LIMITS.htmlDepth }: TreeOptions = {}) {
		this.parser = new Parser({
			onattribute: () => void (++this.attributeCount > MAX_ATTRIBUTES && this.parser.pause()),
			onopentag: (tag, attributes) => this.openElement({ tag, attributes, children: [] }, maxDepth),
			ontext: text => this.addText(text),

			// If the source ends in the middle of a tag, the parser closes that tag without having opened it.
			onclosetag: () => void (this.open.length > 1 && this.open.pop())
		}, { xmlMode });
	}

	private get whole(): boolean {
		return this.markupCount <= MAX_MARKUP && this.attributeCount <= MAX_ATTRIBUTES;
	}

	write(piece: string): void {
		if (this.whole) {
			this.parser.write(piece.slice(0, this.readableLength(piece)));
		}
	}

	end(): HtmlTree {
		this.parser.end();
		return { nodes: this.open[0]!, whole: this.whole };
	}

	private readableLength(piece: string): number {
		const markup = /[<&]/g;
		while (markup.test(piece)) {
			if (++this.markupCount > MAX_MARKUP) {
				return markup.lastIndex - 1;
			}
		}
		return piece.length;
	}

	private openElement(element: HtmlElement, maxDepth: number): void {
		if (this.open.length > maxDepth) {
			throw new LimitError(`HTML depth limit passed: more than ${maxDepth} elements inside one another`);
		}
		this.open[this.open.length - 1]!.push(element);
		this.open.push(element.children);
	}

	private addText(text: string): void {
		const siblings = this.open[this.open.length - 1]!;
		const last = siblings[siblings.length - 1];
		if (typeof last === "string") {
			siblings[siblings.length - 1] = last + text;
		}
		else {
			siblings.push(text);
		}
	}
}

export function parseTree(source: string, options?: TreeOptions): HtmlTree {
	const reader = new TreeReader(options);
	reader.write(source);
	return reader.end();
}

export function textOf({ children }: HtmlElement): string {
	return children.map(child => typeof child === "string" ? child : textOf(child)).join("");
}
