const MAX_LENGTH = 256;
const MAX_COMPOUNDS = 8;

const NAME = "[\\w\\u0080-\\uffff-]+";
const STATES = "hover|active|focus|focus-visible|link|visited|any-link|empty|open|(?:first|last|only)-(?:child|of-type)";
const ATTRIBUTE = `\\[${NAME}(?:[$^]?=(?:${NAME}|"[\\w :.-]*"|'[\\w :.-]*'))?\\]`;
const POSITION = "nth-(?:last-)?(?:child|of-type)\\((?:odd|even|[\\dn +-]+)\\)";
const CONDITION = `${ATTRIBUTE}|:(?:${STATES}|${POSITION}|not\\((?:[.#]?${NAME}|${ATTRIBUTE}|:(?:${STATES}))\\))(?![\\w-])`;
const PSEUDO_ELEMENT = "::?(?:before|after)|::(?:marker|-webkit-(?:progress|meter)-[a-z-]+|-moz-(?:progress|meter)-bar)";

/** One piece of a selector: a combinator, a tag, a class or id, the root, a condition, or a pseudo-element, which must come last. */
const PIECE = new RegExp(`\\s*([>+])\\s*|(\\s+)|(\\*|${NAME})|([.#]${NAME})|(:root)|(${CONDITION})|(${PSEUDO_ELEMENT})$`, "y");

/** What an element must have: its tag in lower case, `.class` or `#id`. */
type SelectorKey = string;

interface Compound {
	readonly keys: SelectorKey[];

	/** Whether the next compound must be its child, and not any descendant. */
	isParent: boolean;
}

/** The part of a selector that depends only on tags, classes, ids and ancestors. It matches every element that the full selector could. */
export interface Selector {
	readonly compounds: readonly Compound[];

	/** False if the full selector has further conditions, such as `:hover` or `:first-child`. */
	readonly certain: boolean;
	readonly pseudoElement: boolean;
	readonly specificity: number;
}

export interface Matchable {
	readonly keys: readonly SelectorKey[];
	readonly parent: Matchable | null;
}

export function keysOf(tag: string, { id, class: classes }: Readonly<Record<string, string>>): SelectorKey[] {
	const keys = classes ? [tag, ...new Set(classes.split(/[ \t\n\f\r]+/).map(name => `.${name}`))] : [tag];
	return id ? [...keys, `#${id}`] : keys;
}

function specificityOf(key: SelectorKey): number {
	return key.startsWith("#") ? MAX_LENGTH * MAX_LENGTH : key.startsWith(".") ? MAX_LENGTH : 1;
}

/**
 * Parses a selector.
 * Returns null for unknown syntax, and for selectors such as `:has()` and `~`, whose matching cost is not bounded by the page's depth.
 */
export function parseSelector(text: string): Selector | null {
	const compounds: Compound[] = [{ keys: [], isParent: false }];
	let certain = true;
	let pseudoElement = false;
	let combinators = 0;
	PIECE.lastIndex = 0;
	while (PIECE.lastIndex < text.length) {
		const piece = text.length <= MAX_LENGTH ? PIECE.exec(text) : null;
		if (!piece || combinators >= MAX_COMPOUNDS) {
			return null;
		}
		const [, combinator, space, tag, name, root, condition, pseudo] = piece;
		const current = compounds[compounds.length - 1]!;
		combinators += combinator ?? space ? 1 : 0;
		certain &&= condition === undefined && combinator !== "+";
		pseudoElement = pseudo !== undefined;
		if (combinator === "+") {
			// In `a + b`, both siblings have the same ancestors, so only the keys of `a` are dropped.
			current.keys.length = 0;
		}
		else if (combinator ?? space) {
			current.isParent = combinator === ">";
			compounds.push({ keys: [], isParent: false });
		}
		else if (name ?? root ?? (tag && tag !== "*")) {
			current.keys.push(name ?? tag?.toLowerCase() ?? "html");
		}
	}
	const specificity = compounds.flatMap(compound => compound.keys).reduce((sum, key) => sum + specificityOf(key), 0);
	return text === "" ? null : { compounds, certain, pseudoElement, specificity };
}

/** Finds the items whose selectors may match an element, and counts the work. */
export class SelectorIndex<Item extends { readonly selector: Selector }> {
	tests = 0;

	private readonly byKey = new Map<SelectorKey, Item[]>();

	/** Past `maxTests`, nothing more matches. */
	constructor(items: readonly Item[], private readonly maxTests: number) {
		for (const item of items) {
			const key = item.selector.compounds.at(-1)!.keys.at(-1) ?? "*";
			const sharing = this.byKey.get(key) ?? [];
			sharing.push(item);
			this.byKey.set(key, sharing);
		}
	}

	get exhausted(): boolean {
		return this.tests > this.maxTests;
	}

	matching(element: Matchable): Item[] {
		const found: Item[] = [];
		for (const key of ["*", ...element.keys]) {
			this.byKey.get(key)?.forEach(item => {
				if (this.matches(item.selector.compounds, item.selector.compounds.length - 1, element)) {
					found.push(item);
				}
			});
		}
		return found;
	}

	private matches(compounds: readonly Compound[], index: number, element: Matchable): boolean {
		const { keys } = compounds[index]!;
		this.tests += keys.length || 1;
		if (this.tests > this.maxTests || !keys.every(key => element.keys.includes(key))) {
			return false;
		}
		if (index === 0) {
			return true;
		}
		for (let ancestor = element.parent; ancestor; ancestor = compounds[index - 1]!.isParent ? null : ancestor.parent) {
			if (this.matches(compounds, index - 1, ancestor)) {
				return true;
			}
		}
		return false;
	}
}
