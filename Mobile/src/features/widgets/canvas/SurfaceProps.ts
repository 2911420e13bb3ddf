import type { WidgetSize } from "@mud-client/scripting/types/Widget";
import type { SkCanvas } from "@shopify/react-native-skia";

export interface SurfaceProps {
	size: WidgetSize;

	/** Draws in points. It runs again only when it, or the size, changes. */
	paint: (canvas: SkCanvas) => void;
}
