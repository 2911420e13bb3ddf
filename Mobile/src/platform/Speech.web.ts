const BATCH_MS = 100;

/** Long enough for a screen reader to queue the text. After that it would only be read twice. */
const LINGER_MS = 1000;

/** More than this in one batch is a flood that nobody could listen to. */
const MAX_BATCH = 100;

// A screen reader follows only a region that was in the page before it changed.
const region = document.body.appendChild(document.createElement("div"));
region.setAttribute("role", "log");
region.setAttribute("aria-live", "polite");
region.style.cssText = "position:fixed;top:0;width:1px;height:1px;contain:strict;clip-path:inset(50%);white-space:pre;user-select:none";

// Assistive technology sees through this. To scripts and extensions, the page holds each line once.
const batches = region.attachShadow({ mode: "closed" });

let waiting: string[] = [];

function speakWaiting(): void {
	const batch = batches.appendChild(document.createElement("div"));
	batch.textContent = waiting.slice(-MAX_BATCH).join("\n");
	waiting = [];
	setTimeout(() => batch.remove(), LINGER_MS);
}

/** Speaks after whatever is being spoken. */
export function announce(text: string): void {
	if (waiting.push(text) === 1) {
		setTimeout(speakWaiting, BATCH_MS);
	}
}

/** A browser doesn't tell, so the page always offers speech. */
export function useScreenReader(): boolean {
	return true;
}
