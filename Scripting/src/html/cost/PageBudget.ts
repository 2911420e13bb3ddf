import { BOX, type Effect, EFFECTS } from "../css/Traits";
import type { PageImages } from "../images/PageImages";
import type { Place, Places } from "./Places";
import type { EffectCosts, Style } from "./Style";
import { LARGE_TEXT, LAYOUT, PAINT } from "./Weights";

const BEYOND_ASCII = /[^\x00-\x7f]/g;

/** Characters that need no text shaping: Latin, Greek and Cyrillic letters, symbols, box drawing and East Asian letters. */
const SIMPLE = /[\x00-\u02ff\u0370-\u0482\u1e00-\u1fff\u2010-\u2027\u2030-\u205e\u20a0-\u20cf\u2100-\u2bff\u3000-\u3029\u3041-\u3096\u30a0-\u30ff\u4e00-\u9fff\uac00-\ud7a3]+/g;
const SPACES = / {2,}/g;

/** Long text is costed in pieces of this length, so that it can be cut close to where the budget runs out. */
const PIECE_LENGTH = 256;

/** Repeated spaces cost this share of a character, because a browser handles them quickly. */
const SPACE_SHARE = 0.25;

/** `::before` and `::after`. */
const GENERATED_BOXES = 2;

/** Adds up a page's estimated cost to the browser, element by element, and reports when the budget has run out. */
export class PageBudget {
	private spent = 0;

	private imagePaint = 0;

	private floats = 0;

	/** The number of floats when the innermost open formatting context began. */
	private floatsOutside = 0;

	private retries = 0;

	private readonly paint = new Map<Effect, number>();

	private readonly fonts = new Set<number>();

	private readonly families = new Set<string>();

	private readonly characters = new Set<string>();

	/** A table has a slot for every column in every row. All of a page's tables are counted as one, since CSS can make one of any boxes. */
	private readonly table = { rows: 0, columns: 0, rowSpanning: 0 };

	constructor(private readonly places: Places, private readonly images: PageImages, declarationCount: number) {
		this.spent = declarationCount * LAYOUT.parsedDeclaration;
	}

	get layout(): number {
		const { rows, columns, rowSpanning } = this.table;
		return this.spent + this.images.layout + rows * (columns + rowSpanning) * LAYOUT.tableSlot;
	}

	get exhausted(): boolean {
		return this.layout > LAYOUT.budget;
	}

	/** The total layout cost, including the extra layout that floats cause. */
	get cost(): number {
		return Math.min(LAYOUT.budget, this.layout + this.retries);
	}

	/**
	 * Adds an element's content by calling `addContent`.
	 * A box with its own formatting context is laid out once for each gap between the floats before it, and nested boxes multiply that cost.
	 */
	enclose({ style }: Place, addContent: () => void): void {
		if (!(style.box & (BOX.context | BOX.flexible | BOX.grid))) {
			addContent();
			return;
		}
		const { layout, retries, floats, floatsOutside } = this;
		this.floatsOutside = floats;
		addContent();
		this.floatsOutside = floatsOutside;
		const once = (LAYOUT.element + this.layout - layout) * LAYOUT.retryShare + this.retries - retries;
		this.retries += (floats - floatsOutside) * once;
	}

	addElement({ style, generated, fontId }: Place): void {
		this.addBox(style, fontId);
		this.table.rows += style.box & BOX.row ? 1 : 0;
		if (generated) {
			const generatedFontId = this.places.fontIdOf(fontId, generated);
			for (let count = 0; count < GENERATED_BOXES; count++) {
				this.addBox(generated, generatedFontId);
			}
			this.spent += LAYOUT.generatedBox * generated.factor;
			this.addPiece(generated.content, generated, generatedFontId);
		}
	}

	/** `column` is where the cell ends in its row. A cell that spans rows pushes later rows' cells along by its `width`. */
	addCell(column: number, width: number, spansRows: boolean): void {
		this.table.columns = Math.max(this.table.columns, column);
		this.table.rowSpanning += spansRows ? width : 0;
	}

	/** Adds an image's paint cost. Returns false, and adds nothing, if it doesn't fit the budget. */
	addImage(paint: number): boolean {
		const fits = this.imagePaint + paint <= PAINT.budget;
		this.imagePaint += fits ? paint : 0;
		return fits;
	}

	/** In place of a missing image, a browser builds a box with an icon and the alt text. */
	addMissingImage({ style }: Place): void {
		this.spent += LAYOUT.missingImage * style.factor;
	}

	/** Adds the cost of some text, and returns as much of it as fits the budget. */
	addText(text: string, { style, fontId }: Place): string {
		this.spent += LAYOUT.textRun * style.childFactor;
		for (let start = 0; start < text.length; start += PIECE_LENGTH) {
			const before = this.layout;
			this.addPiece(text.slice(start, start + PIECE_LENGTH), style, fontId);
			if (this.exhausted) {
				const share = Math.max(0, LAYOUT.budget - before) / (this.layout - before);
				return text.slice(0, start + Math.floor(share * Math.min(PIECE_LENGTH, text.length - start)));
			}
		}
		return text;
	}

	/** The effects to drop so that the page fits its budget, costliest first. */
	effectsToDrop(): Set<Effect> {
		const costOf = (effect: Effect): number => this.paint.get(effect) ?? 0;
		let total = EFFECTS.reduce((sum, effect) => sum + costOf(effect), this.imagePaint);
		const dropped = new Set<Effect>(this.retries > 0 && this.layout + this.retries > LAYOUT.budget ? ["floats"] : []);
		for (const effect of [...EFFECTS].sort((a, b) => costOf(b) - costOf(a))) {
			if (total > PAINT.budget && costOf(effect) > 0) {
				dropped.add(effect);
				total -= costOf(effect);
			}
		}
		return dropped;
	}

	private addBox(style: Style, fontId: number): void {
		this.spent += style.layout * style.factor + this.firstUse(this.fonts, fontId, LAYOUT.newFont);
		for (let index = 0; index < style.families.length; index++) {
			this.spent += this.firstUse(this.families, style.families[index]!, LAYOUT.newFamily);
		}
		this.floats += style.box & BOX.floated ? 1 : 0;
		this.addPaint(style.paint, 1);
	}

	private addPiece(text: string, style: Style, fontId: number): void {
		const squeezed = text.replace(SPACES, " ").length;
		const length = squeezed + (text.length - squeezed) * SPACE_SHARE;
		const largeness = Math.min(LARGE_TEXT.most, (style.textSize / LARGE_TEXT.size) ** 2);
		let weight = length * (LAYOUT.character + style.characterLayout + largeness);
		const unusual = text.match(BEYOND_ASCII);
		if (unusual) {
			weight += unusual.length * (LAYOUT.wideCharacter - LAYOUT.character) + text.replace(SIMPLE, "").length * LAYOUT.complexCharacter;
			unusual.forEach(character => {
				this.spent += this.firstUse(this.characters, character + fontId, LAYOUT.newCharacter);
			});
		}
		this.spent += weight * style.childFactor;
		this.addPaint(style.characterPaint, length * (1 + largeness));
	}

	private addPaint(costs: EffectCosts, times: number): void {
		for (const effect in costs) {
			this.paint.set(effect as Effect, (this.paint.get(effect as Effect) ?? 0) + costs[effect as Effect]! * times);
		}
	}

	private firstUse<Item>(seen: Set<Item>, item: Item, weight: number): number {
		return seen.size < seen.add(item).size ? weight : 0;
	}
}
