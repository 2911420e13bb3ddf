import type { Json } from "@mud-client/protocol/types/Json";
import type { Arguments } from "../arguments/Arguments";
import { aCommand, aJsonValue, aName, aScope, quote } from "../arguments/Checks";
import { STEP_COSTS } from "../plugin/Costs";
import { ScriptError } from "../sandbox/Errors";
import { LIMITS } from "../sandbox/Limits";
import { copyingVariable } from "../sandbox/values/ToJson";
import { LuaTable } from "../sandbox/values/Values";
import type { Work } from "../sandbox/vm/Resumable";
import type { Call } from "./Call";
import { CLIENT_PREFIX } from "./ClientValues";
import { chargeReport, reportRoom, reportVitals } from "./Reports";

const fillInput: Call = (args, runtime) => {
	const text = args.optional(2, aCommand) ?? "";
	chargeReport(runtime);
	runtime.script.host.fillInput(text);
};

/** The built-in variables that `setVar` can write. */
export const CLIENT_SETTERS = new Map<string, Call>([["$vitals", reportVitals], ["$room", reportRoom], ["$input", fillInput]]);

function* storingTable(args: Arguments, table: LuaTable, store: (value: Json) => void): Work<void> {
	store(yield* args.reading(2, copyingVariable(table)));
}

export const setVar: Call = (args, runtime) => {
	const { script, sandbox } = runtime;
	const name = args.required(1, aName);
	const tellClient = CLIENT_SETTERS.get(name);
	if (tellClient) {
		tellClient(args, runtime);
		return;
	}
	if (name.startsWith(CLIENT_PREFIX)) {
		throw args.error(1, `${quote(name)} is read-only: of the names that start with ${CLIENT_PREFIX}, only ${[...CLIENT_SETTERS.keys()].join(", ")} can be set`);
	}
	const scope = args.optional(3, aScope) ?? "profile";
	const store = (value: Json | undefined): void => {
		if (!script.host.setVariable(name, value, scope)) {
			throw new ScriptError(`variable limit passed: more than ${LIMITS.savedVariableBytes / 2 ** 20} MiB of ${scope === "session" ? "session" : "saved"} variables`);
		}
	};
	const value = args.at(2);
	sandbox.spend(STEP_COSTS.variable);
	return value instanceof LuaTable ? storingTable(args, value, store) : store(args.optional(2, aJsonValue));
};
