/** Reports uncaught errors and unhandled rejections. */
export function watchUncaught(listener: (error: unknown) => void): void {
	window.addEventListener("error", event => {
		// Events with no error object are ignored. They come from extensions, or are the browser's own notices, such as a ResizeObserver loop.
		if (event.error !== null && event.error !== undefined) {
			listener(event.error);
		}
	});
	window.addEventListener("unhandledrejection", event => listener(event.reason));
}
