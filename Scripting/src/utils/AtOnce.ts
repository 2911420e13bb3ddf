/** Runs pausable work to its end without pausing. The work must expect nothing back from a `yield`, so it must not call Lua. */
export function atOnce<Result>(work: Generator<unknown, Result, never>): Result {
	for (;;) {
		const step = work.next();
		if (step.done) {
			return step.value;
		}
	}
}
