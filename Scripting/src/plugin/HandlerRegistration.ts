import type { LuaFunction } from "../sandbox/values/LuaFunction";
import type { LuaInput, LuaValue } from "../sandbox/values/Values";
import { Registration } from "./Registration";
import type { Runtime } from "./Runtime";
import type { Quota } from "./Script";

/** A function that `onLine`, `onGMCP` or `timer` was given. All that it reaches counts as the plugin's memory until it is cancelled. */
export class HandlerRegistration extends Registration {
	private inLastCall = false;

	constructor(runtime: Runtime, quota: Quota, private readonly handler: LuaFunction, bytes = 0) {
		super(runtime, quota, bytes);
		handler.hold();
		this.onCancel(() => {
			if (!this.inLastCall) {
				handler.release();
			}
		});
	}

	/** Does nothing once cancelled. A last call frees the handler's place first, so that it can register its successor. */
	call(args: readonly LuaInput[], isLast: boolean): LuaValue {
		if (!this.active) {
			return undefined;
		}
		if (!isLast) {
			return this.handler.call(args);
		}
		this.inLastCall = true;
		this.cancel();
		try {
			return this.handler.call(args);
		}
		finally {
			this.handler.release();
		}
	}

	/** What the plugin gets back. */
	handle(): LuaInput {
		return { cancel: () => this.cancel() };
	}
}
