import { useLayoutEffect, useRef } from "react";
import type { GestureResponderEvent } from "react-native";

/** How soon, and how near, a finger's second tap counts as the rest of a double tap. */
const DOUBLE_TAP = { ms: 400, points: 24 };

interface Control {
	/** How many taps there had been when the control appeared. */
	readonly appearedAfter: number;
	isRemoved: boolean;
}

interface Tap {
	readonly x: number;
	readonly y: number;
	readonly time: number;
	readonly control: Control;
}

let lastTap: Tap | null = null;
let tapCount = 0;

function completesDoubleTap(first: Tap, second: Tap, event: GestureResponderEvent): boolean {
	// The system counts a mouse's clicks, by the player's own setting.
	const { pointerType, detail } = event.nativeEvent as { pointerType?: string; detail?: number };
	return pointerType === "mouse"
		? detail === 2
		: second.time - first.time < DOUBLE_TAP.ms && Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP.points;
}

/**
 * Returns a function that says whether a tap was meant for this control.
 * The second tap of a double tap is ignored if the first removed its own control or made this one appear.
 * A control that stays in place gets every tap.
 */
export function useTapGuard(): (event?: GestureResponderEvent) => boolean {
	const self = useRef<Control>(null);
	useLayoutEffect(() => {
		const control = { appearedAfter: tapCount, isRemoved: false };
		self.current = control;
		return () => {
			control.isRemoved = true;
		};
	}, []);

	return event => {
		// A key press has no position.
		if (event?.nativeEvent?.pageX === undefined || !self.current) {
			return true;
		}
		const tap = { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, time: event.timeStamp, control: self.current };
		const isStray = lastTap !== null && (lastTap.control.isRemoved || tap.control.appearedAfter === tapCount) && completesDoubleTap(lastTap, tap, event);
		lastTap = tap;
		tapCount++;
		return !isStray;
	};
}
