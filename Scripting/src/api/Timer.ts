import { seconds } from "@mud-client/protocol/utils/Time";
import { aBoolean, aFunction, aNumber } from "../arguments/Checks";
import { HandlerRegistration } from "../plugin/HandlerRegistration";
import type { Job } from "../plugin/Runtime";
import type { Call } from "./Call";

const MIN_INTERVAL = 0.1;

export const TIMER_OPTIONS = { repeating: aBoolean };

export const timer: Call = (args, runtime) => {
	const delay = args.required(1, aNumber);
	if (Number.isNaN(delay)) {
		throw args.error(1, "number expected, got NaN");
	}
	const handler = args.required(2, aFunction);
	const { repeating = false } = args.options(3, TIMER_OPTIONS);
	const interval = seconds(Math.max(MIN_INTERVAL, delay));

	const registration = new HandlerRegistration(runtime, "timers", handler);
	const job: Job = {
		script: registration.script,
		work: () => void registration.call([], !repeating),
		describe: () => ({ kind: "timer", seconds: interval })
	};
	registration.onCancel(job.script.host.startTimer(interval, repeating, () => runtime.handle({}, job)));
	return [registration.handle()];
};
