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

/** As `checkSyntax`, in turns, for a source that may be long. */
export class SyntaxCheck implements ScriptWorker {
	private readonly sandbox = new Sandbox("plugin", () => this.timeIsUp());

	private timeIsUp = (): boolean => false;

	constructor(private readonly source: string, private readonly done: (fault: SyntaxFault | null) => void) {}

	work(timeIsUp: () => boolean): boolean {
		const { sandbox } = this;
		this.timeIsUp = timeIsUp;
		const failure = (sandbox.paused ? null : sandbox.run(() => sandbox.startWork(this.compiling()))) ?? sandbox.proceed();
		if (!sandbox.paused) {
			this.done(faultOf(failure));
		}
		return sandbox.paused;
	}

	private* compiling(): Work<void> {
		yield* this.sandbox.compiling(this.source);
	}
}
