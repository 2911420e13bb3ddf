import type { ScriptFailure } from "../../src/sandbox/Errors";
import { LIMITS } from "../../src/sandbox/Limits";
import { Sandbox } from "../../src/sandbox/Sandbox";
import type { LuaInput, LuaValue } from "../../src/sandbox/values/Values";

const SOURCES_IN_A_STATE = 10;

interface Outcome {
	readonly value: LuaValue;
	readonly failure: ScriptFailure | null;
}

/** Runs a chunk as one event. */
export function runIn(sandbox: Sandbox, source: string, args: readonly LuaInput[] = [], steps: number = LIMITS.eventSteps): Outcome {
	let value: LuaValue;
	sandbox.beginEvent(steps);
	const failure = sandbox.run(() => {
		value = sandbox.compile(source).call(args);
	});
	return { value, failure };
}

export function failureOf(source: string): ScriptFailure | null {
	return runIn(new Sandbox(), source).failure;
}

/** A chunk's first result. A failure is thrown. */
export function valueOf(source: string, args: readonly LuaInput[] = [], steps?: number): LuaValue {
	const { value, failure } = runIn(new Sandbox(), source, args, steps);
	if (failure !== null) {
		throw new Error(`${failure.message}\n${failure.traceback}`);
	}
	return value;
}

/** For calling from another process, with a budget that suits a whole test. */
export function valueOfLongRun(source: string): LuaValue {
	return valueOf(source, [], 1_000 * LIMITS.eventSteps);
}

/** How each source failed, or null. A few share each state, and each has a small budget. */
export function messagesOf({ prelude, sources }: { prelude: string; sources: readonly string[] }): (string | null)[] {
	let sandbox: Sandbox | null = null;
	return sources.map((source, index) => {
		if (sandbox === null || sandbox.stopped || index % SOURCES_IN_A_STATE === 0) {
			sandbox = new Sandbox();
			runIn(sandbox, prelude);
		}
		return runIn(sandbox, source, [], LIMITS.eventSteps / 10).failure?.message ?? null;
	});
}
