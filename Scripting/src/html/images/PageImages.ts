import { Buffer } from "buffer";
import { LAYOUT, PAINT } from "../cost/Weights";
import { leftOut, type Note } from "../Notes";
import { readRasterHeader } from "./RasterHeader";
import { sanitiseSvg } from "./Svg";

const DATA_ADDRESS = /^data:(image\/[\w.+-]{1,40})([^,]{0,80}),/i;
const BASE64_TEXT = /^[A-Za-z0-9+/]*$/;
const SPACE_AND_PADDING = /[\s=]+/g;
const PERCENT_ENCODED = /(?:%[0-9a-f]{2})+/gi;

/** `encodeURIComponent` leaves these, which could end a CSS `url()`. */
const UNSAFE_IN_CSS = /['()]/g;

/** `encodeURIComponent` throws on a lone surrogate. */
const LONE_SURROGATE = /[\ud800-\udfff]/gu;

const MAX_IMAGES = 200;
const MAX_PIXELS = 2048 * 1024;
const PROGRESSIVE_PASSES = 4;
const MAX_SVG_CHARACTERS = 32 * 1024;
const MAX_SVG_ELEMENTS = 400;
const MAX_SVG_DETAIL = 2000;

interface PageImage {
	/** The image's `data:` URL, with no quote, bracket, backslash or white space in it. */
	readonly address: string;

	/** What each use of it costs to paint. */
	readonly paint: number;
}

function decodeSvg(data: string, base64: boolean): string {
	return base64 ? Buffer.from(data, "base64").toString() : data.replace(PERCENT_ENCODED, run => Buffer.from(run.replace(/%/g, ""), "hex").toString());
}

/** Accepts a page's images until their total decoding cost is too high. An image that is used many times is counted once. */
export class PageImages {
	/** The cost of loading the images accepted so far. */
	layout = 0;

	private readonly known = new Map<string, PageImage | null>();

	private pixels = 0;

	private svgCharacters = 0;

	private svgElements = 0;

	constructor(private readonly note: Note) {}

	admit(address: string): PageImage | null {
		if (!this.known.has(address)) {
			const image = this.read(address);
			this.known.set(address, image);
			this.layout += image ? LAYOUT.image : 0;
		}
		return this.known.get(address) ?? null;
	}

	private read(address: string): PageImage | null {
		const [prefix, type = "", parameters = ""] = DATA_ADDRESS.exec(address) ?? [];
		if (prefix === undefined) {
			return this.refuse(address, "only images in data: addresses are shown");
		}
		if (this.known.size >= MAX_IMAGES) {
			return this.refuse(type, `a page may have ${MAX_IMAGES} different images`);
		}
		const data = address.slice(prefix.length);
		const base64 = /;\s*base64\s*$/i.test(parameters);
		return type.toLowerCase() === "image/svg+xml" ? this.readSvg(data, base64) : this.readRaster(type, base64 ? data.replace(SPACE_AND_PADDING, "") : "");
	}

	private readRaster(type: string, data: string): PageImage | null {
		const header = BASE64_TEXT.test(data) ? readRasterHeader(data) : null;
		if (!header) {
			return this.refuse(type, "it is not a PNG, JPEG, GIF or WebP picture in base64");
		}
		if (header.animated) {
			return this.refuse(type, "it is animated");
		}
		const pixels = header.width * header.height * (header.progressive ? PROGRESSIVE_PASSES : 1);
		if (this.pixels + pixels > MAX_PIXELS) {
			return this.refuse(`${header.width} x ${header.height}`, `a page's pictures may have ${MAX_PIXELS} pixels in all`);
		}
		this.pixels += pixels;
		return { address: `data:${type};base64,${data.padEnd(Math.ceil(data.length / 4) * 4, "=")}`, paint: PAINT.image };
	}

	private readSvg(data: string, base64: boolean): PageImage | null {
		const fits = this.svgCharacters + data.length <= MAX_SVG_CHARACTERS && this.svgElements < MAX_SVG_ELEMENTS && this.layout < LAYOUT.allImages;
		if (!fits) {
			return this.refuse("SVG", "the page has too much SVG");
		}
		this.svgCharacters += data.length;
		const svg = sanitiseSvg(decodeSvg(data, base64), this.note);
		if (!svg || svg.detail > MAX_SVG_DETAIL || this.svgElements + svg.elements > MAX_SVG_ELEMENTS) {
			return this.refuse("SVG", svg ? "it has too much detail" : "it can't be read");
		}
		this.svgElements += svg.elements;
		this.layout += LAYOUT.svgDocument + svg.elements * LAYOUT.svgElement;
		const encoded = encodeURIComponent(svg.markup.replace(LONE_SURROGATE, "")).replace(UNSAFE_IN_CSS, character => `%${character.charCodeAt(0).toString(16)}`);
		return { address: `data:image/svg+xml,${encoded}`, paint: svg.elements * PAINT.svgElement + svg.detail * PAINT.svgDetail };
	}

	private refuse(name: string, reason: string): null {
		this.note(leftOut("the image", name, reason));
		return null;
	}
}
