import type { Tap, Widget } from "@mud-client/scripting/types/Widget";
import type { Point } from "@mud-client/scripting/widgets/HitTest";
import { type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { HOLD_TIME, swipeDirection, TOUCH_SLOP } from "./Swipe";

interface Props {
	widget: Widget;
	tapAt: (point: Point) => Tap;

	/** Called when a touch has become a hold or a drag. */
	onClaim?: () => void;
	children: ReactNode;
}

/** Reports holds and swipes to a widget that has handlers for them. */
export function GestureArea({ widget, tapAt, onClaim, children }: Props): ReactNode {
	const start = useRef({ x: 0, y: 0, absoluteX: 0, absoluteY: 0 });
	if (!widget.holdable && !widget.swipeable) {
		return children;
	}

	const hold = Gesture.LongPress()
		.withTestId(`hold-${widget.id}`)
		.enabled(widget.holdable)
		.runOnJS(true)
		.minDuration(HOLD_TIME)
		.maxDistance(TOUCH_SLOP)
		.onStart(({ x, y }) => {
			onClaim?.();
			widget.hold(tapAt({ x, y }));
		});
	const swipe = Gesture.Pan()
		.withTestId(`swipe-${widget.id}`)
		.enabled(widget.swipeable)
		.runOnJS(true)
		.onBegin(({ x, y, absoluteX, absoluteY }) => {
			start.current = { x, y, absoluteX, absoluteY };
		})
		.onStart(() => onClaim?.())
		.onEnd((end, finished) => {
			const { x, y, absoluteX, absoluteY } = start.current;
			const direction = swipeDirection(widget.kind, end.absoluteX - absoluteX, end.absoluteY - absoluteY);
			if (finished && direction) {
				widget.swipe(tapAt({ x, y }), direction);
			}
		});
	const scrolls = widget.kind !== "canvas";
	const slop: [number, number] = [-TOUCH_SLOP, TOUCH_SLOP];
	const gesture = Gesture.Race(hold, scrolls ? swipe.activeOffsetX(slop).failOffsetY(slop) : swipe.minDistance(TOUCH_SLOP));
	return (
		<GestureDetector gesture={gesture} touchAction={widget.swipeable ? (scrolls ? "pan-y" : "none") : "manipulation"}>
			<View collapsable={false} style={styles.area}>{children}</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	area: { flex: 1 }
});
