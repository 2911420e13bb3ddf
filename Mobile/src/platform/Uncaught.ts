interface Hermes {
	enablePromiseRejectionTracker?(options: { allRejections: boolean; onUnhandled(id: number, error: unknown): void }): void;
}

/** Reports uncaught errors and unhandled rejections to the listener, so that the system doesn't end the app. */
export function watchUncaught(listener: (error: unknown) => void): void {
	ErrorUtils.setGlobalHandler(listener);
	(globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker?.({
		allRejections: true,
		onUnhandled: (_id, error) => listener(error)
	});
}
