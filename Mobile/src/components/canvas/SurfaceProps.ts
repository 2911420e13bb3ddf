import type { WidgetSize } from "@mud-client/scripting/types/Widget";
import type { SkCanvas } from "@shopify/react-native-skia";

export interface SurfaceProps {
	size: WidgetSize;

	/** Draws in points, in steps between which it can be paused. It runs again only when it, or the size, changes. */
	paint: (canvas: SkCanvas) => Generator<void, void>;
}
