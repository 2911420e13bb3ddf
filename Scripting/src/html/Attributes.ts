import { actionOf } from "./Actions";
import { leftOut, type Note } from "./Notes";
import type { HtmlElement } from "./Tree";

/** The longest attribute value. Selectors compare values and the browser lays some out, so long ones are costly. */
const MAX_LENGTH = 256;
const ANY_LENGTH = new Set(["style", "src", "href", "title", "aria-label"]);

const SPANS = new Set(["span", "colspan", "rowspan"]);
const SMALL_SPAN = /^[1-9]\d?$/;

function isAllowed(name: string, value: string): boolean {
	if (name === "href") {
		return actionOf(value) !== null;
	}
	return SPANS.has(name) ? SMALL_SPAN.test(value) : value.length <= MAX_LENGTH || ANY_LENGTH.has(name);
}

/** The element's attributes that are among those allowed. `style` and `src` still need checks of their own. */
export function keptAttributes({ tag, attributes }: HtmlElement, allowed: readonly string[], note: Note): Record<string, string> {
	// A progress bar with no value is animated, so it gets a default.
	const kept: Record<string, string> = tag === "progress" ? { value: "0" } : {};
	for (const name in attributes) {
		const value = attributes[name]!.trim();
		if (allowed.includes(name) && isAllowed(name, value)) {
			kept[name] = value;
		}
		else {
			note(leftOut("the attribute", name, name === "href" ? "a link must start with action:" : undefined));
		}
	}
	return kept;
}
