import { onPacedFrame } from "@/utils/Frames";

/** Long enough for a screen reader to queue the text. After that it would only be read twice. */
const LINGER_MS = 1000;

/** More lines than this in that time are a flood that nobody could listen to, so only the newest wait their turn. */
const MAX_LINES = 100;

// A screen reader follows only a region that was in the page before it changed.
const region = document.body.appendChild(document.createElement("div"));
region.setAttribute("role", "log");
region.setAttribute("aria-live", "polite");
region.style.cssText = "position:fixed;top:0;width:1px;height:1px;contain:strict;clip-path:inset(50%);white-space:pre;font:8px monospace;user-select:none";

// Assistive technology sees through this. To scripts and extensions, the page holds each line once.
const batches = region.attachShadow({ mode: "closed" });

const lingering: { readonly batch: Element; readonly lines: number; readonly since: number }[] = [];
let waiting: string[] = [];
let tidying: ReturnType<typeof setTimeout> | undefined;

/** Each change to the region costs a layout, so while lines keep coming it changes only with the output. */
function speakWaiting(): void {
	const now = performance.now();
	while (lingering[0] && now - lingering[0].since >= LINGER_MS) {
		lingering.shift()!.batch.remove();
	}
	if (waiting.length > 0 && lingering.reduce((sum, { lines }) => sum + lines, 0) < MAX_LINES) {
		const lines = waiting.slice(-MAX_LINES);
		const batch = batches.appendChild(document.createElement("div"));
		batch.textContent = lines.join("\n");
		lingering.push({ batch, lines: lines.length, since: now });
		waiting = [];
	}
	clearTimeout(tidying);
	tidying = lingering.length > 0 ? setTimeout(speakWaiting, LINGER_MS) : undefined;
}

/** Speaks after whatever is being spoken. */
export function announce(text: string): void {
	if (waiting.push(text) > 2 * MAX_LINES) {
		waiting = waiting.slice(-MAX_LINES);
	}

	// A hidden page has no frames.
	if (document.hidden) {
		queueMicrotask(speakWaiting);
	}
	else {
		onPacedFrame(speakWaiting);
	}
}

/** A browser doesn't tell, so the page always offers speech. */
export function useScreenReader(): boolean {
	return true;
}
