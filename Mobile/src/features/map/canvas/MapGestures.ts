import type { Point } from "@mud-client/scripting/widgets/HitTest";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import type { Camera } from "./UseCamera";

const TAP_SLOP = 10;

/** Dragging and pinching run on the UI thread. A tap reports its place in the view. */
export function mapGestures({ x, y, cellSize, zoom, settle }: Camera, onTap: (point: Point) => void): ComposedGesture {
	const pan = Gesture.Pan()
		.averageTouches(true)
		.minDistance(TAP_SLOP)
		.onChange(event => {
			"worklet";
			x.set(x.get() - event.changeX / cellSize.get());
			y.set(y.get() - event.changeY / cellSize.get());
		});
	const pinch = Gesture.Pinch()
		.onChange(event => {
			"worklet";
			zoom(event.scaleChange, { x: event.focalX, y: event.focalY });
		})
		.onEnd(settle);
	const tap = Gesture.Tap().withTestId("map-tap").runOnJS(true).maxDistance(TAP_SLOP).onEnd((event, succeeded) => succeeded && onTap(event));
	return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
