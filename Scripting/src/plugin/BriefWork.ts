import type { Sandbox } from "../sandbox/Sandbox";
import type { SustainedWork } from "./SustainedWork";

/** Enough to try a thousand ordinary patterns on a line, and about a slice of time on a phone. */
const STEPS_PER_EVENT = 50_000;

/** The little work that is done for a script outside its queue: trying its patterns on a line. */
export class BriefWork {
	private event: object | null = null;

	private steps = 0;

	constructor(private readonly sustainedWork: SustainedWork) {}

	/** Undefined when the work didn't fit in what is left for this event, and so needs a job. */
	attempt<Result>(sandbox: Sandbox, event: object, work: () => Result): Result | undefined {
		if (event !== this.event) {
			this.event = event;
			this.steps = 0;
		}
		const budget = Math.min(STEPS_PER_EVENT - this.steps, this.sustainedWork.remaining());
		if (budget <= 0) {
			return undefined;
		}
		const { result, steps } = sandbox.briefly(budget, work);
		this.steps += steps;
		this.sustainedWork.add(steps);
		return result;
	}
}
