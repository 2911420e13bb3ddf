import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { onPacedFrame } from "@/utils/Frames";

beforeEach(() => {
	vi.useFakeTimers();
	vi.stubGlobal("requestAnimationFrame", task => setTimeout(task, 1));
});

afterEach(async () => {
	await vi.runAllTimersAsync();
	vi.restoreAllMocks();
	vi.unstubAllGlobals();
	vi.useRealTimers();
});

/** How often a task runs in the last of five seconds in which it is asked for without pause. */
async function runsInStream(work = () => undefined) {
	const task = vi.fn(work);
	for (let step = 0; step < 500; step++) {
		if (step === 400) {
			task.mockClear();
		}
		onPacedFrame(task);
		await vi.advanceTimersByTimeAsync(10);
	}
	return task.mock.calls.length;
}

it("paces a lasting stream, and runs at once again after a quiet spell", async () => {
	expect([7, 8]).toContain(await runsInStream());
	await vi.advanceTimersByTimeAsync(500);
	const task = vi.fn();
	onPacedFrame(task);
	await vi.advanceTimersByTimeAsync(1);
	expect(task).toHaveBeenCalledOnce();
});

it("gives costly work fewer frames", async () => {
	let spent = 0;
	vi.spyOn(performance, "now").mockImplementation(() => spent);
	expect([3, 4]).toContain(await runsInStream(() => void (spent += 20)));
});
