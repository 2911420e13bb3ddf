import { seconds, type Seconds } from "@mud-client/protocol/utils/Time";
import { Arguments } from "../arguments/Arguments";
import { aFunction, type Check, Complaint, expected } from "../arguments/Checks";
import type { HandlerRegistration } from "../plugin/HandlerRegistration";
import type { Runtime } from "../plugin/Runtime";
import { ScriptError } from "../sandbox/Errors";
import { type HostFunction, type LuaFunction, type LuaInput, LuaTable } from "../sandbox/values/Values";

const SHORTEST_DELAY = 0.1;

export const aDelay: Check<Seconds> = value => {
	if (typeof value !== "number") {
		return expected("number", value);
	}
	return Number.isNaN(value) ? new Complaint("number expected, got NaN") : seconds(Math.max(SHORTEST_DELAY, value));
};

/** Reads an optional handler argument. An explicit nil is an error, because it usually comes from a misspelt function name. */
export function handlerAt(args: Arguments, position: number): LuaFunction | undefined {
	return position > args.values.length ? undefined : args.required(position, aFunction);
}

function waitMethod(registration: HandlerRegistration, { sandbox }: Runtime): HostFunction {
	return ([self, ...values]) => {
		if (!(self instanceof LuaTable)) {
			throw new ScriptError("calling 'wait' on bad self (write handle:wait(...), with a colon)");
		}
		const timeout = new Arguments("wait", values, sandbox).optional(1, aDelay);
		if (!sandbox.canWait) {
			throw new ScriptError("attempt to wait inside a call that can't be paused");
		}
		return registration.active ? registration.wait(timeout) : registration.afterEnd;
	};
}

/** What `onLine`, `onGMCP` and `timer` return. */
export function handleFor(registration: HandlerRegistration, runtime: Runtime): LuaInput {
	return { cancel: () => registration.cancel(), wait: waitMethod(registration, runtime) };
}
