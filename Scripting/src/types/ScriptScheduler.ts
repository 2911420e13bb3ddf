/** A Lua state that has jobs to run. */
export interface ScriptWorker {
	/** Runs jobs until there are none left or `timeIsUp` says to stop. Returns whether more work is waiting. */
	work(timeIsUp: () => boolean): boolean;
}

/** Shares time among the plugins and scripts of all sessions. */
export interface ScriptScheduler {
	/** Gives the worker turns until it is done. Its first turn may run before this returns. */
	wake(worker: ScriptWorker): void;

	/** Runs a task outside any worker's turn, before any worker that is now paused gets its next turn. */
	soon(task: () => void): void;
}

/** Signals that a plugin is still handling an event, and that the event's sender should wait. */
export interface Delay {
	/** `next` is called once, from outside any handler: when the plugin has finished, has been stopped, or has taken too many steps. */
	whenOver(next: () => void): void;
}
