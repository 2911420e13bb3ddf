/** The gap between paints grows the longer a stream lasts. A paint costs as much as many lines, and text that streams past can't be read anyway. */
const PACED_GAP_MS = { least: 30, growth: 10, most: 130 };

let due = new Set<() => void>();
let paced = new Set<() => void>();

/** Zero while nothing streams. */
let gap = 0;

let framesPaused = false;

function runDue(): void {
	if (!framesPaused) {
		const tasks = due;
		due = new Set();
		tasks.forEach(run => run());
	}
}

/** Pauses frame tasks. A phone that keeps timers running in the background would otherwise also render a screen that nobody sees. */
export function setFramesPaused(paused: boolean): void {
	framesPaused = paused;
	if (!paused && due.size > 0) {
		requestAnimationFrame(runDue);
	}
}

/** Tasks share one frame callback, so that React renders all their changes together. A task asked for twice runs once. */
export function onNextFrame(task: () => void): void {
	if (due.size === 0) {
		requestAnimationFrame(runDue);
	}
	due.add(task);
}

function runPaced(): void {
	const tasks = paced;
	paced = new Set();
	gap = Math.min(PACED_GAP_MS.most, Math.max(PACED_GAP_MS.least, gap + PACED_GAP_MS.growth));
	setTimeout(() => {
		if (paced.size > 0) {
			onNextFrame(runPaced);
		}
		else {
			gap = 0;
		}
	}, gap);
	tasks.forEach(run => run());
}

/**
 * Schedules a task for something that a game can change constantly.
 * After a quiet spell it runs on the next frame, and during a stream only a few times a second.
 */
export function onPacedFrame(task: () => void): void {
	paced.add(task);
	if (gap === 0) {
		onNextFrame(runPaced);
	}
}
