const LOCK = "mud-client";

/** After a reload, the page before this one takes a moment to let go. */
const HANDOVER_MS = 700;

/** Resolves when no other tab has the database, and holds it from then on. Holding a lock also keeps a browser from freezing the tab. */
export function becomeOnlyTab(onWaiting: () => void): Promise<void> {
	return new Promise((resolve, reject) => {
		const notice = setTimeout(onWaiting, HANDOVER_MS);
		navigator.locks.request(LOCK, () => {
			clearTimeout(notice);
			resolve();
			return new Promise(() => undefined);
		}).catch(reject);
	});
}
