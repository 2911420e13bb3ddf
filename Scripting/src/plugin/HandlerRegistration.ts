import type { Seconds } from "@mud-client/protocol/utils/Time";
import type { LuaFunction, LuaInput, Wait } from "../sandbox/values/Values";
import { Registration } from "./Registration";
import type { Runtime } from "./Runtime";
import type { Quota } from "./Script";
import { Waiter } from "./Waiter";

const CANCELLED = [undefined, "cancelled"];

/** What `onLine`, `onGMCP` or `timer` registered: a function, whatever waits for it, or both. All that the function reaches counts as the plugin's memory. */
export class HandlerRegistration extends Registration {
	/** What `wait` returns once this has ended. */
	afterEnd: readonly LuaInput[] = CANCELLED;

	private waiters: Set<Waiter> | null = null;

	constructor(private readonly runtime: Runtime, quota: Quota, private readonly handler: LuaFunction | undefined, bytes = 0) {
		super(runtime, quota, bytes);
		handler?.hold();
		this.onCancel(() => {
			handler?.release();
			this.takeWaiters().forEach(waiter => runtime.afterwards(waiter.ending(CANCELLED, waiter.describeStart)));
		});
	}

	/**
	 * Starts the function, and then wakes whatever waits. It does nothing once cancelled.
	 * The last time, the handler's place is free before the function runs, so that it can register its successor.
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

	/** A handle with no function ends with the last wait for it, however that ends. */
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
