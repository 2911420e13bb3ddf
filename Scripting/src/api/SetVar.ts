import { aJsonValue, aName, aScope, quote } from "../arguments/Checks";
import { STEP_COSTS } from "../plugin/Costs";
import { LimitError } from "../sandbox/Errors";
import { LIMITS } from "../sandbox/Limits";
import type { Call } from "./Call";
import { CLIENT_PREFIX } from "./ClientValues";

export const setVar: Call = (args, { script, sandbox }) => {
	const name = args.required(1, aName);
	if (name.startsWith(CLIENT_PREFIX)) {
		throw args.error(1, `${quote(name)} is read-only, like every name that starts with ${CLIENT_PREFIX}`);
	}
	const scope = args.optional(3, aScope) ?? "profile";
	const value = args.optional(2, aJsonValue);
	sandbox.spend(STEP_COSTS.variable);
	if (!script.host.setVariable(name, value, scope)) {
		throw new LimitError(`variable limit passed: more than ${LIMITS.savedVariableBytes / 2 ** 20} MiB of ${scope === "session" ? "session" : "saved"} variables`);
	}
};
