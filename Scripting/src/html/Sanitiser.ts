import { Parser } from "htmlparser2";
import { actionOf } from "./Actions";
import { ALLOWED_TAGS, TAGS_DROPPED_WHOLE, VOID_TAGS } from "./AllowList";
import { sanitiseCss } from "./Css";
import { escapeQuotedAttribute, escapeText } from "./Escape";

const EMBEDDED_IMAGE = /^data:image\//i;

function leavesTheWidget(attribute: string, value: string): boolean {
	return (attribute === "href" && actionOf(value) === null) || (attribute === "src" && !EMBEDDED_IMAGE.test(value));
}

function openingTag(tag: string, attributes: Readonly<Record<string, string>>, allowed: readonly string[]): string {
	let html = `<${tag}`;
	for (const name in attributes) {
		const value = attributes[name]!.trim();
		if (allowed.includes(name) && !leavesTheWidget(name, value)) {
			html += ` ${name}="${escapeQuotedAttribute(name === "style" ? sanitiseCss(value) : value)}"`;
		}
	}
	return `${html}>`;
}

/**
 * Keeps formatting, CSS, `data:` images and `action:` links. The result runs no script, navigates nowhere and makes no request.
 * No markup is passed through: the page is written anew from what the parser read, with allowed names and escaped values.
 */
export function sanitiseHtml(html: string): string {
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
