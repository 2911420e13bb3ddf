import { toMilliseconds } from "@mud-client/protocol/utils/Time";
import { aBoolean } from "../arguments/Checks";
import { HandlerRegistration } from "../plugin/HandlerRegistration";
import type { Job } from "../plugin/JobQueue";
import type { Call } from "./Call";
import { aDelay, handleFor, handlerAt } from "./Handle";

export const TIMER_OPTIONS = { repeating: aBoolean };

/** A timer's function gets no arguments, but `wait` returns true, so that a tick can be told from a timeout. */
const TICKED = [true];

export const timer: Call = (args, runtime) => {
	const interval = args.required(1, aDelay);
	const handler = handlerAt(args, 2);
	const { repeating = false } = args.options(3, TIMER_OPTIONS);

	const registration = new HandlerRegistration(runtime, "timers", handler);
	let isQueued = false;
	let ticks = 0;
	const job: Job = {
		script: registration.script,
		work() {
			isQueued = false;
			if (!handler && registration.active) {
				registration.afterEnd = TICKED;
			}
			registration.fire([], !repeating, TICKED);
		},

		// The total time up to this tick, so that a replay of the failure waits long enough to reach it.
		describe: () => ({ kind: "timer", seconds: Math.round(toMilliseconds(interval) * ticks) / 1000 })
	};
	registration.onCancel(job.script.host.startTimer(interval, repeating, () => {
		ticks++;

		// A busy plugin's ticks don't pile up.
		if (!isQueued) {
			isQueued = true;
			runtime.handle({}, job);
		}
	}));
	return [handleFor(registration, runtime)];
};
