import type { ScriptFailure } from "../sandbox/Errors";
import { LIMITS, withCommas } from "../sandbox/Limits";
import { Sandbox } from "../sandbox/Sandbox";
import type { PluginHost } from "../types/PluginHost";
import type { Delay, ScriptWorker } from "../types/ScriptScheduler";
import { hintFor } from "./Hints";
import { type Job, JobQueue, type QueuedJob } from "./JobQueue";
import type { Script } from "./Script";
import { SUSTAINED_LIMIT } from "./SustainedWork";

const QUEUE_LIMIT = `queue limit passed: more than ${withCommas(LIMITS.queuedEvents)} events are waiting for it`;

/** Owns one Lua state and runs its jobs, one at a time and in order, during the turns that the scheduler gives it. */
export class Runtime implements ScriptWorker {
	readonly sandbox: Sandbox;

	/** The most steps that any job after loading has taken. */
	peakEventSteps = 0;

	/** The length of the chain of `onResize` handlers that led to the running job. */
	resizeDepth = 0;

	private readonly queue = new JobQueue();

	/** The job that is running or paused. It is the first in the queue, or one of its followers. */
	private running: Job | null = null;

	/** The queued job whose budget is in force. */
	private budgeted: QueuedJob | null = null;

	private budget = 0;

	private nextFollower = 0;

	/** The total steps that this state had taken when `countSteps` was last called. */
	private countedSteps = 0;

	private countedInBudget = 0;

	/** The step count after which the state counts as busy, unless its queue empties first. */
	private busyAfter = Infinity;

	/** The step count when the queue was last empty. */
	private caughtUpAt = 0;

	/** The host that was told that the state is busy. */
	private busyHost: PluginHost | null = null;

	private overflowed = false;

	private isClosed = false;

	private inTurn = false;

	private timeIsUp = (): boolean => false;

	/** @param beforeReport Called when a script has failed, before it ends and its host is told. */
	constructor(chunkName: string, private readonly beforeReport: () => void) {
		this.sandbox = new Sandbox(chunkName, () => this.isPastDeadline() || this.timeIsUp());
	}

	/** The job whose code is running. */
	get job(): Job {
		return this.running!;
	}

	get script(): Script {
		return this.running!.script;
	}

	/** Whether it has been working, without a break, for longer than a line would wait. */
	get busy(): boolean {
		return this.busyHost !== null;
	}

	/** Whether the running job's event is still waiting for it. */
	get isInTime(): boolean {
		return this.steps <= (this.queue.first?.deadline ?? -1);
	}

	private get steps(): number {
		return this.countedSteps + this.sandbox.eventSteps - this.countedInBudget;
	}

	/** Queues a job, which usually runs at once. Jobs with the same `event` object share the Lua copy of its data. */
	handle(event: object, job: Job): void {
		this.enqueue(event, job, 0);
	}

	/** Like `handle`, but returns a delay for the event to wait on. The delay lasts for at most `patience` of this state's steps. */
	handleAndHold(event: object, job: Job, patience: number = LIMITS.lineWaitSteps): Delay | null {
		const queued = this.enqueue(event, job, patience);
		return queued === null || queued.isDone ? null : this.queue.await(queued, this.countedSteps);
	}

	/**
	 * Queues a job for a message. The server's later events wait for it, so that effects stay in order and a flood can't fill the queue.
	 * They don't wait for a busy state, unless its queue is half full.
	 */
	handleMessage(message: object, job: Job): Delay | null {
		return this.handleAndHold(message, job, this.busyHost !== null && this.queue.length < LIMITS.queuedEvents / 2 ? -1 : LIMITS.lineWaitSteps);
	}

	/** Runs a job once the running code has returned or begun to wait, within the same event. */
	afterwards(job: Job): void {
		const { first } = this.queue;
		if (this.inTurn && first) {
			(first.followers ??= []).push(job);
		}
		else {
			this.handle({}, job);
		}
	}

	/** Drops every job, and returns those that were waiting behind the first. It is safe at any time, also in the middle of one. */
	close(): Job[] {
		this.isClosed = true;
		this.sandbox.close();
		this.becomeIdle();
		return this.queue.clear();
	}

	work(timeIsUp: () => boolean): boolean {
		const { queue } = this;
		this.timeIsUp = timeIsUp;
		this.inTurn = true;
		while (queue.first && this.advance(queue.first) && queue.first && !this.isPastDeadline() && !timeIsUp()) {
			// Each round finishes one job.
		}
		this.inTurn = false;
		if (!queue.first) {
			if (this.busyHost !== null) {
				this.becomeIdle();
			}
			return false;
		}
		queue.releaseOverdue(this.steps);
		if (this.steps > this.busyAfter) {
			this.busyAfter = Infinity;
			this.busyHost = queue.first.job.script.host;
			this.busyHost.busyChanged();
		}
		return true;
	}

	private enqueue(event: object, job: Job, patience: number): QueuedJob | null {
		const { queue } = this;
		if (job.script.ended || this.isClosed) {
			return null;
		}
		if (queue.length >= LIMITS.queuedEvents) {
			this.overflowed = true;
			return null;
		}
		const steps = this.countedSteps;
		const queued = queue.add(event, job, steps + patience);
		if (queue.length === 1 && !this.inTurn) {
			this.caughtUpAt = steps;
			this.busyAfter = steps + LIMITS.lineWaitSteps;
			job.script.host.scheduler.wake(this);
		}
		return queued;
	}

	private isPastDeadline(): boolean {
		return this.steps > Math.min(this.queue.nextDeadline, this.busyAfter);
	}

	private becomeIdle(): void {
		const { busyHost } = this;
		this.busyHost = null;
		busyHost?.busyChanged();
	}

	/** Runs or resumes the first queued job, or its next follower. Returns false if the job was paused. */
	private advance(queued: QueuedJob): boolean {
		const { sandbox } = this;
		const isResumed = this.running !== null;
		const job = this.running ?? this.takeJob(queued);
		this.running = job;
		if (job.script.ended) {
			sandbox.abandon();
		}
		else {
			const failure = this.overflowed ? sandbox.failWith(QUEUE_LIMIT) : this.run(job, isResumed);
			this.countSteps(job);
			if (failure) {
				this.fail(job, failure);
			}
			else if (sandbox.paused) {
				return false;
			}
		}
		this.running = null;
		this.resizeDepth = 0;
		if (this.nextFollower >= (queued.followers?.length ?? 0)) {
			this.queue.removeFirst();
		}
		return true;
	}

	private takeJob(queued: QueuedJob): Job {
		const { budgeted } = this;
		if (queued === budgeted) {
			return queued.followers![this.nextFollower++]!;
		}
		const { script } = queued.job;
		this.budgeted = queued;
		this.nextFollower = 0;
		this.countedInBudget = 0;
		script.sustainedWork.isFarBehind = this.countedSteps - this.caughtUpAt > LIMITS.eventSteps;
		this.budget = script.sustainedWork.allowance();
		if (queued.event === budgeted?.event && script === budgeted.job.script) {
			this.sandbox.renewSteps(this.budget);
		}
		else {
			this.sandbox.beginEvent(this.budget);
			script.beginEvent();
		}
		return queued.job;
	}

	private run(job: Job, isResumed: boolean): ScriptFailure | null {
		const { sandbox } = this;
		const failure = (isResumed ? null : sandbox.run(job.work)) ?? sandbox.proceed();
		return failure ?? (job.finish && sandbox.hasResult && this.isInTime ? sandbox.run(() => job.finish?.(sandbox.result())) : null);
	}

	private countSteps({ script, isLoad }: Job): void {
		const inBudget = this.sandbox.eventSteps;
		script.sustainedWork.add(inBudget - this.countedInBudget);
		this.countedSteps += inBudget - this.countedInBudget;
		this.countedInBudget = inBudget;
		if (!isLoad && inBudget > this.peakEventSteps) {
			this.peakEventSteps = inBudget;
		}
	}

	private fail(job: Job, failure: ScriptFailure): void {
		const line = failure.line ?? job.line ?? null;
		const message = this.messageOf(failure, line);
		this.peakEventSteps = Math.max(this.peakEventSteps, this.sandbox.eventSteps);
		const wasEnded = job.script.ended;
		this.beforeReport();
		job.script.end();
		if (!wasEnded) {
			job.script.host.failed({ message, line, traceback: failure.traceback, hint: hintFor(message), event: job.describe() });
		}
	}

	/**
	 * Builds the failure's message. The sustained work limit is enforced by shrinking the job's budget, so that the error has a line number.
	 * That case is recognised here and given its own message.
	 */
	private messageOf(failure: ScriptFailure, line: number | null): string {
		const place = line === null ? "" : ` (line ${line})`;
		if (this.budget < LIMITS.eventSteps && this.sandbox.eventSteps >= this.budget) {
			return SUSTAINED_LIMIT + place;
		}
		return this.sandbox.stopped && failure.line === null ? failure.message + place : failure.message;
	}
}
