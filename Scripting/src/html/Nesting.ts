import { BLOCK_TAGS } from "./AllowList";
import type { HtmlElement } from "./Tree";

// A browser repairs badly nested markup by moving and copying elements, and the copies can far outnumber the originals.
// The sanitiser therefore only writes nesting that a browser leaves unchanged.

const SECTIONS = ["thead", "tbody", "tfoot"];

/** The allowed parents of each table element. The first is inserted when the parent is missing. */
const TABLE_PARENTS: ReadonlyMap<string, readonly string[]> = new Map([
	...["caption", "colgroup", ...SECTIONS].map(tag => [tag, ["table"]] as const),
	["col", ["colgroup"]],
	["tr", ["tbody", "thead", "tfoot"]],
	["td", ["tr"]],
	["th", ["tr"]]
] as [string, readonly string[]][]);

/** Elements that may only contain other table elements. */
export const TABLE_FRAMES: ReadonlySet<string> = new Set(["table", "colgroup", "tr", ...SECTIONS]);

/**
 * Opening one of these implicitly closes an open member of its family, unless a listed container lies between them.
 * For example, `<li>` closes an open `<li>` unless there is a `<ul>` between.
 */
const FAMILIES: ReadonlyMap<string, { readonly members: readonly string[]; readonly containers: readonly string[] }> = new Map([
	["a", { members: ["a"], containers: [] }],
	["button", { members: ["button"], containers: [] }],
	["li", { members: ["li"], containers: ["ul", "ol"] }],
	["dd", { members: ["dd", "dt"], containers: ["dl"] }],
	["dt", { members: ["dd", "dt"], containers: ["dl"] }]
]);

export interface Nested {
	readonly tag: string;
	readonly parent: Nested | null;
}

/** The elements that a browser would insert between a table element and its parent, outermost first. Null if the element is not allowed there. */
export function missingParents(tag: string, parentTag: string): string[] | null {
	const parents = TABLE_PARENTS.get(tag);
	if (!parents) {
		return TABLE_FRAMES.has(parentTag) ? null : [];
	}
	if (parents.includes(parentTag)) {
		return [];
	}
	const above = TABLE_PARENTS.has(parents[0]!) ? missingParents(parents[0]!, parentTag) : null;
	return above && [...above, parents[0]!];
}

function holdsBlock({ children }: HtmlElement): boolean {
	return children.some(child => typeof child !== "string" && (BLOCK_TAGS.has(child.tag) || holdsBlock(child)));
}

function closesAncestor(tag: string, parent: Nested): boolean {
	const family = FAMILIES.get(tag);
	if (!family) {
		return false;
	}
	let ancestor: Nested | null = parent;
	while (ancestor && !family.containers.includes(ancestor.tag) && !family.members.includes(ancestor.tag)) {
		ancestor = ancestor.parent;
	}
	return ancestor !== null && family.members.includes(ancestor.tag);
}

/** The tag to write for an element. It is `div` or `span` if the element's own tag would implicitly close an open element. */
export function stableTag(element: HtmlElement, parent: Nested): string {
	const { tag } = element;
	if ((tag === "p" && holdsBlock(element)) || closesAncestor(tag, parent)) {
		return BLOCK_TAGS.has(tag) ? "div" : "span";
	}
	return tag;
}
