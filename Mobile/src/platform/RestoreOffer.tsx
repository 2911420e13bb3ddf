/** A phone doesn't clear an app's data by itself, so it keeps no copies to offer. */
export function RestoreOffer(): null {
	return null;
}
