import type { Sandbox } from "../sandbox/Sandbox";
import type { SustainedWork } from "./SustainedWork";

/** This is enough to try a thousand ordinary patterns on a line, and takes about one time slice on a phone. */
const STEPS_PER_EVENT = 50_000;

/** A small budget for work done outside a script's queue, which is trying its patterns on a line. */
export class BriefWork {
	private event: object | null = null;

	private steps = 0;

	constructor(private readonly sustainedWork: SustainedWork) {}

	/** Runs the work within what is left of this event's budget. Returns undefined if it didn't fit, and so must be queued as a job. */
	attempt<Result>(sandbox: Sandbox, event: object, work: () => Result): Result | undefined {
		if (event !== this.event) {
			this.event = event;
			this.steps = 0;
		}
		const budget = Math.min(STEPS_PER_EVENT - this.steps, this.sustainedWork.allowance());
		if (budget <= 0) {
			return undefined;
		}
		const { result, steps } = sandbox.briefly(budget, work);
		this.steps += steps;
		this.sustainedWork.add(steps);
		return result;
	}
}
