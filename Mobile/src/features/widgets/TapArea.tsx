import type { Tap, Widget } from "@mud-client/scripting/types/Widget";
import type { Point } from "@mud-client/scripting/widgets/HitTest";
import { type ReactNode, useRef } from "react";
import { type GestureResponderEvent, Pressable, type PressableProps, StyleSheet } from "react-native";
import { GestureArea } from "./gestures/GestureArea";

interface Props extends Omit<PressableProps, "children" | "onPress" | "style"> {
	widget: Widget;

	/** The id of what lies at a point, measured from the area's top left corner. */
	targetAt?: (point: Point) => string | null;
	children: ReactNode;
}

export function takesTouches(widget: Widget): boolean {
	return widget.tappable || widget.holdable || widget.swipeable;
}

/** Reports taps, holds and swipes to a widget. */
export function TapArea({ widget, targetAt, ...rest }: Props): ReactNode {
	// A browser sends a click even at the end of a hold or a drag.
	const claimed = useRef(false);
	const tapAt = (point: Point): Tap => ({ id: targetAt?.(point) ?? null, ...point });

	function setClaimed(value: boolean): void {
		claimed.current = value;
	}

	function report({ currentTarget, nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
		// A key press has no position.
		if (pageX !== undefined && !claimed.current) {
			currentTarget.measure((...[, , , , left, top]) => widget.tap(tapAt({ x: pageX - left, y: pageY - top })));
		}
	}

	return (
		<GestureArea widget={widget} tapAt={tapAt} onClaim={() => setClaimed(true)}>
			<Pressable
				tabIndex={-1}
				{...rest}
				onPointerDown={() => setClaimed(false)}
				onTouchStart={() => setClaimed(false)}
				onPress={report}
				style={({ pressed }) => [styles.area, pressed && styles.pressed]}
			/>
		</GestureArea>
	);
}

const styles = StyleSheet.create({
	area: { flex: 1 },
	pressed: { opacity: 0.8 }
});
