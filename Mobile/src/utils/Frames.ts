/** Text that changes more often than this can't be read anyway, and each paint costs as much as many lines. */
const PACED_FRAME_GAP_MS = 66;

let due = new Set<() => void>();
const waiting = new Set<() => void>();
let resting = false;

/** Tasks share one frame callback, so that React renders all their changes together. A task asked for twice runs once. */
export function onNextFrame(task: () => void): void {
	if (due.size === 0) {
		requestAnimationFrame(() => {
			const tasks = due;
			due = new Set();
			tasks.forEach(run => run());
		});
	}
	due.add(task);
}

function runWaiting(): void {
	resting = waiting.size > 0;
	if (resting) {
		waiting.forEach(onNextFrame);
		waiting.clear();
		setTimeout(runWaiting, PACED_FRAME_GAP_MS);
	}
}

/** For what a game can change without pause. After a quiet spell a task runs on the next frame, and in a stream they share a few frames a second. */
export function onPacedFrame(task: () => void): void {
	waiting.add(task);
	if (!resting) {
		runWaiting();
	}
}
