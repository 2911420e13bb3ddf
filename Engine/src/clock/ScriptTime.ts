import { milliseconds } from "@mud-client/protocol/utils/Time";
import type { ScriptScheduler, ScriptWorker } from "@mud-client/scripting/types/ScriptScheduler";
import type { Clock } from "../types/Platform";

const SCRIPT_SLICE = milliseconds(8);

/** The most debt that the credit can run up. A turn that seems longer was interrupted by the app being suspended, or by a clock change. */
const LONGEST_DEBT = milliseconds(1000);

/**
 * Limits all plugins and scripts, in all sessions, to half of the elapsed time.
 * Each millisecond of work costs one millisecond of credit, and each idle millisecond earns one back.
 * Workers with a backlog share one slice whenever the credit is full.
 * A worker that was idle may overdraw the credit and run at once, so that it doesn't queue behind a busy one.
 */
export class ScriptTime implements ScriptScheduler {
	private readonly backlog = new Set<ScriptWorker>();

	private tasks: (() => void)[] = [];

	private credit: number = SCRIPT_SLICE;

	private restingSince = 0;

	private turnEnd = 0;

	private inTurn = false;

	private sliceIsScheduled = false;

	private idleListeners: (() => void)[] = [];

	/** @param rests Whether to idle between slices. A trial passes false, so that it finishes as soon as it can. */
	constructor(private readonly clock: Clock, private readonly rests = true) {}

	get isIdle(): boolean {
		return this.backlog.size === 0 && this.tasks.length === 0;
	}

	wake(worker: ScriptWorker): void {
		const length = this.inTurn ? 0 : Math.min(SCRIPT_SLICE, this.earnCredit() + SCRIPT_SLICE);
		if (length > 0) {
			this.giveTurn(worker, length);
		}
		else {
			this.backlog.add(worker);
		}
		this.scheduleSlice();
	}

	soon(task: () => void): void {
		if (this.tasks.push(task) === 1) {
			this.clock.after(milliseconds(0), () => {
				this.runTasks();
				this.tellIfIdle();
			});
		}
	}

	/** Resolves once no worker has anything left to do. */
	async untilIdle(): Promise<void> {
		if (!this.isIdle) {
			await new Promise<void>(resolve => this.idleListeners.push(resolve));
		}
	}

	private readonly timeIsUp = (): boolean => this.clock.now() >= this.turnEnd;

	private earnCredit(): number {
		const now = this.clock.now();
		this.credit = this.rests ? Math.min(SCRIPT_SLICE, this.credit + Math.max(0, now - this.restingSince)) : SCRIPT_SLICE;
		this.restingSince = now;
		return this.credit;
	}

	/** Runs a worker for `length` ms, counted from when credit was last earned. If it has more to do, it goes to the back of the backlog. */
	private giveTurn(worker: ScriptWorker, length: number): void {
		const start = this.restingSince;
		this.turnEnd = start + length;
		this.inTurn = true;
		try {
			if (worker.work(this.timeIsUp)) {
				this.backlog.add(worker);
			}
		}
		finally {
			this.inTurn = false;
			this.restingSince = this.clock.now();
			this.credit = Math.max(-LONGEST_DEBT, this.credit - Math.max(0, this.restingSince - start));
		}
	}

	private scheduleSlice(): void {
		if (this.sliceIsScheduled || this.backlog.size === 0 || this.inTurn) {
			return;
		}
		this.sliceIsScheduled = true;
		this.clock.after(milliseconds(SCRIPT_SLICE - this.earnCredit()), () => {
			this.runTasks();
			this.sliceIsScheduled = false;
			this.runSlice();
			this.scheduleSlice();
			this.tellIfIdle();
		});
	}

	private runSlice(): void {
		const workers = [...this.backlog];
		this.earnCredit();
		const end = this.restingSince + SCRIPT_SLICE;
		for (let index = 0; index < workers.length && this.restingSince < end; index++) {
			this.backlog.delete(workers[index]!);
			this.giveTurn(workers[index]!, (end - this.restingSince) / (workers.length - index));
		}

		// The clock counts whole milliseconds, which favours the first worker in a slice, so the workers take turns at going first.
		if (this.backlog.delete(workers[0]!)) {
			this.backlog.add(workers[0]!);
		}
	}

	private runTasks(): void {
		const { tasks } = this;
		this.tasks = [];
		tasks.forEach(task => task());
	}

	private tellIfIdle(): void {
		if (this.isIdle) {
			this.idleListeners.splice(0).forEach(listener => listener());
		}
	}
}
