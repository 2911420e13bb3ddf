import type { Rule } from "../css/PageStyles";
import { keysOf, type Matchable, type Selector, SelectorIndex } from "../css/Selectors";
import { BOX, type Declaration, type Traits } from "../css/Traits";
import type { Nested } from "../Nesting";
import { ROOT_STYLE, type Style, styleOf, TraitSum } from "./Style";
import { LAYOUT } from "./Weights";

/** Working out styles stops after this many selector tests, or declarations. */
const MAX_TESTS = 12_000;
const MAX_APPLIED = 12_000;

const FLOATED_BY_ALIGN = ["img", "table"];
const LARGEST_FONT_ATTRIBUTE = 48;

interface Applicable {
	readonly selector: Selector;
	readonly rule: Rule;
}

/**
 * An element's position and style, as decided by its ancestors and attributes.
 * Elements that are alike in both, such as a table's cells, share one `Place`.
 */
export interface Place extends Matchable, Nested {
	readonly parent: Place | null;
	readonly style: Style;

	/** The style of its `::before` and `::after`, if any rule may generate them. */
	readonly generated: Style | null;

	/** Equal for places that have the same font. */
	readonly fontId: number;
}

function fontAttributes({ face, size }: Readonly<Record<string, string>>): Traits & { value: string } {
	return { value: `${face} ${size}`, families: face?.split(",") ?? [], textPoints: size ? LARGEST_FONT_ATTRIBUTE : 0 };
}

/** Works out which rules may apply to each element of a page. */
export class Places {
	private readonly index: SelectorIndex<Applicable>;

	private readonly known = new Map<Place | null, Map<string, Place>>();

	private readonly fontIds = new Map<string, number>();

	/**
	 * A cache key for each list of declarations.
	 * Lists that differ only in free properties, such as the colours of a map's tiles, get the same key.
	 */
	private readonly signatures = new Map<readonly Declaration[], string>();

	private applied = 0;

	constructor(rules: readonly Rule[]) {
		this.index = new SelectorIndex(rules.flatMap(rule => rule.selectors.map(({ selector }) => ({ selector, rule }))), MAX_TESTS);
	}

	get exhausted(): boolean {
		return this.index.exhausted || this.applied > MAX_APPLIED;
	}

	/** Two elements have the same font if their parents do and they have the same font declarations. */
	fontIdOf(parentFontId: number, style: Style): number {
		if (style.font === "") {
			return parentFontId;
		}
		const key = `${parentFontId} ${style.font}`;
		const id = this.fontIds.get(key) ?? this.fontIds.size + 1;
		this.fontIds.set(key, id);
		return id;
	}

	placeOf(parent: Place | null, tag: string, attributes: Readonly<Record<string, string>>, inline: readonly Declaration[]): Place {
		const { id = "", class: classes = "", face = "", size = "", align = "" } = attributes;
		const signature = `${tag}\0${id}\0${classes}\0${face}\0${size}\0${align}\0${this.signatureOf(inline)}`;
		const siblings = this.known.get(parent) ?? new Map<string, Place>();
		const place = siblings.get(signature) ?? this.make(parent, tag, attributes, inline);
		siblings.set(signature, place);
		this.known.set(parent, siblings);
		return place;
	}

	private signatureOf(inline: readonly Declaration[]): string {
		let signature = this.signatures.get(inline);
		if (signature === undefined) {
			signature = inline.map(({ layout, box, effect, paint, families, textFactor, content, value }) => {
				return `${layout} ${box} ${effect} ${paint} ${textFactor} ${families || content ? value : ""}`;
			}).join();
			this.signatures.set(inline, signature);
		}
		return signature;
	}

	private make(parent: Place | null, tag: string, attributes: Readonly<Record<string, string>>, inline: readonly Declaration[]): Place {
		const keys = keysOf(tag, attributes);
		const testsBefore = this.index.tests;
		const own = new TraitSum();
		let generated: TraitSum | null = null;
		for (const { selector, rule } of this.index.matching({ keys, parent })) {
			const sum = selector.pseudoElement ? generated ??= new TraitSum() : own;
			this.apply(rule.declarations, sum, selector.certain && rule.media === null);
		}
		this.apply(inline, own, true);
		if (attributes.align && FLOATED_BY_ALIGN.includes(tag)) {
			own.add({ layout: LAYOUT.float, box: BOX.floated }, true);
		}
		if (tag === "font") {
			own.add(fontAttributes(attributes), true);
		}
		own.layout += (this.index.tests - testsBefore) * LAYOUT.selectorTest + inline.length * LAYOUT.parsedDeclaration;
		const style = styleOf(tag, own, parent?.style ?? ROOT_STYLE);
		return { tag, keys, parent, style, generated: generated && styleOf("span", generated, style), fontId: this.fontIdOf(parent?.fontId ?? 0, style) };
	}

	private apply(declarations: readonly Declaration[], sum: TraitSum, certain: boolean): void {
		this.applied += declarations.length;
		if (this.applied <= MAX_APPLIED) {
			declarations.forEach(declaration => sum.add(declaration, certain));
		}
	}
}
