/** Reports uncaught errors and unhandled rejections. */
export function watchUncaught(listener: (error: unknown) => void): void {
	window.addEventListener("error", event => {
		// The browser's own notices, such as a late ResizeObserver, and extensions' errors come with nothing thrown.
		if (event.error !== null && event.error !== undefined) {
			listener(event.error);
		}
	});
	window.addEventListener("unhandledrejection", event => listener(event.reason));
}
