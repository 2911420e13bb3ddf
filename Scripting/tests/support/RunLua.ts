import type { ScriptFailure } from "../../src/sandbox/Errors";
import { Sandbox } from "../../src/sandbox/Sandbox";
import type { LuaInput, LuaValue } from "../../src/sandbox/values/Values";

/** Far less than a job may take, so that a test of a runaway is quick. */
export const TEST_STEPS = 1_000_000;

const SOURCES_IN_A_STATE = 10;

interface Outcome {
	readonly value: LuaValue;
	readonly failure: ScriptFailure | null;
}

/** A sandbox that is paused at every checkpoint, so that every test also tests pausing. */
export function pausingSandbox(): Sandbox {
	return new Sandbox("plugin", () => true);
}

/** Runs a chunk as one event. */
export function runIn(sandbox: Sandbox, source: string, args: readonly LuaInput[] = [], steps: number = TEST_STEPS): Outcome {
	let value: LuaValue;
	sandbox.beginEvent(steps);
	let failure = sandbox.run(() => sandbox.compile(source).start(args));
	while (failure === null && sandbox.paused) {
		failure = sandbox.proceed();
	}
	failure ??= sandbox.run(() => {
		value = sandbox.result();
	});
	return { value, failure };
}

export function failureOf(source: string): ScriptFailure | null {
	return runIn(pausingSandbox(), source).failure;
}

/** A chunk's first result. A failure is thrown. */
export function valueOf(source: string, args: readonly LuaInput[] = [], steps?: number): LuaValue {
	const { value, failure } = runIn(pausingSandbox(), source, args, steps);
	if (failure !== null) {
		throw new Error(`${failure.message}\n${failure.traceback}`);
	}
	return value;
}

/** For calling from another process, with a budget that suits a whole test. */
export function valueOfLongRun(source: string): LuaValue {
	return valueOf(source, [], 1_000 * TEST_STEPS);
}

/** How each source failed, or null. A few share each state, and each has a small budget. */
export function messagesOf({ prelude, sources }: { prelude: string; sources: readonly string[] }): (string | null)[] {
	let sandbox: Sandbox | null = null;
	return sources.map((source, index) => {
		if (sandbox === null || sandbox.stopped || index % SOURCES_IN_A_STATE === 0) {
			sandbox = pausingSandbox();
			runIn(sandbox, prelude);
		}
		return runIn(sandbox, source, [], TEST_STEPS / 10).failure?.message ?? null;
	});
}
