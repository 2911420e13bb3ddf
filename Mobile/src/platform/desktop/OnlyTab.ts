const LOCK = "mud-client";

/** After a reload, the previous page takes a moment to release the lock. */
const HANDOVER_MS = 700;

/** Resolves when no other tab has the database open, and then holds the lock for good. Holding a lock also stops a browser from freezing the tab. */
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
