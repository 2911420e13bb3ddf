import { ESC } from "./Sgr";
import { applySgr, DEFAULT_STYLE, styleToSgr, type Style } from "./Style";

interface State {
	readonly style: Style;
	readonly sgr: string;

	/** Caches the state that each SGR sequence leads to from this one, keyed by its parameters. */
	readonly next: Map<string, State>;
}

/** Truecolour has too many styles to remember them all. */
const MAX_TRANSITIONS = 4096;

/** Carries the style from line to line. A game uses few styles, so each change is parsed once and then looked up. */
export class StyleTracker {
	private readonly states = new Map<string, State>();
	private transitions = 0;
	private initial = this.intern(DEFAULT_STYLE);
	private current = this.initial;

	/** The sequence that selects the current style. */
	get sgr(): string {
		return this.current.sgr;
	}

	/** Moves past some clean text, and returns the sequence for the style at its start. */
	advance(clean: string): string {
		const opening = this.current.sgr;
		let state = this.current;
		// Nothing before the last reset matters.
		let start = clean.lastIndexOf("\x1b[0");
		const afterZero = start === -1 ? "" : clean[start + 3];
		if (afterZero === "m" || afterZero === ";") {
			state = this.initial;
			start = afterZero === "m" ? clean.indexOf(ESC, start + 4) : start;
		}
		else {
			start = clean.indexOf(ESC);
		}
		while (start !== -1) {
			const end = clean.indexOf("m", start);
			const parameters = clean.slice(start + 2, end);
			state = state.next.get(parameters) ?? this.learn(state, parameters);
			start = clean.indexOf(ESC, end);
		}
		this.current = state;
		return opening;
	}

	private learn(from: State, parameters: string): State {
		if (++this.transitions > MAX_TRANSITIONS) {
			this.transitions = 0;
			this.states.clear();
			this.initial = this.intern(DEFAULT_STYLE);
		}
		const to = this.intern(applySgr(from.style, parameters));
		from.next.set(parameters, to);
		return to;
	}

	private intern(style: Style): State {
		const sgr = styleToSgr(style);
		const state = this.states.get(sgr) ?? { style, sgr, next: new Map() };
		this.states.set(sgr, state);
		return state;
	}
}
