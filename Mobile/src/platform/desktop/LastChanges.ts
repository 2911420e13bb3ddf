import type { Library } from "@mud-client/engine/storage/Library";
import type { Unwritten } from "@mud-client/engine/storage/Unwritten";

// A page that is closed or reloaded gets no time to finish a write. Only localStorage takes one at once, so it carries them over.

const STORAGE_KEY = "unwritten";

export function readLastChanges(): Unwritten | null {
	return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "null");
}

/** Called once the library holds the last page's changes. */
export function keepLastChanges(library: Library): void {
	const forget = (): void => localStorage.removeItem(STORAGE_KEY);
	forget();
	window.addEventListener("pagehide", () => localStorage.setItem(STORAGE_KEY, JSON.stringify(library.unwritten())));

	// A page that comes back from the browser's history writes them itself.
	window.addEventListener("pageshow", forget);
}
