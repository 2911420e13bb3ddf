/** A Lua state that has jobs to run. */
export interface ScriptWorker {
	/** Runs jobs until there are none left or `timeIsUp` says to stop. Returns whether more work is waiting. */
	work(timeIsUp: () => boolean): boolean;
}

/** Shares time among the plugins and scripts of all sessions. */
export interface ScriptScheduler {
	/** Has the worker work until it is done. Its first turn may be before this returns. */
	wake(worker: ScriptWorker): void;

	/** Runs a task outside any worker's turn, and before the next turn of a worker that is paused now. */
	soon(task: () => void): void;
}

/** A plugin has not finished with an event, and whoever brought the event should wait. */
export interface Delay {
	/** `next` is called once, from outside any handler: when the plugin has finished, has been stopped, or has taken too many steps. */
	whenOver(next: () => void): void;
}
