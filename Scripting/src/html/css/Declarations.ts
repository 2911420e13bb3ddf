import { LAYOUT } from "../cost/Weights";
import type { PageImages } from "../images/PageImages";
import { leftOut, type Note } from "../Notes";
import { type Property, propertyNamed } from "./Properties";
import type { Declaration } from "./Traits";

const DECLARATION = /^([\w-]{1,64})\s*:/;
const IMPORTANT = /!\s{0,8}important$/i;
const ADDRESS = /url\((?:\s*"([^"]*)"\s*|\s*'([^']*)'\s*|([^"')]*))\)?/gi;
const STRING = /"(?:[^"\\\n\r\f]|\\[^\n\r\f])*"|'(?:[^'\\\n\r\f]|\\[^\n\r\f])*'/g;
const VARIABLE = /var\((--[\w-]+)\)/g;
const CALL = /[\w-]*\(/g;

/** Outside strings, a value may have no escapes, comments, braces or at-signs, so a browser can't parse it differently from this code. */
const PLAIN = /^(?![^]*\/\*)[\w\s#%.,()+*/\u0080-\uffff-]+$/;

const MAX_VALUE_LENGTH = 400;
const MAX_ADDRESSES = 4;

/** Reading stops after this many different declarations, or this many characters of them. */
const MAX_DECLARATIONS = 2500;
const MAX_CHARACTERS = 48 * 1024;

/** A placeholder for an image while the rest of the value is checked. */
const IMAGE_SLOT = "url()";

function isBalanced(value: string): boolean {
	let depth = 0;
	for (const bracket of value.match(/[()]/g) ?? []) {
		depth += bracket === "(" ? 1 : -1;
		if (depth < 0) {
			return false;
		}
	}
	return depth === 0;
}

function isWellFormed(value: string, { functions, takesStrings }: Property): boolean {
	const bare = takesStrings ? value.replace(STRING, "_") : value;
	const calls = bare.match(CALL) ?? [];
	return PLAIN.test(bare) && isBalanced(bare) && calls.every(call => call === "(" || functions.test(call.slice(0, -1)));
}

/** Reads one page's declarations, and keeps those that make no request and have a bounded cost. */
export class DeclarationReader {
	private readonly known = new Map<string, Declaration | null>();

	private readonly properties = new Map<string, Property | undefined>();

	private readonly variables = new Map<string, string>();

	private characters = 0;

	constructor(private readonly images: PageImages, private readonly note: Note) {}

	get exhausted(): boolean {
		return this.known.size >= MAX_DECLARATIONS || this.characters > MAX_CHARACTERS;
	}

	/**
	 * Records a CSS variable defined on the page's root.
	 * Its value is substituted wherever `var()` is not allowed, or the value is not safe to keep in a variable.
	 */
	defineAtRoot(text: string): void {
		const [prefix, name] = DECLARATION.exec(text) ?? [];
		if (name?.startsWith("--") && text.length <= MAX_VALUE_LENGTH) {
			this.variables.set(name, text.slice(prefix!.length).trim());
		}
	}

	read(text: string): Declaration | null {
		let declaration = this.known.get(text);
		if (declaration === undefined && !this.exhausted) {
			declaration = this.check(text);
			this.known.set(text, declaration);
		}
		return declaration ?? null;
	}

	private check(text: string): Declaration | null {
		const [prefix, written] = DECLARATION.exec(text) ?? [];
		const name = written?.startsWith("--") ? written : written?.toLowerCase() ?? text;
		const property = written === undefined ? undefined : this.propertyNamed(name);
		if (!property) {
			this.note(leftOut("the CSS property", name));
			return null;
		}
		const important = IMPORTANT.test(text);
		const declaration = this.checkValue(name, text.slice(prefix!.length).replace(IMPORTANT, "").trim(), property);
		if (!declaration) {
			this.note(leftOut("the CSS", text, "the value is not supported"));
		}
		return declaration && Object.assign(declaration, { important });
	}

	private checkValue(name: string, written: string, property: Property): Omit<Declaration, "important"> | null {
		const addresses: string[] = [];
		const slotted = written.replace(ADDRESS, (_call, doubleQuoted?: string, singleQuoted?: string, bare?: string) => {
			addresses.push((doubleQuoted ?? singleQuoted ?? bare!).trim());
			return IMAGE_SLOT;
		});
		const value = slotted.length <= MAX_VALUE_LENGTH ? this.resolveVariables(slotted, property) : slotted;
		const lower = value.toLowerCase();
		const fits = value.length <= MAX_VALUE_LENGTH && addresses.length <= MAX_ADDRESSES && lower.split("url(").length === addresses.length + 1;
		this.characters += fits ? value.length : 0;
		const traits = fits && isWellFormed(lower, property) ? property.traits(lower) : null;
		const images = traits && property.functions.test("url") ? addresses.flatMap(address => this.images.admit(address) ?? []) : [];
		if (!traits || images.length < addresses.length) {
			return null;
		}
		let slot = 0;
		return {
			...traits,
			name,
			value: value.replace(/url\(\)/g, () => `url("${images[slot++]!.address}")`).replace(/</g, "\\3c "),
			layout: LAYOUT.declaration + (traits.layout ?? 0) + (lower.split("var(").length - 1) * LAYOUT.variable,
			paint: images.reduce((sum, image) => sum + image.paint, traits.paint ?? 0)
		};
	}

	private resolveVariables(value: string, property: Property): string {
		return value.replace(VARIABLE, (call, name: string) => {
			const root = this.variables.get(name);
			const staysVariable = root === undefined || (property.functions.test("var") && !/gradient|dotted|dashed/.test(root));
			return staysVariable ? call : root;
		});
	}

	private propertyNamed(name: string): Property | undefined {
		if (!this.properties.has(name)) {
			this.properties.set(name, propertyNamed(name));
		}
		return this.properties.get(name);
	}
}
