import { applySgr, DEFAULT_STYLE, styleToSgr, type Style } from "./Style";

// A game uses few styles, so each change of style is parsed once and then looked up.

export interface StyleState {
	readonly style: Style;

	/** The sequence that selects the style. */
	readonly sgr: string;

	/** The state that each sequence seen so far leads to, by the sequence's parameters. */
	readonly next: Map<string, StyleState>;
}

/** The cache is emptied at this size, because truecolour has too many styles to remember them all. */
const MAX_TRANSITIONS = 4096;

export const DEFAULT_STATE: StyleState = { style: DEFAULT_STYLE, sgr: "", next: new Map() };

const states = new Map([["", DEFAULT_STATE]]);
let transitions = 0;

function learn(from: StyleState, parameters: string): StyleState {
	if (++transitions > MAX_TRANSITIONS) {
		transitions = 0;
		states.forEach(state => state.next.clear());
		states.clear();
		states.set("", DEFAULT_STATE);
	}
	const style = applySgr(from.style, parameters);
	const sgr = styleToSgr(style);
	const to = states.get(sgr) ?? { style, sgr, next: new Map() };
	states.set(sgr, to);

	// The key is copied, because on V8 a slice keeps its whole packet alive.
	from.next.set(` ${parameters}`.slice(1), to);
	return to;
}

/** The state after one SGR sequence's parameters. */
export function stateAfter(from: StyleState, parameters: string): StyleState {
	return from.next.get(parameters) ?? learn(from, parameters);
}
