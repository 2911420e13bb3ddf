import type { Rule } from "../css/PageStyles";
import { keysOf, type Matchable, SelectorIndex } from "../css/Selectors";
import type { Declaration } from "../css/Traits";
import type { PageElement } from "../PageBuilder";

const MAX_TESTS = 30_000;

/** The properties that affect which text is shown, and in what order. */
const READ = /^(?:display|visibility|opacity|float|flex-(?:direction|flow)|grid-template-columns|list-style(?:-type)?|white-space)$/;

export interface Styled extends Matchable {
	readonly values: Readonly<Record<string, string | undefined>>;
}

/** Finds the winning value of each property, using only the rules that apply in every state and on every screen. */
export class Cascade {
	private readonly index: SelectorIndex<Rule["selectors"][number] & { readonly order: number; readonly declarations: Declaration[] }>;

	constructor(rules: readonly Rule[]) {
		this.index = new SelectorIndex(rules.flatMap((rule, order) => {
			const declarations = rule.media === null ? rule.declarations.filter(({ name }) => READ.test(name)) : [];
			const sure = rule.selectors.filter(({ selector }) => declarations.length > 0 && selector.certain && !selector.pseudoElement);
			return sure.map(selector => ({ ...selector, order, declarations }));
		}), MAX_TESTS);
	}

	styleOf({ tag, attributes, declarations }: Omit<PageElement, "children">, parent: Styled | null): Styled {
		const keys = keysOf(tag, attributes);
		const rules = this.index.matching({ keys, parent }).sort((a, b) => a.selector.specificity - b.selector.specificity || a.order - b.order);
		const all = rules.flatMap(rule => rule.declarations).concat(declarations);
		const values: Record<string, string | undefined> = { display: attributes.hidden === undefined ? undefined : "none", visibility: parent?.values.visibility };
		for (const { name, value } of all.concat(all.filter(({ important }) => important))) {
			values[name] = value.toLowerCase();
		}
		return { keys, parent, values };
	}
}
