import { MEMORY_COSTS, STEP_COSTS } from "../plugin/Costs";
import type { Runtime } from "../plugin/Runtime";
import type { Work } from "../sandbox/vm/Resumable";
import type { Captures } from "./LineValue";

/** A line handler's pattern. The steps spent on matching are charged to the plugin. */
export interface LineMatcher {
	readonly literals: readonly string[];
	readonly bytes: number;
	match(text: string): Captures | null;

	/** As `match`, for a pattern that can be paused. */
	matching?(text: string): Work<Captures | null>;
}

const NO_CAPTURES: Captures = [];

export const EVERY_LINE: LineMatcher = { literals: [], bytes: 0, match: () => NO_CAPTURES };

function compileRegex(source: string, { script, sandbox }: Runtime): LineMatcher | string {
	sandbox.spend(STEP_COSTS.regex + source.length * STEP_COSTS.regexCharacter);
	const regex = script.host.compileRegex(source);
	if (typeof regex === "string") {
		return regex;
	}
	return {
		literals: regex.literals,
		bytes: source.length * MEMORY_COSTS.regexCharacter,
		match(text: string) {
			sandbox.spend(regex.steps(text.length));
			const found = regex.match(text);
			return found && (found.captures.length > 0 ? found.captures : [text.slice(found.start, found.end)]);
		}
	};
}

/** Compiles a handler's `pattern` or `regex` option. Returns the reason as a string if it is invalid. */
export function compileMatcher({ pattern, regex }: { pattern?: string; regex?: string }, runtime: Runtime): LineMatcher | string {
	if (pattern !== undefined) {
		return regex === undefined ? runtime.sandbox.pattern(pattern) : "give 'pattern' or 'regex', not both";
	}
	return regex === undefined ? EVERY_LINE : compileRegex(regex, runtime);
}
