import type { Library, Unwritten } from "@mud-client/engine/storage";

// A page that is closed or reloaded has no time to finish a database write.
// Unwritten changes go to localStorage, which is synchronous, for the next start.

const STORAGE_KEY = "unwritten";

export function readLastChanges(): Unwritten | null {
	return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "null");
}

/** Call this once the library has applied the previous page's changes. */
export function keepLastChanges(library: Library): void {
	const forget = (): void => localStorage.removeItem(STORAGE_KEY);
	forget();
	window.addEventListener("pagehide", () => localStorage.setItem(STORAGE_KEY, JSON.stringify(library.unwritten())));

	// A page that is restored from the back-forward cache still has its changes, and writes them itself.
	window.addEventListener("pageshow", forget);
}
