import type { ScriptFailure } from "../sandbox/Errors";
import { LIMITS } from "../sandbox/Limits";
import { Sandbox } from "../sandbox/Sandbox";
import type { FailureEvent } from "../types/PluginFailure";
import { hintFor } from "./Hints";
import type { Script } from "./Script";

const SUSTAINED_LIMIT = `sustained work limit passed: more than ${LIMITS.sustainedStepsPerSecond} steps a second for ${LIMITS.sustainedSeconds} seconds`;

/** One entry into Lua on a script's behalf. */
export interface Job {
	readonly script: Script;

	/** Where its handler starts. It is blamed for a limit that is passed while no Lua runs, as in matching the handler's pattern. */
	readonly line?: number | null;
	work(): void;

	/** What was being handled, asked only after a failure. */
	describe(): FailureEvent;
}

/** One Lua state, and the rules for entering it: one job at a time, on the budget of the event that caused it. */
export class Runtime {
	readonly sandbox: Sandbox;

	/** The most steps that any event after loading has taken. */
	peakEventSteps = 0;

	/** How many `onResize` handlers in a row led to the one that is running. */
	resizeDepth = 0;

	private running: Job | null = null;

	private waiting: Job[] = [];

	private event: object | null = null;

	private eventScript: Script | null = null;

	private eventBudget = 0;

	/** @param beforeReport Called when a script has failed, before it ends and its host is told. */
	constructor(chunkName: string, private readonly beforeReport: () => void) {
		this.sandbox = new Sandbox(chunkName);
	}

	/** The script whose code is running. */
	get script(): Script {
		return this.running!.script;
	}

	/** Runs a plugin's main chunk, which has a larger budget than an event. */
	load(job: Job): void {
		this.beginEvent(job, job.script, LIMITS.loadSteps);
		this.runAll(job);
	}

	/** Jobs that follow one another with the same `event` object and script share one budget. */
	handle(event: object, job: Job): void {
		if (this.running) {
			this.afterwards(job);
			return;
		}
		const { script } = job;
		if (event !== this.event || script !== this.eventScript) {
			this.beginEvent(event, script, Math.min(LIMITS.eventSteps, script.sustainedWork.remaining()));
		}
		const stepsBefore = this.sandbox.eventSteps;
		this.runAll(job);
		const steps = this.sandbox.eventSteps;
		script.sustainedWork.add(steps - stepsBefore);
		this.peakEventSteps = Math.max(this.peakEventSteps, steps);
	}

	/** Runs a job once the running code has returned, within the same event. */
	afterwards(job: Job): void {
		this.waiting.push(job);
	}

	private beginEvent(event: object, script: Script, budget: number): void {
		this.event = event;
		this.eventScript = script;
		this.eventBudget = budget;
		this.sandbox.beginEvent(budget);
		script.beginEvent();
	}

	private runAll(first: Job): void {
		this.run(first);
		while (this.waiting.length > 0) {
			const jobs = this.waiting;
			this.waiting = [];
			jobs.forEach(job => this.run(job));
		}
	}

	private run(job: Job): void {
		if (job.script.ended || this.sandbox.stopped) {
			return;
		}
		this.running = job;
		const failure = this.sandbox.run(job.work);
		this.running = null;
		this.resizeDepth = 0;
		if (failure && !job.script.ended) {
			this.fail(job, failure);
		}
	}

	private fail(job: Job, failure: ScriptFailure): void {
		const line = failure.line ?? job.line ?? null;
		const message = this.messageOf(failure, line);
		this.peakEventSteps = Math.max(this.peakEventSteps, this.sandbox.eventSteps);
		this.beforeReport();
		job.script.end();
		job.script.host.failed({ message, line, traceback: failure.traceback, hint: hintFor(message), event: job.describe() });
	}

	/** The sustained limit is enforced as a smaller budget, so that the stop falls on a line of the plugin. */
	private messageOf(failure: ScriptFailure, line: number | null): string {
		const place = line === null ? "" : ` (line ${line})`;
		if (this.eventBudget < LIMITS.eventSteps && this.sandbox.eventSteps >= this.eventBudget) {
			return SUSTAINED_LIMIT + place;
		}
		return this.sandbox.stopped && failure.line === null ? failure.message + place : failure.message;
	}
}
