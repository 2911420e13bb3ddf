import type { Arguments, FieldsOf } from "../arguments/Arguments";
import { aBoolean, aString, oneOf } from "../arguments/Checks";
import { HandlerRegistration } from "../plugin/HandlerRegistration";
import { LuaFunction, LuaTable, typeName } from "../sandbox/values/Values";
import type { LineSource } from "../types/PluginHost";
import type { Call } from "./Call";
import { handleFor, handlerAt } from "./Handle";
import { LineHandler } from "./LineHandler";
import { compileMatcher } from "./LineMatcher";

export const LINE_OPTIONS = { pattern: aString, regex: aString, once: aBoolean, gag: aBoolean, source: oneOf<LineSource>("source", ["server", "input", "sent"]) };

type LineOptions = FieldsOf<typeof LINE_OPTIONS>;

function readOptions(args: Arguments): LineOptions {
	const first = args.at(1);
	if (typeof first === "string") {
		return { pattern: first };
	}
	if (first instanceof LuaTable) {
		return args.options(1, LINE_OPTIONS);
	}
	throw args.error(1, `string, table or function expected, got ${typeName(first)}`);
}

export const onLine: Call = (args, runtime) => {
	const handlerComesFirst = args.at(1) instanceof LuaFunction;
	const options = handlerComesFirst || args.values.length === 0 ? {} : readOptions(args);
	const handler = handlerAt(args, handlerComesFirst ? 1 : 2);
	if (handlerComesFirst && args.at(2) !== undefined) {
		throw args.error(2, "the handler comes last, after the pattern or the options");
	}
	if (options.gag && options.source === "sent") {
		throw args.error(1, "a command that has been sent can't be gagged: use source = 'input'");
	}
	const matcher = compileMatcher(options, runtime);
	if (typeof matcher === "string") {
		throw args.error(1, matcher);
	}

	const registration = new HandlerRegistration(runtime, "handlers", handler, matcher.bytes);
	registration.onCancel(registration.script.host.watchLines(new LineHandler(runtime, registration, matcher, { ...options, line: handler?.line ?? null })));
	return [handleFor(registration, runtime)];
};
