import type { Cancel } from "@mud-client/protocol/types/Cancel";
import { MEMORY_COSTS, STEP_COSTS } from "./Costs";
import type { Runtime } from "./Runtime";
import type { Quota, Script } from "./Script";

/** An active handler, timer or widget. It releases everything when cancelled, so a handle that the plugin keeps afterwards retains no memory. */
export class Registration {
	readonly script: Script;

	private cleanUps: Cancel[] | null = [];

	constructor(runtime: Runtime, quota: Quota, bytes = 0) {
		const { script, sandbox } = runtime;
		this.script = script;
		sandbox.spend(STEP_COSTS.registration);
		const release = sandbox.reserve(MEMORY_COSTS.registration + bytes);
		script.use(quota, 1);
		const cancel = (): void => this.cancel();
		script.own(cancel);
		this.onCancel(() => {
			release();
			script.giveBack(quota);
			script.disown(cancel);
		});
		if (script.ended) {
			this.cancel();
		}
	}

	get active(): boolean {
		return this.cleanUps !== null;
	}

	onCancel(cleanUp: Cancel): void {
		if (this.cleanUps) {
			this.cleanUps.push(cleanUp);
		}
		else {
			cleanUp();
		}
	}

	cancel(): void {
		const { cleanUps } = this;
		this.cleanUps = null;
		cleanUps?.forEach(cleanUp => cleanUp());
	}
}
