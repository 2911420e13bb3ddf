import { describe, expect, it } from "vitest";
import { ScriptTime } from "../../src/clock/ScriptTime";
import { SimulatedClock } from "../../src/clock/SimulatedClock";

/** A worker whose every piece of work takes a simulated millisecond. */
function workerOn(clock, pieces = Infinity) {
	const worker = {
		done: 0,
		longestTurn: 0,
		work(timeIsUp) {
			const before = worker.done;
			do {
				clock.suspend(1);
			} while (++worker.done < pieces && !timeIsUp());
			worker.longestTurn = Math.max(worker.longestTurn, worker.done - before);
			return worker.done < pieces;
		}
	};
	return worker;
}

describe("the time that scripts get", () => {
	it.each([1, 3, 40])("is half, shared equally among %i busy workers in turns of at most 8 ms", count => {
		const clock = new SimulatedClock();
		const time = new ScriptTime(clock);
		const workers = Array.from({ length: count }, () => workerOn(clock));
		workers.forEach(worker => time.wake(worker));
		clock.advance(16_000);
		for (const { done, longestTurn } of workers) {
			expect(done / (8000 / count)).toBeGreaterThan(0.9);
			expect(done / (8000 / count)).toBeLessThan(1.1);
			expect(longestTurn).toBeLessThanOrEqual(8);
		}
	});

	it("is half for many short jobs too", () => {
		const clock = new SimulatedClock();
		const time = new ScriptTime(clock);
		const workers = Array.from({ length: 500 }, () => workerOn(clock, 3));
		workers.forEach(worker => clock.after(0, () => time.wake(worker)));
		clock.advance(1000);
		expect(workers.reduce((sum, { done }) => sum + done, 0)).toBeLessThanOrEqual(clock.now() / 2 + 16);
		clock.advance(3000);
		expect(workers.every(({ done }) => done === 3)).toBe(true);
	});

	it("goes at once to a short job beside a busy worker", () => {
		const clock = new SimulatedClock();
		const time = new ScriptTime(clock);
		time.wake(workerOn(clock));
		for (let round = 0; round < 20; round++) {
			clock.advance(5);
			const short = workerOn(clock, 1);
			time.wake(short);
			expect(short.done).toBe(1);
		}
	});

	it("has no rests in a trial", async () => {
		const clock = new SimulatedClock();
		const time = new ScriptTime(clock, false);
		time.wake(workerOn(clock, 100));
		const idle = time.untilIdle().then(() => clock.now());
		while (!time.isIdle) {
			clock.stepToward(1000);
		}
		expect(await idle).toBe(100);
	});
});
