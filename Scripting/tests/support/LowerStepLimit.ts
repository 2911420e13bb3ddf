import { onTestFinished } from "vitest";
import { LIMITS } from "../../src/sandbox/Limits";
import { TEST_STEPS } from "./RunLua";

/** For one test, so that a runaway ends soon. */
export function lowerStepLimit() {
	const { eventSteps } = LIMITS;
	Object.assign(LIMITS, { eventSteps: TEST_STEPS });
	onTestFinished(() => void Object.assign(LIMITS, { eventSteps }));
}
