import { actionOf } from "../Actions";
import { BLOCK_TAGS } from "../AllowList";
import { PageBuilder, type PageElement } from "../PageBuilder";
import { parseTree } from "../Tree";
import { Cascade, type Styled } from "./Cascade";
import { type PlainLine, PlainLines } from "./PlainLines";

const BULLET = "•";
const LETTERS = 26;
const SIDE_BY_SIDE = /^(?:inline-.*|table-cell)$/;
const REPEAT = /repeat\(\s*(\d+)\s*,([^()]*(?:\([^()]*\)[^()]*)*)\)/g;

type Flow = "block" | "cell" | "inline";

const countTracks = (tracks: string): number => tracks.replace(/\([^()]*\)/g, "").trim().split(/\s+/).length;

/** How many children of a flex or grid box share a line. Null for any other box. */
function columnsOf({ values }: Styled): number | null {
	if (values.display?.endsWith("flex")) {
		return `${values["flex-direction"]} ${values["flex-flow"]}`.includes("column") ? 1 : Infinity;
	}
	if (!values.display?.endsWith("grid")) {
		return null;
	}
	const tracks = values["grid-template-columns"] ?? "auto";
	return tracks.includes("auto-") ? Infinity : countTracks(tracks.replace(REPEAT, (_repeat, count: string, inner: string) => ` ${inner} `.repeat(Number(count))));
}

function flowOf(tag: string, { values: { display, float } }: Styled): Flow {
	if (float === "left" || float === "right" || SIDE_BY_SIDE.test(display ?? "")) {
		return "cell";
	}
	if (display !== undefined) {
		return display === "inline" || display === "contents" ? "inline" : "block";
	}
	if (tag === "td" || tag === "th" || tag === "button") {
		return "cell";
	}
	return BLOCK_TAGS.has(tag) || tag === "tr" ? "block" : "inline";
}

function hasNoMarker({ values }: Styled): boolean {
	return `${values["list-style"]} ${values["list-style-type"]}`.includes("none");
}

function numberMarker(number: number, type: string | undefined): string {
	const lettered = (type === "a" || type === "A") && number >= 1 && number <= LETTERS;
	return `${lettered ? String.fromCharCode(type.charCodeAt(0) + number - 1) : number}.`;
}

/** Extracts a page's text and actions as a browser would arrange them, without any styling. */
class PlainReader {
	readonly out = new PlainLines();

	constructor(private readonly cascade: Cascade, private readonly withinAction = false) {}

	readChildren({ tag, attributes, children }: PageElement, style: Styled, preformatted: boolean): void {
		const columns = columnsOf(style);
		const step = attributes.reversed === undefined ? 1 : -1;
		const itemCount = children.filter(child => typeof child !== "string" && child.tag === "li").length;
		let number = parseInt(attributes.start ?? "", 10);
		let cells = 0;
		number = Number.isNaN(number) ? (step > 0 ? 1 : itemCount) : number;
		for (const child of children) {
			if (typeof child === "string") {
				this.readText(child, style, preformatted, columns !== null);
				continue;
			}
			const own = this.cascade.styleOf(child, style);
			if (own.values.display === "none" || own.values.opacity === "0") {
				continue;
			}
			let marker: string | null = null;
			if (child.tag === "li") {
				number = parseInt(child.attributes.value ?? "", 10) || number;
				marker = tag === "ol" ? numberMarker(number, attributes.type) : BULLET;
				number += step;
			}
			if (columns !== null && cells > 0 && cells % columns === 0) {
				this.out.endLine();
			}
			cells++;
			const marked = !hasNoMarker(style) && !hasNoMarker(own) && (own.values.display ?? "list-item") === "list-item";
			this.place(columns === null ? flowOf(child.tag, own) : "cell", () => this.readElement(child, own, marked ? marker : null, preformatted));
		}
	}

	private place(flow: Flow, addContent: () => void): void {
		if (flow === "inline") {
			addContent();
		}
		else {
			this.out[flow === "cell" ? "inCell" : "inBlock"](addContent);
		}
	}

	private readText(text: string, { values }: Styled, preformatted: boolean, isCell: boolean): void {
		if (values.visibility !== "hidden" && values.visibility !== "collapse") {
			this.place(isCell && text.trim() !== "" ? "cell" : "inline", () => this.out.addText(text, preformatted));
		}
	}

	private readElement(element: PageElement, style: Styled, marker: string | null, inPreformatted: boolean): void {
		const { tag, attributes } = element;
		const id = tag === "a" && !this.withinAction ? actionOf(attributes.href ?? "") : null;
		if (marker !== null) {
			this.out.addMarker(marker);
		}
		if (id !== null) {
			this.readAction(id, element, style);
		}
		else if (tag === "br") {
			this.out.endLine();
		}
		else if (tag === "img") {
			this.readText(attributes.alt ?? "", style, false, false);
		}
		else if (tag === "meter" || tag === "progress") {
			this.readText(` ${attributes.value ?? 0} / ${attributes.max ?? 1} `, style, false, false);
		}
		else {
			this.readChildren(element, style, style.values["white-space"]?.startsWith("pre") ?? (inPreformatted || tag === "pre"));
		}
	}

	private readAction(id: string, link: PageElement, style: Styled): void {
		if (style.values.visibility !== "hidden") {
			const inner = new PlainReader(this.cascade, true);
			inner.readChildren(link, style, false);
			this.out.add({ id, label: inner.out.lines.flat().join(" ").replace(/\s+/g, " ").trim() || link.attributes.title || id });
		}
	}
}

/** Sanitised HTML as lines of text and actions, for where there is no web engine. */
export function toPlainHtml(html: string): PlainLine[] {
	// There is no depth limit here, because the table rows and sections that the sanitiser inserts can make a page deeper than its source.
	const { rules, body } = new PageBuilder(parseTree(html, { maxDepth: Infinity }), () => undefined).build();
	const cascade = new Cascade(rules);
	const root = { tag: "body", attributes: {}, declarations: [], children: [...body] };
	const reader = new PlainReader(cascade);
	reader.readChildren(root, cascade.styleOf(root, cascade.styleOf({ ...root, tag: "html" }, null)), false);
	return reader.out.lines;
}
