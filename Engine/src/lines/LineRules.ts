import type { Delay } from "@mud-client/scripting/types/ScriptScheduler";
import type { LineInFlight } from "./LineInFlight";

export type Progress = "done" | "pending";

/** The triggers and plugins that a server line or a typed command goes through. */
export interface LineRules {
	/**
	 * Returns "done" if the line is ready, and then never calls `resume`.
	 * Returns "pending" if the line is waiting for a plugin. `resume` is then called once, after `apply` has returned and outside any handler.
	 */
	apply(line: LineInFlight, resume: () => void): Progress;
}

/** Applies the remaining rules when the delay is over. If they have to wait again, `applyRest` is responsible for calling `resume`. */
export function continueAfter(delay: Delay, applyRest: () => Progress, resume: () => void): void {
	delay.whenOver(() => {
		if (applyRest() === "done") {
			resume();
		}
	});
}
