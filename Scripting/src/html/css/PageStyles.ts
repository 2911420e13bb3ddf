import type { PageImages } from "../images/PageImages";
import { leftOut, type Note } from "../Notes";
import { DeclarationReader } from "./Declarations";
import { parseSelector, type Selector } from "./Selectors";
import { type CssItem, CssSplitter } from "./Syntax";
import type { Declaration, Effect } from "./Traits";

const MEDIA = /^@media [\w\s(),:.>=/-]{1,200}$/i;
const BRACKETS_BALANCE = /^[^()]*(?:\([^()]*\)[^()]*)*$/;
const ROOT = /^(?::root|html|body)$/;
const DASHES = /dotted|dashed/gi;

const MAX_SELECTORS = 600;
const MAX_BLOCK_LENGTH = 100;

export interface Rule {
	readonly selectors: readonly { readonly text: string; readonly selector: Selector }[];
	readonly declarations: readonly Declaration[];

	/** The `@media` condition that encloses the rule, if any. */
	readonly media: string | null;
}

/** The CSS of one page, with only what makes no request and has a bounded cost. */
export class PageStyles {
	private readonly splitter = new CssSplitter();

	private readonly reader: DeclarationReader;

	private readonly inline = new Map<string, readonly Declaration[]>();

	private selectorCount = 0;

	constructor(images: PageImages, private readonly note: Note) {
		this.reader = new DeclarationReader(images, note);
	}

	get exhausted(): boolean {
		return this.splitter.exhausted || this.reader.exhausted;
	}

	readSheet(css: string, media: string | undefined): Rule[] {
		const items = this.splitter.split(css);
		return this.readRules(media ? [{ text: `@media ${media}`, body: items }] : items, null);
	}

	/** Reads a `style` attribute. Equal attributes return the same array. */
	readAttribute(css: string): readonly Declaration[] {
		const declarations = this.inline.get(css) ?? this.readBlock(this.splitter.split(css));
		this.inline.set(css, declarations);
		return declarations;
	}

	private readRules(items: readonly CssItem[], media: string | null): Rule[] {
		return items.flatMap(({ text, body }) => {
			if (body && media === null && MEDIA.test(text) && BRACKETS_BALANCE.test(text)) {
				return this.readRules(body, text);
			}
			if (!body || text.startsWith("@") || this.selectorCount >= MAX_SELECTORS) {
				this.note(this.selectorCount >= MAX_SELECTORS ? `rules after the first ${MAX_SELECTORS} selectors were left out` : leftOut("the CSS rule", text));
				return [];
			}
			if (media === null && ROOT.test(text)) {
				body.forEach(item => this.reader.defineAtRoot(item.text));
			}
			const selectors = text.split(",", MAX_SELECTORS - this.selectorCount).flatMap(part => this.readSelector(part.trim()));
			return selectors.length > 0 ? [{ selectors, declarations: this.readBlock(body), media }] : [];
		});
	}

	private readSelector(text: string): Rule["selectors"] {
		const selector = parseSelector(text);
		this.selectorCount++;
		if (!selector) {
			this.note(leftOut("the CSS selector", text));
		}
		return selector ? [{ text, selector }] : [];
	}

	private readBlock(items: readonly CssItem[]): Declaration[] {
		const declarations: Declaration[] = [];
		for (const { text, body } of items) {
			const declaration = body ? null : this.reader.read(text);
			if (body || declarations.length === MAX_BLOCK_LENGTH) {
				this.note(leftOut("the CSS", text, body ? "rules can't be nested" : "its block is too long"));
			}
			else if (declaration) {
				declarations.push(declaration);
			}
		}
		return declarations;
	}
}

/** Writes declarations without the dropped effects. A dropped dashed line becomes solid. */
export function writeDeclarations(declarations: readonly Declaration[], dropped: ReadonlySet<Effect>): string {
	const parts: string[] = [];
	for (const { name, value, important, effect } of declarations) {
		const isDropped = effect !== undefined && dropped.has(effect);
		if (!isDropped || effect === "dashed lines") {
			parts.push(`${name}: ${isDropped ? value.replace(DASHES, "solid") : value}${important ? " !important" : ""}`);
		}
	}
	return parts.join("; ");
}

export function writeRules(rules: readonly Rule[], dropped: ReadonlySet<Effect>): string {
	return rules.map(({ selectors, declarations, media }) => {
		const rule = `${selectors.map(({ text }) => text).join(", ")} { ${writeDeclarations(declarations, dropped)} }`;
		return media === null ? rule : `${media} { ${rule} }`;
	}).join(" ");
}
