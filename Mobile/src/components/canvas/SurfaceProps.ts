import type { WidgetSize } from "@mud-client/scripting/types/Widget";
import type { SkCanvas } from "@shopify/react-native-skia";

export interface SurfaceProps {
	size: WidgetSize;

	/** Draws the picture in points, and yields wherever it can be paused. It only runs again when this function or the size changes. */
	paint: (canvas: SkCanvas) => Generator<void, void>;
}
