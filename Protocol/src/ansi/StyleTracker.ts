import { ESC } from "./Sgr";
import { DEFAULT_STATE, stateAfter } from "./StyleStates";

/** Carries the style from line to line. */
export class StyleTracker {
	private current = DEFAULT_STATE;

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
			state = DEFAULT_STATE;
			start = afterZero === "m" ? clean.indexOf(ESC, start + 4) : start;
		}
		else {
			start = clean.indexOf(ESC);
		}
		while (start !== -1) {
			const end = clean.indexOf("m", start);
			const parameters = clean.slice(start + 2, end);
			state = stateAfter(state, parameters);
			start = clean.indexOf(ESC, end);
		}
		this.current = state;
		return opening;
	}
}
