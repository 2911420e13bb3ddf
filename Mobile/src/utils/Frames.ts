/** The gap between paints grows the longer a stream lasts. A paint costs as much as many lines, and text that streams past can't be read anyway. */
const PACED_GAP_MS = { least: 15, growth: 15, most: 130, mostWhenCostly: 250 };

/** On a slow device, or in a flood that refills the screen each time, the gap may grow to this many times the last render. */
const GAP_PER_COST = 35;

let due = new Set<() => void>();
const following = new Set<() => void>();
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

/**
 * Runs a task just after the next frame, so that its rendering and the layout that follows fall either side of a frame.
 * On a slow device, the two together would hold up the screen for twice as long. For the same reason, each frame is followed by one task only.
 */
export function afterNextFrame(task: () => void): void {
	if (following.size === 0) {
		onNextFrame(() => setTimeout(runFollowing));
	}
	following.add(task);
}

function runFollowing(): void {
	const [task, ...later] = following;
	following.clear();
	later.forEach(afterNextFrame);
	task!();
}

function rest(cost: number): void {
	const most = Math.min(PACED_GAP_MS.mostWhenCostly, Math.max(PACED_GAP_MS.most, cost * GAP_PER_COST));
	gap = Math.min(most, gap + PACED_GAP_MS.growth);
	setTimeout(() => {
		if (paced.size > 0) {
			afterNextFrame(runPaced);
		}
		else {
			gap = 0;
		}
	}, gap);
}

function runPaced(): void {
	const start = performance.now();
	const tasks = paced;
	paced = new Set();
	gap ||= PACED_GAP_MS.least;
	try {
		tasks.forEach(run => run());
	}
	finally {
		// React renders the tasks' changes in a microtask that is ahead of this one.
		queueMicrotask(() => rest(performance.now() - start));
	}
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
