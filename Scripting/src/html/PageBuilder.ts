import { ALLOWED_TAGS, DOCUMENT_TAGS, TAGS_DROPPED_WHOLE } from "./AllowList";
import { keptAttributes } from "./Attributes";
import { PageBudget } from "./cost/PageBudget";
import { type Place, Places } from "./cost/Places";
import { NESTING } from "./cost/Weights";
import { PageStyles, type Rule } from "./css/PageStyles";
import { BOX, type Declaration, type Effect } from "./css/Traits";
import { PageImages } from "./images/PageImages";
import { missingParents, stableTag, TABLE_FRAMES } from "./Nesting";
import { leftOut, type Note, PAGE_CUT } from "./Notes";
import { type HtmlElement, type HtmlNode, type HtmlTree, textOf } from "./Tree";

const NO_DECLARATIONS: readonly Declaration[] = [];

export interface PageElement {
	readonly tag: string;
	readonly attributes: Readonly<Record<string, string>>;
	readonly declarations: readonly Declaration[];
	readonly children: (PageElement | string)[];
}

/** A page with everything unsafe or unbounded removed. */
interface Page {
	readonly rules: readonly Rule[];
	readonly body: readonly (PageElement | string)[];
	readonly droppedEffects: ReadonlySet<Effect>;
	readonly whole: boolean;

	/** The estimated time that a browser needs to show it, in microseconds. */
	readonly cost: number;
}

/** The element that new nodes are added to. */
interface Parent {
	readonly place: Place;
	readonly children: PageElement["children"];
	columns: number;
}

function styleSheetsIn(nodes: readonly HtmlNode[], found: HtmlElement[] = []): HtmlElement[] {
	for (const node of nodes) {
		if (typeof node !== "string" && node.tag === "style") {
			found.push(node);
		}
		else if (typeof node !== "string" && !TAGS_DROPPED_WHOLE.has(node.tag)) {
			styleSheetsIn(node.children, found);
		}
	}
	return found;
}

/** Copies the allowed parts of a tree, in reading order, until the page's cost budget runs out. */
export class PageBuilder {
	private readonly images: PageImages;

	private readonly styles: PageStyles;

	private readonly rules: readonly Rule[];

	private readonly places: Places;

	private readonly budget: PageBudget;

	private readonly supplied = new Map<Parent, Parent>();

	private cut = false;

	constructor(private readonly tree: HtmlTree, private readonly note: Note, sheets = styleSheetsIn(tree.nodes)) {
		this.images = new PageImages(note);
		this.styles = new PageStyles(this.images, note);
		this.rules = sheets.flatMap(sheet => this.styles.readSheet(textOf(sheet), sheet.attributes.media));
		this.places = new Places(this.rules);
		this.budget = new PageBudget(this.places, this.images, this.rules.reduce((count, rule) => count + rule.declarations.length, 0));
	}

	build(): Page {
		const html = this.places.placeOf(null, "html", {}, NO_DECLARATIONS);
		const body: Parent = { place: this.places.placeOf(html, "body", {}, NO_DECLARATIONS), children: [], columns: 0 };
		this.budget.addElement(html);
		this.budget.addElement(body.place);

		// The style sheets alone exceed the budget, even on an empty page, so the page is built again without them.
		if (this.exhausted) {
			this.note("the style sheets were left out: they are too much to apply at once");
			return new PageBuilder(this.tree, this.note, []).build();
		}
		this.addAll(this.tree.nodes, body);
		const droppedEffects = this.budget.effectsToDrop();
		droppedEffects.forEach(effect => this.note(`the page is shown without ${effect}, which would make it too slow`));
		const whole = this.tree.whole && !this.cut;
		if (!whole) {
			this.note(PAGE_CUT);
		}
		return { rules: this.rules, body: body.children, droppedEffects, whole, cost: this.budget.cost };
	}

	private get exhausted(): boolean {
		return this.budget.exhausted || this.places.exhausted || this.styles.exhausted;
	}

	private addAll(nodes: readonly HtmlNode[], parent: Parent): void {
		for (let index = 0; index < nodes.length && !this.cut; index++) {
			const node = nodes[index]!;
			if (typeof node === "string") {
				this.addText(node, parent);
			}
			else if (node.tag !== "style") {
				this.addElement(node, parent);
			}
		}
	}

	private addText(text: string, { place, children }: Parent): void {
		if (!TABLE_FRAMES.has(place.tag) || text.trim() !== "") {
			const kept = this.budget.addText(text, place);
			children.push(kept);
			this.cut = kept.length < text.length;
		}
	}

	private addElement(element: HtmlElement, parent: Parent): void {
		const allowed = ALLOWED_TAGS.get(element.tag);
		const missing = allowed ? missingParents(element.tag, parent.place.tag) : null;
		if (!allowed || !missing) {
			this.unwrap(element, parent, allowed && "it can't be at that place in a table");
			return;
		}
		const within = missing.reduce((outer, tag) => this.supply(tag, outer), parent);
		const tag = stableTag(element, within.place);
		const { style, ...attributes } = keptAttributes(element, allowed, this.note);
		const declarations = style ? this.styles.readAttribute(style) : NO_DECLARATIONS;
		const place = this.places.placeOf(within.place, tag, attributes, declarations);
		if (place.style.childFactor > NESTING.maxFactor || place.style.nesting > NESTING.maxDepth) {
			this.unwrap(element, parent, "grids, flex boxes and tables are nested too deeply");
			return;
		}
		this.weigh(place, attributes, within);
		this.cut ||= this.exhausted;
		if (!this.cut) {
			const children: PageElement["children"] = [];
			within.children.push({ tag, attributes, declarations, children });
			this.budget.enclose(place, () => this.addAll(element.children, { place, children, columns: 0 }));
		}
	}

	private weigh(place: Place, attributes: Record<string, string>, parent: Parent): void {
		this.budget.addElement(place);
		if (place.style.box & BOX.cell) {
			const width = Number(attributes.colspan ?? attributes.span ?? 1);
			parent.columns += width;
			this.budget.addCell(parent.columns, width, attributes.rowspan !== undefined);
		}
		if (attributes.src !== undefined) {
			this.admitImage(attributes);
		}
		if (place.tag === "img" && attributes.src === undefined) {
			this.budget.addMissingImage(place);
		}
		if (attributes.alt) {
			this.budget.addText(attributes.alt, place);
		}
	}

	private admitImage(attributes: Record<string, string>): void {
		const image = this.images.admit(attributes.src!);
		if (image && this.budget.addImage(image.paint)) {
			attributes.src = image.address;
			return;
		}
		if (image) {
			this.note("later images were left out: the page has too much to paint");
		}
		delete attributes.src;
	}

	/** Inserts a table row or section that the source left out. The siblings that follow reuse it. */
	private supply(tag: string, parent: Parent): Parent {
		let supplied = this.supplied.get(parent);
		const last = parent.children[parent.children.length - 1];
		if (supplied?.place.tag !== tag || typeof last === "string" || last?.children !== supplied.children) {
			supplied = { place: this.places.placeOf(parent.place, tag, {}, NO_DECLARATIONS), children: [], columns: 0 };
			this.supplied.set(parent, supplied);
			this.budget.addElement(supplied.place);
			parent.children.push({ tag, attributes: {}, declarations: NO_DECLARATIONS, children: supplied.children });
		}
		return supplied;
	}

	/** Drops an element's tags, and keeps its content unless it is in `TAGS_DROPPED_WHOLE`. */
	private unwrap(element: HtmlElement, parent: Parent, reason: string | undefined): void {
		if (!DOCUMENT_TAGS.has(element.tag)) {
			this.note(leftOut("the element", element.tag, reason));
		}
		if (!TAGS_DROPPED_WHOLE.has(element.tag)) {
			this.addAll(element.children, parent);
		}
	}
}
