import { onPacedFrame } from "@/utils/Frames";
import { FRAME_ALLOWANCE, weigh } from "@/utils/TextCost";

/** How long a line stays in the live region. This is long enough for a screen reader to queue it, and any longer might have it read twice. */
const LINGER_MS = 1000;

/** More lines than this within `LINGER_MS` are a flood that nobody could listen to, so only the newest are spoken. */
const MAX_LINES = 100;

/** The region is laid out like any text, in the same frames as the output, so one batch may cost only this much. */
const BATCH_ALLOWANCE = FRAME_ALLOWANCE / 2;

/** Unlike the output, the region has no edge past which plain text is left out. */
const COST_PER_CHARACTER = 0.2;

// A screen reader follows only a region that was in the page before it changed.
const region = document.body.appendChild(document.createElement("div"));
region.setAttribute("role", "log");
region.setAttribute("aria-live", "polite");
region.style.cssText = "position:fixed;top:0;width:1px;height:1px;contain:strict;clip-path:inset(50%);white-space:pre;font:8px monospace;user-select:none";

// Screen readers can read a closed shadow root, but scripts and extensions can't, so they don't see each line twice.
const batches = region.attachShadow({ mode: "closed" });

const lingering: { readonly batch: Element; readonly lines: number; readonly since: number }[] = [];
let waiting: string[] = [];
let tidying: ReturnType<typeof setTimeout> | undefined;

/** Takes the oldest lines that one batch can afford. The last may be a part of a line. */
function takeBatch(): string[] {
	const lines: string[] = [];
	waiting = waiting.slice(-MAX_LINES);
	for (let left = BATCH_ALLOWANCE; left > 0 && waiting.length > 0;) {
		const line = waiting.shift()!;
		const { length, cost } = weigh(line, BATCH_ALLOWANCE);
		const end = length < line.length ? line.lastIndexOf(" ", length) + 1 || length : length;
		lines.push(line.slice(0, end));
		if (end < line.length) {
			waiting.unshift(line.slice(end));
		}
		left -= cost + length * COST_PER_CHARACTER;
	}
	return lines;
}

/** Each change to the region costs a layout, so during a stream it is only updated in the same frames as the output. */
function speakWaiting(): void {
	const now = performance.now();
	while (lingering[0] && now - lingering[0].since >= LINGER_MS) {
		lingering.shift()!.batch.remove();
	}
	if (waiting.length > 0 && lingering.reduce((sum, { lines }) => sum + lines, 0) < MAX_LINES) {
		const lines = takeBatch();
		const batch = batches.appendChild(document.createElement("div"));
		batch.textContent = lines.join("\n");
		lingering.push({ batch, lines: lines.length, since: now });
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

/** A browser doesn't reveal whether a screen reader is on, so the page always assumes that one is. */
export function useScreenReader(): boolean {
	return true;
}
