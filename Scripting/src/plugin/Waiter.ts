import type { Seconds } from "@mud-client/protocol/utils/Time";
import { type LuaInput, Wait } from "../sandbox/values/Values";
import type { FailureEvent } from "../types/PluginFailure";
import { STEP_COSTS } from "./Costs";
import type { Job } from "./JobQueue";
import { Registration } from "./Registration";
import type { Runtime } from "./Runtime";

/** A pending call of `handle:wait`. It is ended by whichever comes first in the queue: its handle firing, its timeout or a disconnection. */
export class Waiter extends Registration {
	readonly wait = new Wait();

	/** The event that the waiting code was handling. */
	readonly describeStart: () => FailureEvent;

	constructor(private readonly runtime: Runtime, timeout: Seconds | undefined) {
		super(runtime, "waits");
		const { host } = this.script;
		this.describeStart = runtime.job.describe;
		runtime.sandbox.spend(STEP_COSTS.subscription);
		this.onCancel(() => runtime.sandbox.forget(this.wait));
		this.onCancel(host.watchMessages("$disconnect", message => {
			return runtime.handleMessage(message, this.ending([undefined, "disconnected"], () => ({ kind: "message", name: message.name, body: null })));
		}));
		if (timeout !== undefined) {
			this.onCancel(host.startTimer(timeout, false, () => runtime.handle({}, this.ending([undefined, "timeout"], () => ({ kind: "timer", seconds: timeout })))));
		}
	}

	/** Builds the job that makes `wait` return these results. */
	ending(results: readonly LuaInput[], describe: () => FailureEvent): Job {
		return {
			script: this.script,
			work: () => {
				if (this.active) {
					this.runtime.sandbox.wake(this.wait, results);
					this.cancel();
				}
			},
			describe
		};
	}
}
