/** On a phone, Skia is part of the app. */
export function prepareSkia(_needsWebGl: boolean): Promise<void> {
	return Promise.resolve();
}
