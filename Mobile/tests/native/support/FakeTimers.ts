import { afterAll } from "@jest/globals";
import { AppState, Platform } from "react-native";
import { phone } from "./FakePhone";

const IOS_GRACE_MS = 30_000;

const real = { setTimeout, clearTimeout, now: Date.now };
const pending = new Map<unknown, { due: number; task: () => void }>();
let skew = 0;
let isTornDown = false;

/**
 * Android: JavaTimerManager stops timers in the background unless a headless task is pending, and so does a sleeping processor.
 * iOS: the whole app is suspended unless it has a background task with time left.
 */
function timersRun() {
	if (AppState.currentState !== "background") {
		return true;
	}
	return phone.heldSince !== null && (Platform.OS === "android" ? phone.headlessTasks > 0 : Date.now() - phone.heldSince < IOS_GRACE_MS);
}

function fire(id: unknown) {
	const timer = pending.get(id);
	if (timer && !isTornDown && timersRun()) {
		globalThis.clearTimeout(id as number);
		timer.task();
	}
}

const nextDue = (by: number) => [...pending].filter(([, { due }]) => due <= by).sort(([, a], [, b]) => a.due - b.due)[0];

/** A wait that the phone's rules don't stop. */
export const settle = () => new Promise(resolve => real.setTimeout(resolve, 5));

/** Moves the phone's clock on, and fires each timer that its system would. With 0, it fires the overdue ones. */
export async function passTime(time: number) {
	const end = Date.now() + time;
	await settle();
	for (let next = nextDue(end); next; next = nextDue(end)) {
		skew += Math.max(0, next[1].due - Date.now());
		if (!timersRun()) {
			break;
		}
		fire(next[0]);
		await settle();
	}
	skew += Math.max(0, end - Date.now());
}

export function installPhoneTimers() {
	afterAll(() => {
		isTornDown = true;
	});
	Date.now = () => real.now() + skew;
	Object.assign(globalThis, {
		setTimeout(task: (...values: unknown[]) => void, delay = 0, ...values: unknown[]) {
			const id: unknown = real.setTimeout(() => fire(id), delay);
			pending.set(id, { due: Date.now() + delay, task: () => task(...values) });
			return id;
		},
		clearTimeout(id: number) {
			pending.delete(id);
			real.clearTimeout(id);
		},

		// As NativeIdleCallbacks.cpp: it needs no timer, and its timeout is ignored.
		requestIdleCallback: (task: () => void) => real.setTimeout(() => phone.isNeverIdle || task()),
		cancelIdleCallback: real.clearTimeout
	});
}
