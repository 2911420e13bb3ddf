import { BLOCK_TAGS } from "../AllowList";
import { BOX, type Declaration, type Effect, type Traits } from "../css/Traits";
import { LAYOUT, NESTING, PAINT, TAG_WEIGHTS } from "./Weights";

const BODY_TEXT_SIZE = 16;

/** An inline element paints once for each line, and a line may be as short as this many characters. */
const SHORT_LINE = 2;

const tagTraits = (tags: string, traits: Traits): [string, Traits][] => tags.split(" ").map(tag => [tag, traits]);

/** The traits that a browser's default style sheet gives to each tag. */
const TAG_TRAITS: ReadonlyMap<string, Traits> = new Map([
	...tagTraits("table fieldset", { box: BOX.flexible }),
	...tagTraits("button", { box: BOX.context }),
	...tagTraits("tr", { box: BOX.row }),
	...tagTraits("td th col", { box: BOX.cell }),
	...tagTraits("big h1 h2 h3", { families: [], textFactor: 1.3 }),
	...tagTraits("b strong i em cite var dfn small sub sup code kbd samp tt pre h4 h5 h6 rt", { families: [] })
]);

const NOT_INLINE_TAGS = new Set([...BLOCK_TAGS, ..."html body thead tbody tfoot tr td th colgroup col button img meter progress".split(" ")]);

export type EffectCosts = Readonly<Partial<Record<Effect, number>>>;

/** An upper bound on the cost of an element and its text, whichever of the declarations that may apply to it win. */
export interface Style {
	readonly layout: number;
	readonly paint: EffectCosts;
	readonly box: number;

	/** How many times the element, and its children, may be laid out. */
	readonly factor: number;
	readonly childFactor: number;
	readonly insideGrid: boolean;
	readonly insideRelative: boolean;

	/** How many grids, flex boxes, tables and scrollers it is in, itself included. */
	readonly nesting: number;

	/** What each character inside it costs beyond its own weight. */
	readonly characterLayout: number;
	readonly characterPaint: EffectCosts;
	readonly textSize: number;

	/** The element's own font declarations, or "" if it inherits its parent's font. */
	readonly font: string;
	readonly families: readonly string[];
	readonly content: string;
}

export const ROOT_STYLE: Style = {
	layout: 0,
	paint: {},
	box: 0,
	factor: 1,
	childFactor: 1,
	insideGrid: false,
	insideRelative: false,
	nesting: 0,
	characterLayout: 0,
	characterPaint: {},
	textSize: BODY_TEXT_SIZE,
	font: "",
	families: [],
	content: ""
};

/** The traits of many declarations, added up. */
export class TraitSum {
	layout = 0;

	box = 0;

	textPoints = 0;

	textFactor = 1;

	font = "";

	content = "";

	readonly families: string[] = [];

	readonly paint: Partial<Record<Effect, number>> = {};

	/** A rule that is not `certain` may not apply, so the element is still costed as inline even if the rule makes it a block. */
	add(traits: Traits & Partial<Declaration>, certain: boolean): void {
		this.layout += traits.layout ?? 0;
		this.box |= (traits.box ?? 0) & (certain ? ~0 : ~BOX.notInline);
		this.textPoints = Math.max(this.textPoints, traits.textPoints ?? 0);
		this.textFactor *= traits.textFactor ?? 1;
		this.content += traits.content ?? "";
		if (traits.effect) {
			this.paint[traits.effect] = (this.paint[traits.effect] ?? 0) + (traits.paint ?? 0);
		}
		if (traits.families) {
			this.font += `${traits.value};`;
			this.families.push(...traits.families);
		}
	}
}

function nestingFactor(box: number, parent: Style): number {
	if (box & BOX.grid) {
		return parent.insideGrid ? NESTING.innerGrid : NESTING.firstGrid;
	}
	if (box & BOX.flexible && parent.nesting > 0) {
		return box & BOX.relative || parent.insideRelative ? NESTING.innerRelative : NESTING.innerFlexible;
	}
	return 1;
}

function paintOfCharacters(paint: EffectCosts, inline: boolean, inherited: EffectCosts): EffectCosts {
	const costs = { ...inherited };
	for (const [effect, cost] of Object.entries(paint) as [Effect, number][]) {
		if (effect === "text shadows") {
			costs[effect] = Math.max(costs[effect] ?? 0, cost);
		}
		else if (inline && effect !== "opacity") {
			costs[effect] = (costs[effect] ?? 0) + cost / SHORT_LINE;
		}
	}
	return costs;
}

export function styleOf(tag: string, sum: TraitSum, parent: Style): Style {
	sum.add({ ...TAG_TRAITS.get(tag), value: tag }, true);
	const { box, paint, font, families, content } = sum;
	const inline = (box & BOX.inline) !== 0 || !(NOT_INLINE_TAGS.has(tag) || box & BOX.notInline);

	// A browser computes every dash of a rounded outline, even those out of view, so the cost has no bound.
	if (paint["dashed lines"] && box & BOX.rounded) {
		paint["dashed lines"] = PAINT.budget + 1;
	}
	return {
		layout: LAYOUT.element + (TAG_WEIGHTS.get(tag) ?? 0) + sum.layout,
		paint,
		box,
		factor: parent.childFactor,
		childFactor: parent.childFactor * nestingFactor(box, parent),
		insideGrid: parent.insideGrid || (box & BOX.grid) !== 0,
		insideRelative: parent.insideRelative || (parent.nesting > 0 && (box & BOX.relative) !== 0),
		nesting: parent.nesting + (box & (BOX.flexible | BOX.grid) ? 1 : 0),
		characterLayout: parent.characterLayout + (inline ? (box & BOX.padded ? LAYOUT.paddedInlineAncestor : LAYOUT.inlineAncestor) : 0),
		characterPaint: paintOfCharacters(paint, inline, parent.characterPaint),
		textSize: Math.max(parent.textSize, sum.textPoints) * sum.textFactor,
		font,
		families,
		content
	};
}
