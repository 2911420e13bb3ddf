import type { LuaValue } from "../sandbox/values/Values";
import type { FailureEvent } from "../types/PluginFailure";
import type { Delay } from "../types/ScriptScheduler";
import type { Script } from "./Script";

/** One call into Lua on a script's behalf. */
export interface Job {
	readonly script: Script;

	/**
	 * The line on which the handler starts.
	 * It is reported if a limit is exceeded while no Lua is running, for example while matching the handler's pattern.
	 */
	readonly line?: number | null;

	/** True for a plugin's main chunk. */
	readonly isLoad?: boolean;

	/** Starts or wakes a Lua function, or does nothing. The function only runs after this has returned. */
	work(): void;

	/** Receives the function's first result. It is not called if the result is nil, the function waited, or the event stopped waiting for the job. */
	finish?(result: LuaValue): void;

	/** Queues the job on a new Lua state, if its state was discarded before the job ran. */
	retry?(): void;

	/** Describes the event being handled. It is only called after a failure. */
	describe(): FailureEvent;
}

/** A queued job, and the follow-up jobs that it has added. They share one budget of steps. */
export class QueuedJob implements Delay {
	next: QueuedJob | null = null;

	followers: Job[] | null = null;

	isDone = false;

	private listener: (() => void) | null = null;

	/** @param deadline The Lua state's total step count after which the event stops waiting for this job. */
	constructor(readonly event: object, readonly job: Job, readonly deadline: number) {}

	whenOver(next: () => void): void {
		this.listener = next;
	}

	release(): void {
		this.job.script.host.scheduler.soon(() => this.listener?.());
	}
}

/** The queue of jobs for one Lua state. It also tracks which jobs an event is waiting for. */
export class JobQueue {
	/** The job that is running, or that will run next. */
	first: QueuedJob | null = null;

	length = 0;

	/** The earliest deadline among the jobs that an event is waiting for. */
	nextDeadline = Infinity;

	private last: QueuedJob | null = null;

	private awaited: QueuedJob[] = [];

	private newest: QueuedJob | null = null;

	/** The job that each delayed event waited for. It is remembered because other jobs may be queued before that event reaches its next handler. */
	private delayed: WeakMap<object, QueuedJob> | null = null;

	/** Queues a job. All of a script's jobs for one event share the first one's deadline. */
	add(event: object, job: Job, deadline: number): QueuedJob {
		const earlier = this.newest?.event === event ? this.newest : this.delayed?.get(event);
		const queued = new QueuedJob(event, job, earlier?.job.script === job.script ? earlier.deadline : deadline);
		if (this.last) {
			this.last.next = queued;
		}
		else {
			this.first = queued;
		}
		this.last = queued;
		this.newest = queued;
		this.length++;
		return queued;
	}

	/** Makes the job's event wait for it. Returns null if the job has been dropped or is overdue. */
	await(queued: QueuedJob, steps: number): Delay | null {
		if (this.first === null || steps > queued.deadline) {
			return null;
		}
		this.delayed ??= new WeakMap();
		this.delayed.set(queued.event, queued);
		this.awaited.push(queued);
		this.nextDeadline = Math.min(this.nextDeadline, queued.deadline);
		return queued;
	}

	removeFirst(): void {
		const done = this.first;
		if (done) {
			this.first = done.next;
			this.last = done.next && this.last;
			this.length--;
			done.next = null;
			done.isDone = true;
			if (this.awaited.length > 0) {
				this.release(queued => queued === done);
			}
		}
	}

	releaseOverdue(steps: number): void {
		this.release(queued => steps > queued.deadline);
	}

	/** Empties the queue, and returns the jobs that were behind the first. */
	clear(): Job[] {
		const unstarted = [];
		for (let queued = this.first?.next; queued; queued = queued.next) {
			unstarted.push(queued.job);
		}
		this.first = null;
		this.last = null;
		this.length = 0;
		this.release(() => true);
		return unstarted;
	}

	private release(isOver: (queued: QueuedJob) => boolean): void {
		const released = this.awaited.filter(isOver);
		this.awaited = this.awaited.filter(queued => !isOver(queued));
		this.nextDeadline = this.awaited.reduce((earliest, { deadline }) => Math.min(earliest, deadline), Infinity);
		released.forEach(queued => queued.release());
	}
}
