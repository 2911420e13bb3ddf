import { milliseconds } from "@mud-client/protocol/utils/Time";
import type { SwipeDirection, WidgetKind } from "@mud-client/scripting/types/Widget";

export const HOLD_TIME = milliseconds(500);

/** A finger that has moved this far is dragging, and no longer tapping or holding. */
export const TOUCH_SLOP = 10;

const MIN_SWIPE = 32;

/** Null for a drag that is too short, and for a vertical one on a widget that scrolls. */
export function swipeDirection(kind: WidgetKind, dx: number, dy: number): SwipeDirection | null {
	if (Math.hypot(dx, dy) < MIN_SWIPE) {
		return null;
	}
	if (Math.abs(dx) >= Math.abs(dy)) {
		return dx < 0 ? "left" : "right";
	}
	if (kind !== "canvas") {
		return null;
	}
	return dy < 0 ? "up" : "down";
}
