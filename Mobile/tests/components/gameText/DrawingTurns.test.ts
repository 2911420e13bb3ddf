import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { drawLater, drawNow } from "@/components/gameText/DrawingTurns";
import { FRAME_ALLOWANCE } from "@/utils/TextCost";

const THIRD = FRAME_ALLOWANCE / 3;

beforeEach(() => {
	vi.useFakeTimers();
	vi.stubGlobal("requestAnimationFrame", task => setTimeout(task, 1));
});

afterEach(() => {
	vi.runAllTimers();
	vi.unstubAllGlobals();
	vi.useRealTimers();
});

it("gives each frame its allowance, and one row of any cost", () => {
	expect([THIRD, THIRD, 2 * THIRD, 1].map(cost => drawNow(cost))).toEqual([true, true, false, true]);
	vi.advanceTimersByTime(1);
	expect([10 * FRAME_ALLOWANCE, 1].map(cost => drawNow(cost))).toEqual([true, false]);
});

it("draws waiting rows newest first, as many as fit in each frame, and then rests", () => {
	const drawn = [];
	const cancels = [1, 2, 3, 4, 5, 6].map(row => drawLater(THIRD + 1, () => drawn.push(row)));
	cancels[3]();
	const frames = [1, 2, 3].map(() => {
		vi.advanceTimersByTime(1);
		return drawn.splice(0);
	});
	expect(frames).toEqual([[6, 5], [3, 2], [1]]);
	vi.advanceTimersByTime(1);
	expect(vi.getTimerCount()).toBe(0);
});
