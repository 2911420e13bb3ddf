import { Parser } from "htmlparser2";
import { FilterXSS } from "xss";
import { actionOf } from "./Actions";
import { ALLOWED_TAGS, TAGS_DROPPED_WHOLE, VOID_TAGS } from "./AllowList";
import { sanitiseCss } from "./Css";
import { escapeQuotedAttribute, escapeText } from "./Escape";

const EMBEDDED_IMAGE = /^data:image\//i;

function openingTag(tag: string, attributes: Readonly<Record<string, string>>, allowed: readonly string[]): string {
	let html = `<${tag}`;
	for (const name in attributes) {
		if (allowed.includes(name)) {
			const value = attributes[name]!.trim();
			html += ` ${name}="${escapeQuotedAttribute(name === "style" ? sanitiseCss(value) : value)}"`;
		}
	}
	return `${html}>`;
}

/**
 * Rewrites any input as balanced markup with short tags, one spelling for each character, and clean CSS.
 * The filter needs that: it doesn't look into style sheets, and its time is quadratic in a tag's attributes.
 */
function normalise(html: string): string {
	const parts: string[] = [];
	let droppedDepth = 0;
	let styleSheet: string | null = null;
	new Parser({
		onopentag(tag, attributes) {
			const allowed = ALLOWED_TAGS.get(tag);
			if (droppedDepth > 0 || TAGS_DROPPED_WHOLE.has(tag)) {
				droppedDepth++;
			}
			else if (allowed && styleSheet === null) {
				parts.push(openingTag(tag, attributes, allowed));
				styleSheet = tag === "style" ? "" : null;
			}
		},
		ontext(text) {
			if (styleSheet !== null) {
				styleSheet += text;
			}
			else if (droppedDepth === 0) {
				parts.push(escapeText(text));
			}
		},
		onclosetag(tag) {
			if (droppedDepth > 0) {
				droppedDepth--;
			}
			else if (styleSheet !== null) {
				parts.push(sanitiseCss(styleSheet), "</style>");
				styleSheet = null;
			}
			else if (ALLOWED_TAGS.has(tag) && !VOID_TAGS.has(tag)) {
				parts.push(`</${tag}>`);
			}
		}
	}).end(html);
	return parts.join("");
}

const filter = new FilterXSS({
	whiteList: Object.fromEntries(ALLOWED_TAGS),
	stripIgnoreTag: true,
	css: false,
	onTagAttr(_tag, name, value) {
		const leavesTheWidget = (name === "href" && actionOf(value) === null) || (name === "src" && !EMBEDDED_IMAGE.test(value));
		return leavesTheWidget ? "" : undefined;
	},
	safeAttrValue: (_tag, _name, value) => value.replace(/"/g, "&quot;"),

	// A style sheet needs its child combinators, and a ">" alone starts nothing.
	escapeHtml: text => text.replace(/</g, "&lt;")
});

/** Keeps formatting, CSS, `data:` images and `action:` links. The result runs no script, navigates nowhere and makes no request. */
export function sanitiseHtml(html: string): string {
	return filter.process(normalise(html));
}
