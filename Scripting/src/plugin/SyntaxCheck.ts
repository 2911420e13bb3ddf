import type { ScriptFailure } from "../sandbox/Errors";
import { LIMITS } from "../sandbox/Limits";
import { Sandbox } from "../sandbox/Sandbox";
import type { Work } from "../sandbox/vm/Resumable";
import type { ScriptWorker } from "../types/ScriptScheduler";

export type SyntaxFault = Pick<ScriptFailure, "message" | "line">;

function faultOf(failure: ScriptFailure | null): SyntaxFault | null {
	return failure && { message: failure.message, line: failure.line };
}

/** Making a state costs more than compiling a short script. Nothing runs in this one, so all checks can share it. */
let checker: Sandbox | null = null;

/** Compiles a short script without running anything. */
export function checkSyntax(source: string): SyntaxFault | null {
	const sandbox = checker ?? new Sandbox();
	sandbox.beginEvent(LIMITS.eventSteps);
	const failure = sandbox.run(() => void sandbox.compile(source));
	checker = sandbox.stopped ? null : sandbox;
	return faultOf(failure);
}

class PausingChecker {
	timeIsUp = (): boolean => false;

	readonly sandbox = new Sandbox("plugin", () => this.timeIsUp());
}

/** The state of the last check that finished. At start-up every plugin is checked, and most end in their first turn. */
let spare: PausingChecker | null = null;

function* compiling(sandbox: Sandbox, source: string): Work<void> {
	yield* sandbox.compiling(source);
}

/** As `checkSyntax`, in turns, for a source that may be long. */
export class SyntaxCheck implements ScriptWorker {
	private checker: PausingChecker | null = null;

	constructor(private readonly source: string, private readonly done: (fault: SyntaxFault | null) => void) {}

	work(timeIsUp: () => boolean): boolean {
		const { sandbox } = this.checker ??= this.takeChecker();
		this.checker.timeIsUp = timeIsUp;
		const failure = (sandbox.paused ? null : sandbox.run(() => sandbox.startWork(compiling(sandbox, this.source)))) ?? sandbox.proceed();
		if (sandbox.paused) {
			return true;
		}
		spare = sandbox.stopped ? null : this.checker;
		this.done(faultOf(failure));
		return false;
	}

	private takeChecker(): PausingChecker {
		const taken = spare ?? new PausingChecker();
		spare = null;
		taken.sandbox.beginEvent(LIMITS.eventSteps);
		return taken;
	}
}
