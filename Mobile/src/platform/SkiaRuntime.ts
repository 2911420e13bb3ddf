/** On a phone, Skia is part of the app. */
export function prepareSkia(): Promise<void> {
	return Promise.resolve();
}
