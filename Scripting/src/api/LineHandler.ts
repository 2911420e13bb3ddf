import type { HandlerRegistration } from "../plugin/HandlerRegistration";
import type { Job } from "../plugin/JobQueue";
import type { Runtime } from "../plugin/Runtime";
import type { Work } from "../sandbox/vm/Resumable";
import type { LineEvent, LineSource, LineWatcher } from "../types/PluginHost";
import { EVERY_LINE, type LineMatcher } from "./LineMatcher";
import { applyResult, type Captures, describeLine, lineValue, type LineView, viewOf } from "./LineValue";

interface LineHandlerOptions {
	readonly source?: LineSource;
	readonly once?: boolean;
	readonly gag?: boolean;

	/** The source line on which the handler function starts. */
	readonly line: number | null;
}

/** One `onLine` handler. Its pattern is tried outside the plugin's queue, so that a line which doesn't match never waits for a busy plugin. */
export class LineHandler implements LineWatcher {
	readonly source: LineSource;

	readonly hasPattern: boolean;

	readonly literals: readonly string[];

	/** True while a `once` handler's only call is queued, so that it accepts no more lines. */
	private isUsedUp = false;

	constructor(
		private readonly runtime: Runtime,
		private readonly registration: HandlerRegistration,
		private readonly matcher: LineMatcher,
		private readonly options: LineHandlerOptions
	) {
		this.source = options.source ?? "server";
		this.hasPattern = matcher !== EVERY_LINE;
		this.literals = matcher.literals;
	}

	offer(event: LineEvent): boolean {
		const captures = this.isUsedUp ? null : this.matchBriefly(event);
		if (captures === null) {
			return false;
		}
		if (captures && this.options.gag) {
			event.gag();
		}
		const view = viewOf(event);
		const delay = this.runtime.handleAndHold(event, captures ? this.accept(event, view, captures) : this.slowMatch(event, view));
		if (delay) {
			event.waitFor(delay);
		}
		return true;
	}

	matches(event: LineEvent): boolean {
		return Boolean(this.matchBriefly(event));
	}

	/** Tries the pattern outside the queue. Returns undefined if that would take too long. */
	private matchBriefly(event: LineEvent): Captures | null | undefined {
		const { matcher, runtime, registration } = this;
		if (!registration.active) {
			return null;
		}
		return this.hasPattern ? registration.script.briefWork.attempt(runtime.sandbox, event, () => matcher.match(event.text)) : matcher.match("");
	}

	/** Takes a line that has matched, and returns the job that calls the function. */
	private accept(event: LineEvent, view: LineView, captures: Captures): Job {
		const { registration, runtime } = this;
		const { once = false, line } = this.options;
		this.isUsedUp = once;
		return {
			script: registration.script,
			line,
			work: () => registration.fire(registration.wants(2) ? [view.text, lineValue(view, captures)] : [view.text], once),
			finish: result => applyResult(result, event, runtime.sandbox),
			describe: () => describeLine(view)
		};
	}

	private slowMatch(event: LineEvent, view: LineView): Job {
		return {
			script: this.registration.script,
			line: this.options.line,
			work: () => this.runtime.sandbox.startWork(this.matching(event, view)),
			describe: () => describeLine(view)
		};
	}

	private* matching(event: LineEvent, view: LineView): Work<void> {
		const { matcher } = this;
		const captures = matcher.matching ? yield* matcher.matching(view.text) : matcher.match(view.text);
		if (!captures || this.isUsedUp || !this.registration.active) {
			return;
		}
		const gagged = Boolean(this.options.gag) && this.runtime.isInTime;
		if (gagged) {
			event.gag();
		}
		this.runtime.afterwards(this.accept(event, { ...view, gagged: view.gagged || gagged }, captures));
	}
}
