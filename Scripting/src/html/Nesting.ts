import { BLOCK_TAGS } from "./AllowList";
import type { HtmlElement } from "./Tree";

// A browser mends markup that nests wrongly by moving and copying elements, and the copies can outnumber the page.
// So each element is given a place that a browser leaves as it is.

const SECTIONS = ["thead", "tbody", "tfoot"];

/** The parents that each part of a table may have. The first is the one that is supplied where it is missing. */
const TABLE_PARENTS: ReadonlyMap<string, readonly string[]> = new Map([
	...["caption", "colgroup", ...SECTIONS].map(tag => [tag, ["table"]] as const),
	["col", ["colgroup"]],
	["tr", ["tbody", "thead", "tfoot"]],
	["td", ["tr"]],
	["th", ["tr"]]
] as [string, readonly string[]][]);

/** These hold only other parts of a table. */
export const TABLE_FRAMES: ReadonlySet<string> = new Set(["table", "colgroup", "tr", ...SECTIONS]);

/** Opening one of these closes another of its family, unless one of the listed containers lies between them. */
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

/** The elements that a browser would put between a part of a table and its parent, outermost first. Null where the element can't be. */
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

/** The element's own tag, or a neutral one where its own would end an element that is still open. */
export function stableTag(element: HtmlElement, parent: Nested): string {
	const { tag } = element;
	if ((tag === "p" && holdsBlock(element)) || closesAncestor(tag, parent)) {
		return BLOCK_TAGS.has(tag) ? "div" : "span";
	}
	return tag;
}
