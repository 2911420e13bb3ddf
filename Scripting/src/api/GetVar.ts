import { aScope, aString } from "../arguments/Checks";
import { STEP_COSTS, stepsToCopyTables } from "../plugin/Costs";
import type { Call } from "./Call";
import { CLIENT_PREFIX, CLIENT_VARIABLES } from "./ClientValues";

export const getVar: Call = (args, runtime) => {
	const { script, sandbox } = runtime;
	const name = args.required(1, aString);
	const scope = args.optional(2, aScope) ?? "profile";
	const fromClient = name.startsWith(CLIENT_PREFIX);
	const value = fromClient ? CLIENT_VARIABLES.get(name)?.(script.host, runtime) : script.host.getVariable(name, scope);
	sandbox.spend((fromClient ? STEP_COSTS.clientValue : STEP_COSTS.variable) + stepsToCopyTables(value));
	return [value];
};
