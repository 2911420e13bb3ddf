import { Parser } from "htmlparser2";
import { actionOf } from "../html/Actions";

const BLOCK_TAGS = new Set([
	"address", "article", "aside", "blockquote", "br", "caption", "center", "dd", "details", "div", "dl", "dt", "fieldset", "figcaption", "figure",
	"footer", "h1", "h2", "h3", "h4", "h5", "h6", "header", "hr", "legend", "li", "main", "nav", "ol", "p", "pre", "section", "summary", "table", "tr", "ul"
]);
const BULLET = "• ";
const CELL_GAP = "  ";

export interface HtmlAction {
	readonly id: string;
	readonly label: string;
}

export interface PlainHtml {
	readonly text: string;
	readonly actions: readonly HtmlAction[];
}

/** Lays out text as a browser would without its styles: a line for each block, and runs of white space as one space. */
class PlainReader {
	readonly lines: string[] = [];

	readonly actions: HtmlAction[] = [];

	private line = "";

	private atWordStart = true;

	/** A line of nothing but actions is left out, since they are shown as buttons. */
	private lineHasOwnText = false;

	private action: { readonly id: string; label: string } | null = null;

	private preformattedDepth = 0;

	private inStyleSheet = false;

	onopentag(tag: string, attributes: Readonly<Record<string, string>>): void {
		this.cross(tag, 1);
		if (tag === "li") {
			this.addGap(BULLET);
		}
		else if (tag === "img") {
			this.ontext(attributes.alt ?? "");
		}
		else if ((tag === "meter" || tag === "progress") && attributes.value !== undefined) {
			this.ontext(` ${attributes.value} / ${attributes.max ?? 1} `);
		}
		else if (tag === "a") {
			const id = actionOf(attributes.href ?? "");
			this.action = id === null ? null : { id, label: "" };
		}
	}

	ontext(text: string): void {
		if (this.inStyleSheet) {
			return;
		}
		if (this.action) {
			this.action.label += text;
		}
		else if (text.trim() !== "") {
			this.lineHasOwnText = true;
		}
		const collapsed = text.replace(/[ \t\r\n\f]+/g, " ");
		const flowed = this.atWordStart && collapsed.startsWith(" ") ? collapsed.slice(1) : collapsed;
		this.line += this.preformattedDepth > 0 ? text : flowed;
		this.atWordStart = flowed === "" ? this.atWordStart : flowed.endsWith(" ");
	}

	onclosetag(tag: string): void {
		this.cross(tag, -1);
		if (tag === "td" || tag === "th") {
			this.addGap(CELL_GAP);
		}
		else if (tag === "a" && this.action) {
			this.actions.push({ id: this.action.id, label: this.action.label.replace(/\s+/g, " ").trim() || this.action.id });
			this.action = null;
			this.ontext(" ");
		}
	}

	onend(): void {
		this.endLine();
	}

	private cross(tag: string, direction: 1 | -1): void {
		this.inStyleSheet = tag === "style" && direction > 0;
		this.preformattedDepth += tag === "pre" ? direction : 0;
		if (BLOCK_TAGS.has(tag) && this.line !== BULLET) {
			this.endLine();
		}
	}

	private addGap(gap: string): void {
		this.line += gap;
		this.atWordStart = true;
	}

	private endLine(): void {
		if (this.lineHasOwnText) {
			this.lines.push(this.line.trimEnd());
		}
		this.lineHasOwnText = false;
		this.line = "";
		this.atWordStart = true;
	}
}

/** Sanitised HTML as readable text and its actions, for where there is no web engine. */
export function toPlainHtml(html: string): PlainHtml {
	const reader = new PlainReader();
	new Parser(reader).end(html);
	return { text: reader.lines.join("\n"), actions: reader.actions };
}
