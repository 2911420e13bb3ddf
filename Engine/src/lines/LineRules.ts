import type { Delay } from "@mud-client/scripting/types/ScriptScheduler";
import type { LineInFlight } from "./LineInFlight";

export type Progress = "done" | "pending";

/** The triggers and plugins that a server line or a typed command goes through. */
export interface LineRules {
	/**
	 * "done" means that the line is ready, and `resume` is never called.
	 * "pending" means that it waits for a plugin. `resume` is then called once, after `apply` has returned and outside any handler.
	 */
	apply(line: LineInFlight, resume: () => void): Progress;
}

/** Applies the remaining rules when a delay is over. They call `resume` themselves if they have to wait again. */
export function continueAfter(delay: Delay, applyRest: () => Progress, resume: () => void): void {
	delay.whenOver(() => {
		if (applyRest() === "done") {
			resume();
		}
	});
}
