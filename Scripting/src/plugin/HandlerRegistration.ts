import type { Seconds } from "@mud-client/protocol/utils/Time";
import type { LuaFunction, LuaInput, Wait } from "../sandbox/values/Values";
import { Registration } from "./Registration";
import type { Runtime } from "./Runtime";
import type { Quota } from "./Script";
import { Waiter } from "./Waiter";

const CANCELLED = [undefined, "cancelled"];

/**
 * A handler registered by `onLine`, `onGMCP` or `timer`. It can have a function, calls waiting on its handle, or both.
 * Everything that the function can reach counts as the plugin's memory.
 */
export class HandlerRegistration extends Registration {
	/** What `wait` returns once this has ended. */
	afterEnd: readonly LuaInput[] = CANCELLED;

	private readonly parameterCount: number;

	private waiters: Set<Waiter> | null = null;

	constructor(private readonly runtime: Runtime, quota: Quota, private readonly handler: LuaFunction | undefined, bytes = 0) {
		super(runtime, quota, bytes);
		this.parameterCount = handler?.parameterCount ?? 0;
		handler?.hold();
		this.onCancel(() => {
			handler?.release();
			this.takeWaiters().forEach(waiter => runtime.afterwards(waiter.ending(CANCELLED, waiter.describeStart)));
		});
	}

	/** Whether the handler or a waiting call would receive this many arguments. If not, a costly argument needn't be built. */
	wants(count: number): boolean {
		return this.parameterCount >= count || this.waiters !== null;
	}

	/**
	 * Starts the handler's function, and then wakes the calls waiting on it. It does nothing once cancelled.
	 * @param isLast Cancels the registration before the function runs, so that the function can register a successor within the quota.
	 */
	fire(args: readonly LuaInput[], isLast: boolean, forWaiters = args): void {
		if (!this.active) {
			return;
		}
		const { runtime, handler } = this;
		const isAwaited = this.waiters !== null;
		if (isAwaited) {
			const { describe } = runtime.job;
			this.takeWaiters().forEach(waiter => runtime.afterwards(waiter.ending(forWaiters, describe)));
		}
		handler?.start(args);
		if (isLast || (isAwaited && !handler)) {
			this.cancel();
		}
	}

	/** Starts a wait on this handle. A handle with no function is cancelled when its last wait ends, for whatever reason. */
	wait(timeout: Seconds | undefined): Wait {
		const waiter = new Waiter(this.runtime, timeout);
		const waiters = this.waiters ??= new Set();
		waiters.add(waiter);
		waiter.onCancel(() => {
			if (waiters.delete(waiter) && waiters.size === 0 && !this.handler) {
				this.cancel();
			}
		});
		return waiter.wait;
	}

	private takeWaiters(): Waiter[] {
		const waiters = Array.from(this.waiters ?? []);
		this.waiters?.clear();
		this.waiters = null;
		return waiters;
	}
}
