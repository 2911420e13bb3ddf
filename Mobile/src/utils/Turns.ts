import type { Cancel } from "@mud-client/protocol/types/Cancel";
import { milliseconds, type Milliseconds } from "@mud-client/protocol/utils/Time";
import { afterNextFrame } from "./Frames";

/** A frame starts no further task once it has this much work. */
export const FRAME_SHARE = milliseconds(8);

/** After a costly frame, its owner waits this many times as long, so that it gets at most a third of the time. */
const REST_FACTOR = 2;

/** A task returns the estimated cost of the work that it leaves for later in the frame, such as a page's layout. */
type Task = () => Milliseconds;

/** Tasks in the order of their turns, each with its owner. */
const waiting = new Map<Task, string>();

const restingUntil = new Map<string, number>();

/** Each frame runs the tasks of one owner only, so that costly work doesn't add up, and a frame that hangs can be blamed on one plugin. */
function serveFrame(): void {
	const start = performance.now();
	restingUntil.forEach((until, owner) => until <= start && restingUntil.delete(owner));
	const served = [...waiting.values()].find(owner => !restingUntil.has(owner));
	let deferred = 0;
	const spent = (): number => performance.now() - start + deferred;
	for (const [task, owner] of [...waiting]) {
		if (owner === served && waiting.delete(task)) {
			deferred += task();
			if (spent() >= FRAME_SHARE) {
				break;
			}
		}
	}
	if (served !== undefined && deferred > FRAME_SHARE) {
		restingUntil.set(served, start + spent() * (1 + REST_FACTOR));
	}
	if (waiting.size > 0) {
		afterNextFrame(serveFrame);
	}
}

/** Runs a task in a coming frame, after those that asked before it. A task asked for twice runs once. */
export function takeTurn(owner: string, task: Task): Cancel {
	waiting.set(task, owner);
	afterNextFrame(serveFrame);
	return () => void waiting.delete(task);
}
