import type { Arguments, FieldsOf } from "../arguments/Arguments";
import { aBoolean, aFunction, aString, oneOf } from "../arguments/Checks";
import { MEMORY_COSTS, STEP_COSTS } from "../plugin/Costs";
import { HandlerRegistration } from "../plugin/HandlerRegistration";
import type { Runtime } from "../plugin/Runtime";
import { LuaFunction } from "../sandbox/values/LuaFunction";
import { LuaTable } from "../sandbox/values/LuaTable";
import { typeName } from "../sandbox/values/Values";
import type { LineEvent, LineSource } from "../types/PluginHost";
import type { Call } from "./Call";
import { applyResult, describeLine, lineValue, type Captures } from "./LineValue";

export const LINE_OPTIONS = { pattern: aString, regex: aString, once: aBoolean, gag: aBoolean, source: oneOf<LineSource>("source", ["server", "input", "sent"]) };

type LineOptions = FieldsOf<typeof LINE_OPTIONS>;

/** Matching is charged to the plugin, so it has to happen inside a job. */
interface Matcher {
	readonly literals: readonly string[];
	readonly bytes: number;
	match(text: string): Captures | null;
}

const NO_CAPTURES: Captures = [];
const EVERY_LINE: Matcher = { literals: [], bytes: 0, match: () => NO_CAPTURES };

function readOptions(args: Arguments): LineOptions {
	const first = args.at(1);
	if (typeof first === "string") {
		return { pattern: first };
	}
	if (first instanceof LuaTable) {
		return args.options(1, LINE_OPTIONS);
	}
	throw args.error(1, `string, table or function expected, got ${args.values.length > 0 ? typeName(first) : "no value"}`);
}

function compileRegex(source: string, { script, sandbox }: Runtime): Matcher | string {
	sandbox.spend(STEP_COSTS.regex + source.length * STEP_COSTS.regexCharacter);
	const regex = script.host.compileRegex(source);
	if (typeof regex === "string") {
		return regex;
	}
	return {
		literals: regex.literals,
		bytes: source.length * MEMORY_COSTS.regexCharacter,
		match(text: string) {
			sandbox.spend(regex.steps(text.length));
			const found = regex.match(text);
			return found && (found.captures.length > 0 ? found.captures : [text.slice(found.start, found.end)]);
		}
	};
}

/** Returns the reason when there can be no such matcher. */
function compileMatcher({ pattern, regex }: LineOptions, runtime: Runtime): Matcher | string {
	if (pattern !== undefined) {
		return regex === undefined ? runtime.sandbox.pattern(pattern) : "give 'pattern' or 'regex', not both";
	}
	return regex === undefined ? EVERY_LINE : compileRegex(regex, runtime);
}

export const onLine: Call = (args, runtime) => {
	const handlerComesFirst = args.at(1) instanceof LuaFunction;
	const options = handlerComesFirst ? {} : readOptions(args);
	const handler = args.required(handlerComesFirst ? 1 : 2, aFunction);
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

	const isLast = options.once ?? false;
	const registration = new HandlerRegistration(runtime, "handlers", handler, matcher.bytes);
	const { script } = registration;
	const { line } = handler;
	const tryLine = (event: LineEvent, runHandler: boolean): boolean => {
		let matched = false;
		runtime.handle(event, {
			script,
			line,
			work() {
				const { text } = event;
				const captures = registration.active ? matcher.match(text) : null;
				matched = captures !== null;
				if (captures && runHandler) {
					if (options.gag) {
						event.gag();
					}
					applyResult(registration.call([text, lineValue(event, captures)], isLast), event, runtime.sandbox);
				}
			},
			describe: () => describeLine(event)
		});
		return matched;
	};
	registration.onCancel(script.host.watchLines({
		source: options.source ?? "server",
		hasPattern: matcher !== EVERY_LINE,
		literals: matcher.literals,
		offer: event => tryLine(event, true),
		matches: event => tryLine(event, false)
	}));
	return [registration.handle()];
};
