import { milliseconds, type Milliseconds } from "@mud-client/protocol/utils/Time";
import { VOID_TAGS } from "./AllowList";
import { writeDeclarations, writeRules } from "./css/PageStyles";
import type { Effect } from "./css/Traits";
import { escapeQuotedAttribute, escapeText } from "./Escape";
import type { Note } from "./Notes";
import { PageBuilder, type PageElement } from "./PageBuilder";
import type { HtmlTree } from "./Tree";

/** Shows the player that the end of the page was cut off. */
const CUT_MARK = "<div>…</div>";

interface SanitisedPage {
	readonly html: string;

	/** The estimated time that a browser needs to show it. */
	readonly cost: Milliseconds;
}

function writeNodes(nodes: readonly (PageElement | string)[], dropped: ReadonlySet<Effect>, parts: string[]): void {
	for (let index = 0; index < nodes.length; index++) {
		const node = nodes[index]!;
		if (typeof node === "string") {
			parts.push(escapeText(node));
			continue;
		}
		let opening = `<${node.tag}`;
		for (const name in node.attributes) {
			opening += name === "align" && dropped.has("floats") ? "" : ` ${name}="${escapeQuotedAttribute(node.attributes[name]!)}"`;
		}
		const style = node.declarations.length > 0 ? writeDeclarations(node.declarations, dropped) : "";
		parts.push(style ? `${opening} style="${escapeQuotedAttribute(style)}">` : `${opening}>`);
		if (!VOID_TAGS.has(node.tag)) {
			writeNodes(node.children, dropped, parts);
			parts.push(`</${node.tag}>`);
		}
	}
}

/**
 * Writes a page anew from what is known to be safe and bounded: formatting, most CSS, small `data:` images and `action:` links.
 * The result runs no script, navigates nowhere, makes no request, and is quick to show.
 */
export function sanitisePage(tree: HtmlTree, note: Note): SanitisedPage {
	const { rules, body, droppedEffects, whole, cost } = new PageBuilder(tree, note).build();
	const parts = rules.length > 0 ? [`<style>${writeRules(rules, droppedEffects)}</style>`] : [];
	writeNodes(body, droppedEffects, parts);
	return { html: parts.join("") + (whole ? "" : CUT_MARK), cost: milliseconds(cost / 1000) };
}
