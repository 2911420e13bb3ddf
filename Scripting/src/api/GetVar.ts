import { aScope, aString } from "../arguments/Checks";
import { STEP_COSTS } from "../plugin/Costs";
import type { Call } from "./Call";
import { CLIENT_PREFIX, CLIENT_VARIABLES } from "./ClientValues";

export const getVar: Call = (args, { script, sandbox }) => {
	const name = args.required(1, aString);
	const scope = args.optional(2, aScope) ?? "profile";
	sandbox.spend(STEP_COSTS.variable);
	return [name.startsWith(CLIENT_PREFIX) ? CLIENT_VARIABLES.get(name)?.(script.host) : script.host.getVariable(name, scope)];
};
