import { t } from "@mud-client/locales";
import type { EdgeDock } from "@mud-client/scripting/types/Widget";
import { type KeyboardEvent, type ReactNode, useRef } from "react";
import { Platform, type StyleProp, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { webStyle } from "@/utils/WebStyle";

interface Props {
	dock: EdgeDock;
	size: number;

	/** `from` is the size when this drag or step began. */
	onResize: (size: number, from: number) => void;
	style: StyleProp<ViewStyle>;
	children: ReactNode;
}

const DRAG_SLOP = 3;
const STEP = 32;
const ADJUSTMENTS = [{ name: "increment" }, { name: "decrement" }];

/** For each dock, the axis of the drag, and the direction along it that makes the dock larger. */
const GROWTH = {
	top: { axis: "absoluteY", sign: 1, larger: "ArrowDown", smaller: "ArrowUp" },
	side: { axis: "absoluteX", sign: -1, larger: "ArrowLeft", smaller: "ArrowRight" },
	bottom: { axis: "absoluteY", sign: -1, larger: "ArrowUp", smaller: "ArrowDown" }
} as const;

/** Resizes a dock by dragging, by the arrow keys, or by a screen reader's adjustments. */
export function DockGrip({ dock, size, onResize, style, children }: Props): ReactNode {
	const { axis, sign, larger, smaller } = GROWTH[dock];
	const start = useRef({ pointer: 0, size: 0 });
	const step = (grows: boolean): void => onResize(size + (grows ? STEP : -STEP), size);

	// The grip moves with the pointer, so the drag is measured in screen coordinates.
	const drag = Gesture.Pan()
		.runOnJS(true)
		.minDistance(DRAG_SLOP)
		.onBegin(event => {
			start.current = { pointer: event[axis], size };
		})
		.onUpdate(event => onResize(Math.round(start.current.size + sign * (event[axis] - start.current.pointer)), start.current.size));

	function onKeyDown({ key }: KeyboardEvent): void {
		if (key === larger || key === smaller) {
			step(key === larger);
		}
	}

	return (
		<GestureDetector gesture={drag}>
			<View
				accessible
				tabIndex={0}
				role="slider"
				aria-label={t(`widgets:resize.${dock}`)}
				aria-valuenow={size}
				accessibilityActions={ADJUSTMENTS}
				onAccessibilityAction={event => step(event.nativeEvent.actionName === "increment")}
				style={[style, webStyle({ cursor: dock === "side" ? "col-resize" : "row-resize" })]}
				{...Platform.OS === "web" && { onKeyDown }}
			>
				{children}
			</View>
		</GestureDetector>
	);
}
