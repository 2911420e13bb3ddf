let due = new Set<() => void>();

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
