import { aScope, aString } from "../arguments/Checks";
import { STEP_COSTS, stepsToCopyTables } from "../plugin/Costs";
import type { LuaInput } from "../sandbox/values/Values";
import type { Work } from "../sandbox/vm/Resumable";
import type { Call } from "./Call";
import { CLIENT_PREFIX, CLIENT_VARIABLES } from "./ClientValues";

function* returning(work: Work<LuaInput>): Work<LuaInput[]> {
	return [yield* work];
}

export const getVar: Call = (args, runtime) => {
	const { script, sandbox } = runtime;
	const name = args.required(1, aString);
	const scope = args.optional(2, aScope) ?? "profile";
	if (name.startsWith(CLIENT_PREFIX)) {
		const value = CLIENT_VARIABLES.get(name)?.(script.host, runtime);
		sandbox.spend(STEP_COSTS.clientValue + stepsToCopyTables(value));
		return [value];
	}
	const value = script.host.getVariable(name, scope);
	sandbox.spend(STEP_COSTS.variable);
	return typeof value === "object" && value !== null ? returning(sandbox.copyingIn(value)) : [value];
};
