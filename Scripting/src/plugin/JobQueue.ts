import type { LuaValue } from "../sandbox/values/Values";
import type { FailureEvent } from "../types/PluginFailure";
import type { Delay } from "../types/ScriptScheduler";
import type { Script } from "./Script";

/** One entry into Lua on a script's behalf. */
export interface Job {
	readonly script: Script;

	/** Where its handler starts. It is blamed for a limit that is passed while no Lua runs, as in matching the handler's pattern. */
	readonly line?: number | null;

	/** True for a plugin's main chunk. */
	readonly isLoad?: boolean;

	/** Starts a Lua function, or wakes one, or finds that there is nothing to do. The function runs after this has returned. */
	work(): void;

	/** Gets the function's first result, unless that is nil, or the function waited, or its event has gone on without it. */
	finish?(result: LuaValue): void;

	/** Queues it again elsewhere, when the state was lost before its turn came. */
	retry?(): void;

	/** What was being handled, asked only after a failure. */
	describe(): FailureEvent;
}

/** A job in the queue, and those that it has asked to follow it. They share one budget of steps. */
export class QueuedJob implements Delay {
	next: QueuedJob | null = null;

	followers: Job[] | null = null;

	isDone = false;

	private listener: (() => void) | null = null;

	/** `deadline` is the count of the state's steps past which the event no longer waits for it. */
	constructor(readonly event: object, readonly job: Job, readonly deadline: number) {}

	whenOver(next: () => void): void {
		this.listener = next;
	}

	release(): void {
		this.job.script.host.scheduler.soon(() => this.listener?.());
	}
}

/** One state's jobs, in order, and which of them an event is waiting for. */
export class JobQueue {
	/** The job that is running, or is the next to. */
	first: QueuedJob | null = null;

	length = 0;

	/** The earliest deadline of a job that is waited for. */
	nextDeadline = Infinity;

	private last: QueuedJob | null = null;

	private awaited: QueuedJob[] = [];

	private newest: QueuedJob | null = null;

	/** The jobs that events have had to wait for. Other jobs may be queued before such an event reaches its next handler. */
	private delayed: WeakMap<object, QueuedJob> | null = null;

	/** All of a script's jobs for one event have the deadline of the first. */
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

	/** Has the job's event wait for it. Returns null if there is no need, as the job is done or overdue. */
	await(queued: QueuedJob, steps: number): Delay | null {
		if (queued.isDone || this.first === null || steps > queued.deadline) {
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

	/** Returns the jobs that were behind the first. */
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
